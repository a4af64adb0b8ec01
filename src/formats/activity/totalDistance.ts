import {getMetersAtSeconds} from '../../domain/track';
import {sumSteps} from './steps';
import type {TrackPoint} from '../../domain/models';
import type {Activity, Lap, Step} from './types';

/** GPS jitter lengthens a line through raw positions by up to about 10%. */
const MIN_ROUTE_SCALE = 0.9;
/** A larger stretch would turn a missing part of the route into extra speed. */
const MAX_ROUTE_SCALE = 1.02;

/** The cumulative totals at each lap's end; empty if a lap lacks a total. */
function createLapTrack(laps: readonly Lap[]): TrackPoint[] {
  const lapTrack: TrackPoint[] = [];
  let t = 0;
  let cumMeters = 0;
  for (const {timerSeconds, totalMeters} of laps) {
    if (timerSeconds === null || totalMeters === null) {
      return [];
    }
    t += Math.max(0, timerSeconds);
    cumMeters += Math.max(0, totalMeters);
    lapTrack.push({t, cumMeters});
  }
  return lapTrack;
}

/** When no step has a distance, gives each step the pace of its lap. */
export function applyLapDistances(
  steps: readonly Step[],
  {laps}: Activity,
): void {
  const lapTrack = createLapTrack(laps);
  const lastLapEnd = lapTrack.at(-1);
  const movingSeconds = sumSteps(steps, 'seconds');
  if (!lastLapEnd || movingSeconds === 0 || sumSteps(steps, 'meters') > 0) {
    return;
  }
  // The points rarely span exactly the time that the laps state.
  const timerScale = lastLapEnd.t / movingSeconds;
  let timerSeconds = 0;
  for (const step of steps) {
    const startMeters = getMetersAtSeconds(lapTrack, timerSeconds);
    timerSeconds += step.seconds * timerScale;
    step.meters = getMetersAtSeconds(lapTrack, timerSeconds) - startMeters;
  }
}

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
