import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {buildRunRecord} from '../builders';
import {
  buildDailyRuns,
  createDevice,
  failWrites,
  getRunIds,
  launchDevice,
  launchPopulatedDevice,
  launchWithRuns,
  listKeys,
  relaunchDevice,
} from './harness';

test('opens an empty store with the defaults', async () => {
  const device = await launchDevice();

  expect(device.getState()).toEqual({
    status: 'ready',
    settings: DEFAULT_SETTINGS,
    runs: [],
    isLoadingRuns: false,
    shadows: [],
    unsavedRunIds: [],
    unreadableRecordCount: 0,
  });
});

test('opens an empty store on a full disk', async () => {
  const device = createDevice();
  failWrites(device.storage);

  await device.repository.openStorage();

  expect(device.getState().status).toBe('ready');
});

test("reports 'failed' when the store cannot be read", async () => {
  const device = createDevice();
  device.storage.setInterceptor(() => Promise.reject(new Error('EIO')));

  await device.repository.openStorage();

  expect(device.getState().status).toBe('failed');
});

test('opens on a second attempt after a failed read', async () => {
  const device = createDevice((await launchPopulatedDevice()).storage.entries);
  device.storage.setInterceptor(({keys}) =>
    keys.includes('runs') ? Promise.reject(new Error('EIO')) : undefined,
  );
  await device.repository.openStorage();
  device.storage.setInterceptor(null);

  await device.repository.openStorage();

  expect(getRunIds(device)).toEqual(['race', 'free']);
});

test('writes nothing to a store of a newer format', async () => {
  const device = await launchDevice({formatVersion: '2'});

  await expect(
    device.repository.addImportedRun(buildRunRecord()),
  ).rejects.toThrow("Storage status is 'newerFormat'");
  expect(listKeys(device)).toEqual(['formatVersion']);
});

test('reads only the indexes and the settings at launch', async () => {
  const device = await relaunchDevice(await launchPopulatedDevice());

  expect(
    device.storage.calls.map(({method, keys}) => `${method} ${keys}`),
  ).toEqual([
    'getMany formatVersion',
    'getMany pendingRemovals',
    'getMany settings',
    'getMany shadows',
    'getMany checkpoints',
    'getMany runs',
    'getMany runPage/2026-02',
    'getMany runPage/2026-01',
  ]);
});

describe('with a year of daily runs', () => {
  let entries: Map<string, string>;

  beforeAll(async () => {
    ({entries} = (await launchWithRuns(buildDailyRuns(366))).storage);
  });

  async function openNewestPages() {
    const device = createDevice(entries);
    await device.repository.openStorage();
    return device;
  }

  test('is ready after reading the newest four months', async () => {
    const {runs, isLoadingRuns} = (await openNewestPages()).getState();

    expect(runs).toHaveLength(122);
    expect(runs[0].id).toBe('daily-365');
    expect(isLoadingRuns).toBe(true);
  });

  test('publishes the older runs in one update', async () => {
    const device = await openNewestPages();
    const updates: unknown[] = [];
    device.repository.store.subscribe(({runs, isLoadingRuns}) =>
      updates.push([runs.length, isLoadingRuns]),
    );

    await device.clock.flushPromises();

    expect(updates).toEqual([[366, false]]);
  });

  test('deletes a run whose page is not loaded yet', async () => {
    const device = await openNewestPages();

    await device.repository.deleteRun('daily-0');
    await device.clock.flushPromises();

    expect(getRunIds(device).at(-1)).toBe('daily-1');
    expect(getRunIds(device)).toHaveLength(365);
  });

  test('reads the older runs again 5 s after a failed read', async () => {
    const device = await openNewestPages();
    device.storage.setInterceptor(() => Promise.reject(new Error('EIO')));
    await device.clock.flushPromises();
    expect(device.getState().isLoadingRuns).toBe(true);
    device.storage.setInterceptor(null);

    await device.clock.advanceTime(5000);

    expect(getRunIds(device)).toHaveLength(366);
  });

  test('loads no older runs after all data is deleted', async () => {
    const device = await openNewestPages();

    await device.repository.deleteAllData();
    await device.clock.flushPromises();

    expect(getRunIds(device)).toEqual([]);
    expect(listKeys(device)).toEqual([]);
  });

  test("rewrites only its own month's page to rename a run", async () => {
    const device = await launchDevice(entries);

    await device.repository.renameRun('daily-40', 'Hills');

    expect(device.storage.calls.at(-1)?.keys).toEqual([
      'runSummary/daily-40',
      'runPage/2000-02',
    ]);
  });
});
