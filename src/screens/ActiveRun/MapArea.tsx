import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {SpotIllustration} from '../../components/illustrations/SpotIllustration';
import {RouteMap} from '../../components/RouteMap';
import {useMeasuredSize} from '../../components/useMeasuredSize';
import {usePermissions} from '../../contexts/usePermissions';
import type {Position} from '../../domain/models';
import type {MapMarker} from '../../services/types';
import type {ActiveRun} from '../../tasks/types';
import {layout} from '../../theme/layout';
import {getNotice} from './getNotice';
import {RunNotice} from './RunNotice';

const MIN_MAP_HEIGHT = 64;
const MIN_HEIGHT_FOR_NOTICE_AND_MAP = 170;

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

const LiveMap = memo(function MemoizedLiveMap({
  route,
  runnerPosition,
  shadowPosition,
}: LiveMapProps): ReactNode {
  if (route.length === 0) {
    return (
      <Card style={styles.searching}>
        <SpotIllustration name="location" height={76} />
      </Card>
    );
  }
  const markers = [
    ...createMarker('start', route[0][0]),
    ...createMarker('shadow', shadowPosition),
    ...createMarker('runner', runnerPosition),
  ];
  return <RouteMap route={route} markers={markers} />;
});

/** Takes the free height of the screen. A notice has priority over the map. */
export function MapArea({run}: {run: ActiveRun}): ReactNode {
  const {height, onLayout} = useMeasuredSize();
  const notice = getNotice(run, usePermissions().blockedAccess);
  const hasMap =
    height >= (notice ? MIN_HEIGHT_FOR_NOTICE_AND_MAP : MIN_MAP_HEIGHT);
  return (
    <View onLayout={onLayout} style={styles.area}>
      {notice && <RunNotice notice={notice} isLarge={!hasMap} />}
      {hasMap && (
        <LiveMap
          route={run.route}
          runnerPosition={run.runnerPosition}
          shadowPosition={run.shadowPosition}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, gap: layout.gap, marginBottom: 4},
  searching: {flex: 1, justifyContent: 'center', padding: 0},
});
