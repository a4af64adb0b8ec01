import {emitClosingSample} from './emitSamples';
import {getMovingSeconds} from './measurements';
import {moveCountedPosition} from './odometer';
import type {RunStep} from './types';

/** Starts moving time at `timeMs`. No distance joins it to earlier fixes. */
export function startSegment({state, effects}: RunStep, timeMs: number): void {
  const movingSeconds = getMovingSeconds(state);
  state.mode = 'running';
  state.movingTimeOriginMs = timeMs - Math.round(movingSeconds * 1000);
  state.odometer = moveCountedPosition(state.odometer, null);
  state.recentPoints = [];
  state.negativeGapCount = 0;

  if (state.lastSample) {
    state.segmentIndex = state.lastSample.segmentIndex + 1;
    effects.push({kind: 'tone', tone: 'resume'});
    return;
  }
  effects.push({kind: 'tone', tone: 'start'});
  if (state.shadowTrack) {
    state.voice = {...state.voice, lastLineTimeMs: state.clock.nowMs};
    effects.push({kind: 'voice', trigger: 'start'});
  }
}

function enterPause(step: RunStep, mode: 'paused' | 'autoPaused'): void {
  // The closing sample may have reached the target.
  if (step.state.mode !== 'finished') {
    step.state.mode = mode;
    step.effects.push({kind: 'tone', tone: 'pause'});
  }
}

export function pauseManually(step: RunStep): void {
  const {mode} = step.state;
  if (mode === 'running' || mode === 'autoPaused') {
    emitClosingSample(step);
    enterPause(step, 'paused');
  }
}

/** Backdates the pause to the first fix of the stop, which is `lastSample`. */
export function pauseAutomatically(step: RunStep): void {
  const {state} = step;
  const stopStartSeconds = state.lastSample?.t ?? 0;
  state.pendingSamples = [];
  state.lastFixSeconds = stopStartSeconds;
  emitClosingSample(step, stopStartSeconds);
  enterPause(step, 'autoPaused');
}

export function resumeManually(step: RunStep): void {
  const {state} = step;
  if (state.mode === 'paused' || state.mode === 'autoPaused') {
    state.filter = {
      ...state.filter,
      earliestTimeMs: state.clock.nowMs,
      outliers: [],
    };
    state.recentFixes = [];
    startSegment(step, state.clock.nowMs);
  }
}
