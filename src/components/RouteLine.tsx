import {useMemo, type ReactNode} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import type {MapMarker, MapViewProps} from '../services/types';
import {useTheme} from '../theme/useTheme';
import {layOutRoute, type Point, type Viewport} from './projectRoute';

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
      {markers.map(({kind, position}) => (
        <Marker key={kind} kind={kind} point={projectPosition(position)} />
      ))}
    </Svg>
  );
}
