import type {EndMode, Units} from '../domain/models';
import {METERS_PER_UNIT} from '../domain/units';
import type {Option} from './SegmentedControl';

export const END_MODE_OPTIONS: Option<EndMode>[] = [
  {value: 'manual', label: 'Manual'},
  {value: 'time', label: 'Time'},
  {value: 'distance', label: 'Distance'},
];

/** Values are seconds. */
export const TIME_SHORTCUTS: Option<number>[] = [20, 30, 60].map(minutes => ({
  value: minutes * 60,
  label: String(minutes),
}));

const FIVE_AND_TEN_KM = [
  {value: 5000, label: '5K'},
  {value: 10_000, label: '10K'},
];

/** Values are metres. */
export const DISTANCE_SHORTCUTS: Record<Units, Option<number>[]> = {
  km: [{value: METERS_PER_UNIT.km, label: '1K'}, ...FIVE_AND_TEN_KM],
  mi: [{value: METERS_PER_UNIT.mi, label: '1 mi'}, ...FIVE_AND_TEN_KM],
};
