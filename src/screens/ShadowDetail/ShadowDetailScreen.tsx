import type {ReactNode} from 'react';
import {FlatList} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useCardSurface} from '../../components/Card';
import {BackHeader} from '../../components/Headers';
import {ActionRow, ListGroup} from '../../components/ListRows';
import {describeRun, RunRow} from '../../components/RunRow';
import {Screen, useContentStyle} from '../../components/Screen';
import {Touchable} from '../../components/Touchable';
import {useDeletion} from '../../contexts/useDeletion';
import {useUnits, useUpdateSettings} from '../../contexts/useSettings';
import {
  useRacesByShadow,
  useShadow,
  useShadowRecord,
} from '../../contexts/useShadows';
import {useToday} from '../../contexts/useToday';
import {formatTimeGain} from '../../domain/format';
import {formatDay} from '../../domain/formatDate';
import {getRunDate} from '../../domain/localDate';
import type {RunSummary, ShadowSummary} from '../../domain/models';
import type {ScreenProps} from '../../navigation/types';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {ShadowOverview} from './ShadowOverview';

function RaceCard({run}: {run: RunSummary}): ReactNode {
  const navigation = useRootNavigation();
  const surface = useCardSurface();
  const units = useUnits();
  const row = {
    run,
    dayText: formatDay(getRunDate(run), useToday()),
    heading: run.comparison && formatTimeGain(run.comparison.gainedSeconds),
  };
  return (
    <Touchable
      aria-label={describeRun(row, units)}
      onPress={() => navigation.navigate('Result', {runId: run.id})}
      style={surface}>
      <RunRow {...row} />
    </Touchable>
  );
}

function DeleteRow({shadow}: {shadow: ShadowSummary}): ReactNode {
  const navigation = useRootNavigation();
  const {deleteShadow} = useDeletion();

  async function deleteAndClose(): Promise<void> {
    if (await deleteShadow(shadow)) {
      navigation.goBack();
    }
  }

  return (
    <ListGroup>
      <ActionRow
        isDestructive
        icon="trash-can"
        title="Delete Shadow"
        onPress={deleteAndClose}
      />
    </ListGroup>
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

  function selectShadow(): void {
    updateSettings({selectedShadowId: shadowId});
    navigation.popTo('Tabs', {screen: 'Run'});
  }

  // The Shadow is gone while this screen closes after a deletion.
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
        ListFooterComponent={<DeleteRow shadow={shadow} />}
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
