import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {ComparisonChart} from '../../components/ComparisonChart';
import {SectionHeader} from '../../components/Headers';
import {useUnits} from '../../contexts/useSettings';
import {formatDistanceWithUnit} from '../../domain/format';
import type {GapPoint, RaceAnalysis, Units} from '../../domain/models';
import {SIGNAL_RANGE_METERS} from '../../domain/run/signals';
import {useTheme} from '../../theme/useTheme';
import {createGapChartData} from './gapChartData';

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
  const units = useUnits();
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
      <ComparisonChart
        accessibilityLabel={`Chart of your lead over distance. At most ${Math.round(Math.max(...gaps))} m.`}
        data={data}
        xKey="runnerMeters"
        yKey="gapMeters"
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
        labelStrategy="show"
        formatXLabel={(_, index) => data[index].label}
        formatYLabel={meters => `${meters} m`}
        getDotColor={point => (point.isHighlighted ? 'shadow' : null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: 4},
});
