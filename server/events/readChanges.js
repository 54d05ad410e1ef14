import { and, eq, gt, lte, or, sql } from 'drizzle-orm';
import { prepareQuery } from '../db/prepareQuery.js';
import { links, memberships, sessions } from '../db/schema/index.js';
import { NOW } from '../db/time.js';
import { IS_ACTIVE_MEMBERSHIP, IS_SESSION_MEMBERSHIP } from '../services/access.js';
import { redactDeletedLink, selectLinks } from '../services/linkQueries.js';

// More changed links than this are a bulk change, which clients pull.
const MAX_LINK_EVENTS = 50;
const SYNC_REQUIRED = { type: 'sync.required' };

// The queries share no snapshot. A row that has moved past `revision` since it was read is left
// out here, and the notification of that later revision delivers it.
function isInRevisionRange(column) {
  return and(
    gt(column, sql.placeholder('sinceRevision')),
    lte(column, sql.placeholder('revision')),
  );
}

const queryChangedLinks = prepareQuery('changed_links', (db) =>
  selectLinks(db)
    .where(
      and(eq(links.workspaceId, sql.placeholder('workspaceId')), isInRevisionRange(links.revision)),
    )
    .orderBy(links.revision, links.id)
    .limit(MAX_LINK_EVENTS + 1),
);

const queryChangedMemberships = prepareQuery('changed_memberships', (db) => {
  const hasNewRole = isInRevisionRange(memberships.revision);
  const hasNewFavorites = isInRevisionRange(memberships.favoriteRevision);
  return db
    .select({ id: memberships.id, isActive: IS_ACTIVE_MEMBERSHIP, hasNewRole, hasNewFavorites })
    .from(memberships)
    .where(
      and(
        eq(memberships.workspaceId, sql.placeholder('workspaceId')),
        or(hasNewRole, hasNewFavorites),
      ),
    );
});

const querySessionMemberships = prepareQuery('session_memberships', (db) =>
  db
    .select({ sessionId: sessions.id, membershipId: memberships.id })
    .from(sessions)
    .leftJoin(
      memberships,
      and(IS_SESSION_MEMBERSHIP, eq(memberships.workspaceId, sql.placeholder('workspaceId'))),
    )
    .where(
      and(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`, gt(sessions.expiresAt, NOW)),
    ),
);

/** Links share a revision after an import or a creator's rename. A tag's deletion has its own event. */
function isBulkChange(changedLinks, { tagRevision }) {
  const revisions = changedLinks
    .map((link) => link.revision)
    .filter((revision) => revision !== tagRevision);
  return changedLinks.length > MAX_LINK_EVENTS || new Set(revisions).size < revisions.length;
}

function buildEvents({ since, state, changedLinks }) {
  if (isBulkChange(changedLinks, state)) return [SYNC_REQUIRED];
  const events = changedLinks.map((link) => ({
    type: link.deletedAt ? 'link.deleted' : 'link.updated',
    link: redactDeletedLink(link),
  }));
  if (state.tagRevision > since.revision) events.push({ type: 'tag.changed' });
  if (state.settingsRevision > since.revision) events.push({ type: 'workspace.changed' });
  return events;
}

/**
 * Returns the `events` for every member, and the `changedMemberships`, between two results of
 * `readRevisionState`. `since` is null on the first read.
 */
export async function readChanges(db, workspaceId, { since, state }) {
  if (state.hasDiverged) return { events: [SYNC_REQUIRED], changedMemberships: [] };
  if (!since || since.revision === state.revision) return { events: [], changedMemberships: [] };
  const range = { workspaceId, sinceRevision: since.revision, revision: state.revision };
  const [changedLinks, changedMemberships] = await Promise.all([
    queryChangedLinks(db, range),
    queryChangedMemberships(db, range),
  ]);
  return { events: buildEvents({ since, state, changedLinks }), changedMemberships };
}

/**
 * Returns a Map from each session that has not ended to the id of its active membership in the
 * workspace, or to null. It ignores the expiry of access tokens, which a socket outlives.
 */
export async function readSessionMemberships(db, workspaceId, sessionIds) {
  if (sessionIds.length === 0) return new Map();
  const rows = await querySessionMemberships(db, { workspaceId, sessionIds });
  return new Map(rows.map(({ sessionId, membershipId }) => [sessionId, membershipId]));
}
