import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {SAVE_ERROR_MESSAGE, showErrorToast} from '../../components/Toasts';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useTasks} from '../../contexts/TasksContext';
import {layout} from '../../theme/layout';
import {useTheme} from '../../theme/useTheme';

export function ExportButton({runId}: {runId: string}): ReactNode {
  const {colors} = useTheme();
  const {exportRun} = useTasks();
  const {runAction, isPending} = useAsyncAction(() =>
    exportRun(runId).catch(() =>
      showErrorToast('Couldn’t export', SAVE_ERROR_MESSAGE),
    ),
  );

  return isPending ? (
    <ActivityIndicator
      accessible
      accessibilityLabel="Exporting"
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon="export-variant" label="Export GPX" onPress={runAction} />
  );
}

const styles = StyleSheet.create({
  spinner: {width: layout.touchTarget},
});
