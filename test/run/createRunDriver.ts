import {METERS_PER_DEGREE} from '../../src/domain/geo';
import {createRunState} from '../../src/domain/run/createRunState';
import {getRunStatus} from '../../src/domain/run/getRunStatus';
import {stepRun} from '../../src/domain/run/stepRun';
import {createRunPlan, DEFAULT_SETTINGS} from '../../src/domain/settings';
import type {Fix, RunPlan, Sample, TrackPoint} from '../../src/domain/models';
import type {RunAction, RunEffect} from '../../src/domain/run/types';

export const START_MS = Date.UTC(2026, 0, 1, 8);

export interface DriverOptions extends Partial<RunPlan> {
  shadowTrack?: TrackPoint[];
  lastSample?: Sample;
}

/** The latitude that is `meters` north of the start. */
export function getLatitude(meters: number) {
  return 52.5 + meters / METERS_PER_DEGREE;
}

export function buildFix(timestamp: number, meters: number, speed: number) {
  const latitude = getLatitude(meters);
  return {timestamp, latitude, longitude: 13.4, accuracy: 5, speed};
}

/** A Shadow at 3 m/s. With the default head start, an equal pace is 15 m ahead. */
export function buildSteadyTrack(totalMeters = 3000): TrackPoint[] {
  return [
    {t: 0, cumMeters: 0},
    {t: totalMeters / 3, cumMeters: totalMeters},
  ];
}

/** Feeds `stepRun` with a runner who heads due north. */
export function createRunDriver(options: DriverOptions = {}) {
  const {shadowTrack = null, lastSample = null, ...planChanges} = options;
  const plan = {...createRunPlan(DEFAULT_SETTINGS), ...planChanges};
  const effects: (RunEffect & {elapsedSeconds: number})[] = [];
  let monotonicTimeMs = 0;
  let wallTimeMs = START_MS;
  let meters = 0;
  let state = createRunState(
    {plan, shadowTrack},
    {wallTimeMs, monotonicTimeMs},
    lastSample,
  );

  function sendAction(action: RunAction) {
    const step = stepRun(state, {wallTimeMs, monotonicTimeMs, ...action});
    const elapsedSeconds = monotonicTimeMs / 1000;
    state = step.state;
    effects.push(...step.effects.map(effect => ({elapsedSeconds, ...effect})));
  }

  function sendFix(changes: Partial<Fix> = {}) {
    const fix = {...buildFix(wallTimeMs, meters, 3), ...changes};
    sendAction({kind: 'fix', fix});
  }

  /** Moves the runner and the clock without an event. */
  function advanceTime(seconds: number, speed = 0) {
    monotonicTimeMs += Math.round(seconds * 1000);
    wallTimeMs += Math.round(seconds * 1000);
    meters += seconds * speed;
  }

  function getEffects<Kind extends RunEffect['kind']>(kind: Kind) {
    return effects.filter(
      (effect): effect is Extract<(typeof effects)[number], {kind: Kind}> =>
        effect.kind === kind,
    );
  }

  return {
    sendAction,
    sendFix,
    advanceTime,
    getEffects,
    /** One fix at the end of each second. */
    moveRunner(seconds: number, speed: number, changes: Partial<Fix> = {}) {
      for (let second = 0; second < seconds; second += 1) {
        advanceTime(1, speed);
        sendFix({speed, ...changes});
      }
    },
    moveWithoutFixes(seconds: number, speed = 0) {
      advanceTime(seconds, speed);
      sendAction({kind: 'tick'});
    },
    jumpPosition(distanceMeters: number) {
      meters += distanceMeters;
    },
    jumpWallTime(deltaMs: number) {
      wallTimeMs += deltaMs;
    },
    getState: () => state,
    getStatus: () => getRunStatus(state),
    getSamples: () => getEffects('sample').map(({sample}) => sample),
    getTones: () => getEffects('tone').map(({tone}) => tone),
    getTriggers: () => getEffects('voice').map(({trigger}) => trigger),
    /** Undefined until the run has finished. */
    getResult: () => getEffects('finish').at(0)?.result,
  };
}

/** A run whose first fix has been accepted at 0 s. */
export function startRun(options?: DriverOptions, firstFix?: Partial<Fix>) {
  const run = createRunDriver(options);
  run.sendFix(firstFix);
  return run;
}

export function startRace(options?: DriverOptions) {
  return startRun({shadowTrack: buildSteadyTrack(), ...options});
}
