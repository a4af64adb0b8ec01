import {useEffect, useState} from 'react';

export type LoadedRecord<Value> =
  | {status: 'loading' | 'unreadable'; record: null}
  | {status: 'ready'; record: Value};

/** Calls `loadRecord`, which must be stable, and tracks its result. */
export function useLoadedRecord<Value>(
  loadRecord: (id: string) => Promise<Value | null>,
  id: string,
): LoadedRecord<Value> {
  const [loaded, setLoaded] = useState<{id: string; record: Value | null}>();

  useEffect(() => {
    let isCurrent = true;
    loadRecord(id)
      .catch(() => null)
      .then(record => isCurrent && setLoaded({id, record}));
    return () => {
      isCurrent = false;
    };
  }, [loadRecord, id]);

  if (loaded?.id !== id) {
    return {status: 'loading', record: null};
  }
  return loaded.record
    ? {status: 'ready', record: loaded.record}
    : {status: 'unreadable', record: null};
}
