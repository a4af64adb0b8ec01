import {format} from 'date-fns';
import {getLocalDate, getRunDate} from '../../src/domain/localDate';

test.each([
  ['2026-01-05T07:00:00.000Z', 60, '2026-01-05 08:00'],
  ['2026-01-01T03:00:00.000Z', -480, '2025-12-31 19:00'],
  ['2026-01-05T18:15:00.000Z', 345, '2026-01-06 00:00'],
])('getLocalDate of %s at offset %d is %s', (isoTime, offset, expected) => {
  expect(format(getLocalDate(isoTime, offset), 'yyyy-MM-dd HH:mm')).toBe(
    expected,
  );
});

test('getRunDate uses the offset that is stored with the run', () => {
  const run = {startedAt: '2026-07-01T23:00:00.000Z', utcOffsetMinutes: 540};
  expect(format(getRunDate(run), 'EEE HH:mm')).toBe('Thu 08:00');
});
