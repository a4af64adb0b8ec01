import {SAMPLE_SHADOW_IDS} from '../sampleData/schedule';
import {createExtremeRecords} from './records';
import type {Scenario} from './types';

const NEW_INSTALL = {
  settings: {hasCompletedOnboarding: false},
  controls: {
    locationAccess: 'notRequested',
    notificationAccess: 'notRequested',
  },
} as const;

const BLOCKED_STATES = ['refused', 'servicesOff', 'imprecise'] as const;

export const SETUP_SCENARIOS: Scenario[] = [
  {
    name: 'onboarding',
    isMain: true,
    async runScenario({launchApp, tapControl, captureScreen}) {
      await launchApp(NEW_INSTALL);
      await captureScreen('welcome');
      await tapControl('Get started');
      await captureScreen('location');
      await tapControl('Continue');
      await tapControl('Allow While Using App');
      await captureScreen('background');
      await tapControl('Continue');
      await tapControl('Change to Always Allow');
      await captureScreen('notifications');
      await tapControl('Continue');
      await tapControl('Don’t Allow');
      await captureScreen('notifications-refused');
      await tapControl('Continue');
      await captureScreen('street-map');
    },
  },
  {
    name: 'blocked',
    async runScenario({launchApp, captureScreen}) {
      for (const locationAccess of BLOCKED_STATES) {
        await launchApp({...NEW_INSTALL, controls: {locationAccess}});
        await captureScreen(`onboarding-${locationAccess}`);
      }
      await launchApp({controls: {locationAccess: 'refused'}});
      await captureScreen('home');
      await launchApp({controls: {areReadsFailing: true}});
      await captureScreen('storage-failed');
    },
  },
  {
    name: 'home',
    isMain: true,
    async runScenario({preview, launchApp, tapControl, captureScreen}) {
      await launchApp({
        hasSampleHistory: true,
        settings: {
          selectedShadowId: SAMPLE_SHADOW_IDS.morning,
          lastEndMode: 'distance',
        },
      });
      await preview.advanceTime(3);
      await captureScreen('shadow-selected');
      await tapControl(/^Edit target/);
      await captureScreen('distance-wheels');
      await tapControl('Done');
      await tapControl(/^Choose Shadow/);
      await captureScreen('shadow-picker');
      await tapControl('Cancel');
      await preview.setControls({locationAccess: 'whileUsing'});
      await captureScreen('while-using');
    },
  },
  {
    name: 'home-free',
    async runScenario({preview, launchApp, tapControl, captureScreen}) {
      await launchApp();
      await captureScreen('first-use-searching');
      await tapControl(/^Choose Shadow/);
      await captureScreen('shadow-picker-empty');
      await launchApp({hasSampleHistory: true});
      await preview.advanceTime(3);
      await captureScreen('manual');
      await tapControl('Time');
      await preview.setControls({hasGpsOutage: true});
      await preview.advanceTime(20);
      await captureScreen('time-weak-gps');
      await tapControl(/^Edit target/);
      await captureScreen('time-wheels');
    },
  },
  {
    name: 'home-extreme',
    isMain: true,
    async runScenario({launchApp, tapControl, captureScreen}) {
      await launchApp({
        ...createExtremeRecords(),
        settings: {
          selectedShadowId: 'extreme',
          lastEndMode: 'distance',
          lastTargetMeters: 100_000,
        },
      });
      await captureScreen('setup');
      await tapControl(/^Your head start/);
      await captureScreen('head-start');
    },
  },
  {
    name: 'recovery',
    isMain: true,
    async runScenario({
      preview,
      launchApp,
      tapControl,
      advanceLocked,
      captureScreen,
    }) {
      await launchApp();
      await tapControl('Start run');
      await advanceLocked(400);
      await preview.relaunchApp();
      await captureScreen('prompt');
      await tapControl('Discard');
      await captureScreen('discard-confirmation');
    },
  },
];
