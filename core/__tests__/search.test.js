import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createKeywordIndex, createSearchIndex, getResultGoPath, searchLibrary } from '../index.js';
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

function createSearch(links = LINKS) {
  const source = {
    links,
    searchIndex: createSearchIndex({ links, tags: TAGS }),
    keywordIndex: createKeywordIndex(links),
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

  it.each(['wkii', 'iwki', 'wiik', 'viki', 'wki', 'wikki'])('tolerates the typo in %s', (query) => {
    expect(runSearch(query)).toMatchObject({ links: [{ keyword: 'wiki' }], isApproximate: true });
  });

  it('does not tolerate two typos', () => {
    expect(runSearch('wxyi').links).toEqual([]);
  });

  it('tolerates no typo in a query of two characters', () => {
    expect(runSearch('wk').links).toEqual([]);
  });

  it('ranks the link that the query resolves to above the text matches', () => {
    const links = [{ keyword: 'guide', title: 'Oncall guide' }, { keyword: 'on-call' }].map(
      buildLink,
    );

    expect(listKeywords(createSearch(links)('oncall').links)).toEqual(['on-call', 'guide']);
  });

  it('does not match a short typo inside a long keyword', () => {
    expect(runSearch('torx').links).toEqual([]);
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

describe('createSearchIndex', () => {
  const createIndex = () => createSearchIndex({ links: LINKS, tags: TAGS });

  it('ranks the exact keyword above a prefix match with more uses', () => {
    expect(createIndex().search('on').links[0].keyword).toBe('on');
  });

  it('finds a link that was added after the same query', () => {
    const searchIndex = createIndex();
    searchIndex.search('wik');

    searchIndex.replaceLink(undefined, buildLink({ keyword: 'wiki2' }));

    expect(listKeywords(searchIndex.search('wik').links)).toEqual(['wiki', 'wiki2']);
  });
});

describe('getResultGoPath', () => {
  it.each([
    ['go/jira/OPS-12', 'jira/OPS-12'],
    ['jir', 'jira'],
  ])('opens the first result of %s as %s', (query, expectedGoPath) => {
    const { links, resolution } = runSearch(query);

    expect(getResultGoPath({ query, resolution, link: links[0] })).toBe(expectedGoPath);
  });
});
