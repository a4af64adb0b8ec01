import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {App} from '../../src/App';
import type {RunRecord, Settings, ShadowRecord} from '../../src/domain/models';
import {createRepository} from '../../src/storage/createRepository';
import {createFakeClock} from '../fakes/createFakeClock';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {createMemoryKeyValueStore} from '../fakes/createMemoryKeyValueStore';
import {buildFix} from '../run/createRunDriver';

// Importing this module registers the hooks below for the test file.
jest.setTimeout(60_000);

// The app's own timers use the fake clock. Jest's fake timers keep those of
// lists, toasts and animations from updating state outside `act`.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'],
  });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

export interface StoredData {
  /** Each race is added to its Shadow's wins or losses. */
  runs?: RunRecord[];
  shadows?: ShadowRecord[];
  /** Onboarding is complete unless these say otherwise. */
  settings?: Partial<Settings>;
}

export interface RenderOptions extends StoredData {
  services?: Partial<FakeServices>;
}

let currentServices: FakeServices;

/** Runs `action`, then waits for the promises and renders that it causes. */
export async function performAction(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await currentServices.clock.flushPromises();
  });
}

/** Writes through the app's repository into a new in-memory store. */
export async function createSeededStore({
  runs = [],
  shadows = [],
  settings,
}: StoredData) {
  const keyValueStore = createMemoryKeyValueStore();
  const repository = createRepository(keyValueStore, createFakeClock());
  await repository.openStorage();
  for (const shadow of shadows) {
    await repository.addShadow(shadow);
  }
  for (const run of runs) {
    await repository.commitFinishedRun(run);
  }
  await repository.updateSettings({hasCompletedOnboarding: true, ...settings});
  return keyValueStore;
}

/** The runner heads due north, with exact fixes. */
async function mountApp(services: FakeServices, startMeters: number) {
  const {clock, location, lifecycle, keyValueStore} = services;
  let runnerMeters = startMeters;
  let commitCount = 0;
  currentServices = services;
  render(
    <Profiler id="App" onRender={() => (commitCount += 1)}>
      <App services={services} />
    </Profiler>,
  );
  await performAction(() => clock.flushPromises());

  function emitFix(speedMetersPerSecond: number) {
    location.emitFix(
      buildFix(clock.getWallTimeMs(), runnerMeters, speedMetersPerSecond),
    );
  }

  /** One fix at the end of each second. */
  function moveRunner(seconds: number, speedMetersPerSecond = 3) {
    return performAction(async () => {
      for (let second = 0; second < seconds; second += 1) {
        await clock.advanceTime(1000);
        runnerMeters += speedMetersPerSecond;
        emitFix(speedMetersPerSecond);
      }
    });
  }

  function setForeground(isInForeground: boolean) {
    return performAction(() => lifecycle.setForeground(isInForeground));
  }

  return {
    ...services,
    /** The number of React commits since the mount. */
    getCommitCount: () => commitCount,
    emitFix: (speedMetersPerSecond = 3) =>
      performAction(() => emitFix(speedMetersPerSecond)),
    /** Advances the clock without fixes. */
    advanceTime: (seconds: number) =>
      performAction(() => clock.advanceTime(seconds * 1000)),
    moveRunner,
    /** Much faster than `moveRunner`, because nothing renders until the end. */
    async moveRunnerWhileLocked(seconds: number, speedMetersPerSecond = 3) {
      await setForeground(false);
      await moveRunner(seconds, speedMetersPerSecond);
      await setForeground(true);
    },
    setForeground,
    /** Kills the process, then launches a new one on the data stored now. */
    relaunchApp(overrides: Partial<FakeServices> = {}) {
      const nextServices = createFakeServices({
        clock: createFakeClock(clock.getWallTimeMs() + 60_000),
        keyValueStore: createMemoryKeyValueStore(keyValueStore.entries),
        ...overrides,
      });
      screen.unmount();
      return mountApp(nextServices, runnerMeters);
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/**
 * Mounts the real App on fake services and waits for its first screen. A
 * `services.keyValueStore` is used as it is, in place of the stored data.
 */
export async function renderApp({services, ...data}: RenderOptions = {}) {
  const keyValueStore =
    services?.keyValueStore ?? (await createSeededStore(data));
  return mountApp(createFakeServices({...services, keyValueStore}), 0);
}
