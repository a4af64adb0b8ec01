const MESSAGE_BY_CODE = {
  unknown_format:
    'This file isn’t a Yesterpace backup. Choose a file whose name ends in .yesterpace.',
  newer_version:
    'This backup is from a newer version of Yesterpace. Update the app, then restore it.',
  truncated_file:
    'This backup is incomplete. It may not have finished downloading or copying.',
  invalid_line: 'This backup is damaged, so nothing was restored.',
  count_mismatch: 'Part of this backup is missing, so nothing was restored.',
  line_too_long:
    'This backup holds a run or Shadow that is too large, so nothing was restored.',
};

export type BackupErrorCode = keyof typeof MESSAGE_BY_CODE;

/** A file that cannot be restored. `message` is for the runner. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode) {
    super(MESSAGE_BY_CODE[code]);
    this.name = 'BackupError';
    this.code = code;
  }
}
