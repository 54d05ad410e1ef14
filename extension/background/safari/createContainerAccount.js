import {
  ACCOUNT_PREFIX,
  createCoalescedTask,
  createJsonStorage,
  createMemoryStorage,
} from '@hopword/client';
import { createSession } from '../session/createSession.js';
import { createStorageAreaBackend } from '../createStorageAreaBackend.js';
import { createNativeAdapter, readLinksFile } from './nativeHandler.js';

const CONNECTION_FIELDS = ['serverUrl', 'userId', 'workspaceId'];

/** Presents links.json as the first page of a pull, with defaults for the fields that it omits. */
function convertToPage({ links, cursor, syncedAt }) {
  const defaults = { revision: 0, tagIds: [], useCount: 0, createdAt: syncedAt };
  return {
    links: links.map((link) => ({ ...defaults, ...link })),
    favoriteLinkIds: links.filter((link) => link.favorite).map((link) => link.id),
    cursor,
    revision: 0,
    hasMore: false,
  };
}

/**
 * Safari's account, which is whoever is signed in to the app. Links stay in memory, so a sign-out
 * in the app leaves none in Safari. Only queued visits are stored.
 */
export function createContainerAccount(browser) {
  const storage = createJsonStorage(createStorageAreaBackend(browser.storage.local));
  const httpAdapter = createNativeAdapter(browser);
  let current = null;

  async function clearAccount() {
    current?.session.close();
    current = null;
    await storage.removeByPrefix(ACCOUNT_PREFIX);
  }

  async function openContainer({ digest, text }) {
    const { links, cursor, syncedAt, ...connection } = JSON.parse(text);
    const session = createSession({
      connection,
      httpAdapter,
      storage,
      cacheStorage: createJsonStorage(createMemoryStorage()),
      getInitialPage: () => convertToPage({ links, cursor, syncedAt }),
      onAccessLost: () => (current?.session === session ? clearAccount() : session.close()),
    });
    await session.keywordCache.saveLinks(links, { cursor, syncedAtMs: Date.parse(syncedAt) });
    return { digest, connection, session };
  }

  const getSession = createCoalescedTask(async () => {
    const file = await readLinksFile(browser, current?.digest);
    if (!file.digest) await clearAccount();
    // The previous session stays open, so that a redirect in progress completes.
    else if (file.text) current = await openContainer(file);

    // The file and the token differ while the app switches to another workspace or user.
    const hasToken = CONNECTION_FIELDS.every((field) => current?.connection[field] === file[field]);
    return current && hasToken ? current.session : null;
  });

  return { signInMethod: 'app', getSession };
}
