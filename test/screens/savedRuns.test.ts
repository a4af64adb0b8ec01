import {screen} from '@testing-library/react-native';
import type {RunRecord} from '../../src/domain/models';
import {
  failWrites,
  getControl,
  getHeading,
  getRunLabels,
  layOutViews,
  MORNING,
  performVoiceOverAction,
  pressControls,
  queryControl,
} from '../app/actions';
import {renderApp, type RenderOptions} from '../app/renderApp';
import {buildRunRecord, buildSamples} from '../builders';

// The fake clock starts on Wednesday 2026-06-10.
const SLOW_RUN = buildRunRecord({
  id: 'slow',
  name: 'Slow',
  startedAt: '2026-06-02T07:00:00.000Z',
  distanceMeters: 1000,
  movingSeconds: 360,
});
const FAST_RUN = buildRunRecord({
  id: 'fast',
  name: 'Fast',
  startedAt: '2026-06-09T07:00:00.000Z',
  distanceMeters: 1200,
  movingSeconds: 360,
});
const RACE = buildRunRecord({
  distanceMeters: 1500,
  movingSeconds: 450,
  shadowTrack: MORNING.track,
  shadowDelaySeconds: 10,
  endMode: 'distance',
  targetMeters: 1500,
});

async function openHistory(options: RenderOptions = {}) {
  const app = await renderApp({runs: [SLOW_RUN, FAST_RUN], ...options});
  await pressControls('History');
  return app;
}

async function openResult(run: RunRecord, options: RenderOptions = {}) {
  const app = await openHistory({runs: [run], ...options});
  await pressControls(getRunLabels()[0]);
  return app;
}

describe('History', () => {
  test('lists runs newest first under their month’s total', async () => {
    await openHistory();

    expect(getRunLabels()).toEqual([
      'Fast, Free run, Yesterday, 1.20 km · 6:00 · 5:00 /km',
      'Slow, Free run, Tue 2, 1.00 km · 6:00 · 6:00 /km',
    ]);
    expect(getHeading('June')).toBeOnTheScreen();
    expect(screen.getByText('2 runs · 2.2 km')).toBeOnTheScreen();
  });

  test('the VoiceOver action deletes a run after a confirmation', async () => {
    const app = await openHistory();

    await performVoiceOverAction(/^Fast/, 'delete');

    expect(app.dialogs.confirmations).toMatchObject([
      {title: 'Delete this run?'},
    ]);
    expect(getRunLabels()).toEqual([expect.stringMatching(/^Slow/)]);
  });

  test('a cancelled deletion keeps the run', async () => {
    const app = await openHistory();
    app.dialogs.setConfirmationAnswer(false);

    await performVoiceOverAction(/^Fast/, 'delete');

    expect(getRunLabels()).toHaveLength(2);
  });

  test('a failed deletion is reported and keeps the run', async () => {
    failWrites(await openHistory());

    await performVoiceOverAction(/^Fast/, 'delete');

    expect(screen.getByText('Couldn’t delete')).toBeOnTheScreen();
    expect(getRunLabels()).toHaveLength(2);
  });

  test.each([
    ['a personal best', '1 km: 5:00, Yesterday'],
    ['a calendar day', '9 June: 1.20 km'],
  ])('%s opens its run', async (_, label) => {
    await openHistory();

    await pressControls('Progress', label);

    expect(screen.getByText('Yesterday, 07:00')).toBeOnTheScreen();
  });

  test('a calendar day with two runs can open the earlier one', async () => {
    const eveningRun = buildRunRecord({startedAt: '2026-06-09T18:00:00.000Z'});
    await openHistory({runs: [FAST_RUN, eveningRun]});

    await pressControls('Progress', /^9 June/, /^Fast, Free run, At 07:00/);

    expect(screen.getByText('Yesterday, 07:00')).toBeOnTheScreen();
  });

  test('the calendar reaches the month of a run dated in the future', async () => {
    const futureRun = buildRunRecord({startedAt: '2026-07-03T07:00:00.000Z'});
    await openHistory({runs: [futureRun]});

    await pressControls('Progress', 'Next month');

    expect(getControl(/^3 July/)).toBeOnTheScreen();
    expect(getControl('Next month')).toBeDisabled();
    expect(getControl('Previous month')).toBeEnabled();
  });

  test('the personal best and the calendar update after a deletion', async () => {
    await openHistory();

    await performVoiceOverAction(/^Fast/, 'delete');
    await pressControls('Progress');

    expect(getControl('1 km: 6:00, 2 Jun')).toBeOnTheScreen();
    expect(queryControl(/^9 June/)).toBeNull();
  });

  test('Home’s weekly distance and streak update after a deletion', async () => {
    await renderApp({runs: [SLOW_RUN, FAST_RUN]});
    expect(screen.getByLabelText('This week 1.2 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak 2 weeks')).toBeOnTheScreen();

    await pressControls('History');
    await performVoiceOverAction(/^Fast/, 'delete');
    await pressControls('Run');

    expect(screen.getByLabelText('This week 0.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak 1 week')).toBeOnTheScreen();
  });
});

describe('Result', () => {
  test('marks a run that is faster than every earlier one', async () => {
    await openHistory();

    await pressControls(/^Fast/);

    expect(screen.getByText('New personal best')).toBeOnTheScreen();
  });

  test('does not mark a run that is slower than an earlier one', async () => {
    await openHistory({runs: [SLOW_RUN, buildRunRecord()]});

    await pressControls(/^Slow/);

    expect(getHeading('Slow')).toBeOnTheScreen();
    expect(screen.queryByText(/^New personal best/)).toBeNull();
  });

  test('keeps the race analysis after the Shadow is deleted', async () => {
    await renderApp({runs: [RACE], shadows: [MORNING]});
    await pressControls('Shadows', /^Morning/, 'Delete Shadow');

    await pressControls('History', /^Deleted Shadow/);
    await layOutViews();

    expect(screen.getByText(/ahead of Deleted Shadow$/)).toBeOnTheScreen();
    expect(screen.getByText('50 s faster over 1.50 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Split 1: 5:00 −33 s')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Chart of your lead/)).toBeOnTheScreen();
    expect(queryControl('Race again')).toBeNull();
  });

  test('"Race again" restores the Shadow, head start and target', async () => {
    await openResult(RACE, {shadows: [MORNING]});

    await pressControls('Race again');

    expect(getControl(/^Choose Shadow: Morning/)).toBeOnTheScreen();
    expect(getControl('Your head start: 10 s')).toBeOnTheScreen();
    expect(getControl('Edit target: 1.5 km')).toBeOnTheScreen();
  });

  test('a run under 60 s cannot become a Shadow', async () => {
    await openResult(buildRunRecord({distanceMeters: 250, movingSeconds: 59}));

    expect(getControl('Create Shadow from this run')).toBeDisabled();
    expect(screen.getByText('Run for at least 60 s')).toBeOnTheScreen();
  });

  test('shares the route as a GPX file', async () => {
    const app = await openResult(FAST_RUN);

    await pressControls('Export GPX');

    expect(app.files.exportedFiles).toMatchObject([
      {name: expect.stringMatching(/\.gpx$/), isShared: true},
    ]);
  });

  test('reports a failed export', async () => {
    const app = await openResult(FAST_RUN);
    jest
      .spyOn(app.files, 'createExportFile')
      .mockRejectedValue(new Error('Disk full'));

    await pressControls('Export GPX');

    expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();
  });

  test('has no export or map for a run without a route', async () => {
    await openResult(buildRunRecord({samples: buildSamples({origin: null})}));

    expect(getHeading('Free run')).toBeOnTheScreen();
    expect(queryControl('Export GPX')).toBeNull();
    expect(screen.queryByLabelText('Route map')).toBeNull();
  });
});

describe('the street map', () => {
  test('shows the route with its start and finish', async () => {
    await openResult(FAST_RUN);

    expect(screen.getByTestId('street-map').props.markers).toMatchObject([
      {kind: 'start'},
      {kind: 'finish'},
    ]);
  });

  test('never mounts while the setting is off', async () => {
    const MapView = jest.fn(() => null);
    await openResult(RACE, {
      shadows: [MORNING],
      settings: {streetMapOn: false},
      services: {MapView},
    });
    await layOutViews();
    expect(screen.getByLabelText('Route map')).toBeOnTheScreen();

    await pressControls('Done', 'Shadows', /^Morning/);
    await layOutViews();

    expect(screen.getByLabelText('Route map')).toBeOnTheScreen();
    expect(MapView).not.toHaveBeenCalled();
  });
});
