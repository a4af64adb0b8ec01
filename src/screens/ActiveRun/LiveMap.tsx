import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {SpotIllustration} from '../../components/illustrations/SpotIllustration';
import {RouteMap} from '../../components/RouteMap';
import {useMeasuredSize} from '../../components/useMeasuredSize';
import type {Position} from '../../domain/models';
import type {MapMarker} from '../../services/types';
import type {ActiveRun} from '../../tasks/types';

const MIN_MAP_HEIGHT = 44;

type LiveMapProps = Pick<
  ActiveRun,
  'route' | 'runnerPosition' | 'shadowPosition'
>;

function createMarker(
  kind: MapMarker['kind'],
  position: Position | null | undefined,
): MapMarker[] {
  return position ? [{kind, position}] : [];
}

/** Takes the free height of the screen, and hides when too little is left. */
export const LiveMap = memo(function MemoizedLiveMap({
  route,
  runnerPosition,
  shadowPosition,
}: LiveMapProps): ReactNode {
  const {height, onLayout} = useMeasuredSize();
  const markers = [
    ...createMarker('start', route[0]?.[0]),
    ...createMarker('shadow', shadowPosition),
    ...createMarker('runner', runnerPosition),
  ];
  return (
    <View onLayout={onLayout} style={styles.area}>
      {height >= MIN_MAP_HEIGHT &&
        (route.length > 0 ? (
          <RouteMap route={route} markers={markers} />
        ) : (
          <Card style={styles.searching}>
            <SpotIllustration
              name="location"
              height={Math.min(height - 24, 150)}
            />
          </Card>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  area: {flex: 1},
  searching: {...StyleSheet.absoluteFill, justifyContent: 'center', padding: 0},
});
