import {getDistanceMeters} from '../geo';
import {emitClosingSample, emitPendingSamples} from './emitSamples';
import {getMovingSeconds, isInOutage, isStopConfirmed} from './measurements';
import {estimateRestartTimeMs} from './outageEstimates';
import {pauseAutomatically, resumeAutomatically} from './segments';
import {getInstantSpeed, isAboveResumeSpeed} from './speed';
import {AUTO_PAUSE_MS, isLastFixSlow} from './stop';
import {isTimeTargetReached} from './targetCrossing';
import type {TimedFix} from './fixFilter';
import type {RunStep} from './types';

/** True if the accuracies explain the displacement, and `after` is still slow. */
function isDrift(before: TimedFix, after: TimedFix): boolean {
  return (
    getDistanceMeters(before, after) <= before.accuracy + after.accuracy &&
    !isAboveResumeSpeed(getInstantSpeed([before, after]))
  );
}

/** Splits an outage that began at a standstill into standing, then running. */
function splitOutage(step: RunStep, before: TimedFix, after: TimedFix): void {
  const {state} = step;
  const restartTimeMs = state.isStationary
    ? after.timeMs
    : estimateRestartTimeMs(state, before, after);
  const standingMs = restartTimeMs - before.timeMs;
  if (state.stop && state.stop.slowMs + standingMs >= AUTO_PAUSE_MS) {
    pauseAutomatically(step);
  }
  if (state.mode === 'autoPaused' && !state.isStationary) {
    resumeAutomatically(step, [{...before, timeMs: restartTimeMs}]);
  }
}

/** Classifies the outage between two fixes, before `after` is recorded. */
export function endOutage(
  step: RunStep,
  before: TimedFix,
  after: TimedFix,
): void {
  const {state} = step;
  const wasStopped = state.mode === 'autoPaused' || isStopConfirmed(state);
  const wasSlow = wasStopped || isLastFixSlow(state.recentFixes);
  // The speed at `after` alone does not classify the outage.
  state.isStationary = wasSlow && isDrift(before, after);
  // Over two intervals drift cancels out, and a slow walk does not.
  state.recentFixes = [...state.recentFixes.slice(-2), after];
  state.negativeGapCount = 0;
  if (wasStopped) {
    splitOutage(step, before, after);
  }
  if (!state.isStationary) {
    emitPendingSamples(step);
  }
}

/** While fixes arrive, however late, their timestamps reach the target instead. */
export function checkTimeTargetInOutage(step: RunStep): void {
  const {state} = step;
  if (
    state.mode === 'running' &&
    isInOutage(state) &&
    isTimeTargetReached(state.plan, getMovingSeconds(state))
  ) {
    emitClosingSample(step);
  }
}
