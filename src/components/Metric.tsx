import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {UNKNOWN_TIME} from '../domain/format';
import {AppText} from './AppText';
import {NumberText} from './NumberText';
import {useMeasuredSize} from './useMeasuredSize';

/** The mean character width of the number font, as a fraction of its size. */
const CHARACTER_WIDTH_RATIO = 0.5;
const UNIT_CHARACTER_WIDTH = 8;
const METRIC_GAP = 13;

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
  // An unknown pace counts as "0:00", so that a stop does not change the size.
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

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: METRIC_GAP},
  metric: {flexGrow: 1, flexShrink: 1, alignItems: 'center'},
});
