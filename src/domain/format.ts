import {MAX_ROUNDING_ERROR_METERS} from './analysis/precision';
import {convertMetersToTenths} from './targets';
import {METERS_PER_UNIT} from './units';
import type {Units} from './models';

export const UNKNOWN_TIME = '--:--';
const MINUS_SIGN = '−';
const MIN_AVERAGE_PACE_METERS = 20;
const MAX_PACE_SECONDS = 60 * 60;
// Keeps a value such as 0.29 * 100 = 28.999999999999996 from truncating to 28.
const TRUNCATION_EPSILON = 1e-6;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "5:07" or "1:05:07". Truncates, as a stopwatch does. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(Math.max(0, seconds) + TRUNCATION_EPSILON);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const secondsText = padTwoDigits(wholeSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}

/** A split, pace or personal best: rounded to the nearest second. */
export function formatRoundedDuration(seconds: number): string {
  return formatDuration(Math.round(seconds));
}

/** "5.02". Truncates, so that a distance never reads as longer than it is. */
export function formatDistance(
  meters: number,
  units: Units,
  decimalCount = 2,
): string {
  const scale = 10 ** decimalCount;
  const distance =
    (Math.max(0, meters) + MAX_ROUNDING_ERROR_METERS) / METERS_PER_UNIT[units];
  return (Math.floor(distance * scale) / scale).toFixed(decimalCount);
}

/** "5.02 km" */
export function formatDistanceWithUnit(
  meters: number,
  units: Units,
  decimalCount = 2,
): string {
  return `${formatDistance(meters, units, decimalCount)} ${units}`;
}

/** Time per km or mile, "5:31"; `UNKNOWN_TIME` unless it is under an hour. */
export function formatPace(
  meters: number,
  seconds: number,
  units: Units,
): string {
  const paceSeconds = Math.round((seconds / meters) * METERS_PER_UNIT[units]);
  return paceSeconds > 0 && paceSeconds < MAX_PACE_SECONDS
    ? formatDuration(paceSeconds)
    : UNKNOWN_TIME;
}

/** As `formatPace`, but unknown for a distance that is mostly GPS noise. */
export function formatAveragePace(
  meters: number,
  seconds: number,
  units: Units,
): string {
  return meters < MIN_AVERAGE_PACE_METERS
    ? UNKNOWN_TIME
    : formatPace(meters, seconds, units);
}

/** "5:31 /km" */
export function formatPaceWithUnit(
  meters: number,
  seconds: number,
  units: Units,
): string {
  return `${formatAveragePace(meters, seconds, units)} /${units}`;
}

/** A whole number with its sign: "+24", "−3", or "0". */
export function formatSigned(value: number): string {
  const magnitude = Math.round(Math.abs(value));
  if (magnitude === 0) {
    return '0';
  }
  return `${value > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** The magnitude of a time difference: "14 s" below a minute, then "1:05". */
export function formatTimeDifference(seconds: number): string {
  const magnitude = Math.round(Math.abs(seconds));
  return magnitude < 60 ? `${magnitude} s` : formatDuration(magnitude);
}

/** "1 run", "3 runs" */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/**
 * A chosen distance, to the tenth that its wheels show: 5 km is "3.1" in miles.
 * Below 1 km or mile, a distance between two tenths keeps a second decimal.
 */
export function formatTargetDistance(meters: number, units: Units): string {
  const tenths = convertMetersToTenths(meters, units);
  const isWholeTenth = Math.abs(tenths - Math.round(tenths)) < 0.001;
  return (tenths / 10).toFixed(isWholeTenth || tenths >= 10 ? 1 : 2);
}

/** "5.02 km · 27:41 · 5:31 /km" */
export function formatDistanceTimePace(
  meters: number,
  seconds: number,
  units: Units,
): string {
  return [
    formatDistanceWithUnit(meters, units),
    formatDuration(seconds),
    formatPaceWithUnit(meters, seconds, units),
  ].join(' · ');
}

/** "5 s" or "None" */
export function formatHeadStart(shadowDelaySeconds: number): string {
  return shadowDelaySeconds === 0 ? 'None' : `${shadowDelaySeconds} s`;
}

/** "14 s faster", "3 s slower" or "Same time" */
export function formatTimeGain(gainedSeconds: number): string {
  if (Math.round(Math.abs(gainedSeconds)) === 0) {
    return 'Same time';
  }
  return `${formatTimeDifference(gainedSeconds)} ${gainedSeconds > 0 ? 'faster' : 'slower'}`;
}
