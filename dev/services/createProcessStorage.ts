import type {StoreApi} from 'zustand/vanilla';
import type {KeyValueStore} from '../../src/services/types';
import type {Controls} from '../device/types';
import {waitForNextTask} from './waitForNextTask';

export interface ProcessStorage extends KeyValueStore {
  waitUntilIdle(): Promise<void>;
}

/** One process's access to the device storage, with simulated failures. */
export function createProcessStorage(
  store: KeyValueStore,
  controls: StoreApi<Controls>,
  signal: AbortSignal,
): ProcessStorage {
  const pendingCalls = new Set<Promise<unknown>>();

  async function runCall<Result>(
    failureControl: 'areReadsFailing' | 'areWritesFailing',
    startCall: () => Promise<Result>,
  ): Promise<Result> {
    if (signal.aborted) {
      // A killed process sees neither a result nor an error.
      return new Promise(() => {});
    }
    if (controls.getState()[failureControl]) {
      throw new Error(`Simulated storage failure: ${failureControl} is true`);
    }
    const call = startCall();
    pendingCalls.add(call);
    return call.finally(() => pendingCalls.delete(call));
  }

  return {
    getMany: keys => runCall('areReadsFailing', () => store.getMany(keys)),
    getAllKeys: () => runCall('areReadsFailing', () => store.getAllKeys()),
    setMany: entries =>
      runCall('areWritesFailing', () => store.setMany(entries)),
    removeMany: keys =>
      runCall('areWritesFailing', () => store.removeMany(keys)),
    async waitUntilIdle() {
      while (pendingCalls.size > 0) {
        await Promise.allSettled(pendingCalls);
        // Lets the caller of a finished call start its next one.
        await waitForNextTask();
      }
    },
  };
}
