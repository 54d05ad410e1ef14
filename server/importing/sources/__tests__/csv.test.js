import { MAX_LINKS_PER_WORKSPACE } from '@hopword/core';
import { describe, expect, it } from 'vitest';
import { buildLinksCsv, readImportFixture } from '../../../../test/helpers/importing.js';
import { planFile, planLines } from '../../__tests__/planFile.js';

const DOCS_URL = 'https://docs.example.test';

describe('CSV sources', () => {
  it('reads a spreadsheet and numbers its rows as the spreadsheet does', async () => {
    const { links, rejectedRows } = await planFile(readImportFixture('spreadsheet.csv'));

    expect(links).toMatchObject([
      { keyword: 'expenses', url: 'https://expenses.example.test', tags: ['Finance', 'Travel'] },
      { keyword: 'lunch', url: 'https://canteen.example.test/?week=2#friday', title: 'Entrées' },
      { keyword: 'budget', title: '=A1+A2' },
    ]);
    expect(rejectedRows).toMatchObject([
      { rowNumber: 7, keyword: 'reception', message: 'URL: Use an http or https address' },
    ]);
  });

  it.each([
    [
      'shlink.csv',
      {
        keyword: 'status',
        url: 'https://status.example.test',
        title: 'Service status',
        tags: ['ops', 'on call'],
        useCount: 312,
        createdAt: '2023-06-14T08:15:00.000Z',
      },
    ],
    [
      'yourls.csv',
      {
        keyword: 'brand',
        title: 'Brand assets',
        useCount: 48,
        createdAt: '2021-09-03T16:20:11.000Z',
      },
    ],
    [
      'yourls-redirects.csv',
      { keyword: 'careers', url: 'https://jobs.example.test', useCount: 905 },
    ],
  ])('reads %s', async (fileName, expectedLink) => {
    const { links } = await planFile(readImportFixture(fileName));

    expect(links).toMatchObject([expectedLink]);
  });

  it('uses the first listed column name that is present', async () => {
    const { links } = await planFile(`name,target,slug,long\nTeam wiki,_blank,wiki,${DOCS_URL}`);

    expect(links).toMatchObject([{ keyword: 'wiki', url: DOCS_URL }]);
  });

  it('names the columns that it does not import', async () => {
    const { notices } = await planFile(`keyword,url,Notes\nwiki,${DOCS_URL},old`);

    expect(notices).toEqual([
      { code: 'ignored_columns', message: 'Columns that are not imported: “Notes”.' },
    ]);
  });
});

describe('CSV dialects', () => {
  it.each([
    ['a BOM', `\ufeffkeyword,url,title\nwiki,${DOCS_URL},"One, two"`],
    ['semicolons', `keyword;url;title\nwiki;${DOCS_URL};One, two`],
    ['tabs', `keyword\turl\ttitle\nwiki\t${DOCS_URL}\tOne, two`],
    ['CRLF', `keyword,url,title\r\nwiki,${DOCS_URL},"One, two"\r\n`],
    ['CR', `keyword,url,title\rwiki,${DOCS_URL},"One, two"\r`],
    ['mixed line endings', `keyword,url,title\r\n\nwiki,${DOCS_URL},"One, two"\n`],
    ['another column order', `title,url,keyword\n"One, two",${DOCS_URL},wiki`],
    [
      'other case and spacing in the header',
      ` GO  LINK ,Destination-URL,Title\nwiki,${DOCS_URL},"One, two"`,
    ],
    ['empty rows', `\n,,\nkeyword,url,title\n\n , ,\nwiki,${DOCS_URL},"One, two"\n\n`],
    ['short rows', `keyword,url,title,tags,owner\nwiki,${DOCS_URL},"One, two"`],
    ['trailing delimiters', `keyword,url,title\nwiki,${DOCS_URL},"One, two",,`],
    ['a title with commas', `Links, by name, 2024\nkeyword;url;title\nwiki;${DOCS_URL};One, two`],
    ['a sep= line', `sep=;\nkeyword;url;title\nwiki;${DOCS_URL};One, two`],
    ['spaces after commas', `keyword, url, title\nwiki, ${DOCS_URL}, "One, two"`],
    ['a repeated header', `keyword,url,title\nwiki,${DOCS_URL},"One, two"\nkeyword,url,title`],
    [
      'a note beside an empty row',
      `keyword,url,title,\n,,,Check these\nwiki,${DOCS_URL},"One, two",`,
    ],
  ])('reads a file with %s', async (_description, content) => {
    const { links, rejectedRows } = await planFile(content);

    expect(links).toMatchObject([{ keyword: 'wiki', url: DOCS_URL, title: 'One, two' }]);
    expect(rejectedRows).toEqual([]);
  });

  it('numbers multi-line rows correctly in a file of several megabytes', async () => {
    const cell = `"${'A line of text\n'.repeat(1000)}"`;
    const lines = Array.from({ length: 200 }, (_, index) => `k${index},${DOCS_URL},${cell}`);

    const { createdRows } = await planFile(['keyword,url,notes', ...lines].join('\n'));

    expect(createdRows).toMatchObject(
      lines.map((_, index) => ({ keyword: `k${index}`, rowNumber: index + 2 })),
    );
  });

  it('counts a row with line breaks in a cell once', async () => {
    const { rejectedRows } = await planFile(`keyword,url,description\na,${DOCS_URL},"1\n2\n3"\nb,`);

    expect(rejectedRows).toMatchObject([{ rowNumber: 3, keyword: 'b' }]);
  });

  it.each([
    ['an unclosed quote', `bad,"${DOCS_URL}`],
    ['text after a closing quote', `"bad" one,${DOCS_URL}`],
    ['over a million characters', `bad,${'"a'.repeat(600_000)}`],
    ['an unquoted delimiter', `bad,${DOCS_URL}/?ids=1,2`],
  ])('rejects only the row with %s', async (_description, line) => {
    const { links, rejectedRows } = await planLines([
      `a,${DOCS_URL}`,
      line,
      `b,${DOCS_URL}`,
      `c,"${DOCS_URL}"`,
    ]);

    expect(links.map(({ keyword }) => keyword)).toEqual(['a', 'b', 'c']);
    expect(rejectedRows).toMatchObject([{ rowNumber: 3, code: 'malformed_row' }]);
  });
});

describe('unreadable CSV files', () => {
  it.each([
    [
      'no URL column',
      'Links\nKeyword;Address\nwiki;x',
      'no URL column. Columns found: “Keyword”, “Address”',
    ],
    ['no header', `wiki,${DOCS_URL}`, 'no keyword column and no URL column'],
    ['no content', ' \n', 'The file is empty'],
    [
      'Windows-1252',
      Buffer.from('keyword,url,title\na,b,Café', 'latin1'),
      'save it as “CSV UTF-8”',
    ],
    ['UTF-16', Buffer.from('\ufeffkeyword,url', 'utf16le'), 'save it as “CSV UTF-8”'],
    ['UTF-16 and no BOM', Buffer.from('keyword,url', 'utf16le'), 'save it as “CSV UTF-8”'],
    [
      'over 100 misplaced quotes',
      `keyword,url\n${'"a" b,c\n'.repeat(101)}`,
      'misplaced quotation mark',
    ],
  ])('names the cause for a file with %s', async (_description, content, expectedText) => {
    await expect(planFile(content)).rejects.toMatchObject({
      code: 'import_parse_failed',
      message: expect.stringContaining(expectedText),
    });
  });

  it('refuses more rows than a workspace holds', async () => {
    await expect(planFile(buildLinksCsv(MAX_LINKS_PER_WORKSPACE + 1))).rejects.toMatchObject({
      code: 'payload_too_large',
      details: { maxLinks: MAX_LINKS_PER_WORKSPACE },
    });
  });
});
