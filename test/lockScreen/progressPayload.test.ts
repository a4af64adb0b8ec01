import {
  createProgressPayload,
  getGapBand,
  getRemainingText,
} from '../../src/domain/progressPayload';
import {buildShadowRecord} from '../builders';

const shadow = buildShadowRecord({name: 'Morning', character: 'rival'}).summary;

function buildRace(overrides = {}) {
  return {
    gapMeters: 24.2,
    gapSeconds: 8,
    shadowMeters: 3190.8,
    beepCount: 1,
    headStartRemainingSeconds: 0,
    isShadowBeaten: false,
    ...overrides,
  };
}

function buildProgress(remaining) {
  return {runnerFraction: 0.643, shadowFraction: 0.638, remaining};
}

function createPayload(statusOverrides = {}, units = 'km') {
  const status = {
    phase: 'running',
    movingSeconds: 1044.5,
    distanceMeters: 3215,
    currentSpeedMetersPerSecond: 3,
    isGpsWeak: false,
    race: buildRace(),
    progress: buildProgress({kind: 'distance', meters: 1785}),
    ...statusOverrides,
  };
  return createProgressPayload({
    status,
    shadow: status.race && shadow,
    units,
    wallTimeMs: 2_000_000,
  });
}

describe('createProgressPayload', () => {
  test('formats a race', () => {
    expect(createPayload()).toEqual({
      title: 'Morning',
      character: 'rival',
      statusText: null,
      timeText: '17:24',
      timerStartMs: 955_500,
      distanceText: '3.21',
      distanceUnit: 'km',
      paceText: '5:25',
      paceUnit: '/km',
      gapText: '+24',
      gapLabel: 'Ahead',
      gapBand: 'near30',
      progressFraction: 0.643,
      remainingText: '1.79 km to go',
    });
  });

  test('has no gap and no progress in a free run without a target', () => {
    expect(createPayload({race: null, progress: null})).toMatchObject({
      title: 'Free run',
      character: null,
      gapText: null,
      gapLabel: null,
      gapBand: 'far',
      progressFraction: null,
      remainingText: null,
    });
  });

  test('converts distance and pace to miles, but not the gap', () => {
    expect(createPayload({}, 'mi')).toMatchObject({
      distanceText: '1.99',
      distanceUnit: 'mi',
      paceText: '8:43',
      paceUnit: '/mi',
      gapText: '+24',
      remainingText: '1.11 mi to go',
    });
  });

  test('labels a negative gap "Behind"', () => {
    expect(
      createPayload({race: buildRace({gapMeters: -3, beepCount: 0})}),
    ).toMatchObject({gapText: '−3', gapLabel: 'Behind'});
  });

  test('has no pace before the first fix', () => {
    expect(createPayload({movingSeconds: 0, distanceMeters: 0}).paceText).toBe(
      '--:--',
    );
  });

  test.each(['waitingForGps', 'paused', 'autoPaused'])(
    'has no running timer in the phase %s',
    phase => {
      expect(createPayload({phase}).timerStartMs).toBeNull();
    },
  );

  test('keeps the timer running during a stop that is not yet a pause', () => {
    expect(createPayload({phase: 'stopped'}).timerStartMs).toBe(955_500);
  });

  test.each([
    ['Waiting for GPS', {phase: 'waitingForGps', isGpsWeak: true}],
    ['Paused', {phase: 'paused', isGpsWeak: true}],
    ['Auto-paused', {phase: 'autoPaused'}],
    ['Weak GPS', {isGpsWeak: true, race: buildRace({isShadowBeaten: true})}],
    ['Safe to wait', {phase: 'stopped'}],
    ['Stopped', {phase: 'stopped', race: null}],
    ['Shadow beaten', {race: buildRace({isShadowBeaten: true})}],
  ])('shows the status "%s"', (expected, statusOverrides) => {
    expect(createPayload(statusOverrides).statusText).toBe(expected);
  });
});

describe('getRemainingText', () => {
  test.each([
    [1790, '1.79 km to go'],
    [1780.1, '1.79 km to go'],
    [0.5, '0.01 km to go'],
    [0, 'Past the finish'],
  ])('formats %d m as "%s"', (meters, expected) => {
    expect(
      getRemainingText(buildProgress({kind: 'distance', meters}), 'km'),
    ).toBe(expected);
  });

  test.each([
    [755.2, '12:36 to go'],
    [3600, '1:00:00 to go'],
  ])('formats %d s as "%s"', (seconds, expected) => {
    expect(getRemainingText(buildProgress({kind: 'time', seconds}), 'km')).toBe(
      expected,
    );
  });
});

describe('getGapBand', () => {
  test.each([
    [31, 0, 'far'],
    [25, 1, 'near30'],
    [15, 2, 'near20'],
    [5, 3, 'near10'],
    [-1, 0, 'near10'],
  ])('maps %d m with %d beeps to %s', (gapMeters, beepCount, expected) => {
    expect(getGapBand(buildRace({gapMeters, beepCount}))).toBe(expected);
  });

  test('is "far" once the Shadow is beaten', () => {
    expect(
      getGapBand(buildRace({gapMeters: 5, beepCount: 3, isShadowBeaten: true})),
    ).toBe('far');
  });
});
