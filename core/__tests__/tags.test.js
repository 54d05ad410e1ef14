import { expect, it } from 'vitest';
import { compareNames, countLinksByTag, findByName, groupTags, tagNameField } from '../index.js';

const classifications = [
  { id: 'department', name: 'Department' },
  { id: 'project', name: 'Project' },
];
const tags = [
  { id: 'design', name: 'Design', classificationId: 'department' },
  { id: 'cafe', name: 'Café', classificationId: null },
];
const summarizeSections = (query) =>
  groupTags({ tags, classifications, query }).map((section) => [
    section.title,
    section.tags.length,
  ]);

it('groups tags by classification, with the unclassified ones last', () => {
  expect(summarizeSections('')).toEqual([
    ['Department', 1],
    ['Project', 0],
    ['Other tags', 1],
  ]);
});

it('lists only the sections that have a matching tag', () => {
  expect(summarizeSections('CAFE')).toEqual([['Other tags', 1]]);
});

it('counts the links of each tag', () => {
  const linkCounts = countLinksByTag([{ tagIds: ['design', 'cafe'] }, { tagIds: ['design'] }]);

  expect(Object.fromEntries(linkCounts)).toEqual({ design: 2, cafe: 1 });
});

it('finds a name in another letter case', () => {
  expect(findByName(tags, ' DESIGN ')).toBe(tags[0]);
});

it('sorts names without regard to letter case and diacritics', () => {
  const items = ['Zoo', 'Édition', 'api', 'Finance'].map((name) => ({ name }));

  expect(items.sort(compareNames).map(({ name }) => name)).toEqual([
    'api',
    'Édition',
    'Finance',
    'Zoo',
  ]);
});

it.each([
  [40, true],
  [41, false],
])('treats a tag name of %i characters as valid: %s', (length, isValid) => {
  expect(tagNameField.safeParse('t'.repeat(length)).success).toBe(isValid);
});
