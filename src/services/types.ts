import type {ComponentType} from 'react';
import type {Fix, Position, Route} from '../domain/models';
import type {ProgressPayload} from '../domain/progressPayload';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. Jumps when the system clock is set. */
  getWallTimeMs(): number;
  /** Milliseconds since an arbitrary origin. Never jumps, and includes sleep. */
  getMonotonicTimeMs(): number;
  /** Minutes east of UTC in the device's time zone at `wallTimeMs`. */
  getUtcOffsetMinutes(wallTimeMs: number): number;
  /** Calls `callback` once after `delayMs`. The result cancels the timer. */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
  /** Resolves in a later task, so that rendering and input can proceed. */
  yieldToEventLoop(): Promise<void>;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export type LocationError = 'permissionDenied' | 'positionUnavailable';

export interface LocationSource {
  /** At most one watch may be active. The result stops it. */
  startWatch(
    onFix: (fix: Fix) => void,
    onError: (error: LocationError) => void,
  ): Unsubscribe;
}

export type LocationAccess =
  | 'notRequested'
  | 'refused'
  | 'servicesOff'
  | 'imprecise'
  | 'whileUsing'
  | 'always';

export type NotificationAccess = 'notRequested' | 'refused' | 'granted';

/** The `get` methods never show a prompt. */
export interface Permissions {
  getLocationAccess(): Promise<LocationAccess>;
  requestLocationAccess(): Promise<void>;
  requestBackgroundLocationAccess(): Promise<void>;
  requestPreciseLocation(): Promise<void>;
  getNotificationAccess(): Promise<NotificationAccess>;
  requestNotificationAccess(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/**
 * Plays one sound at a time while ducking other audio. The two play methods
 * resolve when the sound ends or is stopped, and reject when playback fails.
 */
export interface AudioOutput {
  playFile(fileName: string, volume: number): Promise<void>;
  speakText(text: string, volume: number): Promise<void>;
  stopPlayback(): void;
  /** Restores the volume of other audio. Called when the queue is empty. */
  deactivateSession(): void;
}

export type {ProgressPayload};

/** Neither method rejects: a run continues without the lock screen. */
export interface ProgressSurface {
  showProgress(payload: ProgressPayload): Promise<void>;
  /** Also removes whatever an earlier process left behind. */
  clearProgress(): Promise<void>;
}

export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Confirmation {
  title: string;
  message: string;
  /** The destructive button, shown beside "Cancel". */
  confirmLabel: string;
}

export interface Dialogs {
  confirmAction(confirmation: Confirmation): Promise<boolean>;
}

export type HapticEvent = 'selection' | 'start' | 'pause' | 'finish';

export interface Haptics {
  playHaptic(event: HapticEvent): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the temporary copy that the picker made. */
  deleteCopy(): Promise<void>;
}

export interface ExportFile {
  /** Appends `text` as UTF-8. */
  appendText(text: string): Promise<void>;
  /** Opens the share sheet. Resolves to false when the user cancels it. */
  shareFile(): Promise<boolean>;
  deleteFile(): Promise<void>;
}

export interface Files {
  /** Opens the system picker. Resolves to no files when the user cancels it. */
  pickFiles(kind: 'activities' | 'backup'): Promise<PickedFile[]>;
  /** Creates an empty temporary file. */
  createExportFile(fileName: string): Promise<ExportFile>;
}

export interface MapMarker {
  kind: 'start' | 'finish' | 'runner' | 'shadow';
  position: Position;
}

/** The view fills its parent, fits the route, and takes no gestures. */
export interface MapViewProps {
  route: Route;
  markers: MapMarker[];
}

export interface Services {
  clock: Clock;
  lifecycle: AppLifecycle;
  location: LocationSource;
  permissions: Permissions;
  audio: AudioOutput;
  progressSurface: ProgressSurface;
  keyValueStore: KeyValueStore;
  dialogs: Dialogs;
  haptics: Haptics;
  files: Files;
  /** The street map; null when the build has no Google Maps API key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Returns a UUID. */
  createId(): string;
}
