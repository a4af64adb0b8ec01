import {Picker} from '@react-native-picker/picker';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useUnits} from '../contexts/useSettings';
import {convertMetersToTenths, convertTenthsToMeters} from '../domain/targets';
import {fonts} from '../theme/typography';
import {useTheme} from '../theme/useTheme';
import {Row} from './Row';
import type {ChoiceProps, Option} from './SegmentedControl';

export function Wheel<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const {colors} = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index].value)}
      style={styles.wheel}
      itemStyle={[styles.item, {color: colors.text}]}>
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

interface WheelColumn {
  label: string;
  formatOption(value: number): string;
}

interface PairedWheelsProps {
  /** `value` is `major * base + minor`; both wheels stay within the range. */
  value: number;
  minValue: number;
  maxValue: number;
  base: number;
  major: WheelColumn;
  minor: WheelColumn;
  onChange(value: number): void;
}

function createOptions(
  first: number,
  last: number,
  column: WheelColumn,
): Option<number>[] {
  return Array.from({length: last - first + 1}, (_, index) => ({
    value: first + index,
    label: column.formatOption(first + index),
  }));
}

export function PairedWheels({
  value,
  minValue,
  maxValue,
  base,
  major,
  minor,
  onChange,
}: PairedWheelsProps): ReactNode {
  function clampValue(unclamped: number): number {
    return Math.min(maxValue, Math.max(minValue, unclamped));
  }
  const minorValue = clampValue(value) % base;
  const majorStart = clampValue(value) - minorValue;

  return (
    <Row gap={0} style={styles.pair}>
      <Wheel
        label={major.label}
        options={createOptions(
          Math.floor(minValue / base),
          Math.floor(maxValue / base),
          major,
        )}
        value={majorStart / base}
        onChange={next => onChange(clampValue(next * base + minorValue))}
      />
      <Wheel
        label={minor.label}
        options={createOptions(
          clampValue(majorStart) - majorStart,
          clampValue(majorStart + base - 1) - majorStart,
          minor,
        )}
        value={minorValue}
        onChange={next => onChange(majorStart + next)}
      />
    </Row>
  );
}

interface DistanceWheelsProps {
  meters: number;
  minMeters: number;
  maxMeters: number;
  onChange(meters: number): void;
}

export function DistanceWheels({
  meters,
  minMeters,
  maxMeters,
  onChange,
}: DistanceWheelsProps): ReactNode {
  const units = useUnits();
  return (
    <PairedWheels
      value={Math.round(convertMetersToTenths(meters, units))}
      minValue={Math.ceil(convertMetersToTenths(minMeters, units))}
      maxValue={Math.floor(convertMetersToTenths(maxMeters, units))}
      base={10}
      major={{
        label: units === 'km' ? 'Kilometres' : 'Miles',
        formatOption: String,
      }}
      minor={{label: 'Tenths', formatOption: tenths => `.${tenths} ${units}`}}
      onChange={tenths => onChange(convertTenthsToMeters(tenths, units))}
    />
  );
}

const styles = StyleSheet.create({
  pair: {flex: 1},
  wheel: {flex: 1},
  item: {fontFamily: fonts.semiBold, fontSize: 20, height: 160},
});
