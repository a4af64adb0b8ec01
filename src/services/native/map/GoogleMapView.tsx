import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
} from 'react-native-maps';
import type {Position} from '../../../domain/models';
import {useTheme} from '../../../theme/useTheme';
import type {MapViewProps} from '../../types';
import {appLifecycle} from '../appLifecycle';
import {NativeAppEnvironment} from '../specs/NativeAppEnvironment';
import {createMapStyle} from './createMapStyle';
import {getRegion} from './getRegion';
import {MarkerDot} from './MarkerDot';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};

function convertPosition({lat, lon}: Position): LatLng {
  return {latitude: lat, longitude: lon};
}

// The SDK is initialised here and not at launch, so that it never receives
// its key while "Street map" is off.
function useIsSdkInitialized(): boolean {
  const [isInitialized, setIsInitialized] = useState(false);
  useEffect(() => {
    NativeAppEnvironment.initializeGoogleMaps().then(() =>
      setIsInitialized(true),
    );
  }, []);
  return isInitialized;
}

export function GoogleMapView({route, markers}: MapViewProps): ReactNode {
  const theme = useTheme();
  const isSdkInitialized = useIsSdkInitialized();
  const isInForeground = useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.isInForeground,
  );
  // The markers move with each fix; the route and the style seldom change.
  const mapStyle = useMemo(() => createMapStyle(theme), [theme]);
  const polylines = useMemo(
    () => route.map(segment => segment.map(convertPosition)),
    [route],
  );
  const region = useMemo(
    () => (route.length > 0 ? getRegion(route.flat()) : null),
    [route],
  );

  // Unmounting in the background stops tile requests and frees the map's
  // memory, which makes iOS less likely to terminate the app during a run.
  if (!isSdkInitialized || !isInForeground || !region) {
    return null;
  }

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      region={region}
      customMapStyle={mapStyle}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={styles.map}>
      {polylines.map((coordinates, segmentIndex) => (
        <Polyline
          key={segmentIndex}
          coordinates={coordinates}
          strokeColor={theme.colors.runner}
          strokeWidth={4}
        />
      ))}
      {markers.map(({kind, position}, markerIndex) => (
        <Marker
          key={kind}
          coordinate={convertPosition(position)}
          anchor={CENTER_ANCHOR}
          zIndex={markerIndex + 1}>
          <MarkerDot kind={kind} />
        </Marker>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
