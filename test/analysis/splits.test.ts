import fc from 'fast-check';
import {
  computeShadowSplitSeconds,
  computeSplits,
  getSplit,
} from '../../src/domain/analysis/splits';
import {buildSamples} from '../builders';
import {
  buildTrack,
  PROPERTY_OPTIONS,
  tabulateMeters,
  trackArbitrary,
} from './tracks';

describe('computeSplits', () => {
  test('returns the full splits and then a partial split', () => {
    const track = buildTrack([0, 0], [300, 1000], [620, 2000], [740, 2400]);
    expect(computeSplits(track, 'km')).toEqual([
      {number: 1, meters: 1000, seconds: 300, isPartial: false},
      {number: 2, meters: 1000, seconds: 320, isPartial: false},
      {number: 3, meters: 400, seconds: 120, isPartial: true},
    ]);
  });

  test('interpolates several boundaries between two sparse samples', () => {
    const track = buildTrack([0, 0], [100, 500], [725, 3000]);
    expect(computeSplits(track, 'km').map(split => split.seconds)).toEqual([
      225, 250, 250,
    ]);
  });

  test('adds no time for a pause', () => {
    const samples = buildSamples({
      distanceMeters: 2000,
      pauseAtSeconds: [100, 300],
    });
    expect(computeSplits(samples, 'km').map(split => split.seconds)).toEqual([
      300, 300,
    ]);
  });

  test('counts a standstill at a boundary in the next split', () => {
    const track = buildTrack([0, 0], [300, 1000], [308, 1000], [608, 2000]);
    expect(computeSplits(track, 'km').map(split => split.seconds)).toEqual([
      300, 308,
    ]);
  });

  test.each([
    [1, 1609.34],
    [2, 3218.69],
    [3, 4828.03],
  ])('returns only full splits for %d mi stored as %d m', (count, meters) => {
    const splits = computeSplits(buildTrack([0, 0], [900, meters]), 'mi');
    expect(splits.map(split => split.isPartial)).toEqual(
      new Array(count).fill(false),
    );
  });

  test('returns a partial split 1 cm before the boundary', () => {
    expect(computeSplits(buildTrack([0, 0], [300, 999.99]), 'km')).toEqual([
      {number: 1, meters: 999.99, seconds: 300, isPartial: true},
    ]);
  });

  test.each([
    [1009.99, 1],
    [1010, 2],
  ])('omits a remainder under 0.01 km: %d m has %d splits', (meters, count) => {
    expect(computeSplits(buildTrack([0, 0], [300, meters]), 'km')).toHaveLength(
      count,
    );
  });

  test('returns no split for an empty track', () => {
    expect(computeSplits([], 'km')).toEqual([]);
  });

  test('matches a metre-by-metre reference', () => {
    fc.assert(
      fc.property(trackArbitrary, track => {
        const {arrivalSeconds} = tabulateMeters(track);
        const expectedSeconds = [];
        for (let end = 1000; end < arrivalSeconds.length; end += 1000) {
          expectedSeconds.push(
            expect.closeTo(arrivalSeconds[end] - arrivalSeconds[end - 1000], 6),
          );
        }
        const fullSplits = computeSplits(track, 'km').filter(
          split => !split.isPartial,
        );
        expect(fullSplits.map(split => split.seconds)).toEqual(expectedSeconds);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getSplit', () => {
  test('returns null for a split that is not complete', () => {
    expect(getSplit(buildTrack([0, 0], [500, 1999.99]), 'km', 2)).toBeNull();
  });

  test('returns during the run the split that is shown afterwards', () => {
    fc.assert(
      fc.property(trackArbitrary, track => {
        const shownSplit = computeSplits(track, 'mi').find(
          split => !split.isPartial,
        );
        const heardSplit = track
          .map((_, index) => getSplit(track.slice(0, index + 1), 'mi', 1))
          .find(split => split !== null);
        expect(heardSplit).toEqual(shownSplit);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeShadowSplitSeconds', () => {
  const shadowTrack = buildTrack([0, 0], [310, 1000], [910, 2500]);

  test('covers the same distance as the partial split of the runner', () => {
    const runnerTrack = buildTrack([0, 0], [400, 1250]);
    expect(computeShadowSplitSeconds(runnerTrack, shadowTrack, 'km')).toEqual([
      310, 100,
    ]);
  });

  test('returns null for the splits that the Shadow does not complete', () => {
    const runnerTrack = buildTrack([0, 0], [900, 3200]);
    expect(computeShadowSplitSeconds(runnerTrack, shadowTrack, 'km')).toEqual([
      310,
      400,
      null,
      null,
    ]);
  });
});
