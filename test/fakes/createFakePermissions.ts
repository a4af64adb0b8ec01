import type {
  LocationAccess,
  NotificationAccess,
  Permissions,
} from '../../src/services/types';

type PermissionRequest =
  | 'location'
  | 'backgroundLocation'
  | 'preciseLocation'
  | 'notifications'
  | 'systemSettings';

export interface FakePermissions extends Permissions {
  requests: PermissionRequest[];
  setLocationAccess(access: LocationAccess): void;
  setNotificationAccess(access: NotificationAccess): void;
  /** The user's answer to later prompts; initially true. */
  setPromptAnswer(isAllowed: boolean): void;
}

/** As on iOS, a request changes the access only from the state that prompts. */
export function createFakePermissions(
  locationAccess: LocationAccess = 'always',
  notificationAccess: NotificationAccess = 'granted',
): FakePermissions {
  const requests: PermissionRequest[] = [];
  const access = {location: locationAccess, notifications: notificationAccess};
  let isPromptAllowed = true;

  return {
    requests,
    setLocationAccess(nextAccess) {
      access.location = nextAccess;
    },
    setNotificationAccess(nextAccess) {
      access.notifications = nextAccess;
    },
    setPromptAnswer(isAllowed) {
      isPromptAllowed = isAllowed;
    },
    getLocationAccess: async () => access.location,
    getNotificationAccess: async () => access.notifications,
    async requestLocationAccess() {
      requests.push('location');
      if (access.location === 'notRequested') {
        access.location = isPromptAllowed ? 'whileUsing' : 'refused';
      }
    },
    async requestBackgroundLocationAccess() {
      requests.push('backgroundLocation');
      if (access.location === 'whileUsing' && isPromptAllowed) {
        access.location = 'always';
      }
    },
    async requestPreciseLocation() {
      requests.push('preciseLocation');
      if (access.location === 'imprecise' && isPromptAllowed) {
        access.location = 'whileUsing';
      }
    },
    async requestNotificationAccess() {
      requests.push('notifications');
      if (access.notifications === 'notRequested') {
        access.notifications = isPromptAllowed ? 'granted' : 'refused';
      }
    },
    async openSystemSettings() {
      requests.push('systemSettings');
    },
  };
}
