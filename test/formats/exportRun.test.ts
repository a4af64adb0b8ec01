import {exportRun} from '../../src/tasks/exportRun';
import {buildRunRecord, buildSamples} from '../builders';
import {createFakeClock} from '../fakes/createFakeClock';
import {createFakeFiles} from '../fakes/createFakeFiles';
import {readTotals} from './readContent';
import type {RunRecord} from '../../src/domain/models';

function createDependencies(run: RunRecord | null = buildRunRecord()) {
  return {
    repository: {loadRun: async () => run},
    files: createFakeFiles(),
    clock: createFakeClock(),
  };
}

test('shares the whole run as a GPX file', async () => {
  const dependencies = createDependencies(
    buildRunRecord({distanceMeters: 5000}),
  );

  await exportRun(dependencies, 'run-1');

  const [file] = dependencies.files.exportedFiles;
  expect(file).toMatchObject({name: '2026-01-05-0800-Run.gpx', isShared: true});
  expect(await readTotals(file.text)).toEqual({
    meters: 5000,
    seconds: 1500,
    pauseCount: 0,
  });
});

test.each([true, false])(
  'deletes the temporary file when the share sheet returns %s',
  async isShared => {
    const dependencies = createDependencies();
    dependencies.files.setShareAnswer(isShared);

    await exportRun(dependencies, 'run-1');

    expect(dependencies.files.exportedFiles[0].isDeleted).toBe(true);
  },
);

test('deletes the file without sharing it when a write fails', async () => {
  const dependencies = createDependencies();
  const file = await dependencies.files.createExportFile('run.gpx');
  jest.spyOn(file, 'appendText').mockRejectedValue(new Error('ENOSPC'));
  jest.spyOn(dependencies.files, 'createExportFile').mockResolvedValue(file);

  await expect(exportRun(dependencies, 'run-1')).rejects.toThrow('ENOSPC');

  expect(dependencies.files.exportedFiles[0]).toMatchObject({
    isShared: false,
    isDeleted: true,
  });
});

test('rejects for a run without a route', async () => {
  const run = buildRunRecord({samples: buildSamples({origin: null})});

  await expect(exportRun(createDependencies(run), 'run-1')).rejects.toThrow(
    'Run run-1 has no sample with a position',
  );
});

test('rejects for a missing run', async () => {
  await expect(exportRun(createDependencies(null), 'run-1')).rejects.toThrow(
    'Run run-1 is missing or unreadable',
  );
});
