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
/** A window excludes an estimated interval above this fraction of its length. */
const MAX_ESTIMATED_FRACTION = 0.02;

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
 * The shortest duration of any window; Infinity if `points` cover less.
 *
 * A window's duration is piecewise linear in its start distance, so the
 * optimum starts or ends at a point. A window that ends at a point of the
 * track starts at a point of the mirrored track.
 */
function findFastestWindow(
  points: readonly TrackPoint[],
  meters: number,
): number {
  const coveredMeters = getTotalMeters(points) - points[0].cumMeters;
  // A 1 mi run is stored as 1609.34 m, 4 mm short of the true distance.
  if (coveredMeters < roundMeters(meters)) {
    return Infinity;
  }
  const windowMeters = Math.min(meters, coveredMeters) - WINDOW_EPSILON_METERS;
  return Math.min(
    findFastestFromPoint(points, windowMeters),
    findFastestFromPoint(mirrorTrack(points), windowMeters),
  );
}

/** Splits `track` at each estimated interval that is longer than `maxMeters`. */
function splitAtEstimates(
  track: readonly TrackPoint[],
  estimatedIndexes: readonly number[],
  maxMeters: number,
): TrackPoint[][] {
  const splitIndexes = estimatedIndexes.filter(
    index => track[index].cumMeters - track[index - 1].cumMeters > maxMeters,
  );
  const firstPart = [TRACK_ORIGIN].concat(track.slice(0, splitIndexes[0]));
  const laterParts = splitIndexes.map((startIndex, partIndex) =>
    track.slice(startIndex, splitIndexes[partIndex + 1]),
  );
  return [firstPart, ...laterParts];
}

/**
 * The shortest moving time for each best distance that `track` covers, in O(n).
 * `estimatedIndexes` lists the points whose time since the previous point was
 * estimated and not measured.
 */
export function* computeFastestSecondsIncrementally(
  track: readonly TrackPoint[],
  estimatedIndexes: readonly number[],
): Incremental<Record<string, number>> {
  const fastestSecondsByDistance: Record<string, number> = {};
  for (const {key, meters} of BEST_DISTANCES) {
    yield;
    const parts = splitAtEstimates(
      track,
      estimatedIndexes,
      meters * MAX_ESTIMATED_FRACTION,
    );
    const seconds = Math.min(
      ...parts.map(part => findFastestWindow(part, meters)),
    );
    if (seconds < Infinity) {
      fastestSecondsByDistance[key] = roundSeconds(seconds);
    }
  }
  return fastestSecondsByDistance;
}

export function computeFastestSeconds(
  track: readonly TrackPoint[],
  estimatedIndexes: readonly number[] = [],
): Record<string, number> {
  return runToCompletion(
    computeFastestSecondsIncrementally(track, estimatedIndexes),
  );
}
