import * as v from 'valibot';
import type {
  RunCheckpoint,
  RunHeader,
  RunResult,
  Sample,
} from '../domain/models';
import type {Database, Transaction} from './createDatabase';
import {CHECKPOINT_CHUNK_PREFIX, CHECKPOINT_INDEX_KEY} from './keys';
import {encodeSamples} from './sampleCodec';
import {
  idSchema,
  runHeaderSchema,
  runResultSchema,
  samplesSchema,
} from './schemas';

/** Keeps each write under 4,096 bytes, whatever the samples' values. */
const MAX_SAMPLES_PER_CHUNK = 40;

const indexSchema = v.array(idSchema);

/** Each chunk repeats the header, so any one of them can be lost. */
const chunkSchema = v.object({
  header: runHeaderSchema,
  state: v.picklist(['recording', 'paused', 'finished']),
  samples: samplesSchema,
  result: v.optional(runResultSchema),
});

interface WritePosition {
  chunkIndex: number;
  sampleIndex: number;
}

export interface CheckpointTable {
  loadIndex(): Promise<void>;
  /** Also positions later writes after the stored chunks. */
  readCheckpoints(): Promise<RunCheckpoint[]>;
  /** Appends the part of `samples` that is not yet stored. */
  writeCheckpoint(
    header: RunHeader,
    state: RunCheckpoint['state'],
    samples: readonly Sample[],
    result?: RunResult,
  ): Promise<void>;
  /** Later writes for `runId` are ignored: they would recreate the checkpoint. */
  stageRemoval(transaction: Transaction, runId: string): Promise<void>;
}

function getChunkPrefix(runId: string): string {
  return `${CHECKPOINT_CHUNK_PREFIX}${runId}/`;
}

function getChunkKeys(runId: string, chunkCount: number): string[] {
  const prefix = getChunkPrefix(runId);
  return Array.from({length: chunkCount}, (_, index) => prefix + index);
}

export function createCheckpointTable(database: Database): CheckpointTable {
  let runIds: string[] = [];
  const positionByRunId = new Map<string, WritePosition>();
  const removedRunIds = new Set<string>();

  async function loadIndex(): Promise<void> {
    const index = await database.readValue(CHECKPOINT_INDEX_KEY, indexSchema);
    if (index) {
      runIds = index;
      return;
    }
    const keys = await database.listKeys(CHECKPOINT_CHUNK_PREFIX);
    const chunkRunIds = keys.map(key =>
      key.slice(CHECKPOINT_CHUNK_PREFIX.length, key.lastIndexOf('/')),
    );
    runIds = [...new Set(chunkRunIds)];
    await database.repairIndex(CHECKPOINT_INDEX_KEY, runIds);
  }

  function stageIndex(transaction: Transaction, nextRunIds: string[]): void {
    transaction.setValue(CHECKPOINT_INDEX_KEY, nextRunIds);
    transaction.onCommit(() => {
      runIds = nextRunIds;
    });
  }

  async function countChunks(runId: string): Promise<number> {
    const position = positionByRunId.get(runId);
    if (position) {
      return position.chunkIndex;
    }
    const prefix = getChunkPrefix(runId);
    return (await database.listKeys(prefix)).reduce(
      (count, key) => Math.max(count, Number(key.slice(prefix.length)) + 1),
      0,
    );
  }

  /** The run's unreadable chunks stay stored, but no later launch reads them. */
  async function removeFromIndex(runId: string): Promise<void> {
    runIds = runIds.filter(otherRunId => otherRunId !== runId);
    await database.repairIndex(CHECKPOINT_INDEX_KEY, runIds);
  }

  async function readCheckpoints(): Promise<RunCheckpoint[]> {
    const checkpoints: RunCheckpoint[] = [];
    for (const runId of runIds) {
      const chunkCount = await countChunks(runId);
      const keys = getChunkKeys(runId, chunkCount);
      const chunks = await database.readValues(keys, chunkSchema);
      const samples = chunks.flatMap(chunk => chunk.samples);
      if (chunks.length === 0) {
        await removeFromIndex(runId);
        continue;
      }
      checkpoints.push({...chunks[chunks.length - 1], samples});
      positionByRunId.set(runId, {
        chunkIndex: chunkCount,
        sampleIndex: samples.length,
      });
    }
    return checkpoints;
  }

  async function writeCheckpoint(
    header: RunHeader,
    state: RunCheckpoint['state'],
    samples: readonly Sample[],
    result?: RunResult,
  ): Promise<void> {
    if (removedRunIds.has(header.id)) {
      return;
    }
    let {chunkIndex, sampleIndex} = positionByRunId.get(header.id) ?? {
      chunkIndex: 0,
      sampleIndex: 0,
    };
    // Writes at least one chunk, because `state` or `result` may be new.
    do {
      const chunkSamples = samples.slice(
        sampleIndex,
        sampleIndex + MAX_SAMPLES_PER_CHUNK,
      );
      const isLastChunk = sampleIndex + chunkSamples.length >= samples.length;
      await database.runTransaction(transaction => {
        transaction.setValue(getChunkPrefix(header.id) + chunkIndex, {
          header: v.parse(runHeaderSchema, header),
          state,
          samples: encodeSamples(chunkSamples),
          result: isLastChunk ? result : undefined,
        });
        if (!runIds.includes(header.id)) {
          stageIndex(transaction, [...runIds, header.id]);
        }
      });
      chunkIndex += 1;
      sampleIndex += chunkSamples.length;
      positionByRunId.set(header.id, {chunkIndex, sampleIndex});
    } while (sampleIndex < samples.length);
  }

  async function stageRemoval(
    transaction: Transaction,
    runId: string,
  ): Promise<void> {
    if (runIds.includes(runId)) {
      const keys = getChunkKeys(runId, await countChunks(runId));
      keys.forEach(key => transaction.removeKey(key));
      stageIndex(
        transaction,
        runIds.filter(otherRunId => otherRunId !== runId),
      );
    }
    transaction.onCommit(() => {
      positionByRunId.delete(runId);
      removedRunIds.add(runId);
    });
  }

  return {loadIndex, readCheckpoints, writeCheckpoint, stageRemoval};
}
