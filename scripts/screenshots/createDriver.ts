import {SCENARIO_TIME} from '../../dev/scenarios/records';
import type {Driver} from '../../dev/scenarios/types';
import type {Units} from '../../src/domain/models';
import type {PreviewPage} from '../browser/openPreviewPage';
import {findControl, swipeLeft} from '../browser/pageActions';

const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Longer than the slowest animation. */
const ANIMATION_DELAY_MS = 1100;
const RENDER_DELAY_MS = 250;
const PARTIAL_HOLD_MS = 600;

/** Writes `<pathPrefix>-<screen>-<appearance>.png` for each capture. */
export function createDriver(
  {page, preview}: PreviewPage,
  pathPrefix: string,
  units: Units,
): Driver {
  async function captureScreen(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({path: `${pathPrefix}-${name}-${colorScheme}.png`});
    }
  }

  return {
    page,
    preview,
    launchApp: (options = {}) =>
      preview.resetDevice({
        ...options,
        frozenTime: SCENARIO_TIME,
        settings: {hasCompletedOnboarding: true, units, ...options.settings},
        controls: {
          locationAccess: 'always',
          notificationAccess: 'granted',
          noiseProfileName: 'noNoise',
          ...options.controls,
        },
      }),
    async tapControl(name) {
      await findControl(page, name).click();
      await page.waitForTimeout(RENDER_DELAY_MS);
    },
    async advanceLocked(seconds) {
      await preview.setControls({isLocked: true});
      await preview.advanceTime(seconds);
      await preview.setControls({isLocked: false});
    },
    swipeLeft: name => swipeLeft(page, name),
    async scrollDown(pixels) {
      await page.mouse.move(10, 300);
      await page.mouse.wheel(0, pixels);
    },
    captureScreen,
    async captureWithKeyboard(name) {
      await page.evaluate(() => document.body.classList.add('has-keyboard'));
      await captureScreen(name);
      await page.evaluate(() => document.body.classList.remove('has-keyboard'));
    },
    async captureDuringHold(name) {
      // With the page's timers paused, a slow screenshot cannot complete the hold.
      await findControl(page, 'Finish run').hover();
      await page.clock.pauseAt(Date.now() + RENDER_DELAY_MS);
      await page.mouse.down();
      await page.clock.runFor(PARTIAL_HOLD_MS);
      await captureScreen(name);
      await page.mouse.up();
      await page.clock.resume();
    },
    async corruptKey(key) {
      await page.evaluate(
        storedKey => window.preview.keyValueStore.setMany({[storedKey]: '{'}),
        key,
      );
      await preview.relaunchApp();
    },
  };
}
