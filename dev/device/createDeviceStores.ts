import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {Controls, DeviceStores, Outputs} from './types';

export const DEFAULT_CONTROLS: Controls = {
  speedMetersPerSecond: 1000 / 330,
  isRunnerStopped: false,
  noiseProfileName: 'nominalNoise',
  hasGpsOutage: false,
  timeScale: 1,
  locationAccess: 'notRequested',
  notificationAccess: 'notRequested',
  isLocked: false,
  areReadsFailing: false,
  areWritesFailing: false,
};

export function createDeviceStores(wallTimeMs: number): DeviceStores {
  return {
    controls: createStore<Controls>()(
      persist(() => DEFAULT_CONTROLS, {name: 'preview.controls'}),
    ),
    outputs: createStore<Outputs>(() => ({
      wallTimeMs,
      progressPayload: null,
      audioLog: [],
      alerts: [],
    })),
  };
}
