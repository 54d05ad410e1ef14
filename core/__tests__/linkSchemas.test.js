import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createLinkSchema, linkFormSchema, updateLinkSchema, visitSchema } from '../index.js';

const VALID_INPUT = { keyword: 'wiki', url: 'https://docs.example.test' };
const parseField = (field, value) => linkFormSchema.safeParse({ ...VALID_INPUT, [field]: value });
const generateIds = (length) => Array.from({ length }, () => randomUUID());
const buildUrl = (length) => 'https://example.test/'.padEnd(length, 'a');

describe('linkFormSchema', () => {
  it.each([
    ['keyword', ' go/Wiki ', 'wiki'],
    ['keyword', '/wiki/', 'wiki'],
    ['keyword', 'a//b', 'a/b'],
    ['keyword', 'admin', 'admin'],
    ['url', 'docs.example.test', 'https://docs.example.test'],
    ['url', 'wiki.example.test:8080/x', 'https://wiki.example.test:8080/x'],
    ['url', 'localhost:3000', 'https://localhost:3000'],
    ['url', 'http://[::1]:3000/a', 'http://[::1]:3000/a'],
    ['url', 'go/wiki', 'http://go/wiki'],
    ['url', 'https://docs.example.test/日本', 'https://docs.example.test/日本'],
    ['title', '', 'docs.example.test'],
    ['description', ' ', null],
    ['description', 'two\nlines', 'two\nlines'],
    ['urlTemplate', '', null],
    ['urlTemplate', 'jira.example.test/{*}', 'https://jira.example.test/{*}'],
  ])('turns the %s %j into %j', (field, value, expectedValue) => {
    expect(parseField(field, value).data[field]).toBe(expectedValue);
  });

  it.each([
    ['keyword', '', 'Enter a keyword'],
    ['keyword', 'setup.py', 'Use only a–z, 0–9, -, _ and /. Try setup-py'],
    ['keyword', 'on call', 'Use only a–z, 0–9, -, _ and /. Try on-call'],
    ['url', '', 'Enter a URL'],
    ['url', 'javascript:alert(1)', 'Use an http or https address'],
    ['url', 'mailto:a@example.test', 'Use an http or https address'],
    ['url', 'tel:911', 'Use an http or https address'],
    ['url', 'ftp://example.test', 'Use an http or https address'],
    ['url', 'https://example.test/a\nb', 'Remove the line break or hidden character'],
    ['url', 'https://example.test:65536', 'Enter a web address, such as docs.example.com'],
    ['url', 'not a url', 'Enter a web address, such as docs.example.com'],
    ['url', 'https://', 'Enter a web address, such as docs.example.com'],
    [
      'url',
      'https://a.example.test\\@b.example.test',
      'Enter a web address, such as docs.example.com',
    ],
    ['title', 'a\0b', 'Remove the line break or hidden character'],
    ['urlTemplate', 'https://{1}.example.test', 'Put placeholders after the host'],
    ['urlTemplate', 'https://example.test{*}', 'Put placeholders after the host'],
    ['urlTemplate', 'https://example.test/a', 'Add a placeholder: {*}, or {1} to {9}'],
  ])('refuses the %s %j', (field, value, message) => {
    expect(parseField(field, value).error.issues).toMatchObject([{ path: [field], message }]);
  });

  it.each([
    ['keyword', 64, (length) => 'k'.repeat(length)],
    ['url', 2048, buildUrl],
    ['title', 120, (length) => '😀'.repeat(length)],
    ['description', 500, (length) => 'd'.repeat(length)],
    ['tagIds', 10, generateIds],
  ])('limits %s to a length of %i', (field, maxLength, buildValue) => {
    expect(parseField(field, buildValue(maxLength)).success).toBe(true);
    expect(parseField(field, buildValue(maxLength + 1)).success).toBe(false);
  });

  it('removes a repeated tag id', () => {
    const tagId = randomUUID();

    expect(parseField('tagIds', [tagId, tagId]).data.tagIds).toEqual([tagId]);
  });

  it('gives an alias its target as the default title', () => {
    expect(parseField('url', 'go/handbook').data.title).toBe('go/handbook');
  });

  it('counts new tags towards the tag limit', () => {
    const input = { ...VALID_INPUT, tagIds: generateIds(10), newTagNames: ['One more'] };

    expect(linkFormSchema.safeParse(input).success).toBe(false);
  });
});

describe('createLinkSchema', () => {
  it('keeps a go/ prefix, which only the form strips', () => {
    const input = { ...VALID_INPUT, workspaceId: randomUUID(), keyword: 'GO/Wiki' };

    expect(createLinkSchema.parse(input).keyword).toBe('go/wiki');
  });
});

describe('updateLinkSchema', () => {
  it('requires updatedAt with a content change', () => {
    expect(updateLinkSchema.safeParse({ title: 'New' }).error.issues[0].path).toEqual([
      'updatedAt',
    ]);
  });

  it('needs no updatedAt for pinned and locked', () => {
    expect(updateLinkSchema.parse({ pinned: true, locked: false })).toEqual({
      pinned: true,
      locked: false,
    });
  });
});

describe('visitSchema', () => {
  it.each([
    ['1969-12-31T23:59:59Z', false],
    ['1970-01-01T00:00:00Z', true],
    ['9999-01-01T00:00:00Z', false],
  ])('treats visitedAt %s as valid: %s', (visitedAt, isValid) => {
    const visit = { id: randomUUID(), visitedAt, source: 'app' };

    expect(visitSchema.safeParse(visit).success).toBe(isValid);
  });
});
