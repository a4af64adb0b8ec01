import {
  createSteadyShadow,
  createExtremeRecords,
  SHADOW_SPEED_METERS_PER_SECOND,
} from './records';
import type {Driver, Scenario} from './types';

async function startRace(
  {launchApp, tapControl}: Driver,
  shadowMeters = 5000,
): Promise<void> {
  await launchApp({
    shadows: [createSteadyShadow(shadowMeters)],
    settings: {selectedShadowId: 'steady'},
    controls: {speedMetersPerSecond: SHADOW_SPEED_METERS_PER_SECOND},
  });
  await tapControl('Start run');
}

/** Runs for `seconds` at the speed that changes the gap by `meters`. */
async function changeGap(
  {preview, advanceLocked}: Driver,
  meters: number,
  seconds: number,
): Promise<void> {
  await preview.setControls({
    speedMetersPerSecond: SHADOW_SPEED_METERS_PER_SECOND + meters / seconds,
  });
  await advanceLocked(seconds);
}

async function pressFinish({page}: Driver): Promise<void> {
  await page.getByRole('button', {name: 'Finish run'}).hover();
  await page.mouse.down();
}

async function finishRun(driver: Driver): Promise<void> {
  await pressFinish(driver);
  await driver.page.getByRole('button', {name: 'Done'}).waitFor();
  await driver.page.mouse.up();
}

export const RUN_SCENARIOS: Scenario[] = [
  {
    name: 'race',
    isMain: true,
    async runScenario(driver) {
      const {preview, tapControl, captureScreen, scrollDown} = driver;
      await startRace(driver);
      await captureScreen('countdown');
      await preview.advanceTime(6);
      await captureScreen('head-start');
      await changeGap(driver, 70, 600);
      await captureScreen('far-ahead');
      await changeGap(driver, -57, 440);
      await captureScreen('band-30');
      await changeGap(driver, -9, 60);
      await captureScreen('band-20');
      await tapControl('Pause');
      await captureScreen('paused');
      await tapControl('Resume');
      await changeGap(driver, -5, 60);
      await captureScreen('band-10');
      await changeGap(driver, -30, 60);
      await captureScreen('result-loss');
      await scrollDown(2000);
      await captureScreen('result-loss-end');
    },
  },
  {
    name: 'race-stop',
    async runScenario(driver) {
      const {preview, captureScreen} = driver;
      await startRace(driver);
      await changeGap(driver, 0, 240);
      await preview.setControls({isRunnerStopped: true});
      await preview.advanceTime(4);
      await captureScreen('stopped');
      await preview.advanceTime(4);
      await captureScreen('behind');
      await preview.advanceTime(8);
      await captureScreen('auto-paused');
      await preview.setControls({isRunnerStopped: false});
      await changeGap(driver, 60, 120);
      await preview.setControls({hasGpsOutage: true});
      await preview.advanceTime(17);
      await captureScreen('weak-gps');
      await preview.setControls({hasGpsOutage: false});
      await preview.advanceTime(20);
      await finishRun(driver);
      await captureScreen('result-early-win');
    },
  },
  {
    name: 'race-extreme',
    isMain: true,
    async runScenario({preview, launchApp, tapControl, captureScreen}) {
      const {runs, shadows} = createExtremeRecords();
      const {summary, samples} = runs[1];
      await launchApp({
        shadows,
        unfinishedRun: {header: summary, samples: samples.slice(0, -3)},
      });
      await captureScreen('recovery');
      await tapControl('Resume');
      await preview.advanceTime(25);
      await captureScreen('active');
    },
  },
  {
    name: 'race-beaten',
    async runScenario(driver) {
      await startRace(driver, 600);
      await changeGap(driver, 50, 200);
      await driver.captureScreen('active');
    },
  },
  {
    name: 'free-run',
    async runScenario(driver) {
      const {page, preview, launchApp, tapControl, captureScreen} = driver;
      await launchApp({
        controls: {hasGpsOutage: true},
        settings: {lastEndMode: 'time'},
      });
      await tapControl('Start run');
      await preview.advanceTime(5);
      await captureScreen('waiting-for-gps');
      await preview.setControls({hasGpsOutage: false});
      await driver.advanceLocked(700);
      await captureScreen('active');
      await driver.captureDuringHold('finish-hold');
      await page.getByRole('button', {name: 'Finish run'}).click();
      await captureScreen('short-tap');
      await preview.setControls({locationAccess: 'refused'});
      await preview.advanceTime(2);
      await captureScreen('permission-revoked');
      await preview.setControls({
        locationAccess: 'always',
        areWritesFailing: true,
      });
      await preview.advanceTime(15);
      await captureScreen('write-failed');
      await finishRun(driver);
      await captureScreen('result-save-failed');
    },
  },
  {
    name: 'short-run',
    async runScenario(driver) {
      const {preview, launchApp, tapControl, captureScreen} = driver;
      await launchApp();
      await tapControl('Start run');
      await preview.advanceTime(14);
      await finishRun(driver);
      await captureScreen('discard-offer');
      await launchApp({controls: {speedMetersPerSecond: 5}});
      await tapControl('Start run');
      await preview.advanceTime(50);
      await captureScreen('active-without-target');
      await finishRun(driver);
      await captureScreen('under-60-seconds');
    },
  },
];
