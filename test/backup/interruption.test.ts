import {
  buildDailyRuns,
  buildRace,
  captureKillStates,
  failWrites,
  getRecord,
  getRunIds,
  launchDevice,
  launchPopulatedDevice,
  launchWithRuns,
  readAllData,
} from '../storage/harness';
import {
  createBackupFile,
  createBackupText,
  createTransfer,
  restoreText,
} from './harness';

test('restoring again after a kill at any call gives the full result', async () => {
  const source = await launchPopulatedDevice();
  await source.repository.commitFinishedRun(buildRace('remote', 'loss'));
  await source.repository.renameRun('free', 'Hills');
  const text = await createBackupText(source);
  const target = await launchPopulatedDevice();
  await target.repository.commitFinishedRun(buildRace('local', 'win'));

  const states = await captureKillStates(target.storage, () =>
    restoreText(target, text),
  );

  const expectedData = await readAllData(target);
  expect(getRecord(target)).toBe('2–1');
  for (const state of states) {
    const device = await launchDevice(state);
    expect(getRunIds(device)).toContain('local');
    expect((await readAllData(device)).runRecords).not.toContain(null);
    await restoreText(device, text);
    expect(await readAllData(device)).toEqual(expectedData);
  }
});

describe('a restore of four runs', () => {
  async function prepareRestore() {
    const text = await createBackupText(
      await launchWithRuns(buildDailyRuns(4)),
    );
    const device = await launchDevice();
    const {files, task} = createTransfer(device);
    files.setPickedFiles([createBackupFile(text)]);
    return {device, task};
  }

  test('updates the list of runs once', async () => {
    const {device, task} = await prepareRestore();
    const runCounts: number[] = [];
    device.repository.store.subscribe(({runs}) => runCounts.push(runs.length));

    await task.restoreBackup();

    expect(runCounts).toEqual([4]);
  });

  test('adds nothing when cancelled during validation', async () => {
    const {device, task} = await prepareRestore();
    task.store.subscribe(task.cancelTransfer);

    await task.restoreBackup();

    expect(task.store.getState()).toEqual({phase: 'idle'});
    expect(getRunIds(device)).toEqual([]);
  });

  test('keeps the merged runs and reports a partial restore when cancelled later', async () => {
    const {device, task} = await prepareRestore();
    device.storage.setInterceptor(task.cancelTransfer);

    await task.restoreBackup();

    expect(getRunIds(device)).toEqual(['daily-3']);
    expect(task.store.getState()).toEqual({
      phase: 'failed',
      message: expect.stringContaining('stopped partway'),
    });
  });

  test('reports a write failure when the disk is full', async () => {
    const {device, task} = await prepareRestore();
    failWrites(device.storage);

    await task.restoreBackup();

    expect(getRunIds(device)).toEqual([]);
    expect(task.store.getState()).toEqual({
      phase: 'failed',
      message: expect.stringContaining('Free up some space'),
    });
  });
});
