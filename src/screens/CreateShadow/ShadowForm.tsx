import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {Button} from '../../components/Button';
import {CharacterGrid} from '../../components/CharacterGrid';
import {GroupLabel, TitleHeader} from '../../components/Headers';
import {EMPTY_SHADOW_NAME_ERROR, NameField} from '../../components/NameField';
import {SaveErrorBanner} from '../../components/SaveErrorBanner';
import {ScrollScreen} from '../../components/Screen';
import {useServices} from '../../contexts/ServicesContext';
import {useTasks} from '../../contexts/TasksContext';
import {useFormSubmission} from '../../contexts/useFormSubmission';
import type {Character, ShadowRecord} from '../../domain/models';
import {normalizeName} from '../../domain/names';
import type {ShadowIdentity} from '../../domain/shadows';
import {useRootNavigation} from '../../navigation/useRootNavigation';

interface ShadowFormProps extends PropsWithChildren {
  title: string;
  /** The name until the runner edits the field. */
  defaultName: string;
  /** Null while the source of the Shadow is missing or invalid. */
  createShadow: ((identity: ShadowIdentity) => ShadowRecord) | null;
}

/** Name and character. `children` show where the Shadow's track comes from. */
export function ShadowForm({
  title,
  defaultName,
  createShadow,
  children,
}: ShadowFormProps): ReactNode {
  const navigation = useRootNavigation();
  const {clock, createId} = useServices();
  const {repository} = useTasks();
  const [editedText, setEditedText] = useState<string | null>(null);
  const [character, setCharacter] = useState<Character>('coach');
  const text = editedText ?? defaultName;
  const name = normalizeName(text);

  const {submitForm, isSaving, hasFailed} = useFormSubmission({
    hasUnsavedText: name !== null && name !== defaultName,
    async saveForm() {
      if (name !== null && createShadow) {
        const createdAt = new Date(clock.getWallTimeMs()).toISOString();
        await repository.addShadow(
          createShadow({id: createId(), name, character, createdAt}),
        );
      }
    },
    onSaved: () => navigation.popTo('Tabs', {screen: 'Shadows'}),
  });

  return (
    <ScrollScreen
      avoidsKeyboard
      header={
        <TitleHeader title={title}>
          <Button variant="text" label="Cancel" onPress={navigation.goBack} />
        </TitleHeader>
      }
      footer={
        <>
          {hasFailed && <SaveErrorBanner />}
          <Button
            label="Save"
            isDisabled={name === null || !createShadow}
            isBusy={isSaving}
            onPress={submitForm}
          />
        </>
      }>
      {/* The field comes first, so that the keyboard never covers it. */}
      <NameField
        value={text}
        onChange={setEditedText}
        placeholder="Shadow name"
        error={name === null ? EMPTY_SHADOW_NAME_ERROR : undefined}
      />
      {children}
      <GroupLabel>Character</GroupLabel>
      <CharacterGrid value={character} onChange={setCharacter} />
    </ScrollScreen>
  );
}
