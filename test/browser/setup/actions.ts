import type {Page} from 'playwright-core';
import type {PreviewCommands} from '../../../dev/device/types';
import {findControl} from '../../../scripts/browser/pageActions';

/** `openPhone` options for an app that opens on Home. */
export const ONBOARDED_PHONE = {
  settings: {hasCompletedOnboarding: true},
  controls: {
    locationAccess: 'always',
    notificationAccess: 'granted',
    noiseProfileName: 'noNoise',
    speedMetersPerSecond: 3,
  },
} as const;

export async function clickControls(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await findControl(page, name).click();
  }
}

/** Waits for the matching control to appear. */
export function getControlLabel(page: Page, name: RegExp) {
  return findControl(page, name).getAttribute('aria-label');
}

export function waitForHeading(page: Page, name: string) {
  return page.getByRole('heading', {name, exact: true}).waitFor();
}

/** Returns during the countdown, once the Shadow's track is loaded. */
export async function startRun(page: Page) {
  await clickControls(page, 'Start run');
  await page.getByRole('timer').waitFor();
}

/** A locked phone renders nothing, which keeps a long stretch quick. */
export async function runWhileLocked(
  preview: PreviewCommands,
  seconds: number,
  speedMetersPerSecond = 3,
) {
  await preview.setControls({isLocked: true, speedMetersPerSecond});
  await preview.advanceTime(seconds);
  await preview.setControls({isLocked: false});
}

/** Holds Finish until Result opens. */
export async function holdFinish(page: Page) {
  await findControl(page, 'Finish run').hover();
  await page.mouse.down();
  await findControl(page, 'Done').waitFor();
  await page.mouse.up();
}
