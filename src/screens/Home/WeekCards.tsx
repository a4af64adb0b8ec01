import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Metric} from '../../components/Metric';
import {Row} from '../../components/Row';
import {useRuns} from '../../contexts/useRuns';
import {useUnits} from '../../contexts/useSettings';
import {useToday} from '../../contexts/useToday';
import {getWeeklyStreak, getWeekSummary} from '../../domain/analysis/calendar';
import {formatDistance} from '../../domain/format';

export function WeekCards(): ReactNode {
  const runs = useRuns();
  const today = useToday();
  const units = useUnits();
  const week = useMemo(() => getWeekSummary(runs, today), [runs, today]);
  const streak = useMemo(() => getWeeklyStreak(runs, today), [runs, today]);

  return (
    <Row>
      <Card style={styles.card}>
        <Metric
          label="This week"
          value={formatDistance(week.distanceMeters, units, 1)}
          unit={units}
          size={26}
        />
      </Card>
      <Card style={styles.card}>
        <Metric
          label="Streak"
          value={String(streak)}
          unit={streak === 1 ? 'week' : 'weeks'}
          size={26}
        />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, paddingVertical: 10},
});
