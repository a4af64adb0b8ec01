import type {TimedPoint} from './types';

/** A larger step back in time is a change of the device's clock. */
const MAX_TIMESTAMP_JITTER_MS = 30_000;

/** True when `timeMs` alone is out of order between its two neighbours. */
function isTimeOutlier(
  previousTimeMs: number,
  timeMs: number,
  nextTimeMs: number,
): boolean {
  return (
    previousTimeMs < nextTimeMs &&
    (timeMs < previousTimeMs || timeMs > nextTimeMs)
  );
}

function isSameReading(point: TimedPoint, other?: TimedPoint): boolean {
  return (
    other !== undefined &&
    point.position?.lat === other.position?.lat &&
    point.position?.lon === other.position?.lon &&
    point.deviceMeters === other.deviceMeters
  );
}

/**
 * Returns points whose times strictly increase. Drops duplicates and single
 * wrong timestamps. After the clock is set back, shifts the later points, so
 * that the rest of the run is kept.
 */
export function orderPoints(points: readonly TimedPoint[]): TimedPoint[] {
  const orderedPoints: TimedPoint[] = [];
  const pointByFileTimeMs = new Map<number, TimedPoint>();
  let lastTimeMs = -Infinity;
  let shiftMs = 0;
  let startsSegment = false;

  points.forEach((point, index) => {
    const timeMs = point.timeMs + shiftMs;
    const nextTimeMs = (points[index + 1]?.timeMs ?? Infinity) + shiftMs;
    startsSegment ||= point.startsSegment;
    if (isTimeOutlier(lastTimeMs, timeMs, nextTimeMs)) {
      return;
    }
    if (timeMs > lastTimeMs) {
      const isUnchanged =
        shiftMs === 0 && startsSegment === point.startsSegment;
      orderedPoints.push(
        isUnchanged ? point : {...point, timeMs, startsSegment},
      );
      pointByFileTimeMs.set(point.timeMs, point);
      lastTimeMs = timeMs;
      startsSegment = false;
    } else if (
      lastTimeMs - timeMs > MAX_TIMESTAMP_JITTER_MS &&
      !isSameReading(point, pointByFileTimeMs.get(point.timeMs))
    ) {
      shiftMs += lastTimeMs - timeMs;
    }
  });
  return orderedPoints;
}
