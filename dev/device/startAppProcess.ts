import {PlainRouteMap} from '../../src/components/RouteMap';
import type {KeyValueStore, Services} from '../../src/services/types';
import {createBrowserAudio} from '../services/createBrowserAudio';
import {createBrowserFiles} from '../services/createBrowserFiles';
import {createPreviewClock} from '../services/createPreviewClock';
import {createPreviewDialogs} from '../services/createPreviewDialogs';
import {createPreviewLifecycle} from '../services/createPreviewLifecycle';
import {createPreviewPermissions} from '../services/createPreviewPermissions';
import {createProcessStorage} from '../services/createProcessStorage';
import {createSimulatedLocation} from '../services/createSimulatedLocation';
import type {SimulatedRunner} from '../simulation/createSimulatedRunner';
import type {DeviceStores, QueuedFile} from './types';

export interface Device extends DeviceStores {
  keyValueStore: KeyValueStore;
  runner: SimulatedRunner;
  queuedFiles: QueuedFile[];
}

export interface AppProcess {
  services: Services;
  advanceTime(durationMs: number): Promise<void>;
  /** Afterwards no timer, fix, sound or storage call of this process runs. */
  killProcess(): Promise<void>;
}

/** Creates the services for one launch of the app. */
export function startAppProcess(
  device: Device,
  wallTimeMs: number,
): AppProcess {
  const {controls, outputs} = device;
  const abortController = new AbortController();
  const {signal} = abortController;
  const storage = createProcessStorage(device.keyValueStore, controls, signal);
  const clock = createPreviewClock({
    wallTimeMs,
    controls,
    signal,
    waitForPendingIo: storage.waitUntilIdle,
    onAdvance: timeMs => outputs.setState({wallTimeMs: timeMs}),
  });

  const services: Services = {
    clock,
    lifecycle: createPreviewLifecycle(controls, signal),
    location: createSimulatedLocation(device.runner, clock, controls, signal),
    permissions: createPreviewPermissions(device),
    audio: createBrowserAudio(device, clock),
    progressSurface: {
      showProgress: async progressPayload =>
        outputs.setState({progressPayload}),
      clearProgress: async () => outputs.setState({progressPayload: null}),
    },
    keyValueStore: storage,
    dialogs: createPreviewDialogs(outputs),
    haptics: {playHaptic: () => {}},
    files: createBrowserFiles(device.queuedFiles),
    // Stands in for the street map, so that its setting and texts show.
    MapView: PlainRouteMap,
    createId: () => crypto.randomUUID(),
  };

  return {
    services,
    advanceTime: clock.advanceTime,
    async killProcess() {
      abortController.abort();
      services.audio.stopPlayback();
      outputs.setState({alerts: []});
      await storage.waitUntilIdle();
    },
  };
}
