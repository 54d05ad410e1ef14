import { MAX_IMPORT_BYTES } from '@hopword/core';
import { expect, it } from 'vitest';
import { loadUpload } from '../loadUpload.js';

it.each([
  ['links.CSV', '[Draft] links', 'csv'],
  ['links.jsonl', '', 'json'],
  ['bookmarks.htm', '', 'html'],
  ['export', '\ufeff\n{"Short":"wiki"}', 'json'],
  ['links.txt', 'keyword\turl', 'csv'],
])('reads %s with the content %j as %s', async (fileName, content, expectedFormat) => {
  const { format } = await loadUpload(new File([content], fileName));

  expect(format).toBe(expectedFormat);
});

it('refuses a file over the size limit', async () => {
  const file = new File([new Uint8Array(MAX_IMPORT_BYTES + 1)], 'links.csv');

  await expect(loadUpload(file)).rejects.toThrow('The file is larger than 20 MB');
});
