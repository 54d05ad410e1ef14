import { createMemoryStorage } from '@hopword/client';
import axios, { AxiosError } from 'axios';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import {
  createTestExtensionToken,
  createTestLink,
  createTestUser,
  createTestWorkspace,
  requestSuccessfully,
  startTestServer,
} from '../../../test/helpers/index.js';
import { startFirefox } from '../firefox/startFirefox.js';
import { createFakeBrowser, EXTENSION_URL, TAB_ID } from './createFakeBrowser.js';

export const WIKI_URL = 'https://docs.example.test/wiki';
export const NEW_URL = 'https://new.example.test/';
export const getRedirectPageUrl = (requestUrl) => `${EXTENSION_URL}redirect.html#${requestUrl}`;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

export function shiftClock(offsetMs) {
  const nowMs = Date.now() + offsetMs;
  vi.spyOn(Date, 'now').mockReturnValue(nowMs);
}

export const expireCache = () => shiftClock(61_000);

/** A workspace with go/wiki on the real server, and a scoped token of its admin. */
export async function createTeam() {
  const admin = await createTestUser(server);
  const workspace = await createTestWorkspace(server, admin);
  const callApi = (method, path, body) =>
    requestSuccessfully(server, method, path, { as: admin, body });
  const createLink = (fields) => createTestLink(server, admin, workspace, fields);
  const wiki = await createLink({ keyword: 'wiki', url: WIKI_URL, title: 'R&D <wiki>' });
  const token = await createTestExtensionToken(server, admin, workspace);
  return {
    serverUrl: server.url,
    admin,
    workspace,
    wiki,
    token,
    callApi,
    createLink,
    getCreateUrl: (keyword) =>
      `${server.url}/app/create?keyword=${keyword}&workspace=${workspace.slug}`,
    getWikiUseCount: async () => (await callApi('GET', `/links/${wiki.id}`)).useCount,
    editWiki: () =>
      callApi('PATCH', `/links/${wiki.id}`, { url: NEW_URL, updatedAt: wiki.updatedAt }),
    revokeToken: () => callApi('DELETE', `/me/sessions/${token.sessionId}`),
  };
}

/** An axios adapter that counts pulls. `state` is 'online', 'refusing' or 'unresponsive'. */
function createNetwork() {
  const network = { state: 'online', pullCount: 0, httpAdapter };
  function httpAdapter(config) {
    if (config.method === 'get' && config.url.endsWith('/links')) network.pullCount += 1;
    if (network.state === 'refusing') return Promise.reject(new AxiosError('Connection refused'));
    return network.state === 'online' ? axios.getAdapter('http')(config) : new Promise(() => {});
  }
  return network;
}

/** Starts a background script that is not connected yet. `restart()` keeps only its storage. */
export async function startExtension({
  target = 'firefox',
  start = startFirefox,
  os = 'linux',
} = {}) {
  const team = await createTeam();
  const browser = createFakeBrowser({ target, os });
  const network = createNetwork();
  const cacheBackend = createMemoryStorage();
  const restart = () => start({ browser, cacheBackend, httpAdapter: network.httpAdapter });
  restart();

  function deliverToken({ origin = team.serverUrl, tabId = TAB_ID } = {}) {
    const payload = { workspaceId: team.workspace.id, accessToken: team.token.accessToken };
    const sender = {
      url: `${origin}/app/connect-extension`,
      origin,
      tab: { id: tabId },
      frameId: 0,
    };
    return browser.sendMessage('completeApproval', payload, sender);
  }

  return {
    ...team,
    browser,
    network,
    cacheBackend,
    restart,
    deliverToken,
    beginApproval: () => browser.sendMessage('beginApproval', { serverUrl: team.serverUrl }),
    requestUrl: async (url) => (await browser.webRequest.onBeforeRequest.emit({ url })).redirectUrl,
  };
}

export async function startConnectedExtension(options) {
  const extension = await startExtension(options);
  await extension.beginApproval();
  await extension.deliverToken();
  extension.network.pullCount = 0;
  return extension;
}
