import { expect, it } from 'vitest';
import { filterLinks } from '../index.js';
import { buildLink, listKeywords } from './buildLink.js';

function buildLibrary(links, visitedIds) {
  return {
    links,
    linksById: new Map(links.map((link) => [link.id, link])),
    favoriteIds: new Set(['a', 'deleted']),
    recentVisits: visitedIds.map((linkId) => ({ linkId })),
    userId: 'me',
  };
}

const LINKS = [
  { keyword: 'a', useCount: 1 },
  { keyword: 'b', useCount: 9, creatorId: 'me' },
  { keyword: 'c', useCount: 5, pinned: true },
  { keyword: 'd', locked: true },
].map(buildLink);

it.each([
  ['all', ['c', 'a', 'b', 'd']],
  ['favorites', ['a']],
  ['recent', ['d', 'a']],
  ['top', ['b', 'c', 'a', 'd']],
  ['pinned', ['c']],
  ['mine', ['b']],
  ['locked', ['d']],
])('lists the links of the %s filter in order', (filterId, expectedKeywords) => {
  const library = buildLibrary(LINKS, ['d', 'deleted', 'a']);

  expect(listKeywords(filterLinks(filterId, library))).toEqual(expectedKeywords);
});

it('limits Recently used to 50 links', () => {
  const links = Array.from({ length: 60 }, (_value, index) => buildLink({ keyword: `k${index}` }));

  expect(filterLinks('recent', buildLibrary(links, listKeywords(links)))).toHaveLength(50);
});
