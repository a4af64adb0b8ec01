import {decode, encode} from '@googlemaps/polyline-codec';
import {simplifyRoute} from './analysis/routeSimplification';
import {SAMPLES_PER_INCREMENT} from './incremental';
import {hasPosition} from './samples';
import type {Incremental} from './incremental';
import type {Position, Route, Sample} from './models';

const MAX_ROUTE_POINT_COUNT = 500;
/** About the GPS jitter, so a route that fits the limit loses no real detail. */
export const MIN_TOLERANCE_METERS = 1.5;
/** A point takes 4 to 6 characters. */
const MAX_THUMBNAIL_POINT_COUNT = 30;
/** Not in the polyline alphabet, which is ASCII 63 to 126. */
const SEGMENT_SEPARATOR = ' ';
function isSamePosition(
  position: Position,
  other: Position | undefined,
): boolean {
  return position.lat === other?.lat && position.lon === other.lon;
}

/** Each polyline is a segment, or the part of one that lies in `samples`. */
function splitIntoSegments(samples: readonly (Sample & Position)[]): Route {
  const route: Route = [];
  let segment: Position[] = [];
  let segmentIndex: number | null = null;
  for (const sample of samples) {
    if (sample.segmentIndex !== segmentIndex) {
      segmentIndex = sample.segmentIndex;
      segment = [];
      route.push(segment);
    }
    if (!isSamePosition(sample, segment[segment.length - 1])) {
      segment.push({lat: sample.lat, lon: sample.lon});
    }
  }
  return route;
}

/** At most `MAX_ROUTE_POINT_COUNT` points; empty if no sample has a position. */
export function* createRouteIncrementally(
  samples: readonly Sample[],
): Incremental<Route> {
  const points = samples.filter(hasPosition);
  const route: Route = [];
  for (let index = 0; index < points.length; index += SAMPLES_PER_INCREMENT) {
    // A part starts with the last point of the part before it, which joins them.
    const part = points.slice(
      Math.max(0, index - 1),
      index + SAMPLES_PER_INCREMENT,
    );
    const [first, ...others] = simplifyRoute(
      splitIntoSegments(part),
      Infinity,
      MIN_TOLERANCE_METERS,
    ).route;
    if (index === 0) {
      route.push(first);
    } else {
      route[route.length - 1].push(...first.slice(1));
    }
    route.push(...others);
    yield;
  }
  return simplifyRoute(route, MAX_ROUTE_POINT_COUNT, MIN_TOLERANCE_METERS)
    .route;
}

/** An outline of `route` as encoded polylines; null when it has no line. */
export function encodeThumbnail(route: Route): string | null {
  const outline = simplifyRoute(
    route,
    MAX_THUMBNAIL_POINT_COUNT,
    MIN_TOLERANCE_METERS,
  ).route;
  const encodedSegments = outline
    .filter(segment => segment.length > 1)
    .map(segment => encode(segment.map(({lat, lon}) => [lat, lon])));
  return encodedSegments.join(SEGMENT_SEPARATOR) || null;
}

export function decodeThumbnail(thumbnail: string): Route {
  return thumbnail
    .split(SEGMENT_SEPARATOR)
    .map(segment => decode(segment).map(([lat, lon]) => ({lat, lon})));
}
