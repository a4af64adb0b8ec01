import {useMemo} from 'react';
import type {CartesianChartTheme} from 'react-native-chart-kit/v2';
import {fonts} from '../theme/typography';
import {useTheme} from '../theme/useTheme';

/** The chart-kit theme for a chart on a card. */
export function useChartTheme(): CartesianChartTheme {
  const {colors} = useTheme();
  return useMemo(
    () => ({
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.divider,
      axis: colors.divider,
      text: colors.text,
      mutedText: colors.secondaryText,
      series: [colors.runner],
      typography: {fontFamily: fonts.medium, axisLabelSize: 12},
    }),
    [colors],
  );
}
