import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type {Fix} from '../../domain/models';
import type {LocationError, LocationSource} from '../types';

// The library's defaults are 100 m accuracy and a 100 m distance filter.
const WATCH_OPTIONS = {
  accuracy: {ios: 'best'},
  distanceFilter: 0,
  showsBackgroundLocationIndicator: true,
} as const;

const UNKNOWN_SPEED = -1;

// The library gives this error the same code as a lost signal.
const SERVICES_OFF_MESSAGE = 'Location service is turned off';

function convertPosition({coords, timestamp}: GeoPosition): Fix {
  return {
    timestamp,
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracy: coords.accuracy,
    speed: coords.speed ?? UNKNOWN_SPEED,
  };
}

function convertError({code, message}: GeoError): LocationError {
  const isDenied =
    code === PositionError.PERMISSION_DENIED ||
    message === SERVICES_OFF_MESSAGE;
  return isDenied ? 'permissionDenied' : 'positionUnavailable';
}

export const locationSource: LocationSource = {
  startWatch(onFix, onError) {
    const watchId = Geolocation.watchPosition(
      position => onFix(convertPosition(position)),
      error => onError(convertError(error)),
      WATCH_OPTIONS,
    );
    // The library reuses ids, so a second call could stop a later watch.
    let isWatching = true;
    return () => {
      if (isWatching) {
        isWatching = false;
        Geolocation.clearWatch(watchId);
      }
    };
  },
};
