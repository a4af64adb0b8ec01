import {MAX_SPEED_METERS_PER_SECOND} from '../../domain/run/fixFilter';
import {ImportError} from '../ImportError';
import {getElapsedSeconds, getLineMeters} from './steps';
import type {Step, TimedPoint} from './types';

/** A runner cannot reverse direction at this speed. */
const MIN_SPIKE_SPEED_METERS_PER_SECOND = 6;
/** The path through a spike is at least this many times the direct path. */
const MIN_SPIKE_DETOUR_RATIO = 1.5;
/** An activity with a larger fraction of steps that are too fast is refused. */
const MAX_IMPLAUSIBLE_STEP_FRACTION = 0.5;

export function isTooFast(meters: number, seconds: number): boolean {
  return meters > MAX_SPEED_METERS_PER_SECOND * seconds;
}

function isJump(from: TimedPoint, to: TimedPoint): boolean {
  return isTooFast(getLineMeters(from, to), getElapsedSeconds(from, to));
}

function isSpike(
  previous: TimedPoint,
  point: TimedPoint,
  next: TimedPoint,
): boolean {
  const detourMeters =
    getLineMeters(previous, point) + getLineMeters(point, next);
  return (
    detourMeters >
      MIN_SPIKE_SPEED_METERS_PER_SECOND * getElapsedSeconds(previous, next) &&
    detourMeters > MIN_SPIKE_DETOUR_RATIO * getLineMeters(previous, next)
  );
}

/** Clears each position that leaves the route for a single point. */
export function removePositionSpikes(
  points: readonly TimedPoint[],
): TimedPoint[] {
  const route = points.filter(point => point.position !== null);
  const spikes = new Set<TimedPoint>();
  let previous = route[0];
  for (let index = 1; index < route.length - 1; index += 1) {
    if (isSpike(previous, route[index], route[index + 1])) {
      spikes.add(route[index]);
    } else {
      previous = route[index];
    }
  }

  // The first and last points have one neighbour: a stale first fix is common.
  const remainingPoints = route.filter(point => !spikes.has(point));
  if (remainingPoints.length > 2) {
    const lastIndex = remainingPoints.length - 1;
    if (isJump(remainingPoints[0], remainingPoints[1])) {
      spikes.add(remainingPoints[0]);
    }
    if (isJump(remainingPoints[lastIndex - 1], remainingPoints[lastIndex])) {
      spikes.add(remainingPoints[lastIndex]);
    }
  }
  return points.map(point =>
    spikes.has(point) ? {...point, position: null} : point,
  );
}

/**
 * Corrects each step that is faster than a runner, so that it cannot become a
 * personal best. A reading that stalled and then caught up is spread over the
 * stall. Any other such step continues at the speed of the step before it.
 */
export function limitStepSpeeds(steps: readonly Step[]): void {
  let stallStartIndex = 0;
  let stallSeconds = 0;
  let previousSpeed = 0;
  let measuredCount = 0;
  let implausibleCount = 0;

  steps.forEach((step, index) => {
    if (step.seconds === 0) {
      step.meters = 0;
    }
    stallSeconds += step.seconds;
    if (step.meters === 0) {
      return;
    }
    if (isTooFast(step.meters, stallSeconds)) {
      step.meters = previousSpeed * step.seconds;
      implausibleCount += 1;
    } else if (isTooFast(step.meters, step.seconds)) {
      const speed = step.meters / stallSeconds;
      for (const stalledStep of steps.slice(stallStartIndex, index + 1)) {
        stalledStep.meters = speed * stalledStep.seconds;
      }
    }
    previousSpeed = step.meters / step.seconds;
    measuredCount += 1;
    stallStartIndex = index + 1;
    stallSeconds = 0;
  });

  if (implausibleCount > measuredCount * MAX_IMPLAUSIBLE_STEP_FRACTION) {
    throw new ImportError('implausible_speed');
  }
}
