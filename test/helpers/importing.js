import { readFileSync } from 'node:fs';
import { EXPORT_FORMATS } from '../../server/exporting/formats.js';

export function readImportFixture(fileName) {
  return readFileSync(new URL(`../fixtures/import/${fileName}`, import.meta.url));
}

/** A CSV file of `rowCount` valid links. */
export function buildLinksCsv(rowCount, keywordPrefix = 'link') {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `${keywordPrefix}${index},https://docs.example.test/${index}`,
  );
  return ['keyword,url', ...rows].join('\n');
}

/** The text of an export of `links`, built without a database. */
export function formatExportFile(format, links) {
  const { formatHeader, formatLinks, footer } = EXPORT_FORMATS[format];
  const header = formatHeader({ workspace: { name: 'Ops' }, tags: [], classifications: [] });
  return header + formatLinks(links) + footer;
}

/** Sends `content`, a string or a Buffer, as the team's admin. `query` may override the format. */
export function sendImport(server, { admin, workspace }, content, query) {
  const search = new URLSearchParams({ format: 'csv', ...query });
  return server.request('POST', `/workspaces/${workspace.id}/import?${search}`, {
    as: admin,
    body: Buffer.from(content),
  });
}

/** The response's `body` is parsed for the `json` format, and text for the others. */
export function requestExport(server, { admin, workspace }, format) {
  return server.request('GET', `/workspaces/${workspace.id}/export?format=${format}`, {
    as: admin,
  });
}
