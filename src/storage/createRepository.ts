import type {RunCheckpoint, RunHeader, Settings} from '../domain/models';
import type {Clock, KeyValueStore} from '../services/types';
import {createBackupMethods, type BackupMethods} from './createBackupMethods';
import {createRunMethods} from './createRunMethods';
import {createShadowMethods} from './createShadowMethods';
import {createStorageContext, createTables} from './createStorageContext';
import {changeSettings, readSettings, stageSettings} from './storedSettings';
import type {CheckpointWriter, Repository} from './types';

const PAGE_RETRY_DELAY_MS = 5000;

export function createRepository(
  keyValueStore: KeyValueStore,
  clock: Clock,
): Repository & BackupMethods {
  const context = createStorageContext(keyValueStore, clock);
  const {store, database, enqueueJob, enqueueAccess, publishState} = context;

  /** One job per batch of pages, so that other jobs can run between batches. */
  async function loadOlderRuns(): Promise<void> {
    try {
      while (context.tables.runIndex.hasUnloadedPages()) {
        await clock.yieldToEventLoop();
        await enqueueAccess(({runIndex}) => runIndex.loadNextPages());
      }
      publishState();
    } catch {
      // `isLoadingRuns` stays true: a partial history must not look complete.
      clock.startTimer(PAGE_RETRY_DELAY_MS, loadOlderRuns);
    }
  }

  async function loadTables(): Promise<void> {
    if (!(await database.openDatabase())) {
      store.setState({status: 'newerFormat'});
      return;
    }
    const {tables} = context;
    tables.settings = await readSettings(database);
    await tables.shadows.loadIndex();
    await tables.checkpoints.loadIndex();
    await tables.runIndex.loadMonthList();
    await tables.runIndex.loadNextPages();
    publishState({status: 'ready'});
    if (tables.runIndex.hasUnloadedPages()) {
      loadOlderRuns();
    }
  }

  function openStorage(): Promise<void> {
    return enqueueJob(async () => {
      if (store.getState().status !== 'ready') {
        store.setState({status: 'loading'});
        await loadTables().catch(() => store.setState({status: 'failed'}));
      }
    });
  }

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    const {tables} = context;
    const wallTimeMs = clock.getWallTimeMs();
    tables.settings = changeSettings(tables.settings, changes, wallTimeMs);
    store.setState({settings: tables.settings.values});
    await enqueueAccess(({settings}) =>
      database.runTransaction(transaction =>
        stageSettings(transaction, settings),
      ),
    );
  }

  function createCheckpointWriter(header: RunHeader): CheckpointWriter {
    return {
      writeCheckpoint: (state, samples, result) =>
        enqueueAccess(({checkpoints}) =>
          checkpoints.writeCheckpoint(header, state, samples, result),
        ),
    };
  }

  function loadCheckpoints(): Promise<RunCheckpoint[]> {
    return enqueueAccess(async ({checkpoints, unsavedRuns}) =>
      (await checkpoints.readCheckpoints())
        .filter(({header}) => !unsavedRuns.has(header.id))
        .sort(
          (first, second) =>
            Date.parse(second.header.startedAt) -
            Date.parse(first.header.startedAt),
        ),
    );
  }

  function deleteCheckpoint(runId: string): Promise<void> {
    return enqueueAccess(({checkpoints}) =>
      database.runTransaction(transaction =>
        checkpoints.stageRemoval(transaction, runId),
      ),
    );
  }

  function deleteAllData(): Promise<void> {
    return enqueueJob(async () => {
      await database.removeAllKeys();
      context.tables = createTables(database);
      publishState({status: 'ready'});
    });
  }

  return {
    store,
    openStorage,
    updateSettings,
    ...createRunMethods(context),
    ...createShadowMethods(context),
    createCheckpointWriter,
    loadCheckpoints,
    deleteCheckpoint,
    deleteAllData,
    ...createBackupMethods(context),
  };
}
