import {sumSteps} from './steps';
import type {Activity, Step} from './types';

/** GPS jitter lengthens a line through raw positions by up to about 10%. */
const MIN_ROUTE_SCALE = 0.9;
/** A larger stretch would turn a missing part of the route into extra speed. */
const MAX_ROUTE_SCALE = 1.02;

/**
 * Scales `steps` to the device's total, so that a run that read 5.00 km on the
 * watch reads 5.00 km here. Without a route the total always applies, because
 * a treadmill run is calibrated after it is recorded.
 */
export function applyTotalDistance(
  steps: readonly Step[],
  {totalMeters}: Activity,
): void {
  if (totalMeters === null || totalMeters <= 0) {
    return;
  }
  const hasRoute = steps.some(step => step.to.position !== null);
  const measuredMeters = sumSteps(steps, 'meters');
  if (measuredMeters === 0) {
    const movingSeconds = sumSteps(steps, 'seconds');
    for (const step of steps.filter(({seconds}) => seconds > 0)) {
      step.meters = (totalMeters * step.seconds) / movingSeconds;
    }
    return;
  }
  const scale = totalMeters / measuredMeters;
  if (!hasRoute || (scale >= MIN_ROUTE_SCALE && scale <= MAX_ROUTE_SCALE)) {
    for (const step of steps) {
      step.meters *= scale;
    }
  }
}
