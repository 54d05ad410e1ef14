import { createApi, EXTENSION_APPROVAL_PATH } from '@hopword/client';
import { AppError } from '@hopword/core';
import { getServerOriginPattern } from '../utils/hostAccess.js';

const OS_NAMES = { android: 'Android', cros: 'ChromeOS', mac: 'macOS', win: 'Windows' };

/**
 * Connects `account` through the dashboard's approval page. Only the tab that asked may deliver a
 * token, only from the server that the user typed, and only once.
 */
export function createApproval({ browser, browserName, account, httpAdapter }) {
  async function requirePendingApproval(sender) {
    const { pendingApproval } = await browser.storage.session.get('pendingApproval');
    const { tabId, serverUrl } = pendingApproval ?? {};
    if (tabId === sender.tab.id && serverUrl === sender.origin) return pendingApproval;
    throw new AppError('extension_missing', `Tab ${sender.tab.id} has no pending approval`);
  }

  /** Removes the host permission of every server but the one at `keptServerUrl`. */
  async function releaseServerAccess(keptServerUrl) {
    const keptOrigins = [...browser.runtime.getManifest().host_permissions];
    if (keptServerUrl) keptOrigins.push(getServerOriginPattern(keptServerUrl));
    const granted = await browser.permissions.getAll();
    const origins = granted.origins.filter((origin) => !keptOrigins.includes(origin));
    if (origins.length > 0) await browser.permissions.remove({ origins });
  }

  /** Resolves to the URL of the approval page, which the sender's tab must open. */
  async function beginApproval({ serverUrl }, sender) {
    await createApi({ serverUrl, httpAdapter }).getAuthOptions();
    await browser.storage.session.set({ pendingApproval: { serverUrl, tabId: sender.tab.id } });
    await browser.scripting.unregisterContentScripts();
    // The dashboard may reach the approval page from its sign-in page without a page load.
    const matches = [getServerOriginPattern(serverUrl)];
    await browser.scripting.registerContentScripts([
      {
        id: 'approval',
        js: ['content.js'],
        matches,
        runAt: 'document_start',
        persistAcrossSessions: false,
      },
    ]);
    return serverUrl + EXTENSION_APPROVAL_PATH;
  }

  async function getApprovalRequest(_payload, sender) {
    await requirePendingApproval(sender);
    const { os } = await browser.runtime.getPlatformInfo();
    return { deviceName: `${browserName} on ${OS_NAMES[os] ?? 'Linux'}` };
  }

  async function completeApproval({ workspaceId, accessToken }, sender) {
    const { serverUrl } = await requirePendingApproval(sender);
    await account.connect({ serverUrl, workspaceId, accessToken });
    await browser.storage.session.remove('pendingApproval');
    await browser.scripting.unregisterContentScripts();
    await releaseServerAccess(serverUrl);
  }

  async function disconnect() {
    await account.disconnect();
    await releaseServerAccess();
  }

  return {
    pageHandlers: { describeConnection: account.describeConnection, beginApproval, disconnect },
    contentScriptHandlers: { getApprovalRequest, completeApproval },
  };
}
