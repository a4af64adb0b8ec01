import {buildShadowRecord} from '../builders';
import {
  getRunIds,
  launchDevice,
  launchPopulatedDevice,
  listKeys,
  relaunchDevice,
} from './harness';

test('lists Shadows newest first', async () => {
  const device = await launchDevice();
  await device.repository.addShadow(
    buildShadowRecord({id: 'new', createdAt: '2026-03-01T00:00:00.000Z'}),
  );
  await device.repository.addShadow(
    buildShadowRecord({id: 'old', createdAt: '2026-02-01T00:00:00.000Z'}),
  );

  const {shadows} = (await relaunchDevice(device)).getState();

  expect(shadows.map(({id}) => id)).toEqual(['new', 'old']);
});

test('loads null for a missing Shadow', async () => {
  const {repository} = await launchDevice();

  expect(await repository.loadShadow('missing')).toBeNull();
});

test('changes the character and keeps the name and record', async () => {
  const device = await launchPopulatedDevice();

  await device.repository.updateShadow('shadow-1', {character: 'calm'});

  expect((await relaunchDevice(device)).getState().shadows).toMatchObject([
    {name: 'Morning', character: 'calm', wins: 1},
  ]);
});

test('rejects a blank name', async () => {
  const {repository} = await launchPopulatedDevice();

  await expect(
    repository.updateShadow('shadow-1', {name: ' '}),
  ).rejects.toThrow('changes.name is blank');
});

test('keeps the identity of the runs when a Shadow changes', async () => {
  const {repository, getState} = await launchPopulatedDevice();
  const {runs} = getState();

  await repository.updateShadow('shadow-1', {name: 'Evening'});

  expect(getState().runs).toBe(runs);
});

test("removes a deleted Shadow's keys and keeps its races", async () => {
  const device = await launchPopulatedDevice();

  await device.repository.deleteShadow('shadow-1');

  expect(listKeys(device, 'shadow')).toEqual(['shadows']);
  expect(getRunIds(device)).toEqual(['race', 'free']);
});

test('clears the selection when the selected Shadow is deleted', async () => {
  const device = await launchPopulatedDevice();

  await device.repository.deleteShadow('shadow-1');

  const relaunched = await relaunchDevice(device);
  expect(device.getState().settings.selectedShadowId).toBeNull();
  expect(relaunched.getState().settings.selectedShadowId).toBeNull();
});

test('keeps the selection when another Shadow is deleted', async () => {
  const {repository, getState} = await launchPopulatedDevice();
  await repository.addShadow(buildShadowRecord({id: 'shadow-2'}));

  await repository.deleteShadow('shadow-2');

  expect(getState().settings.selectedShadowId).toBe('shadow-1');
});
