import type {ReactNode} from 'react';
import {ActionRow, ListGroup} from '../../components/ListRows';
import {Sheet} from '../../components/Sheet';
import type {ScreenProps} from '../../navigation/types';

export function NewShadowSheet({
  navigation,
}: ScreenProps<'NewShadow'>): ReactNode {
  return (
    <Sheet title="New Shadow" closeLabel="Cancel">
      <ListGroup>
        <ActionRow
          icon="history"
          title="From one of your runs"
          detail="Open a run in History, then create its Shadow."
          onPress={() => navigation.popTo('Tabs', {screen: 'History'})}
        />
        <ActionRow
          icon="metronome"
          title="From a steady pace"
          detail="Choose a distance and a time to beat."
          onPress={() => navigation.replace('CreatePaceShadow')}
        />
      </ListGroup>
    </Sheet>
  );
}
