import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  LineChart,
  type CartesianChartTheme,
  type LineChartProps,
} from 'react-native-chart-kit/v2';
import {Circle} from 'react-native-svg';
import type {ColorName, Colors} from '../theme/colors';
import {fonts} from '../theme/typography';
import {useTheme} from '../theme/useTheme';
import {useMeasuredSize} from './useMeasuredSize';

const CHART_HEIGHT = 140;

function createChartTheme(colors: Colors): CartesianChartTheme {
  return {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.divider,
    axis: colors.divider,
    text: colors.text,
    mutedText: colors.secondaryText,
    series: [colors.runner],
    typography: {fontFamily: fonts.medium, axisLabelSize: 12},
  };
}

type ChartPoint = Record<string, unknown>;

interface ComparisonChartProps<Point extends ChartPoint> extends Omit<
  LineChartProps<Point>,
  'width' | 'height' | 'series' | 'yKey'
> {
  yKey: keyof Point & string;
  /** Null for a point without a dot. */
  getDotColor(point: Point): ColorName | null;
}

/** A line chart for a card. Its dashed line at y = 0 is the Shadow. */
export function ComparisonChart<Point extends ChartPoint>({
  yKey,
  getDotColor,
  ...chartProps
}: ComparisonChartProps<Point>): ReactNode {
  const {colors} = useTheme();
  const {width, onLayout} = useMeasuredSize();
  const theme = useMemo(() => createChartTheme(colors), [colors]);

  return (
    <View onLayout={onLayout} style={styles.chart}>
      {width > 0 && (
        <LineChart
          width={width}
          height={CHART_HEIGHT}
          theme={theme}
          curve="monotone"
          series={[{yKey, strokeWidth: 2.5}]}
          referenceLines={[
            {
              y: 0,
              color: colors.shadow,
              strokeWidth: 1.5,
              strokeDasharray: [4, 4],
            },
          ]}
          renderDot={({dataIndex, x, y}) => {
            const color = getDotColor(chartProps.data[dataIndex]);
            return (
              color && (
                <Circle
                  cx={x}
                  cy={y}
                  r={5.5}
                  fill={colors[color]}
                  stroke={colors.card}
                  strokeWidth={2}
                />
              )
            );
          }}
          {...chartProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT, marginHorizontal: -10},
});
