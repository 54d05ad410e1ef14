import pLimit from 'p-limit';

/** Keeps the library and its keyword cache up to date with the server. */
export function createCacheSync({ api, workspaceId, openLibrary, keywordCache }) {
  // Each update reads the stored status before it writes.
  const runExclusively = pLimit(1);

  async function pullLibrary() {
    const syncedAtMs = Date.now();
    const library = await openLibrary();
    await library.pull();
    await runExclusively(async () => {
      const storedStatus = await keywordCache.loadStatus();
      const status = { cursor: library.getCursor(), syncedAtMs };
      if (storedStatus?.cursor === status.cursor) await keywordCache.saveStatus(status);
      else await keywordCache.saveLinks(library.store.getState().links, status);
    });
    return library;
  }

  /** Resolves to whether the server has changes, without loading the library. */
  async function checkForChanges() {
    const syncedAtMs = Date.now();
    const cursor = (await keywordCache.loadStatus())?.cursor;
    if (!cursor || (await api.pullChanges(workspaceId, cursor)).cursor !== cursor) return true;
    await runExclusively(async () => {
      const storedStatus = await keywordCache.loadStatus();
      if (storedStatus?.cursor === cursor) await keywordCache.saveStatus({ cursor, syncedAtMs });
    });
    return false;
  }

  return { pullLibrary, checkForChanges };
}
