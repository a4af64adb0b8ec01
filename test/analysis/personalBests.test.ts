import {
  getNewBests,
  getPersonalBests,
} from '../../src/domain/analysis/personalBests';
import {buildRunSummary} from '../builders';

function buildRun(
  day: number,
  fastestSecondsByDistance: Record<string, number>,
) {
  return buildRunSummary({
    id: `day-${day}`,
    startedAt: `2026-01-0${day}T08:00:00.000Z`,
    fastestSecondsByDistance,
  });
}

describe('getPersonalBests', () => {
  test('returns the fastest run for each distance, or null', () => {
    const runs = [
      buildRun(2, {1000: 280, 1609: 490}),
      buildRun(1, {1000: 290, 1609: 480, 5000: 1600}),
    ];
    expect(
      getPersonalBests(runs).map(({distance, best}) => [
        distance.label,
        best && [best.seconds, best.run.id],
      ]),
    ).toEqual([
      ['1 km', [280, 'day-2']],
      ['1 mile', [480, 'day-1']],
      ['5 km', [1600, 'day-1']],
      ['10 km', null],
      ['Half marathon', null],
      ['Marathon', null],
    ]);
  });

  test('gives a tie to the earlier run', () => {
    const runs = [buildRun(2, {1000: 280}), buildRun(1, {1000: 280})];
    expect(getPersonalBests(runs)[0].best?.run.id).toBe('day-1');
  });
});

describe('getNewBests', () => {
  test('returns only the distances that the run improved', () => {
    const runs = [
      buildRun(2, {1000: 280, 1609: 490}),
      buildRun(1, {1000: 290, 1609: 480}),
    ];
    expect(getNewBests(runs, runs[0])).toEqual([
      {distance: {key: '1000', meters: 1000, label: '1 km'}, seconds: 280},
    ]);
  });

  test('counts the first time at a distance', () => {
    const run = buildRun(1, {1000: 400});
    expect(getNewBests([run], run)).toMatchObject([{seconds: 400}]);
  });

  test('does not count a tie', () => {
    const runs = [buildRun(2, {1000: 280}), buildRun(1, {1000: 280})];
    expect(getNewBests(runs, runs[0])).toEqual([]);
  });

  test('ignores a faster run that came later', () => {
    const runs = [buildRun(2, {1000: 250}), buildRun(1, {1000: 280})];
    expect(getNewBests(runs, runs[1])).toMatchObject([{seconds: 280}]);
  });
});
