import {quantizeSample} from '../samples';
import {appendRecentPoint} from './currentSpeed';
import {emitPendingSamples, emitSample} from './emitSamples';
import {filterFix, getDisplacementSpeed} from './fixFilter';
import {getMovingSeconds, OUTAGE_MS} from './measurements';
import {advanceOdometer, moveCountedPosition} from './odometer';
import {applyOutage} from './outage';
import {checkLoss} from './race';
import {pauseAutomatically, startSegment} from './segments';
import {appendRecentFix, getSmoothedSpeed, isBelowStopSpeed} from './speed';
import {classifyStop, detectStop, findRestartFixes} from './stop';
import {isDistanceTargetReached} from './targetCrossing';
import type {Fix, Sample} from '../models';
import type {TimedFix} from './fixFilter';
import type {RunState, RunStep} from './types';

function updateSpeed(
  state: RunState,
  fix: TimedFix,
  previousFix: TimedFix | null,
): void {
  if (previousFix && fix.timeMs - previousFix.timeMs >= OUTAGE_MS) {
    // The speed at `fix` says nothing about the outage. Its straight line
    // counts, unless the runner stood before it and has hardly moved since.
    state.isStationary &&= isBelowStopSpeed(
      getDisplacementSpeed(previousFix, fix),
    );
    state.recentFixes = [fix];
  } else {
    state.recentFixes = appendRecentFix(state.recentFixes, fix);
    state.isStationary = isBelowStopSpeed(getSmoothedSpeed(state.recentFixes));
  }
}

/** Continues from `relocationFix`, with no distance or line across the jump. */
function relocateRunner(step: RunStep, relocationFix: TimedFix): void {
  const {state} = step;
  emitPendingSamples(step);
  state.recentFixes = [relocationFix];
  state.odometer = moveCountedPosition(state.odometer, relocationFix);
  state.segmentIndex += 1;
}

function measureSample(state: RunState, fix: TimedFix): Sample {
  state.odometer = state.isStationary
    ? moveCountedPosition(state.odometer, fix)
    : advanceOdometer(state.odometer, fix);
  const sample = quantizeSample({
    t: getMovingSeconds(state, fix.timeMs),
    cumMeters: state.odometer.meters,
    lat: fix.lat,
    lon: fix.lon,
    accuracy: fix.accuracy,
    segmentIndex: state.segmentIndex,
  });
  state.lastFixSeconds = sample.t;
  state.recentPoints = appendRecentPoint(state.recentPoints, sample);
  return sample;
}

function recordFix(step: RunStep, fix: TimedFix): void {
  const {state} = step;
  const sample = measureSample(state, fix);
  const update =
    state.stop && !isDistanceTargetReached(state.plan, sample.cumMeters)
      ? classifyStop(state.stop, state.recentFixes)
      : null;

  if (update?.verdict === 'pause') {
    pauseAutomatically(step);
  } else if (update?.verdict === 'pending') {
    state.stop = update.stop;
    state.pendingSamples = [...state.pendingSamples, sample];
  } else {
    emitPendingSamples(step);
    emitSample(step, sample);
    state.stop = state.plan.autoPause ? detectStop(state.recentFixes) : null;
    checkLoss(step, sample);
  }
}

/** Backdates the resume to the last fix before the restart. */
function resumeOnRestart(step: RunStep): void {
  const {state} = step;
  const restartFixes = findRestartFixes(state.recentFixes);
  if (restartFixes) {
    startSegment(step, restartFixes[0].timeMs);
    state.isStationary = false;
    restartFixes.forEach(fix => emitSample(step, measureSample(state, fix)));
  }
}

export function applyFix(step: RunStep, rawFix: Fix): void {
  const {state} = step;
  const previousFix = state.filter.lastAcceptedFix;
  const {
    filter,
    acceptedFix: fix,
    relocationFix,
  } = filterFix(state.filter, rawFix, state.clock);
  if (fix && fix.timeMs > state.clock.nowMs) {
    // A timestamp may lead the clock slightly, and so end an outage unseen.
    state.clock = {...state.clock, nowMs: fix.timeMs};
    applyOutage(step);
  }
  state.filter = filter;
  if (!fix) {
    return;
  }
  if (relocationFix) {
    relocateRunner(step, relocationFix);
  }
  updateSpeed(state, fix, relocationFix ?? previousFix);

  if (state.mode === 'waitingForGps') {
    startSegment(step, fix.timeMs);
    recordFix(step, fix);
  } else if (state.mode === 'running') {
    recordFix(step, fix);
  } else if (state.mode === 'autoPaused') {
    resumeOnRestart(step);
  }
}
