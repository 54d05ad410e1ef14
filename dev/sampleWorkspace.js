import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createApi } from '@hopword/client';
import { users } from '../server/db/schema/index.js';
import { hashPassword } from '../server/services/passwords.js';

const PASSWORD = 'hopword-dev';
export const ADMIN_LOGIN = {
  email: 'admin@example.test',
  displayName: 'Maya Okafor',
  password: PASSWORD,
};
export const MEMBER_LOGIN = {
  email: 'member@example.test',
  displayName: 'Jonas Lindqvist',
  password: PASSWORD,
};

const TAGS_BY_CLASSIFICATION = {
  Department: ['Design', 'Engineering', 'Finance', 'IT', 'People', 'Product', 'Sales'],
  Project: ['Atlas', 'Mobile app'],
  Topic: ['Analytics', 'Docs', 'Onboarding', 'Operations', 'Security'],
};
const PINNED_KEYWORDS = ['wiki', 'oncall'];
const LOCKED_KEYWORDS = ['wiki', 'hr/benefits', 'security', 'payroll'];
const FAVORITE_KEYWORDS = ['roadmap', 'onboarding', 'design', 'lunch', 'atlas'];
const VISITED_KEYWORDS = ['standup', 'roadmap', 'expenses', 'ci', 'wiki'];
const HOUR_MS = 3_600_000;

/** Returns an API client that is signed in with `email` and `password`. */
export async function signInToApi(serverUrl, { email, password }) {
  const api = createApi({ serverUrl, httpAdapter: 'fetch' });
  api.setTokens(await api.signIn({ email, password, deviceName: 'Sample data' }));
  return api;
}

/** Returns whether the user was new. */
export async function insertLogin(db, { email, displayName, password }) {
  const user = { email, displayName, passwordHash: await hashPassword(password) };
  const insertedRows = await db.insert(users).values(user).onConflictDoNothing().returning();
  return insertedRows.length > 0;
}

async function classifyTags(api, workspaceId, tags) {
  for (const [name, tagNames] of Object.entries(TAGS_BY_CLASSIFICATION)) {
    const { id: classificationId } = await api.createClassification({ workspaceId, name });
    for (const tag of tags.filter((other) => tagNames.includes(other.name))) {
      await api.updateTag(tag.id, { classificationId });
    }
  }
}

async function markLinks(api, links) {
  const getId = (keyword) => links.find((link) => link.keyword === keyword).id;
  for (const keyword of PINNED_KEYWORDS) await api.updateLink(getId(keyword), { pinned: true });
  for (const keyword of LOCKED_KEYWORDS) await api.updateLink(getId(keyword), { locked: true });
  for (const keyword of FAVORITE_KEYWORDS) await api.setFavorite(getId(keyword), true);
  for (const [index, keyword] of VISITED_KEYWORDS.entries()) {
    const visitedAt = new Date(Date.now() - (index + 1) * HOUR_MS).toISOString();
    await api.recordVisit(getId(keyword), { id: randomUUID(), visitedAt, source: 'app' });
  }
}

/** Creates the test logins and their workspace, unless the logins exist. */
export async function seedSampleWorkspace({ db, serverUrl }) {
  if (!(await insertLogin(db, ADMIN_LOGIN))) return;
  await insertLogin(db, MEMBER_LOGIN);
  const adminApi = await signInToApi(serverUrl, ADMIN_LOGIN);
  const memberApi = await signInToApi(serverUrl, MEMBER_LOGIN);

  const workspace = await adminApi.createWorkspace({ name: 'Acme' });
  const emails = [MEMBER_LOGIN.email, 'noor@example.test'];
  const { memberships } = await adminApi.inviteMembers(workspace.id, { emails, role: 'member' });
  await memberApi.acceptInvitation(
    memberships.find(({ email }) => email === MEMBER_LOGIN.email).id,
  );

  const csvFile = await readFile(new URL('sampleLinks.csv', import.meta.url));
  await adminApi.importLinks(workspace.id, csvFile, { format: 'csv' });
  const { links, tags } = await adminApi.pullChanges(workspace.id);
  await classifyTags(adminApi, workspace.id, tags);
  await markLinks(adminApi, links);
  await Promise.all([adminApi.signOut(), memberApi.signOut()]);
}
