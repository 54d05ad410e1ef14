// Each `server` is anything with `request(method, path, options)`.
import { randomBytes, randomUUID } from 'node:crypto';
import { lockWorkspace } from '../../server/services/access.js';
import { insertLinks } from '../../server/services/linkWrites.js';
import { addTestMember, createTestUser, createTestWorkspace } from './fixtures.js';

/** Returns the response's body, and throws unless its status is 2xx. */
export async function requestSuccessfully(server, method, path, options) {
  const { status, body } = await server.request(method, path, options);
  if (status >= 300) {
    throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Returns `{ workspace, admin, member }`. `workspaceFields` may hold the permissions. */
export async function createTestTeam({ db }, workspaceFields) {
  const admin = await createTestUser({ db }, { displayName: 'Ada Admin' });
  const workspace = await createTestWorkspace({ db }, admin, workspaceFields);
  const member = await addTestMember({ db }, workspace, { displayName: 'Max Member' });
  return { workspace, admin, member };
}

export function createTestLink(server, user, workspace, fields) {
  const keyword = `link${randomBytes(6).toString('hex')}`;
  const body = { workspaceId: workspace.id, keyword, url: 'https://docs.example.test', ...fields };
  return requestSuccessfully(server, 'POST', '/links', { as: user, body });
}

/** `createTestTeam` with the admin's `link`, whose keyword defaults to `wiki`. */
export async function createTestTeamWithLink(server, linkFields) {
  const team = await createTestTeam(server);
  const fields = { keyword: 'wiki', ...linkFields };
  return { ...team, link: await createTestLink(server, team.admin, team.workspace, fields) };
}

export function createTestTag(server, admin, workspace, fields) {
  const body = { workspaceId: workspace.id, name: 'Engineering', ...fields };
  return requestSuccessfully(server, 'POST', '/tags', { as: admin, body });
}

export function createTestClassification(server, admin, workspace, fields) {
  const body = { workspaceId: workspace.id, name: 'Department', ...fields };
  return requestSuccessfully(server, 'POST', '/classifications', { as: admin, body });
}

export function getTestLink(server, user, link) {
  return requestSuccessfully(server, 'GET', `/links/${link.id}`, { as: user });
}

export function deleteTestLink(server, user, link) {
  return requestSuccessfully(server, 'DELETE', `/links/${link.id}`, { as: user });
}

/** Inserts `linkCount` links under one revision, as an import does, and returns them. */
export async function insertTestLinks({ db }, workspace, { linkCount, ...fields }) {
  const newLinks = Array.from({ length: linkCount }, () => {
    const id = randomUUID();
    return { id, keyword: id, url: 'https://docs.example.test', title: 'Docs', ...fields };
  });
  await db.transaction(async (tx) => {
    await lockWorkspace(tx, workspace.id);
    await insertLinks(tx, workspace.id, newLinks);
  });
  return newLinks;
}

/** Returns one page of the workspace's changes after the cursor `since`. */
export function pullPage(server, user, workspace, since) {
  const query = since ? `?since=${since}` : '';
  return requestSuccessfully(server, 'GET', `/workspaces/${workspace.id}/links${query}`, {
    as: user,
  });
}
