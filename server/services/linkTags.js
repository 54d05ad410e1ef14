import { randomUUID } from 'node:crypto';
import { createValidationError, MAX_TAGS_PER_LINK, TAG_LIMIT_MESSAGE } from '@hopword/core';
import { and, eq, inArray } from 'drizzle-orm';
import { tags } from '../db/schema/index.js';
import { advanceTagRevision, buildNameColumns } from './tags.js';

/** Returns the tag id for each of `names`, and creates the tags that do not exist. */
async function findOrCreateTags(tx, workspaceId, names) {
  if (names.length === 0) return [];
  const nameColumns = names.map(buildNameColumns);
  const lowercaseNames = nameColumns.map(({ lowercaseName }) => lowercaseName);
  const storedRows = await tx
    .select()
    .from(tags)
    .where(and(eq(tags.workspaceId, workspaceId), inArray(tags.lowercaseName, lowercaseNames)));
  const idsByName = new Map(storedRows.map((row) => [row.lowercaseName, row.id]));

  const newRows = [];
  for (const columns of nameColumns) {
    if (idsByName.has(columns.lowercaseName)) continue;
    const id = randomUUID();
    idsByName.set(columns.lowercaseName, id);
    newRows.push({ id, workspaceId, ...columns });
  }
  if (newRows.length > 0) {
    await tx.insert(tags).values(newRows);
    await advanceTagRevision(tx, workspaceId);
  }
  return lowercaseNames.map((lowercaseName) => idsByName.get(lowercaseName));
}

async function assertTagsExist(tx, workspaceId, tagIds) {
  if (tagIds.length === 0) return;
  const tagCount = await tx.$count(
    tags,
    and(eq(tags.workspaceId, workspaceId), inArray(tags.id, tagIds)),
  );
  if (tagCount < tagIds.length) {
    throw createValidationError({ tagIds: 'One of these tags no longer exists' });
  }
}

/**
 * Returns a link's `tagIds` followed by the ids for `newTagNames`, without duplicates.
 * The caller holds the workspace's lock.
 */
export async function resolveTagIds(tx, workspaceId, { tagIds = [], newTagNames = [] }) {
  await assertTagsExist(tx, workspaceId, tagIds);
  const namedTagIds = await findOrCreateTags(tx, workspaceId, newTagNames);
  const allTagIds = [...new Set([...tagIds, ...namedTagIds])];
  if (allTagIds.length > MAX_TAGS_PER_LINK) {
    throw createValidationError({ tagIds: TAG_LIMIT_MESSAGE });
  }
  return allTagIds;
}
