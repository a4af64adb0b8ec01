import {normalizeName} from '../domain/names';
import {createRunRecordIncrementally} from '../domain/runRecord';
import {runInTimeSlices} from '../services/runInTimeSlices';
import {buildTrackIncrementally} from './activity/buildTrack';
import {isNonFootSport} from './activity/sports';
import {ImportError} from './ImportError';
import {BYTES_PER_MEGABYTE, MAX_ACTIVITY_FILE_MEGABYTES} from './limits';
import {createActivityReader} from './readers/createActivityReader';
import type {RunRecord} from '../domain/models';
import type {SliceClock} from '../services/runInTimeSlices';
import type {Clock, PickedFile} from '../services/types';
import type {Activity} from './activity/types';

/** Small enough that parsing one chunk does not block the UI noticeably. */
const CHUNK_BYTES = 128 * 1024;
/** The reported progress after the last chunk, and after the track is built. */
const READ_PROGRESS_FRACTION = 0.8;
const TRACK_PROGRESS_FRACTION = 0.9;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

type ActivityFile = Pick<PickedFile, 'sizeBytes' | 'readBytes'>;

export type ImportClock = SliceClock & Pick<Clock, 'getUtcOffsetMinutes'>;

export interface ReadActivityOptions {
  runId: string;
  /** Its UTC offset applies when the file states none. */
  clock: ImportClock;
  /** Awaited after each chunk and stage. Reject to cancel the read. */
  onProgress?(fraction: number): Promise<void>;
}

async function parseFile(
  file: ActivityFile,
  {onProgress}: ReadActivityOptions,
): Promise<Activity> {
  const {sizeBytes} = file;
  const readChunk = (offset: number): Promise<Uint8Array> =>
    file.readBytes(offset, Math.min(CHUNK_BYTES, sizeBytes - offset));

  const firstChunk = await readChunk(0);
  const reader = createActivityReader(firstChunk, sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    const chunk = offset === 0 ? firstChunk : await readChunk(offset);
    reader.writeChunk(chunk);
    const readFraction = (offset + chunk.length) / sizeBytes;
    await onProgress?.(readFraction * READ_PROGRESS_FRACTION);
  }
  return reader.finishReading();
}

function isValidUtcOffset(minutes: number | null): minutes is number {
  return (
    minutes !== null &&
    Number.isInteger(minutes) &&
    Math.abs(minutes) <= MAX_UTC_OFFSET_MINUTES
  );
}

/** Personal bests are derived from `fastestSecondsByDistance` alone. */
function omitFastestStretches(record: RunRecord): RunRecord {
  return {
    ...record,
    summary: {...record.summary, fastestSecondsByDistance: {}},
  };
}

/**
 * Reads a GPX, TCX or FIT file as a finished free run. Rejects with an
 * `ImportError` when the file holds no usable run.
 */
export async function readActivity(
  file: ActivityFile,
  options: ReadActivityOptions,
): Promise<RunRecord> {
  if (file.sizeBytes > MAX_ACTIVITY_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ImportError('file_too_large');
  }
  if (file.sizeBytes === 0) {
    throw new ImportError('empty_file');
  }
  const activity = await parseFile(file, options);
  const {samples, startMs, endMs} = await runInTimeSlices(
    buildTrackIncrementally(activity),
    options.clock,
  );
  await options.onProgress?.(TRACK_PROGRESS_FRACTION);

  const lastSample = samples[samples.length - 1];
  const recordComputation = createRunRecordIncrementally({
    header: {
      id: options.runId,
      startedAt: new Date(startMs).toISOString(),
      utcOffsetMinutes: isValidUtcOffset(activity.utcOffsetMinutes)
        ? activity.utcOffsetMinutes
        : options.clock.getUtcOffsetMinutes(startMs),
      endMode: 'manual',
      targetSeconds: null,
      targetMeters: null,
      shadowId: null,
      shadowDelaySeconds: 0,
      autoPause: false,
    },
    result: {
      outcome: 'free',
      distanceMeters: lastSample.cumMeters,
      movingSeconds: lastSample.t,
      finalGapMeters: null,
    },
    samples,
    source: 'imported',
    name: normalizeName(activity.name ?? ''),
    endedAt: new Date(endMs).toISOString(),
    shadowTrack: null,
  });
  const record = await runInTimeSlices(recordComputation, options.clock);
  return activity.sports.some(isNonFootSport)
    ? omitFastestStretches(record)
    : record;
}
