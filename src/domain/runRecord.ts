import {computeFastestSeconds} from './analysis/bests';
import {roundMeters, roundSeconds} from './analysis/precision';
import {analyzeRace, compareRace} from './analysis/race';
import {createRoute, encodeThumbnail} from './route';
import type {Race} from './analysis/race';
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
export function createRunRecord(input: RunRecordInput): RunRecord {
  const {header, result, samples, shadowTrack} = input;
  const race: Race | null = shadowTrack && {
    runnerTrack: samples,
    shadowTrack,
    shadowDelaySeconds: header.shadowDelaySeconds,
    outcome: result.outcome,
  };
  return {
    summary: {
      ...header,
      ...roundResult(result),
      name: input.name,
      source: input.source,
      endedAt: input.endedAt,
      updatedAt: input.endedAt,
      comparison: race && compareRace(race),
      fastestSecondsByDistance: computeFastestSeconds(samples),
      thumbnail: encodeThumbnail(createRoute(samples)),
    },
    samples,
    analysis: race && analyzeRace(race),
  };
}

export function isDiscardOffered(run: RunSummary): boolean {
  return run.distanceMeters < DISCARD_OFFER_METERS;
}
