import {
  createPaceShadow,
  createShadowFromRun,
  getPaceShadowViolation,
  getShadowIneligibility,
} from '../../src/domain/shadows';
import {getMetersAtSeconds} from '../../src/domain/track';
import {buildRunRecord, buildRunSummary, buildSamples} from '../builders';

const IDENTITY = {
  id: 'shadow-1',
  name: 'Morning',
  character: 'rival',
  createdAt: '2026-01-06T10:00:00.000Z',
} as const;

test.each([
  [200, 60, null],
  [199.99, 60, 'distance'],
  [200, 59.999, 'duration'],
  [150, 45, 'distance'],
])(
  'getShadowIneligibility for %d m in %d s is %s',
  (distanceMeters, movingSeconds, expected) => {
    expect(
      getShadowIneligibility(buildRunSummary({distanceMeters, movingSeconds})),
    ).toBe(expected);
  },
);

describe('createShadowFromRun', () => {
  const run = buildRunRecord({id: 'run-7', thumbnail: 'outline'});

  test('takes the totals and the thumbnail of the run, with a 0–0 record', () => {
    expect(createShadowFromRun(IDENTITY, run).summary).toEqual({
      ...IDENTITY,
      sourceRunId: 'run-7',
      totalMeters: 1000,
      totalSeconds: 300,
      updatedAt: '2026-01-06T10:00:00.000Z',
      wins: 0,
      losses: 0,
      thumbnail: 'outline',
    });
  });

  test('copies the samples', () => {
    const {track} = createShadowFromRun(IDENTITY, run);
    expect(track).toEqual(run.samples);
    expect(track).not.toBe(run.samples);
  });

  test('excludes a final standstill from totalSeconds', () => {
    const samples = buildSamples();
    samples.push({...samples[300], t: 304});
    expect(
      createShadowFromRun(IDENTITY, buildRunRecord({samples})).summary
        .totalSeconds,
    ).toBe(300);
  });

  test('throws for an ineligible run', () => {
    const shortRun = buildRunRecord({distanceMeters: 150});
    expect(() => createShadowFromRun(IDENTITY, shortRun)).toThrow(
      'distanceMeters=150',
    );
  });
});

test.each([
  [200, 60, null],
  [100_000, 36_000, null],
  [199, 60, 'distance'],
  [100_001, 36_000, 'distance'],
  [NaN, 60, 'distance'],
  [200, 59, 'duration'],
  [100_000, 36_001, 'duration'],
  [200, NaN, 'duration'],
  [5000, 600, null],
  [5000, 599, 'tooFast'],
  [5000, 6000, null],
  [5000, 6001, 'tooSlow'],
])(
  'getPaceShadowViolation for %d m in %d s is %s',
  (meters, seconds, expected) => {
    expect(getPaceShadowViolation(meters, seconds)).toBe(expected);
  },
);

describe('createPaceShadow', () => {
  test('has the chosen totals, and no source run or thumbnail', () => {
    expect(createPaceShadow(IDENTITY, 5000, 1500).summary).toMatchObject({
      totalMeters: 5000,
      totalSeconds: 1500,
      sourceRunId: null,
      thumbnail: null,
    });
  });

  test('moves at a constant speed', () => {
    const {track} = createPaceShadow(IDENTITY, 5000, 1500);
    expect(getMetersAtSeconds(track, 375)).toBe(1250);
  });

  test('rounds 1 mi as a recorded run does', () => {
    expect(createPaceShadow(IDENTITY, 1609.344, 480).summary.totalMeters).toBe(
      1609.34,
    );
  });

  test('throws for values outside the limits', () => {
    expect(() => createPaceShadow(IDENTITY, 5000, 300)).toThrow('tooFast');
  });
});
