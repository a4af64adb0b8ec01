import {buildSteadyTrack, startRace} from './createRunDriver';

test.each([
  {shadowDelaySeconds: 0, gapMeters: 20},
  {shadowDelaySeconds: 5, gapMeters: 35},
  {shadowDelaySeconds: 10, gapMeters: 50},
])(
  'leads by $gapMeters m with a head start of $shadowDelaySeconds s',
  ({shadowDelaySeconds, gapMeters}) => {
    const run = startRace({shadowDelaySeconds});
    run.moveRunner(20, 4);
    expect(run.getStatus().race?.gapMeters).toBe(gapMeters);
  },
);

test('keeps the Shadow at 0 m during the head start', () => {
  const run = startRace();
  run.moveRunner(2, 3);
  expect(run.getStatus().race).toMatchObject({
    shadowMeters: 0,
    headStartRemainingSeconds: 3,
  });
});

test('gives the gap as the time that the Shadow needs to close it', () => {
  const run = startRace();
  run.moveRunner(30, 4);
  expect(run.getStatus().race?.gapSeconds).toBeCloseTo(15);
});

test("measures progress against the Shadow's distance without a target", () => {
  const run = startRace({shadowTrack: buildSteadyTrack(300)});
  run.moveRunner(25, 3);
  expect(run.getStatus().progress).toEqual({
    runnerFraction: 0.25,
    shadowFraction: 0.2,
    remaining: {kind: 'distance', meters: 225},
  });
});

test('loses at the second negative sample from 10 s on', () => {
  const run = startRace({shadowDelaySeconds: 0});
  run.moveRunner(30, 2.5);
  expect(run.getResult()).toEqual({
    outcome: 'loss',
    distanceMeters: 27.5,
    movingSeconds: 11,
    finalGapMeters: -5.5,
  });
});

test('does not lose at a gap of exactly 0', () => {
  const run = startRace({shadowDelaySeconds: 0});
  run.moveRunner(300, 3);
  expect(run.getResult()).toBeUndefined();
});

describe('after one negative sample', () => {
  function startRaceBehind() {
    const run = startRace({shadowDelaySeconds: 0});
    run.moveRunner(20, 3);
    run.moveRunner(1, 2.5);
    return run;
  }

  test('loses at the next one, with the loss tone and line', () => {
    const run = startRaceBehind();
    run.moveRunner(1, 3);
    expect(run.getTones()).toEqual(['start', 'loss']);
    expect(run.getTriggers()).toEqual(['start', 'loss']);
  });

  test('does not count a dropped fix', () => {
    const run = startRaceBehind();
    run.moveRunner(1, 3, {accuracy: 50});
    expect(run.getResult()).toBeUndefined();
  });

  test('resets the count at a gap of 0', () => {
    const run = startRaceBehind();
    run.moveRunner(1, 3.5);
    run.moveRunner(1, 2.5);
    expect(run.getResult()).toBeUndefined();
  });

  test('resets the count at a pause', () => {
    const run = startRaceBehind();
    run.sendAction({kind: 'pause'});
    run.sendAction({kind: 'resume'});
    run.moveRunner(1, 3);
    expect(run.getResult()).toBeUndefined();
  });

  test('wins at a manual finish', () => {
    const run = startRaceBehind();
    run.sendAction({kind: 'finish'});
    expect(run.getResult()?.outcome).toBe('win');
  });
});

test('takes the final gap of a manual finish from the last fix', () => {
  const run = startRace();
  run.moveRunner(20, 3);
  run.advanceTime(0.9, 3);
  run.sendAction({kind: 'finish'});
  expect(run.getResult()).toMatchObject({
    movingSeconds: 20.9,
    finalGapMeters: 15,
  });
});

test.each([
  {seconds: 99, isShadowBeaten: false},
  {seconds: 100, isShadowBeaten: true},
])(
  'isShadowBeaten is $isShadowBeaten after $seconds s of a 100 s Shadow',
  ({seconds, isShadowBeaten}) => {
    const run = startRace({shadowTrack: buildSteadyTrack(300)});
    run.moveRunner(seconds, 3);
    expect(run.getStatus().race?.isShadowBeaten).toBe(isShadowBeaten);
  },
);

test('continues after the Shadow has ended, which stays at its total', () => {
  const run = startRace({shadowTrack: buildSteadyTrack(300)});
  run.moveRunner(200, 3);
  expect(run.getStatus()).toMatchObject({
    phase: 'running',
    race: {shadowMeters: 300, gapMeters: 300, gapSeconds: null},
  });
});
