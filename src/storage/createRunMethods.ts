import type {RunRecord, RunSummary} from '../domain/models';
import {normalizeName} from '../domain/names';
import type {Transaction} from './createDatabase';
import {
  listUnsavedRuns,
  type StorageContext,
  type Tables,
} from './createStorageContext';
import {findStoredDuplicates, isSameActivity} from './duplicateRuns';
import {addRace, removeRace} from './shadowRaces';
import {getEditTimestamp} from './timestamps';
import type {Repository} from './types';

type RunMethods = Pick<
  Repository,
  | 'loadRun'
  | 'commitFinishedRun'
  | 'retryUnsavedRuns'
  | 'addImportedRun'
  | 'renameRun'
  | 'deleteRun'
  | 'discardRun'
>;

async function findDuplicate(
  tables: Tables,
  run: RunSummary,
): Promise<RunSummary | undefined> {
  const storedDuplicates = await findStoredDuplicates(tables.runIndex, run);
  return (
    storedDuplicates.at(0) ??
    listUnsavedRuns(tables).find(unsavedRun => isSameActivity(unsavedRun, run))
  );
}

export function createRunMethods(context: StorageContext): RunMethods {
  const {clock, database, enqueueAccess, enqueueChange} = context;

  /**
   * Applies `changeTally` to the Shadow of `run`, unless it was deleted. It
   * keeps `updatedAt`; otherwise a restore could revert another phone's rename.
   */
  async function stageTallyChange(
    transaction: Transaction,
    run: RunSummary,
    changeTally: typeof addRace,
  ): Promise<void> {
    const {shadows} = context.tables;
    const tally = run.shadowId && (await shadows.readTally(run.shadowId));
    if (tally) {
      shadows.stageTally(transaction, changeTally(tally, run));
    }
  }

  function saveRun(tables: Tables, record: RunRecord): Promise<void> {
    const runId = record.summary.id;
    return database.runTransaction(async transaction => {
      if (!(await tables.runs.readSummary(runId))) {
        await tables.runs.stageRun(transaction, record);
        await stageTallyChange(transaction, record.summary, addRace);
      }
      await tables.checkpoints.stageRemoval(transaction, runId);
      transaction.onCommit(() => tables.unsavedRuns.delete(runId));
    });
  }

  function commitFinishedRun(record: RunRecord): Promise<void> {
    return context.enqueueJob(async () => {
      const {tables} = context;
      try {
        context.assertReady();
        await saveRun(tables, record);
      } catch {
        tables.unsavedRuns.set(record.summary.id, record);
      }
      context.publishState();
    });
  }

  function saveUnsavedRun(runId: string): Promise<void> {
    return enqueueChange(async tables => {
      const record = tables.unsavedRuns.get(runId);
      if (record) {
        await saveRun(tables, record);
      }
    });
  }

  function addImportedRun(
    record: RunRecord,
  ): Promise<{duplicateRunId: string | null}> {
    return enqueueChange(async tables => {
      const duplicate =
        (await tables.runs.readSummary(record.summary.id)) ??
        (await findDuplicate(tables, record.summary));
      if (!duplicate) {
        await database.runTransaction(transaction =>
          tables.runs.stageRun(transaction, record),
        );
      }
      return {duplicateRunId: duplicate?.id ?? null};
    });
  }

  function renameRun(runId: string, name: string | null): Promise<void> {
    return enqueueChange(async ({runs, unsavedRuns}) => {
      const unsavedRun = unsavedRuns.get(runId);
      const previous = unsavedRun?.summary ?? (await runs.readSummary(runId));
      if (!previous) {
        throw new Error(`No run has runId ${runId}`);
      }
      const summary = {
        ...previous,
        name: normalizeName(name ?? ''),
        updatedAt: getEditTimestamp(clock.getWallTimeMs(), previous.updatedAt),
      };
      if (unsavedRun) {
        unsavedRuns.set(runId, {...unsavedRun, summary});
      } else {
        await database.runTransaction(transaction =>
          runs.stageSummary(transaction, summary),
        );
      }
    });
  }

  function removeRun(
    runId: string,
    {keepsRaceInTally}: {keepsRaceInTally: boolean},
  ): Promise<void> {
    return enqueueChange(({runs, checkpoints, unsavedRuns}) =>
      database.runTransaction(async transaction => {
        const storedRun = await runs.readSummary(runId);
        const unsavedRun = unsavedRuns.get(runId)?.summary;
        if (storedRun) {
          await runs.stageRemoval(transaction, storedRun);
          if (!keepsRaceInTally) {
            await stageTallyChange(transaction, storedRun, removeRace);
          }
        } else if (unsavedRun && keepsRaceInTally) {
          await stageTallyChange(transaction, unsavedRun, addRace);
        }
        await checkpoints.stageRemoval(transaction, runId);
        transaction.onCommit(() => unsavedRuns.delete(runId));
      }),
    );
  }

  return {
    loadRun: async runId =>
      context.tables.unsavedRuns.get(runId) ??
      enqueueAccess(({runs}) => runs.readRun(runId)),
    commitFinishedRun,
    retryUnsavedRuns: async () => {
      const runIds = [...context.tables.unsavedRuns.keys()];
      await Promise.all(runIds.map(saveUnsavedRun));
    },
    addImportedRun,
    renameRun,
    deleteRun: runId => removeRun(runId, {keepsRaceInTally: true}),
    discardRun: runId => removeRun(runId, {keepsRaceInTally: false}),
  };
}
