import {createRunRecordIncrementally} from '../../domain/runRecord';
import type {Incremental} from '../../domain/incremental';
import type {
  RunHeader,
  RunRecord,
  RunResult,
  Sample,
  ShadowRecord,
} from '../../domain/models';

export function createFinishedRecordIncrementally(input: {
  header: RunHeader;
  result: RunResult;
  samples: readonly Sample[];
  shadow: ShadowRecord | null;
  /** Omitted when the time of the finish is unknown. */
  wallTimeMs?: number;
}): Incremental<RunRecord> {
  const {header, result, samples, shadow, wallTimeMs = -Infinity} = input;
  // The lower bound also applies after the system clock was set back.
  const earliestEndMs =
    Date.parse(header.startedAt) + result.movingSeconds * 1000;
  return createRunRecordIncrementally({
    header,
    result,
    samples: [...samples],
    source: 'recorded',
    name: null,
    endedAt: new Date(Math.max(earliestEndMs, wallTimeMs)).toISOString(),
    shadowTrack: shadow && shadow.track,
  });
}
