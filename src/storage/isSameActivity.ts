import type {RunSummary} from '../domain/models';

export const MAX_START_DIFFERENCE_MS = 10_000;

/** Formats differ in how they measure: a GPX has no odometer and no timer. */
const MAX_RELATIVE_DIFFERENCE = 0.1;

function isSimilar(value: number, otherValue: number): boolean {
  return (
    Math.abs(value - otherValue) <=
    MAX_RELATIVE_DIFFERENCE * Math.max(value, otherValue)
  );
}

export function isSameActivity(run: RunSummary, otherRun: RunSummary): boolean {
  const startDifferenceMs =
    Date.parse(run.startedAt) - Date.parse(otherRun.startedAt);
  return (
    Math.abs(startDifferenceMs) <= MAX_START_DIFFERENCE_MS &&
    isSimilar(run.distanceMeters, otherRun.distanceMeters) &&
    isSimilar(run.movingSeconds, otherRun.movingSeconds)
  );
}
