import * as v from 'valibot';
import type {RunRecord, RunSummary} from '../domain/models';
import type {Database, Transaction} from './createDatabase';
import type {RunIndex} from './createRunIndex';
import {RUN_DETAIL_PREFIX, RUN_SUMMARY_PREFIX} from './keys';
import {encodeSamples} from './sampleCodec';
import {analysisSchema, runDetailSchema, runSummarySchema} from './schemas';

/** Staging validates, so that no write stores what a read would reject. */
export interface RunTable {
  /** Falls back on the index's copy when the run's own key is unreadable. */
  readSummary(runId: string): Promise<RunSummary | undefined>;
  readRun(runId: string): Promise<RunRecord | null>;
  stageSummary(transaction: Transaction, summary: RunSummary): Promise<void>;
  stageRun(transaction: Transaction, record: RunRecord): Promise<void>;
  stageRemoval(transaction: Transaction, summary: RunSummary): Promise<void>;
}

export function createRunTable(database: Database, index: RunIndex): RunTable {
  async function readSummary(runId: string): Promise<RunSummary | undefined> {
    const key = RUN_SUMMARY_PREFIX + runId;
    return (
      (await database.readValue(key, runSummarySchema)) ??
      index.findLoadedRun(runId)
    );
  }

  async function readRun(runId: string): Promise<RunRecord | null> {
    const summary = await readSummary(runId);
    const key = RUN_DETAIL_PREFIX + runId;
    const detail = await database.readValue(key, runDetailSchema);
    return summary && detail ? {summary, ...detail} : null;
  }

  async function stageSummary(
    transaction: Transaction,
    summary: RunSummary,
  ): Promise<void> {
    const validSummary = v.parse(runSummarySchema, summary);
    transaction.setValue(RUN_SUMMARY_PREFIX + summary.id, validSummary);
    await index.stageRun(transaction, validSummary);
  }

  async function stageRun(
    transaction: Transaction,
    {summary, samples, analysis}: RunRecord,
  ): Promise<void> {
    transaction.setValue(RUN_DETAIL_PREFIX + summary.id, {
      samples: encodeSamples(samples),
      analysis: v.parse(analysisSchema, analysis),
    });
    await stageSummary(transaction, summary);
  }

  async function stageRemoval(
    transaction: Transaction,
    summary: RunSummary,
  ): Promise<void> {
    transaction.removeKey(RUN_SUMMARY_PREFIX + summary.id);
    transaction.removeKey(RUN_DETAIL_PREFIX + summary.id);
    await index.stageRunRemoval(transaction, summary);
  }

  return {readSummary, readRun, stageSummary, stageRun, stageRemoval};
}
