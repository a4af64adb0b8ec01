import {getLatitude, startRun} from './createRunDriver';

test.each([
  {accuracy: 5, meters: 1.99, expectedMeters: 0},
  {accuracy: 5, meters: 2.01, expectedMeters: 2.01},
  {accuracy: 5.1, meters: 5.09, expectedMeters: 0},
  {accuracy: 5.1, meters: 5.11, expectedMeters: 5.11},
  {accuracy: 30, meters: 9.99, expectedMeters: 0},
  {accuracy: 30, meters: 10.01, expectedMeters: 10.01},
])(
  'counts $expectedMeters m for a step of $meters m at accuracy $accuracy m',
  ({accuracy, meters, expectedMeters}) => {
    const run = startRun();
    run.moveRunner(1, meters, {accuracy});
    expect(run.getSamples()[1].cumMeters).toBe(expectedMeters);
  },
);

test.each([1.2, -1])('records a walk at 1.2 m/s reported as %d', speed => {
  const run = startRun({}, {speed});
  run.moveRunner(100, 1.2, {speed});
  expect(run.getStatus().distanceMeters).toBe(120);
});

test('records no distance from drift while standing still', () => {
  const run = startRun({autoPause: false}, {speed: 0});
  for (let cycle = 0; cycle < 30; cycle += 1) {
    run.moveRunner(1, 0, {latitude: getLatitude(3)});
    run.moveRunner(1, 0, {latitude: getLatitude(-3)});
  }
  expect(run.getStatus().distanceMeters).toBe(0);
});

test.each([
  {speed: 0.49, expectedMeters: 0},
  {speed: 0.5, expectedMeters: 30},
])(
  'counts $expectedMeters m at a reported speed of $speed m/s',
  ({speed, expectedMeters}) => {
    const run = startRun({autoPause: false}, {speed});
    run.moveRunner(10, 3, {speed});
    expect(run.getStatus().distanceMeters).toBe(expectedMeters);
  },
);

test('stops counting at the third zero speed, because speed is a mean of 3', () => {
  const run = startRun({autoPause: false});
  run.moveRunner(3, 3, {speed: 0});
  expect(run.getSamples().map(sample => sample.cumMeters)).toEqual([
    0, 3, 6, 6,
  ]);
});

test('uses the displacement when the speed is unknown', () => {
  const run = startRun({autoPause: false}, {speed: -1});
  run.moveRunner(60, 0.4, {speed: -1});
  expect(run.getStatus().distanceMeters).toBe(0);
});

test('keeps the partial step that a stop interrupts', () => {
  const run = startRun({}, {accuracy: 8});
  run.moveRunner(5, 3, {accuracy: 8});
  run.moveRunner(30, 0, {accuracy: 8});
  run.moveRunner(3, 3, {accuracy: 8});
  expect(run.getStatus().distanceMeters).toBe(24);
});

test('computes the current speed over the last 20 s', () => {
  const run = startRun();
  run.moveRunner(60, 3);
  run.moveRunner(10, 5);
  expect(run.getStatus().currentSpeedMetersPerSecond).toBe(4);
});

test('reports a current speed of 0 when stopped', () => {
  const run = startRun({autoPause: false});
  run.moveRunner(60, 3);
  run.moveRunner(3, 0);
  expect(run.getStatus().currentSpeedMetersPerSecond).toBe(0);
});

test('emits each completed kilometre and mile once', () => {
  const run = startRun();
  run.moveRunner(520, 4);
  expect(run.getEffects('split')).toMatchObject([
    {units: 'km', splitNumber: 1, movingSeconds: 250, gapMeters: null},
    {units: 'mi', splitNumber: 1, movingSeconds: 402.336},
    {units: 'km', splitNumber: 2, movingSeconds: 500},
  ]);
});
