import fc from 'fast-check';
import {
  analyzeRaceIncrementally,
  compareRace,
} from '../../src/domain/analysis/race';
import {runToCompletion} from '../../src/domain/incremental';
import {getShadowMeters} from '../../src/domain/track';
import {buildTrack, PROPERTY_OPTIONS, trackArbitrary} from './tracks';
import type {Race} from '../../src/domain/analysis/race';

/** A win against a Shadow that runs 1200 m at 4 m/s and starts 5 s later. */
function buildRace(overrides: Partial<Race>): Race {
  return {
    runnerTrack: [],
    shadowTrack: buildTrack([0, 0], [300, 1200]),
    shadowDelaySeconds: 5,
    outcome: 'win',
    ...overrides,
  };
}

function analyzeRace(race: Race) {
  return runToCompletion(analyzeRaceIncrementally(race));
}

describe('compareRace', () => {
  test('compares over the distance of the Shadow when the runner goes further', () => {
    const runnerTrack = buildTrack([0, 0], [400, 2000]);
    expect(compareRace(buildRace({runnerTrack}))).toEqual({
      shadowTotalMeters: 1200,
      comparedMeters: 1200,
      gainedSeconds: 60,
    });
  });

  test('compares over the distance of the runner after an early finish', () => {
    const runnerTrack = buildTrack([0, 0], [140, 600]);
    expect(compareRace(buildRace({runnerTrack}))).toEqual({
      shadowTotalMeters: 1200,
      comparedMeters: 600,
      gainedSeconds: 10,
    });
  });

  test('excludes the head start, so a win can be slower', () => {
    const runnerTrack = buildTrack([0, 0], [303, 1200]);
    expect(compareRace(buildRace({runnerTrack})).gainedSeconds).toBe(-3);
  });

  test('excludes a final standstill of either track', () => {
    const race = buildRace({
      runnerTrack: buildTrack([0, 0], [290, 1200], [293, 1200]),
      shadowTrack: buildTrack([0, 0], [300, 1200], [308, 1200]),
    });
    expect(compareRace(race).gainedSeconds).toBe(10);
  });

  test('includes the standstill in which the runner was passed', () => {
    const runnerTrack = buildTrack([0, 0], [80, 400], [107, 400]);
    expect(
      compareRace(buildRace({runnerTrack, outcome: 'loss'})).gainedSeconds,
    ).toBe(-7);
  });
});

describe('gap series', () => {
  test('includes the head start', () => {
    const runnerTrack = buildTrack([0, 0], [5, 20], [105, 450]);
    expect(analyzeRace(buildRace({runnerTrack})).gapSeries).toEqual([
      {runnerMeters: 0, gapMeters: 0},
      {runnerMeters: 20, gapMeters: 20},
      {runnerMeters: 450, gapMeters: 50},
    ]);
  });

  test('ends at the first sample that beats the Shadow', () => {
    const runnerTrack = buildTrack([0, 0], [295, 1204], [900, 3600]);
    expect(analyzeRace(buildRace({runnerTrack})).gapSeries.at(-1)).toEqual({
      runnerMeters: 1204,
      gapMeters: 44,
    });
  });

  test('equals the gap that was shown during the run', () => {
    fc.assert(
      fc.property(
        trackArbitrary,
        trackArbitrary,
        (runnerTrack, shadowTrack) => {
          const {gapSeries} = analyzeRace(
            buildRace({runnerTrack, shadowTrack}),
          );
          gapSeries.forEach(({gapMeters}, index) => {
            const {t, cumMeters} = runnerTrack[index];
            const expectedMeters =
              cumMeters - getShadowMeters(shadowTrack, t, 5);
            expect(Math.abs(gapMeters - expectedMeters)).toBeLessThan(0.051);
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  describe('of a 10-hour race', () => {
    const gapChangeBySecond: Record<number, number> = {12_345: 3, 23_456: -2};
    const {gapSeries} = analyzeRace(
      buildRace({
        runnerTrack: Array.from({length: 36_000}, (_, t) => ({
          t,
          cumMeters: 4 * t + (gapChangeBySecond[t] ?? 0),
        })),
        shadowTrack: buildTrack([0, 0], [36_000, 144_000]),
      }),
    );

    test('has at most 100 points', () => {
      expect(gapSeries.length).toBeLessThanOrEqual(100);
    });

    test('keeps a maximum and a minimum that last one sample', () => {
      expect(gapSeries).toContainEqual({runnerMeters: 49_383, gapMeters: 23});
      expect(gapSeries).toContainEqual({runnerMeters: 93_822, gapMeters: 18});
    });

    test('keeps the last sample', () => {
      expect(gapSeries.at(-1)?.runnerMeters).toBe(143_996);
    });
  });
});

describe('closest point', () => {
  test('ignores the first 10 s after the Shadow starts', () => {
    const runnerTrack = buildTrack(
      [0, 0],
      [1, 4],
      [14, 41],
      [55, 230],
      [105, 406],
      [205, 850],
    );
    expect(analyzeRace(buildRace({runnerTrack})).closestPoint).toEqual({
      runnerMeters: 406,
      gapMeters: 6,
    });
  });

  test('ignores the time after the Shadow is beaten', () => {
    const runnerTrack = buildTrack(
      [0, 0],
      [105, 430],
      [295, 1201],
      [320, 1202],
    );
    expect(analyzeRace(buildRace({runnerTrack})).closestPoint).toEqual({
      runnerMeters: 430,
      gapMeters: 30,
    });
  });

  test('is null when the race ends within 10 s of the Shadow start', () => {
    const runnerTrack = buildTrack([0, 0], [8, 32]);
    expect(analyzeRace(buildRace({runnerTrack})).closestPoint).toBeNull();
  });

  test('is null for a loss', () => {
    const runnerTrack = buildTrack([0, 0], [105, 390]);
    expect(
      analyzeRace(buildRace({runnerTrack, outcome: 'loss'})).closestPoint,
    ).toBeNull();
  });
});

describe('pass point', () => {
  const runnerTrack = buildTrack(
    [0, 0],
    [55, 199],
    [105, 406],
    [110, 418],
    [111, 420],
  );

  test('is the last zero crossing of the gap', () => {
    expect(
      analyzeRace(buildRace({runnerTrack, outcome: 'loss'})).passedAtMeters,
    ).toBe(415);
  });

  test('is null for a win', () => {
    expect(analyzeRace(buildRace({runnerTrack})).passedAtMeters).toBeNull();
  });
});

test('stores the splits of the Shadow in both units', () => {
  const race = buildRace({
    runnerTrack: buildTrack([0, 0], [480, 2000]),
    shadowTrack: buildTrack([0, 0], [750, 3000]),
  });
  expect(analyzeRace(race).shadowSplitSeconds).toEqual({
    km: [250, 250],
    mi: [402.335, 97.665],
  });
});

test('analyzes a race without samples', () => {
  expect(analyzeRace(buildRace({}))).toEqual({
    gapSeries: [],
    closestPoint: null,
    passedAtMeters: null,
    shadowSplitSeconds: {km: [], mi: []},
  });
});
