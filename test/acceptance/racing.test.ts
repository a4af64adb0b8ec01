import {screen, within} from '@testing-library/react-native';
import {
  getControl,
  getHeading,
  MORNING,
  pressControls,
  renderRace,
  selectWheelOption,
  startRun,
} from '../app/actions';
import {renderApp, type RenderedApp} from '../app/renderApp';

const SHADOW_SPEED_METERS_PER_SECOND = 3;

/** Runs for `seconds` at the speed that changes the gap by `meters`. */
function changeGap(app: RenderedApp, meters: number, seconds: number) {
  return app.moveRunnerWhileLocked(
    seconds,
    SHADOW_SPEED_METERS_PER_SECOND + meters / seconds,
  );
}

/** The signals that start while the gap is constant for `seconds`. */
async function recordSignals(app: RenderedApp, seconds: number) {
  const startIndex = app.audio.plays.length;
  await changeGap(app, 0, seconds);
  return app.audio.plays
    .slice(startIndex)
    .filter(play => play.content.startsWith('signal-'));
}

async function openMorningCard() {
  await pressControls('Done', 'Shadows');
  return within(getControl(/^Morning/));
}

describe.each([
  {headStart: 'no head start', headStartOption: 'None', headStartMeters: 0},
  {headStart: 'the default head start', headStartMeters: 15},
])('with $headStart', ({headStartOption, headStartMeters}) => {
  async function selectMorning() {
    const app = await renderApp({shadows: [MORNING]});
    await pressControls(/^Choose Shadow/, /^Morning/);
    if (headStartOption) {
      await pressControls(/^Your head start/, headStartOption, 'Done');
    }
    return app;
  }

  async function startWithGapOf25Meters(app: RenderedApp) {
    await startRun(app);
    await changeGap(app, 25 - headStartMeters, 20);
  }

  test('a 25 m lead reads +25 m and plays single beeps every 5 s', async () => {
    const app = await selectMorning();
    await startWithGapOf25Meters(app);

    const signals = await recordSignals(app, 20);

    expect(screen.getByLabelText(/^Gap \+25 m/)).toBeOnTheScreen();
    expect(
      signals.map(({content, startTimeMs}) => [
        content,
        startTimeMs - signals[0].startTimeMs,
      ]),
    ).toEqual([
      ['signal-1.wav', 0],
      ['signal-1.wav', 5000],
      ['signal-1.wav', 10_000],
      ['signal-1.wav', 15_000],
    ]);
  });

  test('signals double at 15 m and triple at 5 m, each louder', async () => {
    const app = await selectMorning();
    await startWithGapOf25Meters(app);

    const [signalAt25Meters] = await recordSignals(app, 10);
    await changeGap(app, -10, 20);
    const [signalAt15Meters] = await recordSignals(app, 10);
    await changeGap(app, -10, 20);
    const [signalAt5Meters] = await recordSignals(app, 10);

    expect([signalAt25Meters, signalAt15Meters, signalAt5Meters]).toMatchObject(
      [
        {content: 'signal-1.wav', volume: expect.closeTo(0.5)},
        {content: 'signal-2.wav', volume: expect.closeTo(0.7)},
        {content: 'signal-3.wav', volume: expect.closeTo(0.9)},
      ],
    );
  });

  test('the second sample behind the Shadow ends the run as a loss', async () => {
    const app = await selectMorning();
    await startWithGapOf25Meters(app);

    await changeGap(app, -24.8, 30);
    await changeGap(app, -0.8, 1);
    expect(screen.getByLabelText(/^Gap −1 m/)).toBeOnTheScreen();
    await changeGap(app, 0, 1);

    expect(getHeading('Lost to Shadow')).toBeOnTheScreen();
    expect((await openMorningCard()).getByText('0–1')).toBeOnTheScreen();
  });

  test('a 0.5 km target ends the race at 500 m as a win', async () => {
    const app = await selectMorning();
    await pressControls('Distance', /^Edit target/);
    await selectWheelOption('Tenths', '.5 km');
    await selectWheelOption('Kilometres', '0');
    await pressControls('Done');
    await startRun(app);

    await app.moveRunnerWhileLocked(142, 3.5);
    expect(getControl('Finish run')).toBeOnTheScreen();
    await app.moveRunner(1, 3.5);

    expect(getHeading('Win')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance 0.50 km')).toBeOnTheScreen();
    expect((await openMorningCard()).getByText('1–0')).toBeOnTheScreen();
  });
});

test('the lock screen shows time, distance and gap, at most 5 s old', async () => {
  const app = await renderRace();
  await app.moveRunnerWhileLocked(60);
  await app.setForeground(false);

  for (let intervalIndex = 0; intervalIndex < 8; intervalIndex += 1) {
    const updateCount = app.progressSurface.payloads.length;
    await app.moveRunner(5);
    expect(app.progressSurface.payloads.length).toBeGreaterThan(updateCount);
  }

  expect(app.progressSurface.getCurrentPayload()).toMatchObject({
    title: 'Morning',
    timeText: expect.stringMatching(/^1:(3[6-9]|40)$/),
    distanceText: expect.stringMatching(/^0\.(28|29|30)$/),
    gapText: '+15',
  });
});
