import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatDistance,
  formatDuration,
  formatAveragePace,
  UNKNOWN_TIME,
} from '../domain/format';
import type {Units} from '../domain/models';
import type {ColorName} from '../theme/colors';
import {AppText} from './AppText';
import {useMeasuredSize} from './useMeasuredSize';

const MIN_UNIT_SIZE = 13;
/** The mean character width of the number font, as a fraction of its size. */
const CHARACTER_WIDTH_RATIO = 0.5;
const UNIT_CHARACTER_WIDTH = 8;
const METRIC_GAP = 13;

interface NumberTextProps {
  value: string;
  unit?: string;
  size: number;
  color?: ColorName;
  unitColor?: ColorName;
}

/** A large number with a smaller unit on the same baseline. */
export function NumberText({
  value,
  unit,
  size,
  color = 'text',
  unitColor = 'secondaryText',
}: NumberTextProps): ReactNode {
  const unitSize = Math.max(MIN_UNIT_SIZE, Math.round(size * 0.44));
  return (
    <AppText
      variant="number"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[{fontSize: size}, value === UNKNOWN_TIME && styles.unknown]}>
      {value}
      {unit && (
        <AppText
          variant="number"
          color={unitColor}
          style={[styles.unit, {fontSize: unitSize}]}>
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

export interface MetricValue {
  label: string;
  value: string;
  unit?: string;
}

export function Metric({
  label,
  value,
  unit,
  size,
}: MetricValue & {size: number}): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label} ${value} ${unit ?? ''}`.trim()}
      style={styles.metric}>
      <NumberText value={value} unit={unit} size={size} />
      <AppText
        variant="label"
        color="secondaryText"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </AppText>
    </View>
  );
}

interface MetricRowProps {
  metrics: MetricValue[];
  /** The largest size. All values shrink together when they would not fit. */
  size: number;
}

function getFittingSize(metrics: MetricValue[], width: number): number {
  // An unknown pace counts as a usual one, so that a stop changes no size.
  const digitCount = metrics
    .map(metric => (metric.value === UNKNOWN_TIME ? '0:00' : metric.value))
    .join('').length;
  const unitLength = metrics.map(metric => metric.unit ?? '').join('').length;
  const digitsWidth =
    width - unitLength * UNIT_CHARACTER_WIDTH - metrics.length * METRIC_GAP;
  return Math.floor(digitsWidth / (digitCount * CHARACTER_WIDTH_RATIO));
}

export function MetricRow({metrics, size}: MetricRowProps): ReactNode {
  const {width, onLayout} = useMeasuredSize();
  const fittingSize = width > 0 ? getFittingSize(metrics, width) : size;
  return (
    <View onLayout={onLayout} style={styles.row}>
      {metrics.map(metric => (
        <Metric
          key={metric.label}
          {...metric}
          size={Math.min(size, fittingSize)}
        />
      ))}
    </View>
  );
}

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

const styles = StyleSheet.create({
  // Without spacing, the font joins two hyphens into one bar.
  unknown: {letterSpacing: 0.6},
  unit: {letterSpacing: 0},
  row: {flexDirection: 'row', gap: METRIC_GAP},
  metric: {flexGrow: 1, flexShrink: 1, alignItems: 'center'},
});
