import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Metric} from '../../components/Metric';
import {Row} from '../../components/Row';
import {useIsCompactWindow} from '../../components/screenLayout';
import {useRuns} from '../../contexts/useRuns';
import {useUnits} from '../../contexts/useSettings';
import {useToday} from '../../contexts/useToday';
import {useWeekSummary} from '../../contexts/useWeekSummary';
import {getWeeklyStreak} from '../../domain/analysis/calendar';
import {formatDistance} from '../../domain/format';

export function WeekCards(): ReactNode {
  const isCompact = useIsCompactWindow();
  const runs = useRuns();
  const today = useToday();
  const units = useUnits();
  const week = useWeekSummary();
  const streak = useMemo(() => getWeeklyStreak(runs, today), [runs, today]);

  const metrics = [
    {
      label: 'This week',
      value: formatDistance(week.distanceMeters, units, 1),
      unit: units,
    },
    {
      label: 'Streak',
      value: String(streak),
      unit: streak === 1 ? 'week' : 'weeks',
    },
  ];

  return (
    <Row>
      {metrics.map(metric => (
        <Card
          key={metric.label}
          style={[styles.card, isCompact && styles.compactCard]}>
          <Metric {...metric} size={isCompact ? 20 : 26} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, paddingVertical: 10},
  compactCard: {paddingVertical: 5},
});
