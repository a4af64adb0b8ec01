import {roundToScale, SAMPLE_SCALE} from '../samples';

/** Rounds a distance to the precision of a stored sample. */
export function roundMeters(meters: number): number {
  return roundToScale(meters, SAMPLE_SCALE.meters);
}

/** Rounds a time to the precision of a stored sample. */
export function roundSeconds(seconds: number): number {
  return roundToScale(seconds, SAMPLE_SCALE.seconds);
}
