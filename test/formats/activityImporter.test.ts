import {generateGpx} from '../../src/formats/gpxExport/generateGpx';
import {createRepository} from '../../src/storage/createRepository';
import {createActivityImporter} from '../../src/tasks/createActivityImporter';
import {buildRunRecord} from '../builders';
import {createFakeClock} from '../fakes/createFakeClock';
import {createFakeFiles, createFakePickedFile} from '../fakes/createFakeFiles';
import {createMemoryKeyValueStore} from '../fakes/createMemoryKeyValueStore';
import {buildFit} from './fitFixtures';
import {buildGpx, buildPoints} from './xmlFixtures';
import type {FileContent} from '../fakes/createFakeFiles';

const SUNDAY_GPX = {name: 'sunday.gpx', content: buildGpx(buildPoints())};
const MONDAY_FIT = {
  name: 'monday.fit',
  content: buildFit({points: buildPoints({startSeconds: 86_400})}),
};
const NOTES_TXT = {name: 'notes.txt', content: 'Buy new shoes'};

async function setUpImporter(...contents: FileContent[]) {
  const clock = createFakeClock();
  const keyValueStore = createMemoryKeyValueStore();
  const repository = createRepository(keyValueStore, clock);
  await repository.openStorage();
  const files = createFakeFiles();
  const pickedFiles = contents.map(createFakePickedFile);
  files.setPickedFiles(pickedFiles);
  let idCount = 0;
  const importer = createActivityImporter({
    repository,
    files,
    clock,
    createId: () => `import-${++idCount}`,
  });
  return {
    importer,
    repository,
    keyValueStore,
    files,
    pickedFiles,
    getStatuses: () => importer.store.getState().files.map(file => file.status),
    getRunIds: () => repository.store.getState().runs.map(run => run.id),
    /** Calls `callback` once, when the file at `fileIndex` starts to be read. */
    onceReading(fileIndex: number, callback: () => void) {
      const unsubscribe = importer.store.subscribe(state => {
        if (state.files[fileIndex]?.status === 'reading') {
          unsubscribe();
          callback();
        }
      });
    },
  };
}

describe('several files', () => {
  test('each get a result, also after an invalid one', async () => {
    const {importer} = await setUpImporter(SUNDAY_GPX, NOTES_TXT, MONDAY_FIT);

    await importer.importActivities();

    expect(importer.store.getState()).toEqual({
      isRunning: false,
      progressFraction: 1,
      files: [
        {fileName: 'sunday.gpx', status: 'imported', runId: 'import-1'},
        {
          fileName: 'notes.txt',
          status: 'failed',
          message: 'This is not a GPX, TCX or FIT file.',
        },
        {fileName: 'monday.fit', status: 'imported', runId: 'import-3'},
      ],
    });
  });

  test('are stored as runs', async () => {
    const {importer, getRunIds} = await setUpImporter(SUNDAY_GPX, MONDAY_FIT);

    await importer.importActivities();

    expect(getRunIds()).toEqual(['import-2', 'import-1']);
  });

  test('share one increasing progress fraction', async () => {
    const {importer} = await setUpImporter(SUNDAY_GPX, MONDAY_FIT);
    const fractions = new Set<number>();
    importer.store.subscribe(state => fractions.add(state.progressFraction));

    await importer.importActivities();

    expect([...fractions]).toEqual([0, 0.4, 0.45, 0.5, 0.9, 0.95, 1]);
  });
});

describe('a duplicate', () => {
  test('adds nothing and names the stored run', async () => {
    const {importer, getRunIds} = await setUpImporter(SUNDAY_GPX, SUNDAY_GPX);

    await importer.importActivities();

    expect(importer.store.getState().files[1]).toEqual({
      fileName: 'sunday.gpx',
      status: 'duplicate',
      runId: 'import-1',
    });
    expect(getRunIds()).toEqual(['import-1']);
  });

  test('is found for the export of a recorded run', async () => {
    const run = buildRunRecord();
    const content = [...generateGpx(run)].join('');
    const {importer, repository, getStatuses} = await setUpImporter({
      name: 'export.gpx',
      content,
    });
    await repository.commitFinishedRun(run);

    await importer.importActivities();

    expect(getStatuses()).toEqual(['duplicate']);
  });
});

describe('cancelling', () => {
  test('keeps finished files and stores no others', async () => {
    const {importer, onceReading, getStatuses, getRunIds} = await setUpImporter(
      SUNDAY_GPX,
      MONDAY_FIT,
      NOTES_TXT,
    );
    onceReading(1, importer.cancelImport);

    await importer.importActivities();

    expect(getStatuses()).toEqual(['imported', 'cancelled', 'cancelled']);
    expect(getRunIds()).toEqual(['import-1']);
  });

  test('does not affect the next import', async () => {
    const {importer, files, onceReading, getStatuses} =
      await setUpImporter(SUNDAY_GPX);
    onceReading(0, importer.cancelImport);
    await importer.importActivities();
    files.setPickedFiles([SUNDAY_GPX]);

    await importer.importActivities();

    expect(getStatuses()).toEqual(['imported']);
  });

  test('the picker keeps the earlier results', async () => {
    const {importer, files, getStatuses} = await setUpImporter(SUNDAY_GPX);
    await importer.importActivities();
    files.setPickedFiles([]);

    await importer.importActivities();

    expect(getStatuses()).toEqual(['imported']);
  });
});

describe('a failure', () => {
  test('to write is reported and adds no run', async () => {
    const {importer, keyValueStore, getRunIds} =
      await setUpImporter(SUNDAY_GPX);
    jest.spyOn(keyValueStore, 'setMany').mockRejectedValue(new Error('ENOSPC'));

    await importer.importActivities();

    expect(importer.store.getState().files).toMatchObject([
      {
        status: 'failed',
        message: expect.stringContaining('could not be saved'),
      },
    ]);
    expect(getRunIds()).toEqual([]);
  });

  test('to read is reported without its technical message', async () => {
    const {importer, pickedFiles} = await setUpImporter(SUNDAY_GPX);
    jest.spyOn(pickedFiles[0], 'readBytes').mockRejectedValue(new Error('EIO'));

    await importer.importActivities();

    expect(importer.store.getState().files).toMatchObject([
      {
        status: 'failed',
        message: expect.stringContaining('could not be opened'),
      },
    ]);
  });

  test('to delete a temporary copy does not stop the import', async () => {
    const {importer, pickedFiles, getStatuses} = await setUpImporter(
      SUNDAY_GPX,
      MONDAY_FIT,
    );
    jest
      .spyOn(pickedFiles[0], 'deleteCopy')
      .mockRejectedValue(new Error('EIO'));

    await importer.importActivities();

    expect(getStatuses()).toEqual(['imported', 'imported']);
  });

  test('of the picker rejects and allows another attempt', async () => {
    const {importer, files, getStatuses} = await setUpImporter(SUNDAY_GPX);
    jest.spyOn(files, 'pickFiles').mockRejectedValueOnce(new Error('EPERM'));

    await expect(importer.importActivities()).rejects.toThrow('EPERM');
    await importer.importActivities();

    expect(getStatuses()).toEqual(['imported']);
  });
});

test('a double tap opens the picker once', async () => {
  const {importer, files} = await setUpImporter(SUNDAY_GPX);
  const pickFiles = jest.spyOn(files, 'pickFiles');

  await Promise.all([importer.importActivities(), importer.importActivities()]);

  expect(pickFiles).toHaveBeenCalledTimes(1);
});

test('the copies of imported, failed and cancelled files are deleted', async () => {
  const {importer, pickedFiles, onceReading} = await setUpImporter(
    SUNDAY_GPX,
    NOTES_TXT,
    MONDAY_FIT,
    SUNDAY_GPX,
  );
  onceReading(2, importer.cancelImport);

  await importer.importActivities();

  expect(pickedFiles.map(file => file.isCopyDeleted)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

describe('clearResults', () => {
  test('empties the results of a finished import', async () => {
    const {importer, getStatuses} = await setUpImporter(SUNDAY_GPX);
    await importer.importActivities();

    importer.clearResults();

    expect(getStatuses()).toEqual([]);
  });

  test('does nothing during an import', async () => {
    const {importer, onceReading, getStatuses} =
      await setUpImporter(SUNDAY_GPX);
    onceReading(0, importer.clearResults);

    await importer.importActivities();

    expect(getStatuses()).toEqual(['imported']);
  });
});
