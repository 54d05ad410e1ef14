import { randomUUID } from 'node:crypto';
import { createLinkSchema } from '@hopword/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatExportFile } from '../../../test/helpers/importing.js';
import { planFile } from '../../importing/__tests__/planFile.js';
import { removeDuplicateNames } from '../../importing/fields/tagList.js';
import { EXPORT_FORMATS } from '../formats.js';

const FRAGMENTS = [
  ...'aZ0 ,;|"\'=+-@<>&#/\\é😀\u00a0',
  '%s',
  '{*}',
  '{{.Path}}',
  '&amp;',
  '</A>',
  'none',
];

function createTextArbitrary(fragments) {
  return fc.string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 8 });
}

const texts = createTextArbitrary(FRAGMENTS);

/** Links as `POST /links` stores them. */
const storedLinks = fc
  .record({
    workspaceId: fc.constant(randomUUID()),
    keyword: createTextArbitrary([...'a0-_/', 'go/', 'keyword']),
    url: texts.map((path) => `https://docs.example.test/${path}`),
    urlTemplate: fc.option(texts.map((path) => `https://docs.example.test/${path}{1}`)),
    title: texts,
    description: fc.option(createTextArbitrary([...FRAGMENTS, '\n', '\n\n', '\t'])),
    newTagNames: fc.array(texts, { maxLength: 4 }),
  })
  .map((input) => createLinkSchema.safeParse(input).data)
  .filter(Boolean)
  .map(({ workspaceId, newTagNames, ...fields }) => ({
    ...fields,
    tags: removeDuplicateNames(newTagNames),
  }));

const libraries = fc.uniqueArray(storedLinks, { minLength: 1, selector: (link) => link.keyword });

const addCreationTime = (link) => ({ ...link, createdAt: new Date('2024-03-25T18:00:00Z') });

describe('exporting and importing again', () => {
  it.each(Object.keys(EXPORT_FORMATS))('keeps the content of any link in %s', async (format) => {
    const property = fc.asyncProperty(libraries, async (expectedLinks) => {
      const content = formatExportFile(format, expectedLinks.map(addCreationTime));

      const { links } = await planFile(content, { format });

      expect(links).toMatchObject(expectedLinks);
    });

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
