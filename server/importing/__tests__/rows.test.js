import { describe, expect, it } from 'vitest';
import { IMPORTER_ID, planFile, planJson, planLines } from './planFile.js';

const DOCS_URL = 'https://docs.example.test';

const planLink = (fields, options) =>
  planJson([{ keyword: 'wiki', url: DOCS_URL, ...fields }], options);

describe('keywords', () => {
  it.each(['go/wiki/eng', '/wiki/eng/', 'http://go/wiki/eng', 'go / wiki // eng'])(
    'reads %s as wiki/eng without an adjustment',
    async (keyword) => {
      const { createdRows } = await planLines([`${keyword},${DOCS_URL}`]);

      expect(createdRows).toMatchObject([{ keyword: 'wiki/eng', adjustments: [] }]);
    },
  );

  it.each(['On-Call', 'on.call', 'on call'])(
    'reports the change of %s to on-call',
    async (keyword) => {
      const { createdRows } = await planLines([`${keyword},${DOCS_URL}`]);

      expect(createdRows).toMatchObject([
        { keyword: 'on-call', adjustments: [{ message: `Keyword changed from “${keyword}”` }] },
      ]);
    },
  );
});

describe('duplicate keywords', () => {
  const links = [{ keyword: 'wiki', url: DOCS_URL, urlTemplate: null }];

  it('leaves a link with the same URL unchanged', async () => {
    const plan = await planLines(['WIKI,docs.example.test'], { links });

    expect(plan).toMatchObject({ createdCount: 0, unchangedCount: 1, rejectedRows: [] });
  });

  it('rejects a keyword that exists with another URL', async () => {
    const { rejectedRows } = await planLines([`wiki,${DOCS_URL}/new`], { links });

    expect(rejectedRows).toMatchObject([
      { code: 'duplicate_keyword', message: 'go/wiki already exists with another URL' },
    ]);
  });

  it('compares a repeated keyword with its first row', async () => {
    const plan = await planLines([`wiki,${DOCS_URL}`, `wiki,${DOCS_URL}`, `wiki,${DOCS_URL}/new`]);

    expect(plan).toMatchObject({
      createdCount: 1,
      unchangedRows: [{ rowNumber: 3, message: 'Same as row 2' }],
      rejectedRows: [{ rowNumber: 4, message: 'go/wiki is also in row 2 with another URL' }],
    });
  });
});

describe('fields', () => {
  it('uses the host as a missing title', async () => {
    const { createdRows } = await planLink();

    expect(createdRows).toMatchObject([{ title: 'docs.example.test', adjustments: [] }]);
  });

  it('puts a title on one line', async () => {
    const { links } = await planLink({ title: 'Team\n  wiki' });

    expect(links[0].title).toBe('Team wiki');
  });

  it.each([
    ['title', 120],
    ['description', 500],
  ])('shortens a %s to %i characters and reports it', async (field, maxLength) => {
    const { links, createdRows } = await planLink({ [field]: '😀'.repeat(maxLength + 1) });

    expect(links[0][field]).toBe(`${'😀'.repeat(maxLength - 1)}…`);
    expect(createdRows[0].adjustments).toMatchObject([{ code: `${field}_shortened` }]);
  });

  it('reports a single word that was read as a URL', async () => {
    const { createdRows } = await planLink({ url: 'TBD' });

    expect(createdRows[0].adjustments).toMatchObject([{ code: 'url_completed' }]);
  });

  it('reuses a tag of the library, ignoring letter case', async () => {
    const tags = [{ id: 'tag-id', lowercaseName: 'hr' }];

    const { links, createdTagCount } = await planLink({ tags: ['HR', 'hr', 'IT'] }, { tags });

    expect(links[0].tags).toEqual(['tag-id', 'IT']);
    expect(createdTagCount).toBe(1);
  });

  it.each([
    [{ keyword: 'c++' }, 'Keyword: Use only a–z, 0–9, -, _ and /. Try c'],
    [{ keyword: 'k'.repeat(65) }, 'Keyword: Use at most 64 characters'],
    [{ url: 'javascript:alert(1)' }, 'URL: Use an http or https address'],
    [{ url: `${DOCS_URL}/${'%s'.repeat(4000)}` }, 'URL: Use at most 2048 characters'],
    [{ title: 'a\0b' }, 'Title: Remove the line break or hidden character'],
    [{ tags: ['t'.repeat(41)] }, 'Tag name: Use at most 40 characters'],
    [{ tags: [...'abcdefghijk'] }, 'Tags: Choose at most 10 tags'],
    [{ private: 'maybe' }, 'Write yes or no for private, not “maybe”'],
  ])('rejects invalid row %# with its cause', async (fields, expectedMessage) => {
    const { rejectedRows } = await planLink(fields);

    expect(rejectedRows).toMatchObject([{ rowNumber: 1, message: expectedMessage }]);
  });

  it.each(['private,yes', 'unlisted,TRUE', 'visibility,Private'])(
    'rejects a row with %s',
    async (pair) => {
      const [column, value] = pair.split(',');

      const { rejectedRows } = await planFile(`keyword,url,${column}\nwiki,${DOCS_URL},${value}`);

      expect(rejectedRows).toMatchObject([{ code: 'private_link' }]);
    },
  );
});

describe('dates and counts', () => {
  const buildCsv = (dates) =>
    ['keyword,url,created', ...dates.map((date, index) => `k${index},${DOCS_URL},${date}`)].join(
      '\n',
    );

  it('takes the date order from another row', async () => {
    const { links } = await planFile(buildCsv(['01/02/2024', '25/02/2024']));

    expect(links[0].createdAt).toBe('2024-02-01T00:00:00.000Z');
  });

  it('rejects the rows whose date order nothing determines', async () => {
    const { rejectedRows } = await planFile(buildCsv(['01/02/2024', '2024-02-25']));

    expect(rejectedRows).toMatchObject([{ rowNumber: 2, code: 'ambiguous_date' }]);
  });

  it('reads n/a as no value', async () => {
    const { links } = await planLink({ createdAt: 'N/A', useCount: '-' });

    expect(links).toMatchObject([{ createdAt: null, useCount: 0 }]);
  });

  it('reads full-width digits', async () => {
    const { links } = await planLink({ useCount: '１２８４' });

    expect(links[0].useCount).toBe(1284);
  });
});

describe('owners', () => {
  const members = [{ email: 'kim@example.test', userId: 'kim-id' }];

  it.each([
    ['Kim Lee <KIM@example.test>', 'kim-id', null, []],
    ['new@example.test', IMPORTER_ID, 'new@example.test', [{ code: 'pending_owners' }]],
    ['Kim', IMPORTER_ID, null, [{ code: 'unknown_owners' }]],
    ['', IMPORTER_ID, null, []],
  ])('gives the link of %j to %s', async (owner, creatorId, pendingOwnerEmail, notices) => {
    const plan = await planLink({ owner }, { members });

    expect(plan).toMatchObject({ links: [{ creatorId, pendingOwnerEmail }], notices });
  });
});
