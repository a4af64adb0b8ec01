import type {TrackPoint} from '../models';

const WINDOW_SECONDS = 20;
/** Over a shorter span, the 2 m step dominates the result. */
const MIN_WINDOW_SECONDS = 5;

/** Appends `point` and keeps the points of the last 20 s. */
export function appendRecentPoint(
  recentPoints: readonly TrackPoint[],
  point: TrackPoint,
): TrackPoint[] {
  return [...recentPoints, point].filter(
    ({t}) => point.t - t <= WINDOW_SECONDS,
  );
}

/** The mean speed over `recentPoints` in m/s; 0 when it is unknown. */
export function getCurrentSpeed(recentPoints: readonly TrackPoint[]): number {
  const lastPoint = recentPoints.at(-1);
  if (!lastPoint) {
    return 0;
  }
  const seconds = lastPoint.t - recentPoints[0].t;
  const meters = lastPoint.cumMeters - recentPoints[0].cumMeters;
  return seconds >= MIN_WINDOW_SECONDS ? meters / seconds : 0;
}
