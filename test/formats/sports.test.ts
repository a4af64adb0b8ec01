import {buildFit} from './fitFixtures';
import {readContent} from './readContent';
import {
  buildGpxDocument,
  buildGpxTrack,
  buildPoints,
  buildTcx,
} from './xmlFixtures';

const POINTS = buildPoints({durationSeconds: 400, intervalSeconds: 10});
const TOTALS = {timerSeconds: 400, totalMeters: 1200};

function buildGpxOfType(type: string) {
  return buildGpxDocument(buildGpxTrack([POINTS], `<type>${type}</type>`));
}

function buildTcxOfSport(sport: string) {
  return buildTcx({points: POINTS}).replace('"Running"', `"${sport}"`);
}

test.each([
  ['GPX type "mountain biking"', buildGpxOfType('mountain biking')],
  ['GPX type "VirtualRide"', buildGpxOfType('VirtualRide')],
  ['GPX type "cross_country_skiing"', buildGpxOfType('cross_country_skiing')],
  ['TCX sport "Biking"', buildTcxOfSport('Biking')],
  [
    'FIT sport "cycling"',
    buildFit({points: POINTS, session: {...TOTALS, sport: 'cycling'}}),
  ],
])('%s imports without fastest stretches', async (_title, content) => {
  const {summary} = await readContent(content);

  expect(summary.distanceMeters).toBe(1200);
  expect(summary.fastestSecondsByDistance).toEqual({});
});

test.each([
  ['GPX type "trail_running"', buildGpxOfType('trail_running')],
  ['GPX type "hiking"', buildGpxOfType('hiking')],
  ['GPX type "9"', buildGpxOfType('9')],
  ['TCX sport "Other"', buildTcxOfSport('Other')],
  [
    'FIT sport "running"',
    buildFit({points: POINTS, session: {...TOTALS, sport: 'running'}}),
  ],
])('%s keeps its fastest stretches', async (_title, content) => {
  const {summary} = await readContent(content);

  expect(summary.fastestSecondsByDistance['1000']).toBeCloseTo(333.33, 1);
});
