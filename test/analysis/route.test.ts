import {getDistanceMeters, METERS_PER_DEGREE} from '../../src/domain/geo';
import {
  createRouteIncrementally,
  decodeThumbnail,
  encodeThumbnail,
} from '../../src/domain/route';
import {
  EMPTY_LIVE_ROUTE,
  extendLiveRoute,
  restoreLiveRouteIncrementally,
} from '../../src/domain/liveRoute';
import {runToCompletion} from '../../src/domain/incremental';
import {hasPosition} from '../../src/domain/samples';
import {buildSamples} from '../builders';
import type {Position, Route, Sample} from '../../src/domain/models';

const TEN_HOURS_SAMPLE_COUNT = 36_000;

/** Laps of a circle around (0°, 0°) at 3 m per sample. */
function buildLaps(
  radiusMeters: number,
  sampleCount: number,
  samplesPerSegment = Infinity,
): Sample[] {
  const radiusDegrees = radiusMeters / METERS_PER_DEGREE;
  return Array.from({length: sampleCount}, (_, t) => ({
    t,
    cumMeters: 3 * t,
    lat: radiusDegrees * Math.sin((3 * t) / radiusMeters),
    lon: radiusDegrees * Math.cos((3 * t) / radiusMeters),
    accuracy: 5,
    segmentIndex: Math.floor(t / samplesPerSegment),
  }));
}

/** The smallest distance from the centre to the midpoint of an edge. */
function getInnerRadiusMeters(route: Route) {
  const radii = route.flatMap(segment =>
    segment
      .slice(1)
      .map(
        ({lat, lon}, index) =>
          Math.hypot(lat + segment[index].lat, lon + segment[index].lon) / 2,
      ),
  );
  return Math.min(...radii) * METERS_PER_DEGREE;
}

/** How many of the 8 sectors around the centre contain a point. */
function countSectors(route: Route) {
  const getSector = ({lat, lon}: Position) =>
    Math.floor((4 * Math.atan2(lat, lon)) / Math.PI);
  return new Set(route.flat().map(getSector)).size;
}

function createRoute(samples: Sample[]) {
  return runToCompletion(createRouteIncrementally(samples));
}

function createLiveRoute(samples: Sample[]) {
  return samples.reduce(extendLiveRoute, EMPTY_LIVE_ROUTE).route;
}

describe.each([
  ['createRoute', createRoute, 500, 0],
  ['extendLiveRoute', createLiveRoute, 300, 0.02],
])('%s', (_, getRoute, maxPointCount, maxEndFraction) => {
  test('draws no line across a pause', () => {
    expect(getRoute(buildSamples({pauseAtSeconds: [100, 200]}))).toHaveLength(
      3,
    );
  });

  test('returns an empty route for samples without a position', () => {
    expect(getRoute(buildSamples({origin: null}))).toEqual([]);
  });

  test('returns one point for a standstill', () => {
    expect(
      getRoute(buildSamples({distanceMeters: 0, movingSeconds: 60})),
    ).toEqual([[{lat: 52.5, lon: 13.4}]]);
  });

  describe.each([
    ['one 100 km loop', 16_000, Infinity],
    ['270 laps of a track', 64, Infinity],
    ['1,800 pauses', 16_000, 20],
  ])('for 10 hours with %s', (__, radiusMeters, samplesPerSegment) => {
    const samples = buildLaps(
      radiusMeters,
      TEN_HOURS_SAMPLE_COUNT,
      samplesPerSegment,
    );
    const route = getRoute(samples);

    test(`has at most ${maxPointCount} points`, () => {
      expect(route.flat().length).toBeLessThanOrEqual(maxPointCount);
    });

    test('keeps the start', () => {
      expect(samples[0]).toMatchObject({...route[0][0]});
    });

    test(`ends within ${maxEndFraction} of the diameter from the last sample`, () => {
      const [lastSample] = samples.filter(hasPosition).slice(-1);
      const [end] = route.flat().slice(-1);
      expect(getDistanceMeters(end, lastSample)).toBeLessThanOrEqual(
        maxEndFraction * 2 * radiusMeters,
      );
    });

    test('keeps the shape', () => {
      expect(countSectors(route)).toBe(8);
      expect(getInnerRadiusMeters(route)).toBeGreaterThan(0.9 * radiusMeters);
    });
  });
});

describe('createRoute', () => {
  test('reduces a straight line to its ends', () => {
    expect(createRoute(buildSamples())).toEqual([
      [
        {lat: 52.5, lon: 13.4},
        {lat: 52.508993, lon: 13.4},
      ],
    ]);
  });

  test('draws a long run without a pause as one line', () => {
    expect(createRoute(buildLaps(16_000, 5000))).toHaveLength(1);
  });

  test('keeps a pause that falls between two increments', () => {
    expect(createRoute(buildLaps(16_000, 3000, 1000))).toHaveLength(3);
  });

  test('treats a line across the antimeridian as straight', () => {
    const samples = [179.998, 179.999, -179.999, -179.998].map(lon => ({
      ...buildSamples()[0],
      lon,
    }));
    expect(createRoute(samples)[0].map(({lon}) => lon)).toEqual([
      179.998, -179.998,
    ]);
  });
});

describe('extendLiveRoute', () => {
  const [first, second] = buildSamples();

  test('returns the same route when the position is unchanged', () => {
    const liveRoute = extendLiveRoute(EMPTY_LIVE_ROUTE, first);
    expect(extendLiveRoute(liveRoute, {...first, t: 1}).route).toBe(
      liveRoute.route,
    );
  });

  test('returns the same route for a step within its tolerance', () => {
    const liveRoute = {
      ...extendLiveRoute(EMPTY_LIVE_ROUTE, first),
      toleranceMeters: 50,
    };
    expect(extendLiveRoute(liveRoute, second).route).toBe(liveRoute.route);
  });

  test('does not mutate its argument', () => {
    const liveRoute = extendLiveRoute(EMPTY_LIVE_ROUTE, first);
    extendLiveRoute(liveRoute, second);
    expect(liveRoute.route).toEqual([[{lat: 52.5, lon: 13.4}]]);
  });
});

test('restores the live route that the same samples built one by one', () => {
  const samples = buildLaps(1600, 2500, 900);
  expect(runToCompletion(restoreLiveRouteIncrementally(samples)).route).toEqual(
    createLiveRoute(samples),
  );
});

describe('thumbnail', () => {
  test('round-trips the segments of a short route', () => {
    const route = [
      [
        {lat: -33.86, lon: 151.2},
        {lat: -33.865, lon: 151.21},
      ],
      [
        {lat: -33.87, lon: 151.22},
        {lat: -33.875, lon: 151.2},
      ],
    ];
    expect(decodeThumbnail(encodeThumbnail(route) ?? '')).toEqual(route);
  });

  test('is null for a route of one point', () => {
    expect(encodeThumbnail([[{lat: 52.5, lon: 13.4}]])).toBeNull();
  });

  describe.each([
    ['a 10 km loop', 1600, 3350],
    ['25 laps of a track', 64, 3350],
  ])('of %s', (_, radiusMeters, sampleCount) => {
    const thumbnail =
      encodeThumbnail(createRoute(buildLaps(radiusMeters, sampleCount))) ?? '';

    test('has at most 150 characters', () => {
      expect(thumbnail.length).toBeLessThanOrEqual(150);
    });

    test('keeps the shape', () => {
      const route = decodeThumbnail(thumbnail);
      expect(countSectors(route)).toBe(8);
      expect(getInnerRadiusMeters(route)).toBeGreaterThan(0.9 * radiusMeters);
    });
  });
});
