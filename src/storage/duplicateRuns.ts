import type {RunSummary} from '../domain/models';
import type {RunIndex} from './createRunIndex';

const MAX_START_DIFFERENCE_MS = 10_000;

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

/** The stored runs that are the same activity as `run`, whatever their id. */
export async function findStoredDuplicates(
  runIndex: RunIndex,
  run: RunSummary,
): Promise<RunSummary[]> {
  const startMs = Date.parse(run.startedAt);
  // At a month boundary, a duplicate can be in the adjacent page.
  const candidates = new Set([
    ...(await runIndex.readMonthRuns(startMs - MAX_START_DIFFERENCE_MS)),
    ...(await runIndex.readMonthRuns(startMs + MAX_START_DIFFERENCE_MS)),
  ]);
  return [...candidates].filter(candidate => isSameActivity(candidate, run));
}
