import {quantizeSample} from '../samples';
import {appendRecentPoint} from './currentSpeed';
import {getMovingSeconds} from './measurements';
import {advanceOdometer, moveCountedPosition} from './odometer';
import type {Sample} from '../models';
import type {TimedFix} from './fixFilter';
import type {RunState} from './types';

/** Advances the odometer to `fix`. The caller emits the sample or holds it. */
export function measureSample(state: RunState, fix: TimedFix): Sample {
  state.odometer = state.isStationary
    ? moveCountedPosition(state.odometer, fix)
    : advanceOdometer(state.odometer, fix);
  const sample = quantizeSample({
    t: getMovingSeconds(state, fix.timeMs),
    cumMeters: state.odometer.meters,
    lat: fix.lat,
    lon: fix.lon,
    accuracy: fix.accuracy,
    segmentIndex: state.segmentIndex,
  });
  state.lastFixSeconds = sample.t;
  state.recentPoints = appendRecentPoint(state.recentPoints, sample);
  return sample;
}
