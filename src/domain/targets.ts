import type {Units} from './models';
import {METERS_PER_UNIT} from './units';

export const MIN_TARGET_SECONDS = 60;
export const MAX_TARGET_SECONDS = 600 * 60;
export const MIN_TARGET_METERS = 100;
export const MAX_TARGET_METERS = 100_000;

/** Distances are chosen in tenths of a km or mile. */
export function convertTenthsToMeters(tenths: number, units: Units): number {
  return (tenths * METERS_PER_UNIT[units]) / 10;
}

export function convertMetersToTenths(meters: number, units: Units): number {
  return (meters * 10) / METERS_PER_UNIT[units];
}
