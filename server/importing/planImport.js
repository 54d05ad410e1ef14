import { assertWithinLinkLimit } from '../services/linkLimit.js';
import { buildReport } from './buildReport.js';
import { planRows } from './planRows.js';
import { planTags } from './planTags.js';
import { readImportFile } from './sources/readImportFile.js';

/**
 * Decides, without I/O, what importing `bytes` into `library` (see `loadLibrary`) does. Returns
 * the `report`, and the `records` to insert: classifications, tags and links.
 */
export async function planImport({ bytes, format, dateOrder, library, importerId }) {
  const file = readImportFile(bytes, format);
  const outcomes = await planRows(file.rows, library.links, dateOrder);
  const newLinks = outcomes.filter(({ status }) => status === 'created').map(({ link }) => link);
  assertWithinLinkLimit(library.links.length + newLinks.length);

  const { tags, classifications } = planTags(file, library);
  const memberIds = new Map(library.members.map(({ email, userId }) => [email, userId]));
  const links = newLinks.map(({ tagNames, ownerEmail, ...fields }) => ({
    ...fields,
    updatedAt: fields.updatedAt ?? fields.createdAt,
    tagIds: tagNames.map((name) => tags.ensureId(name)),
    creatorId: memberIds.get(ownerEmail) ?? importerId,
    pendingOwnerEmail: memberIds.has(ownerEmail) ? null : ownerEmail,
  }));

  const records = { classifications: classifications.newRecords, tags: tags.newRecords, links };
  return { records, report: buildReport({ outcomes, records, notices: file.notices, memberIds }) };
}
