import type {Services} from '../services/types';
import {createRepository} from '../storage/createRepository';
import type {Repository} from '../storage/types';
import {createActivityImporter} from './createActivityImporter';
import {createAudioQueue} from './createAudioQueue';
import {createBackupTask} from './createBackupTask';
import {createLocationMonitor} from './createLocationMonitor';
import {exportRun} from './exportRun';
import {createRunRecorder} from './recorder/createRunRecorder';
import type {
  ActivityImporter,
  AudioQueue,
  BackupTask,
  LocationMonitor,
  RunRecorder,
} from './types';

/** Everything that outlives a screen. */
export interface AppTasks {
  repository: Repository;
  audioQueue: AudioQueue;
  locationMonitor: LocationMonitor;
  recorder: RunRecorder;
  importer: ActivityImporter;
  backup: BackupTask;
  exportRun(runId: string): Promise<void>;
  /** Reads the permissions and the stored data. Never rejects, and can be repeated. */
  launchApp(): Promise<void>;
  /** Also withdraws the recovery offer. Rejects only when the deletion fails. */
  deleteAllData(): Promise<void>;
  dispose(): void;
}

export function createAppTasks(services: Services): AppTasks {
  const {clock, files, lifecycle, createId} = services;
  const repository = createRepository(services.keyValueStore, clock);
  const audioQueue = createAudioQueue(services.audio, clock);
  const locationMonitor = createLocationMonitor(services);
  const recorder = createRunRecorder({
    services,
    repository,
    audioQueue,
    locationMonitor,
  });
  let hasRecoveryFailed = false;

  /** A failed read leaves the checkpoints stored, so it can be repeated. */
  async function prepareRecovery(): Promise<void> {
    hasRecoveryFailed = false;
    try {
      await recorder.prepareRecovery();
    } catch {
      hasRecoveryFailed = true;
    }
  }

  const unsubscribeFromLifecycle = lifecycle.subscribe(isInForeground => {
    const isIdle = recorder.store.getState().session.phase === 'idle';
    if (isInForeground && isIdle && hasRecoveryFailed) {
      prepareRecovery();
    }
  });

  return {
    repository,
    audioQueue,
    locationMonitor,
    recorder,
    importer: createActivityImporter({repository, files, clock, createId}),
    backup: createBackupTask({repository, files, clock}),
    exportRun: runId => exportRun({repository, files, clock}, runId),
    async launchApp() {
      await Promise.all([
        locationMonitor.refreshAccess(),
        repository.openStorage(),
      ]);
      if (repository.store.getState().status === 'ready') {
        await prepareRecovery();
      } else {
        // Recovery would have removed what a killed run left on the lock screen.
        await services.progressSurface.clearProgress();
      }
    },
    async deleteAllData() {
      await repository.deleteAllData();
      await prepareRecovery();
    },
    dispose() {
      unsubscribeFromLifecycle();
      recorder.dispose();
      locationMonitor.dispose();
    },
  };
}
