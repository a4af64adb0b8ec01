import {screen} from '@testing-library/react-native';
import type {
  LocationAccess,
  NotificationAccess,
} from '../../src/services/types';
import {
  getControl,
  getHeading,
  getSwitch,
  pressControls,
  queryControl,
  setSwitch,
} from '../app/actions';
import {renderApp} from '../app/renderApp';
import {createFakePermissions} from '../fakes/createFakePermissions';
import type {FakeServices} from '../fakes/createFakeServices';
import {createMemoryKeyValueStore} from '../fakes/createMemoryKeyValueStore';

function renderFreshInstall(
  locationAccess: LocationAccess,
  notificationAccess: NotificationAccess = 'notRequested',
  services: Partial<FakeServices> = {},
) {
  return renderApp({
    services: {
      keyValueStore: createMemoryKeyValueStore(),
      permissions: createFakePermissions(locationAccess, notificationAccess),
      ...services,
    },
  });
}

function renderHome(locationAccess: LocationAccess) {
  const permissions = createFakePermissions(locationAccess);
  return renderApp({services: {permissions}});
}

const BLOCKED_STATES = [
  ['refused', 'Location access is off'],
  ['servicesOff', 'Location Services are off'],
  ['imprecise', 'Precise Location is off'],
] as const;

describe('onboarding', () => {
  test('explains the three steps before any permission prompt', async () => {
    const app = await renderFreshInstall('notRequested');

    expect(
      screen.getAllByText(/^(Record a run|Turn it into a Shadow|Race it)$/),
    ).toHaveLength(3);
    expect(app.permissions.requests).toEqual([]);
    expect(app.location.isWatching()).toBe(false);
  });

  test('asks for location, background location, then notifications', async () => {
    const app = await renderFreshInstall('notRequested');

    await pressControls('Get started', 'Continue', 'Continue', 'Continue');

    expect(app.permissions.requests).toEqual([
      'location',
      'backgroundLocation',
      'notifications',
    ]);
  });

  test('ends on Home, with the GPS status', async () => {
    const app = await renderFreshInstall('always');

    await pressControls('Get started', 'Continue', 'Continue', 'Continue');
    await app.emitFix();

    expect(
      screen.getByText('Record your first run to create a Shadow.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('GPS ready')).toBeOnTheScreen();
  });

  test('is not shown again after a relaunch', async () => {
    const app = await renderFreshInstall('always');
    await pressControls('Get started', 'Continue', 'Continue', 'Continue');

    await app.relaunchApp();

    expect(getControl('Start run')).toBeOnTheScreen();
  });

  test('shows the blocking card when the location prompt is refused', async () => {
    const app = await renderFreshInstall('notRequested');
    app.permissions.setPromptAnswer(false);

    await pressControls('Get started', 'Continue');

    expect(getHeading('Location access is off')).toBeOnTheScreen();
  });

  test.each(BLOCKED_STATES)(
    'opens on the blocking card when location access is %s',
    async (access, title) => {
      const app = await renderFreshInstall(access);

      expect(getHeading(title)).toBeOnTheScreen();
      await pressControls('Open Settings');

      expect(app.permissions.requests).toEqual(['systemSettings']);
    },
  );

  test('can be completed without location', async () => {
    await renderFreshInstall('refused');

    await pressControls('Not now', 'Continue', 'Continue');

    expect(getControl('History')).toBeOnTheScreen();
  });

  test('explains refused notifications, then continues', async () => {
    const app = await renderFreshInstall('always');
    app.permissions.setPromptAnswer(false);

    await pressControls('Get started', 'Continue', 'Continue');
    expect(getHeading('Notifications are off')).toBeOnTheScreen();
    await pressControls('Continue', 'Continue');

    expect(getControl('Start run')).toBeOnTheScreen();
  });

  test('names Google and keeps the Street map choice', async () => {
    await renderFreshInstall('always');
    await pressControls('Get started', 'Continue', 'Continue');

    expect(screen.getByText('Maps by Google')).toBeOnTheScreen();
    await setSwitch('Street map', false);
    await pressControls('Continue', 'Settings');

    expect(getSwitch('Street map')).not.toBeChecked();
  });

  test('has no map step in a build without a map key', async () => {
    await renderFreshInstall('always', 'granted', {MapView: null});

    await pressControls('Get started', 'Continue', 'Continue');

    expect(getControl('Start run')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test.each(BLOCKED_STATES)(
    'replaces Start with the blocking card when location access is %s',
    async (access, title) => {
      await renderHome(access);

      expect(getHeading(title)).toBeOnTheScreen();
      expect(queryControl('Start run')).toBeNull();
    },
  );

  test('asks again when a one-time permission has expired', async () => {
    await renderHome('notRequested');

    await pressControls('Continue');

    expect(getControl('Start run')).toBeOnTheScreen();
  });

  test('offers Start once Precise Location is allowed for one run', async () => {
    await renderHome('imprecise');

    await pressControls('Allow just this once');

    expect(getControl('Start run')).toBeOnTheScreen();
  });

  test('offers Start on return from the system settings', async () => {
    const app = await renderHome('refused');

    await app.setForeground(false);
    app.permissions.setLocationAccess('always');
    await app.setForeground(true);

    expect(getControl('Start run')).toBeOnTheScreen();
  });

  test('warns about While Using access until the warning is dismissed', async () => {
    const warning = /Recording may stop when the screen locks/;
    const app = await renderHome('whileUsing');
    expect(screen.getByText(warning)).toBeOnTheScreen();

    await pressControls('Dismiss');
    await app.relaunchApp({permissions: app.permissions});

    expect(screen.queryByText(warning)).toBeNull();
  });

  test('is the only tab that uses GPS', async () => {
    const app = await renderHome('always');
    expect(app.location.isWatching()).toBe(true);

    await pressControls('History');

    expect(app.location.isWatching()).toBe(false);
  });
});
