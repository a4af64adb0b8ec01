import simplify from 'simplify-js';
import {METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude} from '../geo';
import {interpolateValue} from '../track';
import type {Position, Route} from '../models';

const TOLERANCE_GROWTH_FACTOR = 1.4;
/** Douglas-Peucker is quadratic on repeated laps; a fixed chunk keeps it linear. */
const CHUNK_POINT_COUNT = 500;
/** Above this fraction of the route's extent, the tolerance is visible. */
const VISIBLE_TOLERANCE_FRACTION = 0.01;
/** A gap of up to this many tolerances is not visible either. */
const GAP_TOLERANCE_FACTOR = 3;
/** Each segment costs 2 points, so more segments would leave few for the shape. */
const MAX_SEGMENTS_PER_POINT = 0.2;
/** Exceeds the grid's height in cells, so each cell has a unique key. */
const GRID_COLUMN_STRIDE = 1024;

/** Metres east (`x`) and north (`y`) of the route's start. */
interface PlanePoint {
  x: number;
  y: number;
  position: Position;
}

type Polyline = PlanePoint[];

export interface SimplifiedRoute {
  route: Route;
  /** The tolerance at which the route met the point limit. */
  toleranceMeters: number;
}

export function countPoints(segments: readonly (readonly unknown[])[]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

function projectRoute(route: Route): Polyline[] {
  const origin = route[0][0];
  const metersPerLonDegree =
    METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return route.map(segment =>
    segment.map(position => ({
      x: wrapLongitude(position.lon - origin.lon) * metersPerLonDegree,
      y: (position.lat - origin.lat) * METERS_PER_DEGREE,
      position,
    })),
  );
}

function getPlaneDistance(from: PlanePoint, to: PlanePoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** The greatest distance from the start. */
function getExtentMeters(polylines: readonly Polyline[]): number {
  return polylines
    .flat()
    .reduce((extent, {x, y}) => Math.max(extent, Math.hypot(x, y)), 0);
}

function simplifyPolyline(points: Polyline, toleranceMeters: number): Polyline {
  const keptPoints = [points[0]];
  for (let index = 0; index < points.length - 1; index += CHUNK_POINT_COUNT) {
    const chunk = points.slice(index, index + CHUNK_POINT_COUNT + 1);
    // simplify-js returns a subset of the objects that it receives.
    const keptChunk = simplify(chunk, toleranceMeters) as Polyline;
    keptPoints.push(...keptChunk.slice(1));
  }
  return keptPoints;
}

/** The keys of the grid cells along the edge from `from` to `to`. */
function getEdgeCells(
  from: PlanePoint,
  to: PlanePoint,
  cellMeters: number,
): number[] {
  const stepCount = Math.ceil(getPlaneDistance(from, to) / cellMeters) || 1;
  const cells: number[] = [];
  for (let step = 0; step <= stepCount; step += 1) {
    const x = interpolateValue(from.x, to.x, step / stepCount);
    const y = interpolateValue(from.y, to.y, step / stepCount);
    const column = Math.round(x / cellMeters);
    cells.push(column * GRID_COLUMN_STRIDE + Math.round(y / cellMeters));
  }
  return cells;
}

function addCellWithNeighbors(cells: Set<number>, cell: number): void {
  for (const offset of [-GRID_COLUMN_STRIDE, 0, GRID_COLUMN_STRIDE]) {
    cells.add(cell + offset - 1);
    cells.add(cell + offset);
    cells.add(cell + offset + 1);
  }
}

/**
 * Removes the edges that retrace an earlier line, and keeps start and finish.
 * Otherwise 25 laps of a track share the points and none keeps its shape.
 */
function removeRetracedEdges(
  polylines: readonly Polyline[],
  cellMeters: number,
): Polyline[] {
  const drawnCells = new Set<number>();
  const result: Polyline[] = [[polylines[0][0]]];

  function appendEdge(from: PlanePoint, to: PlanePoint): void {
    const lastPolyline = result[result.length - 1];
    if (lastPolyline.at(-1) === from) {
      lastPolyline.push(to);
    } else {
      result.push([from, to]);
    }
  }

  for (const points of polylines) {
    for (let index = 1; index < points.length; index += 1) {
      const cells = getEdgeCells(points[index - 1], points[index], cellMeters);
      if (cells.some(cell => !drawnCells.has(cell))) {
        cells.forEach(cell => addCellWithNeighbors(drawnCells, cell));
        appendEdge(points[index - 1], points[index]);
      }
    }
  }
  const finish = polylines[polylines.length - 1].slice(-1);
  return result.at(-1)?.at(-1) === finish[0] ? result : [...result, finish];
}

function joinSmallGaps(
  polylines: readonly Polyline[],
  maxGapMeters: number,
): Polyline[] {
  const result: Polyline[] = [];
  for (const points of polylines) {
    const previousEnd = result.at(-1)?.at(-1);
    if (
      previousEnd &&
      getPlaneDistance(previousEnd, points[0]) <= maxGapMeters
    ) {
      points.forEach(point => result[result.length - 1].push(point));
    } else {
      result.push([...points]);
    }
  }
  return result;
}

/** One attempt to meet `maxPointCount`, with the lossier steps only as needed. */
function reducePolylines(
  polylines: readonly Polyline[],
  maxPointCount: number,
  toleranceMeters: number,
): Polyline[] {
  const maxGapMeters = toleranceMeters * GAP_TOLERANCE_FACTOR;
  const hasExcessSegments =
    polylines.length > maxPointCount * MAX_SEGMENTS_PER_POINT;
  const simplified = (
    hasExcessSegments ? joinSmallGaps(polylines, maxGapMeters) : polylines
  ).map(points => simplifyPolyline(points, toleranceMeters));
  if (
    countPoints(simplified) <= maxPointCount ||
    toleranceMeters < getExtentMeters(simplified) * VISIBLE_TOLERANCE_FRACTION
  ) {
    return simplified;
  }
  const distinctLines = removeRetracedEdges(simplified, toleranceMeters);
  return joinSmallGaps(distinctLines, maxGapMeters);
}

/**
 * Simplifies `route` at `minToleranceMeters`, then raises the tolerance until
 * at most `maxPointCount` (2 or more) points remain. No segment may be empty.
 */
export function simplifyRoute(
  route: Route,
  maxPointCount: number,
  minToleranceMeters: number,
): SimplifiedRoute {
  let toleranceMeters = minToleranceMeters;
  if (route.length === 0) {
    return {route, toleranceMeters};
  }
  let polylines = reducePolylines(
    projectRoute(route),
    maxPointCount,
    toleranceMeters,
  );
  while (countPoints(polylines) > maxPointCount) {
    toleranceMeters *= TOLERANCE_GROWTH_FACTOR;
    polylines = reducePolylines(polylines, maxPointCount, toleranceMeters);
  }
  return {
    route: polylines.map(points => points.map(point => point.position)),
    toleranceMeters,
  };
}
