import * as v from 'valibot';
import type {Incremental} from '../domain/incremental';
import {runInTimeSlices} from '../services/runInTimeSlices';
import type {Clock, KeyValueStore} from '../services/types';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  PENDING_REMOVALS_KEY,
  UNREADABLE_PREFIX,
} from './keys';
import {countSchema, parseJson, type Schema} from './schemas';

/** Bounds the work of one call, and SQLite's count of query parameters. */
const MAX_KEYS_PER_CALL = 500;
const keyListSchema = v.array(v.string());

export interface Transaction {
  setValue(key: string, value: unknown): void;
  /** For a value that holds a whole run. Computes it in time slices. */
  setLargeValue(key: string, value: Incremental<unknown>): Promise<void>;
  removeKey(key: string): void;
  /** `callback` runs only if the transaction commits. It updates caches. */
  onCommit(callback: () => void): void;
}

/**
 * Validated JSON reads and atomic writes over a KeyValueStore. The caller runs
 * one operation at a time, and reads a key before it replaces its value.
 */
export interface Database {
  /** Resolves to false, and reads nothing else, when the format is newer. */
  openDatabase(): Promise<boolean>;
  /**
   * Resolves to undefined when the value is missing. An unreadable value is
   * reported, then parsed with `fallbackSchema` if given, or else undefined.
   */
  readValue<Output>(
    key: string,
    schema: Schema<Output>,
    fallbackSchema?: Schema<Output>,
  ): Promise<Output | undefined>;
  /**
   * For a value that holds a whole run. Runs `decodeValue` in time slices. If
   * that throws, the value is unreadable.
   */
  readLargeValue<Stored, Output>(
    key: string,
    schema: Schema<Stored>,
    decodeValue: (stored: Stored) => Incremental<Output>,
  ): Promise<Output | undefined>;
  /** The readable values, in the order of `keys`. */
  readValues<Output>(keys: string[], schema: Schema<Output>): Promise<Output[]>;
  /** Scans every key, so a launch calls it only to repair or recover. */
  listKeys(prefix: string): Promise<string[]>;
  /** Applies every write and removal that `stageChanges` makes, or none. */
  runTransaction(
    stageChanges: (transaction: Transaction) => void | Promise<void>,
  ): Promise<void>;
  /** Stores a rebuilt index. After a failure the next launch rebuilds it. */
  repairIndex(key: string, value: unknown): Promise<void>;
  /** Also removes unreadable values. */
  removeAllKeys(): Promise<void>;
}

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return batches;
}

export function createDatabase(
  keyValueStore: KeyValueStore,
  clock: Clock,
  onUnreadableCountChange: (count: number) => void,
): Database {
  /**
   * Keys whose removal is committed but not yet executed. Only `setMany` is
   * atomic, so a removal commits by listing its key in PENDING_REMOVALS_KEY.
   */
  let pendingRemovals = new Set<string>();
  let isFormatVersionStored = false;
  const unreadableKeys = new Set<string>();
  /** The unreadable values that are still under their original key. */
  const unreadableTextByKey = new Map<string, string>();

  function markUnreadable(key: string, text: string): void {
    unreadableTextByKey.set(key, text);
    unreadableKeys.add(key);
    onUnreadableCountChange(unreadableKeys.size);
  }

  /** The keys that have a value, each with its text. */
  async function readTexts(keys: string[]): Promise<[string, string][]> {
    const textByKey = await keyValueStore.getMany(keys);
    return keys.flatMap(key => {
      const text = textByKey[key] ?? null;
      return text === null || pendingRemovals.has(key) ? [] : [[key, text]];
    });
  }

  async function readValues<Output>(
    keys: string[],
    schema: Schema<Output>,
  ): Promise<Output[]> {
    const values: Output[] = [];
    for (const batchKeys of splitIntoBatches(keys)) {
      for (const [key, text] of await readTexts(batchKeys)) {
        const value = parseJson(schema, text);
        if (value === undefined) {
          markUnreadable(key, text);
        } else {
          values.push(value);
        }
      }
    }
    return values;
  }

  async function readValue<Output>(
    key: string,
    schema: Schema<Output>,
    fallbackSchema?: Schema<Output>,
  ): Promise<Output | undefined> {
    const [value] = await readValues([key], schema);
    const unreadableText = unreadableTextByKey.get(key);
    return value === undefined && fallbackSchema && unreadableText
      ? parseJson(fallbackSchema, unreadableText)
      : value;
  }

  async function readLargeValue<Stored, Output>(
    key: string,
    schema: Schema<Stored>,
    decodeValue: (stored: Stored) => Incremental<Output>,
  ): Promise<Output | undefined> {
    const text = (await readTexts([key])).at(0)?.[1];
    if (text === undefined) {
      return undefined;
    }
    try {
      const stored = v.parse(schema, JSON.parse(text));
      return await runInTimeSlices(decodeValue(stored), clock);
    } catch {
      markUnreadable(key, text);
      return undefined;
    }
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter(
      key => key.startsWith(prefix) && !pendingRemovals.has(key),
    );
  }

  async function flushRemovals(): Promise<void> {
    try {
      for (const batchKeys of splitIntoBatches([...pendingRemovals])) {
        await keyValueStore.removeMany(batchKeys);
      }
      await keyValueStore.removeMany([PENDING_REMOVALS_KEY]);
      pendingRemovals = new Set();
    } catch {
      // Reads already ignore these keys. The next removal or launch retries.
    }
  }

  async function openDatabase(): Promise<boolean> {
    const version = await readValue(FORMAT_VERSION_KEY, countSchema);
    if (version !== undefined && version > FORMAT_VERSION) {
      return false;
    }
    pendingRemovals = new Set(
      await readValue(PENDING_REMOVALS_KEY, keyListSchema),
    );
    isFormatVersionStored =
      version === FORMAT_VERSION && !pendingRemovals.has(FORMAT_VERSION_KEY);
    if (pendingRemovals.size > 0) {
      await flushRemovals();
    }
    return true;
  }

  async function commitChanges(
    entries: Record<string, string>,
    removedKeys: string[],
  ): Promise<void> {
    if (!isFormatVersionStored) {
      entries[FORMAT_VERSION_KEY] = JSON.stringify(FORMAT_VERSION);
    }
    // A key that is written again must leave the list, or a flush removes it.
    const nextRemovals = new Set([...pendingRemovals, ...removedKeys]);
    Object.keys(entries).forEach(key => nextRemovals.delete(key));
    const haveRemovalsChanged =
      removedKeys.length > 0 || nextRemovals.size !== pendingRemovals.size;
    if (haveRemovalsChanged) {
      entries[PENDING_REMOVALS_KEY] = JSON.stringify([...nextRemovals]);
    }
    const preservedValues = [...unreadableTextByKey].filter(
      ([key]) => key in entries || nextRemovals.has(key),
    );
    for (const [key, text] of preservedValues) {
      entries[`${UNREADABLE_PREFIX}${key}/${clock.getWallTimeMs()}`] = text;
    }

    await keyValueStore.setMany(entries);

    isFormatVersionStored = true;
    pendingRemovals = nextRemovals;
    preservedValues.forEach(([key]) => unreadableTextByKey.delete(key));
    if (haveRemovalsChanged) {
      await flushRemovals();
    }
  }

  async function runTransaction(
    stageChanges: (transaction: Transaction) => void | Promise<void>,
  ): Promise<void> {
    const entries: Record<string, string> = {};
    const removedKeys: string[] = [];
    const callbacks: (() => void)[] = [];
    await stageChanges({
      setValue: (key, value) => {
        entries[key] = JSON.stringify(value);
      },
      setLargeValue: async (key, value) => {
        entries[key] = JSON.stringify(await runInTimeSlices(value, clock));
      },
      removeKey: key => removedKeys.push(key),
      onCommit: callback => callbacks.push(callback),
    });
    if (Object.keys(entries).length > 0 || removedKeys.length > 0) {
      await commitChanges(entries, removedKeys);
    }
    callbacks.forEach(callback => callback());
  }

  async function repairIndex(key: string, value: unknown): Promise<void> {
    try {
      await runTransaction(transaction => transaction.setValue(key, value));
    } catch {
      // A full disk must not prevent reading. The caller keeps `value` cached.
    }
  }

  async function removeAllKeys(): Promise<void> {
    const keys = (await keyValueStore.getAllKeys()).filter(
      key => key !== PENDING_REMOVALS_KEY,
    );
    await keyValueStore.setMany({[PENDING_REMOVALS_KEY]: JSON.stringify(keys)});
    pendingRemovals = new Set(keys);
    isFormatVersionStored = false;
    unreadableTextByKey.clear();
    unreadableKeys.clear();
    onUnreadableCountChange(0);
    await flushRemovals();
  }

  return {
    openDatabase,
    readValue,
    readLargeValue,
    readValues,
    listKeys,
    runTransaction,
    repairIndex,
    removeAllKeys,
  };
}
