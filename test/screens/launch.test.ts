import {screen} from '@testing-library/react-native';
import {
  finishRun,
  getControl,
  getHeading,
  getRunLabels,
  MORNING,
  pressControls,
  pressControlTwice,
  queryControl,
  renderRace,
} from '../app/actions';
import {createSeededStore, renderApp} from '../app/renderApp';
import {buildRunRecord} from '../builders';
import {createFakePermissions} from '../fakes/createFakePermissions';
import type {FakeServices} from '../fakes/createFakeServices';

describe('recovery', () => {
  async function renderRecovery(services?: Partial<FakeServices>) {
    const app = await renderRace();
    await app.setForeground(false);
    await app.moveRunner(105);
    return app.relaunchApp(services);
  }

  test('Resume continues the race with the same gap', async () => {
    const app = await renderRecovery();

    await pressControls('Resume');
    await app.emitFix();
    await app.moveRunner(3);

    expect(screen.getByLabelText(/^Gap \+15 m/)).toBeOnTheScreen();
  });

  test('a resumed run can be finished before GPS returns', async () => {
    await renderRecovery();

    await pressControls('Resume');
    await finishRun();

    expect(screen.getByLabelText('Distance 0.30 km')).toBeOnTheScreen();
    expect(getHeading('Win')).toBeOnTheScreen();
  });

  test('Save finishes the run at its last checkpoint', async () => {
    await renderRecovery();

    await pressControlTwice('Save');
    await pressControls('Done', 'History');

    expect(getRunLabels()).toEqual([
      'vs Morning, Win, Today, 0.30 km · 1:40 · 5:33 /km',
    ]);
  });

  test('Discard removes the run permanently', async () => {
    const app = await renderRecovery();

    await pressControls('Discard');
    await app.relaunchApp();

    expect(getControl(/^Choose Shadow: .*won 0, lost 0$/)).toBeOnTheScreen();
  });

  test('a cancelled Discard keeps the offer', async () => {
    const app = await renderRecovery();
    app.dialogs.setConfirmationAnswer(false);

    await pressControls('Discard');

    expect(getHeading('Recover run?')).toBeOnTheScreen();
  });

  test('offers Save but not Resume while location is refused', async () => {
    await renderRecovery({permissions: createFakePermissions('refused')});

    expect(getControl('Save')).toBeOnTheScreen();
    expect(queryControl('Resume')).toBeNull();
  });
});

describe('stored data', () => {
  function createStore() {
    return createSeededStore({runs: [buildRunRecord()], shadows: [MORNING]});
  }

  test('"Try again" opens the app after a failed read', async () => {
    const keyValueStore = await createStore();
    keyValueStore.setInterceptor(() => Promise.reject(new Error('I/O error')));
    await renderApp({services: {keyValueStore}});
    expect(getHeading('Couldn’t open your runs')).toBeOnTheScreen();

    keyValueStore.setInterceptor(null);
    await pressControls('Try again', 'History');

    expect(getRunLabels()).toHaveLength(1);
  });

  test('the lock screen is cleared even when storage cannot be read', async () => {
    const keyValueStore = await createStore();
    keyValueStore.setInterceptor(() => Promise.reject(new Error('I/O error')));
    const progressSurface = {showProgress: jest.fn(), clearProgress: jest.fn()};

    await renderApp({services: {keyValueStore, progressSurface}});

    expect(progressSurface.clearProgress).toHaveBeenCalledTimes(1);
  });

  test('a newer format asks for an update and is left unchanged', async () => {
    const keyValueStore = await createStore();
    keyValueStore.entries.set('formatVersion', '2');
    const entriesBefore = new Map(keyValueStore.entries);

    await renderApp({services: {keyValueStore}});

    expect(getHeading('Update Yesterpace')).toBeOnTheScreen();
    expect(keyValueStore.entries).toEqual(entriesBefore);
  });

  test('an unreadable record is reported, and the others open', async () => {
    const keyValueStore = await createStore();
    keyValueStore.entries.delete('shadows');
    keyValueStore.entries.set('shadowSummary/shadow-1', '{');
    await renderApp({services: {keyValueStore}});

    await pressControls('History');

    expect(screen.getByText('1 saved item couldn’t be read')).toBeOnTheScreen();
    expect(getRunLabels()).toHaveLength(1);
  });

  test('unreadable settings are reported at launch', async () => {
    const keyValueStore = await createStore();
    keyValueStore.entries.set('settings', '{');

    await renderApp({services: {keyValueStore}});

    expect(screen.getByText('Some saved data is damaged')).toBeOnTheScreen();
  });

  test('a run with unreadable samples shows its totals only', async () => {
    const keyValueStore = await createStore();
    keyValueStore.entries.set('runDetail/run-1', '{');
    await renderApp({services: {keyValueStore}});

    await pressControls('History', /^Free run/);

    expect(
      screen.getByText('Route and splits couldn’t be read'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance 1.00 km')).toBeOnTheScreen();
    expect(getControl('Create Shadow from this run')).toBeDisabled();
    expect(queryControl('Export GPX')).toBeNull();
  });

  test('Shadow detail reports an unreadable track', async () => {
    const keyValueStore = await createStore();
    keyValueStore.entries.set('shadowTrack/shadow-1', '{');
    await renderApp({services: {keyValueStore}});

    await pressControls('Shadows', /^Morning/);

    expect(
      screen.getByText('This Shadow’s recording couldn’t be read'),
    ).toBeOnTheScreen();
  });
});
