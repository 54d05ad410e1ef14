import { MAX_RECENT_VISITS } from '@hopword/core';
import { and, desc, eq, gt, gte, sql } from 'drizzle-orm';
import * as z from 'zod';
import { links, visitSummaries } from '../db/schema/index.js';
import { addSecondsToNow, MINUTE_SECONDS } from '../db/time.js';
import { requireMembership } from './access.js';
import { cursorTimeField, encodeCursor } from './cursors.js';
import { IS_LIVE_LINK } from './linkQueries.js';

// `countedAt` is set before the commit, so the overlap must exceed the longest transaction.
const CURSOR_OVERLAP_SECONDS = 2 * MINUTE_SECONDS;

export const useCountCursorSchema = z.object({ countedAt: cursorTimeField });

export async function listRecentVisits(db, caller, workspaceId) {
  const { workspace } = await requireMembership(db, caller, workspaceId);
  const { linkId, lastVisitedAt, visitCount } = visitSummaries;
  return db
    .select({ linkId, lastVisitedAt, visitCount })
    .from(visitSummaries)
    .innerJoin(links, and(eq(links.id, linkId), IS_LIVE_LINK))
    .where(
      and(eq(visitSummaries.userId, caller.userId), eq(visitSummaries.workspaceId, workspace.id)),
    )
    .orderBy(desc(lastVisitedAt))
    .limit(MAX_RECENT_VISITS);
}

/** `since` is a parsed cursor, or null for every count above zero. */
export async function listUseCounts(db, caller, workspaceId, since) {
  const { workspace } = await requireMembership(db, caller, workspaceId);
  const [{ useCounts, countedAt }] = await db
    .select({
      useCounts: sql`coalesce(json_object_agg(${links.id}, ${links.useCount}), '{}')`,
      countedAt: addSecondsToNow(-CURSOR_OVERLAP_SECONDS).mapWith(links.countedAt),
    })
    .from(links)
    .where(
      and(
        eq(links.workspaceId, workspace.id),
        IS_LIVE_LINK,
        gt(links.useCount, 0),
        since ? gte(links.countedAt, since.countedAt) : undefined,
      ),
    );
  return { useCounts, cursor: encodeCursor({ countedAt }) };
}
