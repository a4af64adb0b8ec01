import {readContent, readTotals} from './readContent';
import {addDeviceDistance, buildPoints, buildTcx} from './xmlFixtures';

const POINTS = addDeviceDistance(buildPoints());
const TREADMILL_POINTS = POINTS.map(({seconds, deviceMeters}) => ({
  seconds,
  deviceMeters,
}));

describe('distance', () => {
  test("is the device's, not the line through the positions", async () => {
    const tcx = buildTcx({points: addDeviceDistance(buildPoints(), 0.8)});

    expect((await readTotals(tcx)).meters).toBe(240);
  });

  test('comes from the positions when every device distance is 0', async () => {
    const tcx = buildTcx({points: addDeviceDistance(buildPoints(), 0)});

    expect((await readTotals(tcx)).meters).toBe(300);
  });

  test('continues where the device restarts its count at a lap', async () => {
    const secondLap = buildPoints({startSeconds: 101, startMeters: 303}).map(
      (point, index) => ({...point, deviceMeters: index * 3}),
    );

    expect(
      (await readTotals(buildTcx({points: POINTS}, {points: secondLap})))
        .meters,
    ).toBe(603);
  });

  test("is scaled to the laps' total when the two are close", async () => {
    expect(
      (await readTotals(buildTcx({points: POINTS, totalMeters: 303}))).meters,
    ).toBe(303);
  });

  test('is not stretched to a total that the points cover only in part', async () => {
    expect(
      (await readTotals(buildTcx({points: POINTS, totalMeters: 400}))).meters,
    ).toBe(300);
  });

  test('includes points that were recorded before the first position', async () => {
    const points = [...TREADMILL_POINTS.slice(0, 20), ...POINTS.slice(20)];

    expect(await readTotals(buildTcx({points}))).toEqual({
      meters: 300,
      seconds: 100,
      pauseCount: 0,
    });
  });
});

describe('a treadmill run', () => {
  test('imports with its distance and without a route', async () => {
    const {summary} = await readContent(buildTcx({points: TREADMILL_POINTS}));

    expect(summary).toMatchObject({distanceMeters: 300, thumbnail: null});
  });

  test('takes the calibrated total distance', async () => {
    const tcx = buildTcx({points: TREADMILL_POINTS, totalMeters: 400});

    expect((await readTotals(tcx)).meters).toBe(400);
  });

  test('with only a total distance has a steady pace', async () => {
    const points = [{seconds: 0}, {seconds: 25}, {seconds: 100}];

    const {samples} = await readContent(
      buildTcx({points, timerSeconds: 100, totalMeters: 400}),
    );

    expect(samples.map(sample => sample.cumMeters)).toEqual([0, 100, 400]);
  });

  test("with only lap distances has each lap's pace", async () => {
    const tcx = buildTcx(
      {
        points: [{seconds: 0}, {seconds: 25}, {seconds: 50}],
        timerSeconds: 50,
        totalMeters: 100,
      },
      {
        points: [{seconds: 75}, {seconds: 100}],
        timerSeconds: 50,
        totalMeters: 200,
      },
    );

    const {samples} = await readContent(tcx);

    expect(samples.map(sample => sample.cumMeters)).toEqual([
      0, 50, 100, 200, 300,
    ]);
  });
});

describe('the timer', () => {
  function buildPointsWithGap(gapSeconds: number, gapMeters = 0) {
    return [
      ...buildPoints(),
      ...buildPoints({
        startSeconds: 100 + gapSeconds,
        startMeters: 300 + gapMeters,
      }),
    ];
  }

  test('makes a 20 s gap a pause when it excludes that time', async () => {
    const tcx = buildTcx({
      points: addDeviceDistance(buildPointsWithGap(20)),
      timerSeconds: 200,
    });

    expect(await readTotals(tcx)).toEqual({
      meters: 600,
      seconds: 200,
      pauseCount: 1,
    });
  });

  test('keeps a 60 s gap as moving time when it includes that time', async () => {
    const tcx = buildTcx({
      points: addDeviceDistance(buildPointsWithGap(60)),
      timerSeconds: 260,
    });

    expect(await readTotals(tcx)).toEqual({
      meters: 600,
      seconds: 260,
      pauseCount: 0,
    });
  });

  test('excludes the distance that was walked while it was stopped', async () => {
    const tcx = buildTcx({
      points: buildPointsWithGap(600, 400),
      timerSeconds: 200,
    });

    expect(await readTotals(tcx)).toEqual({
      meters: 600,
      seconds: 200,
      pauseCount: 1,
    });
  });

  test('does not speed up a run without stops when it is too short', async () => {
    expect(
      (await readTotals(buildTcx({points: POINTS, timerSeconds: 80}))).seconds,
    ).toBe(100);
  });

  test('is ignored when it is 0', async () => {
    const tcx = buildTcx({points: buildPointsWithGap(600), timerSeconds: 0});

    expect((await readTotals(tcx)).seconds).toBe(200);
  });
});

test('a lap is not a pause', async () => {
  const secondLap = buildPoints({startSeconds: 101, startMeters: 303});
  const tcx = buildTcx(
    {points: buildPoints(), timerSeconds: 101},
    {points: secondLap, timerSeconds: 100},
  );

  expect(await readTotals(tcx)).toEqual({
    meters: 603,
    seconds: 201,
    pauseCount: 0,
  });
});

test("the activity's notes become the name", async () => {
  const tcx = buildTcx({points: POINTS}).replace(
    '</Activity>',
    '<Notes>Tempo</Notes><Creator><Name>Watch</Name></Creator></Activity>',
  );

  expect((await readContent(tcx)).summary.name).toBe('Tempo');
});

test('the UTC offset is that of the first point', async () => {
  const tcx = buildTcx({points: POINTS}).replaceAll('Z<', '+09:00<');

  expect((await readContent(tcx)).summary.utcOffsetMinutes).toBe(540);
});
