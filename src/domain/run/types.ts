import type {BeepCount, Tone, VoiceTrigger} from '../cues';
import type {
  Fix,
  RunPlan,
  RunResult,
  Sample,
  TrackPoint,
  Units,
} from '../models';
import type {FixFilter, TimedFix} from './fixFilter';
import type {Odometer} from './odometer';
import type {ClockReading, RunClock} from './runClock';
import type {SignalState} from './signals';
import type {Stop} from './stop';
import type {VoiceState} from './voiceTriggers';

export interface RunSetup {
  plan: RunPlan;
  /** Null in a free run. */
  shadowTrack: readonly TrackPoint[] | null;
}

export type RunAction =
  {kind: 'fix'; fix: Fix} | {kind: 'tick' | 'pause' | 'resume' | 'finish'};

export type RunEvent = RunAction & ClockReading;

export type RunEffect =
  | {kind: 'sample'; sample: Sample}
  | {kind: 'tone'; tone: Tone}
  | {kind: 'signal'; beepCount: BeepCount; gapMeters: number}
  | {kind: 'voice'; trigger: VoiceTrigger}
  /** Emitted for each unit, because the chosen unit is a live setting. */
  | {
      kind: 'split';
      units: Units;
      splitNumber: number;
      movingSeconds: number;
      gapMeters: number | null;
    }
  /** `result` is null when the run ended before its first accepted fix. */
  | {kind: 'finish'; result: RunResult | null};

/** A manual pause whose segment has no closing sample yet. */
export interface PendingPause {
  timeMs: number;
  movingSeconds: number;
  /** The last fix that was recorded before the pause. */
  lastFix: TimedFix;
}

/** Every field has a bounded size, apart from the constant Shadow track. */
export interface RunState extends RunSetup {
  /** 'resuming' lasts from a manual resume until the next accepted fix. */
  mode:
    | 'waitingForGps'
    | 'running'
    | 'resuming'
    | 'autoPaused'
    | 'paused'
    | 'finished';
  clock: RunClock;
  /** While running, moving time is run time minus this value. */
  movingTimeOriginMs: number;
  segmentIndex: number;
  /** The last emitted sample. */
  lastSample: Sample | null;
  /** The moving time of the last fix, at which the gap is measured. */
  lastFixSeconds: number;

  filter: FixFilter;
  /** When the last accepted fix arrived, which can be after its timestamp. */
  lastDeliveryTimeMs: number;
  /** For the speed: the fixes of the last 10 s, or the last 3 after an outage. */
  recentFixes: readonly TimedFix[];
  /** Distance over the last 20 s, for the current pace. */
  recentPoints: readonly TrackPoint[];
  /** True when the speed at the last fix was below the stop speed. */
  isStationary: boolean;
  odometer: Odometer;

  /** Non-null only while running with auto-pause on. */
  stop: Stop | null;
  /** Emitted if `stop` is moving time, and dropped if it is a pause. */
  pendingSamples: readonly Sample[];
  pendingPause: PendingPause | null;

  negativeGapCount: number;
  signals: SignalState;
  voice: VoiceState;
}

/**
 * The result of one event. While `stepRun` builds it, `state` is a shallow
 * copy: its fields may be assigned, but their values are never mutated.
 */
export interface RunStep {
  state: RunState;
  effects: RunEffect[];
}
