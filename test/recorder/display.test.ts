import {getLatitude} from '../run/createRunDriver';
import {FREE_PLAN, launchRecorder} from './launchRecorder';

test('the displayed time steps each second between irregular fixes', async () => {
  const app = await launchRecorder();
  await app.startRun();
  const firstTimeMsBySecond: number[] = [];
  app.recorder.store.subscribe(() => {
    const second = Math.floor(app.getActiveRun()!.status.movingSeconds);
    firstTimeMsBySecond[second] ??= app.clock.getMonotonicTimeMs();
  });
  for (const delayMs of [1300, 900, 2700, 400]) {
    await app.clock.advanceTime(delayMs);
    app.emitFix();
  }
  expect(firstTimeMsBySecond.slice(1)).toEqual([4000, 5000, 6000, 7000, 8000]);
});

test('a time target fires without any fix', async () => {
  const app = await launchRecorder();
  await app.startRun({...FREE_PLAN, endMode: 'time', targetSeconds: 60});
  await app.clock.advanceTime(60_000);
  expect(app.getRuns()).toMatchObject([{movingSeconds: 60}]);
});

test("positions the Shadow on the runner's route", async () => {
  const app = await launchRecorder();
  await app.startRace();
  await app.moveRunner(20);
  const run = app.getActiveRun();
  expect(run?.runnerPosition?.lat).toBeCloseTo(getLatitude(60), 5);
  expect(run?.shadowPosition?.lat).toBeCloseTo(getLatitude(45), 5);
});

test('notifies no subscriber per fix in the background', async () => {
  const app = await launchRecorder();
  await app.startRun();
  const listener = jest.fn();
  app.lifecycle.setForeground(false);
  app.recorder.store.subscribe(listener);
  await app.moveRunner(20);
  expect(listener).not.toHaveBeenCalled();
});

test('publishes the current session on return to the foreground', async () => {
  const app = await launchRecorder();
  await app.startRun();
  app.lifecycle.setForeground(false);
  await app.moveRunner(20);
  app.lifecycle.setForeground(true);
  expect(app.getActiveRun()?.status.distanceMeters).toBe(60);
});

test('publishes a finish in the background', async () => {
  const app = await launchRecorder();
  await app.startRace();
  app.lifecycle.setForeground(false);
  await app.moveRunner(30, 2);
  expect(app.getSession().phase).toBe('finished');
});

describe('lock screen', () => {
  test('appears when Start is tapped', async () => {
    const app = await launchRecorder();
    await app.recorder.startRun(FREE_PLAN);
    expect(app.progressSurface.getCurrentPayload()?.title).toBe('Free run');
  });

  test('updates every 3 s in the background without fixes', async () => {
    const app = await launchRecorder();
    await app.startRun();
    app.lifecycle.setForeground(false);
    app.progressSurface.payloads.length = 0;
    await app.clock.advanceTime(10_000);
    expect(app.progressSurface.payloads.map(({timeText}) => timeText)).toEqual([
      '0:03',
      '0:06',
      '0:09',
    ]);
  });

  test('updates at once on a pause', async () => {
    const app = await launchRecorder();
    await app.startRun();
    app.recorder.pauseRun();
    expect(app.progressSurface.getCurrentPayload()?.statusText).toBe('Paused');
  });

  test('is cleared at the finish', async () => {
    const app = await launchRecorder();
    await app.startRun();
    await app.recorder.finishRun();
    await app.clock.advanceTime(10_000);
    expect(app.progressSurface.getCurrentPayload()).toBeNull();
  });

  test('is cleared when the countdown is cancelled', async () => {
    const app = await launchRecorder();
    await app.recorder.startRun(FREE_PLAN);
    app.recorder.cancelCountdown();
    expect(app.progressSurface.getCurrentPayload()).toBeNull();
  });

  test('is cleared at launch', async () => {
    const app = await launchRecorder();
    const clearProgress = jest.spyOn(app.progressSurface, 'clearProgress');
    await app.recorder.prepareRecovery();
    expect(clearProgress).toHaveBeenCalledTimes(1);
  });
});
