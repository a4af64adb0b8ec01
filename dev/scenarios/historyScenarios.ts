import {RUN_DETAIL_PREFIX} from '../../src/storage/keys';
import {createExtremeRecords, createRun, LONGEST_NAME} from './records';
import type {Scenario} from './types';

export const HISTORY_SCENARIOS: Scenario[] = [
  {
    name: 'history',
    isMain: true,
    async runScenario({launchApp, tapControl, scrollDown, captureScreen}) {
      await launchApp({hasSampleHistory: true});
      await tapControl('History');
      await captureScreen('runs');
      await tapControl(/^vs Morning, Win, Today/);
      await captureScreen('result-win');
      await scrollDown(2000);
      await captureScreen('result-win-end');
      await tapControl('Create Shadow from this run');
      await captureScreen('create-shadow');
      await tapControl('Cancel');
      await tapControl('Done');
      await tapControl('Progress');
      await captureScreen('progress');
      await tapControl('Previous month');
      await scrollDown(2000);
      await captureScreen('progress-end');
    },
  },
  {
    name: 'history-edit',
    async runScenario(driver) {
      const {
        page,
        launchApp,
        tapControl,
        swipeLeft,
        captureScreen,
        captureWithKeyboard,
      } = driver;
      await launchApp({hasSampleHistory: true});
      await tapControl('History');
      await swipeLeft(/^Free run, Fri 8/);
      await captureScreen('swipe');
      await tapControl('Delete');
      await captureScreen('delete-confirmation');
      await tapControl('Cancel');
      await tapControl(/^Free run, Tue 5/);
      await captureScreen('result-free');
      await tapControl('Delete run');
      await captureScreen('result-delete-confirmation');
      await tapControl('Cancel');
      await tapControl('Name this run');
      await captureWithKeyboard('rename');
      await tapControl('Cancel');
      await tapControl('Create Shadow from this run');
      await page.getByRole('textbox').fill('');
      await captureWithKeyboard('create-shadow-empty-name');
      await page.getByRole('textbox').fill(LONGEST_NAME);
      await tapControl(/^Rival/);
      await captureScreen('create-shadow-long-name');
    },
  },
  {
    name: 'history-day',
    async runScenario({launchApp, tapControl, captureScreen}) {
      await launchApp({
        runs: [
          createRun('early', 27, {name: 'Harbour'}),
          createRun('late', 15, {seed: 8, distanceMeters: 3200}),
        ],
      });
      await tapControl('History');
      await tapControl('Progress');
      await tapControl(/^9 January/);
      await captureScreen('two-runs');
    },
  },
  {
    name: 'history-faults',
    async runScenario({launchApp, tapControl, corruptKey, captureScreen}) {
      await launchApp();
      await tapControl('History');
      await captureScreen('empty');
      await launchApp({runs: createExtremeRecords().runs});
      await tapControl('History');
      await tapControl(/, Win,/);
      await captureScreen('result-deleted-shadow');
      await launchApp({runs: [createRun('corrupt', 3, {})]});
      await corruptKey(`${RUN_DETAIL_PREFIX}corrupt`);
      await tapControl('History');
      await tapControl(/^Free run/);
      await captureScreen('result-unreadable');
      await tapControl('Done');
      await captureScreen('unreadable-record');
    },
  },
  {
    name: 'extreme',
    isMain: true,
    async runScenario({launchApp, tapControl, scrollDown, captureScreen}) {
      await launchApp(createExtremeRecords());
      await tapControl('History');
      await captureScreen('history');
      await tapControl(/, Win,/);
      await captureScreen('result');
      await scrollDown(520);
      await captureScreen('result-analysis');
      await tapControl('Done');
      await tapControl('Shadows');
      await captureScreen('shadows');
      await tapControl(new RegExp(`^${LONGEST_NAME}`));
      await captureScreen('shadow-detail');
    },
  },
];
