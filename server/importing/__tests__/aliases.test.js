import { describe, expect, it } from 'vitest';
import { planLines } from './planFile.js';

const DOCS_URL = 'https://docs.example.test';

const listKeywords = (rows) => rows.map(({ keyword }) => keyword);

describe('aliases', () => {
  it('accepts an alias to a later row', async () => {
    const { createdRows } = await planLines(['docs,go/wiki', `wiki,${DOCS_URL}`]);

    expect(createdRows).toMatchObject([
      { url: 'http://go/wiki', adjustments: [] },
      { keyword: 'wiki' },
    ]);
  });

  it('reports an alias whose target is missing', async () => {
    const { createdRows } = await planLines(['docs,go/wiki']);

    expect(createdRows[0].adjustments).toEqual([
      { code: 'target_missing', message: 'Leads to go/wiki, which does not exist yet' },
    ]);
  });

  it('rejects every row of a cycle and keeps the others', async () => {
    const plan = await planLines(['a,go/b', `wiki,${DOCS_URL}`, 'b,go/a', 'a,go/b']);

    expect(listKeywords(plan.createdRows)).toEqual(['wiki']);
    expect(plan.rejectedRows).toMatchObject(
      [2, 4, 5].map((rowNumber) => ({ rowNumber, code: 'alias_loop' })),
    );
  });

  it('rejects a cycle through a link in the library', async () => {
    const links = [{ keyword: 'a', url: 'http://go/b', urlTemplate: null }];

    const { rejectedRows } = await planLines(['b,go/a'], { links });

    expect(rejectedRows).toMatchObject([{ keyword: 'b', code: 'alias_loop' }]);
  });

  it('rejects a cycle through a template', async () => {
    const { rejectedRows } = await planLines([`a,${DOCS_URL}`, 'a/%s,go/a/x/%s']);

    expect(rejectedRows).toMatchObject([{ code: 'alias_loop' }, { code: 'alias_loop' }]);
  });

  it('rejects only the start of a chain of six aliases', async () => {
    const aliases = [1, 2, 3, 4, 5, 6].map((index) => `k${index},go/k${index + 1}`);

    const { rejectedRows } = await planLines([...aliases, `k7,${DOCS_URL}`]);

    expect(listKeywords(rejectedRows)).toEqual(['k1']);
  });
});
