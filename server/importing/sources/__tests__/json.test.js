import { describe, expect, it } from 'vitest';
import { readImportFixture } from '../../../../test/helpers/importing.js';
import { planFile, planJson } from '../../__tests__/planFile.js';

const DOCS_URL = 'https://docs.example.test';

const planFixture = (fileName) => planFile(readImportFixture(fileName), { format: 'json' });

describe('golink', () => {
  it('reads links, aliases and templates', async () => {
    const { links, rejectedRows } = await planFixture('golink.jsonl');

    expect(links).toMatchObject([
      { keyword: 'call', url: 'http://go/meet' },
      {
        keyword: 'meet',
        useCount: 64,
        pendingOwnerEmail: 'kim@example.test',
        createdAt: '2022-11-02T08:00:00.000Z',
        updatedAt: '2023-01-15T12:30:00.000Z',
      },
      {
        url: 'https://bugs.example.test/open',
        urlTemplate: 'https://bugs.example.test/find?text={*}',
      },
      { keyword: 'style-guide', createdAt: null },
    ]);
    expect(rejectedRows).toMatchObject([
      { rowNumber: 5, keyword: 'me', code: 'unsupported_template' },
    ]);
  });

  it('reads a file of one line', async () => {
    const { links } = await planJson({ Short: 'wiki', Long: DOCS_URL });

    expect(links).toMatchObject([{ keyword: 'wiki', url: DOCS_URL }]);
  });

  it('rejects only the line that is not JSON, by its position among the records', async () => {
    const content = `\n{"Short":"a","Long":"${DOCS_URL}"}\r\n\r\n{"Short":"b","Lo\r\n`;

    const { createdCount, rejectedRows } = await planFile(content, { format: 'json' });

    expect(createdCount).toBe(1);
    expect(rejectedRows).toMatchObject([{ rowNumber: 2, code: 'malformed_row' }]);
  });
});

describe('Trotto', () => {
  it('reads placeholders and namespaces, and rejects an unlisted link', async () => {
    const { links, rejectedRows } = await planFixture('trotto.json');

    expect(links).toMatchObject([
      {
        keyword: 'ticket',
        url: 'https://desk.example.test/queue',
        urlTemplate: 'https://desk.example.test/view/{*}',
        useCount: 235,
        createdAt: '2021-07-02T10:00:00.250Z',
      },
      { keyword: 'eng/build', urlTemplate: 'https://ci.example.test/{1}/runs/{2}' },
    ]);
    expect(rejectedRows).toMatchObject([{ rowNumber: 4, keyword: 'offer', code: 'private_link' }]);
  });

  it('treats the most used namespace as the default when none is go', async () => {
    const records = ['eng', 'to', 'to'].map((namespace, index) => ({
      namespace,
      shortpath: `link${index}`,
      destination_url: DOCS_URL,
    }));

    const { links } = await planJson(records);

    expect(links.map(({ keyword }) => keyword)).toEqual(['eng/link0', 'link1', 'link2']);
  });
});

describe('GoLinks.io', () => {
  it('reads nested fields, and rejects a private link and one without a URL', async () => {
    const { links, rejectedRows } = await planFixture('golinks-io.json');

    expect(links).toMatchObject([
      {
        keyword: 'runbook',
        description: 'Start here',
        tags: ['ops'],
        pendingOwnerEmail: 'kim@example.test',
        pinned: true,
        useCount: 731,
        createdAt: '2022-04-15T05:20:00.000Z',
      },
    ]);
    expect(rejectedRows).toMatchObject([
      { keyword: 'salary', code: 'private_link' },
      { keyword: 'morning', message: 'URL: Enter a URL' },
    ]);
  });

  it('notes that a page is followed by others', async () => {
    const { notices } = await planJson({ metadata: { links: { next: DOCS_URL } }, results: [] });

    expect(notices).toMatchObject([{ code: 'partial_file' }]);
  });
});

describe('Slash', () => {
  it('reads shortcuts, and rejects a private one', async () => {
    const { links, rejectedRows } = await planFixture('slash.json');

    expect(links).toMatchObject([
      {
        keyword: 'okr',
        url: 'https://plan.example.test/okr',
        title: 'Objectives',
        description: 'This quarter',
        tags: ['planning'],
        useCount: 18,
        createdAt: '2024-01-08T09:00:00.000Z',
      },
    ]);
    expect(rejectedRows).toMatchObject([{ keyword: 'diary', code: 'private_link' }]);
  });
});

describe('malformed JSON', () => {
  it('refuses unbounded nesting', async () => {
    const plan = planFile('['.repeat(2_000_000), { format: 'json' });

    await expect(plan).rejects.toThrow('too many objects and lists');
  });

  it.each([
    [null],
    [7],
    [{ keyword: 'b', url: {} }],
    [{ keyword: 'b', url: DOCS_URL, tags: [{}] }],
  ])('rejects only the record %j', async (record) => {
    const { createdCount, rejectedRows } = await planJson([
      record,
      { keyword: 'a', url: DOCS_URL },
    ]);

    expect(createdCount).toBe(1);
    expect(rejectedRows).toMatchObject([{ rowNumber: 1, code: 'malformed_row' }]);
  });

  it.each([
    ['{"links":[\n{"keyword":"a","url":"b"}', 'The file is not valid JSON'],
    ['keyword,url', 'The file is not valid JSON'],
    ['[{"alias":"a","href":"b"}]', 'Fields found: “alias”, “href”'],
    ['null', 'Fields found: none'],
    ['{"links":[],"tags":[{"name":""}]}', 'Entry 1 of “tags” has an invalid name'],
  ])('names the cause for %j', async (content, expectedText) => {
    await expect(planFile(content, { format: 'json' })).rejects.toMatchObject({
      code: 'import_parse_failed',
      message: expect.stringContaining(expectedText),
    });
  });
});
