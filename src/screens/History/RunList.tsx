import {memo, useMemo, type ReactNode} from 'react';
import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';
import {SectionHeader} from '../../components/Headers';
import {describeRun, RunRow} from '../../components/RunRow';
import {useContentStyle} from '../../components/screenLayout';
import {UnreadableRecordsBanner} from '../../components/StorageNotices';
import {SwipeableCard} from '../../components/SwipeableCard';
import {useDeletion} from '../../contexts/useDeletion';
import {useRuns} from '../../contexts/useRuns';
import {useUnits} from '../../contexts/useSettings';
import {useShadow} from '../../contexts/useShadows';
import {useRepositoryState} from '../../contexts/useTaskState';
import {useToday} from '../../contexts/useToday';
import {
  groupRunsByMonth,
  type MonthGroup,
} from '../../domain/analysis/calendar';
import {formatDayInMonth, formatMonth} from '../../domain/formatDate';
import {getRunDate} from '../../domain/localDate';
import type {RunSummary} from '../../domain/models';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';
import {DELETED_SHADOW_NAME} from '../Result/outcomeText';
import {formatTotals} from './formatTotals';
import {WeekCard} from './WeekCard';

const RunCard = memo(function MemoizedRunCard({
  run,
}: {
  run: RunSummary;
}): ReactNode {
  const navigation = useRootNavigation();
  const {deleteRun} = useDeletion();
  const units = useUnits();
  const shadow = useShadow(run.shadowId);
  const shadowText = shadow ? `vs ${shadow.name}` : DELETED_SHADOW_NAME;
  const row = {
    run,
    dayText: formatDayInMonth(getRunDate(run), useToday()),
    heading: run.name ?? (run.outcome === 'free' ? null : shadowText),
  };
  return (
    <SwipeableCard
      label={describeRun(row, units)}
      onPress={() => navigation.navigate('Result', {runId: run.id})}
      onDelete={() => deleteRun(run.id)}>
      <RunRow {...row} />
    </SwipeableCard>
  );
});

function MonthHeader({group}: {group: MonthGroup}): ReactNode {
  return (
    <View style={styles.month}>
      <SectionHeader
        title={formatMonth(group.month, useToday())}
        detail={formatTotals(group, useUnits())}
      />
    </View>
  );
}

export function RunList(): ReactNode {
  const {colors} = useTheme();
  const contentStyle = useContentStyle('tabBar');
  const runs = useRuns();
  const isLoadingRuns = useRepositoryState(state => state.isLoadingRuns);
  const items = useMemo(
    () => groupRunsByMonth(runs).flatMap(group => [group, ...group.runs]),
    [runs],
  );

  return (
    <FlatList
      contentContainerStyle={contentStyle}
      data={items}
      windowSize={7}
      keyExtractor={item =>
        'month' in item ? item.month.toISOString() : item.id
      }
      renderItem={({item}) =>
        'month' in item ? <MonthHeader group={item} /> : <RunCard run={item} />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <UnreadableRecordsBanner />
          <WeekCard />
        </View>
      }
      ListFooterComponent={
        isLoadingRuns ? (
          <ActivityIndicator
            accessible
            accessibilityLabel="Loading older runs"
            color={colors.primary}
          />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: layout.gap},
  month: {paddingTop: 6},
});
