import type {StoreApi} from 'zustand/vanilla';
import type {
  RunCheckpoint,
  RunRecord,
  Settings,
  ShadowRecord,
} from '../../src/domain/models';
import type {
  KeyValueStore,
  LocationAccess,
  NotificationAccess,
  ProgressPayload,
} from '../../src/services/types';
import type {NoiseProfileName} from '../simulation/noise';

/** The conditions around the app. They persist across a page reload. */
export interface Controls {
  speedMetersPerSecond: number;
  isRunnerStopped: boolean;
  noiseProfileName: NoiseProfileName;
  hasGpsOutage: boolean;
  /** Simulated seconds per real second; 0 freezes the clock. */
  timeScale: number;
  locationAccess: LocationAccess;
  notificationAccess: NotificationAccess;
  /** A locked phone has the app in the background. */
  isLocked: boolean;
  areReadsFailing: boolean;
  areWritesFailing: boolean;
}

interface AudioLogEntry {
  id: number;
  wallTimeMs: number;
  /** The file name or the spoken text. */
  content: string;
  volume: number;
}

export interface SystemAlert {
  title: string;
  message: string;
  buttons: {label: string; isDestructive?: boolean; onPress(): void}[];
}

/** What the device shows and plays outside the app's own views. */
export interface Outputs {
  wallTimeMs: number;
  progressPayload: ProgressPayload | null;
  /** Oldest first. */
  audioLog: AudioLogEntry[];
  /** The first one is on screen. */
  alerts: SystemAlert[];
}

export interface DeviceStores {
  controls: StoreApi<Controls>;
  outputs: StoreApi<Outputs>;
}

export interface QueuedFile {
  name: string;
  content: string | Uint8Array;
  /** Reads never resolve, which holds an import or restore in progress. */
  isReadBlocked?: boolean;
}

export interface ResetOptions {
  /** ISO 8601. When given, the clock starts frozen at this time. */
  frozenTime?: string;
  controls?: Partial<Controls>;
  /** Each race is added to its Shadow's wins or losses. */
  runs?: RunRecord[];
  shadows?: ShadowRecord[];
  /** Makes the app offer "Recover run?". */
  unfinishedRun?: Pick<RunCheckpoint, 'header' | 'samples'>;
  settings?: Partial<Settings>;
  hasSampleHistory?: boolean;
}

/** Arguments and results are serializable, so Playwright can call each one. */
export interface PreviewCommands {
  /** Erases the device, stores the given data and launches the app. */
  resetDevice(options?: ResetOptions): Promise<void>;
  /** Kills the app without notice and launches it again. */
  relaunchApp(): Promise<void>;
  /** Adds the sample runs and Shadows to the stored data, and relaunches. */
  loadSampleHistory(): Promise<void>;
  setControls(changes: Partial<Controls>): Promise<void>;
  /** Runs every timer, GPS fix and write of the next `seconds` at full speed. */
  advanceTime(seconds: number): Promise<void>;
  /** The next file picker returns `files` without opening. */
  queuePickedFiles(files: QueuedFile[]): Promise<void>;
  getOutputs(): Promise<Omit<Outputs, 'alerts'>>;
}

/** `window.preview` on the phone page. */
export interface PreviewHandle extends PreviewCommands, DeviceStores {
  /** The raw storage, for writing a corrupt record. */
  keyValueStore: KeyValueStore;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}
