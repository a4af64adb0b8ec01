import {MAX_SPEED_METERS_PER_SECOND} from '../../domain/run/fixFilter';
import {STOP_SPEED_METERS_PER_SECOND} from '../../domain/run/speed';
import {MAX_RECORDING_INTERVAL_SECONDS} from '../limits';
import {sumSteps} from './steps';
import type {Activity, PauseInterval, Step} from './types';

/** A runner who resumes further away moved during the pause. */
const MAX_STOP_METERS = 50;
/** The moving time of `MAX_STOP_METERS` at the lowest moving speed. */
const MAX_STOP_MOVING_SECONDS = MAX_STOP_METERS / STOP_SPEED_METERS_PER_SECOND;
/** A shorter difference is rounding or the recording interval, not a pause. */
const MIN_PAUSE_SECONDS = 5;
/** A segment that starts within this many typical intervals is only a lap. */
const MAX_LAP_GAP_INTERVAL_COUNT = 3;
/** A step below this fraction of the mean speed may hide stopped time. */
const SLOW_STEP_SPEED_FRACTION = 0.5;
/** Relative to the mean speed. Excludes a walk or a drive between segments. */
const MAX_SIGNAL_LOSS_SPEED_DEVIATION = 0.25;
/** Over a longer gap, a drive with stops can average the run's speed. */
const MAX_SIGNAL_LOSS_SECONDS = 300;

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
 * `timerSeconds` gives the total paused time, but not the intervals. Removes
 * that time from the steps that took longest for their distance.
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

/** True when the runner kept running between two segments, without GPS. */
function isSignalLoss({meters, seconds}: Step, meanSpeed: number): boolean {
  return (
    seconds <= MAX_SIGNAL_LOSS_SECONDS &&
    Math.abs(meters / seconds - meanSpeed) <
      MAX_SIGNAL_LOSS_SPEED_DEVIATION * meanSpeed
  );
}

/** The mean speed while moving within a segment; 0 without such a step. */
function getMeanSpeed(steps: readonly Step[]): number {
  const runningSteps = steps.filter(
    step => hasRunningSpeed(step) && !step.to.startsSegment,
  );
  return runningSteps.length > 0
    ? sumSteps(runningSteps, 'meters') / sumSteps(runningSteps, 'seconds')
    : 0;
}

function findPausedSteps(steps: readonly Step[], meanSpeed: number): Step[] {
  const maxLapGapSeconds = steps.some(step => step.to.startsSegment)
    ? Math.max(
        MIN_PAUSE_SECONDS,
        MAX_LAP_GAP_INTERVAL_COUNT * getMedianSeconds(steps),
      )
    : Infinity;
  return steps.filter(
    step =>
      (isGap(step) && !hasRunningSpeed(step)) ||
      (step.to.startsSegment &&
        step.seconds > maxLapGapSeconds &&
        !isSignalLoss(step, meanSpeed)),
  );
}

/**
 * With sparse recording, the strides into and out of a stop lie inside its gap.
 * They are kept at the mean speed, so that a Shadow neither waits nor jumps.
 */
function inferPauses(steps: readonly Step[]): void {
  const meanSpeed = getMeanSpeed(steps);
  for (const step of findPausedSteps(steps, meanSpeed)) {
    const isStop =
      meanSpeed > 0 && !step.to.startsSegment && step.meters <= MAX_STOP_METERS;
    step.meters = isStop ? step.meters : 0;
    step.seconds = isStop ? step.meters / meanSpeed : 0;
    step.hasPause = true;
  }
}

/**
 * Clears the stops at the start of `steps`. No run leads into them: their outer
 * point is a stale fix. A paused step that also holds real running is kept.
 */
function clearLeadingStops(steps: readonly Step[]): void {
  for (const step of steps) {
    const isStop =
      step.hasPause &&
      step.meters <= MAX_STOP_METERS &&
      step.seconds <= MAX_STOP_MOVING_SECONDS;
    if (!isStop) {
      return;
    }
    step.meters = 0;
    step.seconds = 0;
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
  clearLeadingStops(steps);
  clearLeadingStops([...steps].reverse());
}
