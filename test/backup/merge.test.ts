import {
  buildRace,
  getRecord,
  getRunIds,
  launchDevice,
  launchPopulatedDevice,
  readAllData,
  relaunchDevice,
} from '../storage/harness';
import {createBackupText, restoreText, transferData} from './harness';

/** Two phones that start with the same data. */
async function launchTwoDevices() {
  const source = await launchPopulatedDevice();
  return {source, target: await relaunchDevice(source)};
}

test('reports the added runs and Shadows', async () => {
  const result = await transferData(
    await launchPopulatedDevice(),
    await launchDevice(),
  );

  expect(result).toEqual({
    phase: 'restored',
    runCount: 2,
    shadowCount: 1,
    unchangedCount: 0,
  });
});

test("changes nothing when restoring the phone's own backup", async () => {
  const device = await launchPopulatedDevice();
  const entries = new Map(device.storage.entries);

  const result = await transferData(device, device);

  expect(result).toMatchObject({runCount: 0, unchangedCount: 3});
  expect(device.storage.entries).toEqual(entries);
});

test('keeps a run that is not in the backup', async () => {
  const {source, target} = await launchTwoDevices();
  await source.repository.deleteRun('free');

  await transferData(source, target);

  expect(getRunIds(target)).toEqual(['race', 'free']);
});

describe.each([
  ['source', 'Source'],
  ['target', 'Target'],
] as const)('when the %s has the later edit', (laterDevice, expectedName) => {
  async function launchWithClockAhead() {
    const devices = await launchTwoDevices();
    devices[laterDevice].clock.jumpWallTime(60_000);
    return devices;
  }

  test('keeps its run name', async () => {
    const {source, target} = await launchWithClockAhead();
    await source.repository.renameRun('race', 'Source');
    await target.repository.renameRun('race', 'Target');

    await transferData(source, target);

    expect(target.getState().runs[0].name).toBe(expectedName);
  });

  test('keeps its Shadow name', async () => {
    const {source, target} = await launchWithClockAhead();
    await source.repository.updateShadow('shadow-1', {name: 'Source'});
    await target.repository.updateShadow('shadow-1', {name: 'Target'});

    await transferData(source, target);

    expect(target.getState().shadows[0].name).toBe(expectedName);
  });
});

test("keeps a Shadow's new name when the backup has a later race", async () => {
  const {source, target} = await launchTwoDevices();
  await target.repository.updateShadow('shadow-1', {name: 'Evening'});
  source.clock.jumpWallTime(60_000);
  await source.repository.commitFinishedRun(buildRace('later', 'win'));

  await transferData(source, target);

  expect(target.getState().shadows).toMatchObject([{name: 'Evening', wins: 2}]);
});

test('counts the races of both phones once each', async () => {
  const {source, target} = await launchTwoDevices();
  await source.repository.commitFinishedRun(buildRace('a', 'win'));
  await source.repository.commitFinishedRun(buildRace('b', 'loss'));
  await target.repository.commitFinishedRun(buildRace('c', 'win'));

  await transferData(source, target);
  await transferData(source, target);

  expect(getRecord(target)).toBe('3–1');
});

test('does not count a deleted race again when it is restored', async () => {
  const {source, target} = await launchTwoDevices();
  await target.repository.deleteRun('race');

  await transferData(source, target);

  expect(getRunIds(target)).toEqual(['race', 'free']);
  expect(getRecord(target)).toBe('1–0');
});

test('counts a race that was deleted before the backup', async () => {
  const {source, target} = await launchTwoDevices();
  await source.repository.commitFinishedRun(buildRace('deleted', 'loss'));
  await source.repository.deleteRun('deleted');

  await transferData(source, target);

  expect(getRecord(target)).toBe('1–1');
});

test.each(['runDetail/race', 'shadowTrack/shadow-1', 'shadowRaces/shadow-1'])(
  'repairs a corrupt %s',
  async key => {
    const {source, target} = await launchTwoDevices();
    target.storage.entries.set(key, '{');

    await transferData(source, target);

    expect(await readAllData(target)).toEqual(await readAllData(source));
  },
);

describe('settings', () => {
  test('are restored on a phone that has just completed onboarding', async () => {
    const target = await launchDevice();
    target.clock.jumpWallTime(60_000);
    await target.repository.updateSettings({
      hasCompletedOnboarding: true,
      units: 'km',
    });

    await transferData(await launchPopulatedDevice(), target);

    expect((await relaunchDevice(target)).getState().settings).toMatchObject({
      units: 'mi',
      selectedShadowId: 'shadow-1',
      hasCompletedOnboarding: true,
    });
  });

  test('keep the later change of each field', async () => {
    const {source, target} = await launchTwoDevices();
    await target.repository.updateSettings({lastTargetSeconds: 600});
    await source.repository.updateSettings({maxVolume: 0.2});
    source.clock.jumpWallTime(60_000);
    target.clock.jumpWallTime(60_000);
    await source.repository.updateSettings({lastTargetSeconds: 900});
    await target.repository.updateSettings({maxVolume: 0.8});

    await transferData(source, target);

    expect(target.getState().settings).toMatchObject({
      lastTargetSeconds: 900,
      maxVolume: 0.8,
    });
  });

  test('never take hasCompletedOnboarding from the file', async () => {
    const text = (await createBackupText(await launchDevice())).replace(
      '"units":"km"',
      '"units":"mi","hasCompletedOnboarding":true',
    );
    const target = await launchDevice();

    await restoreText(target, text);

    expect(target.getState().settings).toMatchObject({
      units: 'mi',
      hasCompletedOnboarding: false,
    });
  });

  test('do not select a Shadow that the backup skipped', async () => {
    const source = await launchPopulatedDevice();
    source.storage.entries.set('shadowTrack/shadow-1', '{');
    const target = await launchDevice();

    await transferData(source, target);

    expect(target.getState().settings).toMatchObject({
      units: 'mi',
      selectedShadowId: null,
    });
  });
});
