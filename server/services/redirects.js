import { getLookupKey, resolveKeywordWithLoader } from '@hopword/core';
import { and, desc, eq, like, sql } from 'drizzle-orm';
import { createBatchLoader } from '../db/createBatchLoader.js';
import { prepareQuery } from '../db/prepareQuery.js';
import { links, memberships, sessions, workspaces } from '../db/schema/index.js';
import { IS_SESSION_MEMBERSHIP } from './access.js';
import { CALLER_COLUMNS, matchesValidSession } from './authentication.js';
import { IS_LIVE_LINK } from './linkQueries.js';
import { hashToken } from './tokens.js';

const MAX_SUGGESTIONS = 8;

const CANDIDATE_LINKS = sql`to_json(array(
  select json_build_object(
    'id', ${links.id}, 'keyword', ${links.keyword},
    'url', ${links.url}, 'urlTemplate', ${links.urlTemplate}
  )
  from ${links}
  where ${links.workspaceId} = ${workspaces.id}
    and ${links.lookupKey} = any(lookup."lookupKeys")
    and ${IS_LIVE_LINK}
))`;

// For each lookup with a valid session: one row for each workspace that the session may use.
const queryLookups = prepareQuery('redirect_lookups', (db) =>
  db
    .select({
      lookupIndex: sql`lookup.index`,
      caller: CALLER_COLUMNS,
      workspace: { id: workspaces.id, slug: workspaces.slug },
      candidateLinks: CANDIDATE_LINKS,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('lookups')})
        as lookup (index integer, "tokenHash" text, "lookupKeys" text[])`,
    )
    .innerJoin(sessions, matchesValidSession(sql`lookup."tokenHash"`))
    .leftJoin(memberships, IS_SESSION_MEMBERSHIP)
    .leftJoin(workspaces, eq(workspaces.id, memberships.workspaceId)),
);

function findWorkspaceRow(rows, slug) {
  if (slug) return rows.find(({ workspace }) => workspace?.slug === slug);
  if (rows.length === 1) return rows[0];
  return rows.find(({ caller, workspace }) => workspace.id === caller.selectedWorkspaceId);
}

async function runLookups(db, lookups) {
  const records = lookups.map(({ tokenHash, lookupKeys }, index) => ({
    index,
    tokenHash,
    lookupKeys,
  }));
  const rowsByLookup = lookups.map(() => []);
  for (const row of await queryLookups(db, { lookups: JSON.stringify(records) })) {
    rowsByLookup[row.lookupIndex].push(row);
  }
  return rowsByLookup.map(
    (rows, index) =>
      findWorkspaceRow(rows, lookups[index].slug) ?? {
        caller: rows[0]?.caller ?? null,
        workspace: null,
        candidateLinks: [],
      },
  );
}

/**
 * Resolves keywords in the workspace with `slug`, or without one in the only or selected workspace
 * of the session with `token`. Concurrent requests share a query, and nothing is cached.
 */
export function createKeywordResolver(db) {
  const loadLookup = createBatchLoader((lookups) => runLookups(db, lookups));

  /**
   * Returns `{ caller, workspace, resolution }`. `caller` is null without a valid session, and
   * `workspace` is null when no workspace of the caller applies.
   */
  async function resolveGoPath({ token, slug, goPath }) {
    const tokenHash = hashToken(token);
    let result;
    const resolution = await resolveKeywordWithLoader(async (lookupKeys) => {
      // An alias stays in its workspace even if the selection changes between two queries.
      result = await loadLookup({ tokenHash, lookupKeys, slug: result?.workspace?.slug ?? slug });
      return result.candidateLinks;
    }, goPath);
    return { caller: result.caller, workspace: result.workspace, resolution };
  }

  /** Returns the most used `{ keyword, title }` whose keywords start with a valid keyword. */
  async function suggestLinks({ token, keyword }) {
    const { workspace } = await loadLookup({ tokenHash: hashToken(token), lookupKeys: [] });
    if (!workspace) return [];
    // The lookup key of a valid keyword holds no wildcard of LIKE.
    const hasPrefix = like(links.lookupKey, `${getLookupKey(keyword)}%`);
    return db
      .select({ keyword: links.keyword, title: links.title })
      .from(links)
      .where(and(eq(links.workspaceId, workspace.id), hasPrefix, IS_LIVE_LINK))
      .orderBy(desc(eq(links.keyword, keyword)), desc(links.useCount), links.keyword)
      .limit(MAX_SUGGESTIONS);
  }

  return { resolveGoPath, suggestLinks };
}
