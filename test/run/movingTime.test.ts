import {createRunDriver, START_MS, startRun} from './createRunDriver';

const HOUR_MS = 3_600_000;

test('starts moving time at the first accepted fix', () => {
  const run = createRunDriver();
  run.moveWithoutFixes(20);
  run.sendFix();
  run.moveRunner(5, 3);
  expect(run.getStatus().movingSeconds).toBe(5);
});

test('advances moving time between fixes', () => {
  const run = startRun();
  run.moveWithoutFixes(2.5);
  expect(run.getStatus().movingSeconds).toBe(2.5);
});

test('has no result when finished before the first accepted fix', () => {
  const run = createRunDriver();
  run.sendAction({kind: 'finish'});
  expect(run.getResult()).toBeNull();
});

test('ends a manual finish with a sample at the finish time', () => {
  const run = startRun();
  run.moveRunner(10, 3);
  run.advanceTime(0.4);
  run.sendAction({kind: 'finish'});
  expect(run.getSamples().at(-1)).toMatchObject({t: 10.4, cumMeters: 30});
});

test.each([HOUR_MS, -HOUR_MS, 500])(
  'changes no duration when the system clock jumps by %d ms',
  deltaMs => {
    const run = startRun();
    run.moveRunner(10, 3);
    run.jumpWallTime(deltaMs);
    run.moveRunner(10, 3);
    expect(run.getSamples().at(-1)).toMatchObject({t: 20, cumMeters: 60});
  },
);

test('drops a fix that was stamped before the system clock was set back', () => {
  const run = startRun();
  run.jumpWallTime(-HOUR_MS);
  run.moveRunner(1, 3, {timestamp: START_MS + 1000});
  run.moveRunner(1, 3);
  expect(run.getSamples().map(sample => sample.t)).toEqual([0, 2]);
});

describe('manual pause', () => {
  function startPausedRun() {
    const run = startRun();
    run.moveRunner(10, 3);
    run.sendAction({kind: 'pause'});
    return run;
  }

  test('adds no time or distance for movement during the pause', () => {
    const run = startPausedRun();
    run.moveRunner(60, 3);
    run.sendAction({kind: 'resume'});
    run.moveRunner(11, 3);
    expect(run.getStatus()).toMatchObject({
      movingSeconds: 20,
      distanceMeters: 60,
    });
  });

  test('never resumes by itself', () => {
    const run = startPausedRun();
    run.moveRunner(60, 3);
    expect(run.getStatus().phase).toBe('paused');
  });

  test('starts a new segment', () => {
    const run = startPausedRun();
    run.sendAction({kind: 'resume'});
    run.moveRunner(1, 3);
    expect(run.getSamples().slice(-2)).toMatchObject([
      {t: 10, segmentIndex: 0},
      {t: 10, segmentIndex: 1},
    ]);
  });

  test('emits one tone for each change of state', () => {
    const run = startPausedRun();
    for (const kind of ['pause', 'resume', 'resume', 'finish'] as const) {
      run.sendAction({kind});
    }
    expect(run.getTones()).toEqual(['start', 'pause', 'resume', 'finish']);
  });

  test('finishes with the totals of the pause', () => {
    const run = startPausedRun();
    run.moveRunner(60, 3);
    run.sendAction({kind: 'finish'});
    expect(run.getResult()).toEqual({
      outcome: 'free',
      distanceMeters: 30,
      movingSeconds: 10,
      finalGapMeters: null,
    });
  });
});
