import {fromByteArray, toByteArray} from 'base64-js';
import {
  runToCompletion,
  SAMPLES_PER_INCREMENT,
  type Incremental,
} from '../domain/incremental';
import type {Sample} from '../domain/models';
import {SAMPLE_SCALE} from '../domain/samples';

export interface EncodedSamples {
  /** Base64 of one varint per field and sample. See docs/storage.md. */
  deltas: string;
  /** The sum of all scaled values. A damaged delta would shift all later ones. */
  checksum: number;
}

const FIELD_COUNT = 6;
const VARINT_RADIX = 128;
const MAX_VARINT_BYTES = 8;
const NULL_CODE = 0;

/** Zigzag encoding, offset by `NULL_CODE`: 0, -1, 1, -2 become 1, 2, 3, 4. */
function encodeDelta(delta: number): number {
  return delta >= 0 ? delta * 2 + 1 : delta * -2;
}

function decodeDelta(code: number): number {
  return code % 2 === 1 ? (code - 1) / 2 : code / -2;
}

/** Rounds each sample as `quantizeSample` does. Throws on a non-finite value. */
export function* encodeSamplesIncrementally(
  samples: readonly Sample[],
): Incremental<EncodedSamples> {
  const bytes = new Uint8Array(samples.length * FIELD_COUNT * MAX_VARINT_BYTES);
  const previousValues = new Array<number>(FIELD_COUNT).fill(0);
  let byteCount = 0;
  let checksum = 0;

  function writeField(
    fieldIndex: number,
    value: number | null,
    scale: number,
  ): void {
    let code = NULL_CODE;
    if (value !== null) {
      const scaledValue = Math.round(value * scale);
      code = encodeDelta(scaledValue - previousValues[fieldIndex]);
      if (!Number.isSafeInteger(code)) {
        throw new RangeError(
          `Sample field ${fieldIndex} is ${value}, expected a finite number in the safe integer range`,
        );
      }
      previousValues[fieldIndex] = scaledValue;
      checksum += scaledValue;
    }
    while (code >= VARINT_RADIX) {
      bytes[byteCount++] = VARINT_RADIX + (code % VARINT_RADIX);
      code = Math.floor(code / VARINT_RADIX);
    }
    bytes[byteCount++] = code;
  }

  function writeSample(sample: Sample): void {
    writeField(0, sample.t, SAMPLE_SCALE.seconds);
    writeField(1, sample.cumMeters, SAMPLE_SCALE.meters);
    writeField(2, sample.lat, SAMPLE_SCALE.degrees);
    writeField(3, sample.lon, SAMPLE_SCALE.degrees);
    writeField(4, sample.accuracy, SAMPLE_SCALE.accuracy);
    writeField(5, sample.segmentIndex, 1);
  }

  for (let index = 0; index < samples.length; index += SAMPLES_PER_INCREMENT) {
    samples.slice(index, index + SAMPLES_PER_INCREMENT).forEach(writeSample);
    yield;
  }
  return {deltas: fromByteArray(bytes.subarray(0, byteCount)), checksum};
}

/** Throws when `encoded` is truncated or does not match its checksum. */
export function* decodeSamplesIncrementally(
  encoded: EncodedSamples,
): Incremental<Sample[]> {
  const bytes = toByteArray(encoded.deltas);
  const previousValues = new Array<number>(FIELD_COUNT).fill(0);
  let offset = 0;
  let checksum = 0;

  function readNullableField(fieldIndex: number, scale: number): number | null {
    let code = 0;
    let multiplier = 1;
    while (bytes[offset] >= VARINT_RADIX) {
      code += (bytes[offset++] - VARINT_RADIX) * multiplier;
      multiplier *= VARINT_RADIX;
    }
    if (offset >= bytes.length) {
      throw new RangeError(`deltas ends inside a sample, at byte ${offset}`);
    }
    code += bytes[offset++] * multiplier;
    if (code === NULL_CODE) {
      return null;
    }
    previousValues[fieldIndex] += decodeDelta(code);
    checksum += previousValues[fieldIndex];
    return previousValues[fieldIndex] / scale;
  }

  function readField(fieldIndex: number, scale: number): number {
    const value = readNullableField(fieldIndex, scale);
    if (value === null) {
      throw new RangeError(`Field ${fieldIndex} is null at byte ${offset}`);
    }
    return value;
  }

  const samples: Sample[] = [];
  while (offset < bytes.length) {
    samples.push({
      t: readField(0, SAMPLE_SCALE.seconds),
      cumMeters: readField(1, SAMPLE_SCALE.meters),
      lat: readNullableField(2, SAMPLE_SCALE.degrees),
      lon: readNullableField(3, SAMPLE_SCALE.degrees),
      accuracy: readField(4, SAMPLE_SCALE.accuracy),
      segmentIndex: readField(5, 1),
    });
    if (samples.length % SAMPLES_PER_INCREMENT === 0) {
      yield;
    }
  }
  if (checksum !== encoded.checksum) {
    throw new Error(`checksum is ${checksum}, expected ${encoded.checksum}`);
  }
  return samples;
}

export function encodeSamples(samples: readonly Sample[]): EncodedSamples {
  return runToCompletion(encodeSamplesIncrementally(samples));
}

export function decodeSamples(encoded: EncodedSamples): Sample[] {
  return runToCompletion(decodeSamplesIncrementally(encoded));
}
