import { and, eq, inArray, sql } from 'drizzle-orm';
import { links, pendingOwners } from '../db/schema/index.js';
import { restampLinks } from '../services/revisions.js';

export async function insertPendingOwners(tx, newLinks) {
  const rows = newLinks
    .filter((link) => link.pendingOwnerEmail)
    .map((link) => ({ id: link.id, email: link.pendingOwnerEmail }));
  if (rows.length === 0) return;
  await tx.execute(sql`
    insert into ${pendingOwners} (link_id, email)
    select * from json_to_recordset(${JSON.stringify(rows)}) as owner (id uuid, email text)
  `);
}

/**
 * Makes a new member the creator of the imported links that named their address, deleted ones
 * included. The caller has advanced the workspace's revision.
 */
export async function claimImportedLinks(tx, workspaceId, user) {
  const claimedLinkIds = tx
    .select({ id: links.id })
    .from(pendingOwners)
    .innerJoin(links, eq(links.id, pendingOwners.linkId))
    .where(and(eq(pendingOwners.email, user.email), eq(links.workspaceId, workspaceId)));
  const isClaimed = inArray(links.id, claimedLinkIds);
  await restampLinks(tx, isClaimed);
  await tx.update(links).set({ creatorId: user.id }).where(isClaimed);
  await tx.delete(pendingOwners).where(inArray(pendingOwners.linkId, claimedLinkIds));
}
