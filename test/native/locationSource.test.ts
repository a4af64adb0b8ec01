import {DeviceEventEmitter, NativeModules} from 'react-native';
import {locationSource} from '../../src/services/native/locationSource';

// The library's JavaScript runs unmodified; only its native module is replaced.
jest.mock('react-native-geolocation-service', () => {
  require('react-native').NativeModules.RNFusedLocation = {
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});

const nativeModule = NativeModules.RNFusedLocation;
const onFix = jest.fn();
const onError = jest.fn();
let stopWatch: () => void;

function emitPosition(speed: number | null) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    timestamp: 1767254400000,
    coords: {latitude: 52.5, longitude: 13.4, accuracy: 5, altitude: 40, speed},
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  stopWatch = locationSource.startWatch(onFix, onError);
});

afterEach(() => stopWatch());

test('requests the best accuracy with no distance filter', () => {
  expect(nativeModule.startObserving).toHaveBeenCalledWith({
    accuracy: {ios: 'best'},
    distanceFilter: 0,
    showsBackgroundLocationIndicator: true,
  });
});

test('converts a position to a fix', () => {
  emitPosition(3.2);
  expect(onFix).toHaveBeenCalledWith({
    timestamp: 1767254400000,
    latitude: 52.5,
    longitude: 13.4,
    accuracy: 5,
    speed: 3.2,
  });
});

test('reports a null speed as -1', () => {
  emitPosition(null);
  expect(onFix.mock.calls[0][0].speed).toBe(-1);
});

test.each([
  [1, 'Location permission denied', 'permissionDenied'],
  [2, 'Location service is turned off', 'permissionDenied'],
  [
    2,
    'Unable to retrieve location due to a network failure',
    'positionUnavailable',
  ],
  [3, 'Location request timed out', 'positionUnavailable'],
])('maps error %i "%s" to %s', (code, message, expected) => {
  DeviceEventEmitter.emit('geolocationError', {code, message});
  expect(onError).toHaveBeenCalledWith(expected);
});

test('stops native updates when the watch stops', () => {
  stopWatch();
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});

test('keeps a later watch running when an earlier one is stopped twice', () => {
  const stopEarlierWatch = stopWatch;
  stopEarlierWatch();
  stopWatch = locationSource.startWatch(onFix, onError);
  stopEarlierWatch();
  emitPosition(3);
  expect(onFix).toHaveBeenCalledTimes(1);
});
