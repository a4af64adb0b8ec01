import notifee, {AuthorizationStatus} from '@notifee/react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  RESULTS,
} from 'react-native-permissions';
import type {LocationAccess, NotificationAccess, Permissions} from '../types';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'RecordRun';

// iOS reports "denied" for both causes, and only the geolocation library can
// tell them apart. Its request shows no prompt once the status is determined.
async function getDenialCause(): Promise<'servicesOff' | 'refused'> {
  const result = await Geolocation.requestAuthorization('whenInUse');
  return result === 'disabled' ? 'servicesOff' : 'refused';
}

async function getLocationAccess(): Promise<LocationAccess> {
  const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  // DENIED is the library's term for "not requested yet"; a refusal is BLOCKED.
  if (status === RESULTS.DENIED) {
    return 'notRequested';
  }
  if (status !== RESULTS.GRANTED) {
    return getDenialCause();
  }
  if ((await checkLocationAccuracy()) === 'reduced') {
    return 'imprecise';
  }
  const backgroundStatus = await check(PERMISSIONS.IOS.LOCATION_ALWAYS);
  return backgroundStatus === RESULTS.GRANTED ? 'always' : 'whileUsing';
}

async function getNotificationAccess(): Promise<NotificationAccess> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'notRequested';
    case AuthorizationStatus.DENIED:
      return 'refused';
    default:
      return 'granted';
  }
}

export const permissions: Permissions = {
  getLocationAccess,
  async requestLocationAccess() {
    await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  },
  async requestBackgroundLocationAccess() {
    await request(PERMISSIONS.IOS.LOCATION_ALWAYS);
  },
  async requestPreciseLocation() {
    await requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY});
  },
  getNotificationAccess,
  // react-native-permissions would also register for remote notifications.
  async requestNotificationAccess() {
    await notifee.requestPermission({
      alert: true,
      badge: false,
      carPlay: false,
      sound: false,
    });
  },
  openSystemSettings: () => openSettings('application'),
};
