import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import {
  createTestSession,
  createTestUser,
  createTestWorkspace,
  getEmailedCode,
  startTestServer,
  subscribeToEvents,
} from '../../../test/helpers/index.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

let user;
let workspace;
let tablet;
let tabletSocket;
beforeEach(async () => {
  user = await createTestUser(server, { password: 'correct horse' });
  workspace = await createTestWorkspace(server, user);
  tablet = await createTestSession(server, user);
  tabletSocket = await subscribeToEvents(server, tablet, workspace);
});

it("closes a revoked session's socket", async () => {
  await server.request('DELETE', `/me/sessions/${tablet.sessionId}`, { as: user });

  expect(await tabletSocket.waitForClose()).toBe(4401);
});

it("closes another device's socket at a password change", async () => {
  const body = { currentPassword: user.password, newPassword: 'battery staple' };

  await server.request('POST', '/me/password', { as: user, body });

  expect(await tabletSocket.waitForClose()).toBe(4401);
});

it("closes another device's socket at a password reset", async () => {
  const { email } = user;
  await server.request('POST', '/auth/password-reset', { body: { email } });
  const body = { email, code: getEmailedCode(server, email), password: 'battery staple' };

  await server.request('POST', '/auth/password-reset/confirm', { body });

  expect(await tabletSocket.waitForClose()).toBe(4401);
});

it("closes an extension's socket when its phone signs out", async () => {
  const path = `/workspaces/${workspace.id}/extension-tokens`;
  const { body: extension } = await server.request('POST', path, { as: user });
  const extensionSocket = await subscribeToEvents(server, extension, workspace);

  await server.request('POST', '/auth/logout', { as: user });

  expect(await extensionSocket.waitForClose()).toBe(4401);
});
