import { expect, it } from 'vitest';
import { buildDeepLink, parseDeepLink } from '../index.js';

it.each([
  ['app://search?q=on%20call', { type: 'search', query: 'on call' }],
  ['app://search', { type: 'search', query: '' }],
  ['app://filter/recent/', { type: 'filter', filterId: 'recent' }],
  ['app://filter/unknown', { type: 'filter', filterId: 'all' }],
  ['app://open/42', { type: 'open', linkId: '42' }],
  ['app://delete/42', null],
  ['https://example.test/search', null],
])('parses %s', (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

it('carries reserved characters through a create link', () => {
  const parameters = {
    keyword: 'a/b',
    url: 'https://example.test/?q=1&r=+#top',
    title: 'R&D plan',
  };

  expect(parseDeepLink(buildDeepLink('create', parameters))).toEqual({
    type: 'create',
    ...parameters,
  });
});
