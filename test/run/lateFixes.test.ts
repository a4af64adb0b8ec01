import {buildFix, START_MS, startRace} from './createRunDriver';

/** Sends one fix for each of `speeds`, `lagSeconds` late, with a tick each second. */
function runWithLag(lagSeconds: number, speeds: number[], options = {}) {
  const run = startRace(options);
  run.moveWithoutFixes(lagSeconds);
  let meters = 0;
  speeds.forEach((speed, index) => {
    meters += speed;
    run.moveWithoutFixes(1);
    run.sendFix(buildFix(START_MS + (index + 1) * 1000, meters, speed));
  });
  return run;
}

describe.each([0, 4, 8])('with fixes delivered %d s late', lagSeconds => {
  test('a slower runner loses at the same sample', () => {
    const run = runWithLag(lagSeconds, Array(30).fill(2));
    expect(run.getResult()).toMatchObject({outcome: 'loss', movingSeconds: 17});
  });

  test('a stop becomes the same pause', () => {
    const run = runWithLag(lagSeconds, [
      ...Array(20).fill(3),
      ...Array(20).fill(0),
    ]);
    expect(run.getStatus()).toMatchObject({
      phase: 'autoPaused',
      movingSeconds: 21,
    });
  });

  test('a time target includes the whole distance', () => {
    const run = runWithLag(lagSeconds, Array(70).fill(3), {targetSeconds: 60});
    expect(run.getResult()?.distanceMeters).toBe(180);
  });

  test('a pause keeps the distance of the fixes that arrive after it', () => {
    const run = runWithLag(lagSeconds, Array(20).fill(3));
    run.sendAction({kind: 'pause'});
    for (let second = 21; second <= 30; second += 1) {
      run.advanceTime(1);
      run.sendFix(buildFix(START_MS + second * 1000, second * 3, 3));
    }
    expect(run.getStatus().race?.gapMeters).toBe(15);
  });
});
