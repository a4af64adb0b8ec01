import {METERS_PER_UNIT} from '../units';
import {findBestTime} from './personalBests';
import {roundSeconds} from './precision';
import type {BestTime} from './personalBests';
import type {Outcome, RunSummary, ShadowSummary} from '../models';

const MAX_TREND_POINT_COUNT = 12;

export interface TrendPoint {
  runId: string;
  outcome: Outcome;
  /** Positive when the runner was faster than the Shadow. */
  gainedSecondsPerKm: number;
}

/** The races against each Shadow id, in the order of `runs` (newest first). */
export function groupRacesByShadow(
  runs: readonly RunSummary[],
): Map<string, RunSummary[]> {
  const racesByShadowId = new Map<string, RunSummary[]>();
  for (const run of runs) {
    if (run.shadowId !== null && run.outcome !== 'free') {
      const races = racesByShadowId.get(run.shadowId) ?? [];
      races.push(run);
      racesByShadowId.set(run.shadowId, races);
    }
  }
  return racesByShadowId;
}

/** The fastest time over the whole distance of `shadow`; null if no race covers it. */
export function getBestRace(
  races: readonly RunSummary[],
  shadow: ShadowSummary,
): BestTime | null {
  return findBestTime(races, ({comparison}) =>
    comparison && comparison.comparedMeters >= shadow.totalMeters
      ? roundSeconds(shadow.totalSeconds - comparison.gainedSeconds)
      : undefined,
  );
}

/** The latest of `races` (newest first) that covered a distance, oldest first. */
export function getRaceTrend(races: readonly RunSummary[]): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (const {id, outcome, comparison} of races) {
    if (comparison && comparison.comparedMeters > 0) {
      const comparedKm = comparison.comparedMeters / METERS_PER_UNIT.km;
      const gainedSecondsPerKm = comparison.gainedSeconds / comparedKm;
      points.push({runId: id, outcome, gainedSecondsPerKm});
    }
  }
  return points.slice(0, MAX_TREND_POINT_COUNT).reverse();
}
