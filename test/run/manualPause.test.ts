import {startRace} from './createRunDriver';

/** 20 s at the Shadow's pace: 60 m, with a lead of 15 m. */
function startEqualPaceRace(options = {}) {
  const run = startRace(options);
  run.moveRunner(20, 3);
  return run;
}

test.each([3, 7])('backdates a pause that comes %d s into a stop', seconds => {
  const run = startEqualPaceRace();
  run.moveRunner(seconds, 0);
  run.sendAction({kind: 'pause'});
  expect(run.getStatus()).toMatchObject({
    phase: 'paused',
    movingSeconds: 21,
    race: {gapMeters: 12},
  });
});

test('keeps the lead through 10 pauses between fixes', () => {
  const run = startEqualPaceRace();
  for (let pauseIndex = 0; pauseIndex < 10; pauseIndex += 1) {
    run.advanceTime(0.5, 3);
    run.sendAction({kind: 'pause'});
    run.moveRunner(5, 0);
    run.sendAction({kind: 'resume'});
    run.moveRunner(5, 3);
  }
  expect(run.getStatus().race?.gapMeters).toBe(15);
});

describe('a pause 10 s into an outage', () => {
  function pauseInOutage(speed = 3) {
    const run = startEqualPaceRace();
    run.moveWithoutFixes(10, speed);
    run.sendAction({kind: 'pause'});
    return run;
  }

  test('keeps the outage as moving time', () => {
    const run = pauseInOutage();
    run.moveWithoutFixes(60);
    run.sendAction({kind: 'finish'});
    expect(run.getResult()?.movingSeconds).toBe(30);
  });

  test('spreads the straight line over the outage when a fix returns', () => {
    const run = pauseInOutage();
    run.moveRunner(1, 0);
    expect(run.getSamples().slice(-2)).toMatchObject([
      {t: 20, cumMeters: 60},
      {t: 30, cumMeters: 90},
    ]);
  });

  test('counts the straight line when a fix returns only after Resume', () => {
    const run = pauseInOutage();
    run.moveWithoutFixes(30);
    run.sendAction({kind: 'resume'});
    run.moveRunner(1, 3);
    expect(run.getStatus().race?.gapMeters).toBe(15);
  });

  test('adds nothing for movement during the pause', () => {
    const run = pauseInOutage();
    run.moveWithoutFixes(100, 1.5);
    run.sendFix();
    expect(run.getStatus().distanceMeters).toBe(90);
  });

  test('adds no more than the straight line', () => {
    const run = pauseInOutage(1);
    run.moveRunner(1, 0);
    expect(run.getStatus().distanceMeters).toBe(70);
  });

  test('adds nothing for a jump of the position', () => {
    const run = pauseInOutage();
    run.jumpPosition(5000);
    run.moveRunner(3, 0);
    expect(run.getStatus().distanceMeters).toBe(60);
  });
});

describe('after Resume', () => {
  function resumeRace() {
    const run = startEqualPaceRace();
    run.sendAction({kind: 'pause'});
    run.moveRunner(30, 0);
    run.sendAction({kind: 'resume'});
    return run;
  }

  test('restarts time and distance together after an outage', () => {
    const run = resumeRace();
    run.moveWithoutFixes(10, 3);
    run.moveRunner(11, 3);
    expect(run.getStatus()).toMatchObject({
      movingSeconds: 30,
      distanceMeters: 90,
    });
  });

  test.each([
    {seconds: 4.999, expectedPhase: 'running'},
    {seconds: 5, expectedPhase: 'waitingForGps'},
  ])(
    'is $expectedPhase after $seconds s without a fix',
    ({seconds, expectedPhase}) => {
      const run = resumeRace();
      run.moveWithoutFixes(seconds);
      expect(run.getStatus().phase).toBe(expectedPhase);
    },
  );

  test('emits the tone at once, and not again at the first fix', () => {
    const run = resumeRace();
    run.moveRunner(2, 3);
    expect(run.getEffects('tone').slice(2)).toMatchObject([
      {tone: 'resume', elapsedSeconds: 50},
    ]);
  });

  test('can pause again before the first fix', () => {
    const run = resumeRace();
    run.sendAction({kind: 'pause'});
    run.moveRunner(5, 3);
    expect(run.getStatus()).toMatchObject({phase: 'paused', movingSeconds: 20});
  });
});
