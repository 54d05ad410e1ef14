/** A backend for the client's `createJsonStorage`, in a WebExtensions storage area. */
export function createStorageAreaBackend(storageArea) {
  return {
    multiGet: async (keys) => Object.entries(await storageArea.get(keys)),
    multiSet: (entries) => storageArea.set(Object.fromEntries(entries)),
    multiRemove: (keys) => storageArea.remove(keys),
    getAllKeys: async () => Object.keys(await storageArea.get(null)),
  };
}
