// Lock order for every write: workspace rows first, then links, each in id order.
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { prepareQuery } from '../db/prepareQuery.js';
import { links, revisionTokens, workspaces } from '../db/schema/index.js';
import { lockUserWorkspaces } from './access.js';

/** The NOTIFY channel whose payload is `<workspaceId>:<revision>`. */
export const REVISION_CHANNEL = 'revision_advanced';

/** A cursor that is at least this many revisions old gets `reset`. */
const RETAINED_REVISION_COUNT = 10_000;

/**
 * Increments the workspace's revision and returns it; listeners are notified on commit.
 * The row lock makes revision order equal commit order within a workspace.
 */
export async function advanceRevision(tx, workspaceId) {
  const { rows } = await tx.execute(sql`
    with advanced as (
      update ${workspaces} set revision = revision + 1 where id = ${workspaceId}
      returning id, revision
    ), recorded as (
      insert into ${revisionTokens} (workspace_id, revision) select id, revision from advanced
    ), pruned as (
      delete from ${revisionTokens}
      where workspace_id = ${workspaceId}
        and revision <= (select revision from advanced) - ${RETAINED_REVISION_COUNT}
    )
    select revision, pg_notify(${REVISION_CHANNEL}, id || ':' || revision) from advanced
  `);
  return Number(rows[0].revision);
}

const queryRevisionState = prepareQuery('revision_state', (db) => {
  const sinceTokens = alias(revisionTokens, 'since_tokens');
  const matchesRevision = (table, revision) =>
    and(eq(table.workspaceId, workspaces.id), eq(table.revision, revision));
  return db
    .select({
      revision: workspaces.revision,
      settingsRevision: workspaces.settingsRevision,
      tagRevision: workspaces.tagRevision,
      token: revisionTokens.token,
      sinceToken: sinceTokens.token,
    })
    .from(workspaces)
    .leftJoin(revisionTokens, matchesRevision(revisionTokens, workspaces.revision))
    .leftJoin(sinceTokens, matchesRevision(sinceTokens, sql.placeholder('sinceRevision')))
    .where(eq(workspaces.id, sql.placeholder('workspaceId')));
});

/**
 * Returns the workspace's revisions and current `token`, or null when it does not exist. `since` is
 * an earlier `{ revision, token }` or null; `hasDiverged` says that it is not in the history.
 * Revision 0 has a null token and is in every history.
 */
export async function readRevisionState(db, workspaceId, since) {
  const sinceRevision = since?.revision ?? 0;
  const [row] = await queryRevisionState(db, { workspaceId, sinceRevision });
  if (!row) return null;
  const { sinceToken, ...state } = row;
  const isInHistory = sinceRevision === 0 || (sinceToken !== null && sinceToken === since.token);
  return { ...state, hasDiverged: !isInHistory };
}

/** Stamps the links that match `condition` with their workspace's revision. Advance it first. */
export async function restampLinks(tx, condition) {
  await tx
    .select({ id: links.id })
    .from(links)
    .where(condition)
    .orderBy(links.id)
    .for('no key update');
  const workspaceRevision = tx
    .select({ revision: workspaces.revision })
    .from(workspaces)
    .where(eq(workspaces.id, links.workspaceId));
  await tx
    .update(links)
    .set({ revision: sql`(${workspaceRevision})` })
    .where(condition);
}

/**
 * Makes clients pull the links that `userId` created, whose `creatorName` or `creatorId` is about
 * to change. Call it before updating or deleting the user's row, which visits lock after links.
 */
export async function restampCreatorLinks(tx, userId) {
  // Locking every workspace of the user also covers a first link that is being created in one.
  await lockUserWorkspaces(tx, userId);

  const isCreator = eq(links.creatorId, userId);
  const rows = await tx
    .selectDistinct({ workspaceId: links.workspaceId })
    .from(links)
    .where(isCreator);
  for (const { workspaceId } of rows) await advanceRevision(tx, workspaceId);
  await restampLinks(tx, isCreator);
}
