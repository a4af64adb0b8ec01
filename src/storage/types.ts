import type {StoreApi} from 'zustand/vanilla';
import type {
  Character,
  RunCheckpoint,
  RunHeader,
  RunRecord,
  RunResult,
  RunSummary,
  Sample,
  Settings,
  ShadowRecord,
  ShadowSummary,
} from '../domain/models';

export interface RepositoryState {
  /** 'failed' when the store cannot be read; 'newerFormat' after a downgrade. */
  status: 'loading' | 'ready' | 'failed' | 'newerFormat';
  settings: Settings;
  /** Newest first. Includes the runs in `unsavedRunIds`. */
  runs: RunSummary[];
  /** True while older summaries are still being read after launch. */
  isLoadingRuns: boolean;
  /** Newest first. */
  shadows: ShadowSummary[];
  /** Finished runs whose final write failed. They are held in memory. */
  unsavedRunIds: string[];
  /** The number of stored values that have failed to parse since launch. */
  unreadableRecordCount: number;
}

/** Appends to the checkpoint of one unfinished run. */
export interface CheckpointWriter {
  /**
   * Writes `state` and the samples that are not yet stored. `samples` is the
   * whole run. After a rejection, the next call writes what is missing.
   * The `result` of a finished run is stored with its last sample.
   */
  writeCheckpoint(
    state: RunCheckpoint['state'],
    samples: readonly Sample[],
    result?: RunResult,
  ): Promise<void>;
}

/**
 * All stored data. Operations run one at a time, in call order. Unless stated
 * otherwise, a method rejects when `status` is not 'ready' or the store fails,
 * and then leaves the state unchanged.
 */
export interface Repository {
  store: StoreApi<RepositoryState>;
  /** Reads what Home needs, and no samples. Never rejects: see `status`. */
  openStorage(): Promise<void>;

  /** Applies `changes` in memory at once, also when the write then rejects. */
  updateSettings(changes: Partial<Settings>): Promise<void>;

  /** Resolves to null when the run is missing or unreadable. */
  loadRun(runId: string): Promise<RunRecord | null>;
  /**
   * Commits a recorded run and its Shadow's tally in one transaction, and
   * removes its checkpoint. Never rejects: see `unsavedRunIds`.
   */
  commitFinishedRun(record: RunRecord): Promise<void>;
  /** Commits the runs in `unsavedRunIds`. Each one that fails stays listed. */
  retryUnsavedRuns(): Promise<void>;
  /** Adds nothing when the activity has a duplicate, and resolves to its id. */
  addImportedRun(record: RunRecord): Promise<{duplicateRunId: string | null}>;
  renameRun(runId: string, name: string | null): Promise<void>;
  /** The run still counts in its Shadow's wins or losses. */
  deleteRun(runId: string): Promise<void>;
  /** Deletes the run and removes it from its Shadow's wins or losses. */
  discardRun(runId: string): Promise<void>;

  /** Resolves to null when the Shadow is missing or unreadable. */
  loadShadow(shadowId: string): Promise<ShadowRecord | null>;
  addShadow(record: ShadowRecord): Promise<void>;
  updateShadow(
    shadowId: string,
    changes: {name?: string; character?: Character},
  ): Promise<void>;
  /** Also clears `selectedShadowId` when it names this Shadow. */
  deleteShadow(shadowId: string): Promise<void>;

  /** Continues the checkpoint if `loadCheckpoints` returned one for the run. */
  createCheckpointWriter(header: RunHeader): CheckpointWriter;
  /** The uncommitted runs, newest first, except those in `unsavedRunIds`. */
  loadCheckpoints(): Promise<RunCheckpoint[]>;
  deleteCheckpoint(runId: string): Promise<void>;

  /** Works in any `status`, and also removes unreadable values. */
  deleteAllData(): Promise<void>;
}
