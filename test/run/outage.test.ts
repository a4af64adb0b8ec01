import {getLatitude, START_MS, startRace, startRun} from './createRunDriver';

test.each([
  {seconds: 14.999, isGpsWeak: false},
  {seconds: 15, isGpsWeak: true},
])('isGpsWeak is $isGpsWeak after $seconds s', ({seconds, isGpsWeak}) => {
  const run = startRun();
  run.moveWithoutFixes(seconds);
  expect(run.getStatus().isGpsWeak).toBe(isGpsWeak);
});

test('counts dropped fixes as an outage', () => {
  const run = startRun();
  run.moveRunner(15, 3, {accuracy: 50});
  expect(run.getStatus().isGpsWeak).toBe(true);
});

test('moves the Shadow but not the runner, and decides no loss', () => {
  const run = startRace();
  run.moveRunner(20, 3);
  run.moveWithoutFixes(30, 3);
  expect(run.getStatus()).toMatchObject({
    phase: 'running',
    distanceMeters: 60,
    race: {gapMeters: -75},
  });
});

test('measures the gap at the last fix before an outage begins', () => {
  const run = startRace();
  run.moveRunner(20, 3);
  run.moveWithoutFixes(4.999, 3);
  expect(run.getStatus().race?.gapMeters).toBe(15);
});

test('counts the straight line when fixes return', () => {
  const run = startRun();
  run.moveWithoutFixes(45, 3);
  run.sendFix();
  expect(run.getStatus().distanceMeters).toBe(135);
});

test('counts the straight line when the runner stands at its end', () => {
  const run = startRun();
  run.moveWithoutFixes(60, 0.4);
  run.sendFix({speed: 0});
  expect(run.getStatus().distanceMeters).toBe(24);
});

test('counts no drift across an outage during a standstill', () => {
  const run = startRun({}, {speed: 0});
  run.moveWithoutFixes(30, 0.2);
  run.sendFix({speed: 0});
  expect(run.getStatus().distanceMeters).toBe(0);
});

test('mutes signals', () => {
  const run = startRace({shadowDelaySeconds: 9});
  run.moveRunner(10, 3);
  run.moveWithoutFixes(5);
  expect(run.getEffects('signal')).toMatchObject([{elapsedSeconds: 10}]);
});

test('never auto-pauses before a fix returns', () => {
  const run = startRun();
  run.moveRunner(8, 0);
  run.moveWithoutFixes(30);
  expect(run.getStatus()).toMatchObject({phase: 'stopped', movingSeconds: 38});
});

test.each([0, -1])(
  'stays moving time if it began while running, at reported speed %d',
  speed => {
    const run = startRun();
    run.moveRunner(20, 3);
    run.moveWithoutFixes(30);
    run.sendFix({speed});
    run.moveRunner(15, 0, {speed});
    expect(run.getStatus().movingSeconds).toBe(50);
  },
);

test('stays moving time after a single reading of 0 m/s', () => {
  const run = startRun();
  run.moveRunner(60, 3);
  run.moveRunner(1, 3, {speed: 0});
  run.moveWithoutFixes(60, 1.5);
  run.sendFix();
  expect(run.getStatus().movingSeconds).toBe(121);
});

test('recognises an outage from a timestamp that leads the clock', () => {
  const run = startRace({shadowDelaySeconds: 0});
  run.moveRunner(10, 2.5);
  run.advanceTime(4, 2.5);
  run.sendFix({timestamp: START_MS + 16_000});
  expect(run.getSamples().at(-1)?.t).toBe(16);
  expect(run.getResult()).toBeUndefined();
});

test.each(
  [5, 6, 10].flatMap(seconds => [
    [seconds, 0],
    [seconds, -1],
  ]),
)(
  'counts no drift with a fix every %d s at reported speed %d',
  (seconds, speed) => {
    const run = startRun({autoPause: false}, {speed});
    run.moveRunner(1, 0, {speed});
    for (const meters of [2.8, 4, 1, 4, 0, 1]) {
      run.advanceTime(seconds);
      run.sendFix({speed, latitude: getLatitude(meters)});
    }
    expect(run.getStatus().distanceMeters).toBe(0);
  },
);

test.each([
  {seconds: 5, expectedOutcome: 'loss'},
  {seconds: 5.001, expectedOutcome: undefined},
])(
  'has outcome $expectedOutcome when 2 negative samples are $seconds s apart',
  ({seconds, expectedOutcome}) => {
    const run = startRace({shadowDelaySeconds: 0});
    run.moveRunner(10, 2.5);
    run.advanceTime(seconds, 2.5);
    run.sendFix();
    expect(run.getResult()?.outcome).toBe(expectedOutcome);
  },
);
