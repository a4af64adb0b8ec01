import {createStore} from 'zustand/vanilla';
import {restoreLiveRouteIncrementally} from '../../domain/liveRoute';
import {createRunState} from '../../domain/run/createRunState';
import {getRunStatus} from '../../domain/run/getRunStatus';
import {runInTimeSlices} from '../../services/runInTimeSlices';
import {createLockScreen} from './createLockScreen';
import {createRecording} from './createRecording';
import {playCues} from './playCues';
import {readClock} from './readClock';
import {
  commitFinishedCheckpoints,
  summarizeCheckpoint,
  finishRecoveredRun,
  loadRecoveredRun,
} from './recovery';
import {startCountdown} from './startCountdown';
import type {Incremental} from '../../domain/incremental';
import type {
  RunCheckpoint,
  RunPlan,
  RunRecord,
  ShadowRecord,
} from '../../domain/models';
import type {Unsubscribe} from '../../services/types';
import type {RecorderSession, RecorderState, RunRecorder} from '../types';
import type {FinishedRun, Recording, RecordingOptions} from './createRecording';
import type {RecorderDependencies, ResumedRun} from './types';

interface SessionOptions {
  checkpoint: ResumedRun | null;
  skipCountdown: boolean;
}

export function createRunRecorder(
  dependencies: RecorderDependencies,
): RunRecorder {
  const {services, repository, audioQueue, locationMonitor} = dependencies;
  const {clock, lifecycle, progressSurface} = services;
  const store = createStore<RecorderState>(() => ({
    session: {phase: 'idle'},
    recoverableRun: null,
  }));
  /** In the background, the store's session lags behind this one. */
  let session: RecorderSession = {phase: 'idle'};
  let recording: Recording | null = null;
  let checkpoints: RunCheckpoint[] = [];
  let cancelCountdownTimer: Unsubscribe | null = null;
  let unsubscribeFromFixes: Unsubscribe | null = null;
  let finalWrite: Promise<void> = Promise.resolve();
  /** True while a start or recovery waits for storage: a second tap is ignored. */
  let isBusy = false;
  let isDisposed = false;

  function setSession(nextSession: RecorderSession): void {
    const hasPhaseChanged = nextSession.phase !== session.phase;
    session = nextSession;
    if (hasPhaseChanged || lifecycle.isInForeground()) {
      store.setState({session});
    }
  }

  function publishRecording(): void {
    if (recording) {
      setSession({phase: 'active', run: recording.getActiveRun()});
    }
  }

  function setCheckpoints(nextCheckpoints: RunCheckpoint[]): void {
    checkpoints = nextCheckpoints;
    const newest = checkpoints.at(0);
    store.setState({
      recoverableRun: newest ? summarizeCheckpoint(newest) : null,
    });
  }

  /** Ignores `task` during a run, a countdown or another task. */
  async function runUnlessBusy(task: () => Promise<void>): Promise<void> {
    if (isBusy || session.phase === 'countdown' || session.phase === 'active') {
      return;
    }
    isBusy = true;
    try {
      await task();
    } finally {
      isBusy = false;
    }
  }

  async function commitRecord(
    computation: Incremental<RunRecord> | null,
  ): Promise<void> {
    if (computation) {
      const record = await runInTimeSlices(computation, clock);
      await repository.commitFinishedRun(record);
      setSession({phase: 'finished', runId: record.summary.id});
    } else {
      setSession({phase: 'idle'});
    }
  }

  async function saveFinishedRun(run: FinishedRun | null): Promise<void> {
    if (run) {
      await run.checkpointWrite;
    }
    await commitRecord(run && run.recordComputation);
  }

  function endSession(run: FinishedRun | null): void {
    const unsubscribe = unsubscribeFromFixes;
    recording = null;
    const progressRemoval = progressSurface.clearProgress();
    finalWrite = saveFinishedRun(run);
    // Only the watch keeps a locked phone's process running. The next run has
    // its own subscription, so it can start before this one is released.
    Promise.all([finalWrite, progressRemoval])
      .then(() => audioQueue.waitUntilIdle())
      .then(unsubscribe);
  }

  function beginRecording(
    options: Omit<RecordingOptions, 'onChange' | 'onFinish'>,
  ): void {
    recording = createRecording(dependencies, {
      ...options,
      onChange: publishRecording,
      onFinish: endSession,
    });
    recording.applyAction({kind: 'tick'});
  }

  function beginSession(
    plan: RunPlan,
    shadow: ShadowRecord | null,
    {checkpoint, skipCountdown}: SessionOptions,
  ): void {
    if (isDisposed) {
      return;
    }
    // iOS starts a watch or a Live Activity only in the foreground, and the
    // runner may lock the phone during the countdown.
    unsubscribeFromFixes = locationMonitor.subscribeToFixes(fix =>
      recording?.applyAction({kind: 'fix', fix}),
    );
    const summary = shadow && shadow.summary;
    const lockScreen = createLockScreen(dependencies, summary);
    const options = {plan, shadow, checkpoint, lockScreen};
    if (skipCountdown) {
      beginRecording(options);
      return;
    }

    const setup = {plan, shadowTrack: shadow && shadow.track};
    lockScreen.updateLockScreen(
      getRunStatus(createRunState(setup, readClock(clock))),
    );
    cancelCountdownTimer = startCountdown(
      clock,
      remainingSeconds => {
        playCues(dependencies, [{kind: 'tone', tone: 'countdown'}], {
          character: null,
          samples: [],
        });
        setSession({phase: 'countdown', remainingSeconds, shadow: summary});
      },
      () => beginRecording(options),
    );
  }

  const unsubscribeFromLifecycle = lifecycle.subscribe(isInForeground => {
    if (!isInForeground) {
      recording?.writeCheckpoint();
    } else if (store.getState().session !== session) {
      store.setState({session});
    }
  });

  /** Runs `task` on the newest checkpoint, then offers the next one. */
  function resolveCheckpoint(
    task: (checkpoint: RunCheckpoint) => Promise<void>,
  ): Promise<void> {
    return runUnlessBusy(async () => {
      if (checkpoints.length > 0) {
        await task(checkpoints[0]);
        setCheckpoints(checkpoints.slice(1));
      }
    });
  }

  return {
    store,

    async prepareRecovery() {
      if (session.phase === 'idle') {
        progressSurface.clearProgress();
        const stored = await repository.loadCheckpoints();
        await commitFinishedCheckpoints(dependencies, stored);
        setCheckpoints(
          stored.filter(({samples, result}) => !result && samples.length > 0),
        );
      }
    },

    startRun: (plan, {skipCountdown} = {skipCountdown: false}) =>
      runUnlessBusy(async () => {
        const {shadowId} = plan;
        const shadow = shadowId ? await repository.loadShadow(shadowId) : null;
        if (shadowId && !shadow) {
          throw new Error(
            `Shadow is missing or unreadable: shadowId=${shadowId}`,
          );
        }
        beginSession(plan, shadow, {checkpoint: null, skipCountdown});
      }),

    cancelCountdown() {
      if (session.phase === 'countdown') {
        cancelCountdownTimer?.();
        endSession(null);
      }
    },

    pauseRun: () => recording?.applyAction({kind: 'pause'}),
    resumeRun: () => recording?.applyAction({kind: 'resume'}),

    finishRun() {
      recording?.applyAction({kind: 'finish'});
      return finalWrite;
    },

    acknowledgeFinish() {
      if (session.phase === 'finished') {
        setSession({phase: 'idle'});
      }
    },

    resumeRecoverableRun: () =>
      resolveCheckpoint(async stored => {
        const {checkpoint, shadow} = await loadRecoveredRun(repository, stored);
        const liveRoute = await runInTimeSlices(
          restoreLiveRouteIncrementally(checkpoint.samples),
          clock,
        );
        beginSession(checkpoint.header, shadow, {
          checkpoint: {...checkpoint, liveRoute},
          skipCountdown: true,
        });
      }),

    saveRecoverableRun: () =>
      resolveCheckpoint(async stored => {
        const recoveredRun = await loadRecoveredRun(repository, stored);
        await commitRecord(finishRecoveredRun(recoveredRun, readClock(clock)));
      }),

    discardRecoverableRun: () =>
      resolveCheckpoint(({header}) => repository.deleteCheckpoint(header.id)),

    dispose() {
      isDisposed = true;
      cancelCountdownTimer?.();
      recording?.stopTicks();
      recording = null;
      unsubscribeFromFixes?.();
      unsubscribeFromLifecycle();
    },
  };
}
