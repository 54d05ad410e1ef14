import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  AppError,
  assertNoAliasLoop,
  canApplyLinkChanges,
  canCreateLink,
  canDeleteLink,
  createDuplicateKeywordError,
  getDefaultTitle,
  getLookupKey,
} from '@hopword/core';
import { sql } from 'drizzle-orm';
import { isUniqueViolation } from '../db/errors.js';
import { links } from '../db/schema/index.js';
import {
  assertPermission,
  createIdInUseError,
  createNotFoundError,
  lockWorkspaceAsMember,
  requireMembership,
} from './access.js';
import { findLink, findLiveLinksByLookupKeys, lockLinkAsMember } from './linkQueries.js';
import { resolveTagIds } from './linkTags.js';
import { adjustLinkCount, insertLinks, writeLinkFields } from './linkWrites.js';

// Unlike now(), this is read after the wait for the workspace's lock.
const CURRENT_TIME = sql`clock_timestamp()`;
// Rises even for two edits within a millisecond, or after the clock was set back.
const NEXT_UPDATED_AT = sql`greatest(${CURRENT_TIME}, ${links.updatedAt} + interval '1 ms')`;

async function assertKeywordAvailable(tx, { workspaceId, keyword }) {
  const candidates = await findLiveLinksByLookupKeys(tx, workspaceId, [getLookupKey(keyword)]);
  const existingLink = candidates.find((link) => link.keyword === keyword);
  if (existingLink) throw createDuplicateKeywordError(existingLink);
}

function assertLinkResolves(tx, link) {
  const loadLinks = (lookupKeys) => findLiveLinksByLookupKeys(tx, link.workspaceId, lookupKeys);
  return assertNoAliasLoop(loadLinks, link);
}

async function addLink(tx, caller, fields) {
  const link = { ...fields, id: fields.id ?? randomUUID(), creatorId: caller.userId };
  await assertKeywordAvailable(tx, link);
  await assertLinkResolves(tx, link);
  const tagIds = await resolveTagIds(tx, link.workspaceId, fields);
  await insertLinks(tx, link.workspaceId, [{ ...link, tagIds }]);
  return link.id;
}

function assertRepeatedRequest({ link, workspace, membership }) {
  if (link.workspaceId !== workspace.id) throw createIdInUseError();
  // Tombstones give every member the ids of deleted links, whose content is not for everyone.
  if (link.deletedAt && link.creatorId !== membership.userId) throw createIdInUseError();
}

export async function createLink(db, caller, fields) {
  try {
    return await db.transaction(async (tx) => {
      const access = await lockWorkspaceAsMember(tx, caller, fields.workspaceId);
      const storedLink = fields.id && (await findLink(tx, fields.id));
      if (storedLink) {
        assertRepeatedRequest({ ...access, link: storedLink });
        return storedLink;
      }
      assertPermission(canCreateLink(access));
      return findLink(tx, await addLink(tx, caller, fields));
    });
  } catch (error) {
    // The workspace's lock does not exclude a concurrent use of the id in another workspace.
    if (isUniqueViolation(error, 'links_pkey')) throw createIdInUseError();
    throw error;
  }
}

export async function getLink(db, caller, linkId) {
  const link = await findLink(db, linkId);
  if (!link || link.deletedAt) throw createNotFoundError();
  await requireMembership(db, caller, link.workspaceId);
  return link;
}

/** Returns the entries of `fields` that differ from `link`, with `newTagNames` as `tagIds`. */
async function resolveChangedFields(tx, link, { newTagNames, ...fields }) {
  if (fields.tagIds || newTagNames) {
    const tagIds = fields.tagIds ?? link.tagIds;
    fields.tagIds = await resolveTagIds(tx, link.workspaceId, { tagIds, newTagNames });
  }
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isDeepStrictEqual(value, link[name])),
  );
}

function assertNotStale(link, expectedUpdatedAt) {
  if (!expectedUpdatedAt || Date.parse(expectedUpdatedAt) === Date.parse(link.updatedAt)) return;
  const message = `updatedAt is ${link.updatedAt}, received ${expectedUpdatedAt}`;
  throw new AppError('stale_update', message);
}

function addAlias(tx, caller, { workspaceId, keyword }, targetKeyword) {
  const url = `http://go/${targetKeyword}`;
  return addLink(tx, caller, { workspaceId, keyword, url, title: getDefaultTitle(url) });
}

export function updateLink(db, caller, linkId, changes) {
  const { updatedAt, keepAlias, ...fields } = changes;
  return db.transaction(async (tx) => {
    const access = await lockLinkAsMember(tx, caller, linkId);
    const { link } = access;
    if (link.deletedAt) throw createNotFoundError();
    assertPermission(canApplyLinkChanges({ ...access, changes }));

    const changedFields = await resolveChangedFields(tx, link, fields);
    if (Object.keys(changedFields).length === 0) return link;
    assertNotStale(link, updatedAt);

    const { keyword, url, urlTemplate } = changedFields;
    const editedLink = { ...link, ...changedFields };
    if (keyword) await assertKeywordAvailable(tx, editedLink);
    if (keyword || url || urlTemplate) await assertLinkResolves(tx, editedLink);
    await writeLinkFields(tx, link, { ...changedFields, updatedAt: NEXT_UPDATED_AT });
    if (keyword && keepAlias) await addAlias(tx, caller, link, keyword);
    return findLink(tx, link.id);
  });
}

async function lockDeletableLink(tx, caller, linkId) {
  const access = await lockLinkAsMember(tx, caller, linkId);
  assertPermission(canDeleteLink(access));
  return access.link;
}

export function deleteLink(db, caller, linkId) {
  return db.transaction(async (tx) => {
    const link = await lockDeletableLink(tx, caller, linkId);
    if (link.deletedAt) return;
    await adjustLinkCount(tx, link.workspaceId, -1);
    await writeLinkFields(tx, link, { deletedAt: CURRENT_TIME });
  });
}

export function restoreLink(db, caller, linkId) {
  return db.transaction(async (tx) => {
    const link = await lockDeletableLink(tx, caller, linkId);
    if (!link.deletedAt) return link;
    await assertKeywordAvailable(tx, link);
    await assertLinkResolves(tx, link);
    await adjustLinkCount(tx, link.workspaceId, 1);
    await writeLinkFields(tx, link, { deletedAt: null });
    return findLink(tx, link.id);
  });
}
