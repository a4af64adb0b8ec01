import fc from 'fast-check';
import {CHARACTERS, OUTCOMES, UNITS} from '../../src/domain/models';
import {buildShadowRecord} from '../builders';
import {samplesArbitrary} from '../storage/arbitraries';
import {
  buildRace,
  launchDevice,
  readAllData,
  relaunchDevice,
} from '../storage/harness';
import {transferData} from './harness';

const nameArbitrary = fc.oneof(
  fc.string({unit: 'binary', minLength: 1, maxLength: 30}),
  fc.constantFrom('"\\', 'a\r\nb', '\u2028', '{"type":"end"}', '👩‍👩‍👧'),
);
const positiveArbitrary = fc.double({min: 0.001, max: 1e6, noNaN: true});

const runArbitrary = fc.record({
  samples: samplesArbitrary,
  isDeleted: fc.boolean(),
  fields: fc.record({
    name: fc.option(nameArbitrary),
    startedAt: fc
      .integer({min: Date.UTC(2025, 0), max: Date.UTC(2025, 3)})
      .map(timeMs => new Date(timeMs).toISOString()),
    utcOffsetMinutes: fc.integer({min: -720, max: 840}),
    outcome: fc.constantFrom(...OUTCOMES),
    shadowId: fc.constantFrom('shadow-0', 'shadow-1', null),
    distanceMeters: positiveArbitrary,
    movingSeconds: positiveArbitrary,
  }),
});

const shadowArbitrary = fc.record({
  track: samplesArbitrary,
  fields: fc.record({
    name: nameArbitrary,
    character: fc.constantFrom(...CHARACTERS),
    totalMeters: positiveArbitrary,
  }),
});

const historyArbitrary = fc.record({
  runs: fc.array(runArbitrary, {maxLength: 8}),
  shadows: fc.array(shadowArbitrary, {maxLength: 3}),
  settings: fc.record({
    units: fc.constantFrom(...UNITS),
    streetMapOn: fc.boolean(),
    maxVolume: fc.double({min: 0, max: 1, noNaN: true}),
    lastTargetMeters: fc.double({min: 100, max: 100_000, noNaN: true}),
  }),
});

test('backup then restore reproduces any history exactly', async () => {
  const race = buildRace('template', 'win');
  const shadow = buildShadowRecord();

  await fc.assert(
    fc.asyncProperty(historyArbitrary, async ({runs, shadows, settings}) => {
      const source = await launchDevice();
      const {repository} = source;
      await repository.updateSettings(settings);
      for (const [index, {track, fields}] of shadows.entries()) {
        const summary = {...shadow.summary, ...fields, id: `shadow-${index}`};
        await repository.addShadow({summary, track});
      }
      for (const [index, {samples, isDeleted, fields}] of runs.entries()) {
        const summary = {...race.summary, ...fields, id: `run-${index}`};
        await repository.commitFinishedRun({...race, summary, samples});
        if (isDeleted) {
          await repository.deleteRun(summary.id);
        }
      }
      const target = await launchDevice();

      await transferData(source, target);

      expect(await readAllData(await relaunchDevice(target))).toEqual(
        await readAllData(source),
      );
    }),
    {seed: 1, numRuns: 50},
  );
});
