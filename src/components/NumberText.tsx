import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {UNKNOWN_TIME} from '../domain/format';
import type {ColorName} from '../theme/colors';
import {AppText} from './AppText';

const MIN_UNIT_SIZE = 13;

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

const styles = StyleSheet.create({
  // Without spacing, the font joins two hyphens into one bar.
  unknown: {letterSpacing: 0.6},
  unit: {letterSpacing: 0},
});
