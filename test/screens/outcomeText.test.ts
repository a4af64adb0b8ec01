import type {RunSummary, Units} from '../../src/domain/models';
import {getOutcomeText} from '../../src/screens/Result/outcomeText';
import {buildRunSummary} from '../builders';

const COMPARISON = {
  shadowTotalMeters: 1000,
  comparedMeters: 1000,
  gainedSeconds: 14,
};

/** By default a 1 km win over the Shadow's whole distance. */
function getText(overrides: Partial<RunSummary>, units: Units = 'km') {
  const run = buildRunSummary({
    outcome: 'win',
    finalGapMeters: 42,
    shadowDelaySeconds: 0,
    comparison: COMPARISON,
    ...overrides,
  });
  return getOutcomeText({
    run,
    shadowName: 'Morning',
    passedAtMeters: 990,
    units,
  });
}

test.each([
  ['recorded', 'Just you and the road'],
  ['imported', 'Imported from a file'],
] as const)('a free run that was %s reads "%s"', (source, subtitle) => {
  expect(getText({outcome: 'free', source})).toEqual({
    title: 'Free run',
    subtitle,
    details: [],
  });
});

test.each([
  [42.4, '42 m ahead of Morning'],
  [0.4, 'Level with Morning'],
  [-3, '3 m behind Morning'],
])('a win with a gap of %d m reads "%s"', (finalGapMeters, subtitle) => {
  expect(getText({finalGapMeters})).toMatchObject({title: 'Win', subtitle});
});

test.each([
  [14, '14 s faster over 1.00 km'],
  [65, '1:05 faster over 1.00 km'],
  [-3, '3 s slower over 1.00 km'],
  [0.4, 'Same time over 1.00 km'],
  [-0.4, 'Same time over 1.00 km'],
])('a gain of %d s reads "%s"', (gainedSeconds, detail) => {
  expect(getText({comparison: {...COMPARISON, gainedSeconds}}).details).toEqual(
    [detail],
  );
});

test('a slower time names the head start', () => {
  const comparison = {...COMPARISON, gainedSeconds: -3};

  expect(getText({comparison, shadowDelaySeconds: 5}).details).toEqual([
    '3 s slower over 1.00 km',
    'Your Shadow started 5 s after you',
  ]);
});

describe('a win before the Shadow’s distance', () => {
  const comparison = {...COMPARISON, shadowTotalMeters: 5000};

  test.each([
    ['km', 'Finished early: 1.00 of 5.00 km'],
    ['mi', 'Finished early: 0.62 of 3.10 mi'],
  ] as const)('says how much was run, in %s', (units, detail) => {
    expect(getText({comparison}, units).details).toContain(detail);
  });

  test.each([{targetMeters: 1000}, {targetSeconds: 300}])(
    'is not early at the target %j',
    target => {
      expect(getText({comparison, ...target}).details).toEqual([
        '14 s faster over 1.00 km',
      ]);
    },
  );
});

test('a loss says where the Shadow passed, and never reads 0 m behind', () => {
  expect(
    getText({
      outcome: 'loss',
      finalGapMeters: -0.2,
      comparison: {...COMPARISON, gainedSeconds: -5},
    }),
  ).toEqual({
    title: 'Lost to Shadow',
    subtitle: 'Morning passed you at 0.99 km',
    details: ['5 s slower over 1.00 km', '1 m behind at the end'],
  });
});
