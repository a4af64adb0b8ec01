import {createGapChartData} from '../../src/screens/Result/gapChartData';

/** The gap grows by 1 m per 100 m. */
function buildSeries(totalMeters: number) {
  return [
    {runnerMeters: 0, gapMeters: 0},
    {runnerMeters: totalMeters, gapMeters: totalMeters / 100},
  ];
}

test.each([
  [75, 'km', ['0.02', '0.04', '0.06 km']],
  [300, 'km', ['0.1', '0.2', '0.3 km']],
  [600, 'km', ['0.2', '0.4', '0.6 km']],
  [5000, 'km', ['1', '2', '3', '4', '5 km']],
  [5000, 'mi', ['1', '2', '3 mi']],
  [42_195, 'km', ['10', '20', '30', '40 km']],
  [100_000, 'km', ['20', '40', '60', '80', '100 km']],
] as const)('%d m in %s has the labels %j', (totalMeters, units, labels) => {
  const data = createGapChartData(buildSeries(totalMeters), undefined, units);

  expect(data.map(point => point.label).filter(Boolean)).toEqual(labels);
});

test('a tick lies on the line between its neighbours', () => {
  expect(createGapChartData(buildSeries(5000), undefined, 'km')).toContainEqual(
    {runnerMeters: 2000, gapMeters: 20, label: '2'},
  );
});

test('the highlight is inserted in distance order', () => {
  const highlight = {runnerMeters: 1500, gapMeters: 15};

  const data = createGapChartData(buildSeries(5000), highlight, 'km');

  expect(data[2]).toEqual({...highlight, label: '', isHighlighted: true});
});

test('a race of 0 m has no ticks', () => {
  expect(createGapChartData(buildSeries(0), undefined, 'km')).toHaveLength(2);
});
