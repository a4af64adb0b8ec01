import {
  getMetersAtSeconds,
  getPositionAtMeters,
  getSecondsAtMeters,
  getShadowMeters,
} from '../../src/domain/track';
import {buildSamples} from '../builders';

/** Stands at 40 m from 10 s to 20 s. */
const TRACK = [
  {t: 0, cumMeters: 0},
  {t: 10, cumMeters: 40},
  {t: 20, cumMeters: 40},
  {t: 30, cumMeters: 60},
];

describe('getMetersAtSeconds', () => {
  test.each([
    [-1, 0],
    [2.5, 10],
    [15, 40],
    [25, 50],
    [30, 60],
    [999, 60],
  ])('at %d s returns %d m', (seconds, expectedMeters) => {
    expect(getMetersAtSeconds(TRACK, seconds)).toBe(expectedMeters);
  });

  test('interpolates from the origin to a late first point', () => {
    expect(getMetersAtSeconds(TRACK.slice(1), 5)).toBe(20);
  });

  test('returns 0 for an empty track', () => {
    expect(getMetersAtSeconds([], 5)).toBe(0);
  });
});

describe('getSecondsAtMeters', () => {
  test.each([
    [0, 0],
    [10, 2.5],
    [50, 25],
    [60, 30],
    [60.01, null],
  ])('at %d m returns %s', (meters, expectedSeconds) => {
    expect(getSecondsAtMeters(TRACK, meters)).toBe(expectedSeconds);
  });

  test('returns the start of a standstill', () => {
    expect(getSecondsAtMeters(TRACK, 40)).toBe(10);
  });
});

test.each([
  [5, 5, 0],
  [10, 5, 20],
  [10, 0, 40],
])(
  'getShadowMeters at %d s with a %d s delay is %d m',
  (seconds, delaySeconds, expectedMeters) => {
    expect(getShadowMeters(TRACK, seconds, delaySeconds)).toBe(expectedMeters);
  },
);

describe('getPositionAtMeters', () => {
  const samples = [
    {t: 0, cumMeters: 0, lat: 50, lon: 10, accuracy: 5, segmentIndex: 0},
    {t: 30, cumMeters: 100, lat: 51, lon: 12, accuracy: 5, segmentIndex: 0},
  ];

  test.each([
    [0, {lat: 50, lon: 10}],
    [25, {lat: 50.25, lon: 10.5}],
    [101, null],
  ])('at %d m returns %j', (meters, expected) => {
    expect(getPositionAtMeters(samples, meters)).toEqual(expected);
  });

  test('returns null for samples without a position', () => {
    expect(getPositionAtMeters(buildSamples({origin: null}), 50)).toBeNull();
  });
});
