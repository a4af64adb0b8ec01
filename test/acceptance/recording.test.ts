import {screen, within} from '@testing-library/react-native';
import {
  enterName,
  finishRun,
  getControl,
  getHeading,
  getRunLabels,
  pressControls,
  queryControl,
  renderRun,
  selectWheelOption,
  startRun,
} from '../app/actions';
import {renderApp} from '../app/renderApp';
import {buildRunRecord} from '../builders';
import {createFakePermissions} from '../fakes/createFakePermissions';
import {createMemoryKeyValueStore} from '../fakes/createMemoryKeyValueStore';

test('a 300 m walk on a fresh install is saved as one free run', async () => {
  const app = await renderApp({
    services: {keyValueStore: createMemoryKeyValueStore()},
  });
  await pressControls('Get started', 'Continue', 'Continue', 'Continue');

  await startRun(app, 1.25);
  await app.moveRunnerWhileLocked(240, 1.25);
  await finishRun();

  expect(getHeading('Free run')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance 0.30 km')).toBeOnTheScreen();
  await pressControls('Done', 'History');
  expect(getRunLabels()).toEqual([
    'Free run, Today, 0.30 km · 4:00 · 13:20 /km',
  ]);
});

test('a 150 m run cannot become a Shadow, and Result gives the reason', async () => {
  const app = await renderRun();

  await app.moveRunnerWhileLocked(75, 2);
  await finishRun();

  expect(getControl('Create Shadow from this run')).toBeDisabled();
  expect(screen.getByText('Run at least 200 m')).toBeOnTheScreen();
});

test('a Shadow made from a 1 km run is listed with a 0–0 record', async () => {
  const app = await renderRun();
  await app.moveRunnerWhileLocked(250, 4);
  await finishRun();

  await pressControls('Create Shadow from this run');
  enterName('Morning');
  await pressControls(/^Rival/, 'Save');

  expect(getControl('Shadows')).toBeSelected();
  const card = within(getControl(/^Morning, Rival, 1\.00 km/));
  expect(card.getByText('0–0')).toBeOnTheScreen();
  expect(card.UNSAFE_queryAllByProps({name: 'fire'})).not.toHaveLength(0);
});

test('a 2 min target ends the run at 2:00 of moving time, without the pause', async () => {
  const app = await renderApp();
  await pressControls('Time', /^Edit target/);
  await selectWheelOption('Minutes', '2 min');
  await pressControls('Done');
  await startRun(app);

  await app.moveRunnerWhileLocked(60);
  await pressControls('Pause');
  await app.moveRunnerWhileLocked(45, 0);
  await pressControls('Resume');
  // Moving time restarts at the first fix after Resume.
  await app.moveRunner(1);
  await app.moveRunnerWhileLocked(59);
  expect(screen.getByRole('timer', {name: 'Time 1:59'})).toBeOnTheScreen();
  await app.moveRunner(1);

  expect(getHeading('Free run')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time 2:00')).toBeOnTheScreen();
});

test('a Shadow can be raced after its source run is deleted', async () => {
  const app = await renderApp({runs: [buildRunRecord()]});
  await pressControls('History', /^Free run/, 'Create Shadow from this run');
  enterName('Morning');
  await pressControls('Save');

  await pressControls('History', /^Free run/, 'Delete run');
  expect(getHeading('No runs yet')).toBeOnTheScreen();
  await pressControls('Shadows', /^Morning/, 'Race this Shadow');
  await startRun(app, 4);
  await app.moveRunnerWhileLocked(35, 4);

  // The runner is at 140 m, and the Shadow at 30 s of a 5:00 /km pace.
  expect(screen.getByLabelText(/^Gap \+40 m/)).toBeOnTheScreen();
});

test('with location refused, a blocking card opens the system settings', async () => {
  const permissions = createFakePermissions('refused');
  await renderApp({services: {permissions}});

  expect(getHeading('Location access is off')).toBeOnTheScreen();
  expect(queryControl('Start run')).toBeNull();
  await pressControls('Open Settings');

  expect(permissions.requests).toEqual(['systemSettings']);
});

test('after a force quit, Resume continues from the saved distance', async () => {
  const killedApp = await renderRun();
  await killedApp.setForeground(false);
  await killedApp.moveRunner(105);

  const app = await killedApp.relaunchApp();
  expect(getHeading('Recover run?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance 0.30 km')).toBeOnTheScreen();
  await pressControls('Resume');
  await app.emitFix();
  await app.moveRunnerWhileLocked(100);

  expect(screen.getByLabelText('Distance 0.60 km')).toBeOnTheScreen();
  expect(screen.getByRole('timer', {name: 'Time 3:20'})).toBeOnTheScreen();
});
