import {getFraction, interpolatePosition} from '../../domain/track';
import {MAX_RECORDING_INTERVAL_SECONDS} from '../limits';
import type {Position} from '../../domain/models';
import type {TimedPoint} from './types';

interface PositionedPoint extends TimedPoint {
  position: Position;
}

/**
 * Merges adjacent points of a segment that have equal `timeMs`, because some
 * devices write each sensor as its own record. Each field keeps its first value.
 */
export function mergeSimultaneousPoints(
  points: readonly TimedPoint[],
): TimedPoint[] {
  const mergedPoints: TimedPoint[] = [];
  for (const point of points) {
    const previous = mergedPoints.at(-1);
    if (previous?.timeMs === point.timeMs && !point.startsSegment) {
      mergedPoints[mergedPoints.length - 1] = {
        ...previous,
        position: previous.position ?? point.position,
        deviceMeters: previous.deviceMeters ?? point.deviceMeters,
      };
    } else {
      mergedPoints.push(point);
    }
  }
  return mergedPoints;
}

function isPositioned(point: TimedPoint): point is PositionedPoint {
  return point.position !== null;
}

/**
 * Interpolates each missing position between the known ones around it, so that
 * a step from a position-only point to a distance-only point has a length.
 * Never across a gap in the recording, where the runner may have travelled.
 */
export function interpolatePositions(
  points: readonly TimedPoint[],
): TimedPoint[] {
  const filledPoints = [...points];
  let before: PositionedPoint | null = null;
  let firstMissingIndex = 0;

  points.forEach((point, index) => {
    const intervalMs = index > 0 ? point.timeMs - points[index - 1].timeMs : 0;
    if (intervalMs > MAX_RECORDING_INTERVAL_SECONDS * 1000) {
      before = null;
    }
    if (!isPositioned(point)) {
      return;
    }
    if (before) {
      for (
        let fillIndex = firstMissingIndex;
        fillIndex < index;
        fillIndex += 1
      ) {
        const {timeMs} = points[fillIndex];
        const fraction = getFraction(before.timeMs, point.timeMs, timeMs);
        const position = interpolatePosition(
          before.position,
          point.position,
          fraction,
        );
        filledPoints[fillIndex] = {...points[fillIndex], position};
      }
    }
    before = point;
    firstMissingIndex = index + 1;
  });
  return filledPoints;
}
