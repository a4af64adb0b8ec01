import type {KeyValueStore} from '../../src/services/types';

const DATABASE_NAME = 'yesterpace';
const OBJECT_STORE_NAME = 'entries';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Each call is one IndexedDB transaction, so `setMany` is atomic. */
export function createIndexedDbStore(): KeyValueStore {
  const database = openDatabase();

  async function runTransaction<Requests>(
    mode: IDBTransactionMode,
    createRequests: (objectStore: IDBObjectStore) => Requests,
  ): Promise<Requests> {
    const transaction = (await database).transaction(OBJECT_STORE_NAME, mode);
    const requests = createRequests(transaction.objectStore(OBJECT_STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    async getMany(keys) {
      const requests = await runTransaction('readonly', objectStore =>
        keys.map(key => objectStore.get(key)),
      );
      return Object.fromEntries(
        keys.map((key, index) => [key, requests[index].result ?? null]),
      );
    },
    async setMany(entries) {
      await runTransaction('readwrite', objectStore =>
        Object.keys(entries).map(key => objectStore.put(entries[key], key)),
      );
    },
    async removeMany(keys) {
      await runTransaction('readwrite', objectStore =>
        keys.map(key => objectStore.delete(key)),
      );
    },
    async getAllKeys() {
      const request = await runTransaction('readonly', objectStore =>
        objectStore.getAllKeys(),
      );
      return request.result.map(String);
    },
  };
}
