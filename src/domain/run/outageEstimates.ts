import {getDistanceMeters} from '../geo';
import {getMetersAtSeconds, getSecondsAtMeters} from '../track';
import {getDisplacementSpeed} from './fixFilter';
import {isOutage} from './measurements';
import type {Sample} from '../models';
import type {TimedFix} from './fixFilter';
import type {PendingPause, RunState} from './types';

/** The run's mean speed up to its last sample, in m/s. */
function getAverageSpeed({lastSample}: RunState): number {
  return lastSample?.t ? lastSample.cumMeters / lastSample.t : 0;
}

/** Null unless the run is longer than `meters`: a sprint is not extrapolated. */
function getSecondsAtRunPace(state: RunState, meters: number): number | null {
  const speed = getAverageSpeed(state);
  const runMeters = state.lastSample?.cumMeters ?? 0;
  return speed > 0 && meters <= runMeters ? meters / speed : null;
}

/** The Shadow's time for its next `meters`; null if it has fewer left. */
function getSecondsAtShadowPace(
  {shadowTrack, lastSample, plan}: RunState,
  meters: number,
): number | null {
  if (!shadowTrack || !lastSample) {
    return null;
  }
  const startSeconds = Math.max(0, lastSample.t - plan.shadowDelaySeconds);
  const endMeters = getMetersAtSeconds(shadowTrack, startSeconds) + meters;
  const endSeconds = getSecondsAtMeters(shadowTrack, endMeters);
  return endSeconds === null ? null : Math.max(0, endSeconds - startSeconds);
}

/**
 * When a runner who stood at `before` restarted, in order to reach `after`. The
 * slower of the two paces applies, so that the estimate improves neither the
 * average pace nor the lead. Without either, the whole outage is moving time.
 */
export function estimateRestartTimeMs(
  state: RunState,
  before: TimedFix,
  after: TimedFix,
): number {
  const meters = getDistanceMeters(before, after);
  const estimatedSeconds = [
    getSecondsAtRunPace(state, meters),
    getSecondsAtShadowPace(state, meters),
  ].filter(seconds => seconds !== null);
  if (estimatedSeconds.length === 0) {
    return before.timeMs;
  }
  const runningMs = Math.round(Math.max(...estimatedSeconds) * 1000);
  return Math.max(before.timeMs, after.timeMs - runningMs);
}

/**
 * The index of each sample of a recorded run whose time since the previous one
 * may come from `estimateRestartTimeMs`. Samples carry no such flag, but the
 * estimate always makes an outage the first interval of a new segment.
 */
export function findEstimatedSampleIndexes(
  samples: readonly Sample[],
): number[] {
  const indexes: number[] = [];
  for (let index = 2; index < samples.length; index += 1) {
    const previous = samples[index - 1];
    const startsSegment =
      previous.segmentIndex > samples[index - 2].segmentIndex;
    if (startsSegment && isOutage((samples[index].t - previous.t) * 1000)) {
      indexes.push(index);
    }
  }
  return indexes;
}

/**
 * The part of the straight line from `lastFix` to `fix` that was covered before
 * the pause. The runner may have stood since, so the line's own mean speed is
 * only a lower bound.
 */
export function estimateMetersBeforePause(
  state: RunState,
  {lastFix, timeMs}: PendingPause,
  fix: TimedFix,
): number {
  const speed = Math.max(
    getAverageSpeed(state),
    getDisplacementSpeed(lastFix, fix),
  );
  return Math.min(
    getDistanceMeters(lastFix, fix),
    (speed * (timeMs - lastFix.timeMs)) / 1000,
  );
}
