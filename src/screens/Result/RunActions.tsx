import {useState, type ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ActionRow, ListGroup} from '../../components/ListRows';
import {SAVE_ERROR_MESSAGE, showErrorToast} from '../../components/Toasts';
import {useTasks} from '../../contexts/TasksContext';
import {useDeletion} from '../../contexts/useDeletion';
import type {RunSummary} from '../../domain/models';
import {
  getShadowIneligibility,
  MIN_SHADOW_METERS,
  MIN_SHADOW_SECONDS,
} from '../../domain/shadows';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';

const INELIGIBILITY_REASONS = {
  distance: `Run at least ${MIN_SHADOW_METERS} m`,
  duration: `Run for at least ${MIN_SHADOW_SECONDS} s`,
};

interface RunProps {
  run: RunSummary;
}

export function ExportButton({run}: RunProps): ReactNode {
  const {colors} = useTheme();
  const {exportRun} = useTasks();
  const [isBusy, setIsBusy] = useState(false);

  async function shareRun(): Promise<void> {
    setIsBusy(true);
    await exportRun(run.id).catch(() =>
      showErrorToast('Couldn’t export', SAVE_ERROR_MESSAGE),
    );
    setIsBusy(false);
  }

  return isBusy ? (
    <ActivityIndicator
      accessible
      accessibilityLabel="Exporting"
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon="export-variant" label="Export GPX" onPress={shareRun} />
  );
}

export function CreateShadowButton({
  run,
  isPrimary,
  isUnreadable,
}: RunProps & {isPrimary: boolean; isUnreadable: boolean}): ReactNode {
  const navigation = useRootNavigation();
  const ineligibility = getShadowIneligibility(run);
  const minimumReason = ineligibility && INELIGIBILITY_REASONS[ineligibility];
  const reason = isUnreadable
    ? 'This run’s recording can’t be read'
    : minimumReason;
  return (
    <>
      {reason && (
        <AppText variant="captionStrong" color="secondaryText" align="center">
          {reason}
        </AppText>
      )}
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label="Create Shadow from this run"
        isDisabled={reason !== null}
        onPress={() => navigation.navigate('CreateShadow', {runId: run.id})}
      />
    </>
  );
}

export function RunActionList({run}: RunProps): ReactNode {
  const navigation = useRootNavigation();
  const {deleteRun} = useDeletion();

  async function deleteAndClose(): Promise<void> {
    if (await deleteRun(run.id)) {
      navigation.goBack();
    }
  }

  return (
    <ListGroup>
      <ActionRow
        icon="pencil"
        title={run.name === null ? 'Name this run' : 'Rename run'}
        onPress={() => navigation.navigate('RenameRun', {runId: run.id})}
      />
      <ActionRow
        isDestructive
        icon="trash-can"
        title="Delete run"
        onPress={deleteAndClose}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  spinner: {width: layout.touchTarget},
});
