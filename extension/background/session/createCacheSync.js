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

  /**
   * Asks the server for one page without loading the library. Resolves to `{ hasChanges, records }`,
   * where `records` is all that changed after the keyword cache, or null when that takes a pull.
   */
  async function checkForChanges() {
    const syncedAtMs = Date.now();
    const cursor = (await keywordCache.loadStatus())?.cursor;
    const page = cursor && (await api.pullChanges(workspaceId, cursor));
    if (!page || page.reset || page.hasMore) return { hasChanges: true, records: null };
    if (page.cursor !== cursor) return { hasChanges: true, records: page.links };

    await runExclusively(async () => {
      const storedStatus = await keywordCache.loadStatus();
      if (storedStatus?.cursor === cursor) await keywordCache.saveStatus({ cursor, syncedAtMs });
    });
    return { hasChanges: false, records: [] };
  }

  return { pullLibrary, checkForChanges };
}
