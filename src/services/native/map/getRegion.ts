import type {Region} from 'react-native-maps';
import {wrapLongitude} from '../../../domain/geo';
import type {Position} from '../../../domain/models';

/** About 220 m, so that the first metres of a run still show some streets. */
const MIN_SPAN_DEGREES = 0.002;

/** Leaves a margin for the markers and Google's logo. */
const SPAN_SCALE = 1.4;

function getRange(values: number[]): {center: number; span: number} {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * SPAN_SCALE, MIN_SPAN_DEGREES),
  };
}

/** The region that shows all `positions`, which must not be empty. */
export function getRegion(positions: Position[]): Region {
  const originLon = positions[0].lon;
  const latRange = getRange(positions.map(({lat}) => lat));
  // Offsets from one position keep a route whole across the antimeridian.
  const lonOffsetRange = getRange(
    positions.map(({lon}) => wrapLongitude(lon - originLon)),
  );
  return {
    latitude: latRange.center,
    longitude: wrapLongitude(originLon + lonOffsetRange.center),
    latitudeDelta: latRange.span,
    longitudeDelta: lonOffsetRange.span,
  };
}
