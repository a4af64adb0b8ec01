import type {GapPoint, Units} from '../../domain/models';
import {getFraction, interpolateValue} from '../../domain/track';
import {METERS_PER_UNIT} from '../../domain/units';

const MAX_TICK_COUNT = 5;
const TICK_STEPS = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];

export type GapChartPoint = {
  runnerMeters: number;
  gapMeters: number;
  /** The axis label; empty between ticks. */
  label: string;
  isHighlighted?: boolean;
};

function createTickPoint(
  series: GapPoint[],
  runnerMeters: number,
  label: string,
): GapChartPoint {
  const index = series.findIndex(point => point.runnerMeters >= runnerMeters);
  const after = series[index];
  const before = series[index - 1] ?? after;
  const fraction = getFraction(
    before.runnerMeters,
    after.runnerMeters,
    runnerMeters,
  );
  const gapMeters = interpolateValue(
    before.gapMeters,
    after.gapMeters,
    fraction,
  );
  return {runnerMeters, gapMeters, label};
}

/**
 * chart-kit labels and marks only data points, so this adds one at each round
 * distance and one at `highlight`.
 */
export function createGapChartData(
  series: GapPoint[],
  highlight: GapPoint | undefined,
  units: Units,
): GapChartPoint[] {
  const unitMeters = METERS_PER_UNIT[units];
  const totalMeters = series[series.length - 1].runnerMeters;
  // The tolerance keeps 0.3 / 0.05 = 5.999… from dropping the last tick.
  const distance = totalMeters / unitMeters + 1e-9;
  const step =
    TICK_STEPS.find(candidate => distance / candidate < MAX_TICK_COUNT + 1) ??
    distance;
  const tickCount = Math.floor(distance / step);
  const ticks = Array.from({length: tickCount}, (_, index) => {
    const value = Number(((index + 1) * step).toFixed(2));
    const label = index + 1 === tickCount ? `${value} ${units}` : String(value);
    return createTickPoint(
      series,
      Math.min(value * unitMeters, totalMeters),
      label,
    );
  });
  const highlights = highlight
    ? [{...highlight, label: '', isHighlighted: true}]
    : [];
  return [
    ...series.map(point => ({...point, label: ''})),
    ...ticks,
    ...highlights,
  ].sort((first, second) => first.runnerMeters - second.runnerMeters);
}
