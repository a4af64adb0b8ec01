import {emitPendingSamples, emitSample} from './emitSamples';
import {filterFix} from './fixFilter';
import {closeSegment} from './manualPause';
import {isOutage} from './measurements';
import {measureSample} from './measureSample';
import {moveCountedPosition} from './odometer';
import {endOutage} from './outage';
import {checkLoss} from './race';
import {
  pauseAutomatically,
  resumeAutomatically,
  startSegment,
} from './segments';
import {appendRecentFix, getSmoothedSpeed, isBelowStopSpeed} from './speed';
import {
  classifyStop,
  detectStop,
  detectStopAtPreviousFix,
  findRestartFixes,
} from './stop';
import {isDistanceTargetReached} from './targetCrossing';
import type {Fix} from '../models';
import type {TimedFix} from './fixFilter';
import type {RunState, RunStep} from './types';

function updateSpeed(state: RunState, fix: TimedFix): void {
  state.recentFixes = appendRecentFix(state.recentFixes, fix);
  state.isStationary = isBelowStopSpeed(getSmoothedSpeed(state.recentFixes));
}

/** Continues from `relocationFix`, with no distance or line across the jump. */
function relocateRunner(step: RunStep, relocationFix: TimedFix): void {
  const {state} = step;
  closeSegment(step, null);
  emitPendingSamples(step);
  state.recentFixes = [relocationFix];
  state.odometer = moveCountedPosition(state.odometer, relocationFix);
  state.segmentIndex += 1;
  state.negativeGapCount = 0;
}

function recordFix(step: RunStep, fix: TimedFix): void {
  const {state} = step;
  const sample = measureSample(state, fix);
  if (state.plan.autoPause) {
    state.stop ??= detectStopAtPreviousFix(state.recentFixes);
  }
  const update =
    state.stop && !isDistanceTargetReached(state.plan, sample.cumMeters)
      ? classifyStop(state.stop, state.recentFixes)
      : null;

  if (update?.classification === 'pause') {
    pauseAutomatically(step);
  } else if (update?.classification === 'pending') {
    state.stop = update.stop;
    state.pendingSamples = [...state.pendingSamples, sample];
  } else {
    emitPendingSamples(step);
    emitSample(step, sample);
    state.stop = state.plan.autoPause ? detectStop(state.recentFixes) : null;
    checkLoss(step, sample);
  }
}

function applyAcceptedFix(step: RunStep, fix: TimedFix): void {
  const {state} = step;
  closeSegment(step, fix);
  // Timestamps, not the clock, decide this: a late fix is not a missing fix.
  const previousFix = state.recentFixes.at(-1);
  if (previousFix && isOutage(fix.timeMs - previousFix.timeMs)) {
    endOutage(step, previousFix, fix);
  } else {
    updateSpeed(state, fix);
  }

  if (state.mode === 'waitingForGps' || state.mode === 'resuming') {
    startSegment(step, fix.timeMs);
    recordFix(step, fix);
  } else if (state.mode === 'running') {
    recordFix(step, fix);
  } else if (state.mode === 'autoPaused') {
    const restartFixes = findRestartFixes(state.recentFixes);
    if (restartFixes) {
      resumeAutomatically(step, restartFixes);
    }
  }
}

export function applyFix(step: RunStep, rawFix: Fix): void {
  const {state} = step;
  const {filter, acceptedFix, relocationFix} = filterFix(
    state.filter,
    rawFix,
    state.clock,
  );
  state.filter = filter;
  if (!acceptedFix) {
    return;
  }
  // A timestamp may lead the clock slightly.
  const nowMs = Math.max(state.clock.nowMs, acceptedFix.timeMs);
  state.clock = {...state.clock, nowMs};
  state.lastDeliveryTimeMs = nowMs;
  if (relocationFix) {
    relocateRunner(step, relocationFix);
  }
  applyAcceptedFix(step, acceptedFix);
}
