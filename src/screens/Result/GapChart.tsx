import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {Circle} from 'react-native-svg';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/Headers';
import {useChartTheme} from '../../components/useChartTheme';
import {useMeasuredSize} from '../../components/useMeasuredSize';
import {useUnits} from '../../contexts/useSettings';
import {formatDistanceWithUnit} from '../../domain/format';
import type {GapPoint, RaceAnalysis, Units} from '../../domain/models';
import {SIGNAL_RANGE_METERS} from '../../domain/run/signals';
import {useTheme} from '../../theme/useTheme';
import {createGapChartData} from './gapChartData';

const CHART_HEIGHT = 140;

interface Highlight {
  point: GapPoint;
  text: string;
}

function getHighlight(
  {closestPoint, passedAtMeters}: RaceAnalysis,
  units: Units,
): Highlight | null {
  if (passedAtMeters !== null) {
    return {
      point: {runnerMeters: passedAtMeters, gapMeters: 0},
      text: `Passed at ${formatDistanceWithUnit(passedAtMeters, units)}`,
    };
  }
  if (closestPoint === null) {
    return null;
  }
  const meters = Math.round(closestPoint.gapMeters);
  const position = formatDistanceWithUnit(closestPoint.runnerMeters, units);
  return {
    point: closestPoint,
    text:
      meters < 0
        ? `${-meters} m behind at ${position}`
        : `Closest ${Math.abs(meters)} m at ${position}`,
  };
}

export function GapChart({analysis}: {analysis: RaceAnalysis}): ReactNode {
  const {colors} = useTheme();
  const chartTheme = useChartTheme();
  const units = useUnits();
  const {width, onLayout} = useMeasuredSize();
  const highlight = useMemo(
    () => getHighlight(analysis, units),
    [analysis, units],
  );
  const data = useMemo(
    () => createGapChartData(analysis.gapSeries, highlight?.point, units),
    [analysis, highlight, units],
  );
  const gaps = data.map(point => point.gapMeters);

  return (
    <Card style={styles.card}>
      <SectionHeader title="Your lead" detail={highlight?.text} />
      <View onLayout={onLayout} style={styles.chart}>
        {width > 0 && (
          <LineChart
            accessibilityLabel={`Chart of your lead over distance. At most ${Math.round(Math.max(...gaps))} m.`}
            data={data}
            xKey="runnerMeters"
            series={[{yKey: 'gapMeters', strokeWidth: 2.5}]}
            width={width}
            height={CHART_HEIGHT}
            theme={chartTheme}
            curve="monotone"
            area
            areaFill={{fromOpacity: 0.24, toOpacity: 0.06}}
            decimation={false}
            yDomain={{
              min: Math.min(0, ...gaps),
              max: Math.max(SIGNAL_RANGE_METERS, ...gaps),
            }}
            referenceBands={[
              {
                y1: 0,
                y2: SIGNAL_RANGE_METERS,
                color: colors.signalBand,
                opacity: 0.16,
              },
            ]}
            referenceLines={[
              {
                y: 0,
                color: colors.shadow,
                strokeWidth: 1.5,
                strokeDasharray: [4, 4],
              },
            ]}
            labelStrategy="show"
            formatXLabel={(_, index) => data[index].label}
            formatYLabel={meters => `${meters} m`}
            renderDot={({dataIndex, x, y}) =>
              data[dataIndex].isHighlighted && (
                <Circle
                  cx={x}
                  cy={y}
                  r={5.5}
                  fill={colors.shadow}
                  stroke={colors.card}
                  strokeWidth={2}
                />
              )
            }
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: 4},
  chart: {height: CHART_HEIGHT, marginHorizontal: -10},
});
