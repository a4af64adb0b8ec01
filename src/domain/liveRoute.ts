import {countPoints, simplifyRoute} from './analysis/routeSimplification';
import {getDistanceMeters} from './geo';
import {SAMPLES_PER_INCREMENT} from './incremental';
import {MIN_TOLERANCE_METERS} from './route';
import {hasPosition} from './samples';
import type {Incremental} from './incremental';
import type {Position, Route, Sample} from './models';

/** Lower than for a finished run: each sample copies the last segment. */
const MAX_LIVE_POINT_COUNT = 300;
/** The newest points of a live route are simplified in batches of this size. */
const TAIL_POINT_COUNT = 40;
/** A full live route is reduced to this size, so that it is seldom full. */
const COMPACTED_POINT_COUNT = 200;

export interface LiveRoute {
  route: Route;
  /** The `segmentIndex` of the last point; null while `route` is empty. */
  segmentIndex: number | null;
  /** The number of points at the end of the last segment that are unsimplified. */
  tailPointCount: number;
  toleranceMeters: number;
}

export const EMPTY_LIVE_ROUTE: LiveRoute = {
  route: [],
  segmentIndex: null,
  tailPointCount: 0,
  toleranceMeters: MIN_TOLERANCE_METERS,
};

function simplifyTail(liveRoute: LiveRoute): LiveRoute {
  const {route, tailPointCount, toleranceMeters} = liveRoute;
  const segment = route[route.length - 1];
  const tail = segment.slice(-tailPointCount);
  const [simplifiedTail] = simplifyRoute(
    [tail],
    tailPointCount,
    toleranceMeters,
  ).route;
  const newSegment = segment.slice(0, -tailPointCount).concat(simplifiedTail);
  // The last point is also the first point of the next tail.
  return {
    ...liveRoute,
    route: [...route.slice(0, -1), newSegment],
    tailPointCount: 1,
  };
}

function compactLiveRoute(liveRoute: LiveRoute): LiveRoute {
  const {route, toleranceMeters} = liveRoute;
  return {
    ...liveRoute,
    ...simplifyRoute(route, COMPACTED_POINT_COUNT, toleranceMeters),
    tailPointCount: 1,
  };
}

function appendPosition(
  liveRoute: LiveRoute,
  position: Position,
  segmentIndex: number,
): LiveRoute {
  const route = liveRoute.route.slice();
  const isNewSegment = segmentIndex !== liveRoute.segmentIndex;
  const segment = isNewSegment ? [] : route[route.length - 1].slice();
  segment.push(position);
  route[isNewSegment ? route.length : route.length - 1] = segment;
  return {
    route,
    segmentIndex,
    tailPointCount: isNewSegment ? 1 : liveRoute.tailPointCount + 1,
    toleranceMeters: liveRoute.toleranceMeters,
  };
}

/**
 * Adds the position of `sample`. `MAX_LIVE_POINT_COUNT` bounds both the size
 * of the result and the cost. Returns `liveRoute` while the position is within
 * the tolerance of the last point, so a longer route is redrawn less often.
 */
export function extendLiveRoute(
  liveRoute: LiveRoute,
  sample: Sample,
): LiveRoute {
  if (!hasPosition(sample)) {
    return liveRoute;
  }
  const {lat, lon, segmentIndex} = sample;
  const lastPosition = liveRoute.route.at(-1)?.at(-1);
  if (
    lastPosition &&
    segmentIndex === liveRoute.segmentIndex &&
    getDistanceMeters(lastPosition, sample) < liveRoute.toleranceMeters
  ) {
    return liveRoute;
  }
  const extended = appendPosition(liveRoute, {lat, lon}, segmentIndex);
  if (countPoints(extended.route) > MAX_LIVE_POINT_COUNT) {
    return compactLiveRoute(extended);
  }
  return extended.tailPointCount >= TAIL_POINT_COUNT
    ? simplifyTail(extended)
    : extended;
}

/** The live route of a run that resumes after `samples`. */
export function* restoreLiveRouteIncrementally(
  samples: readonly Sample[],
): Incremental<LiveRoute> {
  let liveRoute = EMPTY_LIVE_ROUTE;
  for (let index = 0; index < samples.length; index += SAMPLES_PER_INCREMENT) {
    liveRoute = samples
      .slice(index, index + SAMPLES_PER_INCREMENT)
      .reduce(extendLiveRoute, liveRoute);
    yield;
  }
  return liveRoute;
}
