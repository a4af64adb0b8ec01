import {runToCompletion} from '../incremental';
import {getCrossingSeconds, TRACK_ORIGIN} from '../track';
import {METERS_PER_UNIT} from '../units';
import {roundMeters, roundSeconds} from './precision';
import {getTotalMeters} from './trackEnd';
import type {Incremental} from '../incremental';
import type {TrackPoint} from '../models';

export interface BestDistance {
  /** Whole metres; the key in `RunSummary.fastestSecondsByDistance`. */
  key: string;
  meters: number;
  label: string;
}

export const BEST_DISTANCES: readonly BestDistance[] = [
  {key: '1000', meters: 1000, label: '1 km'},
  {key: '1609', meters: METERS_PER_UNIT.mi, label: '1 mile'},
  {key: '5000', meters: 5000, label: '5 km'},
  {key: '10000', meters: 10_000, label: '10 km'},
  {key: '21097', meters: 21_097.5, label: 'Half marathon'},
  {key: '42195', meters: 42_195, label: 'Marathon'},
];

// Keeps floating-point error from extending a window across a standstill.
const WINDOW_EPSILON_METERS = 1e-9;

/** The shortest duration of the windows that start at a point. */
function findFastestFromPoint(
  points: readonly TrackPoint[],
  windowMeters: number,
): number {
  const totalMeters = getTotalMeters(points);
  let fastestSeconds = Infinity;
  let endIndex = 1;
  for (const start of points) {
    const endMeters = start.cumMeters + windowMeters;
    if (endMeters > totalMeters) {
      break;
    }
    while (points[endIndex].cumMeters < endMeters) {
      endIndex += 1;
    }
    const endSeconds = getCrossingSeconds(
      points[endIndex - 1],
      points[endIndex],
      endMeters,
    );
    fastestSeconds = Math.min(fastestSeconds, endSeconds - start.t);
  }
  return fastestSeconds;
}

/** The same track from finish to start, with both axes negated. */
function mirrorTrack(points: readonly TrackPoint[]): TrackPoint[] {
  return points
    .map(point => ({t: -point.t, cumMeters: -point.cumMeters}))
    .reverse();
}

/**
 * The shortest moving time for each best distance that `track` covers, in O(n).
 *
 * A window's duration is piecewise linear in its start distance, so the
 * optimum starts or ends at a point. A window that ends at a point of the
 * track starts at a point of the mirrored track.
 */
export function* computeFastestSecondsIncrementally(
  track: readonly TrackPoint[],
): Incremental<Record<string, number>> {
  const totalMeters = getTotalMeters(track);
  const points = [TRACK_ORIGIN, ...track];
  const mirroredPoints = mirrorTrack(points);
  const fastestSecondsByDistance: Record<string, number> = {};
  for (const {key, meters} of BEST_DISTANCES) {
    // A 1 mi run is stored as 1609.34 m, 4 mm short of the true distance.
    if (totalMeters >= roundMeters(meters)) {
      yield;
      const windowMeters =
        Math.min(meters, totalMeters) - WINDOW_EPSILON_METERS;
      fastestSecondsByDistance[key] = roundSeconds(
        Math.min(
          findFastestFromPoint(points, windowMeters),
          findFastestFromPoint(mirroredPoints, windowMeters),
        ),
      );
    }
  }
  return fastestSecondsByDistance;
}

export function computeFastestSeconds(
  track: readonly TrackPoint[],
): Record<string, number> {
  return runToCompletion(computeFastestSecondsIncrementally(track));
}
