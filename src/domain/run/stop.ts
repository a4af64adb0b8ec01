import {isOutage} from './measurements';
import {
  getInstantSpeed,
  getSmoothedSpeed,
  isAboveResumeSpeed,
  isBelowStopSpeed,
} from './speed';
import type {TimedFix} from './fixFilter';

export const AUTO_PAUSE_MS = 10_000;
const MAX_STOP_MS = 2 * AUTO_PAUSE_MS;
/**
 * A standing receiver often reports 0.5–1.0 m/s for a few seconds. Such speeds
 * end a stop only once they have lasted this much longer than its slow part.
 */
const SLOW_WALK_MARGIN_MS = 5000;

/** A stop that has not yet been classified as moving time or as a pause. */
export interface Stop {
  startTimeMs: number;
  /** The time spent below the stop speed since `startTimeMs`. */
  slowMs: number;
}

export type StopUpdate =
  | {classification: 'moving'}
  | {classification: 'pause'}
  | {classification: 'pending'; stop: Stop};

/** Uses the instant speed too, because the smoothed speed lags by seconds. */
export function isLastFixSlow(recentFixes: readonly TimedFix[]): boolean {
  return (
    isBelowStopSpeed(getInstantSpeed(recentFixes)) ||
    isBelowStopSpeed(getSmoothedSpeed(recentFixes))
  );
}

/** A stop that begins at the last of `recentFixes`. */
export function detectStop(recentFixes: readonly TimedFix[]): Stop | null {
  const {timeMs} = recentFixes[recentFixes.length - 1];
  return isLastFixSlow(recentFixes) ? {startTimeMs: timeMs, slowMs: 0} : null;
}

/**
 * Without a reported speed, a stop shows only in the displacement that follows
 * it, so it begins at the previous fix. The threshold is the resume speed,
 * because a standing receiver often drifts faster than the stop speed.
 */
export function detectStopAtPreviousFix(
  recentFixes: readonly TimedFix[],
): Stop | null {
  const fix = recentFixes[recentFixes.length - 1];
  const earlierFixes = recentFixes.slice(0, -1);
  const previousFix = earlierFixes.at(-1);
  if (
    !previousFix ||
    fix.reportedSpeed !== null ||
    isOutage(fix.timeMs - previousFix.timeMs)
  ) {
    return null;
  }
  const hasSlowedDown =
    isAboveResumeSpeed(getSmoothedSpeed(earlierFixes)) &&
    !isAboveResumeSpeed(getInstantSpeed(recentFixes));
  return hasSlowedDown ? {startTimeMs: previousFix.timeMs, slowMs: 0} : null;
}

/** `recentFixes` ends with a new fix and the one before it, both in the stop. */
export function classifyStop(
  stop: Stop,
  recentFixes: readonly TimedFix[],
): StopUpdate {
  const [previousFix, fix] = recentFixes.slice(-2);
  const speed = getSmoothedSpeed(
    recentFixes.filter(({timeMs}) => timeMs >= stop.startTimeMs),
  );
  const elapsedMs = fix.timeMs - stop.startTimeMs;
  const slowMs =
    stop.slowMs +
    (isBelowStopSpeed(speed) ? fix.timeMs - previousFix.timeMs : 0);

  const movingMs = elapsedMs - slowMs;
  if (isAboveResumeSpeed(speed) || movingMs >= slowMs + SLOW_WALK_MARGIN_MS) {
    return {classification: 'moving'};
  }
  // The smoothed speed is still low in the first second after a restart.
  const isStanding = isBelowStopSpeed(getInstantSpeed(recentFixes));
  if (slowMs >= AUTO_PAUSE_MS && (isStanding || elapsedMs >= MAX_STOP_MS)) {
    return {classification: 'pause'};
  }
  return {classification: 'pending', stop: {...stop, slowMs}};
}

/**
 * Null while the runner has not restarted. Otherwise the fixes from the last
 * one before the restart, so that the lag of the smoothed speed costs neither
 * time nor distance.
 */
export function findRestartFixes(
  recentFixes: readonly TimedFix[],
): TimedFix[] | null {
  if (!isAboveResumeSpeed(getSmoothedSpeed(recentFixes))) {
    return null;
  }
  let index = recentFixes.length - 1;
  while (index > 0 && isAboveResumeSpeed(getInstantSpeed(recentFixes, index))) {
    index -= 1;
  }
  return recentFixes.slice(index);
}
