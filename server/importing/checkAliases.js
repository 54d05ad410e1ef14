import {
  AppError,
  assertNoAliasLoop,
  createKeywordIndex,
  getGoPath,
  removeFromKeywordIndex,
  resolveKeyword,
} from '@hopword/core';

function isAlias({ url, urlTemplate }) {
  return getGoPath(url) !== null || getGoPath(urlTemplate ?? '') !== null;
}

async function getLoopMessage(keywordIndex, link) {
  const loadLinks = (lookupKeys) =>
    [...new Set(lookupKeys)].flatMap((key) => keywordIndex.get(key) ?? []);
  try {
    await assertNoAliasLoop(loadLinks, link);
    return null;
  } catch (error) {
    if (error instanceof AppError) return Object.values(error.details.fields)[0];
    throw error;
  }
}

/** Removes the `aliases` that loop from `keywordIndex`, and returns a Map from each to its cause. */
async function removeLoops(keywordIndex, aliases) {
  const loopMessages = new Map();
  let loopingLinks;
  // Without a removed link, a path can match a shorter keyword and form another loop.
  do {
    loopingLinks = [];
    for (const link of aliases.filter((alias) => !loopMessages.has(alias))) {
      const message = await getLoopMessage(keywordIndex, link);
      if (!message) continue;
      loopMessages.set(link, message);
      loopingLinks.push(link);
    }
    for (const link of loopingLinks) removeFromKeywordIndex(keywordIndex, link);
  } while (loopingLinks.length > 0);
  return loopMessages;
}

function noteMissingTarget(outcome, keywordIndex) {
  const { status, keyword } = resolveKeyword(keywordIndex, outcome.link.keyword);
  if (status !== 'unknown') return outcome;
  const message = `Leads to go/${keyword}, which does not exist yet`;
  return { ...outcome, adjustments: [...outcome.adjustments, { code: 'target_missing', message }] };
}

/**
 * Returns `outcomes` with the rows of looping aliases rejected. It runs once every row is planned,
 * because an alias may point at a later row.
 */
export async function checkAliases(outcomes, existingLinks) {
  const newLinks = outcomes.filter(({ status }) => status === 'created').map(({ link }) => link);
  const aliases = newLinks.filter(isAlias);
  if (aliases.length === 0) return outcomes;

  const keywordIndex = createKeywordIndex([...existingLinks, ...newLinks]);
  const loopMessages = await removeLoops(keywordIndex, aliases);
  return outcomes.map((outcome) => {
    const { status, row, link } = outcome;
    const message = loopMessages.get(link);
    if (message) return { status: 'rejected', row, code: 'alias_loop', message };
    return status === 'created' && isAlias(link)
      ? noteMissingTarget(outcome, keywordIndex)
      : outcome;
  });
}
