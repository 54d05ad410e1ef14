import { expect, it } from 'vitest';
import {
  findLinksByUrl,
  getFaviconUrl,
  getGoPath,
  getShareUrl,
  getUrlTemplateExample,
} from '../index.js';

it.each([
  ['https://user:secret@Docs.example.test:8443/a?b', 'https://docs.example.test:8443/favicon.ico'],
  ['http://go/wiki', null],
])('gives %s the favicon %s', (url, expectedUrl) => {
  expect(getFaviconUrl(url)).toBe(expectedUrl);
});

it.each([
  ['docs.example.test/Wiki', 1],
  ['http://DOCS.example.test/Wiki/', 1],
  ['https://docs.example.test/wiki', 0],
  ['https://docs.example.test/Wiki?page=2', 0],
  ['', 0],
])('finds that %j has %i links', (url, linkCount) => {
  expect(findLinksByUrl([{ url: 'https://www.docs.example.test/Wiki/' }], url)).toHaveLength(
    linkCount,
  );
});

it('builds an example with as many segments as the template needs', () => {
  expect(getUrlTemplateExample('pr', 'https://git.example.test/{1}/pull/{2}')).toEqual({
    request: 'go/pr/abc/42',
    destination: 'https://git.example.test/abc/pull/42',
  });
});

it.each([
  ['http://go/wiki', 'wiki'],
  ['https://GO', ''],
  ['https://go.example.test/wiki', null],
  ['https://golf/wiki', null],
])('gives %s the go path %j', (url, expectedGoPath) => {
  expect(getGoPath(url)).toBe(expectedGoPath);
});

it('includes the workspace in a share URL', () => {
  const options = { serverUrl: 'https://go.example.test', workspaceSlug: 'ops', goPath: 'wiki' };

  expect(getShareUrl(options)).toBe('https://go.example.test/w/ops/wiki');
});
