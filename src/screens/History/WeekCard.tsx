import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {NumberText} from '../../components/NumberText';
import {Fill, Row} from '../../components/Row';
import {useUnits} from '../../contexts/useSettings';
import {useWeekSummary} from '../../contexts/useWeekSummary';
import {
  formatCount,
  formatDistance,
  formatDistanceWithUnit,
  formatDuration,
} from '../../domain/format';
import {WEEKDAY_NAMES} from '../../domain/formatDate';
import {useTheme} from '../../theme/useTheme';

const MAX_BAR_HEIGHT = 58;
const MIN_BAR_HEIGHT = 10;
const EMPTY_BAR_HEIGHT = 5;

interface DailyBarsProps {
  dailyMeters: number[];
  todayIndex: number;
}

function DailyBars({dailyMeters, todayIndex}: DailyBarsProps): ReactNode {
  const {colors} = useTheme();
  const units = useUnits();
  const maxMeters = Math.max(...dailyMeters);
  return (
    <Row gap={4}>
      {dailyMeters.map((meters, index) => {
        const isToday = index === todayIndex;
        const bar =
          meters > 0
            ? {
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  (meters / maxMeters) * MAX_BAR_HEIGHT,
                ),
                backgroundColor: isToday ? colors.primary : colors.runner,
              }
            : {height: EMPTY_BAR_HEIGHT, backgroundColor: colors.divider};
        return (
          <View
            key={index}
            accessible
            aria-label={`${WEEKDAY_NAMES[index]}: ${formatDistanceWithUnit(meters, units, 1)}`}
            style={styles.day}>
            <View style={styles.barSlot}>
              <View style={[styles.bar, bar]} />
            </View>
            <AppText variant="small" color={isToday ? 'text' : 'secondaryText'}>
              {WEEKDAY_NAMES[index][0]}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

export function WeekCard(): ReactNode {
  const units = useUnits();
  const week = useWeekSummary();
  const distanceText = formatDistance(week.distanceMeters, units, 1);

  return (
    <Card>
      <Row gap={8}>
        <Fill accessible>
          <AppText variant="label" color="secondaryText">
            This week
          </AppText>
          <NumberText
            value={distanceText}
            unit={units}
            size={distanceText.length > 4 ? 40 : 48}
          />
          <AppText variant="caption" color="secondaryText">
            {week.runCount === 0
              ? 'No runs this week'
              : `${formatCount(week.runCount, 'run')} · ${formatDuration(week.movingSeconds)}`}
          </AppText>
        </Fill>
        <DailyBars
          dailyMeters={week.dailyMeters}
          todayIndex={week.todayIndex}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {width: 18, alignItems: 'center', gap: 4},
  barSlot: {height: MAX_BAR_HEIGHT, justifyContent: 'flex-end'},
  bar: {width: 15, borderRadius: 6},
});
