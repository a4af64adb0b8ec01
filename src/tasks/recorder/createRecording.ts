import {EMPTY_LIVE_ROUTE} from '../../domain/liveRoute';
import {createRunState} from '../../domain/run/createRunState';
import {getRunStatus} from '../../domain/run/getRunStatus';
import {isOutage} from '../../domain/run/measurements';
import {stepRun} from '../../domain/run/stepRun';
import {hasPosition} from '../../domain/samples';
import {getPositionAtMeters} from '../../domain/track';
import {createFinishedRecordIncrementally} from './createFinishedRecordIncrementally';
import {createRunLog} from './createRunLog';
import {playCues} from './playCues';
import {readClock} from './readClock';
import type {Incremental} from '../../domain/incremental';
import type {
  RunPlan,
  RunRecord,
  RunResult,
  ShadowRecord,
} from '../../domain/models';
import type {RunAction, RunEffect} from '../../domain/run/types';
import type {Unsubscribe} from '../../services/types';
import type {ActiveRun} from '../types';
import type {LockScreen} from './createLockScreen';
import type {RunLog} from './createRunLog';
import type {RecorderDependencies, ResumedRun} from './types';

const TICK_MS = 1000;

export interface FinishedRun {
  /** The write of the checkpoint that holds the result. Never rejects. */
  checkpointWrite: Promise<void>;
  recordComputation: Incremental<RunRecord>;
}

export interface RecordingOptions {
  plan: RunPlan;
  shadow: ShadowRecord | null;
  /** The run to continue; null for a new run. */
  checkpoint: ResumedRun | null;
  lockScreen: LockScreen;
  onChange(): void;
  /** `run` is null when the run ended before its first accepted fix. */
  onFinish(run: FinishedRun | null): void;
}

/** One run from the end of its countdown: feeds `stepRun`, applies its effects. */
export interface Recording {
  applyAction(action: RunAction): void;
  getActiveRun(): ActiveRun;
  writeCheckpoint(): void;
  stopTicks(): void;
}

/** Forces a checkpoint, so that a recovered run does not repeat the cue. */
function isOneTimeAnnouncement(effect: RunEffect): boolean {
  return (
    effect.kind === 'split' ||
    (effect.kind === 'voice' && effect.trigger === 'halfway')
  );
}

/** Ticks begin with the first action. */
export function createRecording(
  dependencies: RecorderDependencies,
  options: RecordingOptions,
): Recording {
  const {services, repository} = dependencies;
  const {clock} = services;
  const {plan, shadow, checkpoint, lockScreen, onChange} = options;
  const runId = checkpoint?.header.id ?? services.createId();
  let state = createRunState(
    {plan, shadowTrack: shadow && shadow.track},
    readClock(clock),
    checkpoint?.samples.at(-1),
  );
  let status = getRunStatus(state);
  let log: RunLog | null = checkpoint && createRunLog(repository, checkpoint);
  let cancelTick: Unsubscribe | null = null;

  function createNewLog(): RunLog {
    const wallTimeMs = clock.getWallTimeMs();
    const header = {
      ...plan,
      id: runId,
      startedAt: new Date(wallTimeMs).toISOString(),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(wallTimeMs),
    };
    return createRunLog(repository, {
      header,
      samples: [],
      liveRoute: EMPTY_LIVE_ROUTE,
    });
  }

  function writeCheckpoint(): void {
    const isPaused = state.mode === 'paused' || state.mode === 'autoPaused';
    if (state.mode !== 'finished') {
      log?.writeCheckpoint(isPaused ? 'paused' : 'recording').then(onChange);
    }
  }

  function stopTicks(): void {
    cancelTick?.();
  }

  function applyTick(): void {
    applyAction({kind: 'tick'});
  }

  /** Ticks fall on whole seconds of moving time, so the display steps evenly. */
  function scheduleTick(): void {
    const elapsedMs =
      state.mode === 'running'
        ? Math.round(status.movingSeconds * 1000) % TICK_MS
        : 0;
    const scheduledTimeMs = clock.getMonotonicTimeMs();
    cancelTick = clock.startTimer(TICK_MS - elapsedMs, () => {
      // After a suspension, a tick before the queued fixes would be an outage.
      if (isOutage(clock.getMonotonicTimeMs() - scheduledTimeMs)) {
        cancelTick = clock.startTimer(TICK_MS, applyTick);
      } else {
        applyTick();
      }
    });
  }

  function finishLog(result: RunResult | null): FinishedRun | null {
    if (!log || !result) {
      return null;
    }
    const {header, samples} = log;
    const wallTimeMs = clock.getWallTimeMs();
    return {
      checkpointWrite: log.writeCheckpoint('finished', result),
      recordComputation: createFinishedRecordIncrementally({
        header,
        result,
        samples,
        shadow,
        wallTimeMs,
      }),
    };
  }

  function applyAction(action: RunAction): void {
    if (state.mode === 'finished') {
      return;
    }
    stopTicks();
    const previousPhase = status.phase;
    const step = stepRun(state, {...action, ...readClock(clock)});
    const {effects} = step;
    state = step.state;

    for (const effect of effects) {
      if (effect.kind === 'sample') {
        log ??= createNewLog();
        log.appendSample(effect.sample);
      }
    }
    playCues(dependencies, effects, {
      character: shadow && shadow.summary.character,
      samples: log?.samples ?? [],
    });

    const finish = effects.find(effect => effect.kind === 'finish');
    if (finish) {
      options.onFinish(finishLog(finish.result));
      return;
    }

    status = getRunStatus(state);
    if (
      status.phase !== previousPhase ||
      log?.isCheckpointDue() ||
      effects.some(isOneTimeAnnouncement)
    ) {
      writeCheckpoint();
    }
    lockScreen.updateLockScreen(status);
    scheduleTick();
    onChange();
  }

  function getActiveRun(): ActiveRun {
    const samples = log?.samples ?? [];
    const lastSample = samples.at(-1);
    return {
      runId,
      plan,
      shadow: shadow && shadow.summary,
      status,
      route: log?.getRoute() ?? EMPTY_LIVE_ROUTE.route,
      runnerPosition:
        lastSample && hasPosition(lastSample)
          ? {lat: lastSample.lat, lon: lastSample.lon}
          : null,
      shadowPosition:
        status.race && getPositionAtMeters(samples, status.race.shadowMeters),
      hasWriteFailed: log?.hasWriteFailed() ?? false,
    };
  }

  return {applyAction, getActiveRun, writeCheckpoint, stopTicks};
}
