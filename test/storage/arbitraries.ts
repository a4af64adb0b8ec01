import fc from 'fast-check';
import {quantizeSample} from '../../src/domain/samples';

function createRange(min: number, max: number) {
  return fc.double({min, max, noNaN: true});
}

/** Unrelated samples, so that deltas span the whole range of each field. */
export const samplesArbitrary = fc.array(
  fc
    .record({
      t: createRange(0, 1_000_000),
      cumMeters: createRange(0, 1_000_000),
      lat: fc.option(createRange(-90, 90)),
      lon: fc.option(createRange(-180, 180)),
      accuracy: createRange(0, 30),
      segmentIndex: fc.nat(500),
    })
    .map(quantizeSample),
  {maxLength: 30},
);
