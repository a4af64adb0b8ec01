import {
  createPathData,
  createProjection,
} from '../../src/components/projectRoute';
import type {Position} from '../../src/domain/models';

function projectPositions(...positions: Position[]) {
  const projectPosition = createProjection(positions, {
    width: 220,
    height: 120,
    padding: 10,
  });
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
  expect(
    createPathData([
      [
        {x: 0, y: 0},
        {x: 1.26, y: 2},
      ],
      [
        {x: 5, y: 5},
        {x: 6, y: 7},
      ],
    ]),
  ).toBe('M0.0 0.0L1.3 2.0M5.0 5.0L6.0 7.0');
});
