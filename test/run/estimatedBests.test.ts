import {buildRunRecord} from '../builders';
import {startRun} from './createRunDriver';

function getFastestSeconds(
  run: ReturnType<typeof startRun>,
  source: 'recorded' | 'imported' = 'recorded',
) {
  const {summary} = buildRunRecord({samples: run.getSamples(), source});
  return summary.fastestSecondsByDistance;
}

/** 600 m at 6 m/s, an auto-pause, then an outage at 1.5 m/s, estimated as 6. */
function startRunWithEstimate(outageMeters: number) {
  const run = startRun();
  run.moveRunner(100, 6);
  run.moveRunner(30, 0);
  run.moveWithoutFixes(outageMeters / 1.5, 1.5);
  run.sendFix();
  return run;
}

test('an estimated interval sets no best', () => {
  const run = startRunWithEstimate(450);
  expect(run.getStatus().distanceMeters).toBe(1050);
  expect(getFastestSeconds(run)).toEqual({});
});

test('the measured stretch after an estimated interval sets a best', () => {
  const run = startRunWithEstimate(450);
  run.moveRunner(300, 4);
  expect(getFastestSeconds(run)).toEqual({1000: 250});
});

test('an estimated interval of under 2% of the distance counts', () => {
  const run = startRunWithEstimate(90);
  run.moveRunner(1100, 4);
  expect(Object.keys(getFastestSeconds(run))).toContain('5000');
});

test('an outage that began while running counts, since its time is measured', () => {
  const run = startRun();
  run.moveRunner(100, 4);
  run.moveWithoutFixes(200, 4);
  run.sendFix({speed: 4});
  expect(getFastestSeconds(run)).toEqual({1000: 250});
});

test('the same samples in an imported run count as measured', () => {
  const run = startRunWithEstimate(450);
  expect(Object.keys(getFastestSeconds(run, 'imported'))).toEqual(['1000']);
});
