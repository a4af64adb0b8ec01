/** The part of Notifee's interface that the adapters use. */
export const notifeeMock = {
  __esModule: true,
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  default: {
    cancelNotification: jest.fn(),
    displayNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
};
