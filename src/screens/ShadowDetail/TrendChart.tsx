import {format} from 'date-fns';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ComparisonChart} from '../../components/ComparisonChart';
import {SectionHeader} from '../../components/Headers';
import {useUnits} from '../../contexts/useSettings';
import {getRaceTrend} from '../../domain/analysis/shadowHistory';
import {formatSigned, formatTimeDifference} from '../../domain/format';
import {getRunDate} from '../../domain/localDate';
import type {RunSummary} from '../../domain/models';
import {METERS_PER_UNIT, UNIT_NAMES} from '../../domain/units';

/** Keeps the axis at whole seconds when all races are close. */
const MIN_AXIS_SECONDS = 2;

function formatRaceDay(races: RunSummary[], runId: string): string {
  const race = races.find(candidate => candidate.id === runId);
  return race ? format(getRunDate(race), 'd MMM') : '';
}

export function TrendChart({races}: {races: RunSummary[]}): ReactNode {
  const units = useUnits();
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
      <ComparisonChart
        accessibilityLabel={`Seconds gained per ${units} in each race: ${gains.map(formatSigned).join(', ')}`}
        data={data}
        xKey="index"
        yKey="gainedSeconds"
        yDomain={{
          min: Math.min(-MIN_AXIS_SECONDS, ...gains),
          max: Math.max(MIN_AXIS_SECONDS, ...gains),
          nice: true,
        }}
        labelStrategy="skip"
        formatXLabel={(_, index) => data[index].dayText}
        formatYLabel={seconds => `${Math.abs(seconds)} s`}
        getDotColor={point => (point.isWin ? 'win' : 'loss')}
      />
      <AppText variant="caption" color="secondaryText">
        {`Per ${UNIT_NAMES[units]}. Above the line, you were faster.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0},
});
