import type {Scenario} from './types';

export const SHADOW_SCENARIOS: Scenario[] = [
  {
    name: 'shadows',
    isMain: true,
    async runScenario({launchApp, tapControl, scrollDown, captureScreen}) {
      await launchApp({hasSampleHistory: true});
      await tapControl('Shadows');
      await captureScreen('list');
      await tapControl(/^Morning/);
      await captureScreen('detail');
      await scrollDown(520);
      await captureScreen('detail-races');
      await tapControl('Back');
      await tapControl('New Shadow');
      await captureScreen('new');
      await tapControl('From a steady pace');
      await captureScreen('create-pace');
    },
  },
  {
    name: 'shadows-edit',
    async runScenario(driver) {
      const {
        page,
        launchApp,
        tapControl,
        swipeLeft,
        captureScreen,
        captureWithKeyboard,
      } = driver;
      await launchApp();
      await tapControl('Shadows');
      await captureScreen('empty');
      await tapControl('New Shadow');
      await tapControl('From a steady pace');
      await page.getByLabel('Minutes').selectOption('8');
      await captureScreen('create-pace-too-fast');
      await page.getByLabel('Minutes').selectOption('25');
      await tapControl('Save');
      await swipeLeft(/^5 km in 25:00/);
      await captureScreen('swipe');
      await tapControl('Delete');
      await captureScreen('delete-confirmation');
      await tapControl('Cancel');
      await page.waitForTimeout(1000);
      await tapControl(/^5 km in 25:00/);
      await captureScreen('detail-no-races');
      await tapControl('Change character');
      await captureScreen('change-character');
      await tapControl('Done');
      await tapControl('Rename');
      await captureWithKeyboard('rename');
    },
  },
];
