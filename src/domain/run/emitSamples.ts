import {MAX_ROUNDING_ERROR_METERS} from '../analysis/precision';
import {UNITS} from '../models';
import {quantizeSample} from '../samples';
import {getCrossingSeconds} from '../track';
import {METERS_PER_UNIT} from '../units';
import {getGapMeters, getMovingSeconds, getRunnerMeters} from './measurements';
import {findTargetCrossing} from './targetCrossing';
import type {Sample, Units} from '../models';
import type {RunStep} from './types';

function countCompletedSplits(sample: Sample, units: Units): number {
  return Math.floor(
    (sample.cumMeters + MAX_ROUNDING_ERROR_METERS) / METERS_PER_UNIT[units],
  );
}

/** After an outage that covers several splits, only the last one is emitted. */
function emitSplits(step: RunStep, before: Sample, after: Sample): void {
  for (const units of UNITS) {
    const splitNumber = countCompletedSplits(after, units);
    if (splitNumber > countCompletedSplits(before, units)) {
      const cumMeters = Math.min(
        splitNumber * METERS_PER_UNIT[units],
        after.cumMeters,
      );
      const t = getCrossingSeconds(before, after, cumMeters);
      step.effects.push({
        kind: 'split',
        units,
        splitNumber,
        movingSeconds: t,
        gapMeters: getGapMeters(step.state, {t, cumMeters}),
      });
    }
  }
}

/** Ends the run at its last sample, unless it has already ended. */
export function emitFinish(step: RunStep, {isLoss} = {isLoss: false}): void {
  const {state, effects} = step;
  const {lastSample, shadowTrack} = state;
  if (state.mode === 'finished') {
    return;
  }
  state.mode = 'finished';
  if (!lastSample) {
    effects.push({kind: 'finish', result: null});
    return;
  }

  const raceOutcome = isLoss ? 'loss' : 'win';
  effects.push({kind: 'tone', tone: isLoss ? 'loss' : 'finish'});
  if (shadowTrack) {
    effects.push({kind: 'voice', trigger: raceOutcome});
  }
  effects.push({
    kind: 'finish',
    result: {
      outcome: shadowTrack ? raceOutcome : 'free',
      distanceMeters: lastSample.cumMeters,
      movingSeconds: lastSample.t,
      // The runner's distance is unknown after the last fix.
      finalGapMeters: getGapMeters(state, {
        t: Math.min(lastSample.t, state.lastFixSeconds),
        cumMeters: lastSample.cumMeters,
      }),
    },
  });
}

/** If `sample` is beyond the target, emits the crossing and finishes instead. */
export function emitSample(step: RunStep, sample: Sample): void {
  const {state} = step;
  if (state.mode === 'finished') {
    return;
  }
  const before = state.lastSample ?? sample;
  const crossing = findTargetCrossing(state.plan, before, sample);
  state.lastSample = crossing ?? sample;
  step.effects.push({kind: 'sample', sample: state.lastSample});
  emitSplits(step, before, state.lastSample);
  if (crossing) {
    emitFinish(step);
  }
}

/** Counts an unclassified stop as moving time. */
export function emitPendingSamples(step: RunStep): void {
  const {pendingSamples} = step.state;
  step.state.stop = null;
  step.state.pendingSamples = [];
  pendingSamples.forEach(sample => emitSample(step, sample));
}

/** Makes the last sample agree with the current distance and `seconds`. */
export function emitClosingSample(
  step: RunStep,
  seconds = getMovingSeconds(step.state),
): void {
  emitPendingSamples(step);
  const {lastSample} = step.state;
  const cumMeters = getRunnerMeters(step.state);
  if (
    lastSample &&
    (seconds > lastSample.t || cumMeters > lastSample.cumMeters)
  ) {
    emitSample(step, quantizeSample({...lastSample, t: seconds, cumMeters}));
  }
}
