import {buildRunRecord} from '../builders';
import {getRunIds, launchDevice, launchWithRuns} from '../storage/harness';
import {transferData} from './harness';
import type {RunRecord, RunSummary} from '../../src/domain/models';

function buildRun(
  id: string,
  source: RunSummary['source'],
  startedAt = '2026-02-10T08:00:00.000Z',
): RunRecord {
  const record = buildRunRecord({id, startedAt, distanceMeters: 200});
  return {...record, summary: {...record.summary, source}};
}

test('skips an imported run that is stored under another id', async () => {
  const source = await launchWithRuns([buildRun('source', 'imported')]);
  const target = await launchWithRuns([buildRun('target', 'imported')]);

  const result = await transferData(source, target);

  expect(getRunIds(target)).toEqual(['target']);
  expect(result).toMatchObject({runCount: 0, unchangedCount: 1});
});

test('skips an imported run that an earlier restore added under another id', async () => {
  const target = await launchDevice();
  await transferData(
    await launchWithRuns([buildRun('first', 'imported')]),
    target,
  );

  await transferData(
    await launchWithRuns([buildRun('second', 'imported')]),
    target,
  );

  expect(getRunIds(target)).toEqual(['first']);
});

test('adds an imported run with another start time', async () => {
  const source = await launchWithRuns([
    buildRun('source', 'imported', '2026-02-10T09:00:00.000Z'),
  ]);
  const target = await launchWithRuns([buildRun('target', 'imported')]);

  await transferData(source, target);

  expect(getRunIds(target)).toEqual(['source', 'target']);
});

test('adds a recorded run even when an imported run duplicates it', async () => {
  const source = await launchWithRuns([buildRun('source', 'recorded')]);
  const target = await launchWithRuns([buildRun('target', 'imported')]);

  await transferData(source, target);

  expect(getRunIds(target).sort()).toEqual(['source', 'target']);
});

test('restores both runs when the backup itself holds a duplicate', async () => {
  const source = await launchWithRuns([
    buildRun('first', 'imported'),
    buildRun('second', 'imported'),
  ]);
  const target = await launchDevice();

  await transferData(source, target);

  expect(getRunIds(target).sort()).toEqual(['first', 'second']);
});
