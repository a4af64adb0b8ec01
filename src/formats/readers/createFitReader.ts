import FitParser from 'fit-file-parser';
import {ImportError} from '../ImportError';
import {createPosition, sumTotals} from './values';
import type {ParsedFit} from 'fit-file-parser';
import type {Activity, PauseInterval} from '../activity/types';
import type {ImportErrorCode} from '../ImportError';
import type {ActivityReader} from './types';

/** The parser rejects with one of these strings when validation fails. */
const CODE_BY_PARSER_ERROR = new Map<unknown, ImportErrorCode>([
  ['File to small to be a FIT file', 'truncated_file'],
  ['File data exceeds input length', 'truncated_file'],
  ['File CRC missing', 'truncated_file'],
  ['Header CRC mismatch', 'checksum_mismatch'],
  ['File CRC mismatch', 'checksum_mismatch'],
]);
const TIMER_STOP_EVENT_TYPES: readonly unknown[] = [
  'stop',
  'stop_all',
  'stop_disable',
  'stop_disable_all',
];
/** Every UTC offset in use is a multiple of this. */
const UTC_OFFSET_STEP_MINUTES = 15;

async function parseFit(bytes: ArrayBuffer): Promise<ParsedFit> {
  try {
    // `force: false` turns the checksums on.
    return await new FitParser({force: false}).parseAsync(bytes);
  } catch (cause) {
    const code = CODE_BY_PARSER_ERROR.get(cause) ?? 'malformed_file';
    throw new ImportError(code, {cause});
  }
}

function readPauses({events = []}: ParsedFit): PauseInterval[] {
  const pauses: PauseInterval[] = [];
  let stopMs: number | null = null;
  for (const {event, event_type: eventType, timestamp} of events) {
    if (event !== 'timer' || !timestamp) {
      continue;
    }
    if (TIMER_STOP_EVENT_TYPES.includes(eventType)) {
      stopMs ??= timestamp.getTime();
    } else if (eventType === 'start' && stopMs !== null) {
      pauses.push({startMs: stopMs, endMs: timestamp.getTime()});
      stopMs = null;
    }
  }
  return stopMs === null
    ? pauses
    : [...pauses, {startMs: stopMs, endMs: Infinity}];
}

function readUtcOffsetMinutes({activity}: ParsedFit): number | null {
  // The type declares `activity` as required, but a file can omit the message.
  if (!activity?.local_timestamp || !activity.timestamp) {
    return null;
  }
  const offsetMs =
    activity.local_timestamp.getTime() - activity.timestamp.getTime();
  const stepCount = Math.round(offsetMs / 60_000 / UTC_OFFSET_STEP_MINUTES);
  return stepCount * UTC_OFFSET_STEP_MINUTES || null;
}

function convertFit(fit: ParsedFit): Activity {
  const {records = [], laps = [], sessions = []} = fit;
  const fileType = fit.file_ids?.[0]?.type ?? 'activity';
  if (fileType === 'course' || fileType === 'segment') {
    throw new ImportError('route_only');
  }
  if (fileType !== 'activity') {
    throw new ImportError('not_an_activity');
  }
  return {
    name: fit.workout?.wkt_name ?? null,
    utcOffsetMinutes: readUtcOffsetMinutes(fit),
    sports: sessions.map(session => String(session.sport ?? '')),
    points: records.map(record => ({
      timeMs: record.timestamp?.getTime() ?? null,
      position: createPosition(
        record.position_lat ?? null,
        record.position_long ?? null,
      ),
      deviceMeters: record.distance ?? null,
      movingSeconds: null,
      startsSegment: false,
    })),
    laps: laps.map(lap => ({
      totalMeters: lap.total_distance ?? null,
      timerSeconds: lap.total_timer_time ?? null,
    })),
    pauses: readPauses(fit),
    totalMeters: sumTotals(sessions.map(session => session.total_distance)),
    timerSeconds: sumTotals(sessions.map(session => session.total_timer_time)),
  };
}

/** Collects the chunks, because the FIT parser needs the whole file. */
export function createFitReader(sizeBytes: number): ActivityReader {
  const bytes = new Uint8Array(sizeBytes);
  let byteCount = 0;
  return {
    writeChunk(chunk) {
      bytes.set(chunk, byteCount);
      byteCount += chunk.length;
    },
    async finishReading() {
      return convertFit(await parseFit(bytes.buffer.slice(0, byteCount)));
    },
  };
}
