import {screen} from '@testing-library/react-native';
import {lightColors} from '../../src/theme/colors';
import {
  enterName,
  failWrites,
  finishRun,
  getControl,
  getHeading,
  getRunLabels,
  pressControls,
  queryControl,
  renderRace,
  renderRun,
} from '../app/actions';
import type {RenderOptions} from '../app/renderApp';

/** At 2.5 m/s, the runner is passed after 30 s, at 75 m. */
async function renderLoss(options?: RenderOptions) {
  const app = await renderRace(options);
  await app.moveRunnerWhileLocked(35, 2.5);
  return app;
}

/** Finishes a race after 30 m. */
async function renderShortWin() {
  const app = await renderRace();
  await app.moveRunnerWhileLocked(10);
  await finishRun();
  return app;
}

describe('a win', () => {
  test('shows the final gap and the time gained', async () => {
    const app = await renderRace();

    await app.moveRunnerWhileLocked(400, 4);
    await finishRun();

    expect(getHeading('Win')).toBeOnTheScreen();
    expect(screen.getByText('2:05 faster over 1.50 km')).toBeOnTheScreen();
    expect(screen.getByText(/^\d+ m ahead of Morning$/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Finished early/)).toBeNull();
  });

  test('before the Shadow’s distance says how much was run', async () => {
    const app = await renderRace();

    await app.moveRunnerWhileLocked(100);
    await finishRun();

    expect(
      screen.getByText('Finished early: 0.30 of 1.50 km'),
    ).toBeOnTheScreen();
  });
});

describe('a loss', () => {
  test('says where the Shadow passed', async () => {
    await renderLoss();

    expect(screen.getByText('Morning passed you at 0.07 km')).toBeOnTheScreen();
  });

  test('"Keep running" starts a free run with no countdown or target', async () => {
    const app = await renderLoss({settings: {lastEndMode: 'distance'}});

    await pressControls('Keep running');
    await app.emitFix();
    await app.moveRunner(2);

    expect(screen.getByText('Free run')).toBeOnTheScreen();
    expect(screen.getByRole('timer', {name: 'Time 0:02'})).toBeOnTheScreen();
    expect(screen.queryByText(/to go$/)).toBeNull();
  });

  test('the run after "Keep running" is saved beside the loss', async () => {
    const app = await renderLoss();
    await pressControls('Keep running');
    await app.moveRunnerWhileLocked(30);

    await finishRun();
    await pressControls('Done', 'History');

    expect(getRunLabels()).toEqual([
      expect.stringMatching(/^Free run/),
      expect.stringMatching(/^vs Morning, Lost/),
    ]);
  });

  test('without location access, Create Shadow replaces "Keep running"', async () => {
    const app = await renderRace();
    await app.moveRunnerWhileLocked(160, 2.9);

    await app.setForeground(false);
    app.permissions.setLocationAccess('refused');
    await app.setForeground(true);

    expect(queryControl('Keep running')).toBeNull();
    expect(getControl('Create Shadow from this run')).toHaveStyle({
      backgroundColor: lightColors.primary,
    });
  });

  test('opened from History does not offer "Keep running"', async () => {
    await renderLoss();

    await pressControls('Done', 'History', /^vs Morning/);

    expect(getHeading('Lost to Shadow')).toBeOnTheScreen();
    expect(queryControl('Keep running')).toBeNull();
  });
});

describe('a run under 50 m', () => {
  test('is removed from the Shadow’s record when discarded', async () => {
    await renderShortWin();

    await pressControls('Discard');

    expect(getControl(/^Choose Shadow: .*won 0, lost 0$/)).toBeOnTheScreen();
    await pressControls('History');
    expect(getHeading('No runs yet')).toBeOnTheScreen();
  });

  test('counts as a race when kept', async () => {
    await renderShortWin();

    await pressControls('Keep');
    expect(queryControl('Discard')).toBeNull();
    await pressControls('Done');

    expect(getControl(/^Choose Shadow: .*won 1, lost 0$/)).toBeOnTheScreen();
  });
});

test('a run of 50 m or more is not offered for discard', async () => {
  const app = await renderRun();

  await app.moveRunnerWhileLocked(17);
  await finishRun();

  expect(getHeading('Free run')).toBeOnTheScreen();
  expect(queryControl('Discard')).toBeNull();
});

describe('after a failed final write', () => {
  async function renderUnsavedRun() {
    const app = await renderRun();
    await app.moveRunnerWhileLocked(100);
    const restoreWrites = failWrites(app);
    await finishRun();
    return {app, restoreWrites};
  }

  test('Retry stays while writes still fail', async () => {
    await renderUnsavedRun();

    await pressControls('Retry');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(getControl('Retry')).toBeEnabled();
  });

  test('a name given before Retry is stored with the run', async () => {
    const {app, restoreWrites} = await renderUnsavedRun();
    await pressControls('Name this run');
    enterName('Harbour');
    await pressControls('Save');
    restoreWrites();

    await pressControls('Retry');
    await app.relaunchApp();
    await pressControls('History');

    expect(getRunLabels()).toEqual([expect.stringMatching(/^Harbour, /)]);
  });

  test('the run can be exported', async () => {
    const {app} = await renderUnsavedRun();

    await pressControls('Export GPX');

    expect(app.files.exportedFiles).toMatchObject([{isShared: true}]);
  });

  test('the run can become a Shadow once writes succeed', async () => {
    const {restoreWrites} = await renderUnsavedRun();
    restoreWrites();

    await pressControls('Create Shadow from this run', 'Save');

    expect(getControl(/^Shadow of .*, 0.30 km/)).toBeOnTheScreen();
  });

  test('deleting the run removes Retry', async () => {
    const {restoreWrites} = await renderUnsavedRun();
    restoreWrites();

    await pressControls('Delete run');

    expect(getControl('Start run')).toBeOnTheScreen();
    expect(queryControl('Retry')).toBeNull();
  });

  test('Home also offers Retry', async () => {
    await renderUnsavedRun();

    await pressControls('Done');

    expect(getControl('Retry')).toBeOnTheScreen();
  });

  test('Retry stores the run once writes succeed', async () => {
    const {app, restoreWrites} = await renderUnsavedRun();
    restoreWrites();

    await pressControls('Retry');
    expect(screen.queryByText('Run not saved yet')).toBeNull();
    await app.relaunchApp();
    await pressControls('History');

    expect(getRunLabels()).toEqual([
      'Free run, Today, 0.30 km · 1:40 · 5:33 /km',
    ]);
  });
});

test.each([
  {units: 'km', spoken: 'Kilometre 1 in 4 minutes 38 seconds.', shown: '4:38'},
  {units: 'mi', spoken: 'Mile 1 in 7 minutes 27 seconds.', shown: '7:27'},
] as const)(
  'the spoken $units split equals the split on Result',
  async ({units, spoken, shown}) => {
    const app = await renderRun({settings: {units}});

    await app.moveRunnerWhileLocked(460, 3.6);
    await finishRun();

    expect(
      app.audio.plays.filter(play => play.kind === 'speech'),
    ).toMatchObject([{content: spoken}]);
    expect(screen.getByLabelText(`Split 1: ${shown}`)).toBeOnTheScreen();
  },
);
