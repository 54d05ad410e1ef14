import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createKeywordIndex,
  createSearchIndex,
  getMatchContext,
  highlightMatches,
  searchLibrary,
} from '../index.js';
import { buildLink, listKeywords } from './buildLink.js';

const TAGS = [
  { id: 'engineering', name: 'Engineering' },
  { id: 'mobile', name: 'Mobile app' },
];
const LINKS = [
  { keyword: 'beta', title: 'Test builds', tagIds: ['mobile', 'engineering'] },
  {
    keyword: 'jira',
    url: 'https://jira.example.test',
    urlTemplate: 'https://jira.example.test/browse/{*}',
  },
  { keyword: 'lunch', title: 'Café menu', description: 'Served in Großküche' },
  { keyword: 'monitoring', useCount: 900 },
  { keyword: 'on', useCount: 1 },
  { keyword: 'onboarding', useCount: 5 },
  { keyword: 'oncall', useCount: 50 },
  { keyword: 'wiki', title: 'Team guide', tagIds: ['engineering'] },
].map(buildLink);

function createSearch() {
  const source = {
    links: LINKS,
    searchIndex: createSearchIndex({ links: LINKS, tags: TAGS }),
    keywordIndex: createKeywordIndex(LINKS),
  };
  return (query) => searchLibrary(source, query);
}
const runSearch = (query) => createSearch()(query);

describe('searchLibrary', () => {
  it.each([
    ['a keyword', 'WIK', ['wiki']],
    ['a keyword after go/', 'go/wiki', ['wiki']],
    ['a keyword after a slash', '/wik', ['wiki']],
    ['a title, without its accent', 'cafe', ['lunch']],
    ['words in another order', 'menu CAFÉ', ['lunch']],
    ['a description', 'grosskuche', ['lunch']],
    ['a tag name', 'engineering', ['beta', 'wiki']],
    ['tag: with part of a name', 'tag:eng', ['beta', 'wiki']],
    ['tag: with spaces in the name', 'tag:mobile app', ['beta']],
    ['tag: with a quoted name', 'tag:“mobile app”', ['beta']],
    ['tag: followed by a word', 'tag:eng guide', ['wiki']],
    ['two tag: operators', 'tag:eng tag:mob', ['beta']],
    ['tag: with text that only a keyword has', 'tag:wiki', []],
  ])('matches %s', (_description, query, expectedKeywords) => {
    expect(listKeywords(runSearch(query).links)).toEqual(expectedKeywords);
  });

  it('ranks the exact keyword, then prefixes, then the rest, by use count', () => {
    expect(listKeywords(runSearch('on').links)).toEqual([
      'on',
      'oncall',
      'onboarding',
      'monitoring',
    ]);
  });

  it.each(['wkii', 'iwki', 'wiik', 'viki', 'wki', 'wikki'])('forgives the typo in %s', (query) => {
    expect(runSearch(query)).toMatchObject({ links: [{ keyword: 'wiki' }], isApproximate: true });
  });

  it('does not forgive two typos', () => {
    expect(runSearch('wxyi').links).toEqual([]);
  });

  it('resolves a query that has a path', () => {
    expect(runSearch('jira/OPS-12')).toMatchObject({
      links: [{ keyword: 'jira' }],
      resolution: { destination: 'https://jira.example.test/browse/OPS-12' },
    });
  });

  it.each([
    ['wik', 'wik'],
    ['go/New', 'new'],
    ['q3 plan', 'q3-plan'],
    ['WIKI', null],
    ['tag:eng', null],
    ['!!', null],
  ])('gives the query %j the free keyword %j', (query, expectedKeyword) => {
    expect(runSearch(query).freeKeyword).toBe(expectedKeyword);
  });

  it('finds the links to a pasted URL', () => {
    expect(runSearch('https://jira.example.test/')).toMatchObject({
      links: [{ keyword: 'jira' }],
      freeKeyword: null,
    });
  });

  it('lists the tags that match', () => {
    expect(runSearch('mob').tags).toEqual([TAGS[1]]);
  });

  it('answers any query as a new index would, whatever was searched before', () => {
    const search = createSearch();
    const queries = fc.oneof(
      fc.string({ unit: fc.constantFrom(...'onciw e', 'tag:'), maxLength: 4 }),
      fc.string({ unit: 'binary' }),
      fc.string(),
    );
    const property = fc.property(queries, (query) => {
      expect(search(query)).toEqual(runSearch(query));
    });
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});

describe('highlightMatches', () => {
  const markMatches = (text, terms) =>
    highlightMatches(text, terms)
      .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
      .join('');

  it.each([
    ['monitoring on', ['on'], 'm[on]itoring [on]'],
    ['Café menu', ['cafe'], '[Café] menu'],
    ['😀 Große Liste', ['liste'], '😀 Große [Liste]'],
    ['roadmap', ['road', 'adm'], '[roadm]ap'],
  ])('marks %j for the terms %j', (text, terms, expectedText) => {
    expect(markMatches(text, terms)).toBe(expectedText);
  });
});

describe('getMatchContext', () => {
  const link = buildLink({
    keyword: 'wiki',
    description: 'All of our runbooks and plans',
    tagIds: ['mobile'],
  });

  it.each([
    [['wik'], null],
    [['wik', 'app'], 'Tagged Mobile app'],
    [['book'], '…of our runbooks and plans'],
    [['wkii'], null],
  ])('explains the terms %j with %j', (terms, expectedText) => {
    expect(getMatchContext({ link, tags: TAGS, terms })).toBe(expectedText);
  });
});
