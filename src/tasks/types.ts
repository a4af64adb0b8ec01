import type {StoreApi} from 'zustand/vanilla';
import type {Cue} from '../domain/cues';
import type {
  Fix,
  Position,
  Route,
  RunPlan,
  ShadowSummary,
} from '../domain/models';
import type {RunStatus} from '../domain/runStatus';
import type {
  LocationAccess,
  NotificationAccess,
  Unsubscribe,
} from '../services/types';

export interface AudioQueue {
  enqueueCue(cue: Cue): void;
  /** Stops whatever plays, clears the queue and plays `cue`. */
  previewCue(cue: Cue): void;
  /** Resolves when no cue is playing or waiting. */
  waitUntilIdle(): Promise<void>;
}

/** 'weak' after an inaccurate fix, or when fixes stop for `WEAK_GPS_MS`. */
export type GpsSignal = 'searching' | 'weak' | 'ready';

export interface LocationState {
  /** Null until the first check has finished. */
  locationAccess: LocationAccess | null;
  notificationAccess: NotificationAccess | null;
  gpsSignal: GpsSignal;
}

/** Owns the permission status and the only location watch. */
export interface LocationMonitor {
  store: StoreApi<LocationState>;
  /** Reads the permissions again. Also runs on each return to the foreground. */
  refreshAccess(): Promise<void>;
  /** Keeps the watch on in the foreground only, for the GPS status on Home. */
  startSignalPreview(): Unsubscribe;
  /** Keeps the watch on, also in the background, and forwards each fix. */
  subscribeToFixes(onFix: (fix: Fix) => void): Unsubscribe;
  dispose(): void;
}

export interface ActiveRun {
  runId: string;
  plan: RunPlan;
  shadow: ShadowSummary | null;
  status: RunStatus;
  /** A bounded number of points. Its identity changes only with its content. */
  route: Route;
  runnerPosition: Position | null;
  /** The Shadow's distance, located on the runner's own route. */
  shadowPosition: Position | null;
  /** True from a failed checkpoint until the next successful one. */
  hasWriteFailed: boolean;
}

export interface RecoverableRun {
  runId: string;
  startedAt: string;
  utcOffsetMinutes: number;
  shadowId: string | null;
  distanceMeters: number;
  movingSeconds: number;
}

export type RecorderSession =
  | {phase: 'idle'}
  | {phase: 'countdown'; remainingSeconds: number; shadow: ShadowSummary | null}
  | {phase: 'active'; run: ActiveRun}
  /** The run is in the repository, saved or listed in `unsavedRunIds`. */
  | {phase: 'finished'; runId: string};

export interface RecorderState {
  /**
   * In the background, changes only with its `phase`, so that a locked phone
   * renders nothing per fix. It is updated on return to the foreground.
   */
  session: RecorderSession;
  /** The newest run that an earlier process left unfinished. */
  recoverableRun: RecoverableRun | null;
}

/** Each method does nothing in a phase where it does not apply. */
export interface RunRecorder {
  store: StoreApi<RecorderState>;
  /**
   * Call once storage is open. Clears the lock screen, commits the checkpoints
   * that have a result and sets `recoverableRun`. Rejects when a read fails.
   */
  prepareRecovery(): Promise<void>;
  /**
   * Starts the countdown or, with `skipCountdown`, the run. Rejects when the
   * plan's Shadow cannot be read.
   */
  startRun(plan: RunPlan, options?: {skipCountdown: boolean}): Promise<void>;
  cancelCountdown(): void;
  pauseRun(): void;
  resumeRun(): void;
  /** Before the first accepted fix there is no run: the phase becomes 'idle'. */
  finishRun(): Promise<void>;
  /** Changes 'finished' to 'idle', once Result is open. */
  acknowledgeFinish(): void;
  resumeRecoverableRun(): Promise<void>;
  /** Finishes the run at its last sample; the phase becomes 'finished'. */
  saveRecoverableRun(): Promise<void>;
  discardRecoverableRun(): Promise<void>;
  dispose(): void;
}

export type ImportFileResult = {fileName: string} & (
  | {status: 'waiting' | 'reading' | 'cancelled'}
  | {status: 'imported' | 'duplicate'; runId: string}
  /** `message` names the cause in a runner's words. */
  | {status: 'failed'; message: string}
);

export interface ImportState {
  isRunning: boolean;
  /** 0 to 1 across all files. */
  progressFraction: number;
  files: ImportFileResult[];
}

export interface ActivityImporter {
  store: StoreApi<ImportState>;
  /** Imports each picked file in turn. Rejects only when the picker fails. */
  importActivities(): Promise<void>;
  /** Keeps the runs of the files that have finished. */
  cancelImport(): void;
  /** Empties `files` unless an import is running. */
  clearResults(): void;
}

export type BackupState =
  | {phase: 'idle'}
  | {phase: 'writing' | 'restoring'; progressFraction: number}
  | {
      phase: 'written';
      runCount: number;
      shadowCount: number;
      /** Unreadable records, which the file does not contain. */
      skippedCount: number;
    }
  | {
      phase: 'restored';
      /** Runs and Shadows that were added or updated. */
      runCount: number;
      shadowCount: number;
      /** Records whose stored copy was the same or newer, and duplicate imports. */
      unchangedCount: number;
    }
  /** `message` names the cause in a runner's words. */
  | {phase: 'failed'; message: string};

export interface BackupTask {
  store: StoreApi<BackupState>;
  /** Writes the file, then opens the share sheet. */
  createBackup(): Promise<void>;
  /** Opens the file picker, validates the whole file, then merges it. */
  restoreBackup(): Promise<void>;
  /** A cancelled restore keeps the records that it has merged. */
  cancelTransfer(): void;
  /** Returns to 'idle' unless a transfer is running. */
  clearResult(): void;
}
