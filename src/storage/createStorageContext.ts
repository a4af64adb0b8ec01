import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {RunRecord, RunSummary} from '../domain/models';
import type {Clock, KeyValueStore} from '../services/types';
import {
  createCheckpointTable,
  type CheckpointTable,
} from './createCheckpointTable';
import {createDatabase, type Database} from './createDatabase';
import {createRunIndex, sortRuns, type RunIndex} from './createRunIndex';
import {createRunTable, type RunTable} from './createRunTable';
import {createShadowTable, type ShadowTable} from './createShadowTable';
import {INITIAL_SETTINGS, type StoredSettings} from './storedSettings';
import type {RepositoryState} from './types';

/** Everything that the repository holds in memory. */
export interface Tables {
  runIndex: RunIndex;
  runs: RunTable;
  shadows: ShadowTable;
  checkpoints: CheckpointTable;
  settings: StoredSettings;
  unsavedRuns: Map<string, RunRecord>;
}

/** What the repository's groups of methods share. */
export interface StorageContext {
  store: StoreApi<RepositoryState>;
  clock: Clock;
  database: Database;
  /** Replaced with empty tables when all data is deleted. */
  tables: Tables;
  /** Throws unless the status is 'ready'. */
  assertReady(): void;
  /** Runs `job` after all earlier jobs, whatever the status. */
  enqueueJob<Result>(job: () => Promise<Result>): Promise<Result>;
  /** As `enqueueJob`, but calls `assertReady` first. */
  enqueueAccess<Result>(
    job: (tables: Tables) => Promise<Result>,
  ): Promise<Result>;
  /** As `enqueueAccess`, then calls `publishState`. */
  enqueueChange<Result>(
    job: (tables: Tables) => Promise<Result>,
  ): Promise<Result>;
  /** Copies the tables to `store`. An unchanged array keeps its identity. */
  publishState(changes?: Partial<RepositoryState>): void;
}

export function createTables(database: Database): Tables {
  const runIndex = createRunIndex(database);
  return {
    runIndex,
    runs: createRunTable(database, runIndex),
    shadows: createShadowTable(database),
    checkpoints: createCheckpointTable(database),
    settings: INITIAL_SETTINGS,
    unsavedRuns: new Map(),
  };
}

export function listUnsavedRuns({unsavedRuns}: Tables): RunSummary[] {
  return [...unsavedRuns.values()].map(({summary}) => summary);
}

/** The loaded and the unsaved runs, newest first. */
export function listRuns(tables: Tables): RunSummary[] {
  const {runIndex, unsavedRuns} = tables;
  const storedRuns = runIndex.getLoadedRuns();
  if (unsavedRuns.size === 0) {
    return storedRuns;
  }
  return sortRuns([
    ...storedRuns.filter(({id}) => !unsavedRuns.has(id)),
    ...listUnsavedRuns(tables),
  ]);
}

function reuseIfEqual<Item>(previous: Item[], next: Item[]): Item[] {
  const isEqual =
    previous.length === next.length &&
    previous.every((item, index) => item === next[index]);
  return isEqual ? previous : next;
}

export function createStorageContext(
  keyValueStore: KeyValueStore,
  clock: Clock,
): StorageContext {
  const store = createStore<RepositoryState>(() => ({
    status: 'loading',
    settings: INITIAL_SETTINGS.values,
    runs: [],
    isLoadingRuns: false,
    shadows: [],
    unsavedRunIds: [],
    unreadableRecordCount: 0,
  }));
  const database = createDatabase(keyValueStore, clock, unreadableRecordCount =>
    store.setState({unreadableRecordCount}),
  );
  const enqueueJob = pLimit(1);

  function publishState(changes?: Partial<RepositoryState>): void {
    const {tables} = context;
    store.setState(state => ({
      settings: tables.settings.values,
      runs: reuseIfEqual(state.runs, listRuns(tables)),
      isLoadingRuns: tables.runIndex.hasUnloadedPages(),
      shadows: reuseIfEqual(state.shadows, tables.shadows.getShadows()),
      unsavedRunIds: reuseIfEqual(state.unsavedRunIds, [
        ...tables.unsavedRuns.keys(),
      ]),
      ...changes,
    }));
  }

  function assertReady(): void {
    const {status} = store.getState();
    if (status !== 'ready') {
      throw new Error(`Storage status is '${status}', expected 'ready'`);
    }
  }

  function enqueueAccess<Result>(
    job: (tables: Tables) => Promise<Result>,
  ): Promise<Result> {
    return enqueueJob(() => {
      assertReady();
      return job(context.tables);
    });
  }

  function enqueueChange<Result>(
    job: (tables: Tables) => Promise<Result>,
  ): Promise<Result> {
    return enqueueAccess(async tables => {
      const result = await job(tables);
      publishState();
      return result;
    });
  }

  const context: StorageContext = {
    store,
    clock,
    database,
    tables: createTables(database),
    assertReady,
    enqueueJob,
    enqueueAccess,
    enqueueChange,
    publishState,
  };
  return context;
}
