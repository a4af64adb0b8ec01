import * as v from 'valibot';
import type {RunRecord, RunSummary, Sample} from '../domain/models';
import {
  listRuns,
  listUnsavedRuns,
  type StorageContext,
  type Tables,
} from './createStorageContext';
import {findStoredDuplicates} from './duplicateRuns';
import {addRace, mergeTallies, type ShadowTally} from './shadowRaces';
import {
  mergeSettings,
  portableSettingsSchema,
  stageSettings,
  type PortableSettings,
} from './storedSettings';
import {isNewer} from './timestamps';

interface ShadowBackup extends ShadowTally {
  track: Sample[];
}

/**
 * What backup and restore need beyond `Repository`. Each merge is one
 * transaction and is idempotent, so an interrupted restore can be repeated.
 */
export interface BackupMethods {
  /** Waits for the whole history, also while `isLoadingRuns` is true. */
  listRecordIds(): Promise<{runIds: string[]; shadowIds: string[]}>;
  /** Resolves to null when the Shadow is missing or unreadable. */
  loadShadowBackup(shadowId: string): Promise<ShadowBackup | null>;
  getPortableSettings(): PortableSettings;
  /**
   * Resolves to false when the stored copy was already the same or newer, or
   * when `record` is an imported run that is stored under another id.
   */
  mergeRun(record: RunRecord): Promise<boolean>;
  /** Resolves to false when the stored copy was already the same or newer. */
  mergeShadow(shadow: ShadowBackup): Promise<boolean>;
  mergePortableSettings(settings: PortableSettings): Promise<void>;
  /** Ends a restore, and updates `store` once instead of per record. */
  publishMergedRecords(): void;
}

export function createBackupMethods(context: StorageContext): BackupMethods {
  const {database, enqueueAccess} = context;
  /** The runs of the current restore's file that have been read so far. */
  const backupRunIds = new Set<string>();

  async function listRecordIds(): ReturnType<BackupMethods['listRecordIds']> {
    while (context.tables.runIndex.hasUnloadedPages()) {
      await enqueueAccess(({runIndex}) => runIndex.loadNextPages());
    }
    return enqueueAccess(async tables => ({
      runIds: listRuns(tables).map(({id}) => id),
      shadowIds: tables.shadows.getShadows().map(({id}) => id),
    }));
  }

  function loadShadowBackup(shadowId: string): Promise<ShadowBackup | null> {
    return enqueueAccess(async tables => {
      const tally = await tables.shadows.readTally(shadowId);
      const track = await tables.shadows.readTrack(shadowId);
      if (!tally || !track) {
        return null;
      }
      // The backup holds the unsaved runs, so the tally must count them.
      return {...listUnsavedRuns(tables).reduce(addRace, tally), track};
    });
  }

  /** Ignores the file's own runs, so that a restore on a new phone is exact. */
  async function hasStoredDuplicate(
    {runIndex}: Tables,
    run: RunSummary,
  ): Promise<boolean> {
    const duplicates = await findStoredDuplicates(runIndex, run);
    return duplicates.some(({id}) => !backupRunIds.has(id));
  }

  function mergeRun(record: RunRecord): Promise<boolean> {
    return enqueueAccess(async tables => {
      const {runs} = tables;
      const {id, updatedAt, source} = record.summary;
      const stored = await runs.readSummary(id);
      backupRunIds.add(id);
      // Each import of the same activity file gets a new id.
      const isUnknownImport = !stored && source === 'imported';
      if (
        isUnknownImport &&
        (await hasStoredDuplicate(tables, record.summary))
      ) {
        return false;
      }
      const isRestoredNewer = isNewer(updatedAt, stored?.updatedAt);
      // Samples never change, so any copy can replace unreadable ones.
      const hasSamples = (await runs.readRun(id)) !== null;
      if (hasSamples && !isRestoredNewer) {
        return false;
      }
      // `startedAt` selects the index page, so it keeps its stored value.
      const summary =
        stored && !isRestoredNewer
          ? stored
          : {
              ...record.summary,
              startedAt: (stored ?? record.summary).startedAt,
            };
      await database.runTransaction(transaction =>
        runs.stageRun(transaction, {...record, summary}),
      );
      return true;
    });
  }

  function mergeShadow(restored: ShadowBackup): Promise<boolean> {
    return enqueueAccess(async ({shadows}) => {
      const {id, updatedAt} = restored.summary;
      const stored = await shadows.readTally(id);
      const hasTrack = (await shadows.readTrack(id)) !== undefined;
      const tally =
        stored && !isNewer(updatedAt, stored.summary.updatedAt)
          ? mergeTallies(stored, restored)
          : mergeTallies(restored, stored ?? restored);
      if (hasTrack && JSON.stringify(tally) === JSON.stringify(stored)) {
        return false;
      }
      await database.runTransaction(async transaction => {
        shadows.stageTally(transaction, tally);
        await shadows.stageTrack(transaction, id, restored.track);
      });
      return true;
    });
  }

  /** A Shadow that the backup had to skip cannot be selected. */
  function omitMissingSelection(
    {shadows}: Tables,
    settings: PortableSettings,
  ): PortableSettings {
    const {selectedShadowId, ...otherValues} = settings.values;
    const isMissing =
      selectedShadowId &&
      !shadows.getShadows().some(({id}) => id === selectedShadowId);
    return isMissing ? {...settings, values: otherValues} : settings;
  }

  function mergePortableSettings(settings: PortableSettings): Promise<void> {
    return enqueueAccess(async tables => {
      const restored = omitMissingSelection(tables, settings);
      await database.runTransaction(transaction =>
        stageSettings(transaction, mergeSettings(tables.settings, restored)),
      );
      // Computed again, because `updateSettings` may have run during the write.
      tables.settings = mergeSettings(tables.settings, restored);
    });
  }

  return {
    listRecordIds,
    loadShadowBackup,
    getPortableSettings: () =>
      v.parse(portableSettingsSchema, context.tables.settings),
    mergeRun,
    mergeShadow,
    mergePortableSettings,
    publishMergedRecords() {
      backupRunIds.clear();
      context.publishState();
    },
  };
}
