import { describe, expect, it } from 'vitest';
import { readImportFixture } from '../../../../test/helpers/importing.js';
import { planFile } from '../../__tests__/planFile.js';

const HREF = 'HREF="https://docs.example.test"';

const planBookmarks = (content) => planFile(content, { format: 'html' });

describe('browser bookmarks', () => {
  it('reads keywords, placeholders, tags and descriptions', async () => {
    const { links, rejectedRows } = await planBookmarks(readImportFixture('bookmarks.html'));

    expect(links).toMatchObject([
      {
        keyword: 'code',
        url: 'https://code.example.test',
        urlTemplate: 'https://code.example.test/?query={*}&case=no',
        description: 'Every repository',
        tags: ['dev', 'search'],
        createdAt: '2022-04-15T05:20:00.000Z',
      },
      {
        keyword: 'the-table-tag-do-s-more',
        title: "The <table> tag: do's & more",
        description: null,
      },
    ]);
    expect(rejectedRows).toMatchObject([{ rowNumber: 3, keyword: 'print-page' }]);
  });

  it('truncates a keyword derived from the title to 64 characters and reports it', async () => {
    const { createdRows } = await planBookmarks(`<DT><A ${HREF}>${'x'.repeat(70)}</A>`);

    expect(createdRows).toMatchObject([
      { keyword: 'x'.repeat(64), adjustments: [{ code: 'keyword_derived' }] },
    ]);
  });

  it('keeps the text and line breaks of markup in a description', async () => {
    const content = `<DL><DT><A ${HREF}>Wiki</A><DD>See <A ${HREF}>this</A><BR>first</DL>Footer`;

    const { links } = await planBookmarks(content);

    expect(links).toMatchObject([{ title: 'Wiki', description: 'See this\nfirst' }]);
  });

  it.each([
    ['PRIVATE="1"', 'private_link'],
    ['SHORTCUTURL="find" POST_DATA="q%3D%25s"', 'malformed_row'],
  ])('rejects a bookmark with %s', async (attributes, expectedCode) => {
    const { rejectedRows } = await planBookmarks(`<DT><A ${HREF} ${attributes}>Wiki</A>`);

    expect(rejectedRows).toMatchObject([{ code: expectedCode }]);
  });

  it.each([
    ['a web page', `<html><body><a ${HREF}>Home</a>`, 'The file has no bookmarks'],
    ['unbounded nesting', '<DL>'.repeat(1000), 'too many unclosed HTML tags'],
  ])('refuses %s', async (_description, content, expectedText) => {
    await expect(planBookmarks(content)).rejects.toMatchObject({
      code: 'import_parse_failed',
      message: expect.stringContaining(expectedText),
    });
  });
});
