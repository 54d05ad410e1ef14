// About 135 kB of JSON, which takes a fraction of a frame to build.
const SLICE_LENGTH = 500;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Resolves to the JSON of `header` plus `links`, a library's state as CachedLinks. It yields
 * between slices, and resolves to null as soon as `isCancelled()` returns true.
 */
export async function serializeCachedLinks({ header, state, isCancelled = () => false }) {
  const { links, favoriteIds, recentVisits } = state;
  const visitTimes = new Map(recentVisits.map((visit) => [visit.linkId, visit.lastVisitedAt]));
  const buildCachedLink = ({ id, keyword, url, urlTemplate, title }) => ({
    id,
    keyword,
    url,
    urlTemplate,
    title,
    favorite: favoriteIds.has(id),
    lastVisitedAt: visitTimes.get(id) ?? null,
  });

  const emptyDocument = JSON.stringify({ ...header, links: [] });
  const parts = [emptyDocument.slice(0, -']}'.length)];
  for (let start = 0; start < links.length; start += SLICE_LENGTH) {
    if (start > 0) {
      await yieldToEventLoop();
      if (isCancelled()) return null;
      parts.push(',');
    }
    const cachedLinks = links.slice(start, start + SLICE_LENGTH).map(buildCachedLink);
    parts.push(JSON.stringify(cachedLinks).slice(1, -1));
  }
  return [...parts, ']}'].join('');
}
