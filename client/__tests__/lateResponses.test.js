import { expect, it, vi } from 'vitest';
import { createFakeApi } from '../../test/fakeApi/index.js';
import { createApi, rethrowUnexpectedError } from '../index.js';
import './fakeTimers.js';
import { advanceTime, startTestClient, VISIT_ROUTE } from './startTestClient.js';

/** Runs `action` after the server has read the profile, and before the device has received it. */
async function runDuringProfileRefresh({ server, device }, action) {
  const releaseResponse = server.holdNextResponse('GET /workspaces');
  const refresh = device.account.refreshProfile();
  await advanceTime();
  await action();
  await advanceTime();
  releaseResponse();
  await refresh;
  return device.account.store.getState();
}

it('keeps a saved workspace change when an older profile arrives', async () => {
  const context = await startTestClient();

  const { workspaces } = await runDuringProfileRefresh(context, () =>
    context.device.account.updateWorkspace(context.workspace.id, { membersCanEdit: false }),
  );

  expect(workspaces).toMatchObject([{ membersCanEdit: false }]);
});

it('does not list a lost workspace again when an older profile arrives', async () => {
  const context = await startTestClient({ signedInAs: 'member' });

  const { workspaces } = await runDuringProfileRefresh(context, () =>
    context.sendRemotely('DELETE', `/memberships/${context.member.membershipId}`),
  );

  expect(workspaces).toEqual([]);
});

it('keeps a saved display name when an older profile arrives', async () => {
  const context = await startTestClient();

  const { user } = await runDuringProfileRefresh(context, () =>
    context.device.account.updateProfile({ displayName: 'Ada Lindqvist' }),
  );

  expect(user.displayName).toBe('Ada Lindqvist');
});

it("keeps the next user's session when an account deletion is answered late", async () => {
  const { server, admin, device } = await startTestClient({ signedInAs: 'member' });
  const releaseResponse = server.holdNextResponse('DELETE /me');
  const deletion = device.client.auth.deleteAccount();
  await advanceTime();
  await device.signIn(admin);

  releaseResponse();
  await deletion;

  expect(device.session.status).toBe('signedIn');
});

it("keeps the next user's session when a sign-out finishes late", async () => {
  const { server, member, links, device } = await startTestClient();
  const releaseResponse = server.holdNextResponse(VISIT_ROUTE);
  await device.library.recordVisit(links.wiki.id, 'app');
  const signOut = device.client.auth.signOut();
  await device.signIn(member);

  releaseResponse();
  await signOut;

  expect(device.session.status).toBe('signedIn');
});

it("does not expire a new cookie session on the previous session's 401", async () => {
  const server = createFakeApi();
  const onSessionExpired = vi.fn();
  const api = createApi({ httpAdapter: server.httpAdapter, onSessionExpired });
  const releaseResponse = server.holdNextResponse('GET /me');
  const request = api.getProfile().catch(rethrowUnexpectedError);
  await advanceTime();

  api.setTokens(undefined);
  releaseResponse();
  await request;

  expect(onSessionExpired).not.toHaveBeenCalled();
});

it("does not offer the next user a Retry of the previous user's action", async () => {
  const { server, admin, device } = await startTestClient({ signedInAs: 'member' });
  server.holdNextResponse('DELETE /me');
  device.client.toasts.runAction(device.client.auth.deleteAccount);
  await advanceTime();
  await device.signIn(admin);

  await advanceTime(10_000);

  expect(device.listToasts()).toEqual([]);
});
