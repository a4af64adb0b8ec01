import {MAX_ACTIVITY_FILE_MEGABYTES} from './limits';

const EXPORT_AGAIN = 'Export it again from your watch or running app.';

const MESSAGE_BY_CODE = {
  file_too_large: `This file is larger than ${MAX_ACTIVITY_FILE_MEGABYTES} MB. Try the FIT file of the same run, which is much smaller.`,
  empty_file: `This file is empty. ${EXPORT_AGAIN}`,
  zip_archive:
    'This is a ZIP archive. Tap it in the Files app to unpack it, then choose the runs inside.',
  gzip_archive:
    'This file is compressed (.gz). Unpack it, then choose the run inside.',
  backup_file: 'This is a Yesterpace backup. Restore it from Settings.',
  unsupported_format: 'This is not a GPX, TCX or FIT file.',
  truncated_file: `This file is cut off before its end. ${EXPORT_AGAIN}`,
  checksum_mismatch: `This file was damaged after it was recorded. ${EXPORT_AGAIN}`,
  malformed_file: `This file is damaged and cannot be read. ${EXPORT_AGAIN}`,
  invalid_timestamp: `This file has a date or time that cannot be read. ${EXPORT_AGAIN}`,
  invalid_number: `This file has a number that cannot be read. ${EXPORT_AGAIN}`,
  route_only:
    'This is a planned route, not a recorded run. Choose the file of a run you have done.',
  not_an_activity:
    'This file holds other watch data, such as a workout plan or settings, not a recorded run.',
  no_track_points: 'This file has no recorded track, so there is no run in it.',
  no_timestamps:
    'This file has a route but no times, so it has no pace to race. Export the run itself, with its times.',
  timestamps_do_not_advance:
    'The clock in this file never moves on, so it has no pace to race.',
  no_distance: 'This activity covers no distance.',
  implausible_duration: 'This activity lasts over a week, so it is not a run.',
  implausible_speed: 'This activity is too fast to be a run.',
} as const;

export type ImportErrorCode = keyof typeof MESSAGE_BY_CODE;

const MAX_QUOTED_VALUE_LENGTH = 40;

interface ImportErrorOptions {
  /** The text that failed to parse. The message quotes it. */
  value?: string;
  cause?: unknown;
}

/** A file that cannot be imported. `message` is shown to the runner. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, {value, cause}: ImportErrorOptions = {}) {
    const message = MESSAGE_BY_CODE[code];
    const quotedValue = value?.trim().slice(0, MAX_QUOTED_VALUE_LENGTH);
    // The first sentence names the cause, so the value goes at its end.
    super(
      quotedValue
        ? message.replace('. ', () => `: “${quotedValue}”. `)
        : message,
      {cause},
    );
    this.name = 'ImportError';
    this.code = code;
  }
}
