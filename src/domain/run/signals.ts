import type {BeepCount} from '../cues';

export const SIGNAL_RANGE_METERS = 30;
const DOUBLE_SIGNAL_METERS = 20;
const TRIPLE_SIGNAL_METERS = 10;
const MIN_VOLUME_FRACTION = 0.4;
const REPEAT_INTERVAL_MS = 5000;
/** Two groups within a shorter interval would sound like one. */
export const MIN_SIGNAL_INTERVAL_MS = 2000;
/** Without it, an event that arrives 1 ms early delays a repeat by a second. */
const REPEAT_TOLERANCE_MS = 250;

export interface SignalState {
  lastGroupTimeMs: number | null;
  /** The lowest beep count since the last group. A higher one plays early. */
  minBeepCount: BeepCount | 0;
}

export const INITIAL_SIGNAL_STATE: SignalState = {
  lastGroupTimeMs: null,
  minBeepCount: 0,
};

/** The signal band of a gap; 0 outside 0–30 m. */
export function getBeepCount(gapMeters: number): BeepCount | 0 {
  if (gapMeters < 0 || gapMeters > SIGNAL_RANGE_METERS) {
    return 0;
  }
  if (gapMeters > DOUBLE_SIGNAL_METERS) {
    return 1;
  }
  return gapMeters > TRIPLE_SIGNAL_METERS ? 2 : 3;
}

/** 40% of `maxVolume` at a gap of 30 m, rising linearly to 100% at 0 m. */
export function getSignalVolume(gapMeters: number, maxVolume: number): number {
  const proximity = (SIGNAL_RANGE_METERS - gapMeters) / SIGNAL_RANGE_METERS;
  return (
    maxVolume * (MIN_VOLUME_FRACTION + (1 - MIN_VOLUME_FRACTION) * proximity)
  );
}

/** `beepCount` is the current band, or 0 while signals are muted. */
export function updateSignals(
  signals: SignalState,
  beepCount: BeepCount | 0,
  nowMs: number,
): {signals: SignalState; dueBeepCount: BeepCount | null} {
  const isCloser = beepCount > signals.minBeepCount;
  const intervalMs = isCloser
    ? MIN_SIGNAL_INTERVAL_MS
    : REPEAT_INTERVAL_MS - REPEAT_TOLERANCE_MS;
  const elapsedMs = nowMs - (signals.lastGroupTimeMs ?? -Infinity);
  if (beepCount !== 0 && elapsedMs >= intervalMs) {
    return {
      signals: {lastGroupTimeMs: nowMs, minBeepCount: beepCount},
      dueBeepCount: beepCount,
    };
  }
  return {
    signals: isCloser ? signals : {...signals, minBeepCount: beepCount},
    dueBeepCount: null,
  };
}
