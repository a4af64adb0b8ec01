import {buildShadowRecord} from '../builders';
import {
  buildRace,
  captureKillStates,
  getRecord,
  getRunIds,
  launchDevice,
  launchPopulatedDevice,
  listKeys,
  readAllData,
  relaunchDevice,
  type Device,
} from './harness';
import {MUTATIONS} from './mutations';

/** Includes the keys, so that a leftover key is a difference. */
async function readOutcome(device: Device) {
  return {data: await readAllData(device), keys: listKeys(device)};
}

test.each([
  ...MUTATIONS,
  [
    'commitFinishedRun',
    repository => repository.commitFinishedRun(buildRace('active', 'loss')),
  ] satisfies (typeof MUTATIONS)[number],
])('a kill at any call of %s applies all or nothing', async (_, mutate) => {
  const device = await launchPopulatedDevice();
  const before = await readOutcome(await relaunchDevice(device));

  const states = await captureKillStates(device.storage, () =>
    mutate(device.repository),
  );

  const after = await readOutcome(await relaunchDevice(device));
  expect(after).not.toEqual(before);
  for (const state of states) {
    const outcome = await readOutcome(await launchDevice(state));
    expect([before, after]).toContainEqual(outcome);
  }
});

test('a kill at any call of a race loses at most 10 samples', async () => {
  const {repository, storage} = await launchDevice();
  const {summary, samples} = buildRace('race', 'win');
  const writer = repository.createCheckpointWriter(summary);
  await writer.writeCheckpoint('recording', []);

  for (let sampleCount = 10; sampleCount <= 60; sampleCount += 10) {
    const states = await captureKillStates(storage, () =>
      writer.writeCheckpoint('recording', samples.slice(0, sampleCount)),
    );
    for (const state of states) {
      const relaunched = await launchDevice(state);
      const [checkpoint] = await relaunched.repository.loadCheckpoints();
      expect([
        samples.slice(0, sampleCount - 10),
        samples.slice(0, sampleCount),
      ]).toContainEqual(checkpoint.samples);
    }
  }
});

test('saving after a kill at any call of a finish counts the race once', async () => {
  const {repository, storage} = await launchDevice();
  const race = buildRace('race', 'win');
  await repository.addShadow(buildShadowRecord());
  await repository
    .createCheckpointWriter(race.summary)
    .writeCheckpoint('recording', race.samples);

  const states = await captureKillStates(storage, () =>
    repository.commitFinishedRun(race),
  );

  for (const state of states) {
    const device = await launchDevice(state);
    const checkpoints = await device.repository.loadCheckpoints();
    await Promise.all(
      checkpoints.map(() => device.repository.commitFinishedRun(race)),
    );
    expect(getRunIds(device)).toEqual(['race']);
    expect(getRecord(device)).toBe('1–0');
  }
});

test('a rebuilt index omits a run whose deletion was interrupted', async () => {
  const {repository, storage} = await launchPopulatedDevice();
  storage.setInterceptor(({method}) =>
    method === 'removeMany' ? Promise.reject(new Error('EIO')) : undefined,
  );
  await repository.deleteRun('race');

  const device = await launchDevice(storage.entries.set('runs', '{'));

  expect(getRunIds(device)).toEqual(['free']);
});

test('keeps a run that was added again while its removal was pending', async () => {
  const device = await launchPopulatedDevice();
  const race = buildRace('race', 'win');
  device.storage.setInterceptor(({method}) =>
    method === 'removeMany' ? Promise.reject(new Error('EIO')) : undefined,
  );
  await device.repository.deleteRun('race');

  await device.repository.addImportedRun(race);

  const {repository} = await relaunchDevice(device);
  expect(await repository.loadRun('race')).toEqual(race);
});
