import { createCoalescedTask, serializeCachedLinks } from '@hopword/client';
import { getActiveWorkspace } from './getActiveWorkspace';
import { LINKS_PATH } from './paths';

const WRITE_DELAY_MS = 500;
const UNKNOWN_SYNC_TIME = new Date(0).toISOString();

/**
 * Keeps links.json equal to the active library. Changes within WRITE_DELAY_MS share one write,
 * but the file of a library that was closed is deleted at once.
 */
export function createLinksWriter({ client, sharedContainer, onError }) {
  let observed = {};
  let written = {};
  let writeTimer = null;

  function getReadyLibrary() {
    const library = getActiveWorkspace(client)?.library;
    return library?.store.getState().status === 'ready' ? library : null;
  }

  /** A library's first cursor may come from its cache; each later one comes from the server. */
  function observeCursor(library) {
    const cursor = library?.getCursor();
    if (library !== observed.library) observed = { library, cursor, syncedAt: UNKNOWN_SYNC_TIME };
    if (cursor !== observed.cursor) {
      observed = { library, cursor, syncedAt: new Date().toISOString() };
    }
    return observed;
  }

  const updateFile = createCoalescedTask(async () => {
    const library = getReadyLibrary();
    if (library !== written.library && (!library || written.library)) {
      await sharedContainer.deleteFile(LINKS_PATH);
      written = { library: null };
    }
    const isCancelled = () => getReadyLibrary() !== library;
    const state = library?.store.getState();
    if (state === written.state || isCancelled()) return;

    const { cursor, syncedAt } = observeCursor(library);
    const header = { ...getActiveWorkspace(client).scope, cursor, syncedAt };
    const text = await serializeCachedLinks({ header, state, isCancelled });
    if (text === null) return;
    await sharedContainer.writeFile(LINKS_PATH, text);
    written = { library, state };
  });

  function cancelScheduledUpdate() {
    clearTimeout(writeTimer);
    writeTimer = null;
  }

  function updateNow() {
    cancelScheduledUpdate();
    updateFile().catch(onError);
  }

  function scheduleUpdate() {
    const library = getReadyLibrary();
    const isSameLibrary = library === observed.library;
    observeCursor(library);
    if (library && isSameLibrary) writeTimer ??= setTimeout(updateNow, WRITE_DELAY_MS);
    else updateNow();
  }

  return { scheduleUpdate, updateNow, cancelScheduledUpdate };
}
