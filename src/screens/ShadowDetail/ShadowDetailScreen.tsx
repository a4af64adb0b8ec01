import type {ReactNode} from 'react';
import {FlatList} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {BackHeader} from '../../components/Headers';
import {ActionRow, ListGroup} from '../../components/ListRows';
import {RunButton} from '../../components/RunButton';
import {Screen} from '../../components/Screen';
import {useContentStyle} from '../../components/screenLayout';
import {useDeletion} from '../../contexts/useDeletion';
import {useUpdateSettings} from '../../contexts/useSettings';
import {
  useRacesByShadow,
  useShadow,
  useShadowRecord,
} from '../../contexts/useShadows';
import {useToday} from '../../contexts/useToday';
import {formatTimeGain} from '../../domain/format';
import {formatDay} from '../../domain/formatDate';
import {getRunDate} from '../../domain/localDate';
import type {RunSummary} from '../../domain/models';
import type {ScreenProps} from '../../navigation/types';
import {useCloseWhenDeleted} from '../../navigation/useCloseWhenDeleted';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {ShadowOverview} from './ShadowOverview';

function RaceCard({run}: {run: RunSummary}): ReactNode {
  const navigation = useRootNavigation();
  return (
    <RunButton
      run={run}
      dayText={formatDay(getRunDate(run), useToday())}
      heading={run.comparison && formatTimeGain(run.comparison.gainedSeconds)}
      onPress={() => navigation.navigate('Result', {runId: run.id})}
    />
  );
}

export function ShadowDetailScreen({
  navigation,
  route,
}: ScreenProps<'ShadowDetail'>): ReactNode {
  const {shadowId} = route.params;
  const contentStyle = useContentStyle('footer');
  const updateSettings = useUpdateSettings();
  const shadow = useShadow(shadowId);
  const loadedShadow = useShadowRecord(shadowId);
  const races = useRacesByShadow().get(shadowId) ?? [];
  const {deleteShadow} = useDeletion();
  useCloseWhenDeleted(!shadow);

  function selectShadow(): void {
    updateSettings({selectedShadowId: shadowId});
    navigation.popTo('Tabs', {screen: 'Run'});
  }

  if (!shadow) {
    return <Screen />;
  }
  return (
    <Screen
      header={<BackHeader title="Shadow" />}
      footer={
        <Button
          label="Race this Shadow"
          isDisabled={loadedShadow.status === 'unreadable'}
          onPress={selectShadow}
        />
      }>
      <FlatList
        contentContainerStyle={contentStyle}
        data={races}
        initialNumToRender={4}
        renderItem={({item}) => <RaceCard run={item} />}
        ListHeaderComponent={
          <ShadowOverview
            shadow={shadow}
            loadedShadow={loadedShadow}
            races={races}
          />
        }
        ListFooterComponent={
          <ListGroup>
            <ActionRow
              isDestructive
              icon="trash-can"
              title="Delete Shadow"
              onPress={() => deleteShadow(shadow)}
            />
          </ListGroup>
        }
        ListEmptyComponent={
          <Banner
            tone="info"
            icon="flag-checkered"
            title="No races to show"
            message="Your results will appear here."
          />
        }
      />
    </Screen>
  );
}
