// One row for each route: `[route, expected outcome for each caller, options]`. Path parameters come
// from the scenario's field of the same name. `options(scenario)` returns the rest of a valid request
// (`path`, `query`, `body`), and `getOutcome(response)` where the status does not tell the outcome.
// The property tests vary every field of `query` and `body`, so list the optional ones too.
import { randomUUID } from 'node:crypto';
import { generateEmail, PHONE_REDIRECT_URI } from '../../../test/helpers/index.js';
import { CALLER_NAMES, PASSWORD } from './scenario.js';

const allowAnyone = (outcome) => Object.fromEntries(CALLER_NAMES.map((name) => [name, outcome]));
const allowUsers = (status) => ({
  ...allowAnyone(status),
  anonymous: 401,
  extension: 403,
  foreignExtension: 403,
});
const allowMembers = (status) => ({ ...allowUsers(404), member: status, admin: status });
const allowMembersAndExtension = (status) => ({
  ...allowMembers(status),
  extension: status,
  foreignExtension: 404,
});
const allowAdmins = (status) => ({ ...allowMembers(status), member: 403 });

const withBody = (buildBody) => (scenario) => ({ body: buildBody(scenario) });
const withCursor = (name) => () => ({ query: { [name]: undefined } });

// No caller's session substitutes for the credentials that these bodies get wrong.
const withSignIn = (fields) =>
  withBody(() => ({
    email: generateEmail(),
    sessionType: 'token',
    deviceName: 'Phone',
    ...fields,
  }));
const WRONG_CODE = { code: '00000000', password: PASSWORD };

const ACCOUNT_ROWS = [
  ['GET /', allowAnyone(302)],
  [
    'GET /app{/*page}',
    allowAnyone('no-cache'),
    () => ({ path: '/app/tags', getOutcome: ({ headers }) => headers.get('Cache-Control') }),
  ],
  ['GET /health', allowAnyone(200)],
  ['GET /auth/options', allowAnyone(200)],
  ['POST /auth/register', allowAnyone(202), withBody(() => ({ email: generateEmail() }))],
  [
    'POST /auth/register/confirm',
    allowAnyone(400),
    withSignIn({ ...WRONG_CODE, displayName: 'Bo' }),
  ],
  ['POST /auth/login', allowAnyone(401), withSignIn({ password: PASSWORD })],
  ['POST /auth/refresh', allowAnyone(401), withBody(() => ({ refreshToken: 'unknown' }))],
  ['POST /auth/logout', { ...allowAnyone(204), anonymous: 401 }],
  ['POST /auth/password-reset', allowAnyone(202), withBody(() => ({ email: generateEmail() }))],
  ['POST /auth/password-reset/confirm', allowAnyone(400), withSignIn(WRONG_CODE)],
  [
    'GET /auth/sso/start',
    allowAnyone(302),
    () => ({ query: { redirectUri: PHONE_REDIRECT_URI, codeChallenge: 'a'.repeat(43) } }),
  ],
  ['GET /auth/sso/callback', allowAnyone(302), () => ({ query: { code: 'a', state: 'b' } })],
  ['POST /auth/sso/redeem', allowAnyone(400), withSignIn({ code: 'a', codeVerifier: 'b' })],
  [
    'POST /auth/sso/confirm',
    allowAnyone(400),
    withSignIn({ code: '00000000', verificationToken: 'a' }),
  ],
  ['GET /me', { ...allowAnyone(200), anonymous: 401 }],
  ['PATCH /me', allowUsers(200), withBody(() => ({ displayName: 'Bo' }))],
  ['DELETE /me', { ...allowUsers(204), admin: 409 }],
  [
    'POST /me/password',
    { ...allowUsers(400), admin: 204 },
    withBody(() => ({ currentPassword: PASSWORD, newPassword: PASSWORD })),
  ],
  ['GET /me/sessions', allowUsers(200)],
  ['DELETE /me/sessions/:sessionId', { ...allowUsers(404), admin: 204 }],
  ['PUT /me/workspace', allowMembers(204), withBody(({ workspaceId }) => ({ workspaceId }))],
];

const WORKSPACE_ROWS = [
  ['GET /workspaces', allowUsers(200)],
  ['POST /workspaces', allowUsers(201), withBody(() => ({ id: randomUUID(), name: 'Sales' }))],
  [
    'PATCH /workspaces/:workspaceId',
    allowAdmins(200),
    withBody(() => ({ name: 'Sales', membersCanEdit: false })),
  ],
  [
    'POST /workspaces/:workspaceId/extension-tokens',
    allowMembers(201),
    withBody(() => ({ deviceName: 'Safari' })),
  ],
  ['GET /workspaces/:workspaceId/memberships', allowAdmins(200)],
  [
    'POST /workspaces/:workspaceId/memberships',
    allowAdmins(201),
    withBody(() => ({ email: generateEmail(), role: 'admin' })),
  ],
  [
    'POST /workspaces/:workspaceId/invitations',
    allowAdmins(200),
    withBody(() => ({ emails: [generateEmail()], role: 'admin' })),
  ],
  [
    'POST /memberships/:membershipId/resend',
    allowAdmins(200),
    ({ invitationId }) => ({ path: `/memberships/${invitationId}/resend` }),
  ],
  [
    'POST /memberships/:membershipId/accept',
    { ...allowUsers(404), pending: 200 },
    ({ invitationId }) => ({ path: `/memberships/${invitationId}/accept` }),
  ],
  ['PATCH /memberships/:membershipId', allowAdmins(200), withBody(() => ({ role: 'admin' }))],
  ['DELETE /memberships/:membershipId', allowAdmins(204)],
];

function buildLinkFields({ tagId }) {
  return {
    keyword: randomUUID(),
    url: 'https://jira.example.test',
    urlTemplate: 'https://jira.example.test/browse/{*}',
    title: 'Jira',
    description: 'Issues',
    tagIds: [tagId],
    newTagNames: ['Tools'],
  };
}

const withNewName = withBody(({ workspaceId, classificationId }) => ({
  id: randomUUID(),
  name: randomUUID(),
  workspaceId,
  classificationId,
}));

const LIBRARY_ROWS = [
  ['GET /workspaces/:workspaceId/links', allowMembersAndExtension(200), withCursor('since')],
  ['GET /workspaces/:workspaceId/trash', allowMembers(200), withCursor('cursor')],
  ['GET /workspaces/:workspaceId/recent-visits', allowMembersAndExtension(200)],
  ['GET /workspaces/:workspaceId/use-counts', allowMembersAndExtension(200), withCursor('since')],
  ['GET /workspaces/:workspaceId/tags', allowMembersAndExtension(200)],
  [
    'POST /links',
    allowMembersAndExtension(201),
    withBody((scenario) => ({
      ...buildLinkFields(scenario),
      id: randomUUID(),
      workspaceId: scenario.workspaceId,
    })),
  ],
  ['GET /links/:linkId', allowMembersAndExtension(200)],
  [
    'PATCH /links/:linkId',
    allowAdmins(200),
    withBody((scenario) => ({
      ...buildLinkFields(scenario),
      updatedAt: scenario.updatedAt,
      keepAlias: true,
      pinned: undefined,
      locked: undefined,
    })),
  ],
  ['DELETE /links/:linkId', allowAdmins(204)],
  [
    'POST /links/:linkId/restore',
    allowAdmins(200),
    ({ deletedLinkId }) => ({ path: `/links/${deletedLinkId}/restore` }),
  ],
  ['PUT /links/:linkId/favorite', allowMembers(204)],
  ['DELETE /links/:linkId/favorite', allowMembers(204)],
  [
    'POST /links/:linkId/visits',
    allowMembersAndExtension(204),
    withBody(() => ({ id: randomUUID(), visitedAt: new Date().toISOString(), source: 'app' })),
  ],
  ['POST /tags', allowAdmins(201), withNewName],
  ['PATCH /tags/:tagId', allowAdmins(200), withNewName],
  ['DELETE /tags/:tagId', allowAdmins(204)],
  ['POST /classifications', allowAdmins(201), withNewName],
  ['PATCH /classifications/:classificationId', allowAdmins(200), withNewName],
  ['DELETE /classifications/:classificationId', allowAdmins(204)],
  [
    'POST /workspaces/:workspaceId/import',
    allowAdmins(200),
    () => ({
      query: { format: 'csv', dryRun: undefined, dateOrder: undefined },
      body: Buffer.from('keyword,url\njira,jira.example.test'),
    }),
  ],
  ['GET /workspaces/:workspaceId/export', allowAdmins(200), () => ({ query: { format: 'csv' } })],
];

const REDIRECT_ROWS = [
  [
    `GET ${/^\/(?:go|w\/[^/]+)(?:\/|$)/}`,
    { ...allowMembersAndExtension('https://docs.example.test'), anonymous: '/app/sign-in' },
    ({ slug }) => ({
      path: `/w/${slug}/wiki`,
      getOutcome: ({ status, headers }) => headers.get('Location')?.split('?')[0] ?? status,
    }),
  ],
  ['GET /opensearch.xml', allowAnyone(200)],
  ['GET /search', allowAnyone(302), () => ({ query: { q: 'wiki' } })],
  [
    'GET /search/suggestions',
    { ...allowAnyone([]), member: ['wiki'], admin: ['wiki'], extension: ['wiki'] },
    () => ({ query: { q: 'wiki' }, getOutcome: ({ body }) => body[1] }),
  ],
];

export const ROUTE_TABLE = [...ACCOUNT_ROWS, ...WORKSPACE_ROWS, ...LIBRARY_ROWS, ...REDIRECT_ROWS];
