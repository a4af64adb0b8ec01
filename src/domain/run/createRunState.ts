import {createFixFilter} from './fixFilter';
import {createOdometer} from './odometer';
import {createRunClock} from './runClock';
import {INITIAL_SIGNAL_STATE} from './signals';
import {INITIAL_VOICE_STATE} from './voiceTriggers';
import type {Sample} from '../models';
import type {ClockReading} from './runClock';
import type {RunSetup, RunState} from './types';

/**
 * A run that waits for its first fix at or after `reading`. To restore a run,
 * pass the last sample of its checkpoint: it continues in a new segment.
 */
export function createRunState(
  setup: RunSetup,
  reading: ClockReading,
  lastSample: Sample | null = null,
): RunState {
  const clock = createRunClock(reading);
  return {
    plan: setup.plan,
    shadowTrack: setup.shadowTrack,
    mode: 'waitingForGps',
    clock,
    movingTimeOriginMs: clock.nowMs,
    segmentIndex: lastSample?.segmentIndex ?? 0,
    lastSample,
    lastFixSeconds: lastSample?.t ?? 0,
    filter: createFixFilter(clock.nowMs),
    lastDeliveryTimeMs: clock.nowMs,
    recentFixes: [],
    recentPoints: [],
    isStationary: false,
    odometer: createOdometer(lastSample?.cumMeters ?? 0),
    stop: null,
    pendingSamples: [],
    pendingPause: null,
    negativeGapCount: 0,
    signals: INITIAL_SIGNAL_STATE,
    voice: INITIAL_VOICE_STATE,
  };
}
