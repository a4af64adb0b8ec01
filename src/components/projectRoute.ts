import {RADIANS_PER_DEGREE, wrapLongitude} from '../domain/geo';
import type {Position, Route} from '../domain/models';

/** About 60 m. A shorter route is not magnified to fill the view. */
const MIN_SPAN_DEGREES = 0.00055;

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  padding: number;
}

/** An equirectangular projection that centres and fits `positions`. */
function createProjection(
  positions: Position[],
  {width, height, padding}: Viewport,
): (position: Position) => Point {
  const origin = positions[0];
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);

  function getOffset({lat, lon}: Position): Point {
    return {x: wrapLongitude(lon - origin.lon) * lonScale, y: origin.lat - lat};
  }

  const offsets = positions.map(getOffset);
  const xValues = offsets.map(offset => offset.x);
  const yValues = offsets.map(offset => offset.y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(
    (width - 2 * padding) / Math.max(right - left, MIN_SPAN_DEGREES),
    (height - 2 * padding) / Math.max(bottom - top, MIN_SPAN_DEGREES),
  );

  return position => {
    const {x, y} = getOffset(position);
    return {
      x: width / 2 + (x - (left + right) / 2) * scale,
      y: height / 2 + (y - (top + bottom) / 2) * scale,
    };
  };
}

function createPathData(polylines: Point[][]): string {
  return polylines
    .flatMap(points =>
      points.map(
        ({x, y}, index) =>
          `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`,
      ),
    )
    .join('');
}

export interface RouteLayout {
  pathData: string;
  projectPosition(position: Position): Point;
}

/** Costs O(points), so callers reuse the result while `route` is unchanged. */
export function layOutRoute(route: Route, viewport: Viewport): RouteLayout {
  const projectPosition = createProjection(route.flat(), viewport);
  const polylines = route.map(segment => segment.map(projectPosition));
  return {pathData: createPathData(polylines), projectPosition};
}
