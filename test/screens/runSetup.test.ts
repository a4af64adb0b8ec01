import {screen} from '@testing-library/react-native';
import type {Settings} from '../../src/domain/models';
import {
  getControl,
  getWheelOptions,
  MORNING,
  pressControls,
  pressControlTwice,
  selectWheelOption,
} from '../app/actions';
import {renderApp} from '../app/renderApp';
import {createFakePermissions} from '../fakes/createFakePermissions';

async function openTargetSheet(settings: Partial<Settings>) {
  await renderApp({settings});
  await pressControls(/^Edit target/);
}

describe('the time wheels', () => {
  test('stop at 1 min', async () => {
    await openTargetSheet({lastEndMode: 'time', lastTargetSeconds: 3600});

    await selectWheelOption('Hours', '0 h');

    expect(getWheelOptions('Minutes')[0]).toBe('1 min');
    await pressControls('Done');
    expect(getControl('Edit target: 1 min')).toBeOnTheScreen();
  });

  test('stop at 600 min', async () => {
    await openTargetSheet({lastEndMode: 'time', lastTargetSeconds: 1800});

    await selectWheelOption('Hours', '10 h');

    expect(getWheelOptions('Hours').at(-1)).toBe('10 h');
    expect(getWheelOptions('Minutes')).toEqual(['0 min']);
    await pressControls('Done');
    expect(getControl('Edit target: 600 min')).toBeOnTheScreen();
  });
});

// 0.1 mi is 161 m and 62.1 mi is 99.94 km.
describe.each([
  {units: 'km', wheel: 'Kilometres', meters: 1000, whole: '100', tenth: '.0'},
  {units: 'mi', wheel: 'Miles', meters: 1609.344, whole: '62', tenth: '.1'},
] as const)('the $units wheels', ({units, wheel, meters, whole, tenth}) => {
  const settings = {units, lastEndMode: 'distance'} as const;

  test(`stop at 0.1 ${units}`, async () => {
    await openTargetSheet({...settings, lastTargetMeters: meters});

    await selectWheelOption(wheel, '0');

    expect(getWheelOptions('Tenths')[0]).toBe(`.1 ${units}`);
    await pressControls('Done');
    expect(getControl(`Edit target: 0.1 ${units}`)).toBeOnTheScreen();
  });

  test(`stop at ${whole}${tenth} ${units}`, async () => {
    await openTargetSheet({...settings, lastTargetMeters: meters * 1.9});

    await selectWheelOption(wheel, whole);

    expect(getWheelOptions(wheel).at(-1)).toBe(whole);
    expect(getWheelOptions('Tenths').at(-1)).toBe(`${tenth} ${units}`);
    await pressControls('Done');
    expect(
      getControl(`Edit target: ${whole}${tenth} ${units}`),
    ).toBeOnTheScreen();
  });
});

test('a shortcut sets the target', async () => {
  await renderApp();

  await pressControls('Distance', '10K');

  expect(getControl('Edit target: 10.0 km')).toBeOnTheScreen();
});

test('the picker changes a race back to a free run', async () => {
  await renderApp({
    shadows: [MORNING],
    settings: {selectedShadowId: 'shadow-1'},
  });

  await pressControls(/^Choose Shadow: Morning/, 'No Shadow – free run');

  expect(getControl('Choose Shadow: No Shadow – free run')).toBeOnTheScreen();
});

test('Start counts down from 3', async () => {
  const app = await renderApp();

  await pressControls('Start run');
  expect(screen.getByRole('timer', {name: 'Starting in 3'})).toBeOnTheScreen();
  await app.advanceTime(2);

  expect(screen.getByRole('timer', {name: 'Starting in 1'})).toBeOnTheScreen();
});

test('a double tap on Start runs one countdown', async () => {
  const app = await renderApp();

  await pressControlTwice('Start run');
  await app.advanceTime(10);

  expect(app.audio.plays.map(play => play.content)).toEqual([
    'tone-countdown.wav',
    'tone-countdown.wav',
    'tone-countdown.wav',
  ]);
});

test.each([
  ['always', 'You can lock your phone now.'],
  ['whileUsing', 'Go on the last tone.'],
] as const)('with %s access the countdown reads "%s"', async (access, hint) => {
  const permissions = createFakePermissions();
  permissions.setLocationAccess(access);
  await renderApp({services: {permissions}});

  await pressControls('Start run');

  expect(screen.getByText(hint)).toBeOnTheScreen();
});

test('cancelling the countdown returns to Home and starts no run', async () => {
  const app = await renderApp();
  await pressControls('Start run');

  await pressControls('Cancel');
  await app.moveRunner(10);

  expect(getControl('Start run')).toBeOnTheScreen();
  expect(app.progressSurface.getCurrentPayload()).toBeNull();
});

test('Start reports a Shadow whose track is unreadable', async () => {
  const app = await renderApp({
    shadows: [MORNING],
    settings: {selectedShadowId: 'shadow-1'},
  });
  app.keyValueStore.entries.set('shadowTrack/shadow-1', '{');

  await pressControls('Start run');

  expect(screen.getByText('Couldn’t open this Shadow')).toBeOnTheScreen();
  expect(getControl('Start run')).toBeOnTheScreen();
});
