import { createKeywordIndex, resolveKeyword } from '@hopword/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arbitraryFiles, nearlyValidFiles } from './arbitraryFiles.js';
import { planFile } from './planFile.js';

function assertProperty(files, numRuns, predicate) {
  return fc.assert(fc.asyncProperty(files, predicate), { seed: 1, numRuns });
}

describe('planning an arbitrary file', () => {
  it('gives a plan or import_parse_failed', () =>
    assertProperty(arbitraryFiles, 1500, async ({ content, format }) => {
      const result = await planFile(content, { format }).catch((error) => error);

      expect(result).toSatisfy(({ code, links }) => links || code === 'import_parse_failed');
    }));

  it('reports every row exactly once', () =>
    assertProperty(nearlyValidFiles, 200, async ({ content, format, rowCount }) => {
      const { createdRows, unchangedRows, rejectedRows } = await planFile(content, { format });

      const rows = [...createdRows, ...unchangedRows, ...rejectedRows];
      expect(rows).toHaveLength(rowCount);
      expect(new Set(rows.map(({ rowNumber }) => rowNumber)).size).toBe(rowCount);
    }));

  it('creates nothing the second time', () =>
    assertProperty(nearlyValidFiles, 500, async ({ content, format }) => {
      const { links } = await planFile(content, { format });

      const { createdRows } = await planFile(content, { format, links });

      expect(createdRows).toEqual([]);
    }));

  it('creates no alias loop', () =>
    assertProperty(nearlyValidFiles, 200, async ({ content, format }) => {
      const { links } = await planFile(content, { format });

      const keywordIndex = createKeywordIndex(links);
      const statuses = links.map(({ keyword }) => resolveKeyword(keywordIndex, keyword).status);
      expect(statuses).not.toContain('alias_loop');
    }));
});
