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

/** Values are metres. */
export const DISTANCE_SHORTCUTS: Record<Units, Option<number>[]> = {
  km: [1, 5, 10].map(km => ({value: km * METERS_PER_UNIT.km, label: `${km}K`})),
  mi: [1, 3, 5].map(mi => ({
    value: mi * METERS_PER_UNIT.mi,
    label: `${mi} mi`,
  })),
};
