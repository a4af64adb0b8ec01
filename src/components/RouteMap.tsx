import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {useSettings} from '../contexts/useSettings';
import type {Route, Sample} from '../domain/models';
import type {MapMarker, MapViewProps} from '../services/types';
import {layout} from '../theme/layout';
import {useCardSurface} from './Card';
import {RouteLine} from './RouteLine';
import {useFinishedRoute} from './useFinishedRoute';
import {useMeasuredSize} from './useMeasuredSize';

/** Fills its parent with the plain route line. */
export function PlainRouteMap({route, markers}: MapViewProps): ReactNode {
  const {width, height, onLayout} = useMeasuredSize();
  return (
    <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {width > 0 && (
        <RouteLine
          route={route}
          markers={markers}
          width={width}
          height={height}
          padding={Math.min(20, height / 4)}
          strokeWidth={4}
        />
      )}
    </View>
  );
}

/** A card that fills its parent with the street map or the plain route line. */
export function RouteMap({route, markers}: MapViewProps): ReactNode {
  const surface = useCardSurface();
  const {MapView} = useServices();
  const {streetMapOn} = useSettings();
  const MapContent = streetMapOn && MapView ? MapView : PlainRouteMap;
  return (
    <View
      accessible
      role="img"
      aria-label="Route map"
      style={[surface, styles.card]}>
      <View style={[styles.card, styles.clip]}>
        {route.length > 0 && <MapContent route={route} markers={markers} />}
      </View>
    </View>
  );
}

function getEndMarkers(route: Route): MapMarker[] {
  const positions = route.flat();
  return positions.length === 0
    ? []
    : [
        {kind: 'start', position: positions[0]},
        {kind: 'finish', position: positions[positions.length - 1]},
      ];
}

/** The map of a finished run. It is blank while `samples` is undefined. */
export function FinishedRouteMap({samples}: {samples?: Sample[]}): ReactNode {
  const route = useFinishedRoute(samples);
  return (
    <View style={styles.finishedMap}>
      <RouteMap route={route} markers={getEndMarkers(route)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  clip: {borderRadius: layout.cardRadius, overflow: 'hidden'},
  finishedMap: {height: 168},
});
