import { getLookupKey, resolveKeywordWithLoader } from '@hopword/core';
import { and, desc, eq, like } from 'drizzle-orm';
import { createBatchLoader } from '../db/createBatchLoader.js';
import { links } from '../db/schema/index.js';
import { runKeywordLookups } from './keywordLookups.js';
import { IS_LIVE_LINK } from './linkQueries.js';
import { hashToken } from './tokens.js';

const MAX_SUGGESTIONS = 8;

/** Concurrent requests share a query, and nothing is cached. */
export function createKeywordResolver(db) {
  const loadLookup = createBatchLoader((lookups) => runKeywordLookups(db, lookups));

  /** Returns core's `resolution` with the `caller` and `workspace` of `runKeywordLookups`. */
  async function resolveGoPath({ token, slug, goPath }) {
    const tokenHash = hashToken(token);
    let result;
    const resolution = await resolveKeywordWithLoader(async (lookupKeys) => {
      // An alias stays in its workspace even if the selection changes between two queries.
      result = await loadLookup({ tokenHash, lookupKeys, slug: result?.workspace?.slug ?? slug });
      return result.workspace?.candidateLinks ?? [];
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
