import {createStore} from 'zustand/vanilla';
import {interpolateValue} from '../domain/track';
import {BackupError} from '../formats/backup/BackupError';
import {readBackup} from '../formats/backup/readBackup';
import {getBackupFileName, writeBackup} from '../formats/backup/writeBackup';
import {startTimeSlice} from '../services/runInTimeSlices';
import {ignoreCleanupError} from './ignoreCleanupError';
import type {Clock, Files, PickedFile} from '../services/types';
import type {BackupMethods} from '../storage/createBackupMethods';
import type {Repository} from '../storage/types';
import type {BackupState, BackupTask} from './types';

const PROGRESS_STEP = 0.01;
/** The part of a restore's progress that validation takes. */
const VALIDATION_FRACTION = 0.3;

const MESSAGES = {
  writeFailed:
    'The backup couldn’t be saved. Free up some space on your iPhone and try again.',
  readFailed:
    'This file couldn’t be opened. Check that it has finished downloading and try again.',
  mergeFailed:
    'The restore couldn’t finish. Free up some space on your iPhone, then restore the same file to add the rest.',
  mergeCancelled:
    'The restore was stopped partway. Restore the same file to add the rest.',
};

type ReportProgress = (fraction: number) => Promise<void>;

interface BackupDependencies {
  repository: Repository & BackupMethods;
  files: Files;
  clock: Clock;
}

export function createBackupTask({
  repository,
  files,
  clock,
}: BackupDependencies): BackupTask {
  const store = createStore<BackupState>(() => ({phase: 'idle'}));
  /** Also true while the picker or the share sheet is open. */
  let isRunning = false;
  let isCancelled = false;

  function throwIfCancelled(): void {
    if (isCancelled) {
      throw new Error('cancelTransfer was called');
    }
  }

  /** The result publishes progress, yields, and rejects after a cancel. */
  function startProgress(phase: 'writing' | 'restoring'): ReportProgress {
    let publishedFraction = 0;
    const timeSlice = startTimeSlice(clock);
    store.setState({phase, progressFraction: 0}, true);
    return async progressFraction => {
      const hasAdvanced = progressFraction - publishedFraction >= PROGRESS_STEP;
      if (hasAdvanced) {
        publishedFraction = progressFraction;
        store.setState({phase, progressFraction}, true);
      }
      if (hasAdvanced || timeSlice.isExpired()) {
        await timeSlice.yieldAndRestart();
      }
      throwIfCancelled();
    };
  }

  async function writeAndShareFile(): Promise<BackupState> {
    const onProgress = startProgress('writing');
    const wallTimeMs = clock.getWallTimeMs();
    const createdAt = new Date(wallTimeMs).toISOString();
    const file = await files.createExportFile(
      getBackupFileName(createdAt, clock.getUtcOffsetMinutes(wallTimeMs)),
    );
    try {
      const counts = await writeBackup(file, repository, {
        createdAt,
        onProgress,
      });
      throwIfCancelled();
      const isShared = await file.shareFile();
      return isShared ? {phase: 'written', ...counts} : {phase: 'idle'};
    } finally {
      await file.deleteFile().catch(ignoreCleanupError);
    }
  }

  async function mergeFile(
    file: PickedFile,
    onProgress: ReportProgress,
  ): Promise<BackupState> {
    const counts = {runCount: 0, shadowCount: 0, unchangedCount: 0};
    try {
      await readBackup(file, async (entry, fraction) => {
        if (entry.type === 'settings') {
          // Settings are the last entry, so a later cancel has no effect.
          await repository.mergePortableSettings(entry);
          return;
        }
        if (entry.type === 'run') {
          const hasChanged = await repository.mergeRun(entry);
          counts[hasChanged ? 'runCount' : 'unchangedCount'] += 1;
        } else {
          const hasChanged = await repository.mergeShadow(entry);
          counts[hasChanged ? 'shadowCount' : 'unchangedCount'] += 1;
        }
        await onProgress(fraction);
      });
      return {phase: 'restored', ...counts};
    } catch {
      const message = isCancelled
        ? MESSAGES.mergeCancelled
        : MESSAGES.mergeFailed;
      return {phase: 'failed', message};
    } finally {
      repository.publishMergedRecords();
    }
  }

  async function pickAndRestoreFile(): Promise<BackupState> {
    const [file] = await files.pickFiles('backup');
    if (!file) {
      return {phase: 'idle'};
    }
    try {
      const onProgress = startProgress('restoring');
      await readBackup(file, (_entry, fraction) =>
        onProgress(fraction * VALIDATION_FRACTION),
      );
      return await mergeFile(file, fraction =>
        onProgress(interpolateValue(VALIDATION_FRACTION, 1, fraction)),
      );
    } finally {
      await file.deleteCopy().catch(ignoreCleanupError);
    }
  }

  async function runTransfer(
    transfer: () => Promise<BackupState>,
    failureMessage: string,
  ): Promise<void> {
    if (isRunning) {
      return;
    }
    isRunning = true;
    isCancelled = false;
    const result = await transfer().catch((error): BackupState => {
      const message =
        error instanceof BackupError ? error.message : failureMessage;
      return isCancelled ? {phase: 'idle'} : {phase: 'failed', message};
    });
    isRunning = false;
    store.setState(result, true);
  }

  return {
    store,
    createBackup: () => runTransfer(writeAndShareFile, MESSAGES.writeFailed),
    restoreBackup: () => runTransfer(pickAndRestoreFile, MESSAGES.readFailed),
    cancelTransfer() {
      isCancelled = true;
    },
    clearResult() {
      if (!isRunning) {
        store.setState({phase: 'idle'}, true);
      }
    },
  };
}
