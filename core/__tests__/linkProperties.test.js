import { expect, it } from 'vitest';
import { formatUrl, listLinkProperties } from '../index.js';
import { buildLink } from './buildLink.js';

const TIMESTAMP = '2027-01-07T12:00:00Z';
const LINK = buildLink({
  keyword: 'wiki',
  creatorName: null,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

const getTextsByLabel = (options) =>
  Object.fromEntries(listLinkProperties({ link: LINK, ...options }));

it('omits the alias and template rows of a plain link', () => {
  expect(Object.keys(getTextsByLabel())).toEqual(['URL', 'Creator', 'Created', 'Updated', 'Uses']);
});

it('labels the creator of a deleted account as a former member', () => {
  expect(getTextsByLabel().Creator).toBe('Former member');
});

it.each([
  [{ status: 'found', destination: 'https://eng.example.test' }, 'eng.example.test'],
  [{ status: 'unknown', keyword: 'docs' }, "go/docs, which doesn't exist yet"],
  [{ status: 'alias_loop' }, 'A loop of go links'],
])('describes the alias resolution %j', (aliasResolution, expectedText) => {
  expect(getTextsByLabel({ aliasResolution, formatAddress: formatUrl })['Leads to']).toBe(
    expectedText,
  );
});
