import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isValidKeyword } from '../keywords.js';
import { linkFormSchema } from '../schemas/links.js';
import { parseSharedText, suggestKeywordForPage } from '../sharedText.js';

const PAGE_URL = 'https://docs.example.test/p';

describe('parseSharedText', () => {
  it.each([
    [`Q3 plan\n${PAGE_URL}`, PAGE_URL, 'Q3 plan'],
    [`${PAGE_URL}\r\nQ3 plan`, PAGE_URL, 'Q3 plan'],
    [` ${PAGE_URL} `, PAGE_URL, ''],
    [`Q3 plan (draft) - ${PAGE_URL}`, PAGE_URL, 'Q3 plan (draft)'],
    [`Read this: ${PAGE_URL}.`, PAGE_URL, 'Read this'],
    [`Q3 plan (${PAGE_URL}), by Friday`, PAGE_URL, 'Q3 plan'],
    [`[Q3 plan](${PAGE_URL})`, PAGE_URL, 'Q3 plan'],
    [`[OPS-12] Outage <${PAGE_URL}>`, PAGE_URL, '[OPS-12] Outage'],
    [`"${PAGE_URL}"`, PAGE_URL, ''],
    [`Go (${PAGE_URL}/Go_(game)).`, `${PAGE_URL}/Go_(game)`, 'Go'],
    [`計画：${PAGE_URL}/日本。以上`, `${PAGE_URL}/日本`, '計画'],
    [`First ${PAGE_URL} https://other.example.test`, PAGE_URL, 'First'],
    [`${PAGE_URL}/Acme_Inc.`, `${PAGE_URL}/Acme_Inc.`, ''],
    [`Report ${PAGE_URL}?a=x%2fy&b[]=1#top`, `${PAGE_URL}?a=x%2fy&b[]=1#top`, 'Report'],
    ['Build HTTP://ci:8080/job', 'HTTP://ci:8080/job', 'Build'],
    ['docs.example.test/p', PAGE_URL, ''],
    ['go/wiki', 'http://go/wiki', ''],
  ])('splits %j', (text, url, title) => {
    expect(parseSharedText({ text })).toEqual({ url, title });
  });

  it.each([null, '', 'Lunch at noon', '3.14', 'mailto:a@example.test', 'javascript:alert(1)'])(
    'returns null for %j',
    (text) => {
      expect(parseSharedText({ text, title: 'Note' })).toBeNull();
    },
  );

  it("prefers the sharing app's title to the surrounding text", () => {
    const share = { text: `Look at ${PAGE_URL}`, title: ' Q3\nplan ' };

    expect(parseSharedText(share).title).toBe('Q3 plan');
  });

  it('ignores a title that repeats the text', () => {
    expect(parseSharedText({ text: PAGE_URL, title: PAGE_URL }).title).toBe('');
  });

  it('always returns a title that the form accepts', () => {
    const anyText = fc.string({ unit: 'binary', size: 'large' });
    fc.assert(
      fc.property(anyText, (prefix) => {
        const { title } = parseSharedText({ text: `${prefix}\0\ud800 ${PAGE_URL}` });
        return linkFormSchema.safeParse({ keyword: 'a', url: PAGE_URL, title }).success;
      }),
    );
  });
});

describe('suggestKeywordForPage', () => {
  it.each([
    ['Q3 plan', PAGE_URL, 'q3-plan'],
    ['Roadmap - Acme Docs', PAGE_URL, 'roadmap'],
    ['(3) Inbox | Mail', PAGE_URL, 'inbox'],
    ['The guide to expenses and travel policy', PAGE_URL, 'guide-expenses-travel'],
    ["Café's CI/CD", PAGE_URL, 'cafes-ci-cd'],
    ['計画', 'https://docs.example.test/team/On%20Call.html?a=1', 'on-call'],
    ['', 'https://www.status.example.test/', 'status'],
    ['', 'https://日本.example.test', ''],
  ])('turns %j at %s into %j', (title, url, expectedKeyword) => {
    expect(suggestKeywordForPage({ title, url })).toBe(expectedKeyword);
  });

  it('always returns a valid keyword', () => {
    fc.assert(
      fc.property(fc.string({ size: 'large' }), (title) =>
        isValidKeyword(suggestKeywordForPage({ title, url: PAGE_URL })),
      ),
    );
  });
});
