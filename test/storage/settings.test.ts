import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {
  failWrites,
  launchDevice,
  launchPopulatedDevice,
  listKeys,
  relaunchDevice,
} from './harness';

test('applies a change before its write finishes', async () => {
  const {repository, getState} = await launchDevice();

  const write = repository.updateSettings({units: 'mi'});

  expect(getState().settings.units).toBe('mi');
  await write;
});

test('stores a change whose write failed with the next change', async () => {
  const device = await launchDevice();
  failWrites(device.storage);
  await expect(device.repository.updateSettings({units: 'mi'})).rejects.toThrow(
    'SQLITE_FULL',
  );
  device.storage.setInterceptor(null);

  await device.repository.updateSettings({voiceOn: false});

  expect((await relaunchDevice(device)).getState().settings).toMatchObject({
    units: 'mi',
    voiceOn: false,
  });
});

test('rejects a volume above 1 and keeps the old one', async () => {
  const {repository, getState} = await launchDevice();

  await expect(repository.updateSettings({maxVolume: 2})).rejects.toThrow(
    'Expected <=1',
  );
  expect(getState().settings.maxVolume).toBe(1);
});

test('resets only the invalid field, and reports it', async () => {
  const device = await launchDevice({
    settings: '{"units":"furlong","voiceOn":false}',
  });

  expect(device.getState()).toMatchObject({
    settings: {...DEFAULT_SETTINGS, voiceOn: false},
    unreadableRecordCount: 1,
  });
});

test('gives a missing field its default without a report', async () => {
  const device = await launchDevice({settings: '{"units":"mi"}'});

  expect(device.getState()).toMatchObject({
    settings: {...DEFAULT_SETTINGS, units: 'mi'},
    unreadableRecordCount: 0,
  });
});

test('deleteAllData removes every key, unreadable ones included', async () => {
  const {entries} = (await launchPopulatedDevice()).storage;
  const device = await launchDevice(entries.set('shadows', '{'));

  await device.repository.deleteAllData();

  expect(listKeys(device)).toEqual([]);
  expect(device.getState()).toEqual((await launchDevice()).getState());
});

test('stores the format version again after deleteAllData', async () => {
  const device = await launchPopulatedDevice();
  await device.repository.deleteAllData();

  await device.repository.updateSettings({units: 'mi'});

  expect(listKeys(device)).toEqual(['formatVersion', 'settings']);
});
