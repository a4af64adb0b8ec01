import {layOutRoute} from '../../src/components/projectRoute';
import type {Position} from '../../src/domain/models';

const VIEWPORT = {width: 220, height: 120, padding: 10};

function projectPositions(...positions: Position[]) {
  const {projectPosition} = layOutRoute([positions], VIEWPORT);
  return positions
    .map(projectPosition)
    .map(({x, y}) => [Math.round(x), Math.round(y)]);
}

test('a route due north fills the height, with north at the top', () => {
  expect(projectPositions({lat: 52, lon: 13}, {lat: 53, lon: 13})).toEqual([
    [110, 110],
    [110, 10],
  ]);
});

test('at 60° N, a degree of longitude is half as long as one of latitude', () => {
  expect(projectPositions({lat: 60, lon: 0}, {lat: 61, lon: 1})).toEqual([
    [85, 110],
    [135, 10],
  ]);
});

test('a route across the antimeridian runs from west to east', () => {
  expect(projectPositions({lat: 0, lon: 179.9}, {lat: 0, lon: -179.9})).toEqual(
    [
      [10, 60],
      [210, 60],
    ],
  );
});

test('a single position is centred', () => {
  expect(projectPositions({lat: 52, lon: 13})).toEqual([[110, 60]]);
});

test('a 6 m route is not magnified to fill the view', () => {
  expect(
    projectPositions({lat: 52, lon: 13}, {lat: 52.000055, lon: 13}),
  ).toEqual([
    [110, 65],
    [110, 55],
  ]);
});

test('the path has no line between segments', () => {
  const route = [
    [52, 52.25],
    [52.5, 53],
  ].map(latitudes => latitudes.map(lat => ({lat, lon: 13})));

  expect(layOutRoute(route, VIEWPORT).pathData).toBe(
    'M110.0 110.0L110.0 85.0M110.0 60.0L110.0 10.0',
  );
});
