import { createCoalescedTask, rethrowUnexpectedError } from '@hopword/client';
import { getActiveWorkspace } from './getActiveWorkspace';

const DEVICE_NAME = 'iPhone share sheet and Safari';

/**
 * Returns `updateCredentials()`, which leaves in the shared keychain a scoped token for the active
 * workspace, or nothing. After a failed request, the next call asks again.
 */
export function createCredentialsWriter({ client, extensionKeychain }) {
  async function issueCredentials({ api, scope }) {
    const body = { deviceName: DEVICE_NAME };
    const { id, accessToken } = await api.createExtensionToken(scope.workspaceId, body);
    await extensionKeychain.saveCredentials({ id, accessToken, ...scope });
  }

  return createCoalescedTask(async () => {
    const stored = await extensionKeychain.loadCredentials();
    const active = getActiveWorkspace(client);
    if (stored) {
      const { serverUrl, userId, workspaceId } = active?.scope ?? {};
      const isSameUser = stored.serverUrl === serverUrl && stored.userId === userId;
      if (isSameUser && stored.workspaceId === workspaceId) return;
      await extensionKeychain.clearCredentials();
      // The server ends the token by itself when the session or the membership ends.
      if (isSameUser) active.api.revokeSession(stored.id).catch(rethrowUnexpectedError);
    }
    if (active && !client.sessionStore.getState().isOffline) {
      await issueCredentials(active).catch(rethrowUnexpectedError);
    }
  });
}
