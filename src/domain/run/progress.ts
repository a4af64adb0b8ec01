import {getTotalMeters} from '../analysis/trackEnd';
import type {TrackPoint} from '../models';
import type {TargetProgress} from '../runStatus';
import type {RunSetup} from './types';

function getClampedFraction(value: number, total: number): number {
  return value >= total ? 1 : value / total;
}

function getTimeProgress(
  targetSeconds: number,
  runner: TrackPoint,
  shadowMeters: number | null,
): TargetProgress {
  // The bar measures time, so the Shadow's distance is converted to time at the
  // runner's average pace.
  const secondsPerMeter =
    runner.cumMeters > 0 ? runner.t / runner.cumMeters : 0;
  return {
    runnerFraction: getClampedFraction(runner.t, targetSeconds),
    shadowFraction:
      shadowMeters === null
        ? null
        : getClampedFraction(shadowMeters * secondsPerMeter, targetSeconds),
    remaining: {kind: 'time', seconds: targetSeconds - runner.t},
  };
}

/** Progress towards the target or the Shadow's distance; null without either. */
export function getProgress(
  {plan, shadowTrack}: RunSetup,
  runner: TrackPoint,
  shadowMeters: number | null,
): TargetProgress | null {
  if (plan.targetSeconds !== null) {
    return getTimeProgress(plan.targetSeconds, runner, shadowMeters);
  }
  const totalMeters =
    plan.targetMeters ?? (shadowTrack && getTotalMeters(shadowTrack));
  if (totalMeters === null) {
    return null;
  }
  return {
    runnerFraction: getClampedFraction(runner.cumMeters, totalMeters),
    shadowFraction:
      shadowMeters === null
        ? null
        : getClampedFraction(shadowMeters, totalMeters),
    remaining: {
      kind: 'distance',
      meters: Math.max(0, totalMeters - runner.cumMeters),
    },
  };
}
