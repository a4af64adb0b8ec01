import {screen} from '@testing-library/react-native';
import {
  getControl,
  getHeading,
  getRunLabels,
  MORNING,
  pressControls,
  queryControl,
} from '../app/actions';
import {performAction, renderApp} from '../app/renderApp';
import {buildRunRecord} from '../builders';
import {createFakePickedFile, type FakeFiles} from '../fakes/createFakeFiles';
import {buildGpx, buildPoints} from '../formats/xmlFixtures';

type PickedFiles = Parameters<FakeFiles['setPickedFiles']>[0];

/** 300 m in 100 s. */
const RUN_FILE = {name: 'run.gpx', content: buildGpx(buildPoints())};
const PDF_FILE = {name: 'plan.pdf', content: '%PDF-1.7'};

describe('import', () => {
  async function importFiles(files: PickedFiles) {
    const app = await renderApp();
    app.files.setPickedFiles(files);
    await pressControls('History', 'Import runs', 'Choose files');
  }

  test('shows a result for each file', async () => {
    await importFiles([RUN_FILE, {...RUN_FILE, name: 'copy.gpx'}, PDF_FILE]);

    expect(getHeading('1 run imported')).toBeOnTheScreen();
    expect(getControl('run.gpx: Imported')).toBeOnTheScreen();
    expect(getControl('copy.gpx: Already in your history')).toBeOnTheScreen();
    expect(
      screen.getByText('This is not a GPX, TCX or FIT file.'),
    ).toBeOnTheScreen();
  });

  test('adds the run to History', async () => {
    await importFiles([RUN_FILE]);

    await pressControls('Back');

    expect(getRunLabels()).toEqual([
      'Free run, Sun 3, 0.30 km · 1:40 · 5:33 /km',
    ]);
  });

  test('an imported run can become a Shadow', async () => {
    await importFiles([RUN_FILE]);

    await pressControls(/^run.gpx/, 'Create Shadow from this run', 'Save');

    expect(
      getControl(/^Shadow of 3 May 2026, Coach, 0.30 km/),
    ).toBeOnTheScreen();
  });

  test('a cancelled file picker changes nothing', async () => {
    await importFiles([]);

    expect(getControl('Choose files')).toBeEnabled();
  });

  /** Returns the function that lets the import continue. */
  async function startBlockedImport(earlierFiles: PickedFiles = []) {
    const file = createFakePickedFile(RUN_FILE);
    let unblockReads = () => {};
    const readsUnblocked = new Promise<void>(resolve => {
      unblockReads = resolve;
    });
    await importFiles([
      ...earlierFiles,
      {
        ...file,
        readBytes: (offset, length) =>
          readsUnblocked.then(() => file.readBytes(offset, length)),
      },
    ]);
    return unblockReads;
  }

  test('Cancel stops an import in progress', async () => {
    const unblockReads = await startBlockedImport();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await pressControls('Cancel');
    await performAction(unblockReads);

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(getHeading('0 runs imported')).toBeOnTheScreen();
  });

  test('an imported run opens only after the import has ended', async () => {
    const unblockReads = await startBlockedImport([
      {...RUN_FILE, name: 'first.gpx'},
    ]);
    expect(queryControl(/^first.gpx/)).toBeNull();

    await performAction(unblockReads);

    expect(getControl('first.gpx: Imported')).toBeOnTheScreen();
  });

  test('leaving the screen stops an import in progress', async () => {
    const unblockReads = await startBlockedImport();

    await pressControls('Back');
    await performAction(unblockReads);

    expect(getHeading('No runs yet')).toBeOnTheScreen();
  });

  test('the results are cleared on leaving the screen', async () => {
    await importFiles([RUN_FILE]);

    await pressControls('Back', 'Import runs');

    expect(getControl('Choose files')).toBeOnTheScreen();
  });
});

describe('backup', () => {
  async function createBackup() {
    const app = await renderApp({runs: [buildRunRecord()], shadows: [MORNING]});
    await pressControls('Settings', 'Back up and restore', 'Back up now');
    const [{name, text}] = app.files.exportedFiles;
    return {app, backupFile: {name, content: text}};
  }

  async function restoreOnNewDevice(files: PickedFiles) {
    const app = await renderApp();
    app.files.setPickedFiles(files);
    await pressControls('Settings', 'Back up and restore');
    await pressControls('Restore from a backup');
  }

  test('says what the file holds', async () => {
    await createBackup();

    expect(screen.getByText('It holds 1 run and 1 Shadow.')).toBeOnTheScreen();
  });

  test('restores runs and Shadows on a new phone', async () => {
    const {backupFile} = await createBackup();
    screen.unmount();

    await restoreOnNewDevice([backupFile]);

    expect(
      screen.getByText('Added or updated 1 run and 1 Shadow.'),
    ).toBeOnTheScreen();
    await pressControls('Back', 'History');
    expect(getRunLabels()).toHaveLength(1);
    await pressControls('Shadows');
    expect(getControl(/^Morning/)).toBeOnTheScreen();
  });

  test('says when a restore adds nothing', async () => {
    const {app, backupFile} = await createBackup();
    app.files.setPickedFiles([backupFile]);

    await pressControls('Restore from a backup');

    expect(screen.getByText(/was already here/)).toBeOnTheScreen();
  });

  test('names the cause when the file is not a backup', async () => {
    await restoreOnNewDevice([RUN_FILE]);

    expect(screen.getByText(/isn’t a Yesterpace backup/)).toBeOnTheScreen();
  });
});
