/**
 * The workspace that the widget and the extensions act on, with what belongs to it. Returns null
 * while no workspace is open, and while the session has expired.
 */
export function getActiveWorkspace(client) {
  const { status, serverUrl, account } = client.sessionStore.getState();
  if (status !== 'signedIn') return null;
  const { user, workspaces, library } = account.store.getState();
  const workspace = workspaces.find(({ id }) => id === library?.workspaceId);
  if (!workspace) return null;
  const scope = { serverUrl, workspaceId: workspace.id, userId: user.id };
  return { scope, api: account.api, workspace, library };
}
