import {fireEvent, screen} from '@testing-library/react-native';
import {ActiveRunScreen} from '../../src/screens/ActiveRun/ActiveRunScreen';
import {
  failWrites,
  getControl,
  getHeading,
  getRunLabels,
  layOutViews,
  MORNING,
  pressControls,
  renderRace,
  renderRun,
  startRun,
} from '../app/actions';
import {performAction, renderApp} from '../app/renderApp';
import {buildRunRecord} from '../builders';

type TestElement = typeof screen.root;

function getNotice(title: string) {
  return screen.getByRole('alert', {name: new RegExp(`^${title}`)});
}

test('a race shows time, distance, pace, gap and the remaining distance', async () => {
  const app = await renderRace();

  await app.moveRunnerWhileLocked(100);

  for (const label of [
    'Time 1:40',
    'Distance 0.30 km',
    'Pace 5:33 /km',
    'Average 5:33 /km',
    'Gap +15 m, closing in, about 5 s',
    '1.20 km to go',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a free run shows no gap', async () => {
  const app = await renderRun();

  await app.moveRunnerWhileLocked(100);

  expect(screen.getByLabelText('Distance 0.30 km')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Gap/)).toBeNull();
});

test('a double tap on Finish saves one run and one win', async () => {
  const app = await renderRace();
  await app.moveRunnerWhileLocked(100);
  const finishButton = getControl('Finish run');

  await performAction(() => {
    fireEvent(finishButton, 'accessibilityTap');
    fireEvent(finishButton, 'accessibilityTap');
  });

  await pressControls('Done');
  expect(getControl(/^Choose Shadow: .*won 1, lost 0$/)).toBeOnTheScreen();
  await pressControls('History');
  expect(getRunLabels()).toHaveLength(1);
});

describe('notices', () => {
  test('"Waiting for GPS" shows until the first fix', async () => {
    const app = await renderApp();
    await pressControls('Start run');

    await app.advanceTime(8);
    expect(getNotice('Waiting for GPS')).toBeOnTheScreen();
    await app.emitFix();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('Cancel while waiting for GPS saves no run', async () => {
    const app = await renderApp();
    await pressControls('Start run');
    await app.advanceTime(8);

    await pressControls('Cancel', 'History');

    expect(getHeading('No runs yet')).toBeOnTheScreen();
  });

  test('a pause says that the Shadow waits', async () => {
    await renderRace();

    await pressControls('Pause');

    expect(getNotice('Paused')).toHaveTextContent(/Shadow waits/);
  });

  test('a short stop in a race says that waiting is safe', async () => {
    const app = await renderRace();
    await app.moveRunnerWhileLocked(30);

    await app.moveRunner(5, 0);

    expect(getNotice('It’s safe to wait')).toBeOnTheScreen();
  });

  test('a stop of over 10 s shows the auto-pause', async () => {
    const app = await renderRace();
    await app.moveRunnerWhileLocked(30);

    await app.moveRunnerWhileLocked(15, 0);

    expect(getNotice('Auto-paused')).toBeOnTheScreen();
    expect(getControl('Resume')).toBeOnTheScreen();
  });

  test('"Weak GPS" shows after 15 s without a fix', async () => {
    const app = await renderRace();

    await app.advanceTime(14);
    expect(screen.queryByText('Weak GPS')).toBeNull();
    await app.advanceTime(2);

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
    expect(getNotice('Weak GPS – keep going')).toHaveTextContent(/can’t lose/);
  });

  test('a failed checkpoint is reported, and the run continues', async () => {
    const app = await renderRun();
    failWrites(app);

    await app.moveRunnerWhileLocked(100);

    expect(getNotice('Couldn’t save your progress')).toBeOnTheScreen();
    expect(getNotice('Couldn’t save, still recording')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance 0.30 km')).toBeOnTheScreen();
  });

  test.each([
    ['refused', 'Location is off'],
    ['imprecise', 'Precise Location is off'],
  ] as const)(
    'access that becomes %s links to the system settings',
    async (access, title) => {
      const app = await renderRun();

      app.permissions.setLocationAccess(access);
      await performAction(() => app.location.emitError('permissionDenied'));
      await pressControls(`${title}. Open Settings`);

      expect(getNotice(title)).toBeOnTheScreen();
      expect(app.permissions.requests).toEqual(['systemSettings']);
    },
  );

  test('passing the Shadow’s distance shows "Shadow beaten"', async () => {
    const app = await renderRace();

    await app.moveRunnerWhileLocked(301, 5);

    expect(screen.getByText('Shadow beaten')).toBeOnTheScreen();
  });
});

describe('the live map', () => {
  test('marks the start, the Shadow and the runner', async () => {
    const app = await renderRace();

    await app.moveRunnerWhileLocked(30);
    await layOutViews();

    expect(screen.getByTestId('street-map').props.markers).toMatchObject([
      {kind: 'start'},
      {kind: 'shadow'},
      {kind: 'runner'},
    ]);
  });

  test('is the plain route line with Street map off', async () => {
    const app = await renderRace({settings: {streetMapOn: false}});

    await app.moveRunnerWhileLocked(30);
    await layOutViews();

    expect(screen.getByLabelText('Route map')).toBeOnTheScreen();
    expect(screen.queryByTestId('street-map')).toBeNull();
  });
});

describe('rendering', () => {
  /** A render gives the component's child elements new `props` objects. */
  function collectPropsOutsideActiveRun(element: TestElement): object[] {
    const children = element.type === ActiveRunScreen ? [] : element.children;
    return [
      element.props,
      ...children.flatMap((child: TestElement | string) =>
        typeof child === 'string' ? [] : collectPropsOutsideActiveRun(child),
      ),
    ];
  }

  /** Every tab is mounted under Active run. */
  async function renderRaceOverAllTabs() {
    const app = await renderApp({
      runs: [buildRunRecord()],
      shadows: [MORNING],
      settings: {selectedShadowId: 'shadow-1'},
    });
    await pressControls('Shadows', 'History', 'Settings', 'Run');
    await startRun(app);
    return app;
  }

  test('a fix renders nothing outside Active run', async () => {
    const app = await renderRaceOverAllTabs();
    const propsBefore = new Set(collectPropsOutsideActiveRun(screen.root));

    await app.moveRunner(12);

    const newProps = collectPropsOutsideActiveRun(screen.root).filter(
      props => !propsBefore.has(props),
    );
    expect(screen.getByLabelText('Time 0:12')).toBeOnTheScreen();
    expect(newProps.length).toBe(0);
  });

  test('a fix renders nothing in the background', async () => {
    const app = await renderRaceOverAllTabs();
    await app.setForeground(false);
    const commitCount = app.getCommitCount();

    await app.moveRunner(60);

    expect(app.getCommitCount()).toBe(commitCount);
  });

  test('Home does not render again for fixes of the same quality', async () => {
    const app = await renderApp();
    await app.emitFix();
    const commitCount = app.getCommitCount();

    await app.moveRunner(30);

    expect(app.getCommitCount()).toBe(commitCount);
  });
});
