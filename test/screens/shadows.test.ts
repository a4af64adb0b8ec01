import {screen} from '@testing-library/react-native';
import {
  failWrites,
  getControl,
  getHeading,
  getNameField,
  getRunLabels,
  layOutViews,
  MORNING,
  performVoiceOverAction,
  pressControls,
  selectWheelOption,
  startRun,
} from '../app/actions';
import {renderApp, type RenderOptions} from '../app/renderApp';
import {buildRunRecord} from '../builders';

function buildWin(day: number, movingSeconds: number) {
  return buildRunRecord({
    id: `race-${day}`,
    startedAt: `2026-06-0${day}T07:00:00.000Z`,
    distanceMeters: 1500,
    movingSeconds,
    shadowTrack: MORNING.track,
  });
}

async function openShadows(options: RenderOptions = {}) {
  const app = await renderApp({shadows: [MORNING], ...options});
  await pressControls('Shadows');
  return app;
}

describe('the Shadows tab', () => {
  test('points to History when it is empty', async () => {
    await openShadows({shadows: []});

    await pressControls('Go to History');

    expect(getControl('History')).toBeSelected();
  });

  test('the VoiceOver action deletes a Shadow after a confirmation', async () => {
    const app = await openShadows();

    await performVoiceOverAction(/^Morning/, 'delete');

    expect(app.dialogs.confirmations).toMatchObject([
      {title: 'Delete “Morning”?'},
    ]);
    expect(getHeading('No Shadows yet')).toBeOnTheScreen();
  });

  test('deleting the selected Shadow leaves a free run on Home', async () => {
    await openShadows({settings: {selectedShadowId: 'shadow-1'}});

    await performVoiceOverAction(/^Morning/, 'delete');
    await pressControls('Run');

    expect(getControl('Choose Shadow: No Shadow – free run')).toBeOnTheScreen();
  });
});

describe('Shadow detail', () => {
  async function openDetail() {
    const app = await openShadows({runs: [buildWin(1, 480), buildWin(2, 450)]});
    await pressControls(/^Morning/);
    return app;
  }

  test('shows the record, the best time, the trend and the races', async () => {
    await openDetail();
    await layOutViews();

    expect(screen.getByLabelText('Won–lost 2–0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your best 7:30')).toBeOnTheScreen();
    expect(screen.getByText('20 s/km faster since 1 Jun')).toBeOnTheScreen();
    expect(getRunLabels()).toHaveLength(2);
  });

  test('deleting a race changes the best time but not the record', async () => {
    await openDetail();

    await pressControls(/Win, 2 Jun/, 'Delete run');

    expect(screen.getByLabelText('Your best 8:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Won–lost 2–0')).toBeOnTheScreen();
  });

  test('a changed character speaks in the next race', async () => {
    const app = await openDetail();
    await pressControls('Change character', /^Friend/, 'Done');
    await app.advanceTime(30);
    const previewCount = app.audio.plays.length;

    await pressControls('Race this Shadow');
    await startRun(app);
    await app.moveRunnerWhileLocked(5);

    expect(
      app.audio.plays.slice(previewCount).map(play => play.content),
    ).toContainEqual(expect.stringMatching(/^friend-start/));
  });

  test('a failed character change is reported and changes nothing', async () => {
    failWrites(await openDetail());

    await pressControls('Change character', /^Friend/);

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(getControl(/^Rival/)).toBeChecked();
  });
});

describe('a pace Shadow', () => {
  async function openForm(minutesOption: string) {
    const app = await openShadows({shadows: []});
    await pressControls('New Shadow', 'From a steady pace');
    await selectWheelOption('Minutes', minutesOption);
    return app;
  }

  test('is named after its distance and time', async () => {
    await openForm('25 min');

    expect(getNameField()).toHaveDisplayValue('5 km in 25:00');
  });

  test('cannot be saved with an impossible pace', async () => {
    await openForm('5 min');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Too fast/);
    expect(getControl('Save')).toBeDisabled();
  });

  test('in miles, names a fastest pace that is within the limit', async () => {
    await openShadows({shadows: [], settings: {units: 'mi'}});
    await pressControls('New Shadow', 'From a steady pace');

    await selectWheelOption('Minutes', '5 min');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Too fast. Choose a pace of 3:14 /mi or slower.',
    );
  });

  test('has no route map', async () => {
    await openForm('25 min');

    await pressControls('Save', /^5 km in 25:00/);

    expect(screen.getByText('Steady pace')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Route map')).toBeNull();
  });

  test('runs at its steady pace in a race', async () => {
    const app = await openForm('25 min');
    await pressControls('Save', /^5 km in 25:00/, 'Race this Shadow');

    await startRun(app, 4);
    await app.moveRunnerWhileLocked(65, 4);

    // The runner is at 260 m, and the Shadow at 60 s of a 5:00 /km pace.
    expect(screen.getByLabelText(/^Gap \+60 m/)).toBeOnTheScreen();
  });

  test('can be created from the empty Shadow picker', async () => {
    await renderApp();

    await pressControls(/^Choose Shadow/, 'Create a pace Shadow', 'Save');

    expect(getControl(/^5 km in 30:00, Coach/)).toBeOnTheScreen();
  });
});
