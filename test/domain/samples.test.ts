import fc from 'fast-check';
import {
  hasPosition,
  quantizeSample,
  roundToScale,
} from '../../src/domain/samples';

const SAMPLE = {
  t: 1.23456,
  cumMeters: 1609.344,
  lat: 52.12345678,
  lon: -13.98765432,
  accuracy: 4.76,
  segmentIndex: 2,
};

test('quantizeSample rounds each field to its stored precision', () => {
  expect(quantizeSample(SAMPLE)).toEqual({
    t: 1.235,
    cumMeters: 1609.34,
    lat: 52.123457,
    lon: -13.987654,
    accuracy: 4.8,
    segmentIndex: 2,
  });
});

test('quantizeSample keeps a null position', () => {
  expect(quantizeSample({...SAMPLE, lat: null, lon: null})).toMatchObject({
    lat: null,
    lon: null,
  });
});

test('roundToScale returns 0, not -0, for a small negative value', () => {
  expect(roundToScale(-0.001, 100)).toBe(0);
});

test('roundToScale is idempotent', () => {
  fc.assert(
    fc.property(fc.integer(), integer => {
      const rounded = roundToScale(integer / 7919, 100);
      expect(roundToScale(rounded, 100)).toBe(rounded);
    }),
    {seed: 1},
  );
});

test.each([
  [51.5, 0, true],
  [null, null, false],
])('hasPosition at (%s, %s) is %s', (lat, lon, expected) => {
  expect(hasPosition({...SAMPLE, lat, lon})).toBe(expected);
});
