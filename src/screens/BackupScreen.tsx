import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {Banner} from '../components/Banner';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {BackHeader} from '../components/Headers';
import {ScrollScreen} from '../components/Screen';
import {TransferCard} from '../components/TransferCard';
import {useTasks} from '../contexts/TasksContext';
import {useTransferScreen} from '../contexts/useTransferScreen';
import {formatCount} from '../domain/format';
import type {BackupState} from '../tasks/types';

function describeCounts(counts: {
  runCount: number;
  shadowCount: number;
}): string {
  return `${formatCount(counts.runCount, 'run')} and ${formatCount(counts.shadowCount, 'Shadow')}`;
}

function BackupStatus({state}: {state: BackupState}): ReactNode {
  switch (state.phase) {
    case 'idle':
      return null;
    case 'writing':
      return (
        <TransferCard title="Backing up" fraction={state.progressFraction} />
      );
    case 'restoring':
      return (
        <TransferCard title="Restoring" fraction={state.progressFraction} />
      );
    case 'failed':
      return (
        <Banner
          isAnnounced
          tone="warning"
          icon="alert"
          title="That didn’t work"
          message={state.message}
        />
      );
    case 'written':
      return state.skippedCount === 0 ? (
        <Banner
          isAnnounced
          tone="success"
          icon="check-circle"
          title="Backup created"
          message={`It holds ${describeCounts(state)}.`}
        />
      ) : (
        <Banner
          isAnnounced
          tone="warning"
          icon="file-alert"
          title="Backup created"
          message={`It holds ${describeCounts(state)}. ${formatCount(state.skippedCount, 'item')} couldn’t be read.`}
        />
      );
    case 'restored':
      return (
        <Banner
          isAnnounced
          tone="success"
          icon="check-circle"
          title="Backup restored"
          message={
            state.runCount + state.shadowCount === 0
              ? 'Every run and Shadow in it was already here.'
              : `Added or updated ${describeCounts(state)}.`
          }
        />
      );
  }
}

export function BackupScreen(): ReactNode {
  const {backup} = useTasks();
  const state = useStore(backup.store);
  const isRunning = state.phase === 'writing' || state.phase === 'restoring';

  useTransferScreen({...backup, isRunning});

  return (
    <ScrollScreen
      header={<BackHeader title="Back up and restore" />}
      footer={
        <>
          <BackupStatus state={state} />
          {isRunning ? (
            <Button
              variant="secondary"
              label="Cancel"
              onPress={backup.cancelTransfer}
            />
          ) : (
            <>
              <Button label="Back up now" onPress={backup.createBackup} />
              <Button
                variant="secondary"
                label="Restore from a backup"
                onPress={backup.restoreBackup}
              />
            </>
          )}
        </>
      }>
      <EmptyState
        illustration="backup"
        title="Take it all with you"
        message="Your runs live only on this iPhone. One file holds every run, Shadow and setting. Restoring keeps all that is already here."
      />
    </ScrollScreen>
  );
}
