import {BEST_DISTANCES} from './bests';
import type {BestDistance} from './bests';
import type {RunSummary} from '../models';

export interface BestTime {
  seconds: number;
  run: RunSummary;
}

export interface PersonalBest {
  distance: BestDistance;
  best: BestTime | null;
}

export interface NewBest {
  distance: BestDistance;
  seconds: number;
}

/**
 * The run with the smallest `getSeconds(run)`, ignoring undefined values.
 * `runs` is newest first, so a tie goes to the run that set the time first.
 */
export function findBestTime(
  runs: readonly RunSummary[],
  getSeconds: (run: RunSummary) => number | undefined,
): BestTime | null {
  let best: BestTime | null = null;
  for (const run of runs) {
    const seconds = getSeconds(run);
    if (seconds !== undefined && (best === null || seconds <= best.seconds)) {
      best = {seconds, run};
    }
  }
  return best;
}

/** One entry per best distance; `best` is null until a run covers it. */
export function getPersonalBests(runs: readonly RunSummary[]): PersonalBest[] {
  return BEST_DISTANCES.map(distance => ({
    distance,
    best: findBestTime(runs, run => run.fastestSecondsByDistance[distance.key]),
  }));
}

/** The distances at which `run` is faster than every run that started before it. */
export function getNewBests(
  runs: readonly RunSummary[],
  run: RunSummary,
): NewBest[] {
  // ISO 8601 times in UTC sort as text.
  const earlierRuns = runs.filter(other => other.startedAt < run.startedAt);
  return getPersonalBests(earlierRuns).flatMap(({distance, best}) => {
    const seconds = run.fastestSecondsByDistance[distance.key] ?? Infinity;
    return seconds < (best?.seconds ?? Infinity) ? [{distance, seconds}] : [];
  });
}
