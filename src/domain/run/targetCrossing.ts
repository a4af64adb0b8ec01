import {roundMeters} from '../analysis/precision';
import {quantizeSample} from '../samples';
import {
  getCrossingSeconds,
  getMetersAtSeconds,
  getPositionAtMeters,
} from '../track';
import type {RunPlan, Sample, TrackPoint} from '../models';

/** Rounded like a sample, so that a mile target can equal a `cumMeters`. */
function getTargetMeters({targetMeters}: RunPlan): number {
  return targetMeters === null ? Infinity : roundMeters(targetMeters);
}

export function isDistanceTargetReached(
  plan: RunPlan,
  meters: number,
): boolean {
  return meters >= getTargetMeters(plan);
}

export function isTimeTargetReached(plan: RunPlan, seconds: number): boolean {
  return plan.targetSeconds !== null && seconds >= plan.targetSeconds;
}

function findCrossingPoint(
  plan: RunPlan,
  before: Sample,
  after: Sample,
): TrackPoint | null {
  if (plan.targetSeconds !== null && isTimeTargetReached(plan, after.t)) {
    const t = plan.targetSeconds;
    return {t, cumMeters: getMetersAtSeconds([before, after], t)};
  }
  if (isDistanceTargetReached(plan, after.cumMeters)) {
    const cumMeters = getTargetMeters(plan);
    return {t: getCrossingSeconds(before, after, cumMeters), cumMeters};
  }
  return null;
}

/** The sample at which the target is reached; null if `after` is short of it. */
export function findTargetCrossing(
  plan: RunPlan,
  before: Sample,
  after: Sample,
): Sample | null {
  const point = findCrossingPoint(plan, before, after);
  if (!point) {
    return null;
  }
  const position =
    before.segmentIndex === after.segmentIndex
      ? getPositionAtMeters([before, after], point.cumMeters)
      : null;
  return quantizeSample({...after, ...position, ...point});
}
