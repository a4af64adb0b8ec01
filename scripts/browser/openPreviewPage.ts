import type {Browser, BrowserContextOptions, Page} from 'playwright-core';
import {SCREEN_SIZES} from '../../dev/device/screenSizes';
import type {PreviewCommands} from '../../dev/device/types';

// The first load waits for Vite to bundle the dependencies.
const NAVIGATION_TIMEOUT_MS = 120_000;
const ACTION_TIMEOUT_MS = 15_000;

export interface PreviewPage {
  page: Page;
  /** Calls `window.preview` on the phone page. */
  preview: PreviewCommands;
  /** Uncaught exceptions and console errors so far. */
  errors: string[];
}

function createRemoteCommands(page: Page): PreviewCommands {
  function createCommand<Name extends keyof PreviewCommands>(
    name: Name,
  ): PreviewCommands[Name] {
    const runCommand = (argument?: unknown): Promise<unknown> =>
      page.evaluate(
        (call): Promise<unknown> => {
          const phoneWindow = window.frames[0] ?? window;
          return phoneWindow.preview[call.name](call.argument as never);
        },
        {name: name as keyof PreviewCommands, argument},
      );
    return runCommand as PreviewCommands[Name];
  }

  return {
    resetDevice: createCommand('resetDevice'),
    relaunchApp: createCommand('relaunchApp'),
    loadSampleHistory: createCommand('loadSampleHistory'),
    setControls: createCommand('setControls'),
    advanceTime: createCommand('advanceTime'),
    queuePickedFiles: createCommand('queuePickedFiles'),
    getOutputs: createCommand('getOutputs'),
  };
}

/**
 * Opens the phone page or the panel page with empty storage, in UTC and at the
 * standard iPhone size, unless `options` differ.
 */
export async function openPreviewPage(
  browser: Browser,
  url: string,
  options: BrowserContextOptions = {},
): Promise<PreviewPage> {
  const page = await browser.newPage({
    viewport: SCREEN_SIZES.standard,
    locale: 'en-GB',
    timezoneId: 'UTC',
    ...options,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);

  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });

  await page.goto(url);
  await page
    .waitForFunction(() => (window.frames[0] ?? window).preview)
    .catch(() => {
      throw new Error(`${url} did not start:\n${errors.join('\n')}`);
    });
  return {page, preview: createRemoteCommands(page), errors};
}
