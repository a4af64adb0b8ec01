import type {KeyValueStore} from '../../src/services/types';

interface KeyValueCall {
  method: keyof KeyValueStore;
  /** Empty for `getAllKeys`. */
  keys: string[];
  /** The entries passed to `setMany`; empty for other methods. */
  entries: Record<string, string>;
}

/** Runs before a call takes effect. Throw to fail it; never resolve to hang it. */
type KeyValueInterceptor = (call: KeyValueCall) => void | Promise<void>;

export interface MemoryKeyValueStore extends KeyValueStore {
  entries: Map<string, string>;
  /** Every call in order, including those that failed. */
  calls: KeyValueCall[];
  setInterceptor(interceptor: KeyValueInterceptor | null): void;
}

/** Copies `initialEntries`, so passing another store's `entries` is a snapshot. */
export function createMemoryKeyValueStore(
  initialEntries: Map<string, string> | Record<string, string> = {},
): MemoryKeyValueStore {
  const entries = new Map(
    initialEntries instanceof Map
      ? initialEntries
      : Object.entries(initialEntries),
  );
  const calls: KeyValueCall[] = [];
  let interceptor: KeyValueInterceptor | null = null;

  async function recordCall(call: KeyValueCall): Promise<void> {
    calls.push(call);
    await interceptor?.(call);
  }

  return {
    entries,
    calls,
    setInterceptor(nextInterceptor) {
      interceptor = nextInterceptor;
    },
    async getMany(keys) {
      await recordCall({method: 'getMany', keys, entries: {}});
      return Object.fromEntries(
        keys.map(key => [key, entries.get(key) ?? null]),
      );
    },
    async setMany(newEntries) {
      const keys = Object.keys(newEntries);
      await recordCall({method: 'setMany', keys, entries: newEntries});
      keys.forEach(key => entries.set(key, newEntries[key]));
    },
    async removeMany(keys) {
      await recordCall({method: 'removeMany', keys, entries: {}});
      keys.forEach(key => entries.delete(key));
    },
    async getAllKeys() {
      await recordCall({method: 'getAllKeys', keys: [], entries: {}});
      return [...entries.keys()];
    },
  };
}
