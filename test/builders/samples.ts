import {METERS_PER_DEGREE} from '../../src/domain/geo';
import {quantizeSample} from '../../src/domain/samples';
import type {Position, Sample} from '../../src/domain/models';

export interface SampleOptions {
  /** Default 1000. */
  distanceMeters?: number;
  /** Default: `distanceMeters` at 5:00 per km. */
  movingSeconds?: number;
  /** Default 1. */
  intervalSeconds?: number;
  /** The moving times after which a new segment starts. */
  pauseAtSeconds?: number[];
  /** The start of the route; null gives samples without a position. */
  origin?: Position | null;
}

/** A run due north at a constant speed, from (0 s, 0 m) to the exact totals. */
export function buildSamples({
  distanceMeters = 1000,
  movingSeconds = (distanceMeters * 300) / 1000,
  intervalSeconds = 1,
  pauseAtSeconds = [],
  origin = {lat: 52.5, lon: 13.4},
}: SampleOptions = {}): Sample[] {
  const sampleCount = Math.ceil(movingSeconds / intervalSeconds) + 1;
  return Array.from({length: sampleCount}, (_, index) => {
    const t = Math.min(index * intervalSeconds, movingSeconds);
    const cumMeters = t === 0 ? 0 : (distanceMeters * t) / movingSeconds;
    return quantizeSample({
      t,
      cumMeters,
      lat: origin && origin.lat + cumMeters / METERS_PER_DEGREE,
      lon: origin && origin.lon,
      accuracy: origin ? 5 : 0,
      segmentIndex: pauseAtSeconds.filter(seconds => seconds < t).length,
    });
  });
}
