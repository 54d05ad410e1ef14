import { createHash } from 'node:crypto';
import { serializeCachedLinks } from '@hopword/client';
import { waitUntil } from '../../../test/helpers/index.js';
import { startSafari } from '../safari/startSafari.js';
import { createFakeBrowser, TAB_ID } from './createFakeBrowser.js';
import { createTeam } from './fixtures.js';

/** A stand-in for SafariWebExtensionHandler.swift, the keychain and the shared container. */
function createFakePhone({ serverUrl, admin, workspace, token, callApi }) {
  const scope = { serverUrl, userId: admin.id, workspaceId: workspace.id };
  const phone = {
    scope,
    linksText: null,
    isOnline: true,
    requestPaths: [],
    writeContainer,
    handleMessage,
  };

  async function writeContainer() {
    const { links, cursor } = await callApi('GET', `/workspaces/${workspace.id}/links`);
    phone.linksText = await serializeCachedLinks({
      header: { ...scope, cursor, syncedAt: new Date().toISOString() },
      state: { links, favoriteIds: new Set(links.map((link) => link.id)), recentVisits: [] },
    });
  }

  function readLinks({ knownDigest }) {
    if (!phone.linksText) return { error: 'The shared container has no links.json' };
    const digest = createHash('sha256').update(phone.linksText).digest('base64');
    return { ...phone.scope, digest, ...(digest !== knownDigest && { text: phone.linksText }) };
  }

  async function sendRequest({ method, path, body }) {
    phone.requestPaths.push(path);
    const headers = {
      Authorization: `Bearer ${token.accessToken}`,
      'Content-Type': 'application/json',
    };
    const response = await fetch(serverUrl + path, { method, headers, body });
    if (response.status === 401) phone.scope = null;
    return { status: response.status, body: await response.text() };
  }

  async function handleMessage(message) {
    // The Swift handler casts the message to [String: String].
    if (Object.values(message).some((value) => typeof value !== 'string')) {
      return { error: 'A value is not a string' };
    }
    if (!phone.scope) return { error: 'The keychain has no scoped token' };
    if (message.type === 'readLinks') return readLinks(message);
    return phone.isOnline ? sendRequest(message) : { error: 'The network is unavailable' };
  }

  return phone;
}

/** Starts Safari's background script on a phone whose app has just synced go/wiki. */
export async function startFakeSafari() {
  const team = await createTeam();
  const phone = createFakePhone(team);
  await phone.writeContainer();
  const browser = createFakeBrowser({ target: 'safari', os: 'ios' });
  browser.runtime.sendNativeMessage = (_applicationId, message) => phone.handleMessage(message);
  const restart = () => startSafari({ browser });
  restart();

  const { onBeforeNavigate, onCommitted } = browser.webNavigation;
  const beginNavigation = (url, frameId = 0) =>
    onBeforeNavigate.emit({ tabId: TAB_ID, frameId, url });

  return {
    ...team,
    browser,
    phone,
    restart,
    beginNavigation,
    commitNavigation: (url) => onCommitted.emit({ tabId: TAB_ID, frameId: 0, url }),
    claimNavigation: (url) =>
      browser.sendMessage('claimNavigation', { url }, { url, tab: { id: TAB_ID }, frameId: 0 }),

    /** Resolves to the URL that the extension sends the tab to. */
    async requestUrl(url) {
      browser.tabs.update.mockClear();
      await beginNavigation(url);
      return waitUntil(() => browser.tabs.update.mock.lastCall?.[1].url);
    },
  };
}
