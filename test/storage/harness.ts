import {createRepository} from '../../src/storage/createRepository';
import {
  buildRunHeader,
  buildRunRecord,
  buildSamples,
  buildShadowRecord,
} from '../builders';
import {createFakeClock} from '../fakes/createFakeClock';
import {createMemoryKeyValueStore} from '../fakes/createMemoryKeyValueStore';
import type {RunRecord} from '../../src/domain/models';
import type {MemoryKeyValueStore} from '../fakes/createMemoryKeyValueStore';

export type Entries = Map<string, string> | Record<string, string>;
export type Device = ReturnType<typeof createDevice>;

/** A repository that is not yet open, over a copy of `entries`. */
export function createDevice(entries: Entries = {}) {
  const storage = createMemoryKeyValueStore(entries);
  const clock = createFakeClock();
  const repository = createRepository(storage, clock);
  return {storage, clock, repository, getState: repository.store.getState};
}

/** Opens a copy of `entries` and waits for the whole history. */
export async function launchDevice(entries: Entries = {}) {
  const device = createDevice(entries);
  await device.repository.openStorage();
  await device.clock.flushPromises();
  return device;
}

export function relaunchDevice(device: Device) {
  return launchDevice(device.storage.entries);
}

export function getRunIds(device: Device) {
  return device.getState().runs.map(run => run.id);
}

/** The first Shadow's record, such as "2–1". */
export function getRecord(device: Device) {
  const [{wins, losses}] = device.getState().shadows;
  return `${wins}–${losses}`;
}

export function listKeys(device: Device, prefix = '') {
  return [...device.storage.entries.keys()]
    .filter(key => key.startsWith(prefix))
    .sort();
}

export function failWrites(storage: MemoryKeyValueStore) {
  storage.setInterceptor(({method}) => {
    if (method === 'setMany') {
      throw new Error('SQLITE_FULL');
    }
  });
}

/** The size of each `setMany` call so far. Keys and values are ASCII. */
export function getWriteSizes(storage: MemoryKeyValueStore) {
  return storage.calls
    .filter(({method}) => method === 'setMany')
    .map(({entries}) => Object.entries(entries).flat().join('').length);
}

/**
 * What a kill would leave on disk at each point of `action`: before each call,
 * halfway through each `removeMany`, and at the end.
 */
export async function captureKillStates(
  storage: MemoryKeyValueStore,
  action: () => Promise<unknown>,
) {
  const states: Map<string, string>[] = [];
  storage.setInterceptor(({method, keys}) => {
    states.push(new Map(storage.entries));
    if (method === 'removeMany') {
      const partialState = new Map(storage.entries);
      keys.slice(0, keys.length / 2).forEach(key => partialState.delete(key));
      states.push(partialState);
    }
  });
  await action();
  storage.setInterceptor(null);
  return [...states, new Map(storage.entries)];
}

/** Everything that the app can read. */
export async function readAllData({repository, getState}: Device) {
  const {runs, shadows, settings} = getState();
  return {
    settings,
    runs,
    shadows,
    runRecords: await Promise.all(runs.map(({id}) => repository.loadRun(id))),
    shadowRecords: await Promise.all(
      shadows.map(({id}) => repository.loadShadowBackup(id)),
    ),
    checkpoints: await repository.loadCheckpoints(),
  };
}

/** A race against 'shadow-1'. */
export function buildRace(
  id: string,
  outcome: 'win' | 'loss',
  startedAt = '2026-02-10T08:00:00.000Z',
) {
  return buildRunRecord({
    id,
    outcome,
    startedAt,
    distanceMeters: 200,
    shadowTrack: buildSamples({distanceMeters: 200, movingSeconds: 62}),
  });
}

/** `runCount` copies of `template`, one a day from 2000-01-01. */
export function buildDailyRuns(
  runCount: number,
  template = buildRunRecord({distanceMeters: 20}),
): RunRecord[] {
  return Array.from({length: runCount}, (_, index) => ({
    ...template,
    summary: {
      ...template.summary,
      id: `daily-${index}`,
      startedAt: new Date(Date.UTC(2000, 0, 1 + index, 8)).toISOString(),
    },
  }));
}

export async function launchWithRuns(runs: RunRecord[]) {
  const device = await launchDevice();
  for (const run of runs) {
    await device.repository.commitFinishedRun(run);
  }
  return device;
}

/** A free run, a won race, a selected Shadow and a 20-sample checkpoint. */
export async function launchPopulatedDevice() {
  const device = await launchDevice();
  const {repository} = device;
  await repository.addShadow(buildShadowRecord({totalMeters: 200}));
  await repository.commitFinishedRun(
    buildRunRecord({id: 'free', distanceMeters: 200}),
  );
  await repository.commitFinishedRun(buildRace('race', 'win'));
  await repository.updateSettings({units: 'mi', selectedShadowId: 'shadow-1'});
  const writer = repository.createCheckpointWriter(
    buildRunHeader({id: 'active'}),
  );
  await writer.writeCheckpoint('recording', buildSamples().slice(0, 10));
  await writer.writeCheckpoint('recording', buildSamples().slice(0, 20));
  return device;
}
