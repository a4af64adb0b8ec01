import {emitFinish} from './emitSamples';
import {getRunStatus} from './getRunStatus';
import {getGapMeters, isInOutage} from './measurements';
import {getProgress} from './progress';
import {updateSignals} from './signals';
import {updateVoice} from './voiceTriggers';
import type {Sample} from '../models';
import type {RunStep} from './types';

/** Before this moving time, GPS jitter exceeds the gap: no loss, no signals. */
const START_GRACE_SECONDS = 10;
const LOSS_SAMPLE_COUNT = 2;

export function checkLoss(step: RunStep, sample: Sample): void {
  const {state} = step;
  const isBehind =
    !state.stop &&
    sample.t >= START_GRACE_SECONDS &&
    (getGapMeters(state, sample) ?? 0) < 0;
  state.negativeGapCount = isBehind ? state.negativeGapCount + 1 : 0;
  if (state.negativeGapCount >= LOSS_SAMPLE_COUNT) {
    emitFinish(step, {isLoss: true});
  }
}

/** Emits the signal group and the voice line that are due. */
export function emitRaceCues({state, effects}: RunStep): void {
  if (state.mode !== 'running' || isInOutage(state)) {
    return;
  }
  const {race, movingSeconds} = getRunStatus(state);
  // Unlike the moving time, the last sample never goes back at an auto-pause.
  const progress =
    state.lastSample && getProgress(state, state.lastSample, null);
  if (!race || !progress) {
    return;
  }
  const {gapMeters, isShadowBeaten} = race;
  const {nowMs} = state.clock;

  const isMuted = isShadowBeaten || movingSeconds < START_GRACE_SECONDS;
  const {signals, dueBeepCount} = updateSignals(
    state.signals,
    isMuted ? 0 : race.beepCount,
    nowMs,
  );
  state.signals = signals;
  if (dueBeepCount) {
    effects.push({kind: 'signal', beepCount: dueBeepCount, gapMeters});
  }

  const {voice, dueTrigger} = updateVoice(
    state.voice,
    {gapMeters, isShadowBeaten, progressFraction: progress.runnerFraction},
    nowMs,
  );
  state.voice = voice;
  if (dueTrigger) {
    effects.push({kind: 'voice', trigger: dueTrigger});
  }
}
