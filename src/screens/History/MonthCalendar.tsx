import type {UTCDate} from '@date-fns/utc';
import {
  addMonths,
  format,
  isAfter,
  isBefore,
  isSameDay,
  isSameMonth,
  startOfMonth,
} from 'date-fns';
import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Fill, Row} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import {useRuns} from '../../contexts/useRuns';
import {useUnits} from '../../contexts/useSettings';
import {useToday} from '../../contexts/useToday';
import {
  getMonthGrid,
  groupRunsByMonth,
  type CalendarDay,
} from '../../domain/analysis/calendar';
import {formatDistanceWithUnit} from '../../domain/format';
import {WEEKDAY_NAMES} from '../../domain/formatDate';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import type {ColorName} from '../../theme/colors';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';
import {formatTotals} from './formatTotals';

const LONG_DAY_METERS = 10_000;

function getDayColors(
  day: CalendarDay,
  today: Date,
): {fill: ColorName; text: ColorName} {
  if (day.distanceMeters >= LONG_DAY_METERS) {
    return {fill: 'primary', text: 'onPrimary'};
  }
  if (day.runIds.length > 0) {
    return {fill: 'activeDay', text: 'onFill'};
  }
  return {
    fill: isAfter(day.date, today) ? 'card' : 'tint',
    text: 'secondaryText',
  };
}

function DayCell({day, today}: {day: CalendarDay; today: Date}): ReactNode {
  const navigation = useRootNavigation();
  const {colors} = useTheme();
  const units = useUnits();
  const hasRun = day.runIds.length > 0;
  const {fill, text} = getDayColors(day, today);
  const backgroundColor = colors[fill];
  const borderColor = isSameDay(day.date, today)
    ? colors.band20
    : backgroundColor;
  const dayText = format(day.date, 'd MMMM');

  function openRuns(): void {
    if (day.runIds.length === 1) {
      navigation.navigate('Result', {runId: day.runIds[0]});
    } else {
      navigation.navigate('DayRuns', {dayText, runIds: day.runIds});
    }
  }

  const tile = (
    <View style={[styles.tile, {backgroundColor, borderColor}]}>
      <AppText variant="captionStrong" color={text} maxFontSizeMultiplier={1.2}>
        {format(day.date, 'd')}
      </AppText>
      {hasRun && <View style={[styles.dot, {backgroundColor: colors[text]}]} />}
    </View>
  );

  return hasRun ? (
    <Touchable
      aria-label={`${dayText}: ${formatDistanceWithUnit(day.distanceMeters, units)}`}
      onPress={openRuns}
      style={styles.cell}>
      {tile}
    </Touchable>
  ) : (
    <View aria-hidden style={styles.cell}>
      {tile}
    </View>
  );
}

export function MonthCalendar(): ReactNode {
  const runs = useRuns();
  const today = useToday();
  const units = useUnits();
  const [monthOffset, setMonthOffset] = useState(0);
  const groups = useMemo(() => groupRunsByMonth(runs), [runs]);
  const month = addMonths<UTCDate>(startOfMonth(today), monthOffset);
  const group = groups.find(candidate => isSameMonth(candidate.month, month));
  // A run can be dated in the future, for example by a wrong watch clock.
  const hasEarlierMonth =
    monthOffset > 0 || groups.some(other => isBefore(other.month, month));
  const hasLaterMonth =
    monthOffset < 0 || groups.some(other => isAfter(other.month, month));

  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={!hasEarlierMonth}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Fill accessible role="heading">
          <AppText variant="strong" align="center">
            {format(month, 'MMMM yyyy')}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {group ? formatTotals(group, units) : 'No runs'}
          </AppText>
        </Fill>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={!hasLaterMonth}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {WEEKDAY_NAMES.map(name => (
          <Fill key={name}>
            <AppText variant="small" color="secondaryText" align="center">
              {name[0]}
            </AppText>
          </Fill>
        ))}
      </Row>
      {getMonthGrid(month, group?.runs ?? []).map((week, weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {week.map((day, dayIndex) =>
            day ? (
              <DayCell key={dayIndex} day={day} today={today} />
            ) : (
              <View key={dayIndex} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 12, paddingTop: 10},
  weekdays: {paddingTop: 8, paddingBottom: 2},
  cell: {flex: 1, height: layout.touchTarget, padding: 2.5},
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
  },
  dot: {position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: 2},
});
