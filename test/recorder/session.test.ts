import {buildFix} from '../run/createRunDriver';
import {
  failWrites,
  FREE_PLAN,
  launchRecorder,
  RACE_PLAN,
} from './launchRecorder';

test('counts down from 3, then waits for GPS', async () => {
  const app = await launchRecorder();
  const sessions: unknown[] = [];
  app.recorder.store.subscribe(({session}) => sessions.push(session));
  await app.recorder.startRun(FREE_PLAN);
  await app.clock.advanceTime(3000);
  expect(sessions).toMatchObject([
    {phase: 'countdown', remainingSeconds: 3},
    {phase: 'countdown', remainingSeconds: 2},
    {phase: 'countdown', remainingSeconds: 1},
    {phase: 'active', run: {status: {phase: 'waitingForGps'}}},
  ]);
});

test('a cancelled countdown starts no run and stops the watch', async () => {
  const app = await launchRecorder();
  await app.recorder.startRun(FREE_PLAN);
  app.recorder.cancelCountdown();
  await app.clock.advanceTime(5000);
  expect(app.getSession()).toEqual({phase: 'idle'});
  expect(app.location.isWatching()).toBe(false);
});

test('a double Start runs one countdown', async () => {
  const app = await launchRecorder();
  await app.addShadow();
  await Promise.all([
    app.recorder.startRun(RACE_PLAN),
    app.recorder.startRun(RACE_PLAN),
  ]);
  await app.clock.advanceTime(10_000);
  expect(app.getSounds()).toEqual(Array(3).fill('tone-countdown'));
});

test('Start rejects and stays idle when the Shadow is missing', async () => {
  const app = await launchRecorder();
  await expect(app.recorder.startRun(RACE_PLAN)).rejects.toThrow('shadow-1');
  expect(app.getSession()).toEqual({phase: 'idle'});
});

test('Finish before the first fix saves no run', async () => {
  const app = await launchRecorder();
  await app.recorder.startRun(FREE_PLAN, {skipCountdown: true});
  await app.recorder.finishRun();
  expect(app.getSession()).toEqual({phase: 'idle'});
  expect(app.getRuns()).toEqual([]);
});

test('saves the run with the time and UTC offset of its first fix', async () => {
  const app = await launchRecorder();
  app.clock.setUtcOffsetMinutes(120);
  await app.startRun();
  app.clock.setUtcOffsetMinutes(60);
  await app.moveRunner(20);
  await app.recorder.finishRun();
  expect(app.getRuns()).toMatchObject([
    {
      startedAt: '2026-06-10T07:00:03.000Z',
      endedAt: '2026-06-10T07:00:23.000Z',
      utcOffsetMinutes: 120,
      distanceMeters: 60,
      movingSeconds: 20,
    },
  ]);
});

test('never ends a run before its start when the clock is set back', async () => {
  const app = await launchRecorder();
  await app.startRun();
  app.clock.jumpWallTime(-3_600_000);
  await app.moveRunner(20);
  await app.recorder.finishRun();
  expect(app.getRuns()[0].endedAt).toBe('2026-06-10T07:00:23.000Z');
});

test('a double Finish saves one run and counts one win', async () => {
  const app = await launchRecorder();
  await app.startRace();
  await app.moveRunner(20);
  await Promise.all([app.recorder.finishRun(), app.recorder.finishRun()]);
  expect(app.getRuns()).toHaveLength(1);
  expect(app.getShadow()).toMatchObject({wins: 1, losses: 0});
});

test('a loss finishes the run and counts against the runner', async () => {
  const app = await launchRecorder();
  await app.startRace();
  await app.moveRunner(30, 2);
  expect(app.getSession().phase).toBe('finished');
  expect(app.getShadow()).toMatchObject({wins: 0, losses: 1});
});

test('stays active with the watch on until the final write ends', async () => {
  const app = await launchRecorder();
  await app.startRun();
  app.keyValueStore.setInterceptor(() => new Promise(() => {}));
  app.recorder.finishRun();
  await app.clock.advanceTime(60_000);
  expect(app.getSession().phase).toBe('active');
  expect(app.location.isWatching()).toBe(true);
});

test('stops the watch when the last cue has ended', async () => {
  const app = await launchRecorder();
  await app.startRace();
  await app.moveRunner(5);
  await app.recorder.finishRun();
  await app.clock.advanceTime(1999);
  expect(app.location.isWatching()).toBe(true);
  await app.clock.advanceTime(1);
  expect(app.location.isWatching()).toBe(false);
});

test('stops the watch only after the lock screen is cleared', async () => {
  const app = await launchRecorder();
  await app.startRun();
  jest
    .spyOn(app.progressSurface, 'clearProgress')
    .mockImplementation(
      () => new Promise(resolve => app.clock.startTimer(10_000, resolve)),
    );
  await app.recorder.finishRun();
  await app.clock.advanceTime(9999);
  expect(app.location.isWatching()).toBe(true);
  await app.clock.advanceTime(1);
  expect(app.location.isWatching()).toBe(false);
});

test('applies queued fixes before the first tick after a suspension', async () => {
  const app = await launchRecorder();
  await app.startRun({...FREE_PLAN, endMode: 'time', targetSeconds: 60});
  const {clock} = app;
  const startMs = clock.getWallTimeMs();
  const {getMonotonicTimeMs} = clock;
  // Both clocks advance by 70 s while no timer fires.
  clock.getMonotonicTimeMs = () => getMonotonicTimeMs() + 70_000;
  clock.jumpWallTime(70_000);
  await clock.advanceTime(1000);
  for (let second = 1; second <= 70; second += 1) {
    app.location.emitFix(buildFix(startMs + second * 1000, second * 3, 3));
  }
  await clock.flushPromises();
  expect(app.getRuns()).toMatchObject([{distanceMeters: 180}]);
});

test('finishes with an unsaved run when the final write fails', async () => {
  const app = await launchRecorder();
  await app.startRun();
  failWrites(app);
  await app.recorder.finishRun();
  const [runId] = app.repository.store.getState().unsavedRunIds;
  expect(app.getSession()).toEqual({phase: 'finished', runId});
});

test('acknowledging a finish returns to idle', async () => {
  const app = await launchRecorder();
  await app.startRun();
  await app.recorder.finishRun();
  app.recorder.acknowledgeFinish();
  expect(app.getSession()).toEqual({phase: 'idle'});
});

describe('Keep running right after a loss', () => {
  async function keepRunning() {
    const app = await launchRecorder();
    await app.startRace({shadowDelaySeconds: 0});
    await app.moveRunner(11, 2);
    await app.recorder.startRun(FREE_PLAN, {skipCountdown: true});
    app.emitFix();
    await app.moveRunner(10);
    return app;
  }

  test('records the new run on the same watch', async () => {
    const app = await keepRunning();
    expect(app.getActiveRun()?.status.distanceMeters).toBe(30);
    expect(app.location.getStartCount()).toBe(1);
  });

  test('plays the loss tone and line in full', async () => {
    const app = await keepRunning();
    expect(app.audio.plays.slice(-3)).toMatchObject([
      {content: 'tone-loss.wav', startTimeMs: 14_000},
      {content: 'tone-start.wav', startTimeMs: 15_000},
      {content: expect.stringContaining('rival-loss'), startTimeMs: 16_000},
    ]);
  });
});

test('dispose stops the ticks and the watch', async () => {
  const app = await launchRecorder();
  await app.startRun();
  await app.moveRunner(5);
  app.recorder.dispose();
  expect(app.clock.getPendingTimerCount()).toBe(0);
  expect(app.location.isWatching()).toBe(false);
});
