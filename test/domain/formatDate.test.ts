import {UTCDate} from '@date-fns/utc';
import {
  formatDay,
  formatDayAndTime,
  formatDayInMonth,
  formatMonth,
} from '../../src/domain/formatDate';

const TODAY = new UTCDate('2027-01-10T00:00:00Z');

test.each([
  ['2027-01-10T23:59:00Z', 'Today'],
  ['2027-01-09T00:00:00Z', 'Yesterday'],
  ['2027-01-08T23:59:00Z', '8 Jan'],
  ['2027-01-11T00:00:00Z', '11 Jan'],
  ['2026-12-31T12:00:00Z', '31 Dec 2026'],
])('formatDay(%s) is "%s"', (isoTime, expected) => {
  expect(formatDay(new UTCDate(isoTime), TODAY)).toBe(expected);
});

test.each([
  ['2027-01-09T08:00:00Z', 'Yesterday'],
  ['2027-01-08T08:00:00Z', 'Fri 8'],
])('formatDayInMonth(%s) is "%s"', (isoTime, expected) => {
  expect(formatDayInMonth(new UTCDate(isoTime), TODAY)).toBe(expected);
});

test('formatDayAndTime uses a 24-hour clock', () => {
  expect(formatDayAndTime(new UTCDate('2027-01-10T19:05:00Z'), TODAY)).toBe(
    'Today, 19:05',
  );
});

test.each([
  ['2027-01-01T00:00:00Z', 'January'],
  ['2026-12-01T00:00:00Z', 'December 2026'],
])('formatMonth(%s) is "%s"', (isoTime, expected) => {
  expect(formatMonth(new UTCDate(isoTime), TODAY)).toBe(expected);
});
