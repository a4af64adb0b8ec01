// Phones hold data in this format. Never regenerate or edit the fixture.
import entries from './fixtures/version1.json';
import {getRunIds, launchDevice, listKeys, readAllData} from './harness';

test('opens every record of format version 1', async () => {
  const device = await launchDevice(entries);

  await readAllData(device);

  expect(getRunIds(device)).toEqual(['won-race', 'free-run', 'treadmill-run']);
  expect(device.getState().unreadableRecordCount).toBe(0);
});

test('reads the settings', async () => {
  const device = await launchDevice(entries);

  expect(device.getState().settings).toMatchObject({
    units: 'mi',
    maxVolume: 0.6,
    selectedShadowId: 'recorded-shadow',
    hasCompletedOnboarding: true,
  });
});

test('reads the samples of a run with a pause', async () => {
  const {repository} = await launchDevice(entries);

  const run = await repository.loadRun('free-run');

  expect(run?.summary.name).toBe('Café loop 🏃');
  expect(run?.samples.map(Object.values)).toEqual([
    [0, 0, -33.86, 151.2, 5, 0],
    [100, 333.33, -33.857002, 151.2, 5, 0],
    [200, 666.67, -33.854005, 151.2, 5, 1],
    [300, 1000, -33.851007, 151.2, 5, 1],
  ]);
});

test('reads the samples of a run without positions', async () => {
  const {repository} = await launchDevice(entries);

  const run = await repository.loadRun('treadmill-run');

  expect(run?.samples.map(Object.values)).toEqual([
    [0, 0, null, null, 0, 0],
    [150, 500, null, null, 0, 0],
  ]);
});

test('reads the comparison and analysis of a race', async () => {
  const {repository} = await launchDevice(entries);

  expect(await repository.loadRun('won-race')).toMatchObject({
    summary: {outcome: 'win', comparison: {gainedSeconds: 10}},
    analysis: {closestPoint: {runnerMeters: 344.8, gapMeters: 28.2}},
  });
});

test("reads a Shadow's record and the races that it counts", async () => {
  const {repository} = await launchDevice(entries);

  expect(await repository.loadShadowBackup('recorded-shadow')).toMatchObject({
    summary: {name: 'Morning', character: 'rival', wins: 1, losses: 1},
    races: {winRunIds: ['won-race'], lossRunIds: ['deleted-race']},
  });
});

test('reads the track of a pace Shadow', async () => {
  const {repository} = await launchDevice(entries);

  expect(await repository.loadShadow('pace-shadow')).toMatchObject({
    track: [
      {t: 0, cumMeters: 0},
      {t: 1500, cumMeters: 5000},
    ],
  });
});

test('reads the checkpoints', async () => {
  const {repository} = await launchDevice(entries);

  expect(await repository.loadCheckpoints()).toMatchObject([
    {
      header: {id: 'active-run'},
      state: 'paused',
      samples: [{t: 0}, {t: 1}, {t: 2}, {t: 3, cumMeters: 9}],
    },
    {
      header: {id: 'finished-run'},
      state: 'finished',
      result: {outcome: 'free', distanceMeters: 3, movingSeconds: 1},
    },
  ]);
});

test('completes the pending removal', async () => {
  const device = await launchDevice(entries);

  expect(listKeys(device, 'runDetail/deleted-race')).toEqual([]);
  expect(listKeys(device, 'pendingRemovals')).toEqual([]);
});
