import {createRunRecord, isDiscardOffered} from '../../src/domain/runRecord';
import {buildRunHeader, buildRunSummary, buildSamples} from '../builders';
import {countReads} from './tracks';
import type {RunRecordInput} from '../../src/domain/runRecord';

function createRecord(overrides: Partial<RunRecordInput>) {
  return createRunRecord({
    header: buildRunHeader(),
    result: {
      outcome: 'free',
      distanceMeters: 1000,
      movingSeconds: 300,
      finalGapMeters: null,
    },
    samples: buildSamples(),
    source: 'recorded',
    name: null,
    endedAt: '2026-01-05T08:05:00.000Z',
    shadowTrack: null,
    ...overrides,
  });
}

test('a free run has bests and no race data', () => {
  expect(createRecord({})).toMatchObject({
    summary: {fastestSecondsByDistance: {1000: 300}, comparison: null},
    analysis: null,
  });
});

test('a race has a comparison and an analysis', () => {
  expect(
    createRecord({shadowTrack: buildSamples({movingSeconds: 320})}),
  ).toMatchObject({
    summary: {comparison: {gainedSeconds: 20}},
    analysis: {shadowSplitSeconds: {km: [320]}},
  });
});

test('updatedAt equals endedAt', () => {
  expect(createRecord({}).summary.updatedAt).toBe('2026-01-05T08:05:00.000Z');
});

test('the result is rounded to 1 cm and 1 ms', () => {
  const {summary} = createRecord({
    result: {
      outcome: 'win',
      distanceMeters: 1609.344,
      movingSeconds: 480.12345,
      finalGapMeters: 12.3456,
    },
  });
  expect(summary).toMatchObject({
    distanceMeters: 1609.34,
    movingSeconds: 480.123,
    finalGapMeters: 12.35,
  });
});

test('a run without positions has no thumbnail', () => {
  expect(
    createRecord({samples: buildSamples({origin: null})}).summary.thumbnail,
  ).toBeNull();
});

test('a run without samples has no bests and no thumbnail', () => {
  expect(createRecord({samples: []}).summary).toMatchObject({
    fastestSecondsByDistance: {},
    thumbnail: null,
  });
});

test('the sample reads of a race grow linearly with the sample count', () => {
  function countRaceReads(sampleCount: number) {
    const track = buildSamples({
      distanceMeters: 45_000,
      movingSeconds: 15_000,
      intervalSeconds: 15_000 / sampleCount,
    });
    return countReads(track, 't', samples =>
      createRecord({samples, shadowTrack: samples}),
    );
  }
  expect(countRaceReads(8000)).toBeLessThanOrEqual(8 * countRaceReads(1000));
});

test.each([
  [49.99, true],
  [50, false],
])('isDiscardOffered at %d m is %s', (distanceMeters, expected) => {
  expect(isDiscardOffered(buildRunSummary({distanceMeters}))).toBe(expected);
});
