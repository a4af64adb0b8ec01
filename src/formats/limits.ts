export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** About 20 hours of GPX at 1 Hz with heart rate and cadence. */
export const MAX_ACTIVITY_FILE_MEGABYTES = 25;

/** A longer interval between two points is a gap in the recording. */
export const MAX_RECORDING_INTERVAL_SECONDS = 30;
