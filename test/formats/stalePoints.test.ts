import {readContent} from './readContent';
import {
  addDeviceDistance,
  buildGpx,
  buildPoints,
  buildTcx,
  START_MS,
} from './xmlFixtures';

const DAY_SECONDS = 86_400;
const POINTS = buildPoints({startMeters: 5});
const STALE_POINT = {seconds: -3 * DAY_SECONDS, meters: 0};

test.each([
  ['a first point that is 3 days early', buildGpx([STALE_POINT, ...POINTS])],
  [
    'a first point from 1970',
    buildGpx([{seconds: -START_MS / 1000, meters: 0}, ...POINTS]),
  ],
  [
    'two stale first points',
    buildGpx([{seconds: -5 * DAY_SECONDS, meters: 2}, STALE_POINT, ...POINTS]),
  ],
  [
    'a last point that is a day late',
    buildGpx([...POINTS, {seconds: DAY_SECONDS, meters: 310}]),
  ],
  [
    'a stale first point in a file with a timer',
    buildTcx({
      points: addDeviceDistance([STALE_POINT, ...POINTS]),
      timerSeconds: 100,
    }),
  ],
])('the run excludes %s', async (_title, content) => {
  expect((await readContent(content)).summary).toMatchObject({
    startedAt: '2026-05-03T07:00:00.000Z',
    endedAt: '2026-05-03T07:01:40.000Z',
    distanceMeters: 300,
    movingSeconds: 100,
  });
});

test('a first step that holds both a pause and a whole lap keeps the lap', async () => {
  const points = [
    {seconds: 0, deviceMeters: 0},
    {seconds: 900, deviceMeters: 1000},
    {seconds: 1200, deviceMeters: 2000},
  ];

  const {summary} = await readContent(buildTcx({points, timerSeconds: 600}));

  expect(summary).toMatchObject({distanceMeters: 2000, movingSeconds: 600});
});
