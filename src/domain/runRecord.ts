import {computeFastestSecondsIncrementally} from './analysis/bests';
import {roundMeters, roundSeconds} from './analysis/precision';
import {analyzeRaceIncrementally, compareRace} from './analysis/race';
import {runToCompletion} from './incremental';
import {createRouteIncrementally, encodeThumbnail} from './route';
import {findEstimatedSampleIndexes} from './run/outageEstimates';
import type {Race} from './analysis/race';
import type {Incremental} from './incremental';
import type {
  RunHeader,
  RunRecord,
  RunResult,
  RunSummary,
  Sample,
} from './models';

const DISCARD_OFFER_METERS = 50;

export interface RunRecordInput {
  header: RunHeader;
  result: RunResult;
  samples: Sample[];
  source: RunSummary['source'];
  name: string | null;
  endedAt: string;
  /** Null for a free run. */
  shadowTrack: readonly Sample[] | null;
}

function roundResult(result: RunResult): RunResult {
  const {finalGapMeters} = result;
  return {
    outcome: result.outcome,
    distanceMeters: roundMeters(result.distanceMeters),
    movingSeconds: roundSeconds(result.movingSeconds),
    finalGapMeters:
      finalGapMeters === null ? null : roundMeters(finalGapMeters),
  };
}

/** Derives everything that is stored with a finished run, in O(samples). */
export function* createRunRecordIncrementally(
  input: RunRecordInput,
): Incremental<RunRecord> {
  const {header, result, samples, shadowTrack} = input;
  const race: Race | null = shadowTrack && {
    runnerTrack: samples,
    shadowTrack,
    shadowDelaySeconds: header.shadowDelaySeconds,
    outcome: result.outcome,
  };
  const route = yield* createRouteIncrementally(samples);
  const thumbnail = encodeThumbnail(route);
  const estimatedIndexes =
    input.source === 'recorded' ? findEstimatedSampleIndexes(samples) : [];
  const fastestSecondsByDistance = yield* computeFastestSecondsIncrementally(
    samples,
    estimatedIndexes,
  );
  const analysis = race && (yield* analyzeRaceIncrementally(race));
  return {
    summary: {
      ...header,
      ...roundResult(result),
      name: input.name,
      source: input.source,
      endedAt: input.endedAt,
      updatedAt: input.endedAt,
      comparison: race && compareRace(race),
      fastestSecondsByDistance,
      thumbnail,
    },
    samples,
    analysis,
  };
}

export function createRunRecord(input: RunRecordInput): RunRecord {
  return runToCompletion(createRunRecordIncrementally(input));
}

export function isDiscardOffered(run: RunSummary): boolean {
  return run.distanceMeters < DISCARD_OFFER_METERS;
}
