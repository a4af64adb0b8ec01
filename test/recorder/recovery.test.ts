import {RUN_SUMMARY_PREFIX, SHADOW_TRACK_PREFIX} from '../../src/storage/keys';
import {failWrites, launchRecorder} from './launchRecorder';

/** A new process after a race was killed at 20 s and 60 m. */
async function relaunchAfterKill() {
  const app = await launchRecorder();
  await app.startRace();
  await app.moveRunner(20);
  return app.relaunchRecorder();
}

test('offers the unfinished run', async () => {
  const app = await relaunchAfterKill();
  expect(app.getRecoverableRun()).toMatchObject({
    shadowId: 'shadow-1',
    distanceMeters: 60,
    movingSeconds: 20,
  });
});

test('Resume continues the race from the saved totals', async () => {
  const app = await relaunchAfterKill();
  await app.recorder.resumeRecoverableRun();
  await app.moveRunner(11);
  expect(app.getActiveRun()?.status).toMatchObject({
    movingSeconds: 30,
    distanceMeters: 90,
    race: {gapMeters: 15},
  });
});

test('Resume draws the saved route and a new segment', async () => {
  const app = await relaunchAfterKill();
  await app.recorder.resumeRecoverableRun();
  await app.moveRunner(2);
  expect(app.getActiveRun()?.route).toHaveLength(2);
});

test('a run that is killed twice is saved as one run', async () => {
  const secondApp = await relaunchAfterKill();
  await secondApp.recorder.resumeRecoverableRun();
  await secondApp.moveRunner(11);
  const thirdApp = await secondApp.relaunchRecorder();
  await thirdApp.recorder.resumeRecoverableRun();
  await thirdApp.moveRunner(6);
  await thirdApp.recorder.finishRun();

  const app = await thirdApp.relaunchRecorder();
  expect(app.getRuns()).toMatchObject([
    {movingSeconds: 35, distanceMeters: 105},
  ]);
  expect(app.getRecoverableRun()).toBeNull();
});

test('Save finishes the run silently at its last sample', async () => {
  const app = await relaunchAfterKill();
  await app.clock.advanceTime(3_600_000);
  await app.recorder.saveRecoverableRun();
  expect(app.getRuns()).toMatchObject([
    {outcome: 'win', finalGapMeters: 15, endedAt: '2026-06-10T07:00:23.000Z'},
  ]);
  expect(app.getSession().phase).toBe('finished');
  expect(app.getSounds()).toEqual([]);
});

test('Save and Discard tapped together only save', async () => {
  const app = await relaunchAfterKill();
  await Promise.all([
    app.recorder.saveRecoverableRun(),
    app.recorder.discardRecoverableRun(),
  ]);
  expect(app.getRuns()).toHaveLength(1);
});

test('Discard removes the run and leaves the record', async () => {
  const app = await relaunchAfterKill();
  await app.recorder.discardRecoverableRun();
  const nextApp = await app.relaunchRecorder();
  expect(nextApp.getRecoverableRun()).toBeNull();
  expect(nextApp.getShadow()).toMatchObject({wins: 0, losses: 0});
});

test('a failed Discard rejects and keeps the offer', async () => {
  const app = await relaunchAfterKill();
  failWrites(app);
  await expect(app.recorder.discardRecoverableRun()).rejects.toThrow();
  expect(app.getRecoverableRun()?.distanceMeters).toBe(60);
});

test('saves a race against a deleted Shadow as a free run', async () => {
  const app = await relaunchAfterKill();
  await app.repository.deleteShadow('shadow-1');
  await app.recorder.saveRecoverableRun();
  expect(app.getRuns()).toMatchObject([
    {outcome: 'free', shadowId: null, distanceMeters: 60},
  ]);
});

test('resumes a race against an unreadable Shadow as a free run', async () => {
  const app = await relaunchAfterKill();
  app.keyValueStore.entries.set(`${SHADOW_TRACK_PREFIX}shadow-1`, '{');
  await app.recorder.resumeRecoverableRun();
  expect(app.getActiveRun()).toMatchObject({
    shadow: null,
    status: {distanceMeters: 60, race: null},
  });
});

test('offers an older unfinished run after the newest one', async () => {
  const secondApp = await relaunchAfterKill();
  await secondApp.clock.advanceTime(60_000);
  await secondApp.startRun();
  await secondApp.moveRunner(10);
  const app = await secondApp.relaunchRecorder();
  await app.recorder.discardRecoverableRun();
  expect(app.getRecoverableRun()?.movingSeconds).toBe(20);
});

describe('a lost race whose final write failed', () => {
  async function loseRace() {
    const app = await launchRecorder();
    await app.startRace();
    app.keyValueStore.setInterceptor(({method, keys}) => {
      if (
        method === 'setMany' &&
        keys.some(key => key.startsWith(RUN_SUMMARY_PREFIX))
      ) {
        throw new Error('Disk full');
      }
    });
    await app.moveRunner(32, 2.5);
    return app;
  }

  test('is committed as a loss at the next launch', async () => {
    const app = await (await loseRace()).relaunchRecorder();
    expect(app.getRuns()).toMatchObject([
      {outcome: 'loss', distanceMeters: 80, movingSeconds: 32},
    ]);
    expect(app.getShadow()).toMatchObject({wins: 0, losses: 1});
  });

  test('is not offered for recovery', async () => {
    const app = await (await loseRace()).relaunchRecorder();
    expect(app.getRecoverableRun()).toBeNull();
  });

  test('stays a loss after its Shadow is deleted', async () => {
    const firstApp = await loseRace();
    await firstApp.repository.deleteShadow('shadow-1');
    const app = await firstApp.relaunchRecorder();
    expect(app.getRuns()).toMatchObject([
      {outcome: 'loss', shadowId: 'shadow-1'},
    ]);
  });
});
