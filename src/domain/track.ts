import {wrapLongitude} from './geo';
import {hasPosition} from './samples';
import type {Position, Sample, TrackPoint} from './models';

/** Every track starts here, also when its first point is later. */
export const TRACK_ORIGIN: TrackPoint = {t: 0, cumMeters: 0};

/** Index of the first point with `point[key] >= value`, or `track.length`. */
function findLowerBound(
  track: readonly TrackPoint[],
  key: keyof TrackPoint,
  value: number,
): number {
  let lowIndex = 0;
  let highIndex = track.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (track[middleIndex][key] < value) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Linear interpolation: `fraction` 0 gives `from`, and 1 gives `to`. */
export function interpolateValue(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}

/** As `interpolateValue`, by the shorter path across the antimeridian. */
export function interpolatePosition(
  from: Position,
  to: Position,
  fraction: number,
): Position {
  return {
    lat: interpolateValue(from.lat, to.lat, fraction),
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}

/** Where `value` lies between `from` (0) and `to` (1); 1 when they are equal. */
export function getFraction(from: number, to: number, value: number): number {
  return to === from ? 1 : (value - from) / (to - from);
}

/** The moving time at which `meters` is reached between two adjacent points. */
export function getCrossingSeconds(
  before: TrackPoint,
  after: TrackPoint,
  meters: number,
): number {
  const fraction = getFraction(before.cumMeters, after.cumMeters, meters);
  return interpolateValue(before.t, after.t, fraction);
}

/** Distance at a moving time. After the last point it stays at the total. */
export function getMetersAtSeconds(
  track: readonly TrackPoint[],
  seconds: number,
): number {
  if (seconds <= 0) {
    return 0;
  }
  const index = findLowerBound(track, 't', seconds);
  const before = track[index - 1] ?? TRACK_ORIGIN;
  const after = track[index] ?? before;
  const fraction = getFraction(before.t, after.t, seconds);
  return interpolateValue(before.cumMeters, after.cumMeters, fraction);
}

/** The first moving time at which the track reaches `meters`, or null. */
export function getSecondsAtMeters(
  track: readonly TrackPoint[],
  meters: number,
): number | null {
  if (meters <= 0) {
    return 0;
  }
  const index = findLowerBound(track, 'cumMeters', meters);
  return index === track.length
    ? null
    : getCrossingSeconds(
        track[index - 1] ?? TRACK_ORIGIN,
        track[index],
        meters,
      );
}

/** The position at a distance along the samples; null beyond their end. */
export function getPositionAtMeters(
  samples: readonly Sample[],
  meters: number,
): Position | null {
  const index = findLowerBound(samples, 'cumMeters', meters);
  const after: Sample | undefined = samples[index];
  const before = samples[index - 1] ?? after;
  if (!after || !hasPosition(after) || !hasPosition(before)) {
    return null;
  }
  const fraction = getFraction(before.cumMeters, after.cumMeters, meters);
  return interpolatePosition(before, after, fraction);
}

/** The Shadow's distance at the runner's moving time, after the head start. */
export function getShadowMeters(
  track: readonly TrackPoint[],
  movingSeconds: number,
  shadowDelaySeconds: number,
): number {
  return getMetersAtSeconds(track, movingSeconds - shadowDelaySeconds);
}
