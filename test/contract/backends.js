import { createApi } from '@hopword/client';
import { afterAll, beforeAll, describe } from 'vitest';
import WebSocket from 'ws';
import { createFakeApi, TEST_PASSWORD } from '../fakeApi/index.js';
import { generateEmail, getEmailedCode, startTestServer } from '../helpers/index.js';

function startFakeBackend() {
  const { httpAdapter, createSocket, emailedCodes } = createFakeApi();
  return {
    serverUrl: 'https://go.example.test',
    httpAdapter,
    createSocket,
    getCode: (email) => emailedCodes.get(email),
  };
}

async function startRealBackend() {
  const server = await startTestServer();
  return {
    serverUrl: server.url,
    httpAdapter: 'fetch',
    createSocket: (url) => new WebSocket(url),
    getCode: (email) => getEmailedCode(server, email),
    close: server.close,
  };
}

/** Defines the same tests for the fake API and for the real server. */
export function describeBackends(defineTests) {
  describe.each([
    ['the fake API', startFakeBackend],
    ['the real server', startRealBackend],
  ])('%s', (_name, startBackend) => {
    const backend = {};
    beforeAll(async () => {
      Object.assign(backend, await startBackend());
    });
    afterAll(() => backend.close?.());
    defineTests(backend);
  });
}

export function createAnonymousApi({ serverUrl, httpAdapter }) {
  return createApi({ serverUrl, httpAdapter });
}

/** Returns the API of a new user, with that `user` and their `tokens`. */
export async function registerUser(backend) {
  const api = createAnonymousApi(backend);
  const email = generateEmail();
  await api.requestRegistration({ email });
  const registration = {
    email,
    code: backend.getCode(email),
    password: TEST_PASSWORD,
    displayName: 'Ada',
  };
  const { user, ...tokens } = await api.confirmRegistration(registration);
  api.setTokens(tokens);
  return { ...api, user, tokens };
}

export async function createWorkspaceWithLink(backend) {
  const admin = await registerUser(backend);
  const workspace = await admin.createWorkspace({ name: 'Ops' });
  const workspaceId = workspace.id;
  const link = await admin.createLink({ workspaceId, keyword: 'wiki', url: 'docs.example.test' });

  async function addMember() {
    const member = await registerUser(backend);
    const { memberships } = await admin.inviteMembers(workspaceId, { emails: [member.user.email] });
    return { ...member, membership: await member.acceptInvitation(memberships[0].id) };
  }

  return { admin, workspace, workspaceId, link, addMember };
}
