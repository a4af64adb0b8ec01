import {MAX_SPEED_METERS_PER_SECOND} from '../../domain/run/fixFilter';
import {STOP_SPEED_METERS_PER_SECOND} from '../../domain/run/speed';
import {sumSteps} from './steps';
import type {Activity, PauseInterval, Step} from './types';

/** A longer step is a gap in the recording. */
const MAX_RECORDING_INTERVAL_SECONDS = 30;
/** A runner who resumes further away moved during the pause. */
const MAX_STOP_METERS = 50;
/** A shorter difference is rounding or the recording interval, not a pause. */
const MIN_PAUSE_SECONDS = 5;
/** A segment that starts within this many typical intervals is only a lap. */
const MAX_LAP_GAP_INTERVAL_COUNT = 3;
/** A step below this share of the mean speed may hide stopped time. */
const SLOW_STEP_SPEED_FRACTION = 0.5;

function isGap(step: Step): boolean {
  return step.seconds > MAX_RECORDING_INTERVAL_SECONDS;
}

function hasRunningSpeed({meters, seconds}: Step): boolean {
  return (
    meters >= STOP_SPEED_METERS_PER_SECOND * seconds &&
    meters <= MAX_SPEED_METERS_PER_SECOND * seconds
  );
}

function pauseStep(step: Step, pausedSeconds: number): void {
  const movingSeconds = step.seconds - pausedSeconds;
  // A device stops counting distance in a pause; a straight line includes it.
  if (!step.isDeviceDistance) {
    step.meters *= movingSeconds / step.seconds;
  }
  step.seconds = movingSeconds;
  step.hasPause = true;
}

function applyPauseEvents(
  steps: readonly Step[],
  pauses: readonly PauseInterval[],
): void {
  let firstIndex = 0;
  for (const step of steps) {
    while (pauses[firstIndex]?.endMs <= step.from.timeMs) {
      firstIndex += 1;
    }
    let pausedMs = 0;
    for (
      let index = firstIndex;
      pauses[index]?.startMs < step.to.timeMs;
      index += 1
    ) {
      pausedMs +=
        Math.min(pauses[index].endMs, step.to.timeMs) -
        Math.max(pauses[index].startMs, step.from.timeMs);
    }
    if (pausedMs > 0) {
      pauseStep(step, pausedMs / 1000);
    }
  }
}

/**
 * The timer says how long the pauses were, but not where. Removes that time
 * from the steps that took longest for their distance.
 */
function fitStepsToTimer(steps: readonly Step[], timerSeconds: number): void {
  let excessSeconds = sumSteps(steps, 'seconds') - timerSeconds;
  if (excessSeconds < MIN_PAUSE_SECONDS) {
    return;
  }
  const meanSpeed = sumSteps(steps, 'meters') / timerSeconds;
  const candidates = steps
    .filter(
      step =>
        isGap(step) ||
        step.meters <= SLOW_STEP_SPEED_FRACTION * meanSpeed * step.seconds,
    )
    .map(step => ({
      step,
      idleSeconds: step.seconds - (meanSpeed > 0 ? step.meters / meanSpeed : 0),
    }))
    .sort((first, second) => second.idleSeconds - first.idleSeconds);

  for (const {step, idleSeconds} of candidates) {
    // A straight line across a gap may have been covered during the pause.
    const availableSeconds =
      isGap(step) && !step.isDeviceDistance ? step.seconds : idleSeconds;
    const pausedSeconds = Math.max(
      0,
      Math.min(availableSeconds, excessSeconds),
    );
    if (pausedSeconds >= MIN_PAUSE_SECONDS) {
      pauseStep(step, pausedSeconds);
    } else {
      step.seconds -= pausedSeconds;
    }
    excessSeconds -= pausedSeconds;
  }
}

function getMedianSeconds(steps: readonly Step[]): number {
  const sortedSeconds = Float64Array.from(steps, step => step.seconds).sort();
  return sortedSeconds[Math.floor(sortedSeconds.length / 2)];
}

function findPausedSteps(steps: readonly Step[]): Step[] {
  const maxLapGapSeconds = steps.some(step => step.to.startsSegment)
    ? Math.max(
        MIN_PAUSE_SECONDS,
        MAX_LAP_GAP_INTERVAL_COUNT * getMedianSeconds(steps),
      )
    : Infinity;
  return steps.filter(
    step =>
      (isGap(step) && !hasRunningSpeed(step)) ||
      (step.to.startsSegment && step.seconds > maxLapGapSeconds),
  );
}

/**
 * With sparse recording, the strides into and out of a stop lie inside its gap.
 * They are kept at the mean speed, so that a Shadow neither waits nor jumps.
 */
function inferPauses(steps: readonly Step[]): void {
  const pausedSteps = findPausedSteps(steps);
  if (pausedSteps.length === 0) {
    return;
  }
  const runningSteps = steps.filter(hasRunningSpeed);
  const secondsPerMeter =
    sumSteps(runningSteps, 'seconds') / sumSteps(runningSteps, 'meters');
  for (const step of pausedSteps) {
    const isStop =
      runningSteps.length > 0 &&
      !step.to.startsSegment &&
      step.meters <= MAX_STOP_METERS;
    step.meters = isStop ? step.meters : 0;
    step.seconds = isStop ? step.meters * secondsPerMeter : 0;
    step.hasPause = true;
  }
}

/**
 * Removes paused time from `steps`. Uses the file's timer events and timer
 * total; only without both does it infer pauses from gaps in the recording.
 */
export function applyPauses(
  steps: readonly Step[],
  {pauses, timerSeconds}: Activity,
): void {
  applyPauseEvents(steps, pauses);
  if (timerSeconds !== null && timerSeconds > 0) {
    fitStepsToTimer(steps, timerSeconds);
  } else if (!steps.some(step => step.hasPause)) {
    inferPauses(steps);
  }
}
