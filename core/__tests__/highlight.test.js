import { describe, expect, it } from 'vitest';
import { getMatchContext, highlightMatches } from '../index.js';
import { buildLink } from './buildLink.js';

const TAGS = [{ id: 'mobile', name: 'Mobile app' }];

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
