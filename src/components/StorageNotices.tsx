import {useState, type ReactNode} from 'react';
import {useTasks} from '../contexts/TasksContext';
import {useRepositoryState} from '../contexts/useTaskState';
import {formatCount} from '../domain/format';
import {Banner} from './Banner';
import {Button} from './Button';
import {showSaveError, showSuccessToast} from './Toasts';

/** Shown while the final write of a run has failed. */
export function UnsavedRunBanner(): ReactNode {
  const {repository} = useTasks();
  const hasUnsavedRun = useRepositoryState(
    state => state.unsavedRunIds.length > 0,
  );
  const [isBusy, setIsBusy] = useState(false);

  async function retrySave(): Promise<void> {
    setIsBusy(true);
    await repository
      .retryUnsavedRuns()
      .then(() => showSuccessToast('Run saved'), showSaveError);
    setIsBusy(false);
  }

  return (
    hasUnsavedRun && (
      <Banner
        tone="warning"
        icon="content-save-alert"
        title="Run not saved yet"
        message="Free up space on your iPhone, and keep Yesterpace open until it saves."
        trailing={
          <Button
            variant="text"
            label="Retry"
            isBusy={isBusy}
            onPress={retrySave}
          />
        }
      />
    )
  );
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
