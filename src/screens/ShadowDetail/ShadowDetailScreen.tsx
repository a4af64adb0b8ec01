import type {ReactNode} from 'react';
import {FlatList} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useCardSurface} from '../../components/Card';
import {BackHeader} from '../../components/Headers';
import {describeRun, RunRow} from '../../components/RunRow';
import {Screen, useContentStyle} from '../../components/Screen';
import {Touchable} from '../../components/Touchable';
import {useUnits, useUpdateSettings} from '../../contexts/useSettings';
import {useRacesByShadow, useShadow} from '../../contexts/useShadows';
import {useToday} from '../../contexts/useToday';
import {formatDay} from '../../domain/formatDate';
import {getRunDate} from '../../domain/localDate';
import type {RunSummary} from '../../domain/models';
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
    heading: run.name,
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

export function ShadowDetailScreen({
  navigation,
  route,
}: ScreenProps<'ShadowDetail'>): ReactNode {
  const {shadowId} = route.params;
  const contentStyle = useContentStyle('footer');
  const updateSettings = useUpdateSettings();
  const shadow = useShadow(shadowId);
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
      footer={<Button label="Race this Shadow" onPress={selectShadow} />}>
      <FlatList
        contentContainerStyle={contentStyle}
        data={races}
        initialNumToRender={4}
        renderItem={({item}) => <RaceCard run={item} />}
        ListHeaderComponent={<ShadowOverview shadow={shadow} races={races} />}
        ListEmptyComponent={
          <Banner
            tone="info"
            icon="flag-checkered"
            title="No races to show"
            message="Race this Shadow and your results appear here."
          />
        }
      />
    </Screen>
  );
}
