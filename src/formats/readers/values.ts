import {isValidPosition} from '../../domain/geo';
import {ImportError} from '../ImportError';
import type {Position} from '../../domain/models';
import type {ActivityPoint} from '../activity/types';

/**
 * A year-first date, a time and an optional zone: ISO 8601 and its common
 * respellings. `Date.parse` is not used, because it infers the order of day
 * and month, differs by engine and reads a missing zone as the phone's.
 */
const TIMESTAMP_PATTERN =
  /^\s*(\d{4})[-/]?(\d\d)[-/]?(\d\d)[T ]([01]\d|2[0-3]):?([0-5]\d)(?::?((?:[0-5]\d|60)(?:[.,]\d+)?))? ?(?:Z|UTC|GMT)?(?:([+-])(0\d|1[0-4])(?::?([0-5]\d))?)?\s*$/i;
const SHORTEST_MONTH_DAY_COUNT = 28;

export interface Timestamp {
  timeMs: number;
  utcOffsetMinutes: number;
}

function isValidDate(year: number, month: number, day: number): boolean {
  return (
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    (day <= SHORTEST_MONTH_DAY_COUNT ||
      new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day)
  );
}

/** Null for blank `text`. A time without a zone is UTC, as GPX defines it. */
export function parseTimestamp(text: string): Timestamp | null {
  const match = TIMESTAMP_PATTERN.exec(text);
  if (!match && text.trim() === '') {
    return null;
  }
  if (!match || !isValidDate(+match[1], +match[2], +match[3])) {
    throw new ImportError('invalid_timestamp', {value: text});
  }
  // Indexing, because array destructuring allocates an iterator on Hermes.
  const minuteStartMs = Date.UTC(
    +match[1],
    +match[2] - 1,
    +match[3],
    +match[4],
    +match[5],
  );
  const seconds = +(match[6] ?? '0').replace(',', '.');
  const offsetMinutes = +(match[8] ?? 0) * 60 + +(match[9] ?? 0);
  const utcOffsetMinutes = match[7] === '-' ? 0 - offsetMinutes : offsetMinutes;
  return {
    timeMs:
      minuteStartMs + Math.round(seconds * 1000) - utcOffsetMinutes * 60_000,
    utcOffsetMinutes,
  };
}

/** Null for blank `text` and for "NaN", which devices write for no reading. */
export function parseNumber(text: string | undefined): number | null {
  const trimmedText = text?.trim() ?? '';
  if (trimmedText === '' || trimmedText === 'NaN') {
    return null;
  }
  const value = Number(trimmedText);
  if (!Number.isFinite(value)) {
    throw new ImportError('invalid_number', {value: text});
  }
  return value;
}

/** Null when a coordinate is missing, out of range or the (0, 0) of "no fix". */
export function createPosition(
  lat: number | null,
  lon: number | null,
): Position | null {
  const position = lat === null || lon === null ? null : {lat, lon};
  return position && isValidPosition(position) ? position : null;
}

export function createEmptyPoint(startsSegment: boolean): ActivityPoint {
  return {
    timeMs: null,
    position: null,
    deviceMeters: null,
    movingSeconds: null,
    startsSegment,
  };
}

/** The sum over laps, tracks or sessions; null unless each one has a value. */
export function sumTotals(
  totals: readonly (number | null | undefined)[],
): number | null {
  return totals.length > 0 && totals.every(total => typeof total === 'number')
    ? totals.reduce((sum, total) => sum + total, 0)
    : null;
}
