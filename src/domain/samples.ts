import type {Position, Sample} from './models';

/** Stored steps per unit: 1 ms, 1 cm, about 11 cm of latitude, 10 cm. */
export const SAMPLE_SCALE = {
  seconds: 1000,
  meters: 100,
  degrees: 1_000_000,
  accuracy: 10,
} as const;

/** Rounds to a multiple of `1 / scale`. Adding 0 turns -0 into 0. */
export function roundToScale(value: number, scale: number): number {
  return Math.round(value * scale) / scale + 0;
}

/**
 * Rounds a sample to the stored precision. Every producer of samples calls
 * this, so a value computed during a run equals the one computed from storage.
 */
export function quantizeSample(sample: Sample): Sample {
  const {lat, lon} = sample;
  return {
    t: roundToScale(sample.t, SAMPLE_SCALE.seconds),
    cumMeters: roundToScale(sample.cumMeters, SAMPLE_SCALE.meters),
    lat: lat === null ? null : roundToScale(lat, SAMPLE_SCALE.degrees),
    lon: lon === null ? null : roundToScale(lon, SAMPLE_SCALE.degrees),
    accuracy: roundToScale(sample.accuracy, SAMPLE_SCALE.accuracy),
    segmentIndex: sample.segmentIndex,
  };
}

export function hasPosition(sample: Sample): sample is Sample & Position {
  return sample.lat !== null && sample.lon !== null;
}
