import {buildRunHeader, buildRunRecord, buildSamples} from '../builders';
import {
  failWrites,
  getWriteSizes,
  launchDevice,
  listKeys,
  relaunchDevice,
  type Device,
} from './harness';

const header = buildRunHeader();
const samples = buildSamples();

async function writeSamples(device: Device, sampleCounts: number[]) {
  const writer = device.repository.createCheckpointWriter(header);
  for (const sampleCount of sampleCounts) {
    await writer.writeCheckpoint('recording', samples.slice(0, sampleCount));
  }
  return writer;
}

async function loadAfterRelaunch(device: Device) {
  return (await relaunchDevice(device)).repository.loadCheckpoints();
}

test('recovers the header, the last state and all samples', async () => {
  const device = await launchDevice();
  const writer = await writeSamples(device, [0, 10, 20]);
  await writer.writeCheckpoint('paused', samples.slice(0, 20));

  expect(await loadAfterRelaunch(device)).toEqual([
    {header, state: 'paused', samples: samples.slice(0, 20)},
  ]);
});

test('stores a result only with the last chunk of a backlog', async () => {
  const device = await launchDevice();
  const writer = await writeSamples(device, []);
  const result = {
    outcome: 'loss',
    distanceMeters: 150,
    movingSeconds: 49,
    finalGapMeters: -2,
  } as const;
  await writer.writeCheckpoint('finished', samples.slice(0, 50), result);
  expect((await loadAfterRelaunch(device))[0].result).toEqual(result);

  device.storage.entries.delete('checkpointChunk/run-1/1');

  expect((await loadAfterRelaunch(device))[0].result).toBeUndefined();
});

test('recovers a run that was killed twice as one run', async () => {
  const first = await launchDevice();
  await writeSamples(first, [10, 20]);
  const second = await relaunchDevice(first);
  await second.repository.loadCheckpoints();

  await writeSamples(second, [30]);

  expect(await loadAfterRelaunch(second)).toEqual([
    {header, state: 'recording', samples: samples.slice(0, 30)},
  ]);
});

test('returns the newest unfinished run first', async () => {
  const device = await launchDevice();
  await writeSamples(device, [10]);
  await device.repository
    .createCheckpointWriter(
      buildRunHeader({id: 'newer', startedAt: '2026-03-01T08:00:00.000Z'}),
    )
    .writeCheckpoint('recording', []);

  const checkpoints = await loadAfterRelaunch(device);

  expect(checkpoints.map(checkpoint => checkpoint.header.id)).toEqual([
    'newer',
    'run-1',
  ]);
});

test('writes one new key for a later checkpoint', async () => {
  const device = await launchDevice();

  await writeSamples(device, [10, 20, 30]);

  expect(device.storage.calls.at(-1)?.keys).toEqual([
    'checkpointChunk/run-1/2',
  ]);
});

test('stores the missing samples after a failed checkpoint', async () => {
  const device = await launchDevice();
  const writer = await writeSamples(device, [10]);
  failWrites(device.storage);
  await expect(
    writer.writeCheckpoint('recording', samples.slice(0, 200)),
  ).rejects.toThrow('SQLITE_FULL');
  device.storage.setInterceptor(null);

  await writer.writeCheckpoint('recording', samples);

  expect((await loadAfterRelaunch(device))[0].samples).toEqual(samples);
});

test('writes a backlog of extreme samples in at most 4,096 bytes each', async () => {
  const device = await launchDevice();
  const extremeSamples = Array.from({length: 500}, (_, index) => {
    const value = (index % 2) * 1e9;
    return {
      t: value * 1000,
      cumMeters: value * 10_000,
      lat: value,
      lon: value,
      accuracy: value * 100_000,
      segmentIndex: value * 1_000_000,
    };
  });

  await device.repository
    .createCheckpointWriter(header)
    .writeCheckpoint('recording', extremeSamples);

  expect(Math.max(...getWriteSizes(device.storage))).toBeLessThanOrEqual(4096);
});

test.each([
  [0, samples.slice(10, 30)],
  [1, [...samples.slice(0, 10), ...samples.slice(20, 30)]],
  [2, samples.slice(0, 20)],
])('loses only the samples of corrupt chunk %i', async (index, expected) => {
  const device = await launchDevice();
  await writeSamples(device, [10, 20, 30]);
  device.storage.entries.set(`checkpointChunk/run-1/${index}`, '{');

  expect((await loadAfterRelaunch(device))[0].samples).toEqual(expected);
});

test('appends after a corrupt last chunk instead of replacing it', async () => {
  const first = await launchDevice();
  await writeSamples(first, [10, 20]);
  first.storage.entries.set('checkpointChunk/run-1/1', '{');
  const second = await relaunchDevice(first);
  await second.repository.loadCheckpoints();

  await writeSamples(second, [15]);

  expect(second.storage.entries.get('checkpointChunk/run-1/1')).toBe('{');
  expect((await loadAfterRelaunch(second))[0].samples).toHaveLength(15);
});

test('reports a checkpoint with no readable chunk on one launch only', async () => {
  const first = await launchDevice();
  await writeSamples(first, [10]);
  first.storage.entries.set('checkpointChunk/run-1/0', '{');

  const second = await relaunchDevice(first);
  await second.repository.loadCheckpoints();
  const third = await relaunchDevice(second);
  await third.repository.loadCheckpoints();

  expect(second.getState().unreadableRecordCount).toBe(1);
  expect(third.getState().unreadableRecordCount).toBe(0);
});

test('deleteCheckpoint removes the chunks of an earlier process', async () => {
  const first = await launchDevice();
  await writeSamples(first, [10, 20]);
  const second = await relaunchDevice(first);

  await second.repository.deleteCheckpoint('run-1');

  expect(listKeys(second, 'checkpointChunk/')).toEqual([]);
});

test('ignores a checkpoint that arrives after the finish', async () => {
  const device = await launchDevice();
  const writer = await writeSamples(device, [10]);
  await device.repository.commitFinishedRun(buildRunRecord());

  await writer.writeCheckpoint('recording', samples);

  expect(await loadAfterRelaunch(device)).toEqual([]);
});
