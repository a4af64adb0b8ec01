import {getSecondsAtMeters} from '../track';
import {METERS_PER_UNIT} from '../units';
import {roundMeters} from './precision';
import {getArrivalSeconds, getEndSeconds, getTotalMeters} from './trackEnd';
import type {TrackPoint, Units} from '../models';

/** A shorter remainder would read "0.00", and its pace would be GPS noise. */
const MIN_PARTIAL_SPLIT_FRACTION = 0.01;

export interface Split {
  /** 1-based. */
  number: number;
  meters: number;
  seconds: number;
  isPartial: boolean;
}

/**
 * The distance at which split `splitNumber` ends. It is rounded like a sample,
 * so a 1 mi run, stored as 1609.34 m, completes its mile.
 */
function getBoundaryMeters(units: Units, splitNumber: number): number {
  return roundMeters(splitNumber * METERS_PER_UNIT[units]);
}

function getSecondsBetween(
  track: readonly TrackPoint[],
  startMeters: number,
  endMeters: number,
): number | null {
  const endSeconds = getSecondsAtMeters(track, endMeters);
  return endSeconds === null
    ? null
    : endSeconds - getArrivalSeconds(track, startMeters);
}

/**
 * One completed split in O(log n), or null if `track` ends before it does.
 * Appending points to `track` never changes the result.
 */
export function getSplit(
  track: readonly TrackPoint[],
  units: Units,
  splitNumber: number,
): Split | null {
  const seconds = getSecondsBetween(
    track,
    getBoundaryMeters(units, splitNumber - 1),
    getBoundaryMeters(units, splitNumber),
  );
  if (seconds === null) {
    return null;
  }
  const meters = METERS_PER_UNIT[units];
  return {number: splitNumber, meters, seconds, isPartial: false};
}

function getPartialSplit(
  track: readonly TrackPoint[],
  units: Units,
  splitNumber: number,
): Split | null {
  const startMeters = getBoundaryMeters(units, splitNumber - 1);
  const meters = roundMeters(getTotalMeters(track) - startMeters);
  if (meters < METERS_PER_UNIT[units] * MIN_PARTIAL_SPLIT_FRACTION) {
    return null;
  }
  const seconds = getEndSeconds(track) - getArrivalSeconds(track, startMeters);
  return {number: splitNumber, meters, seconds, isPartial: true};
}

/** Every completed split, then the remainder as a partial split. */
export function computeSplits(
  track: readonly TrackPoint[],
  units: Units,
): Split[] {
  const splits: Split[] = [];
  let split = getSplit(track, units, 1);
  while (split) {
    splits.push(split);
    split = getSplit(track, units, split.number + 1);
  }
  const partialSplit = getPartialSplit(track, units, splits.length + 1);
  return partialSplit ? [...splits, partialSplit] : splits;
}

/**
 * The time of `shadowTrack` over the distance range of each split of
 * `runnerTrack`; null where the Shadow ends before the split does.
 */
export function computeShadowSplitSeconds(
  runnerTrack: readonly TrackPoint[],
  shadowTrack: readonly TrackPoint[],
  units: Units,
): (number | null)[] {
  const runnerMeters = getTotalMeters(runnerTrack);
  return computeSplits(runnerTrack, units).map(split =>
    getSecondsBetween(
      shadowTrack,
      getBoundaryMeters(units, split.number - 1),
      Math.min(getBoundaryMeters(units, split.number), runnerMeters),
    ),
  );
}
