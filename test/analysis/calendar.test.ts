import {UTCDate} from '@date-fns/utc';
import {format} from 'date-fns';
import {
  getMonthGrid,
  getWeeklyStreak,
  getWeekSummary,
  groupRunsByMonth,
} from '../../src/domain/analysis/calendar';
import {buildRunSummary} from '../builders';
import {countReads} from './tracks';

const WEDNESDAY = new UTCDate('2026-03-25T12:00:00Z');

/** A 1 km run in 5:00 whose id is its UTC start time. */
function buildRun(startedAt: string, utcOffsetMinutes = 0) {
  return buildRunSummary({id: startedAt, startedAt, utcOffsetMinutes});
}

function buildRunsOnDates(...dates: string[]) {
  return dates.map(date => buildRun(`${date}T08:00:00Z`));
}

const OLD_RUNS = new Array(500).fill(buildRun('2025-01-01T08:00:00Z'));

describe('getWeekSummary', () => {
  test('sums the runs of each day from Monday to Sunday', () => {
    const runs = buildRunsOnDates('2026-03-25', '2026-03-25', '2026-03-23');
    expect(getWeekSummary(runs, WEDNESDAY)).toEqual({
      runCount: 3,
      distanceMeters: 3000,
      movingSeconds: 900,
      dailyMeters: [1000, 0, 2000, 0, 0, 0, 0],
      todayIndex: 2,
    });
  });

  test('starts the week at local midnight on Monday', () => {
    const runs = [
      buildRun('2026-03-22T23:00:00Z', 60),
      buildRun('2026-03-22T22:59:59Z', 60),
    ];
    expect(getWeekSummary(runs, WEDNESDAY).dailyMeters).toEqual([
      1000, 0, 0, 0, 0, 0, 0,
    ]);
  });

  test('ends a 167-hour daylight-saving week at local midnight', () => {
    const runs = [
      buildRun('2026-03-29T22:30:00Z', 120),
      buildRun('2026-03-29T21:30:00Z', 120),
      buildRun('2026-03-28T22:30:00Z', 60),
    ];
    expect(getWeekSummary(runs, WEDNESDAY).dailyMeters).toEqual([
      0, 0, 0, 0, 0, 1000, 1000,
    ]);
  });

  test('includes both ends of a 169-hour daylight-saving week', () => {
    const runs = [
      buildRun('2026-10-25T22:45:00Z', 60),
      buildRun('2026-10-18T22:15:00Z', 120),
    ];
    const sunday = new UTCDate('2026-10-25T23:55:00Z');
    expect(getWeekSummary(runs, sunday).dailyMeters).toEqual([
      1000, 0, 0, 0, 0, 0, 1000,
    ]);
  });

  test('includes an older run with a later local date after travel', () => {
    const runs = [
      buildRun('2026-03-23T06:00:00Z', -600),
      buildRun('2026-03-22T18:00:00Z', 780),
    ];
    expect(getWeekSummary(runs, WEDNESDAY).runCount).toBe(1);
  });

  test('stops at the first run that is too old', () => {
    expect(
      countReads(OLD_RUNS, 'startedAt', runs =>
        getWeekSummary(runs, WEDNESDAY),
      ),
    ).toBe(1);
  });
});

describe('getWeeklyStreak', () => {
  test.each([
    ['no run', [], 0],
    ['two runs this week', ['2026-03-24', '2026-03-23'], 1],
    ['adjacent Monday and Sunday', ['2026-03-23', '2026-03-22'], 2],
    ['no run yet this week', ['2026-03-22', '2026-03-09'], 2],
    ['no run this week or last week', ['2026-03-15', '2026-03-08'], 0],
    ['an empty week', ['2026-03-24', '2026-03-17', '2026-03-08'], 2],
    ['a run in a future week', ['2026-04-01', '2026-03-24'], 1],
  ])('with %s (%j) returns %d', (_, dates, expectedCount) => {
    expect(getWeeklyStreak(buildRunsOnDates(...dates), WEDNESDAY)).toBe(
      expectedCount,
    );
  });

  test('continues across the new year', () => {
    const runs = buildRunsOnDates('2026-01-05', '2025-12-31', '2025-12-22');
    expect(getWeeklyStreak(runs, new UTCDate('2026-01-06'))).toBe(3);
  });

  test('counts weeks whose runs are out of order after travel', () => {
    const runs = [
      buildRun('2026-03-16T06:00:00Z', -600),
      buildRun('2026-03-15T18:00:00Z', 780),
    ];
    expect(getWeeklyStreak(runs, WEDNESDAY)).toBe(2);
  });

  test('stops at the first run before the streak', () => {
    expect(
      countReads(OLD_RUNS, 'startedAt', runs =>
        getWeeklyStreak(runs, WEDNESDAY),
      ),
    ).toBe(1);
  });
});

describe('groupRunsByMonth', () => {
  test('returns each month that has a run, with its totals', () => {
    const runs = buildRunsOnDates('2026-03-31', '2026-03-01', '2025-03-10');
    expect(groupRunsByMonth(runs)).toEqual([
      {
        month: new UTCDate('2026-03-01'),
        runs: [runs[0], runs[1]],
        runCount: 2,
        distanceMeters: 2000,
        movingSeconds: 600,
      },
      {
        month: new UTCDate('2025-03-01'),
        runs: [runs[2]],
        runCount: 1,
        distanceMeters: 1000,
        movingSeconds: 300,
      },
    ]);
  });

  test('returns each local month once, newest first, after travel', () => {
    const runs = [
      buildRun('2026-04-01T06:00:00Z', -600),
      buildRun('2026-03-31T18:00:00Z', 780),
      buildRun('2026-03-30T18:00:00Z', 780),
    ];
    expect(
      groupRunsByMonth(runs).map(group => [
        format(group.month, 'MMMM'),
        group.runCount,
      ]),
    ).toEqual([
      ['April', 1],
      ['March', 2],
    ]);
  });
});

describe('getMonthGrid', () => {
  test('pads the first and the last week with null', () => {
    const grid = getMonthGrid(WEDNESDAY, []);
    expect(
      grid.map(week => week.map(day => day && day.date.getDate())),
    ).toEqual([
      [null, null, null, null, null, null, 1],
      [2, 3, 4, 5, 6, 7, 8],
      [9, 10, 11, 12, 13, 14, 15],
      [16, 17, 18, 19, 20, 21, 22],
      [23, 24, 25, 26, 27, 28, 29],
      [30, 31, null, null, null, null, null],
    ]);
  });

  test('has 4 weeks for a February that starts on Monday', () => {
    expect(getMonthGrid(new UTCDate('2027-02-01'), [])).toHaveLength(4);
  });

  test('sums the runs of a local date', () => {
    const runs = [
      buildRun('2026-03-03T02:00:00Z', -300),
      buildRun('2026-03-02T12:00:00Z', -300),
    ];
    expect(getMonthGrid(WEDNESDAY, runs)[1][0]).toEqual({
      date: new UTCDate('2026-03-02'),
      distanceMeters: 2000,
      runIds: ['2026-03-03T02:00:00Z', '2026-03-02T12:00:00Z'],
    });
  });
});
