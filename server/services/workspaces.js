import { randomBytes, randomUUID } from 'node:crypto';
import { foldText } from '@hopword/core';
import { and, eq, sql } from 'drizzle-orm';
import { memberships, workspaces } from '../db/schema/index.js';
import { createIdInUseError, IS_ACTIVE_MEMBERSHIP, lockWorkspaceAsAdmin } from './access.js';
import { advanceRevision } from './revisions.js';
import { lockUser } from './users.js';

const MAX_SLUG_BASE_LENGTH = 32;
const SLUG_SUFFIX_BYTES = 3;

/** The API's Workspace, from the rows that `requireMembership` returns. */
export function serializeWorkspace({ workspace, membership }) {
  return {
    id: workspace.id,
    name: workspace.name,
    slug: workspace.slug,
    ownerId: workspace.ownerId,
    membersCanCreate: workspace.membersCanCreate,
    membersCanEdit: workspace.membersCanEdit,
    membersCanDelete: workspace.membersCanDelete,
    createdAt: workspace.createdAt,
    role: membership.role,
    membershipId: membership.id,
  };
}

export async function listWorkspaces(db, caller) {
  const rows = await db
    .select({ workspace: workspaces, membership: memberships })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .where(and(eq(memberships.userId, caller.userId), IS_ACTIVE_MEMBERSHIP))
    .orderBy(sql`lower(${workspaces.name})`, workspaces.createdAt);
  return rows.map(serializeWorkspace);
}

function buildSlug(name) {
  const words = foldText(name)
    .slice(0, MAX_SLUG_BASE_LENGTH)
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? 'team';
}

/** Adds a random suffix to a slug that is in use. Returns null when `values.id` exists. */
async function insertWorkspace(tx, values, slug = buildSlug(values.name)) {
  const [workspace] = await tx
    .insert(workspaces)
    .values({ ...values, slug })
    .onConflictDoNothing()
    .returning();
  if (workspace) return workspace;
  if ((await tx.$count(workspaces, eq(workspaces.id, values.id))) > 0) return null;
  const suffix = randomBytes(SLUG_SUFFIX_BYTES).toString('hex');
  return insertWorkspace(tx, values, `${buildSlug(values.name)}-${suffix}`);
}

async function getRepeatedWorkspace(tx, caller, workspaceId) {
  const workspace = (await listWorkspaces(tx, caller)).find(({ id }) => id === workspaceId);
  if (!workspace) throw createIdInUseError();
  return workspace;
}

export function createWorkspace(db, caller, { id = randomUUID(), ...fields }) {
  return db.transaction(async (tx) => {
    const owner = await lockUser(tx, caller.userId);
    const workspace = await insertWorkspace(tx, { ...fields, id, ownerId: owner.id });
    if (!workspace) return getRepeatedWorkspace(tx, caller, id);
    const [membership] = await tx
      .insert(memberships)
      .values({
        workspaceId: id,
        userId: owner.id,
        email: owner.email,
        role: 'admin',
        status: 'active',
      })
      .returning();
    return serializeWorkspace({ workspace, membership });
  });
}

/** Applies `changes` under a new revision, so that clients pull them. Returns the row. */
export async function saveWorkspaceSettings(tx, workspaceId, changes) {
  const settingsRevision = await advanceRevision(tx, workspaceId);
  const [workspace] = await tx
    .update(workspaces)
    .set({ ...changes, settingsRevision })
    .where(eq(workspaces.id, workspaceId))
    .returning();
  return workspace;
}

export function updateWorkspace(db, caller, workspaceId, changes) {
  return db.transaction(async (tx) => {
    const { membership } = await lockWorkspaceAsAdmin(tx, caller, workspaceId);
    const workspace = await saveWorkspaceSettings(tx, membership.workspaceId, changes);
    return serializeWorkspace({ workspace, membership });
  });
}
