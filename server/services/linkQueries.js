import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { prepareQuery } from '../db/prepareQuery.js';
import { links, linkTags, users } from '../db/schema/index.js';
import { createNotFoundError, lockWorkspaceAsMember, parseId } from './access.js';

export const IS_LIVE_LINK = isNull(links.deletedAt);

export const LINK_TAG_IDS = sql`to_json(array(
  select ${linkTags.tagId} from ${linkTags}
  where ${linkTags.linkId} = ${links.id} order by ${linkTags.position}
))`;

// Parsing Dates only to serialize them again is the largest cost of a full page of links.
function formatIsoTime(column) {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const GO_LINK_COLUMNS = {
  id: links.id,
  workspaceId: links.workspaceId,
  keyword: links.keyword,
  url: links.url,
  urlTemplate: links.urlTemplate,
  title: links.title,
  description: links.description,
  tagIds: LINK_TAG_IDS,
  creatorId: links.creatorId,
  creatorName: users.displayName,
  pinned: links.pinned,
  locked: links.locked,
  useCount: links.useCount,
  revision: links.revision,
  createdAt: formatIsoTime(links.createdAt),
  updatedAt: formatIsoTime(links.updatedAt),
  deletedAt: formatIsoTime(links.deletedAt),
};

/** Starts a query whose rows are the API's GoLinks. */
export function selectLinks(db) {
  return db.select(GO_LINK_COLUMNS).from(links).leftJoin(users, eq(users.id, links.creatorId));
}

/** Returns a Tombstone for a deleted link, and any other link as it is. */
export function redactDeletedLink(link) {
  if (!link.deletedAt) return link;
  return { id: link.id, revision: link.revision, deletedAt: link.deletedAt };
}

const queryLink = prepareQuery('link', (db) =>
  selectLinks(db).where(eq(links.id, sql.placeholder('linkId'))),
);

/** Returns the GoLink, deleted or not, or null. It checks no access. */
export async function findLink(db, linkId) {
  const [link] = await queryLink(db, { linkId: parseId(linkId) });
  return link ?? null;
}

export function findLiveLinksByLookupKeys(db, workspaceId, lookupKeys) {
  return selectLinks(db).where(
    and(eq(links.workspaceId, workspaceId), inArray(links.lookupKey, lookupKeys), IS_LIVE_LINK),
  );
}

const queryLinkIds = prepareQuery('link_ids', (db) =>
  db
    .select({ linkId: links.id, workspaceId: links.workspaceId })
    .from(links)
    .where(eq(links.id, sql.placeholder('linkId'))),
);

/** Returns the `{ linkId, workspaceId }` of a link, deleted or not. It checks no access. */
export async function requireLinkIds(db, linkId) {
  const [ids] = await queryLinkIds(db, { linkId: parseId(linkId) });
  if (!ids) throw createNotFoundError();
  return ids;
}

/**
 * Returns `{ link, workspace, membership }`, all read under the workspace's lock, so that a
 * permission check on them holds until `tx` ends. The link may be a deleted one.
 */
export async function lockLinkAsMember(tx, caller, linkId) {
  const { workspaceId } = await requireLinkIds(tx, linkId);
  const access = await lockWorkspaceAsMember(tx, caller, workspaceId);
  return { ...access, link: await findLink(tx, linkId) };
}
