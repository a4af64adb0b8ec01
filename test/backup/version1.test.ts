// Runners keep files in this format. Never regenerate or edit the fixture.
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import storedEntries from '../storage/fixtures/version1.json';
import {launchDevice, readAllData} from '../storage/harness';
import {restoreText} from './harness';

test('restores a version 1 backup to the data that it was made from', async () => {
  const path = join(__dirname, 'fixtures', 'version1.yesterpace');
  const sourceData = await readAllData(await launchDevice(storedEntries));
  const target = await launchDevice();

  const result = await restoreText(target, readFileSync(path, 'utf8'));

  expect(result).toMatchObject({runCount: 3, shadowCount: 2});
  expect(await readAllData(target)).toEqual({
    ...sourceData,
    settings: {...sourceData.settings, hasCompletedOnboarding: false},
    checkpoints: [],
  });
});
