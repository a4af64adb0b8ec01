import {UTCDate} from '@date-fns/utc';
import {millisecondsInMinute} from 'date-fns/constants';
import type {RunHeader} from './models';

export type RunStart = Pick<RunHeader, 'startedAt' | 'utcOffsetMinutes'>;

/** The timestamp of `getLocalDate`, without allocating a date. */
export function getLocalTimeMs(
  isoTime: string,
  utcOffsetMinutes: number,
): number {
  return Date.parse(isoTime) + utcOffsetMinutes * millisecondsInMinute;
}

/**
 * A date whose fields are the wall clock at `utcOffsetMinutes`, whatever the
 * device's time zone. Use it with date-fns; it is not the instant `isoTime`.
 */
export function getLocalDate(
  isoTime: string,
  utcOffsetMinutes: number,
): UTCDate {
  return new UTCDate(getLocalTimeMs(isoTime, utcOffsetMinutes));
}

/** The local date and time at which a run started. */
export function getRunDate(run: RunStart): UTCDate {
  return getLocalDate(run.startedAt, run.utcOffsetMinutes);
}
