import {useEffect, type ReactNode} from 'react';
import {useTasks} from '../contexts/TasksContext';
import {useRepositoryState} from '../contexts/useTaskState';
import {formatCount} from '../domain/format';
import {AsyncButton} from './AsyncButton';
import {Banner} from './Banner';
import {showErrorToast, showSaveError, showSuccessToast} from './Toasts';

/** Shown while the final write of a run has failed. */
export function UnsavedRunBanner(): ReactNode {
  const {repository} = useTasks();
  const hasUnsavedRun = useRepositoryState(
    state => state.unsavedRunIds.length > 0,
  );

  async function retrySave(): Promise<void> {
    await repository
      .retryUnsavedRuns()
      .then(() => showSuccessToast('Run saved'), showSaveError);
  }

  return (
    hasUnsavedRun && (
      <Banner
        tone="warning"
        icon="content-save-alert"
        title="Run not saved yet"
        message="Free up space on your iPhone, and keep Yesterpace open until it saves."
        trailing={
          <AsyncButton variant="text" label="Retry" onPress={retrySave} />
        }
      />
    )
  );
}

/** Reports records that are unreadable at launch. Screens report later ones. */
export function useUnreadableRecordsToast(): void {
  const {repository} = useTasks();
  const isLoadingRuns = useRepositoryState(state => state.isLoadingRuns);
  useEffect(() => {
    if (
      !isLoadingRuns &&
      repository.store.getState().unreadableRecordCount > 0
    ) {
      showErrorToast('Some saved data is damaged');
    }
  }, [isLoadingRuns, repository]);
}

export function UnreadableRecordsBanner(): ReactNode {
  const recordCount = useRepositoryState(state => state.unreadableRecordCount);
  return (
    recordCount > 0 && (
      <Banner
        tone="warning"
        icon="file-alert"
        title={`${formatCount(recordCount, 'saved item')} couldn’t be read`}
        message="Everything else is still here."
      />
    )
  );
}
