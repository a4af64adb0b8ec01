import {getDistanceMeters, isValidPosition} from '../geo';
import {getRunTimeMs} from './runClock';
import type {Fix, Position} from '../models';
import type {RunClock} from './runClock';

export const MAX_ACCURACY_METERS = 30;
export const MAX_SPEED_METERS_PER_SECOND = 12;
const RELOCATION_FIX_COUNT = 3;
/** One accepted fix from the future would make every later fix out of order. */
const MAX_FUTURE_MS = 2000;

/** A fix in run time. */
export interface TimedFix extends Position {
  timeMs: number;
  accuracy: number;
  /** Metres per second; null when unknown. */
  reportedSpeed: number | null;
}

export interface FixFilter {
  /** The run time of the start or of the last resume. */
  earliestTimeMs: number;
  lastAcceptedFix: TimedFix | null;
  /** Consecutive fixes that broke the speed limit but agree with each other. */
  outliers: readonly TimedFix[];
}

export interface FilterResult {
  filter: FixFilter;
  /** Null when the fix was dropped. */
  acceptedFix: TimedFix | null;
  /** The first outlier, when the run continues from the outliers. */
  relocationFix: TimedFix | null;
}

export function createFixFilter(earliestTimeMs: number): FixFilter {
  return {earliestTimeMs, lastAcceptedFix: null, outliers: []};
}

/** Straight-line speed in m/s. `to` must be later than `from`. */
export function getDisplacementSpeed(from: TimedFix, to: TimedFix): number {
  return getDistanceMeters(from, to) / ((to.timeMs - from.timeMs) / 1000);
}

function isReachable(from: TimedFix, to: TimedFix): boolean {
  return (
    to.timeMs > from.timeMs &&
    getDisplacementSpeed(from, to) <= MAX_SPEED_METERS_PER_SECOND
  );
}

function createTimedFix(fix: Fix, clock: RunClock): TimedFix {
  return {
    timeMs: getRunTimeMs(fix.timestamp, clock.jumpMs),
    lat: fix.latitude,
    lon: fix.longitude,
    accuracy: fix.accuracy,
    reportedSpeed:
      Number.isFinite(fix.speed) && fix.speed >= 0 ? fix.speed : null,
  };
}

/** Every comparison is false for NaN, so a fix with NaN is not valid. */
function isValidFix(fix: TimedFix, filter: FixFilter, nowMs: number): boolean {
  return (
    fix.accuracy >= 0 &&
    fix.accuracy <= MAX_ACCURACY_METERS &&
    isValidPosition(fix) &&
    fix.timeMs >= filter.earliestTimeMs &&
    fix.timeMs > (filter.lastAcceptedFix?.timeMs ?? -Infinity) &&
    fix.timeMs <= nowMs + MAX_FUTURE_MS
  );
}

export function filterFix(
  filter: FixFilter,
  rawFix: Fix,
  clock: RunClock,
): FilterResult {
  const fix = createTimedFix(rawFix, clock);
  if (!isValidFix(fix, filter, clock.nowMs)) {
    return {filter, acceptedFix: null, relocationFix: null};
  }

  const acceptingFilter = {...filter, lastAcceptedFix: fix, outliers: []};
  if (!filter.lastAcceptedFix || isReachable(filter.lastAcceptedFix, fix)) {
    return {filter: acceptingFilter, acceptedFix: fix, relocationFix: null};
  }

  const lastOutlier = filter.outliers.at(-1);
  const outliers =
    lastOutlier && isReachable(lastOutlier, fix)
      ? [...filter.outliers, fix]
      : [fix];
  return outliers.length < RELOCATION_FIX_COUNT
    ? {filter: {...filter, outliers}, acceptedFix: null, relocationFix: null}
    : {filter: acceptingFilter, acceptedFix: fix, relocationFix: outliers[0]};
}
