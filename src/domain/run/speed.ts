import {getDisplacementSpeed} from './fixFilter';
import type {TimedFix} from './fixFilter';

export const STOP_SPEED_METERS_PER_SECOND = 0.5;
const RESUME_SPEED_METERS_PER_SECOND = 1;
const REPORTED_SPEED_COUNT = 3;
const DISPLACEMENT_WINDOW_MS = 10_000;

/** Appends `fix` and keeps the fixes of the last 10 s. */
export function appendRecentFix(
  recentFixes: readonly TimedFix[],
  fix: TimedFix,
): TimedFix[] {
  return [...recentFixes, fix].filter(
    ({timeMs}) => fix.timeMs - timeMs <= DISPLACEMENT_WINDOW_MS,
  );
}

/**
 * The speed at the last of `fixes`, in m/s: the mean of the last 3 reported
 * speeds or, if it reports none, the displacement since the first of `fixes`.
 * Null for a single fix without a reported speed.
 */
export function getSmoothedSpeed(fixes: readonly TimedFix[]): number | null {
  const lastFix = fixes[fixes.length - 1];
  if (lastFix.reportedSpeed === null) {
    return fixes.length > 1 ? getDisplacementSpeed(fixes[0], lastFix) : null;
  }
  const speeds = fixes
    .slice(-REPORTED_SPEED_COUNT)
    .map(fix => fix.reportedSpeed)
    .filter(speed => speed !== null);
  return speeds.reduce((sum, speed) => sum + speed) / speeds.length;
}

/** The unsmoothed speed at `fixes[index]`, in m/s. It is noisy but has no lag. */
export function getInstantSpeed(
  fixes: readonly TimedFix[],
  index = fixes.length - 1,
): number | null {
  const fix = fixes[index];
  return (
    fix.reportedSpeed ??
    (index > 0 ? getDisplacementSpeed(fixes[index - 1], fix) : null)
  );
}

export function isBelowStopSpeed(speed: number | null): boolean {
  return speed !== null && speed < STOP_SPEED_METERS_PER_SECOND;
}

export function isAboveResumeSpeed(speed: number | null): boolean {
  return speed !== null && speed > RESUME_SPEED_METERS_PER_SECOND;
}
