import {createRunState} from '../../src/domain/run/createRunState';
import {isOutage} from '../../src/domain/run/measurements';
import {stepRun} from '../../src/domain/run/stepRun';
import type {Fix, RunResult, Sample} from '../../src/domain/models';
import type {RunAction, RunEvent, RunSetup} from '../../src/domain/run/types';

export interface ReplayedRun {
  result: RunResult;
  samples: Sample[];
}

function createEvent(action: RunAction, timeMs: number): RunEvent {
  return {wallTimeMs: timeMs, monotonicTimeMs: timeMs, ...action};
}

function createEvents(
  startTimestamp: number,
  fixes: readonly Fix[],
): RunEvent[] {
  const events: RunEvent[] = [];
  let timeMs = startTimestamp;
  for (const fix of fixes) {
    if (isOutage(fix.timestamp - timeMs)) {
      // The app ticks during an outage, which can fire a time target.
      events.push(createEvent({kind: 'tick'}, fix.timestamp - 1));
    }
    if (fix.timestamp > timeMs) {
      timeMs = fix.timestamp;
    }
    events.push(createEvent({kind: 'fix', fix}, timeMs));
  }
  return [...events, createEvent({kind: 'finish'}, timeMs)];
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
  let state = createRunState(setup, {
    wallTimeMs: startTimestamp,
    monotonicTimeMs: startTimestamp,
  });
  const samples: Sample[] = [];
  for (const event of createEvents(startTimestamp, fixes)) {
    const step = stepRun(state, event);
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
