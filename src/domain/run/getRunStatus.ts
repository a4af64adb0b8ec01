import {getTotalMeters} from '../analysis/trackEnd';
import {getSecondsAtMeters} from '../track';
import {getCurrentSpeed} from './currentSpeed';
import {
  getGapMeters,
  getMovingSeconds,
  getMsWithoutFix,
  getRunnerMeters,
  isInOutage,
  isStopConfirmed,
} from './measurements';
import {getProgress} from './progress';
import {getBeepCount} from './signals';
import type {TrackPoint} from '../models';
import type {RaceStatus, RunPhase, RunStatus} from '../runStatus';
import type {RunState} from './types';

export const WEAK_GPS_MS = 15_000;

function getPhase(state: RunState): RunPhase {
  switch (state.mode) {
    case 'finished':
      return 'paused';
    case 'resuming':
      // The next fix is normally under 1 s away, too soon for a notice.
      return isInOutage(state) ? 'waitingForGps' : 'running';
    default:
      return isStopConfirmed(state) ? 'stopped' : state.mode;
  }
}

function getRaceStatus(state: RunState, runner: TrackPoint): RaceStatus | null {
  const {shadowTrack, plan, lastFixSeconds} = state;
  // Both distances belong to the last fix, but the Shadow moves in an outage.
  const t = isInOutage(state) ? runner.t : lastFixSeconds;
  const gapMeters = getGapMeters(state, {t, cumMeters: runner.cumMeters});
  if (!shadowTrack || gapMeters === null) {
    return null;
  }
  const arrivalSeconds = getSecondsAtMeters(shadowTrack, runner.cumMeters);
  return {
    gapMeters,
    gapSeconds:
      arrivalSeconds === null
        ? null
        : arrivalSeconds + plan.shadowDelaySeconds - t,
    shadowMeters: runner.cumMeters - gapMeters,
    beepCount: getBeepCount(gapMeters),
    headStartRemainingSeconds: Math.max(0, plan.shadowDelaySeconds - runner.t),
    isShadowBeaten: runner.cumMeters >= getTotalMeters(shadowTrack),
  };
}

/** The status at the time of the last event. */
export function getRunStatus(state: RunState): RunStatus {
  const runner: TrackPoint = {
    // A time target waits for the next fix, or for a stop to be classified.
    t: Math.min(getMovingSeconds(state), state.plan.targetSeconds ?? Infinity),
    cumMeters: getRunnerMeters(state),
  };
  const phase = getPhase(state);
  const race = getRaceStatus(state, runner);
  const isMoving =
    phase === 'running' && !state.isStationary && !isInOutage(state);
  return {
    phase,
    movingSeconds: runner.t,
    distanceMeters: runner.cumMeters,
    currentSpeedMetersPerSecond: isMoving
      ? getCurrentSpeed(state.recentPoints)
      : 0,
    isGpsWeak:
      state.mode !== 'waitingForGps' && getMsWithoutFix(state) >= WEAK_GPS_MS,
    race,
    progress: getProgress(state, runner, race && race.shadowMeters),
  };
}
