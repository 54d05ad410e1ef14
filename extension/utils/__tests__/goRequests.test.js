import { expect, it } from 'vitest';
import { getRequestedGoPath } from '../goRequests.js';
import { GO_SEARCH_URLS, OTHER_SEARCH_URLS } from './searchUrls.js';

it.each(GO_SEARCH_URLS)('finds wiki in %s', (url) => {
  expect(getRequestedGoPath(url)).toBe('wiki');
});

it.each([
  ['http://go/', ''],
  ['https://go/wiki/Setup?a=1#top', 'wiki/Setup?a=1#top'],
  ['https://www.google.co.uk/search?q=go/wiki&client=safari', 'wiki'],
  ['https://www.google.com/search?q=go%2Ffind%2FR%26D', 'find/R&D'],
  ['https://www.google.com/search?q=go%2Ffind%2Fc%2B%2B', 'find/c++'],
  ['https://www.google.com/search?q=go%2Fwiki%3FPage%2520Size%3D1', 'wiki?Page%20Size=1'],
  ['https://www.google.com/search?q=go%2Fwiki%2F%E6%97%A5%E6%9C%AC', 'wiki/日本'],
])('reads %s as the go path "%s"', (url, expectedGoPath) => {
  expect(getRequestedGoPath(url)).toBe(expectedGoPath);
});

it.each([
  ...OTHER_SEARCH_URLS,
  'https://go.example.test/wiki',
  'https://www.google.com.example.test/search?q=go%2Fwiki',
  'about:blank',
  '',
])('finds no go path in "%s"', (url) => {
  expect(getRequestedGoPath(url)).toBeNull();
});
