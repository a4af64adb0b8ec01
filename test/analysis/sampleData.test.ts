import {createSampleHistory} from '../../dev/sampleData/createSampleHistory';
import {createSampleRun} from '../../dev/sampleData/createSampleRun';
import {SAMPLE_SHADOW_IDS} from '../../dev/sampleData/schedule';
import {buildShadowRecord} from '../builders';

describe('createSampleHistory', () => {
  const now = '2026-03-23T05:00:00.000Z';
  const {runs, shadows} = createSampleHistory({
    nowMs: Date.parse(now),
    utcOffsetMinutes: 60,
  });

  test.each([
    [SAMPLE_SHADOW_IDS.morning, ['win', 'loss', 'win', 'win']],
    [SAMPLE_SHADOW_IDS.hillLoop, ['loss', 'loss', 'win']],
    [SAMPLE_SHADOW_IDS.sundayLong, []],
  ])('gives %s the outcomes %j', (shadowId, expectedOutcomes) => {
    const races = runs.filter(run => run.summary.shadowId === shadowId);
    expect(races.map(run => run.summary.outcome)).toEqual(expectedOutcomes);
  });

  test('returns four Shadows without a record', () => {
    expect(shadows.map(({summary}) => summary.wins + summary.losses)).toEqual([
      0, 0, 0, 0,
    ]);
  });

  test('ends no run after nowMs', () => {
    expect(runs.filter(run => run.summary.endedAt > now)).toEqual([]);
  });

  test('gives each run a unique id', () => {
    expect(new Set(runs.map(run => run.summary.id)).size).toBe(29);
  });
});

describe('createSampleRun', () => {
  const options = {
    id: 'run-1',
    seed: 1,
    startMs: 0,
    utcOffsetMinutes: 0,
    distanceMeters: 1000,
  };

  test('has the requested distance and pace', () => {
    expect(
      createSampleRun({...options, secondsPerKm: 330}).summary,
    ).toMatchObject({distanceMeters: 1000, movingSeconds: 330});
  });

  test.each([
    [270, 'win'],
    [360, 'loss'],
  ])(
    'at %d s per km against a 300 s Shadow is a %s',
    (secondsPerKm, expected) => {
      const shadow = buildShadowRecord();
      expect(
        createSampleRun({...options, secondsPerKm, shadow}).summary.outcome,
      ).toBe(expected);
    },
  );
});
