import {chromium, type Browser} from 'playwright-core';
import {findChromium} from './findChromium';

/** Playwright's default flags already turn off sync, updates and first run. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}
