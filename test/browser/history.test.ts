import {readFile} from 'node:fs/promises';
import {findControl, swipeLeft} from '../../scripts/browser/pageActions';
import {buildRunRecord} from '../builders';
import {buildNamedGpx} from '../formats/xmlFixtures';
import {clickControls, getControlLabel, ONBOARDED_PHONE} from './setup/actions';
import {openPhone} from './setup/openPages';

test('a swipe reveals Delete, which removes only that run', async () => {
  const {page} = await openPhone({
    ...ONBOARDED_PHONE,
    runs: [
      buildRunRecord({id: 'run-1', name: 'Harbour'}),
      buildRunRecord({id: 'run-2', name: 'Forest'}),
    ],
  });
  await clickControls(page, 'History');

  await swipeLeft(page, /^Harbour/);
  await clickControls(page, 'Delete');
  await page.getByText('Delete this run?').waitFor();
  await clickControls(page, 'Delete');
  await findControl(page, /^Harbour/).waitFor({state: 'detached'});

  expect(await findControl(page, /^Forest/).isVisible()).toBe(true);
});

test('an uploaded GPX file becomes a run in History', async () => {
  const {page} = await openPhone(ONBOARDED_PHONE);
  await clickControls(page, 'History', 'Import runs');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickControls(page, 'Choose files'),
  ]);
  await fileChooser.setFiles({
    name: 'run.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(buildNamedGpx('Harbour')),
  });
  await findControl(page, 'run.gpx: Imported').waitFor();
  await clickControls(page, 'Back');

  expect(await getControlLabel(page, /^Harbour/)).toBe(
    'Harbour, Free run, Sun 3, 0.30 km · 1:40 · 5:33 /km',
  );
});

test('an export downloads a GPX file with every point of the run', async () => {
  const {page} = await openPhone({
    ...ONBOARDED_PHONE,
    runs: [buildRunRecord({name: 'Harbour'})],
  });
  await clickControls(page, 'History', /^Harbour/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickControls(page, 'Export GPX'),
  ]);

  const gpx = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toMatch(/Harbour.*\.gpx$/);
  expect(gpx.match(/<trkpt /g)).toHaveLength(301);
});
