import {useMemo, type ReactNode} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import type {MapMarker, MapViewProps} from '../services/types';
import {useTheme} from '../theme/useTheme';
import {layOutRoute, type Point, type Viewport} from './projectRoute';

const MIN_MARKER_SEPARATION = 11;

/** Moves `point` away from `other` until both markers can be seen. */
function separatePoint(point: Point, other: Point): Point {
  const distance = Math.hypot(point.x - other.x, point.y - other.y);
  const scale =
    distance > 0 ? Math.max(1, MIN_MARKER_SEPARATION / distance) : 1;
  return {
    x: other.x + (point.x - other.x) * scale,
    y: other.y + (point.y - other.y) * scale,
  };
}

interface MarkerProps {
  kind: MapMarker['kind'];
  point: Point;
}

function Marker({kind, point}: MarkerProps): ReactNode {
  const {colors} = useTheme();
  const fills = {
    start: colors.card,
    finish: colors.primary,
    runner: colors.runner,
    shadow: colors.shadow,
  };
  const center = {cx: point.x, cy: point.y};
  return (
    <G>
      {kind === 'runner' && (
        <Circle {...center} r={14} fill={colors.runner} opacity={0.2} />
      )}
      <Circle
        {...center}
        r={kind === 'start' ? 5 : 6.5}
        fill={fills[kind]}
        stroke={kind === 'start' ? colors.runner : colors.card}
        strokeWidth={kind === 'start' ? 2.5 : 2}
      />
    </G>
  );
}

interface RouteLineProps extends MapViewProps, Viewport {
  strokeWidth: number;
}

/** The route on a blank background. `route` must hold a position. */
export function RouteLine({
  route,
  markers,
  strokeWidth,
  width,
  height,
  padding,
}: RouteLineProps): ReactNode {
  const {colors} = useTheme();
  // Markers lie on the route, within the padding, so they do not affect the fit.
  const {pathData, projectPosition} = useMemo(
    () => layOutRoute(route, {width, height, padding}),
    [route, width, height, padding],
  );
  const runner = markers.find(marker => marker.kind === 'runner');

  function getMarkerPoint({kind, position}: MapMarker): Point {
    const point = projectPosition(position);
    return kind === 'shadow' && runner
      ? separatePoint(point, projectPosition(runner.position))
      : point;
  }

  return (
    <Svg width={width} height={height}>
      <Path
        d={pathData}
        fill="none"
        stroke={colors.runner}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markers.map(marker => (
        <Marker
          key={marker.kind}
          kind={marker.kind}
          point={getMarkerPoint(marker)}
        />
      ))}
    </Svg>
  );
}
