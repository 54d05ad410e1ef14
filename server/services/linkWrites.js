// These functions check no permission and no keyword. The caller holds the workspace's lock.
import { getLookupKey } from '@hopword/core';
import { eq, sql } from 'drizzle-orm';
import { linkCounts, links, linkTags } from '../db/schema/index.js';
import { assertWithinLinkLimit } from './linkLimit.js';
import { advanceRevision } from './revisions.js';

// Keeps each statement of a large import far below the query timeout.
const INSERT_CHUNK_SIZE = 2_000;
const MIN_LINK_COUNT_TO_ANALYZE = 1_000;

/** Throws `payload_too_large` when adding `delta` exceeds the workspace's limit. */
export async function adjustLinkCount(tx, workspaceId, delta) {
  const [{ linkCount }] = await tx
    .insert(linkCounts)
    .values({ workspaceId, linkCount: delta })
    .onConflictDoUpdate({
      target: linkCounts.workspaceId,
      set: { linkCount: sql`${linkCounts.linkCount} + ${delta}` },
    })
    .returning();
  assertWithinLinkLimit(linkCount);
}

// Rows are sent as one JSON parameter, since Drizzle is slow to build thousands of parameters.
async function insertLinkTags(tx, taggedLinks) {
  const rows = taggedLinks.flatMap(({ id, tagIds = [] }) =>
    tagIds.map((tagId, position) => ({ linkId: id, tagId, position })),
  );
  if (rows.length === 0) return;
  await tx.execute(sql`
    insert into ${linkTags} (link_id, tag_id, position)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as link_tag ("linkId" uuid, "tagId" uuid, position smallint)
  `);
}

async function insertLinkRows(tx, { workspaceId, revision }, newLinks) {
  const rows = newLinks.map((link) => ({ ...link, lookupKey: getLookupKey(link.keyword) }));
  await tx.execute(sql`
    insert into ${links} (
      workspace_id, revision, id, keyword, lookup_key, url, url_template, title, description,
      creator_id, pinned, locked, use_count, created_at, updated_at
    )
    select
      ${workspaceId}, ${revision}, id, keyword, "lookupKey", url, "urlTemplate", title, description,
      "creatorId", pinned is true, locked is true, coalesce("useCount", 0),
      coalesce("createdAt", now()), coalesce("updatedAt", now())
    from json_to_recordset(${JSON.stringify(rows)}) as link (
      id uuid, keyword text, "lookupKey" text, url text, "urlTemplate" text, title text,
      description text, "creatorId" uuid, pinned boolean, locked boolean, "useCount" bigint,
      "createdAt" timestamptz, "updatedAt" timestamptz
    )
  `);
}

/**
 * Inserts links under one new revision, within the workspace's limit. Each has `id`, `keyword`,
 * `url` and `title`, and optionally the other fields of a GoLink that a user or a file can set.
 */
export async function insertLinks(tx, workspaceId, newLinks) {
  if (newLinks.length === 0) return;
  await adjustLinkCount(tx, workspaceId, newLinks.length);
  const revision = await advanceRevision(tx, workspaceId);
  for (let startIndex = 0; startIndex < newLinks.length; startIndex += INSERT_CHUNK_SIZE) {
    const chunk = newLinks.slice(startIndex, startIndex + INSERT_CHUNK_SIZE);
    await insertLinkRows(tx, { workspaceId, revision }, chunk);
    await insertLinkTags(tx, chunk);
  }
  // Until autovacuum ran, queries would keep the plans that suited a nearly empty workspace.
  if (newLinks.length >= MIN_LINK_COUNT_TO_ANALYZE) {
    await tx.execute(sql`analyze (skip_locked) ${links}, ${linkTags}`);
  }
}

/** Writes the given GoLink fields under a new revision. */
export async function writeLinkFields(tx, link, { tagIds, ...columns }) {
  const revision = await advanceRevision(tx, link.workspaceId);
  const lookupKey = getLookupKey(columns.keyword ?? link.keyword);
  await tx
    .update(links)
    .set({ ...columns, lookupKey, revision })
    .where(eq(links.id, link.id));
  if (!tagIds) return;
  await tx.delete(linkTags).where(eq(linkTags.linkId, link.id));
  await insertLinkTags(tx, [{ id: link.id, tagIds }]);
}
