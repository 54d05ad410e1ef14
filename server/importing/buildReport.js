import { formatCount, MAX_KEYWORD_LENGTH, MAX_URL_LENGTH } from '@hopword/core';
import { truncateValue } from './formatValues.js';
import { convertKeyword } from './fields/keyword.js';
import { formatRejectedCsv } from './rejectedCsv.js';

function describeCreatedRow({ row, link, adjustments }) {
  const { keyword, url, urlTemplate, title } = link;
  return { rowNumber: row.rowNumber, keyword, url, urlTemplate, title, adjustments };
}

function describeUnchangedRow({ row, link, message }) {
  return { rowNumber: row.rowNumber, keyword: link.keyword, url: row.url, message };
}

function describeRejectedRow({ row, code, message }) {
  return {
    rowNumber: row.rowNumber,
    keyword: truncateValue(convertKeyword(row.keyword).keyword, 2 * MAX_KEYWORD_LENGTH),
    url: truncateValue(row.url, MAX_URL_LENGTH),
    code,
    message,
  };
}

function listOwnerNotices(createdOutcomes, memberIds) {
  const ownerEmails = createdOutcomes
    .filter(({ row, link }) => row.owner || link.ownerEmail)
    .map(({ link }) => link.ownerEmail);
  const pendingCount = ownerEmails.filter((email) => email && !memberIds.has(email)).length;
  const unknownCount = ownerEmails.filter((email) => !email).length;
  return [
    pendingCount > 0 && {
      code: 'pending_owners',
      message: `You own ${formatCount(pendingCount, 'link')} until the original owner joins this workspace.`,
    },
    unknownCount > 0 && {
      code: 'unknown_owners',
      message: `You own ${formatCount(unknownCount, 'link')} whose owner is not an email address.`,
    },
  ].filter(Boolean);
}

/** The response body of an import, which is the same for a dry run. */
export function buildReport({ outcomes, records, notices, memberIds }) {
  const [created, unchanged, rejected] = ['created', 'unchanged', 'rejected'].map((status) =>
    outcomes.filter((outcome) => outcome.status === status),
  );
  return {
    createdCount: created.length,
    unchangedCount: unchanged.length,
    createdTagCount: records.tags.length,
    createdClassificationCount: records.classifications.length,
    notices: [...notices, ...listOwnerNotices(created, memberIds)],
    createdRows: created.map(describeCreatedRow),
    unchangedRows: unchanged.map(describeUnchangedRow),
    rejectedRows: rejected.map(describeRejectedRow),
    rejectedCsv: rejected.length > 0 ? formatRejectedCsv(rejected) : null,
  };
}
