import { randomUUID } from 'node:crypto';
import { MAX_TAGS_PER_LINK } from '@hopword/core';
import { checkAliases } from './checkAliases.js';
import { convertRow, inferNotation } from './convertRow.js';
import { RowError } from './errors.js';
import { removeDuplicateNames } from './fields/tagList.js';

/** Whether one row has only the `url` and the other only the template, as `jira` and `jira/%s`. */
function areComplementary(first, second) {
  return first.hasUrl !== second.hasUrl && !(first.link.urlTemplate && second.link.urlTemplate);
}

/** Merges `addition` into `planned`. Where both have a value, the row with the `url` wins. */
function mergeRows(planned, addition) {
  const [plain, templated] = planned.hasUrl ? [planned, addition] : [addition, planned];
  const listValues = (field) => [plain.link[field], templated.link[field]].filter(Boolean);
  const tagNames = removeDuplicateNames(listValues('tagNames').flat());
  if (tagNames.length > MAX_TAGS_PER_LINK) {
    const message = `Tags: with those of row ${planned.row.rowNumber}, there are more than ${MAX_TAGS_PER_LINK}`;
    throw new RowError('validation_failed', message);
  }
  Object.assign(planned.link, {
    url: plain.link.url,
    urlTemplate: templated.link.urlTemplate,
    title: (templated.hasTitle && !plain.hasTitle ? templated : plain).link.title,
    description: listValues('description')[0] ?? null,
    tagNames,
    ownerEmail: listValues('ownerEmail')[0] ?? null,
    createdAt: listValues('createdAt').sort()[0] ?? null,
    updatedAt: listValues('updatedAt').sort().at(-1) ?? null,
    useCount: plain.link.useCount + templated.link.useCount,
    pinned: plain.link.pinned || templated.link.pinned,
    locked: plain.link.locked || templated.link.locked,
  });
  planned.hasUrl = true;
  planned.adjustments.push({
    code: 'rows_combined',
    message: `Combined with row ${addition.row.rowNumber}`,
  });
  const isNew = ({ code }) => planned.adjustments.every((other) => other.code !== code);
  planned.adjustments.push(...addition.adjustments.filter(isNew));
}

/** Throws unless `otherLink` already has every destination that the row defines. */
function assertSameDestination({ link, hasUrl }, otherLink, location) {
  const throwDuplicateError = (difference) => {
    throw new RowError('duplicate_keyword', `go/${link.keyword} ${location} ${difference}`);
  };
  if (hasUrl && link.url !== otherLink.url) throwDuplicateError('with another URL');
  if (link.urlTemplate && link.urlTemplate !== otherLink.urlTemplate) {
    throwDuplicateError('without this URL template');
  }
}

function planRow(candidate, storedLinks, plannedOutcomes) {
  const { row, link } = candidate;
  const storedLink = storedLinks.get(link.keyword);
  if (storedLink) {
    assertSameDestination(candidate, storedLink, 'already exists');
    return { status: 'unchanged', row, link: storedLink, message: 'Already in the library' };
  }

  const planned = plannedOutcomes.get(link.keyword);
  if (!planned) {
    const outcome = { status: 'created', ...candidate, link: { id: randomUUID(), ...link } };
    plannedOutcomes.set(link.keyword, outcome);
    return outcome;
  }

  const { rowNumber } = planned.row;
  const isMerge = areComplementary(planned, candidate);
  if (isMerge) mergeRows(planned, candidate);
  else assertSameDestination(candidate, planned.link, `is also in row ${rowNumber}`);
  const message = `${isMerge ? 'Combined with' : 'Same as'} row ${rowNumber}`;
  return { status: 'unchanged', row, link: planned.link, message };
}

/**
 * Returns one outcome for each row, in file order. Each has `status` and `row`, and
 * `created`: `link, adjustments`; `unchanged`: `link, message`; `rejected`: `code, message`.
 */
export function planRows(rows, existingLinks, dateOrder) {
  const notation = inferNotation(rows, dateOrder);
  const storedLinks = new Map(existingLinks.map((link) => [link.keyword, link]));
  const plannedOutcomes = new Map();
  const outcomes = rows.map((row) => {
    try {
      return planRow({ row, ...convertRow(row, notation) }, storedLinks, plannedOutcomes);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      return { status: 'rejected', row, code: error.code, message: error.message };
    }
  });
  return checkAliases(outcomes, existingLinks);
}
