import type {Browser, BrowserContextOptions} from 'playwright-core';
import type {ResetOptions} from '../../../dev/device/types';
import {launchChromium} from '../../../scripts/browser/launchChromium';
import {
  openPreviewPage,
  type PreviewPage,
} from '../../../scripts/browser/openPreviewPage';

// Importing this module registers the hooks below for the test file.
jest.setTimeout(180_000);

const FROZEN_TIME = '2026-06-10T07:00:00Z';

const openedPages: PreviewPage[] = [];
let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const pages = openedPages.splice(0);
  const errors = pages.flatMap(previewPage => previewPage.errors);
  await Promise.all(pages.map(({page}) => page.close()));
  expect(errors).toEqual([]);
});

afterAll(() => browser.close());

async function openPage(path: string, options?: BrowserContextOptions) {
  const url = `${process.env.PREVIEW_URL}${path}`;
  const previewPage = await openPreviewPage(browser, url, options);
  openedPages.push(previewPage);
  return previewPage;
}

/** The phone alone, with the clock frozen at `FROZEN_TIME` by default. */
export async function openPhone(
  resetOptions: ResetOptions = {},
  browserOptions?: BrowserContextOptions,
) {
  const previewPage = await openPage('phone.html', browserOptions);
  await previewPage.preview.resetDevice({
    frozenTime: FROZEN_TIME,
    ...resetOptions,
  });
  return previewPage;
}

/** The page that `npm run dev` prints, as a first visit shows it. */
export function openPanel() {
  return openPage('', {viewport: {width: 1440, height: 960}});
}
