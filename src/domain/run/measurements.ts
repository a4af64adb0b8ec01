import {roundMeters} from '../analysis/precision';
import {getShadowMeters} from '../track';
import type {TrackPoint} from '../models';
import type {RunSetup, RunState} from './types';

export const OUTAGE_MS = 5000;

export function getMovingSeconds(
  state: RunState,
  timeMs = state.clock.nowMs,
): number {
  return state.mode === 'running'
    ? (timeMs - state.movingTimeOriginMs) / 1000
    : (state.lastSample?.t ?? 0);
}

/** The distance at sample precision, so that it equals the last `cumMeters`. */
export function getRunnerMeters(state: RunState): number {
  return roundMeters(state.odometer.meters);
}

/** The time since the last accepted fix, the start or the last resume. */
export function getMsWithoutFix({filter, clock}: RunState): number {
  const lastFixTimeMs = filter.lastAcceptedFix?.timeMs ?? -Infinity;
  return clock.nowMs - Math.max(lastFixTimeMs, filter.earliestTimeMs);
}

export function isInOutage(state: RunState): boolean {
  return getMsWithoutFix(state) >= OUTAGE_MS;
}

/**
 * The runner's lead at `point`; null in a free run. Rounded to sample
 * precision, so that floating-point error cannot make a level race negative.
 */
export function getGapMeters(
  {plan, shadowTrack}: RunSetup,
  point: TrackPoint,
): number | null {
  if (!shadowTrack) {
    return null;
  }
  const shadowMeters = getShadowMeters(
    shadowTrack,
    point.t,
    plan.shadowDelaySeconds,
  );
  return roundMeters(point.cumMeters - shadowMeters);
}
