import { randomUUID } from 'node:crypto';
import { createValidationError, MAX_TAGS_PER_LINK, TAG_LIMIT_MESSAGE } from '@hopword/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { tags } from '../db/schema/index.js';
import { advanceTagRevision, buildNameColumns } from './tags.js';

// A statement takes at most 65,535 parameters.
const INSERT_CHUNK_SIZE = 1_000;

/**
 * Returns the id for each of `names` in `table`, which is `tags` or `classifications`, and creates
 * the rows that do not exist. The caller holds the workspace's lock.
 */
export async function findOrCreateByNames(tx, table, workspaceId, names) {
  if (names.length === 0) return [];
  const nameColumns = names.map(buildNameColumns);
  const lowercaseNames = nameColumns.map(({ lowercaseName }) => lowercaseName);
  const hasName = sql`${table.lowercaseName} = any(${sql.param(lowercaseNames)})`;
  const storedRows = await tx
    .select()
    .from(table)
    .where(and(eq(table.workspaceId, workspaceId), hasName));
  const idsByName = new Map(storedRows.map((row) => [row.lowercaseName, row.id]));

  const newRows = [];
  for (const columns of nameColumns) {
    if (idsByName.has(columns.lowercaseName)) continue;
    const id = randomUUID();
    idsByName.set(columns.lowercaseName, id);
    newRows.push({ id, workspaceId, ...columns });
  }
  for (let startIndex = 0; startIndex < newRows.length; startIndex += INSERT_CHUNK_SIZE) {
    await tx.insert(table).values(newRows.slice(startIndex, startIndex + INSERT_CHUNK_SIZE));
  }
  if (newRows.length > 0) await advanceTagRevision(tx, workspaceId);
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

/** Returns a link's `tagIds` followed by the ids for `newTagNames`, without duplicates. */
export async function resolveTagIds(tx, workspaceId, { tagIds = [], newTagNames = [] }) {
  await assertTagsExist(tx, workspaceId, tagIds);
  const namedTagIds = await findOrCreateByNames(tx, tags, workspaceId, newTagNames);
  const allTagIds = [...new Set([...tagIds, ...namedTagIds])];
  if (allTagIds.length > MAX_TAGS_PER_LINK) {
    throw createValidationError({ tagIds: TAG_LIMIT_MESSAGE });
  }
  return allTagIds;
}
