import {utc, UTCDate} from '@date-fns/utc';
import {
  addDays,
  addMonths,
  eachWeekOfInterval,
  endOfMonth,
  isSameMonth,
  startOfMonth,
} from 'date-fns';
import {daysInWeek, millisecondsInDay} from 'date-fns/constants';
import {getLocalTimeMs, getRunDate} from '../localDate';
import type {RunSummary} from '../models';

// Every `runs` parameter is sorted newest first. Loops over it use day numbers
// (local days since 1970-01-01), since a date object per run is slow on Hermes.

const MONDAY = 1;
/** The day number of 1970-01-05. */
const FIRST_MONDAY_DAY_NUMBER = 4;
/** UTC offsets span 26 h, so an older run can have a local date 2 days later. */
const MAX_DATE_INVERSION_DAYS = 2;

export interface Totals {
  runCount: number;
  distanceMeters: number;
  movingSeconds: number;
}

export interface WeekSummary extends Totals {
  /** Monday to Sunday. */
  dailyMeters: number[];
  todayIndex: number;
}

export interface MonthGroup extends Totals {
  /** The first day of the month. */
  month: UTCDate;
  runs: RunSummary[];
}

export interface CalendarDay {
  date: UTCDate;
  distanceMeters: number;
  runIds: string[];
}

function getDayNumber(localTimeMs: number): number {
  return Math.floor(localTimeMs / millisecondsInDay);
}

function getRunDayNumber(run: RunSummary): number {
  return getDayNumber(getLocalTimeMs(run.startedAt, run.utcOffsetMinutes));
}

/** The day number of the Monday on or before `dayNumber`. */
function getWeekStart(dayNumber: number): number {
  const weekNumber = Math.floor(
    (dayNumber - FIRST_MONDAY_DAY_NUMBER) / daysInWeek,
  );
  return FIRST_MONDAY_DAY_NUMBER + weekNumber * daysInWeek;
}

function computeTotals(runs: readonly RunSummary[]): Totals {
  const totals = {runCount: runs.length, distanceMeters: 0, movingSeconds: 0};
  for (const run of runs) {
    totals.distanceMeters += run.distanceMeters;
    totals.movingSeconds += run.movingSeconds;
  }
  return totals;
}

/** The totals of the week that contains `today`. */
export function getWeekSummary(
  runs: readonly RunSummary[],
  today: UTCDate,
): WeekSummary {
  const todayNumber = getDayNumber(today.getTime());
  const weekStart = getWeekStart(todayNumber);
  const dailyMeters = new Array<number>(daysInWeek).fill(0);
  const weekRuns: RunSummary[] = [];
  for (const run of runs) {
    const dayIndex = getRunDayNumber(run) - weekStart;
    if (dayIndex < -MAX_DATE_INVERSION_DAYS) {
      break;
    }
    if (dayIndex >= 0 && dayIndex < daysInWeek) {
      dailyMeters[dayIndex] += run.distanceMeters;
      weekRuns.push(run);
    }
  }
  const todayIndex = todayNumber - weekStart;
  return {...computeTotals(weekRuns), dailyMeters, todayIndex};
}

/** Consecutive weeks with a run. An empty current week does not end the streak. */
export function getWeeklyStreak(
  runs: readonly RunSummary[],
  today: UTCDate,
): number {
  const currentWeekStart = getWeekStart(getDayNumber(today.getTime()));
  const activeWeekStarts = new Set<number>();
  let pastWeekCount = 0;
  let requiredWeekStart = currentWeekStart - daysInWeek;
  for (const run of runs) {
    const dayNumber = getRunDayNumber(run);
    if (dayNumber < requiredWeekStart - MAX_DATE_INVERSION_DAYS) {
      break;
    }
    activeWeekStarts.add(getWeekStart(dayNumber));
    while (activeWeekStarts.has(requiredWeekStart)) {
      pastWeekCount += 1;
      requiredWeekStart -= daysInWeek;
    }
  }
  return pastWeekCount + (activeWeekStarts.has(currentWeekStart) ? 1 : 0);
}

/** The months that have a run, newest first. */
export function groupRunsByMonth(runs: readonly RunSummary[]): MonthGroup[] {
  const runsByMonthStartMs = new Map<number, RunSummary[]>();
  let monthRuns: RunSummary[] = [];
  let monthStartMs = 0;
  let nextMonthStartMs = 0;
  for (const run of runs) {
    const localTimeMs = getLocalTimeMs(run.startedAt, run.utcOffsetMinutes);
    if (localTimeMs < monthStartMs || localTimeMs >= nextMonthStartMs) {
      const month = startOfMonth(getRunDate(run));
      monthStartMs = month.getTime();
      nextMonthStartMs = addMonths(month, 1).getTime();
      monthRuns = runsByMonthStartMs.get(monthStartMs) ?? [];
      runsByMonthStartMs.set(monthStartMs, monthRuns);
    }
    monthRuns.push(run);
  }
  return Array.from(runsByMonthStartMs, ([startMs, groupRuns]) => ({
    ...computeTotals(groupRuns),
    month: new UTCDate(startMs),
    runs: groupRuns,
  })).sort((first, second) => second.month.getTime() - first.month.getTime());
}

function getCalendarDay(
  date: UTCDate,
  monthRuns: readonly RunSummary[],
): CalendarDay {
  const dayNumber = getDayNumber(date.getTime());
  const dayRuns = monthRuns.filter(run => getRunDayNumber(run) === dayNumber);
  return {
    date,
    distanceMeters: computeTotals(dayRuns).distanceMeters,
    runIds: dayRuns.map(run => run.id),
  };
}

/** The weeks of `month`, Monday to Sunday; a day outside the month is null. */
export function getMonthGrid(
  month: UTCDate,
  monthRuns: readonly RunSummary[],
): (CalendarDay | null)[][] {
  const mondays = eachWeekOfInterval(
    {start: startOfMonth(month), end: endOfMonth(month)},
    {weekStartsOn: MONDAY, in: utc},
  );
  return mondays.map(monday =>
    Array.from({length: daysInWeek}, (_, dayIndex) => {
      const date = addDays(monday, dayIndex);
      return isSameMonth(date, month) ? getCalendarDay(date, monthRuns) : null;
    }),
  );
}
