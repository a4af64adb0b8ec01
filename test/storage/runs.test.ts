import {buildRunRecord, buildShadowRecord} from '../builders';
import {
  buildRace,
  getRecord,
  getRunIds,
  launchDevice,
  launchPopulatedDevice,
  launchWithRuns,
  listKeys,
  relaunchDevice,
} from './harness';

describe('commitFinishedRun', () => {
  test('stores a race with its samples and analysis', async () => {
    const race = buildRace('race', 'win');

    const {repository} = await relaunchDevice(await launchWithRuns([race]));

    expect(await repository.loadRun('race')).toEqual(race);
  });

  test('lists runs newest first, whatever the order of commits', async () => {
    const device = await launchWithRuns([
      buildRunRecord({id: 'b', startedAt: '2026-01-20T08:00:00.000Z'}),
      buildRunRecord({id: 'c', startedAt: '2026-02-01T08:00:00.000Z'}),
      buildRunRecord({id: 'a', startedAt: '2026-01-05T08:00:00.000Z'}),
    ]);

    expect(getRunIds(device)).toEqual(['c', 'b', 'a']);
  });

  test("adds a loss to the Shadow's record", async () => {
    const device = await launchPopulatedDevice();

    await device.repository.commitFinishedRun(buildRace('second', 'loss'));

    expect(getRecord(await relaunchDevice(device))).toBe('1–1');
  });

  test('counts a race once when it is committed twice', async () => {
    const device = await launchPopulatedDevice();

    await device.repository.commitFinishedRun(buildRace('race', 'win'));

    expect(getRecord(device)).toBe('1–0');
  });

  test('stores a race whose Shadow was deleted', async () => {
    const device = await launchWithRuns([buildRace('race', 'win')]);

    expect(device.getState()).toMatchObject({shadows: [], unsavedRunIds: []});
    expect(getRunIds(device)).toEqual(['race']);
  });

  test('does not store a summary that it could not read back', async () => {
    const device = await launchWithRuns([
      buildRunRecord({finalGapMeters: NaN}),
    ]);

    expect(device.getState().unsavedRunIds).toEqual(['run-1']);
    expect(listKeys(device, 'runPage/')).toEqual([]);
  });
});

describe('addImportedRun', () => {
  const storedRun = {
    startedAt: '2026-01-31T23:59:55.000Z',
    distanceMeters: 1000,
    movingSeconds: 300,
  };

  async function importRun(changes: Partial<typeof storedRun>) {
    const device = await launchWithRuns([buildRunRecord(storedRun)]);
    const {duplicateRunId} = await device.repository.addImportedRun(
      buildRunRecord({...storedRun, ...changes, id: 'imported'}),
    );
    return {duplicateRunId, runCount: getRunIds(device).length};
  }

  test.each([
    ['the same values', {}],
    ['a start 10 s later, next month', {startedAt: '2026-02-01T00:00:05.000Z'}],
    ['10% less distance', {distanceMeters: 900}],
    ['10% less time', {movingSeconds: 270}],
  ])('adds nothing for an activity with %s', async (_, changes) => {
    expect(await importRun(changes)).toEqual({
      duplicateRunId: 'run-1',
      runCount: 1,
    });
  });

  test.each([
    ['a start 11 s earlier', {startedAt: '2026-01-31T23:59:44.000Z'}],
    ['11% less distance', {distanceMeters: 890}],
    ['11% less time', {movingSeconds: 267}],
  ])('adds an activity with %s', async (_, changes) => {
    expect(await importRun(changes)).toEqual({
      duplicateRunId: null,
      runCount: 2,
    });
  });
});

describe('renameRun', () => {
  test.each([
    ['  Hill\nrepeats ', 'Hill repeats'],
    [' ', null],
    [null, null],
  ])('stores the name %j as %j', async (name, expectedName) => {
    const device = await launchWithRuns([buildRunRecord({name: 'Old'})]);

    await device.repository.renameRun('run-1', name);

    const {runs} = (await relaunchDevice(device)).getState();
    expect(runs[0].name).toBe(expectedName);
  });

  test('advances updatedAt even when the clock is behind it', async () => {
    const device = await launchWithRuns([
      buildRunRecord({updatedAt: '2030-01-01T00:00:00.000Z'}),
    ]);

    await device.repository.renameRun('run-1', 'Hills');

    expect(device.getState().runs[0].updatedAt).toBe(
      '2030-01-01T00:00:00.001Z',
    );
  });

  test('rejects for a missing run', async () => {
    const {repository} = await launchDevice();

    await expect(repository.renameRun('missing', 'Hills')).rejects.toThrow(
      'No run has runId missing',
    );
  });

  test('keeps the identity of the Shadows and the other runs', async () => {
    const {repository, getState} = await launchPopulatedDevice();
    const {shadows, runs} = getState();

    await repository.renameRun('race', 'Hills');

    expect(getState().shadows).toBe(shadows);
    expect(getState().runs[1]).toBe(runs[1]);
  });
});

describe('deleteRun and discardRun', () => {
  test("deleteRun removes the run's keys and its empty page", async () => {
    const device = await launchWithRuns([buildRunRecord()]);

    await device.repository.deleteRun('run-1');

    expect(listKeys(device)).toEqual([
      'checkpoints',
      'formatVersion',
      'runs',
      'shadows',
    ]);
  });

  test("deleteRun leaves the Shadow's record", async () => {
    const device = await launchPopulatedDevice();

    await device.repository.deleteRun('race');

    expect(getRecord(device)).toBe('1–0');
  });

  test('deleteRun keeps a Shadow that was made from the run', async () => {
    const {repository} = await launchWithRuns([buildRunRecord()]);
    const shadow = buildShadowRecord({sourceRunId: 'run-1'});
    await repository.addShadow(shadow);

    await repository.deleteRun('run-1');

    expect(await repository.loadShadow('shadow-1')).toEqual(shadow);
  });

  test('discardRun removes the race from the record once', async () => {
    const device = await launchPopulatedDevice();
    await device.repository.commitFinishedRun(buildRace('second', 'win'));

    await device.repository.discardRun('race');
    await device.repository.discardRun('race');

    expect(getRecord(await relaunchDevice(device))).toBe('1–0');
  });
});
