import {startRace, startRun} from './createRunDriver';

const DISTANCE_TARGET = {endMode: 'distance', targetMeters: 500} as const;
const TIME_TARGET = {endMode: 'time', targetSeconds: 120} as const;

test('interpolates the crossing of a distance target', () => {
  const run = startRace(DISTANCE_TARGET);
  run.moveRunner(200, 3);
  expect(run.getResult()).toEqual({
    outcome: 'win',
    distanceMeters: 500,
    movingSeconds: 166.667,
    finalGapMeters: 15,
  });
});

test('ends the samples at the crossing', () => {
  const run = startRun(DISTANCE_TARGET);
  run.moveRunner(200, 3);
  expect(run.getSamples().at(-1)).toMatchObject({t: 166.667, cumMeters: 500});
});

test('completes the split of a 1 mi target', () => {
  const run = startRun({...DISTANCE_TARGET, targetMeters: 1609.344});
  run.moveRunner(500, 4);
  expect(run.getEffects('split').at(-1)).toMatchObject({
    units: 'mi',
    splitNumber: 1,
  });
});

test('reaches a distance target during a stop without waiting', () => {
  const run = startRun({...DISTANCE_TARGET, targetMeters: 100});
  run.moveRunner(33, 3);
  run.moveRunner(1, 0);
  run.moveRunner(3, 0.9);
  expect(run.getResult()?.distanceMeters).toBe(100);
});

test('interpolates the crossing of a time target', () => {
  const run = startRun(TIME_TARGET);
  run.moveRunner(119, 3);
  run.advanceTime(2, 4);
  run.sendFix();
  expect(run.getResult()).toMatchObject({
    distanceMeters: 361,
    movingSeconds: 120,
  });
});

test('shows no more than the target while it waits for the next fix', () => {
  const run = startRun(TIME_TARGET);
  run.moveRunner(119, 3);
  run.moveWithoutFixes(3);
  expect(run.getStatus().movingSeconds).toBe(120);
});

test('does not count a pause towards a time target', () => {
  const run = startRun(TIME_TARGET);
  run.moveRunner(60, 3);
  run.sendAction({kind: 'pause'});
  run.moveRunner(30, 0);
  run.sendAction({kind: 'resume'});
  run.moveRunner(100, 3);
  expect(run.getEffects('finish')).toMatchObject([{elapsedSeconds: 151}]);
});

test.each(['pause', 'finish'] as const)(
  'ends at the time target when a %s comes between it and the next fix',
  kind => {
    const run = startRun(TIME_TARGET);
    run.moveRunner(119, 3);
    run.advanceTime(1.5);
    run.sendAction({kind});
    expect(run.getResult()?.movingSeconds).toBe(120);
  },
);

test('fires a time target in an outage with the gap of the last fix', () => {
  const run = startRace(TIME_TARGET);
  run.moveRunner(100, 3);
  run.moveWithoutFixes(20, 3);
  expect(run.getResult()).toEqual({
    outcome: 'win',
    distanceMeters: 300,
    movingSeconds: 120,
    finalGapMeters: 15,
  });
});

test('does not reach a time target in a stop that becomes a pause', () => {
  const run = startRun(TIME_TARGET);
  run.moveRunner(115, 3);
  run.moveRunner(30, 0);
  expect(run.getResult()).toBeUndefined();
});

test('reaches a time target once a stop counts as moving time', () => {
  const run = startRun(TIME_TARGET);
  run.moveRunner(115, 3);
  run.moveRunner(8, 0);
  run.moveRunner(2, 3);
  expect(run.getResult()).toMatchObject({
    distanceMeters: 345,
    movingSeconds: 120,
  });
});

test('gives a target precedence over a loss on the same fix', () => {
  const run = startRace({...TIME_TARGET, shadowDelaySeconds: 0});
  run.moveRunner(118, 3);
  run.moveRunner(2, 2.5);
  expect(run.getResult()).toMatchObject({outcome: 'win', finalGapMeters: -1});
});

test('measures progress against a time target', () => {
  const run = startRace(TIME_TARGET);
  run.moveRunner(30, 5);
  expect(run.getStatus().progress).toEqual({
    runnerFraction: 0.25,
    shadowFraction: 0.125,
    remaining: {kind: 'time', seconds: 90},
  });
});
