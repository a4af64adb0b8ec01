/** The keys of format version 1. docs/storage.md describes their values. */
export const FORMAT_VERSION = 1;

export const FORMAT_VERSION_KEY = 'formatVersion';
export const PENDING_REMOVALS_KEY = 'pendingRemovals';
export const SETTINGS_KEY = 'settings';
export const RUN_INDEX_KEY = 'runs';
export const SHADOW_INDEX_KEY = 'shadows';
export const CHECKPOINT_INDEX_KEY = 'checkpoints';

/** Followed by a UTC month, "2027-01". */
export const RUN_PAGE_PREFIX = 'runPage/';

/** Each is followed by the id of the run or Shadow. */
export const RUN_SUMMARY_PREFIX = 'runSummary/';
export const RUN_DETAIL_PREFIX = 'runDetail/';
export const SHADOW_SUMMARY_PREFIX = 'shadowSummary/';
export const SHADOW_TRACK_PREFIX = 'shadowTrack/';
export const SHADOW_RACES_PREFIX = 'shadowRaces/';

/** Followed by "<run id>/<chunk index>". */
export const CHECKPOINT_CHUNK_PREFIX = 'checkpointChunk/';

/** Followed by "<original key>/<wall time in ms>". */
export const UNREADABLE_PREFIX = 'unreadable/';
