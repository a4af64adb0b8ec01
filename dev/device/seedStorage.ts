import {systemClock} from '../../src/services/systemClock';
import type {Clock, KeyValueStore} from '../../src/services/types';
import {createRepository} from '../../src/storage/createRepository';
import {createSampleHistory} from '../sampleData/createSampleHistory';
import type {ResetOptions} from './types';

/** Writes through the app's repository. Records that already exist are kept. */
export async function seedStorage(
  keyValueStore: KeyValueStore,
  wallTimeMs: number,
  {
    runs = [],
    shadows = [],
    unfinishedRun,
    settings,
    hasSampleHistory,
  }: ResetOptions,
): Promise<void> {
  const clock: Clock = {...systemClock, getWallTimeMs: () => wallTimeMs};
  const sampleHistory = hasSampleHistory
    ? createSampleHistory({
        nowMs: wallTimeMs,
        utcOffsetMinutes: clock.getUtcOffsetMinutes(wallTimeMs),
      })
    : {runs: [], shadows: []};

  const repository = createRepository(keyValueStore, clock);
  await repository.openStorage();
  // Shadows come first, so that committing a race adds it to their records.
  for (const shadow of [...sampleHistory.shadows, ...shadows]) {
    if (!(await repository.loadShadow(shadow.summary.id))) {
      await repository.addShadow(shadow);
    }
  }
  for (const run of [...sampleHistory.runs, ...runs]) {
    if (!(await repository.loadRun(run.summary.id))) {
      await repository.commitFinishedRun(run);
    }
  }
  if (unfinishedRun) {
    await repository
      .createCheckpointWriter(unfinishedRun.header)
      .writeCheckpoint('recording', unfinishedRun.samples);
  }
  if (settings) {
    await repository.updateSettings(settings);
  }
}
