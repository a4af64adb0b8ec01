import {fireEvent, screen} from '@testing-library/react-native';
import {
  failWrites,
  getControl,
  getRunLabels,
  getSwitch,
  MORNING,
  pressControls,
  setSwitch,
  startRun,
  waitUntilIdle,
} from '../app/actions';
import {renderApp, type RenderOptions} from '../app/renderApp';
import {buildRunRecord} from '../builders';

async function openSettings(options: RenderOptions = {}) {
  const app = await renderApp({
    runs: [buildRunRecord()],
    shadows: [MORNING],
    settings: {selectedShadowId: 'shadow-1'},
    ...options,
  });
  await pressControls('Settings');
  return app;
}

test('miles change the distances and paces that are shown', async () => {
  await openSettings();

  await pressControls('mi', 'History');

  expect(getRunLabels()).toEqual([
    'Free run, Mon 5, 0.62 mi · 5:00 · 8:03 /mi',
  ]);
});

test.each(['Auto-pause', 'Street map', 'Voice lines', 'Spoken splits'])(
  '%s stays off after a relaunch',
  async name => {
    const app = await openSettings();
    expect(getSwitch(name)).toBeChecked();

    await setSwitch(name, false);
    await app.relaunchApp();
    await pressControls('Settings');

    expect(getSwitch(name)).not.toBeChecked();
  },
);

test('with voice lines off, a race plays only tones and signals', async () => {
  const app = await openSettings();

  await setSwitch('Voice lines', false);
  await pressControls('Run');
  await startRun(app);
  await app.moveRunnerWhileLocked(350);

  const prefixes = app.audio.plays.map(play => play.content.split('-')[0]);
  expect(new Set(prefixes)).toEqual(new Set(['tone', 'signal']));
});

test('with auto-pause off, a stop counts as moving time', async () => {
  const app = await openSettings({settings: {}});

  await setSwitch('Auto-pause', false);
  await pressControls('Run');
  await startRun(app);
  await app.moveRunnerWhileLocked(30, 0);

  expect(screen.getByRole('timer', {name: 'Time 0:30'})).toBeOnTheScreen();
});

test('the test signal plays at the chosen volume', async () => {
  const app = await openSettings();

  fireEvent(screen.getByLabelText('Signal volume'), 'slidingComplete', 0.4);
  await waitUntilIdle();
  await pressControls('Test');

  expect(screen.getByText('40%')).toBeOnTheScreen();
  expect(app.audio.plays).toMatchObject([
    {content: 'signal-3.wav', volume: 0.4},
  ]);
});

test('a volume change without a drag is stored', async () => {
  const app = await openSettings();

  fireEvent(screen.getByLabelText('Signal volume'), 'valueChange', 0.95);
  await waitUntilIdle();
  await app.relaunchApp();
  await pressControls('Settings');

  expect(screen.getByText('95%')).toBeOnTheScreen();
});

test('a setting that cannot be saved is reported', async () => {
  failWrites(await openSettings());

  await setSwitch('Auto-pause', false);

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
});

test('Privacy names Google in a build with a map key', async () => {
  await openSettings();

  await pressControls('Privacy');

  expect(screen.getByText(/map tiles come from Google/)).toBeOnTheScreen();
});

test('a build without a map key has no Street map switch or Google notice', async () => {
  await openSettings({services: {MapView: null}});
  expect(screen.queryByRole('switch', {name: 'Street map'})).toBeNull();

  await pressControls('Privacy');

  expect(screen.getByText(/never goes online/)).toBeOnTheScreen();
  expect(screen.queryByText(/Google/)).toBeNull();
});

test('a licence expands to its text', async () => {
  await openSettings();

  await pressControls('Licences', /^Barlow/);

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});

describe('"Delete all data"', () => {
  test('removes every key and returns to onboarding', async () => {
    const app = await openSettings();

    await pressControls('Delete all data');

    expect([...app.keyValueStore.entries.keys()]).toEqual([]);
    expect(getControl('Get started')).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    const app = await openSettings();
    const entriesBefore = new Map(app.keyValueStore.entries);
    app.dialogs.setConfirmationAnswer(false);

    await pressControls('Delete all data');

    expect(app.keyValueStore.entries).toEqual(entriesBefore);
  });
});
