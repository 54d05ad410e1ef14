import { createSettings } from './createSettings.js';
import { createToasts } from './createToasts.js';
import { rethrowUnexpectedError } from './errors.js';
import { createAuthentication } from './session/createAuthentication.js';
import { createSession } from './session/createSession.js';
import { createJsonStorage } from './utils/createJsonStorage.js';

/**
 * Builds the state and actions of a front end from its platform's services:
 * - `defaultServerUrl`, `deviceName`
 * - `httpAdapter` for axios, `createSocket(url)`, and `createId()`, which returns a UUID
 * - `storage`, with the methods that `createJsonStorage` names, and optionally a separate
 *   `cacheStorage` for the links
 * - `tokenStorage` with `loadTokens`, `saveTokens` and `clearTokens`; without it, the session is
 *   the server's cookie
 */
export function createClient(platform) {
  const storage = createJsonStorage(platform.storage);
  const cacheStorage = platform.cacheStorage ? createJsonStorage(platform.cacheStorage) : storage;
  const settings = createSettings(storage);
  const toasts = createToasts();
  const session = createSession({ ...platform, storage, cacheStorage, settings, toasts });
  const sessionType = platform.tokenStorage ? 'token' : 'cookie';

  return {
    settings,
    toasts,
    sessionStore: session.store,
    auth: createAuthentication({ session, sessionType, deviceName: platform.deviceName }),
    createId: platform.createId,

    /** Resolves once the stored session and its cached library are loaded. */
    async start() {
      await settings.loadSettings();
      await session.restoreSession();
    },

    /** Reconnects and refreshes everything. Call it on foreground and when the network returns. */
    async resumeSync() {
      const { status, account, serverUrl } = session.store.getState();
      if (status === 'signedIn') {
        await account.startSync();
      } else if (status !== 'starting' && serverUrl) {
        // The result decides whether Sign in shows its offline banner.
        await session.createServerApi().getAuthOptions().catch(rethrowUnexpectedError);
      }
    },

    pauseSync() {
      session.store.getState().account?.stopSync();
    },
  };
}
