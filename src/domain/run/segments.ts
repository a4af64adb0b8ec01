import {emitClosingSample, emitSample} from './emitSamples';
import {getMovingSeconds} from './measurements';
import {measureSample} from './measureSample';
import {moveCountedPosition} from './odometer';
import type {TimedFix} from './fixFilter';
import type {RunStep} from './types';

function emitStartCues({state, effects}: RunStep): void {
  if (state.lastSample) {
    effects.push({kind: 'tone', tone: 'resume'});
    return;
  }
  effects.push({kind: 'tone', tone: 'start'});
  if (state.shadowTrack) {
    state.voice = {...state.voice, lastLineTimeMs: state.clock.nowMs};
    effects.push({kind: 'voice', trigger: 'start'});
  }
}

/** Starts moving time at `timeMs`. No distance joins it to earlier fixes. */
export function startSegment(step: RunStep, timeMs: number): void {
  const {state} = step;
  // A manual resume has already emitted its tone.
  if (state.mode !== 'resuming') {
    emitStartCues(step);
  }
  const movingSeconds = getMovingSeconds(state);
  state.mode = 'running';
  state.movingTimeOriginMs = timeMs - Math.round(movingSeconds * 1000);
  state.odometer = moveCountedPosition(state.odometer, null);
  state.recentPoints = [];
  state.negativeGapCount = 0;
  if (state.lastSample) {
    state.segmentIndex = state.lastSample.segmentIndex + 1;
  }
}

export function enterPause(step: RunStep, mode: 'paused' | 'autoPaused'): void {
  // The closing sample may have reached the target.
  if (step.state.mode !== 'finished') {
    step.state.mode = mode;
    step.effects.push({kind: 'tone', tone: 'pause'});
  }
}

/** Ends the segment at the first fix of the stop, which is `lastSample`. */
export function closeSegmentAtStop(step: RunStep): void {
  const {state} = step;
  const stopStartSeconds = state.lastSample?.t ?? 0;
  state.pendingSamples = [];
  state.lastFixSeconds = stopStartSeconds;
  emitClosingSample(step, stopStartSeconds);
}

export function pauseAutomatically(step: RunStep): void {
  closeSegmentAtStop(step);
  enterPause(step, 'autoPaused');
}

/** Backdates the resume to the first of `restartFixes`, and records them. */
export function resumeAutomatically(
  step: RunStep,
  restartFixes: readonly TimedFix[],
): void {
  const {state} = step;
  startSegment(step, restartFixes[0].timeMs);
  state.isStationary = false;
  restartFixes.forEach(fix => emitSample(step, measureSample(state, fix)));
}
