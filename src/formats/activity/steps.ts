import {getDistanceMeters} from '../../domain/geo';
import {interpolatePositions} from './partialPoints';
import type {Step, TimedPoint} from './types';

export function getElapsedSeconds(from: TimedPoint, to: TimedPoint): number {
  return (to.timeMs - from.timeMs) / 1000;
}

/** The straight line between two points; 0 unless both have a position. */
export function getLineMeters(from: TimedPoint, to: TimedPoint): number {
  return from.position && to.position
    ? getDistanceMeters(from.position, to.position)
    : 0;
}

export function sumSteps(
  steps: readonly Step[],
  key: 'seconds' | 'meters',
): number {
  return steps.reduce((sum, step) => sum + step[key], 0);
}

/** Some exporters write a distance of 0 on every point. */
function hasChangingDeviceDistance(points: readonly TimedPoint[]): boolean {
  const firstMeters = points.find(
    point => point.deviceMeters !== null,
  )?.deviceMeters;
  return points.some(
    point => point.deviceMeters !== null && point.deviceMeters !== firstMeters,
  );
}

/**
 * Measures each step with the device's distance where both points have one,
 * and otherwise between their positions. Skips points that have neither, unless
 * no point has: the activity may still state a total distance.
 */
export function createSteps(points: readonly TimedPoint[]): Step[] {
  const hasDeviceDistance = hasChangingDeviceDistance(points);
  const measuredPoints = points.filter(
    point =>
      point.position !== null ||
      (hasDeviceDistance && point.deviceMeters !== null),
  );
  const stepPoints =
    measuredPoints.length > 1 ? interpolatePositions(measuredPoints) : points;

  return stepPoints.slice(1).map((to, index) => {
    const from = stepPoints[index];
    const deviceMeters =
      hasDeviceDistance &&
      from.deviceMeters !== null &&
      to.deviceMeters !== null
        ? to.deviceMeters - from.deviceMeters
        : null;
    // The difference is negative where a device restarts its count at a lap.
    const isDeviceDistance = deviceMeters !== null && deviceMeters >= 0;
    return {
      from,
      to,
      seconds: getElapsedSeconds(from, to),
      meters: isDeviceDistance ? deviceMeters : getLineMeters(from, to),
      isDeviceDistance,
      hasPause: false,
    };
  });
}
