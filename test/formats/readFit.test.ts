import {buildFit} from './fitFixtures';
import {readContent, readTotals} from './readContent';
import {addDeviceDistance, buildPoints} from './xmlFixtures';

const POINTS = addDeviceDistance(buildPoints());

test('reads the start time and the positions', async () => {
  const {summary, samples} = await readContent(buildFit({points: POINTS}));

  expect(summary.startedAt).toBe('2026-05-03T07:00:00.000Z');
  expect(samples[100]).toMatchObject({t: 100, lat: 0.002698, lon: 10});
});

test("uses the device's distance", async () => {
  const fit = buildFit({points: addDeviceDistance(buildPoints(), 0.8)});

  expect((await readTotals(fit)).meters).toBe(240);
});

test('takes the UTC offset from the local timestamp', async () => {
  const fit = buildFit({points: POINTS, utcOffsetMinutes: -210});

  expect((await readContent(fit)).summary.utcOffsetMinutes).toBe(-210);
});

test('removes the time between a stop event and the next start event', async () => {
  const fit = buildFit({
    points: addDeviceDistance([
      ...buildPoints(),
      ...buildPoints({startSeconds: 110, startMeters: 300}),
    ]),
    timerEvents: [
      [0, 'start'],
      [100, 'stopAll'],
      [110, 'start'],
      [210, 'stopAll'],
    ],
  });

  expect(await readTotals(fit)).toEqual({
    meters: 600,
    seconds: 200,
    pauseCount: 1,
  });
});

test('leaves out the points that were recorded during a pause', async () => {
  const fit = buildFit({
    points: buildPoints(),
    timerEvents: [
      [40, 'stop'],
      [60, 'start'],
    ],
  });

  expect(await readTotals(fit)).toEqual({
    meters: 240,
    seconds: 80,
    pauseCount: 1,
  });
});

test('leaves out the points after the last stop event', async () => {
  const fit = buildFit({points: POINTS, timerEvents: [[90, 'stopAll']]});

  expect(await readTotals(fit)).toEqual({
    meters: 270,
    seconds: 90,
    pauseCount: 0,
  });
});

test("uses the session's timer and distance when there are no events", async () => {
  const fit = buildFit({
    points: addDeviceDistance([
      ...buildPoints(),
      ...buildPoints({startSeconds: 120, startMeters: 300}),
    ]),
    session: {timerSeconds: 200, totalMeters: 605},
  });

  expect(await readTotals(fit)).toEqual({
    meters: 605,
    seconds: 200,
    pauseCount: 1,
  });
});

test('imports a treadmill run without a route', async () => {
  const points = POINTS.map(({seconds, deviceMeters}) => ({
    seconds,
    deviceMeters,
  }));

  const {summary} = await readContent(buildFit({points}));

  expect(summary).toMatchObject({distanceMeters: 300, thumbnail: null});
});

test("a treadmill run with only lap distances has each lap's pace", async () => {
  const fit = buildFit({
    points: [0, 25, 50, 75, 100].map(seconds => ({seconds})),
    laps: [
      {timerSeconds: 50, totalMeters: 100},
      {timerSeconds: 50, totalMeters: 200},
    ],
    session: {timerSeconds: 100, totalMeters: 300},
  });

  const {samples} = await readContent(fit);

  expect(samples.map(sample => sample.cumMeters)).toEqual([
    0, 50, 100, 200, 300,
  ]);
});
