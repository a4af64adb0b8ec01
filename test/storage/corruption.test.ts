import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {buildSamples} from '../builders';
import {
  buildRace,
  createDevice,
  failWrites,
  getRecord,
  getRunIds,
  launchDevice,
  launchPopulatedDevice,
  listKeys,
  readAllData,
  relaunchDevice,
} from './harness';
import {MUTATIONS} from './mutations';

type Data = Awaited<ReturnType<typeof readAllData>>;

/** For each key, the data that differs when its value is unreadable. */
const LOSS_BY_KEY: Record<string, (data: Data) => object> = {
  'checkpointChunk/active/0': ({checkpoints}) => ({
    checkpoints: [{...checkpoints[0], samples: buildSamples().slice(10, 20)}],
  }),
  'checkpointChunk/active/1': ({checkpoints}) => ({
    checkpoints: [{...checkpoints[0], samples: buildSamples().slice(0, 10)}],
  }),
  checkpoints: () => ({}),
  formatVersion: () => ({}),
  pendingRemovals: () => ({}),
  'runDetail/free': ({runRecords}) => ({runRecords: [runRecords[0], null]}),
  'runDetail/race': ({runRecords}) => ({runRecords: [null, runRecords[1]]}),
  'runPage/2026-01': () => ({}),
  'runPage/2026-02': () => ({}),
  'runSummary/free': () => ({}),
  'runSummary/race': () => ({}),
  runs: () => ({}),
  settings: () => ({settings: DEFAULT_SETTINGS}),
  'shadowRaces/shadow-1': ({shadowRecords}) => ({
    shadowRecords: [
      {...shadowRecords[0], races: {winRunIds: [], lossRunIds: []}},
    ],
  }),
  'shadowSummary/shadow-1': () => ({}),
  'shadowTrack/shadow-1': () => ({shadowRecords: [null]}),
  shadows: () => ({}),
};

let entries: Map<string, string>;
let intactData: Data;

beforeAll(async () => {
  const device = await launchPopulatedDevice();
  ({entries} = device.storage);
  intactData = await readAllData(device);
});

function launchWithValue(key: string, text: string) {
  return launchDevice(new Map(entries).set(key, text));
}

test('LOSS_BY_KEY covers every stored key', () => {
  expect(Object.keys(LOSS_BY_KEY)).toEqual(
    [...entries.keys(), 'pendingRemovals'].sort(),
  );
});

describe.each(Object.entries(LOSS_BY_KEY))('a corrupt %s', (key, getLoss) => {
  test.each(['', '{"id":', 'null', '"text"'])(
    'of %j is reported, and everything else opens',
    async text => {
      const device = await launchWithValue(key, text);

      const data = await readAllData(device);

      expect(data).toEqual({...intactData, ...getLoss(intactData)});
      expect(device.getState().unreadableRecordCount).toBe(1);
    },
  );

  test('keeps its value through every edit and deletion', async () => {
    const device = await launchWithValue(key, 'corrupt');
    await readAllData(device);

    for (const [name, mutate] of MUTATIONS) {
      if (name !== 'deleteAllData') {
        await mutate(device.repository);
      }
    }

    const values = [...device.storage.entries.values()];
    expect(values.filter(value => value === 'corrupt')).toHaveLength(1);
  });
});

test('copies a corrupt index to unreadable/ in the write that replaces it', async () => {
  const device = await launchWithValue('shadows', 'corrupt');

  const write = device.storage.calls.find(({method}) => method === 'setMany');

  expect(write?.keys).toEqual(['shadows', 'unreadable/shadows/1781074800000']);
});

test('does not report a rebuilt index on the next launch', async () => {
  const device = await relaunchDevice(await launchWithValue('runs', 'corrupt'));

  expect(device.getState().unreadableRecordCount).toBe(0);
});

test('rebuilds a corrupt page in memory on a full disk', async () => {
  const device = createDevice(new Map(entries).set('runPage/2026-01', '{'));
  failWrites(device.storage);

  await device.repository.openStorage();

  expect(getRunIds(device)).toEqual(['race', 'free']);
});

test('rebuilds every index from the records alone', async () => {
  const recordEntries = [...entries].filter(
    ([key]) => !/^(runs|shadows|checkpoints|runPage\/.*)$/.test(key),
  );

  const device = await launchDevice(new Map(recordEntries));

  expect(await readAllData(device)).toEqual(intactData);
  expect(listKeys(device)).toEqual([...entries.keys()].sort());
});

test('continues a record whose list of races is corrupt', async () => {
  const device = await launchWithValue('shadowRaces/shadow-1', '{');

  await device.repository.commitFinishedRun(buildRace('second', 'win'));

  expect(getRecord(device)).toBe('2–0');
});
