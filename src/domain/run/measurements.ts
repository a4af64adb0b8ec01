import {roundMeters} from '../analysis/precision';
import {getShadowMeters} from '../track';
import type {TrackPoint} from '../models';
import type {RunSetup, RunState} from './types';

const OUTAGE_MS = 5000;

export function getMovingSeconds(
  state: RunState,
  timeMs = state.clock.nowMs,
): number {
  return state.mode === 'running'
    ? (timeMs - state.movingTimeOriginMs) / 1000
    : (state.pendingPause?.movingSeconds ?? state.lastSample?.t ?? 0);
}

/** The distance at sample precision, so that it equals the last `cumMeters`. */
export function getRunnerMeters(state: RunState): number {
  return roundMeters(state.odometer.meters);
}

/** The time since the delivery of a fix, the start or the last resume. */
export function getMsWithoutFix(state: RunState): number {
  return state.clock.nowMs - state.lastDeliveryTimeMs;
}

/** A fix after exactly 5 s is in time, so that interval is not an outage. */
export function isOutage(intervalMs: number): boolean {
  return intervalMs > OUTAGE_MS;
}

/** True while the next fix is overdue by the clock. */
export function isInOutage(state: RunState): boolean {
  return getMsWithoutFix(state) >= OUTAGE_MS;
}

/**
 * One slow reading starts a stop, but may be noise. A second one, or the
 * smoothed speed, confirms it.
 */
export function isStopConfirmed({stop, isStationary}: RunState): boolean {
  return stop !== null && (isStationary || stop.slowMs > 0);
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
