import type {Page} from 'playwright-core';
import type {PreviewCommands, ResetOptions} from '../device/types';

/** What a scenario uses to operate the app and take screenshots. */
export interface Driver {
  page: Page;
  preview: PreviewCommands;
  /** Launches a device that is past onboarding, with a frozen clock. */
  launchApp(options?: ResetOptions): Promise<void>;
  /** Taps the visible control whose accessible name matches. */
  tapControl(name: string | RegExp): Promise<void>;
  /** Advances time with the phone locked, which renders nothing per fix. */
  advanceLocked(seconds: number): Promise<void>;
  swipeLeft(name: RegExp): Promise<void>;
  scrollDown(pixels: number): Promise<void>;
  /** Saves the screen in the light and the dark appearance. */
  captureScreen(name: string): Promise<void>;
  /** The same, with the space of the iPhone keyboard taken. */
  captureWithKeyboard(name: string): Promise<void>;
  /** The same, part of the way through the hold on Finish. */
  captureDuringHold(name: string): Promise<void>;
  /** Overwrites a stored value with invalid JSON and relaunches the app. */
  corruptKey(key: string): Promise<void>;
}

export interface Scenario {
  name: string;
  /** Also rendered in miles, and on the small and the large iPhone. */
  isMain?: boolean;
  runScenario(driver: Driver): Promise<void>;
}
