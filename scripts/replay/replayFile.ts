import {open, readFile} from 'node:fs/promises';
import path from 'node:path';
import {computeFastestSeconds} from '../../src/domain/analysis/bests';
import {roundSeconds} from '../../src/domain/analysis/precision';
import {computeSplits} from '../../src/domain/analysis/splits';
import {findEstimatedSampleIndexes} from '../../src/domain/run/outageEstimates';
import {ImportError} from '../../src/formats/ImportError';
import {readActivity} from '../../src/formats/readActivity';
import {systemClock} from '../../src/services/systemClock';
import {parseRecording} from './parseRecording';
import {replayRecording} from './replayRecording';
import type {RunResult} from '../../src/domain/models';
import type {ReplayedRun} from './replayFixes';

interface RunReport extends RunResult {
  splitSeconds: number[];
  fastestSecondsByDistance: Record<string, number>;
}

export type ReplayReport = {file: string} & (RunReport | {error: string});

async function replayJsonFile(filePath: string): Promise<ReplayedRun> {
  // TextDecoder removes a byte order mark.
  const text = new TextDecoder().decode(await readFile(filePath));
  return replayRecording(parseRecording(text));
}

async function importActivityFile(filePath: string): Promise<ReplayedRun> {
  const handle = await open(filePath);
  try {
    const {summary, samples} = await readActivity(
      {
        sizeBytes: (await handle.stat()).size,
        async readBytes(offset, length) {
          const bytes = new Uint8Array(length);
          const {bytesRead} = await handle.read(bytes, 0, length, offset);
          return bytes.subarray(0, bytesRead);
        },
      },
      {runId: 'replay', clock: systemClock},
    );
    return {result: summary, samples};
  } finally {
    await handle.close();
  }
}

function createRunReport(
  {result, samples}: ReplayedRun,
  isRecording: boolean,
): RunReport {
  const estimatedIndexes = isRecording
    ? findEstimatedSampleIndexes(samples)
    : [];
  return {
    outcome: result.outcome,
    distanceMeters: result.distanceMeters,
    movingSeconds: result.movingSeconds,
    finalGapMeters: result.finalGapMeters,
    splitSeconds: computeSplits(samples, 'km')
      .filter(split => !split.isPartial)
      .map(split => roundSeconds(split.seconds)),
    fastestSecondsByDistance: computeFastestSeconds(samples, estimatedIndexes),
  };
}

/** Never rejects. A relative `file` is resolved against `workingDirectory`. */
export async function replayFile(
  file: string,
  workingDirectory: string,
): Promise<ReplayReport> {
  const filePath = path.resolve(workingDirectory, file);
  try {
    const isRecording = path.extname(file).toLowerCase() === '.json';
    const run = isRecording
      ? await replayJsonFile(filePath)
      : await importActivityFile(filePath);
    return {file, ...createRunReport(run, isRecording)};
  } catch (error) {
    const {message} = error as Error;
    return {
      file,
      error:
        error instanceof ImportError ? `${error.code}: ${message}` : message,
    };
  }
}
