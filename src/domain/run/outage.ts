import {emitClosingSample, emitPendingSamples} from './emitSamples';
import {getMovingSeconds, isInOutage} from './measurements';
import {isTimeTargetReached} from './targetCrossing';
import type {RunStep} from './types';

/** An outage never pauses and never decides a loss, but a time target fires. */
export function applyOutage(step: RunStep): void {
  const {state} = step;
  if (state.mode !== 'running' || !isInOutage(state)) {
    return;
  }
  state.negativeGapCount = 0;
  emitPendingSamples(step);
  if (isTimeTargetReached(state.plan, getMovingSeconds(state))) {
    emitClosingSample(step);
  }
}
