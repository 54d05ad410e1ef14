import { describe, expect, it } from 'vitest';
import { readImportFixture } from '../../../test/helpers/importing.js';
import { planFile, planJson, planLines } from './planFile.js';

const listCauses = (rows) => rows.map(({ keyword, message }) => ({ keyword, message }));

describe('the file of rejected rows', () => {
  it('is null when no row is rejected', async () => {
    const { rejectedCsv } = await planLines(['wiki,docs.example.test']);

    expect(rejectedCsv).toBeNull();
  });

  it('imports with every field once the row is fixed', async () => {
    const record = {
      keyword: 'help',
      title: '+1 desk',
      description: 'One\nTwo',
      tags: ['IT, EU', 'Office'],
      owner: 'kim@example.test',
      createdAt: '2024-03-25',
      useCount: 7,
      pinned: true,
    };
    const { rejectedCsv } = await planJson([{ ...record, url: 'ftp://help.example.test' }]);
    const expectedPlan = await planJson([{ ...record, url: 'https://help.example.test' }]);

    const { links, notices } = await planFile(rejectedCsv.replace('ftp:', 'https:'));

    expect(links).toHaveLength(1);
    expect({ links, notices }).toEqual({
      links: expectedPlan.links,
      notices: expectedPlan.notices,
    });
  });

  it.each([
    ['spreadsheet.csv', 'csv'],
    ['golink.jsonl', 'json'],
    ['trotto.json', 'json'],
    ['golinks-io.json', 'json'],
    ['slash.json', 'json'],
    ['bookmarks.html', 'html'],
  ])('of %s is rejected for the same causes until it is fixed', async (fileName, format) => {
    const { rejectedCsv, rejectedRows } = await planFile(readImportFixture(fileName), { format });

    const secondPlan = await planFile(rejectedCsv);

    expect(listCauses(secondPlan.rejectedRows)).toEqual(listCauses(rejectedRows));
  });

  it('keeps formulas as text', async () => {
    const { rejectedCsv } = await planFile('keyword,url,title,tags\n =1+1,-2,@SUM(A1),+3');

    expect(rejectedCsv).toContain(`"'=1+1","'-2","'@SUM(A1)","'+3"`);
  });

  it('holds the original text of a malformed row', async () => {
    const { rejectedCsv } = await planLines(['map,maps.example.test/?at=1,2']);

    expect(rejectedCsv).toContain(',map,,"map,maps.example.test/?at=1,2"');
  });
});
