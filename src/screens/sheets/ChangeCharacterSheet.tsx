import {useState, type ReactNode} from 'react';
import {CharacterGrid} from '../../components/CharacterGrid';
import {SaveErrorBanner} from '../../components/SaveErrorBanner';
import {Sheet} from '../../components/Sheet';
import {useTasks} from '../../contexts/TasksContext';
import {useShadow} from '../../contexts/useShadows';
import type {Character} from '../../domain/models';
import type {ScreenProps} from '../../navigation/types';

export function ChangeCharacterSheet({
  route,
}: ScreenProps<'ChangeCharacter'>): ReactNode {
  const {shadowId} = route.params;
  const {repository} = useTasks();
  const shadow = useShadow(shadowId);
  const [hasFailed, setHasFailed] = useState(false);

  function saveCharacter(character: Character): void {
    setHasFailed(false);
    repository
      .updateShadow(shadowId, {character})
      .catch(() => setHasFailed(true));
  }

  return (
    <Sheet title="Character" closeLabel="Done">
      {hasFailed && <SaveErrorBanner />}
      {shadow && (
        <CharacterGrid value={shadow.character} onChange={saveCharacter} />
      )}
    </Sheet>
  );
}
