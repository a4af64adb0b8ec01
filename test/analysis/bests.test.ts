import fc from 'fast-check';
import {computeFastestSeconds} from '../../src/domain/analysis/bests';
import {buildSamples} from '../builders';
import {
  buildTrack,
  PROPERTY_OPTIONS,
  tabulateMeters,
  trackArbitrary,
} from './tracks';

test('uses the true distance of each key', () => {
  expect(computeFastestSeconds(buildTrack([0, 0], [12_500, 50_000]))).toEqual({
    1000: 250,
    1609: 402.336,
    5000: 1250,
    10000: 2500,
    21097: 5274.375,
    42195: 10_548.75,
  });
});

test('finds a stretch that starts at a sample and ends between two', () => {
  const track = buildTrack([0, 0], [500, 500], [620, 1100], [920, 2100]);
  expect(computeFastestSeconds(track)['1000']).toBe(240);
});

test('finds a stretch that starts between two samples and ends at one', () => {
  const track = buildTrack([0, 0], [300, 1000], [420, 1600], [920, 2100]);
  expect(computeFastestSeconds(track)['1000']).toBe(240);
});

test('excludes the standstills at both ends of a stretch', () => {
  const track = buildTrack(
    [0, 0],
    [1, 24.14],
    [60, 24.14],
    [310, 1024.14],
    [400, 1024.14],
  );
  expect(computeFastestSeconds(track)['1000']).toBe(250);
});

test('counts a stretch across a pause in moving time', () => {
  const samples = buildSamples({distanceMeters: 1200, pauseAtSeconds: [180]});
  expect(computeFastestSeconds(samples)['1000']).toBeCloseTo(300, 2);
});

test('counts 1609.34 m, the stored form of 1 mi, as a mile', () => {
  expect(
    computeFastestSeconds(buildTrack([0, 0], [480, 1609.34]))['1609'],
  ).toBe(480);
});

test.each([
  ['1000', 999.99],
  ['1609', 1609.33],
  ['21097', 21_097.49],
])('omits key %s for a run of %d m', (key, meters) => {
  expect(
    computeFastestSeconds(buildTrack([0, 0], [6000, meters])),
  ).not.toHaveProperty(key);
});

test('starts at 0 s and 0 m when the first sample is later', () => {
  expect(computeFastestSeconds(buildTrack([10, 30], [300, 1000]))).toEqual({
    1000: 300,
  });
});

test('returns no time for an empty track', () => {
  expect(computeFastestSeconds([])).toEqual({});
});

test.each([1000, 5000])('matches a brute-force search for %d m', meters => {
  fc.assert(
    fc.property(trackArbitrary, track => {
      const {arrivalSeconds, departureSeconds} = tabulateMeters(track);
      fc.pre(arrivalSeconds.length > meters);
      const expectedSeconds = arrivalSeconds
        .slice(meters)
        .map((endSeconds, start) => endSeconds - departureSeconds[start])
        .reduce((first, second) => Math.min(first, second));
      expect(computeFastestSeconds(track)[meters]).toBeCloseTo(
        expectedSeconds,
        2,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
