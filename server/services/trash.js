import { canDeleteLink, idField, isAdmin } from '@hopword/core';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import * as z from 'zod';
import { links } from '../db/schema/index.js';
import { requireMembership } from './access.js';
import { cursorTimeField, encodeCursor } from './cursors.js';
import { selectLinks } from './linkQueries.js';

const PAGE_SIZE = 100;

export const trashCursorSchema = z.object({ deletedAt: cursorTimeField, id: idField });

/** Returns the page of deleted links after `position`, a parsed cursor or null. */
export async function listTrash(db, caller, workspaceId, position) {
  const access = await requireMembership(db, caller, workspaceId);
  const rows = await selectLinks(db)
    .where(
      and(
        eq(links.workspaceId, access.workspace.id),
        isNotNull(links.deletedAt),
        // A prefilter that avoids short pages. canDeleteLink decides what the caller sees.
        isAdmin(access) ? undefined : eq(links.creatorId, caller.userId),
        position
          ? sql`(${links.deletedAt}, ${links.id}) < (${position.deletedAt}, ${position.id})`
          : undefined,
      ),
    )
    .orderBy(desc(links.deletedAt), desc(links.id))
    .limit(PAGE_SIZE + 1);

  const page = rows.slice(0, PAGE_SIZE);
  const endPosition = page.at(-1) ?? position;
  return {
    links: page.filter((link) => canDeleteLink({ ...access, link })),
    cursor: endPosition && encodeCursor({ deletedAt: endPosition.deletedAt, id: endPosition.id }),
    hasMore: rows.length > PAGE_SIZE,
  };
}
