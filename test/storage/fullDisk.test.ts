import {
  buildRace,
  failWrites,
  getRecord,
  getRunIds,
  launchPopulatedDevice,
  readAllData,
  relaunchDevice,
} from './harness';
import {MUTATIONS} from './mutations';

describe.each(MUTATIONS)('%s', (_, mutate) => {
  test('rejects and changes nothing when its write fails', async () => {
    const device = await launchPopulatedDevice();
    const data = await readAllData(device);
    failWrites(device.storage);

    await expect(mutate(device.repository)).rejects.toThrow('SQLITE_FULL');

    expect(await readAllData(device)).toEqual(data);
    expect(await readAllData(await relaunchDevice(device))).toEqual(data);
  });

  test('has its usual effect when repeated after a failed write', async () => {
    const reference = await launchPopulatedDevice();
    await mutate(reference.repository);
    const device = await launchPopulatedDevice();
    failWrites(device.storage);
    await expect(mutate(device.repository)).rejects.toThrow('SQLITE_FULL');
    device.storage.setInterceptor(null);

    await mutate(device.repository);

    expect(device.storage.entries).toEqual(reference.storage.entries);
  });
});

describe('after a failed final write', () => {
  const race = buildRace('active', 'loss', '2026-03-01T08:00:00.000Z');

  async function launchWithUnsavedRace() {
    const device = await launchPopulatedDevice();
    failWrites(device.storage);
    await device.repository.commitFinishedRun(race);
    device.storage.setInterceptor(null);
    return device;
  }

  test('lists and loads the run from memory', async () => {
    const device = await launchWithUnsavedRace();

    expect(device.getState().unsavedRunIds).toEqual(['active']);
    expect(getRunIds(device)).toEqual(['active', 'race', 'free']);
    expect(await device.repository.loadRun('active')).toEqual(race);
  });

  test('offers the checkpoint only to the next launch', async () => {
    const device = await launchWithUnsavedRace();

    const relaunched = await relaunchDevice(device);

    expect(await device.repository.loadCheckpoints()).toHaveLength(0);
    expect(await relaunched.repository.loadCheckpoints()).toHaveLength(1);
  });

  test('a failed retry rejects and keeps the run', async () => {
    const device = await launchWithUnsavedRace();
    failWrites(device.storage);

    await expect(device.repository.retryUnsavedRuns()).rejects.toThrow(
      'SQLITE_FULL',
    );
    expect(device.getState().unsavedRunIds).toEqual(['active']);
  });

  test('two simultaneous retries count the race once', async () => {
    const device = await launchWithUnsavedRace();

    await Promise.all([
      device.repository.retryUnsavedRuns(),
      device.repository.retryUnsavedRuns(),
    ]);

    expect(device.getState().unsavedRunIds).toEqual([]);
    expect(getRecord(await relaunchDevice(device))).toBe('1–1');
  });

  test('a retry stores a name that was given in the meantime', async () => {
    const device = await launchWithUnsavedRace();
    await device.repository.renameRun('active', 'Hills');

    await device.repository.retryUnsavedRuns();

    const {runs} = (await relaunchDevice(device)).getState();
    expect(runs[0].name).toBe('Hills');
  });

  test.each([
    ['deleteRun', '1–1'],
    ['discardRun', '1–0'],
  ] as const)('%s leaves the record at %s', async (method, expectedRecord) => {
    const device = await launchWithUnsavedRace();

    await device.repository[method]('active');

    expect(getRunIds(device)).toEqual(['race', 'free']);
    expect(getRecord(device)).toBe(expectedRecord);
    expect(await device.repository.loadCheckpoints()).toEqual([]);
  });
});
