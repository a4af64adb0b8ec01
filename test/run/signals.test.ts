import {getBeepCount, getSignalVolume} from '../../src/domain/run/signals';
import {buildSteadyTrack, startRace} from './createRunDriver';

function getSignalSeconds(run: ReturnType<typeof startRace>) {
  return run.getEffects('signal').map(signal => signal.elapsedSeconds);
}

test.each([
  [30.01, 0],
  [30, 1],
  [20.01, 1],
  [20, 2],
  [10.01, 2],
  [10, 3],
  [0, 3],
  [-0.01, 0],
])('a gap of %d m gives %d beeps', (gapMeters, expectedCount) => {
  expect(getBeepCount(gapMeters)).toBe(expectedCount);
});

test.each([
  [30, 1, 0.4],
  [15, 1, 0.7],
  [0, 1, 1],
  [15, 0.5, 0.35],
])('a gap of %d m at ceiling %d has volume %d', (gap, maxVolume, expected) => {
  expect(getSignalVolume(gap, maxVolume)).toBeCloseTo(expected);
});

test('plays the first group at 10 s and repeats it every 5 s', () => {
  const run = startRace();
  run.moveRunner(24, 3);
  expect(getSignalSeconds(run)).toEqual([10, 15, 20]);
});

test('repeats on an event that arrives 1 ms early', () => {
  const run = startRace();
  run.moveRunner(14, 3);
  run.moveWithoutFixes(0.999);
  expect(getSignalSeconds(run)).toEqual([10, 14.999]);
});

test('plays a closer band at once', () => {
  const run = startRace({shadowDelaySeconds: 3.5});
  run.moveRunner(12, 3);
  run.moveRunner(1, 2.2);
  expect(run.getEffects('signal')).toMatchObject([
    {elapsedSeconds: 10, beepCount: 2},
    {elapsedSeconds: 13, beepCount: 3},
  ]);
});

test('delays a closer band until 2 s after the previous group', () => {
  const run = startRace({shadowDelaySeconds: 3.5});
  run.moveRunner(10, 3);
  run.moveRunner(3, 2.2);
  expect(getSignalSeconds(run)).toEqual([10, 12]);
});

test('keeps the 5 s interval when the band widens', () => {
  const run = startRace();
  run.moveRunner(10, 3);
  run.moveRunner(5, 5);
  expect(run.getEffects('signal')).toMatchObject([
    {elapsedSeconds: 10, beepCount: 2},
    {elapsedSeconds: 15, beepCount: 1},
  ]);
});

test('plays no signal while paused', () => {
  const run = startRace();
  run.moveRunner(10, 3);
  run.sendAction({kind: 'pause'});
  run.moveRunner(20, 0);
  expect(getSignalSeconds(run)).toEqual([10]);
});

test('plays no signal once the Shadow is beaten', () => {
  const run = startRace({shadowTrack: buildSteadyTrack(300)});
  run.moveRunner(110, 3);
  expect(getSignalSeconds(run).at(-1)).toBe(95);
});
