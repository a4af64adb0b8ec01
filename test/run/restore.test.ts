import {buildSteadyTrack, createRunDriver} from './createRunDriver';

/** 1,100 m of a 1,500 m race at a lead of 215 m, far from the next fix. */
function restoreRace() {
  return createRunDriver({
    shadowTrack: buildSteadyTrack(1500),
    lastSample: {
      t: 300,
      cumMeters: 1100,
      lat: 52.4,
      lon: 13.4,
      accuracy: 5,
      segmentIndex: 2,
    },
  });
}

test('shows the saved totals while it waits for GPS', () => {
  const run = restoreRace();
  run.moveWithoutFixes(60);
  expect(run.getStatus()).toMatchObject({
    phase: 'waitingForGps',
    movingSeconds: 300,
    distanceMeters: 1100,
    race: {gapMeters: 215},
  });
});

test('continues from the saved totals in a new segment', () => {
  const run = restoreRace();
  run.moveWithoutFixes(60);
  run.moveRunner(2, 3);
  expect(run.getSamples()).toMatchObject([
    {t: 300, cumMeters: 1100, segmentIndex: 3},
    {t: 301, cumMeters: 1103, segmentIndex: 3},
  ]);
});

test('repeats no voice line and no split', () => {
  const run = restoreRace();
  run.moveRunner(60, 3);
  expect(run.getTriggers()).toEqual([]);
  expect(run.getEffects('split')).toEqual([]);
});

test('finishes at the saved totals before a new fix', () => {
  const run = restoreRace();
  run.moveWithoutFixes(60);
  run.sendAction({kind: 'finish'});
  expect(run.getResult()).toEqual({
    outcome: 'win',
    distanceMeters: 1100,
    movingSeconds: 300,
    finalGapMeters: 215,
  });
});
