import { sql } from 'drizzle-orm';
import { createBatchLoader } from '../db/createBatchLoader.js';
import { prepareStatement } from '../db/prepareQuery.js';
import { requireMembership } from './access.js';
import { requireLinkIds } from './linkQueries.js';

// Locks are taken in the order of every other write: links by id, and then users. The joins drop a
// visit whose workspace or account was deleted meanwhile, and least() ignores a null time.
const INSERT_VISITS = sql`
  with visit (id, link_id, user_id, visited_at, source) as (
    select * from json_to_recordset(${sql.placeholder('visits')})
      as (id uuid, "linkId" uuid, "userId" uuid, "visitedAt" timestamptz, source visit_source)
  ), locked_link as (
    select id as link_id, workspace_id from links
    where id = any(array(select link_id from visit))
    order by id
    for no key update
  ), locked_user as (
    select id as user_id from users
    where id = any(array(select user_id from visit join locked_link using (link_id)))
    for key share
  ), inserted as (
    insert into link_visits (id, link_id, user_id, visited_at, source)
    select id, link_id, user_id, least(visited_at, now()), source
    from visit join locked_link using (link_id) join locked_user using (user_id)
    order by id
    on conflict do nothing
    returning link_id, user_id, visited_at
  ), counted as (
    update links set
      use_count = use_count + (select count(*) from inserted where link_id = links.id),
      counted_at = clock_timestamp()
    where id = any(array(select link_id from inserted))
  )
  insert into visit_summaries as summary (link_id, user_id, workspace_id, last_visited_at, visit_count)
  select link_id, user_id, workspace_id, max(visited_at), count(*)
  from inserted join locked_link using (link_id)
  group by link_id, user_id, workspace_id
  on conflict (link_id, user_id) do update set
    last_visited_at = greatest(summary.last_visited_at, excluded.last_visited_at),
    visit_count = summary.visit_count + excluded.visit_count
`;
const insertVisits = prepareStatement('insert_visits', INSERT_VISITS);

/**
 * Returns `recordVisit({ id, linkId, userId, visitedAt, source })`, which checks no access and
 * resolves once the visit is committed. A missing or future `visitedAt` becomes the current time.
 */
export function createVisitRecorder(db) {
  return createBatchLoader(async (visits) => {
    await insertVisits(db, { visits: JSON.stringify(visits) });
    return visits;
  });
}

/** Accepts a deleted link too, since a queued visit can arrive long after it happened. */
export async function addVisit({ db, recordVisit }, caller, requestedLinkId, visit) {
  const { linkId, workspaceId } = await requireLinkIds(db, requestedLinkId);
  await requireMembership(db, caller, workspaceId);
  await recordVisit({
    ...visit,
    linkId,
    userId: caller.userId,
    visitedAt: new Date(visit.visitedAt),
  });
}
