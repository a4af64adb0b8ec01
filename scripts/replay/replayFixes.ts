import {createRunState} from '../../src/domain/run/createRunState';
import {stepRun} from '../../src/domain/run/stepRun';
import type {Fix, RunResult, Sample} from '../../src/domain/models';
import type {RunAction, RunSetup} from '../../src/domain/run/types';

export interface ReplayedRun {
  result: RunResult;
  samples: Sample[];
}

/**
 * Runs `fixes` through the run logic in array order. The clock follows the
 * latest timestamp, and the run finishes manually after the last fix. Returns
 * null when no fix is accepted.
 */
export function replayFixes(
  setup: RunSetup,
  startTimestamp: number,
  fixes: readonly Fix[],
): ReplayedRun | null {
  let wallTimeMs = startTimestamp;
  let state = createRunState(setup, {wallTimeMs, monotonicTimeMs: wallTimeMs});
  const samples: Sample[] = [];
  const actions: RunAction[] = fixes.map(fix => ({kind: 'fix', fix}));
  actions.push({kind: 'finish'});

  for (const action of actions) {
    if (action.kind === 'fix' && action.fix.timestamp > wallTimeMs) {
      wallTimeMs = action.fix.timestamp;
    }
    const step = stepRun(state, {
      wallTimeMs,
      monotonicTimeMs: wallTimeMs,
      ...action,
    });
    state = step.state;
    for (const effect of step.effects) {
      if (effect.kind === 'sample') {
        samples.push(effect.sample);
      } else if (effect.kind === 'finish' && effect.result) {
        return {result: effect.result, samples};
      }
    }
  }
  return null;
}
