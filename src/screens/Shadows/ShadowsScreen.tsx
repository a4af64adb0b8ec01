import type {ReactNode} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TitleHeader} from '../../components/Headers';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useContentStyle} from '../../components/screenLayout';
import {useRacesByShadow, useShadows} from '../../contexts/useShadows';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {ShadowCard} from './ShadowCard';

function NoShadows(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <EmptyState
      illustration="shadow"
      title="No Shadows yet"
      message="Open a run in History to turn it into a Shadow you can race.">
      <Button
        label="Go to History"
        onPress={() => navigation.navigate('Tabs', {screen: 'History'})}
      />
      <Button
        variant="text"
        label="Or race a steady pace"
        onPress={() => navigation.navigate('CreatePaceShadow')}
      />
    </EmptyState>
  );
}

export function ShadowsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const contentStyle = useContentStyle('tabBar');
  const shadows = useShadows();
  const racesByShadow = useRacesByShadow();

  return (
    <Screen
      header={
        <TitleHeader title="Shadows">
          <IconButton
            isRaised
            icon="plus"
            label="New Shadow"
            onPress={() => navigation.navigate('NewShadow')}
          />
        </TitleHeader>
      }>
      <FlatList
        contentContainerStyle={contentStyle}
        data={shadows}
        initialNumToRender={5}
        renderItem={({item}) => (
          <ShadowCard shadow={item} races={racesByShadow.get(item.id)} />
        )}
        ListEmptyComponent={<NoShadows />}
      />
    </Screen>
  );
}
