import {useState, type ReactNode} from 'react';
import {Button} from '../../components/Button';
import {EMPTY_SHADOW_NAME_ERROR, NameField} from '../../components/NameField';
import {SaveErrorBanner} from '../../components/SaveErrorBanner';
import {Sheet} from '../../components/Sheet';
import {useTasks} from '../../contexts/TasksContext';
import {useFormSubmission} from '../../contexts/useFormSubmission';
import {useRun} from '../../contexts/useRuns';
import {useShadow} from '../../contexts/useShadows';
import {normalizeName} from '../../domain/names';
import type {ScreenProps} from '../../navigation/types';
import {useRootNavigation} from '../../navigation/useRootNavigation';

interface RenameSheetProps {
  title: string;
  savedName: string | null;
  placeholder: string;
  /** Shown for an empty name. Without it, the name is optional. */
  emptyNameError?: string;
  saveName(name: string | null): Promise<void>;
}

function RenameSheet({
  title,
  savedName,
  placeholder,
  emptyNameError,
  saveName,
}: RenameSheetProps): ReactNode {
  const navigation = useRootNavigation();
  const [text, setText] = useState(savedName ?? '');
  const name = normalizeName(text);
  const error = name === null ? emptyNameError : undefined;
  const {submitForm, isSaving, hasFailed} = useFormSubmission({
    hasUnsavedText: name !== null && name !== savedName,
    saveForm: () => saveName(name),
    onSaved: navigation.goBack,
  });

  return (
    <Sheet title={title} closeLabel="Cancel">
      <NameField
        autoFocus
        value={text}
        onChange={setText}
        placeholder={placeholder}
        error={error}
        onSubmit={error ? undefined : submitForm}
      />
      {hasFailed && <SaveErrorBanner />}
      <Button
        label="Save"
        isDisabled={error !== undefined}
        isBusy={isSaving}
        onPress={submitForm}
      />
    </Sheet>
  );
}

export function RenameRunSheet({route}: ScreenProps<'RenameRun'>): ReactNode {
  const {runId} = route.params;
  const {repository} = useTasks();
  return (
    <RenameSheet
      title="Name this run"
      savedName={useRun(runId)?.name ?? null}
      placeholder="Morning run"
      saveName={name => repository.renameRun(runId, name)}
    />
  );
}

export function RenameShadowSheet({
  route,
}: ScreenProps<'RenameShadow'>): ReactNode {
  const {shadowId} = route.params;
  const {repository} = useTasks();
  return (
    <RenameSheet
      title="Rename Shadow"
      savedName={useShadow(shadowId)?.name ?? null}
      placeholder="Shadow name"
      emptyNameError={EMPTY_SHADOW_NAME_ERROR}
      saveName={name =>
        repository.updateShadow(shadowId, name === null ? {} : {name})
      }
    />
  );
}
