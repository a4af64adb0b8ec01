import {
  getBestRace,
  getRaceTrend,
  groupRacesByShadow,
} from '../../src/domain/analysis/shadowHistory';
import {
  buildRunRecord,
  buildRunSummary,
  buildSamples,
  buildShadowRecord,
} from '../builders';

function buildRace(id: string, comparedMeters: number, gainedSeconds: number) {
  return buildRunSummary({
    id,
    shadowId: 'shadow-1',
    outcome: 'win',
    comparison: {shadowTotalMeters: 1000, comparedMeters, gainedSeconds},
  });
}

test('groupRacesByShadow keeps the order and omits free runs', () => {
  const runs = [
    buildRunSummary({id: 'run-4', shadowId: 'a', outcome: 'win'}),
    buildRunSummary({id: 'run-3', shadowId: 'b', outcome: 'win'}),
    buildRunSummary({id: 'run-2'}),
    buildRunSummary({id: 'run-1', shadowId: 'a', outcome: 'loss'}),
  ];
  expect(Array.from(groupRacesByShadow(runs))).toEqual([
    ['a', [runs[0], runs[3]]],
    ['b', [runs[1]]],
  ]);
});

describe('getBestRace', () => {
  const shadow = buildShadowRecord({totalMeters: 1000, totalSeconds: 300});

  test('returns the fastest time over the whole distance', () => {
    const races = [buildRace('slow', 1000, 4), buildRace('fast', 1000, 12)];
    expect(getBestRace(races, shadow.summary)).toEqual({
      run: races[1],
      seconds: 288,
    });
  });

  test('returns null when no race covers the whole distance', () => {
    expect(
      getBestRace([buildRace('short', 999, 40)], shadow.summary),
    ).toBeNull();
  });

  test('returns the time of the runner when the Shadow ends with a standstill', () => {
    const track = buildSamples();
    track.push({...track[300], t: 308});
    const race = buildRunRecord({movingSeconds: 290, shadowTrack: track});
    expect(
      getBestRace([race.summary], buildShadowRecord({track}).summary)?.seconds,
    ).toBe(290);
  });
});

describe('getRaceTrend', () => {
  test('returns the gain per km, oldest first', () => {
    expect(
      getRaceTrend([buildRace('new', 1000, 4), buildRace('old', 500, -3)]),
    ).toEqual([
      {runId: 'old', outcome: 'win', gainedSecondsPerKm: -6},
      {runId: 'new', outcome: 'win', gainedSecondsPerKm: 4},
    ]);
  });

  test('keeps the latest 12 races', () => {
    const races = Array.from({length: 15}, (_, age) =>
      buildRace(`age-${age}`, 1000, 0),
    );
    const trend = getRaceTrend(races);
    expect(trend).toHaveLength(12);
    expect(trend[0].runId).toBe('age-11');
  });

  test('omits a race without distance', () => {
    expect(getRaceTrend([buildRace('empty', 0, 0)])).toEqual([]);
  });
});
