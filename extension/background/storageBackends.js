// Backends for the client's `createJsonStorage`.
import { createStore, delMany, getMany, keys as listKeys, setMany } from 'idb-keyval';

export function createStorageAreaBackend(storageArea) {
  return {
    multiGet: async (keys) => Object.entries(await storageArea.get(keys)),
    multiSet: (entries) => storageArea.set(Object.fromEntries(entries)),
    multiRemove: (keys) => storageArea.remove(keys),
    getAllKeys: async () => Object.keys(await storageArea.get(null)),
  };
}

export function createIndexedDbBackend() {
  const store = createStore('hopword', 'cache');
  return {
    multiGet: async (keys) =>
      (await getMany(keys, store)).map((value, index) => [keys[index], value]),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (keys) => delMany(keys, store),
    getAllKeys: () => listKeys(store),
  };
}

export function createMemoryBackend() {
  const values = new Map();
  return {
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
