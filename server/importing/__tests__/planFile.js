import { planImport } from '../planImport.js';

export const IMPORTER_ID = 'importer-id';

/**
 * Plans an import without a database. Returns the report's fields, `records`, and the new `links`
 * without their random ids and with tag names.
 */
export async function planFile(content, { format = 'csv', dateOrder, ...library } = {}) {
  const { report, records } = await planImport({
    bytes: Buffer.from(content),
    format,
    dateOrder,
    library: { links: [], tags: [], classifications: [], members: [], ...library },
    importerId: IMPORTER_ID,
  });
  const tagNames = new Map(records.tags.map(({ id, name }) => [id, name]));
  const links = records.links.map(({ id, tagIds, ...fields }) => ({
    ...fields,
    tags: tagIds.map((tagId) => tagNames.get(tagId) ?? tagId),
  }));
  return { ...report, records, links };
}

/** Plans a CSV file with a keyword and a URL column and the given `lines`. */
export function planLines(lines, options) {
  return planFile(['keyword,url', ...lines].join('\n'), options);
}

export function planJson(document, options) {
  return planFile(JSON.stringify(document), { format: 'json', ...options });
}
