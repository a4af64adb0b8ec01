import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {SectionHeader, TitleHeader} from '../../components/Headers';
import {IconButton} from '../../components/IconButton';
import {Screen, ScrollScreen} from '../../components/Screen';
import {useContentStyle} from '../../components/screenLayout';
import {SegmentedControl} from '../../components/SegmentedControl';
import {UnreadableRecordsBanner} from '../../components/StorageNotices';
import {useRepositoryState} from '../../contexts/useTaskState';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {layout} from '../../theme/layout';
import {MonthCalendar} from './MonthCalendar';
import {PersonalBests} from './PersonalBests';
import {RunList} from './RunList';

const VIEW_OPTIONS = [
  {value: 'runs', label: 'Runs'},
  {value: 'progress', label: 'Progress'},
];

function ProgressView(): ReactNode {
  return (
    <ScrollView contentContainerStyle={useContentStyle('tabBar')}>
      <MonthCalendar />
      <SectionHeader title="Personal bests" />
      <PersonalBests />
    </ScrollView>
  );
}

export function HistoryScreen(): ReactNode {
  const navigation = useRootNavigation();
  const [view, setView] = useState('runs');
  const isEmpty = useRepositoryState(
    state => state.runs.length === 0 && !state.isLoadingRuns,
  );

  const header = (
    <TitleHeader title="History">
      <IconButton
        isRaised
        icon="tray-arrow-down"
        label="Import runs"
        onPress={() => navigation.navigate('Import')}
      />
    </TitleHeader>
  );

  if (isEmpty) {
    return (
      <ScrollScreen hasTabBar header={header}>
        <UnreadableRecordsBanner />
        <EmptyState
          illustration="route"
          title="No runs yet"
          message="Every run you record or import shows up here.">
          <Button
            label="Record a run"
            onPress={() => navigation.navigate('Tabs', {screen: 'Run'})}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={
        <>
          {header}
          <View style={styles.views}>
            <SegmentedControl
              label="History view"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
            />
          </View>
        </>
      }>
      {view === 'runs' ? <RunList /> : <ProgressView />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: {paddingHorizontal: layout.margin, paddingTop: 8, paddingBottom: 2},
});
