import {getSecondsAtMeters} from '../track';
import type {TrackPoint} from '../models';

export function getTotalMeters(track: readonly TrackPoint[]): number {
  return track.at(-1)?.cumMeters ?? 0;
}

/** The moving time of the last point. */
export function getEndSeconds(track: readonly TrackPoint[]): number {
  return track.at(-1)?.t ?? 0;
}

/** The first moving time at `meters`; the end time if it is never reached. */
export function getArrivalSeconds(
  track: readonly TrackPoint[],
  meters: number,
): number {
  return getSecondsAtMeters(track, meters) ?? getEndSeconds(track);
}
