import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import {
  assertNoAliasLoop,
  createKeywordIndex,
  getLookupKey,
  resolveKeyword,
  resolveKeywordWithLoader,
} from '../index.js';
import { buildLink } from './buildLink.js';

const buildLinks = (rows) =>
  rows.map(([keyword, url, urlTemplate]) => buildLink({ keyword, url, urlTemplate }));
const createLoader = (links) => (keys) =>
  links.filter((link) => keys.includes(getLookupKey(link.keyword)));

const LINKS = buildLinks([
  ['wiki', 'https://docs.example.test/wiki'],
  ['wiki/eng', 'https://eng.example.test'],
  ['meeting-notes', 'https://notes.example.test/?view=all#today'],
  ['jira', 'https://jira.example.test', 'https://jira.example.test/browse/{*}'],
  ['find', 'https://find.example.test', 'https://find.example.test/?q={*}'],
  ['pr', 'https://git.example.test', 'https://git.example.test/{1}/pull/{2}'],
  ['report', 'https://bi.example.test/a%20b?path=x%2fy&flag'],
  ['docs', 'http://go/wiki'],
  ['japan', 'https://docs.example.test/日本'],
  ['constructor', 'https://build.example.test'],
  ['on-call', 'https://hyphen.example.test'],
  ['on_call', 'https://underscore.example.test'],
  ['broken', 'http://go/missing'],
]);
const resolvePath = (goPath, links = LINKS) => resolveKeyword(createKeywordIndex(links), goPath);

describe('resolveKeyword', () => {
  it.each([
    ['wiki', 'https://docs.example.test/wiki'],
    ['WIKI', 'https://docs.example.test/wiki'],
    ['wiki/', 'https://docs.example.test/wiki'],
    ['wiki.', 'https://docs.example.test/wiki'],
    ['wiki)', 'https://docs.example.test/wiki'],
    ['wiki/).', 'https://docs.example.test/wiki'],
    ['wiki%22%3E', 'https://docs.example.test/wiki'],
    ['wiki/Setup', 'https://docs.example.test/wiki/Setup'],
    ['wiki/A%2fb//(c).', 'https://docs.example.test/wiki/A%2fb//(c).'],
    ['wiki/eng/', 'https://eng.example.test'],
    ['wiki/eng/oncall', 'https://eng.example.test/oncall'],
    ['wiki?Page%20Size=1', 'https://docs.example.test/wiki?Page%20Size=1'],
    ['wiki#faq', 'https://docs.example.test/wiki#faq'],
    ['meetingnotes', 'https://notes.example.test/?view=all#today'],
    ['meeting.notes', 'https://notes.example.test/?view=all#today'],
    ['meeting-notes/May?a=1', 'https://notes.example.test/May?view=all&a=1#today'],
    ['meeting-notes#may', 'https://notes.example.test/?view=all#may'],
    ['on_call', 'https://underscore.example.test'],
    ['jira', 'https://jira.example.test'],
    ['jira/OPS-12', 'https://jira.example.test/browse/OPS-12'],
    ['jira/$&', 'https://jira.example.test/browse/$&'],
    ['find/R&D', 'https://find.example.test/?q=R%26D'],
    ['find/C++%20faq', 'https://find.example.test/?q=C%2B%2B%20faq'],
    ['find/100%', 'https://find.example.test/?q=100%25'],
    ['pr/api/7', 'https://git.example.test/api/pull/7'],
    ['pr/api/7/files', 'https://git.example.test/api/pull/7'],
    ['pr/api', 'https://git.example.test'],
    ['pr/api/', 'https://git.example.test'],
    ['report', 'https://bi.example.test/a%20b?path=x%2fy&flag'],
    ['docs/Setup', 'https://docs.example.test/wiki/Setup'],
    ['japan', 'https://docs.example.test/%E6%97%A5%E6%9C%AC'],
    ['constructor', 'https://build.example.test'],
  ])('resolves go/%s to %s', (goPath, expectedUrl) => {
    expect(resolvePath(goPath).destination).toBe(expectedUrl);
  });

  it.each([
    ['wikipedia', 'wikipedia'],
    ['Nope/).', 'nope'],
    ['oncall', 'oncall'],
    ['broken', 'missing'],
    ['broken/page', 'missing'],
    ['', ''],
  ])('reports go/%s as the unknown keyword "%s"', (goPath, keyword) => {
    expect(resolvePath(goPath)).toEqual({ status: 'unknown', keyword });
  });

  it('returns the requested alias as the link that counts the visit', () => {
    expect(resolvePath('docs').link.keyword).toBe('docs');
  });

  it.each([
    [5, 'found'],
    [6, 'alias_loop'],
  ])('gives a chain of %i aliases the status %s', (aliasCount, status) => {
    const aliases = Array.from({ length: aliasCount }, (_value, index) => [
      `a${index}`,
      `http://go/a${index + 1}`,
    ]);
    const links = buildLinks([...aliases, [`a${aliasCount}`, 'https://end.example.test']]);

    expect(resolvePath('a0', links).status).toBe(status);
  });

  it("keeps the link's host and prints a legal URL, whatever follows the keyword", () => {
    const directLinks = LINKS.filter((link) => link.url.startsWith('https'));
    const property = fc.property(
      fc.constantFrom(...directLinks),
      fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
      (link, remainder) => {
        const { destination } = resolvePath(`${link.keyword}/${remainder}`);
        expect(new URL(destination).host).toBe(new URL(link.url).host);
        expect(destination).toMatch(/^[!-~]+$/);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});

describe('resolveKeywordWithLoader', () => {
  it('loads once for a link that is not an alias', async () => {
    const loadLinks = vi.fn(createLoader(LINKS));

    await resolveKeywordWithLoader(loadLinks, 'wiki/eng/oncall');

    expect(loadLinks.mock.calls).toEqual([[['wiki/eng/oncall', 'wiki/eng', 'wiki']]]);
  });

  it("finds the longest match of an alias's target", async () => {
    const { destination } = await resolveKeywordWithLoader(createLoader(LINKS), 'docs/eng');

    expect(destination).toBe('https://eng.example.test');
  });
});

describe('assertNoAliasLoop', () => {
  it.each([
    ['itself', { keyword: 'wiki', url: 'http://go/wiki' }, 'url'],
    ['an alias of itself', { keyword: 'wiki', url: 'http://go/docs' }, 'url'],
    ['a path under itself', { keyword: 'new', url: 'http://go/new/page' }, 'url'],
    ['itself in its template', { keyword: 'new', urlTemplate: 'http://go/new/{*}' }, 'urlTemplate'],
  ])('refuses a link to %s', async (_description, fields, field) => {
    await expect(assertNoAliasLoop(createLoader(LINKS), buildLink(fields))).rejects.toHaveProperty(
      `details.fields.${field}`,
    );
  });

  it('accepts an alias whose target does not exist yet', async () => {
    const link = buildLink({ keyword: 'new', url: 'http://go/later' });

    await expect(assertNoAliasLoop(createLoader(LINKS), link)).resolves.toBeUndefined();
  });
});
