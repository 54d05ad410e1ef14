import { splitOnce } from '@hopword/core';
import {
  addTestMember,
  createTestClassification,
  createTestExtensionToken,
  createTestLink,
  createTestSession,
  createTestTag,
  createTestUser,
  createTestWorkspace,
  deleteTestLink,
  requestSuccessfully,
} from '../../../test/helpers/index.js';

/** The admin's password. The other callers have none. */
export const PASSWORD = 'correct horse';

/** From the least to the most access, so that a permitted deletion comes after every refusal. */
export const CALLER_NAMES = [
  'anonymous',
  'outsider',
  'removed',
  'foreignExtension',
  'pending',
  'extension',
  'member',
  'admin',
];

// The outsider, the pending and the removed caller all hold the admin role, which must not count.
async function createCallers(server, workspace, admin) {
  const outsider = await createTestUser(server);
  const otherWorkspace = await createTestWorkspace(server, outsider);
  await addTestMember(server, otherWorkspace, { user: admin, role: 'admin' });
  return {
    anonymous: undefined,
    outsider,
    removed: await addTestMember(server, workspace, { role: 'admin', status: 'removed' }),
    pending: await addTestMember(server, workspace, { role: 'admin', status: 'pending' }),
    foreignExtension: await createTestExtensionToken(server, admin, otherWorkspace),
    extension: await createTestExtensionToken(server, admin, workspace),
    member: await addTestMember(server, workspace),
    admin,
  };
}

/** Creates a workspace with one of everything, all made by its admin, and one of each caller. */
export async function createScenario(server) {
  const admin = await createTestUser(server, { password: PASSWORD });
  const workspace = await createTestWorkspace(server, admin);
  const callers = await createCallers(server, workspace, admin);
  const body = { workspaceId: workspace.id };
  await requestSuccessfully(server, 'PUT', '/me/workspace', { as: admin, body });
  const link = await createTestLink(server, admin, workspace, { keyword: 'wiki' });
  const deletedLink = await createTestLink(server, admin, workspace);
  await deleteTestLink(server, admin, deletedLink);

  return {
    callers,
    workspaceId: workspace.id,
    slug: workspace.slug,
    membershipId: (await addTestMember(server, workspace)).membershipId,
    invitationId: callers.pending.membershipId,
    sessionId: (await createTestSession(server, admin)).sessionId,
    linkId: link.id,
    updatedAt: link.updatedAt,
    deletedLinkId: deletedLink.id,
    tagId: (await createTestTag(server, admin, workspace)).id,
    classificationId: (await createTestClassification(server, admin, workspace)).id,
  };
}

/** Returns `{ method, path, query, body, getOutcome }` for a row of the route table. */
export function buildRequest(route, buildOptions, scenario) {
  const [method, pattern] = splitOnce(route, ' ');
  return {
    method,
    path: pattern.replace(/:(\w+)/g, (_match, name) => scenario[name]),
    query: {},
    getOutcome: ({ status }) => status,
    ...buildOptions?.(scenario),
  };
}

/** An array in `query` repeats its parameter, and undefined omits it. */
export function sendBuiltRequest(server, caller, { method, path, query, body, headers }) {
  const parameters = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, item]));
  const queryString = parameters.length > 0 ? `?${new URLSearchParams(parameters)}` : '';
  return server.request(method, path + queryString, { as: caller, body, headers });
}
