import type {Totals} from '../../domain/analysis/calendar';
import {formatCount, formatDistanceWithUnit} from '../../domain/format';
import type {Units} from '../../domain/models';

/** "3 runs · 14.2 km" */
export function formatTotals(
  {runCount, distanceMeters}: Totals,
  units: Units,
): string {
  return `${formatCount(runCount, 'run')} · ${formatDistanceWithUnit(distanceMeters, units, 1)}`;
}
