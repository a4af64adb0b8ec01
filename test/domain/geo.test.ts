import {
  getDistanceMeters,
  isValidPosition,
  wrapLongitude,
} from '../../src/domain/geo';

test.each([
  ['equal positions', {lat: 52.5, lon: 13.4}, {lat: 52.5, lon: 13.4}, 0],
  ['1° of latitude', {lat: 10, lon: 20}, {lat: 11, lon: 20}, 111_195.08],
  [
    '0.001° of longitude at 60° N',
    {lat: 60, lon: 0},
    {lat: 60, lon: 0.001},
    55.6,
  ],
  [
    'a step across the antimeridian',
    {lat: 0, lon: 179.9995},
    {lat: 0, lon: -179.9995},
    111.2,
  ],
  ['antipodes', {lat: 90, lon: 0}, {lat: -90, lon: 0}, 20_015_114.44],
])('getDistanceMeters measures %s', (_, from, to, expectedMeters) => {
  expect(getDistanceMeters(from, to)).toBeCloseTo(expectedMeters, 1);
});

test.each([
  [52.5, 13.4, true],
  [0, 13.4, true],
  [51.5, 0, true],
  [-90, 180, true],
  [0, 0, false],
  [90.1, 0, false],
  [10, -180.1, false],
  [NaN, 10, false],
  [10, Infinity, false],
])('isValidPosition(%d, %d) is %s', (lat, lon, expected) => {
  expect(isValidPosition({lat, lon})).toBe(expected);
});

test.each([
  [13, 13],
  [-180, -180],
  [180, -180],
  [359, -1],
  [-359, 1],
])('wrapLongitude(%d) is %d', (degrees, expected) => {
  expect(wrapLongitude(degrees)).toBe(expected);
});
