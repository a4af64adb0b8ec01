import notifee from '@notifee/react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  request,
  requestLocationAccuracy,
  type PermissionStatus,
} from 'react-native-permissions';
import {permissions} from '../../src/services/native/permissions';

jest.mock('@notifee/react-native', () => require('./notifeeMock').notifeeMock);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
}));

function setLocationState({
  whenInUse = 'granted' as PermissionStatus,
  always = 'denied' as PermissionStatus,
  isPrecise = true,
  areServicesOn = true,
}) {
  jest
    .mocked(check)
    .mockImplementation(async permission =>
      permission === 'ios.permission.LOCATION_ALWAYS' ? always : whenInUse,
    );
  jest
    .mocked(checkLocationAccuracy)
    .mockResolvedValue(isPrecise ? 'full' : 'reduced');
  jest
    .mocked(Geolocation.requestAuthorization)
    .mockResolvedValue(areServicesOn ? 'denied' : 'disabled');
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['notRequested', {whenInUse: 'denied'}],
  ['refused', {whenInUse: 'blocked'}],
  ['refused', {whenInUse: 'unavailable'}],
  ['servicesOff', {whenInUse: 'blocked', areServicesOn: false}],
  ['imprecise', {always: 'granted', isPrecise: false}],
  ['whileUsing', {always: 'denied'}],
  ['whileUsing', {always: 'blocked'}],
  ['always', {always: 'granted'}],
] as const)('reports location access %s for %j', async (expected, state) => {
  setLocationState(state);
  expect(await permissions.getLocationAccess()).toBe(expected);
});

test('makes no request when it reads an undetermined status', async () => {
  setLocationState({whenInUse: 'denied'});
  await permissions.getLocationAccess();
  expect(request).not.toHaveBeenCalled();
  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
});

test('requests When In Use for location access', async () => {
  await permissions.requestLocationAccess();
  expect(request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
});

test('requests Always for background location access', async () => {
  await permissions.requestBackgroundLocationAccess();
  expect(request).toHaveBeenCalledWith('ios.permission.LOCATION_ALWAYS');
});

test('requests precise location with the purpose key of Info.plist', async () => {
  await permissions.requestPreciseLocation();
  expect(requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'RecordRun',
  });
});

test.each([
  [-1, 'notRequested'],
  [0, 'refused'],
  [1, 'granted'],
  [2, 'granted'],
])(
  'maps notification status %i to %s',
  async (authorizationStatus, expected) => {
    (notifee.getNotificationSettings as jest.Mock).mockResolvedValueOnce({
      authorizationStatus,
    });
    expect(await permissions.getNotificationAccess()).toBe(expected);
  },
);

test('requests notifications without sound or badge', async () => {
  await permissions.requestNotificationAccess();
  expect(notifee.requestPermission).toHaveBeenCalledWith({
    alert: true,
    badge: false,
    carPlay: false,
    sound: false,
  });
});

test("opens the app's page in Settings", async () => {
  await permissions.openSystemSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
