import {failWrites, launchRecorder} from './launchRecorder';

type App = Awaited<ReturnType<typeof launchRecorder>>;

async function getSavedSeconds(app: App) {
  await app.clock.flushPromises();
  return (await app.relaunchRecorder()).getRecoverableRun()?.movingSeconds;
}

test.each([
  {seconds: 9, expectedSeconds: 0},
  {seconds: 10, expectedSeconds: 10},
  {seconds: 19, expectedSeconds: 10},
  {seconds: 20, expectedSeconds: 20},
])(
  'has saved $expectedSeconds s after $seconds s',
  async ({seconds, expectedSeconds}) => {
    const app = await launchRecorder();
    await app.startRun();
    await app.moveRunner(seconds);
    expect(await getSavedSeconds(app)).toBe(expectedSeconds);
  },
);

test('saves at a pause', async () => {
  const app = await launchRecorder();
  await app.startRun();
  await app.moveRunner(4);
  app.recorder.pauseRun();
  expect(await getSavedSeconds(app)).toBe(4);
});

test('saves on entering the background', async () => {
  const app = await launchRecorder();
  await app.startRun();
  await app.moveRunner(4);
  app.lifecycle.setForeground(false);
  expect(await getSavedSeconds(app)).toBe(4);
});

test('saves at the halfway line, so that recovery does not repeat it', async () => {
  const app = await launchRecorder();
  await app.startRace({endMode: 'time', targetSeconds: 66});
  await app.moveRunner(34);
  expect(await getSavedSeconds(app)).toBe(33);
});

test('reports a failed checkpoint and keeps recording', async () => {
  const app = await launchRecorder();
  await app.startRun();
  failWrites(app);
  await app.moveRunner(15);
  expect(app.getActiveRun()).toMatchObject({
    hasWriteFailed: true,
    status: {distanceMeters: 45},
  });
});

test('writes the missing samples with the next checkpoint', async () => {
  const app = await launchRecorder();
  await app.startRun();
  failWrites(app);
  await app.moveRunner(15);
  app.keyValueStore.setInterceptor(null);
  await app.moveRunner(5);
  const [checkpoint] = await app.repository.loadCheckpoints();
  expect(checkpoint.samples).toHaveLength(21);
  expect(app.getActiveRun()?.hasWriteFailed).toBe(false);
});

test('the size of a checkpoint does not grow with the run', async () => {
  const app = await launchRecorder();
  const getLastWriteLength = () =>
    JSON.stringify(app.keyValueStore.calls.at(-1)?.entries).length;
  await app.startRun();
  await app.moveRunner(20);
  const earlyLength = getLastWriteLength();
  await app.moveRunner(300);
  expect(getLastWriteLength()).toBeLessThan(earlyLength * 1.1);
});
