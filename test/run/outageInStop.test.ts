import {startRace, startRun} from './createRunDriver';

/** Runs for 100 s, then stands. The stop starts at 101 s. */
function stopRunner(
  run: ReturnType<typeof startRun>,
  stopSeconds: number,
  speed = 3,
) {
  run.moveRunner(100, speed);
  run.moveRunner(1 + stopSeconds, 0);
  return run;
}

describe('an outage during an unclassified stop', () => {
  test('becomes part of the pause when the runner still stands', () => {
    const run = stopRunner(startRace(), 7);
    run.moveWithoutFixes(6);
    run.sendFix({speed: 0});
    expect(run.getStatus()).toMatchObject({
      phase: 'autoPaused',
      movingSeconds: 101,
    });
  });

  test('counts only the running part when the runner has restarted', () => {
    const run = stopRunner(startRace(), 3);
    run.moveWithoutFixes(30);
    run.moveWithoutFixes(10, 3);
    run.sendFix();
    expect(run.getStatus().movingSeconds).toBe(111.1);
  });

  test('is moving time when the whole stop was shorter than 10 s', () => {
    const run = stopRunner(startRace(), 3);
    run.moveWithoutFixes(20, 3);
    run.sendFix();
    expect(run.getStatus()).toMatchObject({
      movingSeconds: 124,
      distanceMeters: 360,
    });
  });
});

describe('an outage during an auto-pause', () => {
  test('adds nothing for a displacement within the accuracy', () => {
    const run = stopRunner(startRun(), 30);
    run.moveWithoutFixes(90, 0.1);
    run.sendFix({speed: 0});
    expect(run.getStatus()).toMatchObject({
      phase: 'autoPaused',
      movingSeconds: 101,
      distanceMeters: 300,
    });
  });

  test('counts the straight line at the average pace', () => {
    const run = stopRunner(startRun(), 30);
    run.moveWithoutFixes(600);
    run.moveWithoutFixes(50, 3);
    run.sendFix();
    expect(run.getSamples().slice(-2)).toMatchObject([
      {t: 101, cumMeters: 300, segmentIndex: 1},
      {t: 151.5, cumMeters: 450, segmentIndex: 1},
    ]);
  });

  test('adds no more time than it lasted', () => {
    const run = stopRunner(startRun(), 30);
    run.moveWithoutFixes(20, 4);
    run.sendFix();
    expect(run.getStatus().movingSeconds).toBe(121);
  });

  test('does not increase the lead of a fast runner who walked', () => {
    const run = stopRunner(startRace(), 30, 4);
    run.moveWithoutFixes(200, 1.5);
    run.sendFix();
    expect(run.getStatus().race?.gapMeters).toBe(112);
  });

  test('is all moving time when its line is longer than the run so far', () => {
    const run = stopRunner(startRun(), 30, 6);
    run.moveWithoutFixes(400, 2.5);
    run.sendFix();
    expect(run.getStatus()).toMatchObject({
      movingSeconds: 501,
      distanceMeters: 1600,
    });
  });
});
