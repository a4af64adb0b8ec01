import {findControl} from '../../scripts/browser/pageActions';
import {
  clickControls,
  getControlLabel,
  holdFinish,
  ONBOARDED_PHONE,
  runWhileLocked,
  startRun,
  waitForHeading,
} from './setup/actions';
import {openPhone} from './setup/openPages';

test('a new runner records a run, makes it a Shadow, wins, then loses', async () => {
  const {page, preview} = await openPhone();
  await clickControls(page, 'Get started', 'Continue', 'Allow While Using App');
  await waitForHeading(page, 'Run with it in your pocket');
  await clickControls(page, 'Continue', 'Change to Always Allow');
  await waitForHeading(page, 'See your lead at a glance');
  await clickControls(page, 'Continue', 'Allow');
  await waitForHeading(page, 'Streets or just the line?');
  await clickControls(page, 'Continue');

  await startRun(page);
  await runWhileLocked(preview, 120, 3);
  await holdFinish(page);
  await waitForHeading(page, 'Free run');

  await clickControls(page, 'Create Shadow from this run');
  await page.getByRole('textbox', {name: 'Name'}).fill('Morning');
  await clickControls(page, /^Rival/, 'Save', /^Morning/, 'Race this Shadow');

  await startRun(page);
  await runWhileLocked(preview, 60, 4);
  await holdFinish(page);
  await waitForHeading(page, 'Win');

  await clickControls(page, 'Race again');
  await startRun(page);
  await runWhileLocked(preview, 60, 2);
  await waitForHeading(page, 'Lost to Shadow');

  await clickControls(page, 'Done', 'Shadows');
  expect(await getControlLabel(page, /^Morning/)).toMatch(
    /^Morning, Rival, .*won 1, lost 1$/,
  );
});

test('a short press on Finish shows a hint, and the run continues', async () => {
  const {page, preview} = await openPhone(ONBOARDED_PHONE);
  await startRun(page);
  await runWhileLocked(preview, 30);

  await clickControls(page, 'Finish run');
  await page.getByText('Hold for 1 second').waitFor();
  // The hint outlasts the hold, so a late finish would have happened by then.
  await page.getByText('Hold to finish').waitFor();

  expect(await findControl(page, 'Pause').isVisible()).toBe(true);
});

test('a hold on Finish ends the run, after no less than 1 s', async () => {
  const {page, preview} = await openPhone(ONBOARDED_PHONE);
  await startRun(page);
  await runWhileLocked(preview, 30);
  await findControl(page, 'Finish run').hover();

  const startTimeMs = performance.now();
  await holdFinish(page);

  expect(performance.now() - startTimeMs).toBeGreaterThanOrEqual(1000);
});

test('a reload during a run offers recovery from the saved distance', async () => {
  const {page, preview} = await openPhone(ONBOARDED_PHONE);
  await startRun(page);
  await runWhileLocked(preview, 106);

  await page.reload();
  await waitForHeading(page, 'Recover run?');
  await clickControls(page, 'Resume');
  await page.getByRole('timer').waitFor();

  expect(
    await page
      .getByLabel(/^Distance /)
      .last()
      .getAttribute('aria-label'),
  ).toBe('Distance 0.30 km');
});
