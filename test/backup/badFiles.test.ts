import {MAX_LINE_BYTES} from '../../src/formats/backup/backupLines';
import {
  launchDevice,
  launchPopulatedDevice,
  readAllData,
} from '../storage/harness';
import {
  createBackupFile,
  createBackupText,
  createTransfer,
  restoreFile,
  restoreText,
} from './harness';

let backupText: string;

beforeAll(async () => {
  backupText = await createBackupText(await launchPopulatedDevice());
});

function removeLine(text: string, marker: string) {
  const lines = text.split('\n');
  return lines.filter(line => !line.includes(marker)).join('\n');
}

test.each<[string, string, (text: string) => string | Uint8Array]>([
  ['an empty file', 'isn’t a Yesterpace backup', () => ''],
  ['a GPX file', 'isn’t a Yesterpace backup', () => '<gpx version="1.1"/>'],
  ['other JSON', 'isn’t a Yesterpace backup', () => '{"version":1}\n'],
  [
    'binary data',
    'isn’t a Yesterpace backup',
    () => new Uint8Array(5000).fill(0xff),
  ],
  [
    'a newer version',
    'newer version of Yesterpace',
    text => text.replace('"version":1', '"version":2'),
  ],
  ['a file cut inside a line', 'incomplete', text => text.slice(0, 2000)],
  ['a file cut between lines', 'incomplete', text => removeLine(text, '"end"')],
  ['a missing run', 'missing', text => removeLine(text, '"id":"free"')],
  ['missing settings', 'missing', text => removeLine(text, '"settings"')],
  ['an invalid late value', 'damaged', text => text.replace('"mi",', '"yd",')],
  [
    'a changed sample',
    'damaged',
    text => text.replace('"deltas":"A', '"deltas":"B'),
  ],
  [
    'invalid UTF-8',
    'damaged',
    text => Buffer.from(text.replace('Morning', 'Mörning'), 'latin1'),
  ],
  ['two backups in one file', 'damaged', text => text + text],
  [
    'a line past the limit',
    'too large',
    text => text.replace('Morning', 'x'.repeat(MAX_LINE_BYTES)),
  ],
])('refuses %s with "%s" and changes nothing', async (_, cause, damage) => {
  const device = await launchDevice();
  const entries = new Map(device.storage.entries);
  const file = createBackupFile(damage(backupText));

  const result = await restoreFile(device, file);

  expect(result).toEqual({
    phase: 'failed',
    message: expect.stringContaining(cause),
  });
  expect(device.storage.entries).toEqual(entries);
  expect(file.isCopyDeleted).toBe(true);
});

test('refuses a truncated file after reading 2,048 bytes', async () => {
  const file = createBackupFile(backupText.slice(0, -50));
  const readBytes = jest.spyOn(file, 'readBytes');

  await restoreFile(await launchDevice(), file);

  expect(readBytes.mock.calls.map(([, length]) => length)).toEqual([
    1024, 1024,
  ]);
});

test('reports an error when the file cannot be read', async () => {
  const file = createBackupFile(backupText);
  jest.spyOn(file, 'readBytes').mockRejectedValue(new Error('EIO'));

  expect(await restoreFile(await launchDevice(), file)).toEqual({
    phase: 'failed',
    message: expect.stringContaining('couldn’t be opened'),
  });
});

test('stays idle when the picker is cancelled', async () => {
  const {task} = createTransfer(await launchDevice());

  await task.restoreBackup();

  expect(task.store.getState()).toEqual({phase: 'idle'});
});

test.each<[string, (text: string) => string]>([
  ['a byte order mark', text => `\uFEFF${text}`],
  ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
  ['no final line end', text => text.trimEnd()],
  ['blank lines', text => text.replaceAll('\n', '\n\n')],
])('restores the same data from a file with %s', async (_, resave) => {
  const source = await launchPopulatedDevice();
  const target = await launchDevice();

  await restoreText(target, resave(backupText));

  expect(await readAllData(target)).toEqual({
    ...(await readAllData(source)),
    checkpoints: [],
  });
});
