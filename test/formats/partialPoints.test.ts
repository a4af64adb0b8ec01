import {hasPosition} from '../../src/domain/samples';
import {buildFit} from './fitFixtures';
import {readContent} from './readContent';
import {buildTcx} from './xmlFixtures';

/** 600 m at 2 m/s, then 1,200 m at 4 m/s: the fastest kilometre takes 250 s. */
const READINGS = Array.from({length: 601}, (_, seconds) => {
  const meters = seconds < 300 ? 2 * seconds : 600 + 4 * (seconds - 300);
  return {
    heartRate: {seconds},
    position: {seconds, meters},
    distance: {seconds, deviceMeters: meters},
  };
});

function buildInterleavedTcx(distanceInterval: number) {
  return buildTcx({
    points: READINGS.map(({position, distance}, index) =>
      index % distanceInterval === 1 ? distance : position,
    ),
  });
}

describe.each([
  [
    'a FIT file with one record per sensor',
    buildFit({
      points: READINGS.flatMap(({heartRate, distance, position}) => [
        heartRate,
        distance,
        position,
      ]),
    }),
  ],
  [
    'a TCX file with the distance before the position',
    buildTcx({
      points: READINGS.flatMap(({distance, position}) => [distance, position]),
    }),
  ],
  [
    'a TCX file with the heart rate before the position',
    buildTcx({
      points: READINGS.flatMap(({heartRate, position}) => [
        heartRate,
        position,
      ]),
    }),
  ],
  ['a TCX file that alternates position and distance', buildInterleavedTcx(2)],
  [
    'a TCX file with only a distance in every fifth point',
    buildInterleavedTcx(5),
  ],
])('%s', (_title, content) => {
  test('keeps its route', async () => {
    const {samples} = await readContent(content);

    expect(samples.filter(hasPosition)).toHaveLength(601);
  });

  test('keeps its distance and pace', async () => {
    const {summary} = await readContent(content);

    expect(summary.distanceMeters).toBeCloseTo(1800, 1);
    expect(summary.fastestSecondsByDistance['1000']).toBeCloseTo(250, 1);
  });
});

test('no position is interpolated across a gap in the recording', async () => {
  const points = [
    {seconds: 0, meters: 0, deviceMeters: 0},
    {seconds: 10, meters: 30, deviceMeters: 30},
    {seconds: 610, deviceMeters: 30},
    {seconds: 620, meters: 2000, deviceMeters: 60},
    {seconds: 630, meters: 2030, deviceMeters: 90},
  ];

  const {samples} = await readContent(buildTcx({points}));

  expect(samples.map(hasPosition)).toEqual([true, true, false, true, true]);
});
