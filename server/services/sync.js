import { idField } from '@hopword/core';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readSnapshot } from '../db/readSnapshot.js';
import { links } from '../db/schema/index.js';
import { requireMembership } from './access.js';
import { encodeCursor } from './cursors.js';
import { readFavoriteLinkIds } from './favorites.js';
import { redactDeletedLink, selectLinks } from './linkQueries.js';
import { readRevisionState } from './revisions.js';
import { readTagLists } from './tags.js';
import { serializeWorkspace } from './workspaces.js';

const PAGE_SIZE = 2_000;
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
// Precedes revision 0, so that a pull from the beginning includes every list.
const NO_REVISION = -1;

const revisionField = z.int().nonnegative();

/**
 * `revision` and `token` identify the snapshot of the previous page. `lastLink` is that page's last
 * row when another page follows; it needs the id, since many links can share a revision.
 */
export const syncCursorSchema = z.object({
  revision: revisionField,
  token: idField.nullable(),
  lastLink: z.object({ revision: revisionField, id: idField }).optional(),
});

function readLinksAfter(tx, workspaceId, { revision, id }) {
  return selectLinks(tx)
    .where(
      and(
        eq(links.workspaceId, workspaceId),
        sql`(${links.revision}, ${links.id}) > (${revision}, ${id})`,
      ),
    )
    .orderBy(links.revision, links.id)
    .limit(PAGE_SIZE + 1);
}

async function readPage(tx, { workspace, membership }, since) {
  const sinceRevision = since?.revision ?? NO_REVISION;
  const position = since?.lastLink ?? { revision: sinceRevision, id: MAX_UUID };
  const isUpToDate = sinceRevision === workspace.revision && !since.lastLink;
  const rows = isUpToDate ? [] : await readLinksAfter(tx, workspace.id, position);

  const page = {
    links: rows.slice(0, PAGE_SIZE).map(redactDeletedLink),
    hasMore: rows.length > PAGE_SIZE,
  };
  if (workspace.tagRevision > sinceRevision) {
    Object.assign(page, await readTagLists(tx, workspace.id));
  }
  if (membership.favoriteRevision > sinceRevision) {
    page.favoriteLinkIds = await readFavoriteLinkIds(tx, membership);
  }
  return page;
}

function encodeNextCursor({ revision, token }, page) {
  if (!page.hasMore) return encodeCursor({ revision, token });
  const lastLink = page.links.at(-1);
  return encodeCursor({
    revision,
    token,
    lastLink: { revision: lastLink.revision, id: lastLink.id },
  });
}

/** Returns one page of what changed after `since`, a parsed cursor or null. */
export function pullChanges(db, caller, workspaceId, since) {
  return readSnapshot(db, async (tx) => {
    const access = await requireMembership(tx, caller, workspaceId);
    const state = await readRevisionState(tx, access.workspace.id, since);
    const page = await readPage(tx, access, state.hasDiverged ? null : since);
    return {
      ...page,
      cursor: encodeNextCursor(state, page),
      revision: state.revision,
      workspace: serializeWorkspace(access),
      reset: state.hasDiverged,
    };
  });
}
