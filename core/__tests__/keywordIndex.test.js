import { expect, it } from 'vitest';
import { createKeywordIndex, findLinkByKeyword, removeFromKeywordIndex } from '../index.js';
import { buildLink } from './buildLink.js';

it('removes only the given link from those that share a lookup key', () => {
  const links = [{ keyword: 'on-call' }, { keyword: 'on_call' }].map(buildLink);
  const keywordIndex = createKeywordIndex(links);

  removeFromKeywordIndex(keywordIndex, links[0]);

  expect(findLinkByKeyword(keywordIndex, 'on-call')).toBeUndefined();
  expect(findLinkByKeyword(keywordIndex, 'on_call')).toBe(links[1]);
});
