import pLimit from 'p-limit';
import type {Position} from '../../src/domain/models';
import type {Services} from '../../src/services/types';
import {createIndexedDbStore} from '../services/createIndexedDbStore';
import {
  createSimulatedRunner,
  type SimulatedRunner,
} from '../simulation/createSimulatedRunner';
import {NOISE_PROFILES} from '../simulation/noise';
import {createDeviceStores, DEFAULT_CONTROLS} from './createDeviceStores';
import {loadReloadState, saveReloadState} from './reloadState';
import {seedStorage} from './seedStorage';
import {startAppProcess, type AppProcess, type Device} from './startAppProcess';
import type {PreviewHandle, ResetOptions} from './types';

const RUNNER_SEED = 1;

function createRunner(origin?: Position): SimulatedRunner {
  return createSimulatedRunner({
    seed: RUNNER_SEED,
    origin,
    noiseProfile: NOISE_PROFILES.nominalNoise,
  });
}

function parseFrozenTime(frozenTime: string): number {
  const wallTimeMs = Date.parse(frozenTime);
  if (Number.isNaN(wallTimeMs)) {
    throw new Error(`frozenTime is not an ISO 8601 time: ${frozenTime}`);
  }
  return wallTimeMs;
}

/** Boots the simulated device. `renderApp(null)` must unmount the app. */
export function createPreviewHandle(
  renderApp: (services: Services | null) => void,
): PreviewHandle {
  const reloadState = loadReloadState();
  const device: Device = {
    ...createDeviceStores(reloadState.wallTimeMs),
    keyValueStore: createIndexedDbStore(),
    runner: createRunner(reloadState.runnerPosition),
    queuedFiles: [],
  };
  const {controls, outputs, keyValueStore} = device;
  // Commands that replace the process or advance its clock must not overlap.
  const runExclusively = pLimit(1);
  let appProcess: AppProcess;

  function getWallTimeMs(): number {
    return appProcess.services.clock.getWallTimeMs();
  }

  async function launchApp(wallTimeMs: number): Promise<void> {
    appProcess = startAppProcess(device, wallTimeMs);
    renderApp(appProcess.services);
    await appProcess.advanceTime(0);
  }

  async function killApp(): Promise<void> {
    await appProcess.killProcess();
    renderApp(null);
  }

  async function relaunchApp(): Promise<void> {
    await killApp();
    await launchApp(getWallTimeMs());
  }

  async function loadSampleHistory(): Promise<void> {
    await killApp();
    await seedStorage(keyValueStore, getWallTimeMs(), {
      hasSampleHistory: true,
      settings: {hasCompletedOnboarding: true},
    });
    await launchApp(getWallTimeMs());
  }

  async function resetDevice(options: ResetOptions = {}): Promise<void> {
    const {frozenTime} = options;
    const wallTimeMs = frozenTime ? parseFrozenTime(frozenTime) : Date.now();
    await killApp();
    await keyValueStore.removeMany(await keyValueStore.getAllKeys());
    await seedStorage(keyValueStore, wallTimeMs, options);
    device.runner = createRunner();
    device.queuedFiles = [];
    outputs.setState({progressPayload: null, audioLog: []});
    controls.setState({
      ...DEFAULT_CONTROLS,
      timeScale: frozenTime ? 0 : 1,
      ...options.controls,
    });
    await launchApp(wallTimeMs);
  }

  window.addEventListener('pagehide', () => {
    const wallTimeMs = getWallTimeMs();
    const fix = device.runner.readFix(wallTimeMs);
    saveReloadState({
      wallTimeMs,
      runnerPosition: {lat: fix.latitude, lon: fix.longitude},
    });
  });
  runExclusively(launchApp, reloadState.wallTimeMs);

  return {
    controls,
    outputs,
    keyValueStore,
    resetDevice: options => runExclusively(resetDevice, options),
    relaunchApp: () => runExclusively(relaunchApp),
    loadSampleHistory: () => runExclusively(loadSampleHistory),
    advanceTime: seconds =>
      runExclusively(() => appProcess.advanceTime(seconds * 1000)),
    async setControls(changes) {
      controls.setState(changes);
      await runExclusively(() => appProcess.advanceTime(0));
    },
    async queuePickedFiles(files) {
      device.queuedFiles.push(...files);
    },
    async getOutputs() {
      const {wallTimeMs, progressPayload, audioLog} = outputs.getState();
      return {wallTimeMs, progressPayload, audioLog};
    },
  };
}
