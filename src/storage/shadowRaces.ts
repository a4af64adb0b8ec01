import type {RunSummary, ShadowSummary} from '../domain/models';

/**
 * The ids of the runs that a Shadow's tally counts. They remain after a run
 * is deleted, so that merging two copies of a Shadow counts each race once.
 */
export interface ShadowRaces {
  winRunIds: string[];
  lossRunIds: string[];
}

/** A Shadow's win and loss counts, with the ids of the counted runs. */
export interface ShadowTally {
  summary: ShadowSummary;
  races: ShadowRaces;
}

export const NO_RACES: ShadowRaces = {winRunIds: [], lossRunIds: []};

/** Returns `tally` itself when `run` is not its race or is already counted. */
export function addRace(tally: ShadowTally, run: RunSummary): ShadowTally {
  const {summary, races} = tally;
  if (run.shadowId !== summary.id) {
    return tally;
  }
  if (run.outcome === 'win' && !races.winRunIds.includes(run.id)) {
    return {
      summary: {...summary, wins: summary.wins + 1},
      races: {...races, winRunIds: [...races.winRunIds, run.id]},
    };
  }
  if (run.outcome === 'loss' && !races.lossRunIds.includes(run.id)) {
    return {
      summary: {...summary, losses: summary.losses + 1},
      races: {...races, lossRunIds: [...races.lossRunIds, run.id]},
    };
  }
  return tally;
}

export function removeRace(
  {summary, races}: ShadowTally,
  run: RunSummary,
): ShadowTally {
  return {
    summary: {
      ...summary,
      wins: Math.max(0, summary.wins - (run.outcome === 'win' ? 1 : 0)),
      losses: Math.max(0, summary.losses - (run.outcome === 'loss' ? 1 : 0)),
    },
    races: {
      winRunIds: races.winRunIds.filter(runId => runId !== run.id),
      lossRunIds: races.lossRunIds.filter(runId => runId !== run.id),
    },
  };
}

/**
 * The union of both tallies, with the other fields of `newer`. No count drops
 * below that of either copy, whose list of ids may have been unreadable.
 */
export function mergeTallies(
  newer: ShadowTally,
  older: ShadowTally,
): ShadowTally {
  const winRunIds = [
    ...new Set([...newer.races.winRunIds, ...older.races.winRunIds]),
  ];
  const lossRunIds = [
    ...new Set([...newer.races.lossRunIds, ...older.races.lossRunIds]),
  ];
  return {
    summary: {
      ...newer.summary,
      wins: Math.max(winRunIds.length, newer.summary.wins, older.summary.wins),
      losses: Math.max(
        lossRunIds.length,
        newer.summary.losses,
        older.summary.losses,
      ),
    },
    races: {winRunIds, lossRunIds},
  };
}
