// Tags and classifications follow the same rules, so each write takes its `table`.
import { isDeepStrictEqual } from 'node:util';
import { compareNames, createValidationError } from '@hopword/core';
import { and, eq, inArray } from 'drizzle-orm';
import { classifications, links, linkTags, tags, workspaces } from '../db/schema/index.js';
import { readSnapshot } from '../db/readSnapshot.js';
import {
  createIdInUseError,
  createNotFoundError,
  lockWorkspaceAsAdmin,
  parseId,
  requireMembership,
} from './access.js';
import { advanceRevision, restampLinks } from './revisions.js';

export function buildNameColumns(name) {
  return { name, lowercaseName: name.toLowerCase() };
}

/** Makes clients pull the workspace's tags and classifications. */
export async function advanceTagRevision(tx, workspaceId) {
  const tagRevision = await advanceRevision(tx, workspaceId);
  await tx.update(workspaces).set({ tagRevision }).where(eq(workspaces.id, workspaceId));
}

function serializeRow({ lowercaseName, ...fields }) {
  return fields;
}

async function listRows(db, table, workspaceId) {
  const rows = await db
    .select()
    .from(table)
    .where(eq(table.workspaceId, workspaceId))
    .orderBy(table.lowercaseName);
  return rows.map(serializeRow).sort(compareNames);
}

/** Returns `{ tags, classifications }`, each in name order. It checks no access. */
export async function readTagLists(db, workspaceId) {
  return {
    tags: await listRows(db, tags, workspaceId),
    classifications: await listRows(db, classifications, workspaceId),
  };
}

export function listTags(db, caller, workspaceId) {
  return readSnapshot(db, async (tx) => {
    const { workspace } = await requireMembership(tx, caller, workspaceId);
    return readTagLists(tx, workspace.id);
  });
}

async function findRow(tx, table, id) {
  const [row] = await tx
    .select()
    .from(table)
    .where(eq(table.id, parseId(id)));
  return row;
}

async function requireRow(tx, table, id) {
  const row = await findRow(tx, table, id);
  if (!row) throw createNotFoundError();
  return row;
}

async function lockRowAsAdmin(tx, caller, table, id) {
  const { workspaceId } = await requireRow(tx, table, id);
  await lockWorkspaceAsAdmin(tx, caller, workspaceId);
  // The row can change during the wait for the lock.
  return requireRow(tx, table, id);
}

async function assertValidRow(tx, table, { id, workspaceId, lowercaseName, classificationId }) {
  const [rowWithName] = await tx
    .select()
    .from(table)
    .where(and(eq(table.workspaceId, workspaceId), eq(table.lowercaseName, lowercaseName)));
  if (rowWithName && rowWithName.id !== id) {
    throw createValidationError({ name: `${rowWithName.name} already exists` });
  }
  if (!classificationId) return;
  const classification = await findRow(tx, classifications, classificationId);
  if (classification?.workspaceId !== workspaceId) {
    throw createValidationError({ classificationId: 'This classification no longer exists' });
  }
}

function createRow(db, caller, table, fields) {
  return db.transaction(async (tx) => {
    const { workspace } = await lockWorkspaceAsAdmin(tx, caller, fields.workspaceId);
    const storedRow = fields.id && (await findRow(tx, table, fields.id));
    if (storedRow?.workspaceId === workspace.id) return serializeRow(storedRow);

    const values = { ...fields, ...buildNameColumns(fields.name) };
    await assertValidRow(tx, table, values);
    const [row] = await tx.insert(table).values(values).onConflictDoNothing().returning();
    if (!row) throw createIdInUseError();
    await advanceTagRevision(tx, workspace.id);
    return serializeRow(row);
  });
}

function updateRow(db, caller, table, id, changes) {
  return db.transaction(async (tx) => {
    const storedRow = await lockRowAsAdmin(tx, caller, table, id);
    const row = { ...storedRow, ...changes, ...buildNameColumns(changes.name ?? storedRow.name) };
    if (isDeepStrictEqual(row, storedRow)) return serializeRow(row);
    await assertValidRow(tx, table, row);
    await tx.update(table).set(row).where(eq(table.id, row.id));
    await advanceTagRevision(tx, row.workspaceId);
    return serializeRow(row);
  });
}

export function createTag(db, caller, fields) {
  return createRow(db, caller, tags, fields);
}

export function updateTag(db, caller, tagId, changes) {
  return updateRow(db, caller, tags, tagId, changes);
}

export function deleteTag(db, caller, tagId) {
  return db.transaction(async (tx) => {
    const { id, workspaceId } = await lockRowAsAdmin(tx, caller, tags, tagId);
    await advanceTagRevision(tx, workspaceId);
    const taggedLinkIds = tx
      .select({ id: linkTags.linkId })
      .from(linkTags)
      .where(eq(linkTags.tagId, id));
    await restampLinks(tx, inArray(links.id, taggedLinkIds));
    await tx.delete(tags).where(eq(tags.id, id));
  });
}

export function createClassification(db, caller, fields) {
  return createRow(db, caller, classifications, fields);
}

export function updateClassification(db, caller, classificationId, changes) {
  return updateRow(db, caller, classifications, classificationId, changes);
}

export function deleteClassification(db, caller, classificationId) {
  return db.transaction(async (tx) => {
    const { id, workspaceId } = await lockRowAsAdmin(tx, caller, classifications, classificationId);
    await advanceTagRevision(tx, workspaceId);
    await tx.delete(classifications).where(eq(classifications.id, id));
  });
}
