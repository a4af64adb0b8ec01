import fc from 'fast-check';
import {quantizeSample} from '../../src/domain/samples';
import {ImportError} from '../../src/formats/ImportError';
import {readContent, readTotals} from './readContent';
import {
  addDeviceDistance,
  buildGpx,
  buildPoints,
  buildTcx,
} from './xmlFixtures';
import type {FixturePoint} from './xmlFixtures';

const STEADY_TOTALS = {meters: 300, seconds: 100, pauseCount: 0};

function changePoints(
  points: FixturePoint[],
  changesByIndex: Record<number, Partial<FixturePoint>>,
) {
  return points.map((point, index) => ({...point, ...changesByIndex[index]}));
}

describe('a gap in the recording', () => {
  test.each([
    ['of 10 min on the spot is a pause', 600, 0, 600, 200, 1],
    ['of 31 s on the spot is a pause', 31, 0, 600, 200, 1],
    ['of 30 s on the spot is moving time', 30, 0, 600, 230, 0],
    ['at 0.51 m/s is moving time', 200, 102, 702, 400, 0],
    ['at 0.49 m/s is a pause without its distance', 200, 98, 600, 200, 1],
    ['with a few strides keeps them at the mean pace', 600, 15, 615, 205, 1],
    ['at the speed of a car is a pause', 100, 2000, 600, 200, 1],
  ])(
    '%s',
    async (_title, gapSeconds, gapMeters, meters, seconds, pauseCount) => {
      const gpx = buildGpx([
        ...buildPoints(),
        ...buildPoints({
          startSeconds: 100 + gapSeconds,
          startMeters: 300 + gapMeters,
        }),
      ]);

      expect(await readTotals(gpx)).toEqual({meters, seconds, pauseCount});
    },
  );

  test('is not a pause when the whole run is recorded once a minute', async () => {
    const gpx = buildGpx(
      buildPoints({durationSeconds: 600, intervalSeconds: 60}),
    );

    expect(await readTotals(gpx)).toEqual({
      meters: 1800,
      seconds: 600,
      pauseCount: 0,
    });
  });
});

describe('a new segment', () => {
  test('after the usual interval is a lap', async () => {
    const gpx = buildGpx(
      buildPoints({intervalSeconds: 10}),
      buildPoints({intervalSeconds: 10, startSeconds: 110, startMeters: 330}),
    );

    expect(await readTotals(gpx)).toEqual({
      meters: 630,
      seconds: 210,
      pauseCount: 0,
    });
  });

  test('after a longer interval is a pause, even if the runner walked on', async () => {
    const gpx = buildGpx(
      buildPoints(),
      buildPoints({startSeconds: 120, startMeters: 330}),
    );

    expect(await readTotals(gpx)).toEqual({
      meters: 600,
      seconds: 200,
      pauseCount: 1,
    });
  });

  test.each([
    ["after 10 s at the run's pace is moving time", 10, 30, 630, 210, 0],
    ["after 120 s at the run's pace is moving time", 120, 360, 960, 320, 0],
    [
      "after 120 s at 80% of the run's speed is moving time",
      120,
      288,
      888,
      320,
      0,
    ],
    ['after a 120 s walk is a pause', 120, 180, 600, 200, 1],
    ['after a 120 s drive is a pause', 120, 960, 600, 200, 1],
    [
      "after over 5 min is a pause, even at the run's pace",
      301,
      903,
      600,
      200,
      1,
    ],
  ])(
    '%s',
    async (_title, gapSeconds, gapMeters, meters, seconds, pauseCount) => {
      const gpx = buildGpx(
        buildPoints(),
        buildPoints({
          startSeconds: 100 + gapSeconds,
          startMeters: 300 + gapMeters,
        }),
      );

      expect(await readTotals(gpx)).toEqual({meters, seconds, pauseCount});
    },
  );
});

describe('timestamps', () => {
  test.each([
    ['a duplicate', {50: {seconds: 49}}],
    ['one that is 10 s early', {50: {seconds: 40}}],
    ['one that is a year early', {50: {seconds: -3e7}}],
    ['one that is a year late', {50: {seconds: 3e7}}],
  ])('%s changes nothing', async (_title, changes) => {
    expect(
      await readTotals(buildGpx(changePoints(buildPoints(), changes))),
    ).toEqual(STEADY_TOTALS);
  });

  test('a late first timestamp does not discard the run', async () => {
    const gpx = buildGpx(changePoints(buildPoints(), {0: {seconds: 3e7}}));

    expect(await readTotals(gpx)).toEqual({
      meters: 297,
      seconds: 99,
      pauseCount: 0,
    });
  });

  test('a clock that is set back an hour loses only one step', async () => {
    const gpx = buildGpx([
      ...buildPoints(),
      ...buildPoints({startSeconds: 101 - 3600, startMeters: 300}),
    ]);

    expect(await readTotals(gpx)).toEqual({
      meters: 600,
      seconds: 200,
      pauseCount: 0,
    });
  });

  test('a segment that is written twice counts once', async () => {
    expect(await readTotals(buildGpx(buildPoints(), buildPoints()))).toEqual(
      STEADY_TOTALS,
    );
  });
});

test('points without a position are bridged', async () => {
  const points = changePoints(buildPoints(), {
    50: {meters: undefined},
    51: {meters: undefined},
  });

  expect(await readTotals(buildGpx(points))).toEqual(STEADY_TOTALS);
});

describe('the fastest kilometre of a steady run stays 333 s', () => {
  const points = buildPoints({durationSeconds: 500});
  const sparsePoints = buildPoints({durationSeconds: 500, intervalSeconds: 5});

  test.each([
    [
      'one point 500 m off',
      buildGpx(changePoints(points, {200: {eastMeters: 500}})),
    ],
    [
      'one point 40 m off in a sparse recording',
      buildGpx(changePoints(sparsePoints, {40: {eastMeters: 40}})),
    ],
    [
      'two points 500 m off',
      buildGpx(
        changePoints(points, {200: {eastMeters: 500}, 201: {eastMeters: 500}}),
      ),
    ],
    [
      'a position that freezes for 60 s',
      buildGpx(
        points.map((point, index) =>
          index > 200 && index < 260 ? {...point, meters: 600} : point,
        ),
      ),
    ],
    [
      'a jump in the device distance',
      buildTcx({
        points: addDeviceDistance(points).map((point, index) => ({
          ...point,
          deviceMeters: point.deviceMeters + (index > 200 ? 300 : 0),
        })),
      }),
    ],
  ])('with %s', async (_title, content) => {
    const {summary} = await readContent(content);

    expect(summary.fastestSecondsByDistance['1000']).toBeCloseTo(333.33, 1);
  });
});

test('a distant first position is not part of the route', async () => {
  const gpx = buildGpx(changePoints(buildPoints(), {0: {eastMeters: 5000}}));

  expect((await readContent(gpx)).samples[0].lon).toBe(10);
});

test('any sequence of points gives ordered, quantized samples or an ImportError', async () => {
  const stepArbitrary = fc.record({
    seconds: fc.constantFrom(1, 1, 1, 1, 5, 0, 0.001, -2, 45, 600, -3600),
    meters: fc.constantFrom(3, 3, 3, 3, 0, 0.001, 15, -3, 400),
    hasPosition: fc.constantFrom(true, true, true, false),
    hasDeviceMeters: fc.boolean(),
  });
  const totalArbitrary = fc.option(fc.nat(1000), {nil: undefined});
  let importedCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 60, size: 'max'}),
      totalArbitrary,
      totalArbitrary,
      async (steps, timerSeconds, totalMeters) => {
        let seconds = 0;
        let meters = 0;
        const points = steps.map(step => {
          seconds += step.seconds;
          meters += step.meters;
          return {
            seconds,
            meters: step.hasPosition ? meters : undefined,
            deviceMeters: step.hasDeviceMeters ? meters : undefined,
          };
        });

        const result = await readContent(
          buildTcx({points, timerSeconds, totalMeters}),
        ).catch(error => error);

        if (result instanceof ImportError) {
          return;
        }
        importedCount += 1;
        const {samples} = result;
        expect(samples[0]).toMatchObject({t: 0, cumMeters: 0, segmentIndex: 0});
        expect(samples.map(quantizeSample)).toEqual(samples);
        for (const key of ['t', 'cumMeters', 'segmentIndex']) {
          const values: number[] = samples.map(
            (sample: Record<string, number>) => sample[key],
          );
          expect(
            values.every((value, index) => value >= (values[index - 1] ?? 0)),
          ).toBe(true);
        }
      },
    ),
    {seed: 1, numRuns: 200},
  );
  expect(importedCount).toBeGreaterThan(100);
});
