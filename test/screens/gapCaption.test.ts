import type {RaceStatus} from '../../src/domain/runStatus';
import {getGapCaption} from '../../src/screens/ActiveRun/gapCaption';

const RACE: RaceStatus = {
  gapMeters: 45,
  gapSeconds: 15,
  shadowMeters: 300,
  beepCount: 0,
  headStartRemainingSeconds: 0,
  isShadowBeaten: false,
};

test.each<[Partial<RaceStatus>, string]>([
  [{gapMeters: 45, beepCount: 0}, 'ahead'],
  [{gapMeters: 25, beepCount: 1}, 'ahead'],
  [{gapMeters: 15, beepCount: 2}, 'closing in'],
  [{gapMeters: 5, beepCount: 3}, 'right behind you'],
  [{gapMeters: -2, beepCount: 0}, 'behind'],
  [{isShadowBeaten: true}, 'Shadow beaten'],
])('%j has the title "%s"', (changes, title) => {
  expect(getGapCaption({...RACE, ...changes}).title).toBe(title);
});

test('a gap just below 0 m does not read as ahead', () => {
  expect(getGapCaption({...RACE, gapMeters: -0.3}).title).not.toBe('ahead');
});

test.each([
  [15, 'about 15 s'],
  [-2, 'about 2 s'],
  [95, 'about 1:35'],
  [null, ''],
])('gapSeconds %s has the detail "%s"', (gapSeconds, detail) => {
  expect(getGapCaption({...RACE, gapSeconds}).detail).toBe(detail);
});

test('the remaining head start is rounded up', () => {
  expect(getGapCaption({...RACE, headStartRemainingSeconds: 2.1})).toEqual({
    title: 'head start',
    detail: 'Shadow starts in 3 s',
  });
});

test('a close Shadow does not read as closing in during a pause', () => {
  const race = {...RACE, gapMeters: 15, beepCount: 2} as const;

  expect(getGapCaption(race, true).title).toBe('ahead');
});
