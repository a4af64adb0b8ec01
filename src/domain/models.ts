export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

export const CHARACTERS = ['coach', 'friend', 'rival', 'calm'] as const;
export type Character = (typeof CHARACTERS)[number];

export const END_MODES = ['manual', 'time', 'distance'] as const;
export type EndMode = (typeof END_MODES)[number];

export const OUTCOMES = ['free', 'win', 'loss'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface Position {
  lat: number;
  lon: number;
}

/** One raw reading of the location source. */
export interface Fix {
  /** Milliseconds since the Unix epoch, by the system clock. */
  timestamp: number;
  latitude: number;
  longitude: number;
  /** Horizontal accuracy in metres; negative when the fix is invalid. */
  accuracy: number;
  /** Metres per second; negative when unknown. */
  speed: number;
}

/** Distance at a moving time. Neither value decreases along a track. */
export interface TrackPoint {
  /** Moving seconds since the start. */
  t: number;
  cumMeters: number;
}

export interface Sample extends TrackPoint {
  /** `lat` and `lon` are null without a position: treadmill, pace Shadow. */
  lat: number | null;
  lon: number | null;
  /** Horizontal accuracy in metres; 0 when unknown. */
  accuracy: number;
  /** Increases at a pause, recovery or position jump. No line joins segments. */
  segmentIndex: number;
}

/** The drawable form of a run: one polyline per segment. */
export type Route = Position[][];

/** The options that are fixed when a run starts. */
export interface RunPlan {
  endMode: EndMode;
  /** Non-null only when `endMode` is 'time'. */
  targetSeconds: number | null;
  /** Non-null only when `endMode` is 'distance'. */
  targetMeters: number | null;
  /** Null in a free run. The Shadow may have been deleted since. */
  shadowId: string | null;
  /** The head start: the moving time at which the Shadow starts. */
  shadowDelaySeconds: number;
  autoPause: boolean;
}

/** What is known about a run from its start. */
export interface RunHeader extends RunPlan {
  id: string;
  /** ISO 8601, UTC. */
  startedAt: string;
  /** Minutes east of UTC in the time zone of the start. */
  utcOffsetMinutes: number;
}

/** What the run logic determines at the finish. */
export interface RunResult {
  outcome: Outcome;
  distanceMeters: number;
  movingSeconds: number;
  /** Positive when the runner is ahead; null in a free run. */
  finalGapMeters: number | null;
}

/** Runner and Shadow compared over the distance that both covered. */
export interface RaceComparison {
  shadowTotalMeters: number;
  comparedMeters: number;
  /** Shadow's track time minus runner's moving time; positive when faster. */
  gainedSeconds: number;
}

/** A finished run without its samples. Lists and statistics read only this. */
export interface RunSummary extends RunHeader, RunResult {
  name: string | null;
  source: 'recorded' | 'imported';
  endedAt: string;
  /** ISO 8601 time of the last edit; a restore keeps the newer copy. */
  updatedAt: string;
  /** Null in a free run, or when the Shadow was unreadable at the commit. */
  comparison: RaceComparison | null;
  /**
   * The fastest time for each covered best distance, keyed by whole metres.
   * Excludes estimated time, and is empty for an imported non-foot sport.
   */
  fastestSecondsByDistance: Record<string, number>;
  /** Encoded outline of the route; null when the run has no route. */
  thumbnail: string | null;
}

export interface GapPoint {
  runnerMeters: number;
  gapMeters: number;
}

/** Stored with the run, so that it remains after the Shadow is deleted. */
export interface RaceAnalysis {
  /** A bounded number of points, in order of distance. */
  gapSeries: GapPoint[];
  /** The smallest gap after the start; null for a loss or a very short race. */
  closestPoint: GapPoint | null;
  /** The runner's distance where the Shadow passed; null for a win. */
  passedAtMeters: number | null;
  /** The Shadow's time for each runner split; null beyond its distance. */
  shadowSplitSeconds: Record<Units, (number | null)[]>;
}

export interface RunRecord {
  summary: RunSummary;
  samples: Sample[];
  analysis: RaceAnalysis | null;
}

export interface ShadowSummary {
  id: string;
  name: string;
  character: Character;
  /** Null for a pace Shadow, which has no recorded run. */
  sourceRunId: string | null;
  totalMeters: number;
  /** The first moving time at `totalMeters`. */
  totalSeconds: number;
  createdAt: string;
  /** ISO 8601 time of the last edit, not of a race; a restore keeps the newer. */
  updatedAt: string;
  /** The runner's wins and losses against this Shadow. */
  wins: number;
  losses: number;
  thumbnail: string | null;
}

export interface ShadowRecord {
  summary: ShadowSummary;
  /** A copy of the source run's samples, or the two ends of a pace Shadow. */
  track: Sample[];
}

/** The saved part of a run whose record has not been committed. */
export interface RunCheckpoint {
  header: RunHeader;
  state: 'recording' | 'paused' | 'finished';
  samples: Sample[];
  /** Present once every sample of a finished run is stored. */
  result?: RunResult;
}

export interface Settings {
  units: Units;
  voiceOn: boolean;
  spokenSplitsOn: boolean;
  /** Volume ceiling, 0 to 1. */
  maxVolume: number;
  autoPause: boolean;
  streetMapOn: boolean;
  selectedShadowId: string | null;
  shadowDelaySeconds: number;
  lastEndMode: EndMode;
  lastTargetSeconds: number;
  lastTargetMeters: number;
  hasCompletedOnboarding: boolean;
  hasDismissedBackgroundWarning: boolean;
}
