import {parseNumber, parseTimestamp} from '../../src/formats/readers/values';

describe('parseTimestamp', () => {
  test.each([
    ['2026-05-03T07:08:09Z', '2026-05-03T07:08:09.000Z', 0],
    ['2026-05-03t07:08:09z', '2026-05-03T07:08:09.000Z', 0],
    ['2026-05-03T07:08:09.2073437Z', '2026-05-03T07:08:09.207Z', 0],
    ['2026-05-03T07:08:09,5Z', '2026-05-03T07:08:09.500Z', 0],
    ['2026-05-03T07:08:09+05:30', '2026-05-03T01:38:09.000Z', 330],
    ['2026-05-03T07:08:09-0330', '2026-05-03T10:38:09.000Z', -210],
    ['2026-05-03T07:08:09+02', '2026-05-03T05:08:09.000Z', 120],
    ['2026-05-03T07:08:09-00:00', '2026-05-03T07:08:09.000Z', 0],
    ['2026-05-03 07:08:09 UTC', '2026-05-03T07:08:09.000Z', 0],
    ['2026/05/03 07:08:09', '2026-05-03T07:08:09.000Z', 0],
    ['20260503T070809Z', '2026-05-03T07:08:09.000Z', 0],
    ['2026-05-03T07:08Z', '2026-05-03T07:08:00.000Z', 0],
    ['2026-05-03T07:08:09', '2026-05-03T07:08:09.000Z', 0],
    ['2028-02-29T07:08:09Z', '2028-02-29T07:08:09.000Z', 0],
  ])('reads %s', (text, expectedTime, utcOffsetMinutes) => {
    expect(parseTimestamp(text)).toEqual({
      timeMs: Date.parse(expectedTime),
      utcOffsetMinutes,
    });
  });

  test.each([
    '03/05/2026 07:08:09',
    '2026-02-29T07:08:09Z',
    '2026-13-03T07:08:09Z',
    '2026-05-03T25:08:09Z',
    '2026-05-03 07:08:09 PM',
    '2026-05-03 07:08:09 CST',
    '2026-05-03',
    '1777792089',
  ])('refuses %s and quotes it', text => {
    expect(() => parseTimestamp(text)).toThrow(
      `has a date or time that cannot be read: “${text}”.`,
    );
  });

  test('returns null for blank text', () => {
    expect(parseTimestamp(' \n')).toBeNull();
  });
});

describe('parseNumber', () => {
  test.each([
    ['+52.50', 52.5],
    ['-1.5e-3', -0.0015],
    ['\n .5 ', 0.5],
    ['', null],
    ['NaN', null],
  ])('reads %j as %s', (text, expectedValue) => {
    expect(parseNumber(text)).toBe(expectedValue);
  });

  test.each(['1,234', '12 m', 'Infinity'])('refuses %s and quotes it', text => {
    expect(() => parseNumber(text)).toThrow(
      `has a number that cannot be read: “${text}”.`,
    );
  });
});
