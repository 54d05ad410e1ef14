import { describe, expect, it } from 'vitest';
import { planFile, planJson, planLines } from './planFile.js';

const ORIGIN = 'https://git.example.test';

const planLink = (keyword, url) => planJson([{ Short: keyword, Long: url }]);

describe('URL templates', () => {
  it.each([
    ['pr/%s', '/pull/%s', '', '/pull/{*}'],
    ['pr/%s/%s', '/%s/pull/%s', '', '/{1}/pull/{2}'],
    ['pr/{*}', '/pull/{*}', '', '/pull/{*}'],
    ['pr', '/{2}/{1}', '', '/{2}/{1}'],
    ['pr', '/?a=%s&b=%S', '', '/?a={*}&b={*}'],
    ['pr', '/pull/{{.Path}}', '', '/pull/{*}'],
    ['pr', '/?q={{QueryEscape .Path}}', '', '/?q={*}'],
    ['pr', '/?q={{ .Path | QueryEscape }}', '', '/?q={*}'],
    ['pr', '/a/ {{- PathEscape .Path -}} /b', '', '/a/{*}/b'],
    ['pr', '/{{if .Path}}pull/{{.Path}}{{else}}pulls{{end}}', '/pulls', '/pull/{*}'],
    ['pr', '/team{{with .Path}}/{{.}}{{end}}', '/team', '/team/{*}'],
  ])('converts %j with the path %j', async (keyword, path, expectedPath, expectedTemplatePath) => {
    const { links } = await planLink(keyword, ORIGIN + path);

    expect(links).toMatchObject([
      { keyword: 'pr', url: ORIGIN + expectedPath, urlTemplate: ORIGIN + expectedTemplatePath },
    ]);
  });

  it.each([
    ['pr', '/{{.User}}'],
    ['pr', '/{{.Now.Format "2006"}}'],
    ['pr', '/{{ToLower .Path}}'],
    ['pr', '/{{if .Path}}{{.Path}}{{else}}{{.User}}{{end}}'],
    ['pr', '/{{if .Path}}{{.}}{{end}}'],
    ['pr', '/{{if .Path}}a{{else}}b{{end}}'],
    ['pr', '/{{if .Path}}{{.Path}}'],
    ['pr', '/{{.Path}}{{end}}'],
    ['pr', '/{{.Path'],
    ['pr/%s', '/pulls'],
    ['pr/%s/%s', '/pull/%s'],
  ])('rejects %j with the path %j', async (keyword, path) => {
    const { rejectedRows } = await planLink(keyword, ORIGIN + path);

    expect(rejectedRows).toMatchObject([{ keyword: 'pr', code: 'unsupported_template' }]);
  });

  it('rejects a placeholder in the host', async () => {
    const { rejectedRows } = await planLink('site/%s', 'https://%s.example.test');

    expect(rejectedRows[0].message).toBe('URL template: Put placeholders after the host');
  });

  it('gives an alias that has only a template its target as the URL', async () => {
    const { links } = await planLink('ops/%s', 'http://go/jira/OPS-%s');

    expect(links).toMatchObject([{ url: 'http://go/jira', urlTemplate: 'http://go/jira/OPS-{*}' }]);
  });
});

describe('a keyword with a plain row and a template row', () => {
  const header = 'keyword,url,title,tags,visits';
  const lines = [`pr,${ORIGIN}/pulls,,git,4`, `pr/%s,${ORIGIN}/pull/%s,Reviews,Git|dev,30`];

  it.each([
    ['plain', lines],
    ['template', lines.toReversed()],
  ])('becomes one link when the %s row is first', async (_description, orderedLines) => {
    const { links, unchangedRows } = await planFile([header, ...orderedLines].join('\n'));

    expect(links).toMatchObject([
      {
        url: `${ORIGIN}/pulls`,
        urlTemplate: `${ORIGIN}/pull/{*}`,
        title: 'Reviews',
        tags: ['git', 'dev'],
        useCount: 34,
      },
    ]);
    expect(unchangedRows).toMatchObject([{ rowNumber: 3, message: 'Combined with row 2' }]);
  });

  it('rejects a second template', async () => {
    const { rejectedRows } = await planLines([
      `pr,${ORIGIN}`,
      `pr/%s,${ORIGIN}/%s`,
      `pr/%s/%s,${ORIGIN}/%s/pull/%s`,
    ]);

    expect(rejectedRows).toMatchObject([{ rowNumber: 4, code: 'duplicate_keyword' }]);
  });

  it('does not add a template to a link in the library', async () => {
    const links = [{ keyword: 'pr', url: ORIGIN, urlTemplate: null }];

    const { rejectedRows } = await planLines([`pr/%s,${ORIGIN}/%s`], { links });

    expect(rejectedRows[0].message).toBe('go/pr already exists without this URL template');
  });
});
