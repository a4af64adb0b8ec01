import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/useTheme';

interface ProgressBarProps {
  label: string;
  fraction: number;
}

export function ProgressBar({label, fraction}: ProgressBarProps): ReactNode {
  const {colors} = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.track}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors.runner},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: 4},
});
