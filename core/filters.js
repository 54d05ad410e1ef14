import { MAX_RECENT_VISITS } from './limits.js';

export const FILTERS = [
  {
    id: 'all',
    label: 'All',
    emptyTitle: 'No go links yet',
    emptyHint: 'Give a page that your team opens often a short name, like go/wiki.',
  },
  {
    id: 'favorites',
    label: 'Favorites',
    emptyTitle: 'No favorites yet',
    emptyHint: 'Star the links that you want close at hand. Only you see your favorites.',
  },
  {
    id: 'recent',
    label: 'Recently used',
    emptyTitle: 'Nothing opened yet',
    emptyHint: 'The links that you open appear here, newest first.',
  },
  {
    id: 'top',
    label: 'Top',
    emptyTitle: 'No top links yet',
    emptyHint: 'The links that your team opens most appear here.',
  },
  {
    id: 'pinned',
    label: 'Pinned',
    emptyTitle: 'No pinned links',
    emptyHint: 'Admins pin the links that everyone should see first.',
  },
  {
    id: 'mine',
    label: 'Mine',
    emptyTitle: "You haven't created a link",
    emptyHint: 'The links that you create appear here.',
  },
  {
    id: 'locked',
    label: 'Locked',
    emptyTitle: 'No locked links',
    emptyHint: 'Admins lock a link so that only admins can change it.',
  },
];

/** An unknown id gives the All filter. */
export function getFilter(filterId) {
  return FILTERS.find(({ id }) => id === filterId) ?? FILTERS[0];
}

export function compareUseCounts(first, second) {
  return second.useCount - first.useCount;
}

/** `links` must be in keyword order, and `recentVisits` newest first. */
export function filterLinks(filterId, { links, linksById, favoriteIds, recentVisits, userId }) {
  switch (filterId) {
    case 'favorites':
      return links.filter((link) => favoriteIds.has(link.id));
    case 'recent':
      return recentVisits
        .map((visit) => linksById.get(visit.linkId))
        .filter(Boolean)
        .slice(0, MAX_RECENT_VISITS);
    case 'top':
      return links.slice().sort(compareUseCounts);
    case 'pinned':
      return links.filter((link) => link.pinned);
    case 'mine':
      return links.filter((link) => link.creatorId === userId);
    case 'locked':
      return links.filter((link) => link.locked);
    default:
      return links.filter((link) => link.pinned).concat(links.filter((link) => !link.pinned));
  }
}

export function filterLinksByTag(links, tagId) {
  return links.filter((link) => link.tagIds.includes(tagId));
}
