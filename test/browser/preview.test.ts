import {openPanel, openPhone} from './setup/openPages';

test('unlocking the phone turns off the Locked switch on the panel', async () => {
  const {page} = await openPanel();
  const phone = page.frameLocator('iframe');

  await page.getByRole('switch', {name: 'Locked'}).check();
  await phone.getByRole('button', {name: 'Unlock'}).click();

  expect(await page.getByRole('switch', {name: 'Locked'}).isChecked()).toBe(
    false,
  );
});

test('advanceTime moves a frozen clock by exactly the given seconds', async () => {
  const {preview} = await openPhone({frozenTime: '2026-06-10T07:00:00Z'});

  await preview.advanceTime(90);

  const {wallTimeMs} = await preview.getOutputs();
  expect(new Date(wallTimeMs).toISOString()).toBe('2026-06-10T07:01:30.000Z');
});

test('storage survives a page reload', async () => {
  const {page} = await openPhone();
  await page.evaluate(() =>
    window.preview.keyValueStore.setMany({key: 'value'}),
  );

  await page.reload();

  expect(
    await page.evaluate(() => window.preview.keyValueStore.getMany(['key'])),
  ).toEqual({key: 'value'});
});
