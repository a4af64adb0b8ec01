import {applyFix} from './applyFix';
import {emitClosingSample, emitFinish} from './emitSamples';
import {pauseManually, resumeManually} from './manualPause';
import {checkTimeTargetInOutage} from './outage';
import {emitRaceCues} from './race';
import {advanceRunClock} from './runClock';
import type {RunAction, RunEvent, RunState, RunStep} from './types';

function applyAction(step: RunStep, action: RunAction): void {
  switch (action.kind) {
    case 'fix':
      return applyFix(step, action.fix);
    case 'pause':
      return pauseManually(step);
    case 'resume':
      return resumeManually(step);
    case 'finish':
      emitClosingSample(step);
      return emitFinish(step);
    case 'tick':
      return;
  }
}

/**
 * Applies one event. Pure: `state` is not changed. A finished run ignores
 * every event, so it emits its 'finish' effect once.
 */
export function stepRun(state: RunState, event: RunEvent): RunStep {
  if (state.mode === 'finished') {
    return {state, effects: []};
  }
  const step: RunStep = {
    state: {...state, clock: advanceRunClock(state.clock, event)},
    effects: [],
  };
  applyAction(step, event);
  checkTimeTargetInOutage(step);
  emitRaceCues(step);
  return step;
}
