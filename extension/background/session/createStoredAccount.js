import { ACCOUNT_PREFIX, createApi, rethrowUnexpectedError } from '@hopword/client';
import { createSession } from './createSession.js';

const CONNECTION_KEY = `${ACCOUNT_PREFIX}connection`;
const SERVER_URL_KEY = 'v1/lastServerUrl';

/** The account of Chrome and Firefox, which keep their own scoped token and cache. */
export function createStoredAccount({ storage, cacheStorage, httpAdapter }) {
  let current = null;

  function createTokenApi({ serverUrl, accessToken }) {
    return createApi({ serverUrl, httpAdapter, tokens: { accessToken } });
  }

  async function clearAccount() {
    current?.session.close();
    await Promise.all([
      storage.removeByPrefix(ACCOUNT_PREFIX),
      cacheStorage.removeByPrefix(ACCOUNT_PREFIX),
    ]);
  }

  /** Reads the connection every time, because Chrome's incognito instance can change it too. */
  async function getSession() {
    const [connection] = await storage.read([CONNECTION_KEY]);
    if (!connection || (current && current.accessToken !== connection.accessToken)) {
      current?.session.close();
      current = null;
      cacheStorage.removeByPrefix(ACCOUNT_PREFIX);
    }
    if (!connection) return null;

    const options = { connection, storage, cacheStorage, httpAdapter, onAccessLost: clearAccount };
    current ??= { accessToken: connection.accessToken, session: createSession(options) };
    return current.session.isClosed() ? null : current.session;
  }

  /** Works offline too, although the token then stays listed on the server. */
  async function disconnect() {
    const [connection] = await storage.read([CONNECTION_KEY]);
    if (!connection) return;
    await (await getSession())?.flushVisits();
    await clearAccount();
    await createTokenApi(connection).signOut().catch(rethrowUnexpectedError);
  }

  async function connect({ serverUrl, workspaceId, accessToken }) {
    const user = await createTokenApi({ serverUrl, accessToken }).getProfile();
    await disconnect();
    const connection = { serverUrl, workspaceId, accessToken, userId: user.id, email: user.email };
    await storage.write({ [CONNECTION_KEY]: connection, [SERVER_URL_KEY]: serverUrl });
    await (await getSession())?.pullLibrary().catch(rethrowUnexpectedError);
  }

  /** `serverUrl` outlives the connection, so that connecting again needs no typing. */
  async function describeConnection() {
    const session = await getSession();
    const [connection, serverUrl] = await storage.read([CONNECTION_KEY, SERVER_URL_KEY]);
    const workspace = await session?.loadWorkspace();
    const isConnected = Boolean(session);
    return { isConnected, serverUrl, email: connection?.email, workspaceName: workspace?.name };
  }

  return { signInMethod: 'dashboard', getSession, connect, disconnect, describeConnection };
}
