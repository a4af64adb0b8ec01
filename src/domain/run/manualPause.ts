import {emitClosingSample, emitPendingSamples} from './emitSamples';
import {getMovingSeconds, isStopConfirmed} from './measurements';
import {estimateMetersBeforePause} from './outageEstimates';
import {closeSegmentAtStop, enterPause} from './segments';
import {isTimeTargetReached} from './targetCrossing';
import type {TimedFix} from './fixFilter';
import type {RunStep} from './types';

/** Stops moving time now. The distance up to now is unknown until a fix. */
function endMovingTime(step: RunStep): void {
  const {state} = step;
  const movingSeconds = getMovingSeconds(state);
  const lastFix = state.filter.lastAcceptedFix;
  emitPendingSamples(step);
  if (isTimeTargetReached(state.plan, movingSeconds)) {
    emitClosingSample(step);
  } else if (lastFix) {
    state.pendingPause = {timeMs: state.clock.nowMs, movingSeconds, lastFix};
  }
}

export function pauseManually(step: RunStep): void {
  const {state} = step;
  if (state.mode === 'paused' || !state.lastSample) {
    return;
  }
  if (isStopConfirmed(state)) {
    closeSegmentAtStop(step);
  } else if (state.mode === 'running') {
    endMovingTime(step);
  }
  enterPause(step, 'paused');
}

/**
 * Emits the last sample before a manual pause, once `fix` is no older than the
 * pause. With null, the position is unusable and no distance is added.
 */
export function closeSegment(step: RunStep, fix: TimedFix | null): void {
  const {state} = step;
  const {pendingPause, odometer} = state;
  if (!pendingPause || (fix && fix.timeMs < pendingPause.timeMs)) {
    return;
  }
  if (fix && !state.isStationary) {
    const meters = estimateMetersBeforePause(state, pendingPause, fix);
    state.odometer = {...odometer, meters: odometer.meters + meters};
  }
  state.pendingPause = null;
  state.lastFixSeconds = pendingPause.movingSeconds;
  emitClosingSample(step, pendingPause.movingSeconds);
}

/** Time and distance restart together, at the next accepted fix. */
export function resumeManually({state, effects}: RunStep): void {
  if (state.mode === 'paused' || state.mode === 'autoPaused') {
    const {nowMs} = state.clock;
    state.mode = 'resuming';
    state.filter = {...state.filter, earliestTimeMs: nowMs, outliers: []};
    state.lastDeliveryTimeMs = nowMs;
    state.recentFixes = [];
    effects.push({kind: 'tone', tone: 'resume'});
  }
}
