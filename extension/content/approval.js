// Runs on the team's server, in Chrome and Firefox, while a connection waits for approval.
import { createApi, serveExtensionCalls } from '@hopword/client';
import { sendMessage } from '../utils/sendMessage.js';

const getApprovalRequest = () => sendMessage('getApprovalRequest');

/** Requests the token here, in the extension's isolated world, so that the page never sees it. */
async function approveConnection({ workspaceId }) {
  const { deviceName } = await getApprovalRequest();
  const api = createApi({ serverUrl: location.origin, httpAdapter: 'xhr' });
  const { id, accessToken } = await api.createExtensionToken(workspaceId, { deviceName });
  try {
    await sendMessage('completeApproval', { workspaceId, accessToken });
  } catch (error) {
    await api.revokeSession(id);
    throw error;
  }
}

serveExtensionCalls(document, { getApprovalRequest, approveConnection });
