import type {Services} from '../../src/services/types';
import {
  createFakeAudioOutput,
  type FakeAudioOutput,
} from './createFakeAudioOutput';
import {createFakeClock, type FakeClock} from './createFakeClock';
import {createFakeDialogs, type FakeDialogs} from './createFakeDialogs';
import {createFakeFiles, type FakeFiles} from './createFakeFiles';
import {createFakeHaptics, type FakeHaptics} from './createFakeHaptics';
import {createFakeLifecycle, type FakeLifecycle} from './createFakeLifecycle';
import {
  createFakeLocationSource,
  type FakeLocationSource,
} from './createFakeLocationSource';
import {
  createFakePermissions,
  type FakePermissions,
} from './createFakePermissions';
import {
  createFakeProgressSurface,
  type FakeProgressSurface,
} from './createFakeProgressSurface';
import {
  createMemoryKeyValueStore,
  type MemoryKeyValueStore,
} from './createMemoryKeyValueStore';
import {FakeMapView} from './FakeMapView';

export interface FakeServices extends Services {
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  location: FakeLocationSource;
  permissions: FakePermissions;
  audio: FakeAudioOutput;
  progressSurface: FakeProgressSurface;
  keyValueStore: MemoryKeyValueStore;
  dialogs: FakeDialogs;
  haptics: FakeHaptics;
  files: FakeFiles;
}

// Shared by all instances, so that ids stay unique across a simulated relaunch.
let idCount = 0;

function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** A phone in the foreground with all permissions granted and empty storage. */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  const clock = overrides.clock ?? createFakeClock();
  return {
    clock,
    lifecycle: createFakeLifecycle(),
    location: createFakeLocationSource(),
    permissions: createFakePermissions(),
    audio: createFakeAudioOutput(clock),
    progressSurface: createFakeProgressSurface(),
    keyValueStore: createMemoryKeyValueStore(),
    dialogs: createFakeDialogs(),
    haptics: createFakeHaptics(),
    files: createFakeFiles(),
    MapView: FakeMapView,
    createId: createSequentialId,
    ...overrides,
  };
}
