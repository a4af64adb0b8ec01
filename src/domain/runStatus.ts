import type {BeepCount} from './cues';

export const COUNTDOWN_SECONDS = 3;

export type RunPhase =
  | 'waitingForGps'
  | 'running'
  /** Below the stop speed with auto-pause on, and not yet auto-paused. */
  | 'stopped'
  | 'autoPaused'
  | 'paused';

export function isTimeAdvancing(phase: RunPhase): boolean {
  return phase === 'running' || phase === 'stopped';
}

export interface RaceStatus {
  /** Positive when the runner is ahead. */
  gapMeters: number;
  /** The time that the Shadow needs to reach the runner; negative if ahead. */
  gapSeconds: number | null;
  shadowMeters: number;
  /** The signal band of `gapMeters`; 0 outside 0–30 m. */
  beepCount: BeepCount | 0;
  /** Greater than 0 while the Shadow has not started. */
  headStartRemainingSeconds: number;
  isShadowBeaten: boolean;
}

/** Progress towards the target or, without one, the Shadow's distance. */
export interface TargetProgress {
  /** 0 to 1 */
  runnerFraction: number;
  /** 0 to 1; null in a free run. */
  shadowFraction: number | null;
  remaining:
    {kind: 'time'; seconds: number} | {kind: 'distance'; meters: number};
}

/** What the Active run screen and the lock screen show. */
export interface RunStatus {
  phase: RunPhase;
  movingSeconds: number;
  distanceMeters: number;
  /** Mean over about 20 s; 0 when stopped or unknown. */
  currentSpeedMetersPerSecond: number;
  isGpsWeak: boolean;
  race: RaceStatus | null;
  progress: TargetProgress | null;
}
