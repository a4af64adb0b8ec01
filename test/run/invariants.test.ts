import fc from 'fast-check';
import {stepRun} from '../../src/domain/run/stepRun';
import {
  buildFix,
  buildSteadyTrack,
  createRunDriver,
  START_MS,
  startRace,
} from './createRunDriver';
import type {RunStatus} from '../../src/domain/runStatus';

type Driver = ReturnType<typeof createRunDriver>;

const speeds = fc.constantFrom(0, 0, 0.4, 0.7, 1.2, 3, 3, 5, 20);
const fixChanges = fc.oneof(
  {weight: 6, arbitrary: fc.constant({})},
  {weight: 2, arbitrary: fc.constant({speed: -1})},
  fc.record({accuracy: fc.constantFrom(-1, 8, 30, 80, NaN)}),
  fc.record({speed: fc.constantFrom(0, 0.8, NaN, Infinity)}),
  fc.record({latitude: fc.constantFrom(0, 53, 200, NaN)}),
  fc.record({timestamp: fc.constantFrom(0, START_MS, Infinity, NaN)}),
);

const operations = fc.oneof(
  {
    weight: 6,
    arbitrary: fc
      .tuple(fc.integer({min: 1, max: 15}), speeds, fixChanges)
      .map(args => (run: Driver) => run.moveRunner(...args)),
  },
  fc
    .tuple(fc.constantFrom(0.001, 0.4, 4.5, 5, 40), speeds)
    .map(args => (run: Driver) => run.moveWithoutFixes(...args)),
  fc
    .constantFrom('pause', 'resume', 'resume')
    .map(kind => (run: Driver) => run.sendAction({kind})),
  fc
    .constantFrom(-3_600_000, -1500, -60, 60, 1500, 3_600_000)
    .map(deltaMs => (run: Driver) => run.jumpWallTime(deltaMs)),
);

const scenarios = fc.record({
  options: fc.tuple(
    fc.record({
      autoPause: fc.boolean(),
      shadowDelaySeconds: fc.constantFrom(0, 5, 10),
      shadowTrack: fc.constantFrom(undefined, buildSteadyTrack(200), [
        {t: 600, cumMeters: 200},
      ]),
    }),
    fc.constantFrom({}, {targetSeconds: 60}, {targetMeters: 100}),
  ),
  steps: fc.array(operations, {minLength: 10, maxLength: 30}),
});

/** Runs `check` on seeded random sequences that end with 2 manual finishes. */
function checkRandomRuns(check: (run: Driver, statuses: RunStatus[]) => void) {
  fc.assert(
    fc.property(scenarios, ({options: [setup, target], steps}) => {
      const run = createRunDriver({...setup, ...target});
      run.sendFix();
      const statuses = steps.map(applyOperation => {
        applyOperation(run);
        return run.getStatus();
      });
      run.sendAction({kind: 'finish'});
      run.sendAction({kind: 'finish'});
      check(run, statuses);
    }),
    {seed: 7, numRuns: 100},
  );
}

function expectNonDecreasing(values: number[]) {
  expect(values).toEqual([...values].sort((a, b) => a - b));
}

function findNonFiniteKeys(value: unknown) {
  const keys: string[] = [];
  JSON.stringify(value, (key, item) => {
    if (typeof item === 'number' && !Number.isFinite(item)) {
      keys.push(key);
    }
    return item;
  });
  return keys;
}

test('the displayed distance never decreases', () => {
  checkRandomRuns((_run, statuses) =>
    expectNonDecreasing(statuses.map(status => status.distanceMeters)),
  );
});

test('no sample goes back in time, distance or segment', () => {
  checkRandomRuns(run => {
    for (const key of ['t', 'cumMeters', 'segmentIndex'] as const) {
      expectNonDecreasing(run.getSamples().map(sample => sample[key]));
    }
  });
});

test('every number is finite', () => {
  checkRandomRuns((run, statuses) => {
    const values = [statuses, run.getSamples(), run.getResult()];
    expect(findNonFiniteKeys(values)).toEqual([]);
  });
});

test('a run finishes once, with the totals of its last sample', () => {
  checkRandomRuns(run => {
    const {t, cumMeters} = run.getSamples().at(-1)!;
    expect(run.getEffects('finish')).toMatchObject([
      {result: {movingSeconds: t, distanceMeters: cumMeters}},
    ]);
  });
});

test('an unclassified stop holds fewer than 25 samples', () => {
  fc.assert(
    fc.property(fc.array(operations, {minLength: 20}), steps => {
      const run = createRunDriver();
      for (const applyOperation of steps) {
        applyOperation(run);
        expect(run.getState().pendingSamples.length).toBeLessThan(25);
      }
    }),
    {seed: 7, numRuns: 50},
  );
});

test('a step does not change the state that it is given', () => {
  const run = startRace();
  run.moveRunner(20, 3);
  run.moveRunner(3, 0);
  const state = run.getState();
  const stateJson = JSON.stringify(state);
  const wallTimeMs = START_MS + 24_000;
  const fix = buildFix(wallTimeMs, 64, 4);
  stepRun(state, {kind: 'fix', fix, wallTimeMs, monotonicTimeMs: 24_000});
  expect(JSON.stringify(state)).toBe(stateJson);
});

test('the state does not grow with the length of the run', () => {
  const run = startRace();
  run.moveRunner(60, 3);
  const earlyLength = JSON.stringify(run.getState()).length;
  run.moveRunner(3600, 3);
  expect(JSON.stringify(run.getState()).length).toBeLessThan(earlyLength * 1.1);
});
