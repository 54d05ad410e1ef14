import { and, eq } from 'drizzle-orm';
import { favorites, links, memberships } from '../db/schema/index.js';
import { createNotFoundError } from './access.js';
import { lockLinkAsMember } from './linkQueries.js';
import { advanceRevision } from './revisions.js';

async function advanceFavoriteRevision(tx, membership) {
  const favoriteRevision = await advanceRevision(tx, membership.workspaceId);
  await tx.update(memberships).set({ favoriteRevision }).where(eq(memberships.id, membership.id));
}

export function addFavorite(db, caller, linkId) {
  return db.transaction(async (tx) => {
    const { link, membership } = await lockLinkAsMember(tx, caller, linkId);
    if (link.deletedAt) throw createNotFoundError();
    const { rowCount } = await tx
      .insert(favorites)
      .values({ userId: caller.userId, linkId: link.id })
      .onConflictDoNothing();
    if (rowCount > 0) await advanceFavoriteRevision(tx, membership);
  });
}

export function removeFavorite(db, caller, linkId) {
  return db.transaction(async (tx) => {
    const { link, membership } = await lockLinkAsMember(tx, caller, linkId);
    const { rowCount } = await tx
      .delete(favorites)
      .where(and(eq(favorites.userId, caller.userId), eq(favorites.linkId, link.id)));
    if (rowCount > 0) await advanceFavoriteRevision(tx, membership);
  });
}

/** Includes deleted links, so that a restored link is still a favorite on every device. */
export async function readFavoriteLinkIds(db, { userId, workspaceId }) {
  const rows = await db
    .select({ linkId: favorites.linkId })
    .from(favorites)
    .innerJoin(links, eq(links.id, favorites.linkId))
    .where(and(eq(favorites.userId, userId), eq(links.workspaceId, workspaceId)))
    .orderBy(favorites.createdAt);
  return rows.map(({ linkId }) => linkId);
}
