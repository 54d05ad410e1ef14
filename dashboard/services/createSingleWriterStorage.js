/**
 * Lets one tab at a time write to `backend`, since two could pair a new cursor with an old chunk.
 * Until `leadership` resolves, writes are buffered; dropping them would leave gaps behind this
 * tab's cursor once it takes over. Removals act at once, so that any tab's sign-out clears the disk.
 */
export function createSingleWriterStorage(backend, leadership) {
  const bufferedValues = new Map();
  let isLeader = false;
  leadership.then(() => {
    isLeader = true;
  });

  return {
    async multiGet(keys) {
      const entries = await backend.multiGet(keys);
      return entries.map(([key, value]) => [key, bufferedValues.get(key) ?? value]);
    },
    async multiSet(entries) {
      for (const [key, value] of entries) bufferedValues.set(key, value);
      if (!isLeader) return;
      await backend.multiSet([...bufferedValues]);
      bufferedValues.clear();
    },
    multiRemove(keys) {
      for (const key of keys) bufferedValues.delete(key);
      return backend.multiRemove(keys);
    },
    getAllKeys: async () => [
      ...new Set([...(await backend.getAllKeys()), ...bufferedValues.keys()]),
    ],
  };
}
