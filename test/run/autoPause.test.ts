import {startRace, startRun} from './createRunDriver';

/** Runs for 20 s. The first standing fix, at 21 s, starts the stop. */
function startStop(stopSeconds: number, fixChanges = {}) {
  const run = startRun({}, fixChanges);
  run.moveRunner(20, 3, fixChanges);
  run.moveRunner(1 + stopSeconds, 0, fixChanges);
  return run;
}

test('is stopped, with moving time running, after 9 s', () => {
  expect(startStop(9).getStatus()).toMatchObject({
    phase: 'stopped',
    movingSeconds: 30,
  });
});

test('pauses after 10 s, backdated to the start of the stop', () => {
  expect(startStop(10).getStatus()).toMatchObject({
    phase: 'autoPaused',
    movingSeconds: 21,
  });
});

test('emits no sample while a stop is unclassified', () => {
  expect(startStop(9).getSamples().at(-1)?.t).toBe(21);
});

test.each([3, 1.2])(
  'emits every sample of a 9 s stop after a restart at %d m/s',
  speed => {
    const run = startStop(9);
    run.moveRunner(5, speed);
    expect(run.getSamples().map(sample => sample.t)).toEqual([
      ...Array(36).keys(),
    ]);
  },
);

test('counts an unclassified stop at a manual finish', () => {
  const run = startStop(5);
  run.sendAction({kind: 'finish'});
  expect(run.getResult()?.movingSeconds).toBe(26);
});

test.each([
  {speed: 0.49, expectedPhase: 'autoPaused'},
  {speed: 0.5, expectedPhase: 'running'},
])('is $expectedPhase after 30 s at $speed m/s', ({speed, expectedPhase}) => {
  const run = startRun();
  run.moveRunner(30, speed);
  expect(run.getStatus().phase).toBe(expectedPhase);
});

test.each([
  {speed: 1, expectedPhase: 'autoPaused'},
  {speed: 1.01, expectedPhase: 'running'},
])(
  'is $expectedPhase after a restart at $speed m/s',
  ({speed, expectedPhase}) => {
    const run = startStop(30);
    run.moveRunner(10, speed);
    expect(run.getStatus().phase).toBe(expectedPhase);
  },
);

test.each([
  {kind: 'reported', changes: {}, movingSeconds: 41},
  {kind: 'unknown', changes: {speed: -1}, movingSeconds: 40},
])(
  'loses no time or distance at a restart with $kind speeds',
  ({changes, movingSeconds}) => {
    const run = startStop(60, changes);
    run.moveRunner(20, 3, changes);
    expect(run.getStatus()).toMatchObject({
      movingSeconds,
      distanceMeters: 120,
    });
  },
);

test('starts a new segment at the resume', () => {
  const run = startStop(30);
  run.moveRunner(2, 3);
  expect(run.getSamples().slice(-4)).toMatchObject([
    {t: 21, cumMeters: 60, segmentIndex: 0},
    {t: 21, cumMeters: 60, segmentIndex: 1},
    {t: 22, cumMeters: 63, segmentIndex: 1},
    {t: 23, cumMeters: 66, segmentIndex: 1},
  ]);
});

test('emits the pause and resume tones', () => {
  const run = startStop(30);
  run.moveRunner(2, 3);
  expect(run.getTones()).toEqual(['start', 'pause', 'resume']);
});

test('keeps the full time of a run that starts with a wait', () => {
  const run = startRun({}, {speed: 0});
  run.moveRunner(45, 0);
  run.moveRunner(100, 3);
  expect(run.getStatus()).toMatchObject({
    movingSeconds: 100,
    distanceMeters: 300,
  });
});

test('keeps the start of a stop through 3 noisy readings of 0.8 m/s', () => {
  const run = startStop(5);
  run.moveRunner(3, 0, {speed: 0.8});
  run.moveRunner(20, 0);
  expect(run.getStatus().movingSeconds).toBe(21);
});

test('keeps the start of a stop that begins with drift at unknown speed', () => {
  const run = startRun({}, {speed: -1});
  run.moveRunner(20, 3, {speed: -1});
  run.moveRunner(3, 0.7, {speed: -1});
  run.moveRunner(20, 0, {speed: -1});
  expect(run.getStatus().movingSeconds).toBe(20);
});

test('ends a stop that turns into a walk at 0.8 m/s', () => {
  const run = startStop(3);
  run.moveRunner(15, 0.8);
  expect(run.getStatus()).toMatchObject({phase: 'running', movingSeconds: 39});
});

test('stays running after a single reading of 0 m/s', () => {
  const run = startRun();
  run.moveRunner(20, 3);
  run.moveRunner(1, 3, {speed: 0});
  expect(run.getStatus().phase).toBe('running');
});

test('never pauses with auto-pause off', () => {
  const run = startRun({autoPause: false});
  run.moveRunner(60, 0);
  expect(run.getStatus()).toMatchObject({phase: 'running', movingSeconds: 60});
});

test('becomes a manual pause that movement does not end', () => {
  const run = startStop(10);
  run.sendAction({kind: 'pause'});
  run.moveRunner(10, 3);
  expect(run.getStatus().phase).toBe('paused');
});

describe('in a race', () => {
  function startRaceStop(stopSeconds: number, options = {}) {
    const run = startRace(options);
    run.moveRunner(20, 3);
    run.moveRunner(1 + stopSeconds, 0);
    return run;
  }

  test('keeps the gap live and decides no loss during a stop', () => {
    const run = startRaceStop(9);
    expect(run.getStatus().race?.gapMeters).toBe(-15);
    expect(run.getResult()).toBeUndefined();
  });

  test('keeps the signals live during a stop', () => {
    expect(startRaceStop(4).getEffects('signal').at(-1)).toMatchObject({
      elapsedSeconds: 22,
      beepCount: 3,
    });
  });

  test('moves the Shadow back to the start of the stop', () => {
    expect(startRaceStop(10).getStatus().race?.gapMeters).toBe(12);
  });

  test('loses after a short stop that let the Shadow pass', () => {
    const run = startRaceStop(8);
    run.moveRunner(5, 3);
    expect(run.getResult()?.outcome).toBe('loss');
  });

  test('loses after slowing to a walk at 0.9 m/s with unknown speed', () => {
    const run = startRace();
    run.moveRunner(20, 3, {speed: -1});
    run.moveRunner(15, 0.9, {speed: -1});
    expect(run.getResult()?.outcome).toBe('loss');
  });

  test('loses during a stop with auto-pause off', () => {
    expect(startRaceStop(9, {autoPause: false}).getResult()).toMatchObject({
      outcome: 'loss',
      movingSeconds: 27,
    });
  });
});
