import {useMemo} from 'react';
import {showErrorToast} from '../components/Toasts';
import type {ShadowSummary} from '../domain/models';
import type {Confirmation} from '../services/types';
import {useTasks} from './TasksContext';
import {useConfirmation} from './useConfirmation';

/** Each method asks for confirmation, and resolves to true when the data was removed. */
export interface Deletion {
  deleteRun(runId: string): Promise<boolean>;
  discardRun(runId: string): Promise<boolean>;
  discardRecoverableRun(): Promise<boolean>;
  deleteShadow(shadow: ShadowSummary): Promise<boolean>;
  deleteAllData(): Promise<boolean>;
}

const DELETE_RUN: Confirmation = {
  title: 'Delete this run?',
  message: 'Shadows made from it stay. This can’t be undone.',
  confirmLabel: 'Delete',
};

const DISCARD_RUN: Confirmation = {
  title: 'Discard this run?',
  message: 'It won’t appear in your history or count as a race.',
  confirmLabel: 'Discard',
};

const DELETE_ALL_DATA: Confirmation = {
  title: 'Delete all data?',
  message:
    'Every run, Shadow and setting is removed from this iPhone. This can’t be undone.',
  confirmLabel: 'Delete all',
};

export function useDeletion(): Deletion {
  const confirmAction = useConfirmation();
  const {repository, recorder, deleteAllData} = useTasks();

  return useMemo(() => {
    async function removeAfterConfirmation(
      confirmation: Confirmation,
      removeData: () => Promise<void>,
    ): Promise<boolean> {
      if (!(await confirmAction(confirmation))) {
        return false;
      }
      try {
        await removeData();
        return true;
      } catch {
        showErrorToast('Couldn’t delete', 'Please try again.');
        return false;
      }
    }

    return {
      deleteRun: runId =>
        removeAfterConfirmation(DELETE_RUN, () => repository.deleteRun(runId)),
      discardRun: runId =>
        removeAfterConfirmation(DISCARD_RUN, () =>
          repository.discardRun(runId),
        ),
      discardRecoverableRun: () =>
        removeAfterConfirmation(DISCARD_RUN, recorder.discardRecoverableRun),
      deleteShadow: shadow =>
        removeAfterConfirmation(
          {
            title: `Delete “${shadow.name}”?`,
            message: 'Your races against it stay in History.',
            confirmLabel: 'Delete',
          },
          () => repository.deleteShadow(shadow.id),
        ),
      deleteAllData: () =>
        removeAfterConfirmation(DELETE_ALL_DATA, deleteAllData),
    };
  }, [confirmAction, repository, recorder, deleteAllData]);
}
