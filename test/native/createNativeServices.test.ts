import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createNativeServices} from '../../src/services/native/createNativeServices';
import {GoogleMapView} from '../../src/services/native/map/GoogleMapView';
import {NativeAppEnvironment} from '../../src/services/native/specs/NativeAppEnvironment';

// These modules throw on import without their native code.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@mhpdev/react-native-speech', () => ({}));
jest.mock('@notifee/react-native', () => require('./notifeeMock').notifeeMock);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-sound', () => ({}));
jest.mock('../../src/services/native/specs/NativeLiveActivity', () => ({}));
jest.mock('../../src/services/native/specs/NativeAppEnvironment', () => ({
  NativeAppEnvironment: {
    getContinuousTimeMs: jest.fn(),
    hasGoogleMapsApiKey: jest.fn(),
  },
}));

const environment = jest.mocked(NativeAppEnvironment);

test('has no street map without an API key', () => {
  environment.hasGoogleMapsApiKey.mockReturnValue(false);
  expect(createNativeServices().MapView).toBeNull();
});

test('has the Google map with an API key', () => {
  environment.hasGoogleMapsApiKey.mockReturnValue(true);
  expect(createNativeServices().MapView).toBe(GoogleMapView);
});

test('reads monotonic time from the clock that continues during sleep', () => {
  environment.getContinuousTimeMs.mockReturnValue(1234.5);
  expect(createNativeServices().clock.getMonotonicTimeMs()).toBe(1234.5);
});

test('opens the database named "yesterpace"', () => {
  createNativeServices();
  expect(createAsyncStorage).toHaveBeenLastCalledWith('yesterpace');
});

test('creates a version 4 UUID', () => {
  expect(createNativeServices().createId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});
