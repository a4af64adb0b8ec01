import {
  createRunDriver,
  getLatitude,
  START_MS,
  startRun,
} from './createRunDriver';

test.each([
  ['accuracy 30 m', {accuracy: 30}],
  ['accuracy 0 m', {accuracy: 0}],
  ['11.99 m/s', {latitude: getLatitude(11.99)}],
  ['a NaN speed', {speed: NaN}],
  ['a timestamp 2 s ahead of the clock', {timestamp: START_MS + 3000}],
])('accepts a fix with %s', (_title, changes) => {
  const run = startRun();
  run.moveRunner(1, 3, changes);
  expect(run.getSamples()).toHaveLength(2);
});

test.each([
  ['accuracy 30.1 m', {accuracy: 30.1}],
  ['a negative accuracy', {accuracy: -1}],
  ['a NaN accuracy', {accuracy: NaN}],
  ['12.01 m/s', {latitude: getLatitude(12.01)}],
  ['a repeated timestamp', {timestamp: START_MS}],
  ['a NaN timestamp', {timestamp: NaN}],
  ['a timestamp over 2 s ahead of the clock', {timestamp: START_MS + 3001}],
])('drops a fix with %s', (_title, changes) => {
  const run = startRun();
  run.moveRunner(1, 3, changes);
  expect(run.getSamples()).toHaveLength(1);
});

test.each([
  ['coordinates (0, 0)', {latitude: 0, longitude: 0}],
  ['latitude 91', {latitude: 91}],
  ['a NaN longitude', {longitude: NaN}],
  ['a timestamp 1 ms before the start', {timestamp: START_MS - 1}],
])('keeps waiting for GPS after a first fix with %s', (_title, changes) => {
  expect(startRun({}, changes).getStatus().phase).toBe('waitingForGps');
});

test('drops a fix with a timestamp before the resume', () => {
  const run = startRun();
  run.sendAction({kind: 'pause'});
  run.advanceTime(10);
  run.sendAction({kind: 'resume'});
  run.sendFix({timestamp: START_MS + 9999});
  expect(run.getSamples()).toHaveLength(1);
});

test('adds nothing for a stale first fix from another position', () => {
  const run = createRunDriver();
  run.sendFix({timestamp: START_MS - 60_000, latitude: getLatitude(-200)});
  run.sendFix();
  run.moveRunner(10, 3);
  expect(run.getStatus().distanceMeters).toBe(30);
});

test('adds nothing for a distant first fix', () => {
  const run = startRun({}, {latitude: getLatitude(-500)});
  run.moveRunner(11, 3);
  expect(run.getStatus().distanceMeters).toBe(30);
});

test('ignores 2 outliers in a row', () => {
  const run = startRun();
  run.moveRunner(2, 3, {latitude: getLatitude(500)});
  run.moveRunner(1, 3);
  expect(run.getSamples().map(sample => sample.cumMeters)).toEqual([0, 9]);
});

test('continues in a new segment from 3 outliers that agree', () => {
  const run = startRun();
  run.jumpPosition(500);
  run.moveRunner(3, 3);
  expect(run.getSamples()).toMatchObject([
    {t: 0, cumMeters: 0, segmentIndex: 0},
    {t: 3, cumMeters: 6, segmentIndex: 1},
  ]);
});

test('ignores 3 outliers that disagree', () => {
  const run = startRun();
  for (const meters of [500, 1000, 1500]) {
    run.moveRunner(1, 3, {latitude: getLatitude(meters)});
  }
  expect(run.getSamples()).toHaveLength(1);
});
