import {
  formatDistance,
  formatDuration,
  formatAveragePace,
} from '../domain/format';
import type {Units} from '../domain/models';
import type {MetricValue} from './Metric';

export function getRunMetrics(
  meters: number,
  seconds: number,
  units: Units,
  paceLabel = 'Pace',
): MetricValue[] {
  return [
    {label: 'Distance', value: formatDistance(meters, units), unit: units},
    {label: 'Time', value: formatDuration(seconds)},
    {
      label: paceLabel,
      value: formatAveragePace(meters, seconds, units),
      unit: `/${units}`,
    },
  ];
}
