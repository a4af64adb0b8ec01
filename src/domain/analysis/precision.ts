import {roundToScale, SAMPLE_SCALE} from '../samples';

/** The largest error of `roundMeters`: 1 mi is stored as 1609.34 m. */
export const MAX_ROUNDING_ERROR_METERS = 0.5 / SAMPLE_SCALE.meters;

/** Rounds a distance to the precision of a stored sample. */
export function roundMeters(meters: number): number {
  return roundToScale(meters, SAMPLE_SCALE.meters);
}

/** Rounds a time to the precision of a stored sample. */
export function roundSeconds(seconds: number): number {
  return roundToScale(seconds, SAMPLE_SCALE.seconds);
}
