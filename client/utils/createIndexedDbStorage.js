import { createStore, delMany, getMany, keys as listKeys, setMany } from 'idb-keyval';

/** A backend for `createJsonStorage`, in IndexedDB. Each call is one transaction. */
export function createIndexedDbStorage(databaseName, storeName = 'entries') {
  const store = createStore(databaseName, storeName);
  return {
    async multiGet(keys) {
      const values = await getMany(keys, store);
      return keys.map((key, index) => [key, values[index]]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (keys) => delMany(keys, store),
    getAllKeys: () => listKeys(store),
  };
}
