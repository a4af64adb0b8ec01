import {createLineReader} from '../../src/formats/backup/createLineReader';
import {createBackupFile} from './harness';

test('decodes a character that spans two reads', async () => {
  const firstLine = `${'x'.repeat(256 * 1024 - 1)}🏃`;
  const reader = createLineReader(createBackupFile(`${firstLine}\nsecond`));

  expect(await reader.readLine()).toBe(firstLine);
  expect(await reader.readLine()).toBe('second');
  expect(await reader.readLine()).toBeNull();
});

test('reads 256 KiB of a large file for its first line', async () => {
  const file = createBackupFile('line\n'.repeat(200_000));
  const readBytes = jest.spyOn(file, 'readBytes');

  await createLineReader(file).readLine();

  expect(readBytes.mock.calls).toEqual([[0, 262_144]]);
});
