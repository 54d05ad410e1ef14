const IMPORT_TIMEOUT_MS = 300_000;
const MAIL_TIMEOUT_MS = 60_000;

// The retry of a deletion that timed out finds nothing left to delete.
function ignoreNotFound(error) {
  if (error.code !== 'not_found') throw error;
}

/** One function for each route in docs/api.md that a front end calls. */
export function createEndpoints(serverUrl, sendRequest) {
  const get = (url, params) => sendRequest({ method: 'GET', url, params });
  const send = (method, url, data, options) => sendRequest({ method, url, data, ...options });
  const sendDeletion = (url) => send('DELETE', url).catch(ignoreNotFound);
  const sendMail = (url, data) => send('POST', url, data, { timeoutMs: MAIL_TIMEOUT_MS });

  return {
    getAuthOptions: () => get('/auth/options'),
    requestRegistration: (body) => send('POST', '/auth/register', body),
    confirmRegistration: (body) => send('POST', '/auth/register/confirm', body),
    signIn: (body) => send('POST', '/auth/login', body),
    signOut: () => send('POST', '/auth/logout'),
    requestPasswordReset: (body) => send('POST', '/auth/password-reset', body),
    confirmPasswordReset: (body) => send('POST', '/auth/password-reset/confirm', body),
    getSsoUrl: (parameters) => `${serverUrl}/auth/sso/start?${new URLSearchParams(parameters)}`,
    redeemSsoCode: (body) => send('POST', '/auth/sso/redeem', body),
    confirmSsoEmail: (body) => send('POST', '/auth/sso/confirm', body),

    getProfile: () => get('/me'),
    updateProfile: (body) => send('PATCH', '/me', body),
    changePassword: (body) => send('POST', '/me/password', body),
    deleteAccount: () => send('DELETE', '/me'),
    listSessions: () => get('/me/sessions'),
    revokeSession: (id) => sendDeletion(`/me/sessions/${id}`),
    selectRedirectWorkspace: (workspaceId) => send('PUT', '/me/workspace', { workspaceId }),
    createExtensionToken: (id, body) => send('POST', `/workspaces/${id}/extension-tokens`, body),

    listWorkspaces: () => get('/workspaces'),
    createWorkspace: (body) => send('POST', '/workspaces', body),
    updateWorkspace: (id, body) => send('PATCH', `/workspaces/${id}`, body),
    listMemberships: (id) => get(`/workspaces/${id}/memberships`),
    inviteMembers: (id, body) => sendMail(`/workspaces/${id}/invitations`, body),
    resendInvitation: (id) => sendMail(`/memberships/${id}/resend`),
    acceptInvitation: (id) => send('POST', `/memberships/${id}/accept`),
    updateMembership: (id, body) => send('PATCH', `/memberships/${id}`, body),
    deleteMembership: (id) => sendDeletion(`/memberships/${id}`),

    pullChanges: (id, since) => get(`/workspaces/${id}/links`, { since }),
    getEventsUrl: (id) => `${serverUrl.replace(/^http/, 'ws')}/workspaces/${id}/events`,
    listRecentVisits: (id) => get(`/workspaces/${id}/recent-visits`),
    getUseCounts: (id, since) => get(`/workspaces/${id}/use-counts`, { since }),
    listTrash: (id, cursor) => get(`/workspaces/${id}/trash`, { cursor }),
    getLink: (id) => get(`/links/${id}`),
    createLink: (body) => send('POST', '/links', body),
    updateLink: (id, body) => send('PATCH', `/links/${id}`, body),
    deleteLink: (id) => send('DELETE', `/links/${id}`),
    restoreLink: (id) => send('POST', `/links/${id}/restore`),
    setFavorite: (id, isFavorite) => send(isFavorite ? 'PUT' : 'DELETE', `/links/${id}/favorite`),
    recordVisit: (id, body) => send('POST', `/links/${id}/visits`, body),

    createTag: (body) => send('POST', '/tags', body),
    updateTag: (id, body) => send('PATCH', `/tags/${id}`, body),
    deleteTag: (id) => sendDeletion(`/tags/${id}`),
    createClassification: (body) => send('POST', '/classifications', body),
    updateClassification: (id, body) => send('PATCH', `/classifications/${id}`, body),
    deleteClassification: (id) => sendDeletion(`/classifications/${id}`),

    importLinks: (id, file, { onUploadProgress, ...params }) =>
      send('POST', `/workspaces/${id}/import`, file, {
        params,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeoutMs: IMPORT_TIMEOUT_MS,
        onUploadProgress,
      }),
    getExportUrl: (id, format) => `${serverUrl}/workspaces/${id}/export?format=${format}`,
  };
}
