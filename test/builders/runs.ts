import {createRunRecord} from '../../src/domain/runRecord';
import {buildSamples} from './samples';
import type {
  RunHeader,
  RunRecord,
  RunSummary,
  Sample,
} from '../../src/domain/models';

export interface RunRecordOptions extends Partial<RunSummary> {
  /** Default: `buildSamples` with `distanceMeters` and `movingSeconds`. */
  samples?: Sample[];
  /** Makes the run a race: by default a win against 'shadow-1'. */
  shadowTrack?: Sample[];
}

/** A manual free run that starts on Monday 2026-01-05 at 08:00 UTC. */
export function buildRunHeader(overrides: Partial<RunHeader> = {}): RunHeader {
  return {
    id: 'run-1',
    startedAt: '2026-01-05T08:00:00.000Z',
    utcOffsetMinutes: 0,
    endMode: 'manual',
    targetSeconds: null,
    targetMeters: null,
    shadowId: null,
    shadowDelaySeconds: 5,
    autoPause: true,
    ...overrides,
  };
}

function getEndTime(startedAt: string, movingSeconds: number): string {
  return new Date(Date.parse(startedAt) + movingSeconds * 1000).toISOString();
}

/** A 1 km run in 5:00. No field is derived from samples, so it is cheap. */
export function buildRunSummary(
  overrides: Partial<RunSummary> = {},
): RunSummary {
  const header = buildRunHeader(overrides);
  const movingSeconds = overrides.movingSeconds ?? 300;
  const endedAt = getEndTime(header.startedAt, movingSeconds);
  return {
    ...header,
    outcome: 'free',
    distanceMeters: 1000,
    movingSeconds,
    finalGapMeters: null,
    name: null,
    source: 'recorded',
    endedAt,
    updatedAt: endedAt,
    comparison: null,
    fastestSecondsByDistance: {},
    thumbnail: null,
    ...overrides,
  };
}

/** A 1 km run in 5:00, made by `createRunRecord`; summary fields override. */
export function buildRunRecord(options: RunRecordOptions = {}): RunRecord {
  const {samples = buildSamples(options), shadowTrack, ...overrides} = options;
  const header = buildRunHeader({
    shadowId: shadowTrack ? 'shadow-1' : null,
    ...overrides,
  });
  const {t = 0, cumMeters = 0} = samples.at(-1) ?? {};
  const record = createRunRecord({
    header,
    result: {
      outcome: overrides.outcome ?? (shadowTrack ? 'win' : 'free'),
      distanceMeters: cumMeters,
      movingSeconds: t,
      finalGapMeters: null,
    },
    samples,
    source: overrides.source ?? 'recorded',
    name: null,
    endedAt: getEndTime(header.startedAt, t),
    shadowTrack: shadowTrack ?? null,
  });
  const finalGapMeters = record.analysis?.gapSeries.at(-1)?.gapMeters ?? null;
  return {
    ...record,
    summary: {...record.summary, finalGapMeters, ...overrides},
  };
}
