import fc from 'fast-check';
import {
  formatAveragePace,
  formatCount,
  formatDistance,
  formatDistanceTimePace,
  formatDistanceWithUnit,
  formatDuration,
  formatHeadStart,
  formatPace,
  formatPaceWithUnit,
  formatRoundedDuration,
  formatSigned,
  formatTargetDistance,
  formatTimeDifference,
  formatTimeGain,
} from '../../src/domain/format';

test.each([
  [0, '0:00'],
  [-3, '0:00'],
  [59.99, '0:59'],
  [119.9999999, '2:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [36_307, '10:05:07'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [359.4, '5:59'],
  [359.6, '6:00'],
])('formatRoundedDuration(%d) is %s', (seconds, expected) => {
  expect(formatRoundedDuration(seconds)).toBe(expected);
});

test.each([
  [0, 'km', '0.00'],
  [-1, 'km', '0.00'],
  [199.6, 'km', '0.19'],
  [200, 'km', '0.20'],
  [290, 'km', '0.29'],
  [100_000, 'km', '100.00'],
  [1609.34, 'mi', '1.00'],
  [1609, 'mi', '0.99'],
] as const)('formatDistance(%d, %s) is %s', (meters, units, expected) => {
  expect(formatDistance(meters, units)).toBe(expected);
});

test('formatDistanceWithUnit truncates to decimalCount digits', () => {
  expect(formatDistanceWithUnit(14_290, 'km', 1)).toBe('14.2 km');
});

test.each([
  [5020, 1661, 'km', '5:31'],
  [1000, 359.6, 'km', '6:00'],
  [1000, 300, 'mi', '8:03'],
  [1000, 3599, 'km', '59:59'],
  [1000, 3600, 'km', '--:--'],
  [0, 0, 'km', '--:--'],
  [0, 60, 'km', '--:--'],
  [100, 0, 'km', '--:--'],
] as const)(
  'formatPace(%d, %d, %s) is %s',
  (meters, seconds, units, expected) => {
    expect(formatPace(meters, seconds, units)).toBe(expected);
  },
);

test('formatPace returns a valid time or the placeholder for any input', () => {
  const valueArbitrary = fc.oneof(fc.double(), fc.nat(5000));
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (meters, seconds) => {
      expect(formatPace(meters, seconds, 'km')).toMatch(
        /^([1-5]?\d:[0-5]\d|--:--)$/,
      );
    }),
    {seed: 1, numRuns: 500},
  );
});

test('formatPaceWithUnit appends the unit', () => {
  expect(formatPaceWithUnit(1609.344, 480, 'mi')).toBe('8:00 /mi');
});

test.each([
  [24.4, '+24'],
  [-2.5, '−3'],
  [0.4, '0'],
  [-0.4, '0'],
  [-0, '0'],
])('formatSigned(%d) is %s', (value, expected) => {
  expect(formatSigned(value)).toBe(expected);
});

test.each([
  [-14.2, '14 s'],
  [-0.2, '0 s'],
  [59.6, '1:00'],
  [65, '1:05'],
])('formatTimeDifference(%d) is %s', (seconds, expected) => {
  expect(formatTimeDifference(seconds)).toBe(expected);
});

test.each([
  [0, '0 runs'],
  [1, '1 run'],
  [2, '2 runs'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'run')).toBe(expected);
});

test.each([
  [5000, 'km', '5.0'],
  [5000, 'mi', '3.1'],
  [4828.032, 'mi', '3.0'],
  [1609.344, 'km', '1.6'],
  [100, 'mi', '0.06'],
] as const)(
  'formatTargetDistance(%d, %s) is "%s"',
  (meters, units, expected) => {
    expect(formatTargetDistance(meters, units)).toBe(expected);
  },
);

test('formatDistanceTimePace joins the three figures', () => {
  expect(formatDistanceTimePace(5020, 1661, 'km')).toBe(
    '5.02 km · 27:41 · 5:31 /km',
  );
});

test.each([
  [0, 'None'],
  [5, '5 s'],
])('formatHeadStart(%d) is "%s"', (seconds, expected) => {
  expect(formatHeadStart(seconds)).toBe(expected);
});

test.each([
  [14, '14 s faster'],
  [-65, '1:05 slower'],
  [-0.4, 'Same time'],
])('formatTimeGain(%d) is "%s"', (gainedSeconds, expected) => {
  expect(formatTimeGain(gainedSeconds)).toBe(expected);
});

test.each([
  [19.9, '--:--'],
  [20, '5:00'],
])('the average pace over %d m in 6 s is "%s"', (meters, expected) => {
  expect(formatAveragePace(meters, 6, 'km')).toBe(expected);
});
