import { and, eq, sql } from 'drizzle-orm';
import { readSnapshot } from '../db/readSnapshot.js';
import { classifications, links, pendingOwners, tags, users } from '../db/schema/index.js';
import { requireAdmin } from '../services/access.js';
import { IS_LIVE_LINK, LINK_TAG_IDS } from '../services/linkQueries.js';
import { EXPORT_FORMATS } from './formats.js';

// Other requests run between pages.
const PAGE_SIZE = 1000;

const EXPORTED_COLUMNS = {
  keyword: links.keyword,
  url: links.url,
  urlTemplate: links.urlTemplate,
  title: links.title,
  description: links.description,
  tags: LINK_TAG_IDS,
  owner: sql`coalesce(
    (select ${pendingOwners.email} from ${pendingOwners} where ${pendingOwners.linkId} = ${links.id}),
    ${users.email}
  )`,
  pinned: links.pinned,
  locked: links.locked,
  useCount: links.useCount,
  createdAt: links.createdAt,
  updatedAt: links.updatedAt,
};
const KEYWORD_ORDER = sql`${links.keyword} collate "C"`;

function selectClassifications(tx, workspaceId) {
  return tx
    .select({ name: classifications.name })
    .from(classifications)
    .where(eq(classifications.workspaceId, workspaceId))
    .orderBy(classifications.lowercaseName);
}

function selectTags(tx, workspaceId) {
  return tx
    .select({ id: tags.id, name: tags.name, classification: classifications.name })
    .from(tags)
    .leftJoin(classifications, eq(classifications.id, tags.classificationId))
    .where(eq(tags.workspaceId, workspaceId))
    .orderBy(tags.lowercaseName);
}

async function* readLinkPages(tx, workspaceId, tagRows) {
  const tagNames = new Map(tagRows.map(({ id, name }) => [id, name]));
  const idRows = await tx
    .select({ id: links.id })
    .from(links)
    .where(and(eq(links.workspaceId, workspaceId), IS_LIVE_LINK))
    .orderBy(KEYWORD_ORDER);

  for (let startIndex = 0; startIndex < idRows.length; startIndex += PAGE_SIZE) {
    const linkIds = idRows.slice(startIndex, startIndex + PAGE_SIZE).map(({ id }) => id);
    const page = await tx
      .select(EXPORTED_COLUMNS)
      .from(links)
      .leftJoin(users, eq(users.id, links.creatorId))
      .where(sql`${links.id} = any(${sql.param(linkIds)})`)
      .orderBy(KEYWORD_ORDER);
    yield page.map((link) => ({ ...link, tags: link.tags.map((id) => tagNames.get(id)) }));
  }
}

/**
 * Returns `{ fileName, chunks }`. The file is built whole, so that a slow download
 * holds no database connection and a database failure cannot truncate it.
 */
export function exportLinks(db, caller, workspaceId, format) {
  const { formatHeader, formatLinks, separator, footer } = EXPORT_FORMATS[format];
  return readSnapshot(db, async (tx) => {
    const { workspace } = await requireAdmin(tx, caller, workspaceId);
    const tagRows = await selectTags(tx, workspace.id);
    const header = formatHeader({
      workspace,
      classifications: await selectClassifications(tx, workspace.id),
      tags: tagRows.map(({ name, classification }) => ({ name, classification })),
    });

    const pages = [];
    for await (const page of readLinkPages(tx, workspace.id, tagRows)) {
      pages.push(Buffer.from((pages.length > 0 ? separator : '') + formatLinks(page)));
    }
    const fileName = `${workspace.slug}-go-links.${format}`;
    return { fileName, chunks: [header, ...pages, footer] };
  });
}
