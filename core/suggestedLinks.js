export const MAX_SUGGESTED_LINKS = 3;
const HALF_LIFE_MS = 3 * 24 * 60 * 60 * 1000;

/**
 * The logarithm of a visit count that halves with each half-life since the last visit. All counts
 * decay at one rate, so their order does not depend on the current time.
 */
function getScore({ visitCount, lastVisitedAt }) {
  return Math.log2(visitCount) + Date.parse(lastVisitedAt) / HALF_LIFE_MS;
}

/** The links that the user opens most often and most recently. */
export function listSuggestedLinks({ recentVisits, linksById }) {
  return recentVisits
    .filter((visit) => linksById.has(visit.linkId))
    .sort((first, second) => getScore(second) - getScore(first))
    .slice(0, MAX_SUGGESTED_LINKS)
    .map((visit) => linksById.get(visit.linkId));
}
