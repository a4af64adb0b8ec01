import {format} from 'date-fns';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {Circle} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/Headers';
import {useChartTheme} from '../../components/useChartTheme';
import {useMeasuredSize} from '../../components/useMeasuredSize';
import {useUnits} from '../../contexts/useSettings';
import {getRaceTrend} from '../../domain/analysis/shadowHistory';
import {formatSigned, formatTimeDifference} from '../../domain/format';
import {getRunDate} from '../../domain/localDate';
import type {RunSummary} from '../../domain/models';
import {METERS_PER_UNIT, UNIT_NAMES} from '../../domain/units';
import {useTheme} from '../../theme/useTheme';

const CHART_HEIGHT = 140;
/** Keeps the axis at whole seconds when all races are close. */
const MIN_AXIS_SECONDS = 2;

function formatRaceDay(races: RunSummary[], runId: string): string {
  const race = races.find(candidate => candidate.id === runId);
  return race ? format(getRunDate(race), 'd MMM') : '';
}

export function TrendChart({races}: {races: RunSummary[]}): ReactNode {
  const {colors} = useTheme();
  const chartTheme = useChartTheme();
  const units = useUnits();
  const {width, onLayout} = useMeasuredSize();
  const data = getRaceTrend(races).map(
    ({runId, outcome, gainedSecondsPerKm}, index) => ({
      index,
      dayText: formatRaceDay(races, runId),
      isWin: outcome === 'win',
      gainedSeconds:
        (gainedSecondsPerKm * METERS_PER_UNIT[units]) / METERS_PER_UNIT.km,
    }),
  );
  if (data.length < 2) {
    return null;
  }

  const gains = data.map(point => point.gainedSeconds);
  const change = Math.round(gains[gains.length - 1] - gains[0]);
  const changeText =
    change === 0
      ? 'Holding steady'
      : `${formatTimeDifference(change)}/${units} ${change > 0 ? 'faster' : 'slower'} since ${data[0].dayText}`;

  return (
    <Card style={styles.card}>
      <SectionHeader title="Trend" detail={changeText} />
      <View onLayout={onLayout} style={styles.chart}>
        {width > 0 && (
          <LineChart
            accessibilityLabel={`Seconds gained per ${units} in each race: ${gains.map(formatSigned).join(', ')}`}
            data={data}
            xKey="index"
            series={[{yKey: 'gainedSeconds', strokeWidth: 2.5}]}
            width={width}
            height={CHART_HEIGHT}
            theme={chartTheme}
            curve="monotone"
            yDomain={{
              min: Math.min(-MIN_AXIS_SECONDS, ...gains),
              max: Math.max(MIN_AXIS_SECONDS, ...gains),
              nice: true,
            }}
            referenceLines={[
              {
                y: 0,
                color: colors.shadow,
                strokeWidth: 1.5,
                strokeDasharray: [4, 4],
              },
            ]}
            labelStrategy="skip"
            formatXLabel={(_, index) => data[index].dayText}
            formatYLabel={seconds => `${Math.abs(seconds)} s`}
            renderDot={({dataIndex, x, y}) => (
              <Circle
                cx={x}
                cy={y}
                r={5.5}
                fill={data[dataIndex].isWin ? colors.win : colors.loss}
                stroke={colors.card}
                strokeWidth={2}
              />
            )}
          />
        )}
      </View>
      <AppText variant="caption" color="secondaryText">
        {`Per ${UNIT_NAMES[units]}. Above the line, you were faster.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0},
  chart: {height: CHART_HEIGHT, marginHorizontal: -10},
});
