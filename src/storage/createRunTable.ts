import * as v from 'valibot';
import type {Incremental} from '../domain/incremental';
import type {RunRecord, RunSummary} from '../domain/models';
import type {Database, Transaction} from './createDatabase';
import type {RunIndex} from './createRunIndex';
import {RUN_DETAIL_PREFIX, RUN_SUMMARY_PREFIX} from './keys';
import {
  decodeSamplesIncrementally,
  encodeSamplesIncrementally,
} from './sampleCodec';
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

type RunDetail = Omit<RunRecord, 'summary'>;
type StoredDetail = v.InferOutput<typeof runDetailSchema>;

function* encodeDetail({
  samples,
  analysis,
}: RunDetail): Incremental<StoredDetail> {
  return {
    samples: yield* encodeSamplesIncrementally(samples),
    analysis: v.parse(analysisSchema, analysis),
  };
}

function* decodeDetail({
  samples,
  analysis,
}: StoredDetail): Incremental<RunDetail> {
  return {samples: yield* decodeSamplesIncrementally(samples), analysis};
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
    const detail = await database.readLargeValue(
      key,
      runDetailSchema,
      decodeDetail,
    );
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
    {summary, ...detail}: RunRecord,
  ): Promise<void> {
    const key = RUN_DETAIL_PREFIX + summary.id;
    await transaction.setLargeValue(key, encodeDetail(detail));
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
