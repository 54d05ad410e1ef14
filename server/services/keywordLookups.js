import { sql } from 'drizzle-orm';
import { prepareStatement } from '../db/prepareQuery.js';
import { links, memberships, sessions, workspaces } from '../db/schema/index.js';
import { IS_SESSION_MEMBERSHIP } from './access.js';
import { CALLER_COLUMNS, matchesValidSession } from './authentication.js';
import { IS_LIVE_LINK } from './linkQueries.js';

function buildJsonObject(columns) {
  const pairs = Object.entries(columns).map(
    ([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

const CANDIDATE_COLUMNS = {
  id: links.id,
  keyword: links.keyword,
  url: links.url,
  urlTemplate: links.urlTemplate,
};

// `offset 0` keeps one index probe for each key. With `= any(keys)` and no statistics, as after a
// first import, PostgreSQL filters all of the workspace's links instead.
const CANDIDATE_LINKS = sql`array(
  select link from unnest(lookup."lookupKeys") as requested_key, lateral (
    select ${buildJsonObject(CANDIDATE_COLUMNS)} as link
    from ${links}
    where ${links.workspaceId} = ${workspaces.id}
      and ${links.lookupKey} = requested_key
      and ${IS_LIVE_LINK}
    offset 0
  ) as candidate
)`;

const WORKSPACE_COLUMNS = {
  id: workspaces.id,
  slug: workspaces.slug,
  candidateLinks: CANDIDATE_LINKS,
};

const ACCESSIBLE_WORKSPACES = sql`array(
  select ${buildJsonObject(WORKSPACE_COLUMNS)}
  from ${memberships} join ${workspaces} on ${workspaces.id} = ${memberships.workspaceId}
  where ${IS_SESSION_MEMBERSHIP} and (lookup.slug is null or ${workspaces.slug} = lookup.slug)
)`;

const SESSION_COLUMNS = {
  caller: buildJsonObject(CALLER_COLUMNS),
  workspaces: ACCESSIBLE_WORKSPACES,
};

const SELECT_SESSIONS = sql`
  select (
    select ${buildJsonObject(SESSION_COLUMNS)}
    from ${sessions} where ${matchesValidSession(sql`lookup."tokenHash"`)}
  ) as session
  from rows from (
    json_to_recordset(${sql.placeholder('lookups')})
      as ("tokenHash" text, slug text, "lookupKeys" text[])
  ) with ordinality as lookup
  order by ordinality
`;
const querySessions = prepareStatement('keyword_lookups', SELECT_SESSIONS);

function findWorkspace(session) {
  if (session.workspaces.length === 1) return session.workspaces[0];
  return session.workspaces.find(({ id }) => id === session.caller.selectedWorkspaceId);
}

/**
 * Answers each `{ tokenHash, slug, lookupKeys }` with `{ caller, workspace }`, all in one query.
 * `workspace` is `{ id, slug, candidateLinks }`; without a `slug`, it is the session's only or
 * selected one. Both are absent without a valid session, and `workspace` when none applies.
 */
export async function runKeywordLookups(db, lookups) {
  const rows = await querySessions(db, { lookups: JSON.stringify(lookups) });
  return rows.map(({ session }) =>
    session ? { caller: session.caller, workspace: findWorkspace(session) } : {},
  );
}
