import {
  buildDailyRuns,
  buildRace,
  createDevice,
  failWrites,
  getRecord,
  getRunIds,
  launchDevice,
  launchPopulatedDevice,
  launchWithRuns,
} from '../storage/harness';
import {createBackupText, createTransfer, transferData} from './harness';

test('shares the file, deletes it and reports the counts', async () => {
  const {files, task} = createTransfer(await launchPopulatedDevice());

  await task.createBackup();

  expect(files.exportedFiles).toMatchObject([
    {isShared: true, isDeleted: true},
  ]);
  expect(task.store.getState()).toEqual({
    phase: 'written',
    runCount: 2,
    shadowCount: 1,
    skippedCount: 0,
  });
});

test('names the file after the local date', async () => {
  const device = await launchDevice();
  device.clock.setUtcOffsetMinutes(-480);
  const {files, task} = createTransfer(device);

  await task.createBackup();

  expect(files.exportedFiles[0].name).toBe(
    'Yesterpace-backup-2026-06-09.yesterpace',
  );
});

test('omits the settings that describe one phone', async () => {
  const device = await launchDevice();
  await device.repository.updateSettings({hasCompletedOnboarding: true});

  const text = await createBackupText(device);

  expect(text).toContain('"units":"km"');
  expect(text).not.toMatch(/hasCompletedOnboarding|hasDismissed/);
});

test('skips and counts an unreadable run', async () => {
  const device = await launchPopulatedDevice();
  device.storage.entries.set('runDetail/free', '{');
  const {task} = createTransfer(device);

  await task.createBackup();

  expect(task.store.getState()).toMatchObject({runCount: 1, skippedCount: 1});
});

test('includes the runs that are still loading after launch', async () => {
  const {storage} = await launchWithRuns(buildDailyRuns(150));
  const device = createDevice(storage.entries);
  await device.repository.openStorage();
  const {task} = createTransfer(device);

  await task.createBackup();

  expect(task.store.getState()).toMatchObject({runCount: 150});
});

test('includes an unsaved race and counts it in the record', async () => {
  const source = await launchPopulatedDevice();
  failWrites(source.storage);
  await source.repository.commitFinishedRun(buildRace('unsaved', 'loss'));
  const target = await launchDevice();

  await transferData(source, target);

  expect(getRunIds(target)).toContain('unsaved');
  expect(getRecord(target)).toBe('1–1');
});

test('publishes progress after each of four runs', async () => {
  const {task} = createTransfer(await launchWithRuns(buildDailyRuns(4)));
  const fractions: number[] = [];
  task.store.subscribe(state => {
    if (state.phase === 'writing') {
      fractions.push(state.progressFraction);
    }
  });

  await task.createBackup();

  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('deletes the file unshared after a cancel', async () => {
  const {files, task} = createTransfer(await launchPopulatedDevice());

  const backup = task.createBackup();
  task.cancelTransfer();
  await backup;

  expect(task.store.getState()).toEqual({phase: 'idle'});
  expect(files.exportedFiles).toMatchObject([
    {isShared: false, isDeleted: true},
  ]);
});

test('reports no backup when the share sheet is cancelled', async () => {
  const {files, task} = createTransfer(await launchPopulatedDevice());
  files.setShareAnswer(false);

  await task.createBackup();

  expect(task.store.getState()).toEqual({phase: 'idle'});
});

test('writes one file for a double tap', async () => {
  const {files, task} = createTransfer(await launchPopulatedDevice());

  await Promise.all([task.createBackup(), task.createBackup()]);

  expect(files.exportedFiles).toHaveLength(1);
});

test('deletes the file and reports an error when the disk is full', async () => {
  const {files, task} = createTransfer(await launchPopulatedDevice());
  const file = await files.createExportFile('backup.yesterpace');
  jest.spyOn(file, 'appendText').mockRejectedValue(new Error('ENOSPC'));
  jest.spyOn(files, 'createExportFile').mockResolvedValue(file);

  await task.createBackup();

  expect(files.exportedFiles[0].isDeleted).toBe(true);
  expect(task.store.getState()).toEqual({
    phase: 'failed',
    message: expect.stringContaining('Free up some space'),
  });
});

test('clearResult acts only once the transfer has ended', async () => {
  const {task} = createTransfer(await launchPopulatedDevice());

  const backup = task.createBackup();
  task.clearResult();
  expect(task.store.getState().phase).toBe('writing');
  await backup;
  task.clearResult();

  expect(task.store.getState()).toEqual({phase: 'idle'});
});
