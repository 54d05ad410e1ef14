import {
  getGoPath,
  getUrlHost,
  getUrlOrigin,
  linkFormSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  normalizeUrl,
  parseEmailList,
} from '@hopword/core';
import { RowError } from './errors.js';
import { quoteValue, truncateValue } from './formatValues.js';
import { mayHaveThreeDecimals, parseCount } from './fields/counts.js';
import { inferDateOrder, parseDate } from './fields/dates.js';
import { convertDestination } from './fields/destination.js';
import { parseFlag } from './fields/flags.js';
import { convertKeyword, escapeKeyword } from './fields/keyword.js';
import { removeDuplicateNames } from './fields/tagList.js';

// Enough for a name and an address.
const MAX_OWNER_LENGTH = 500;
const ABSENT_VALUE = /^(?:|[-–—]|#?n\/?a|null|none|nan|\\n)$/i;

// In reporting order: an invalid template also invalidates the `url` that is derived from it.
const FIELD_LABELS = {
  urlTemplate: 'URL template',
  url: 'URL',
  keyword: 'Keyword',
  title: 'Title',
  description: 'Description',
  newTagNames: 'Tag name',
  tagIds: 'Tags',
};

/** Infers the file's date and count formats. A given `dateOrder` overrides the inference. */
export function inferNotation(rows, dateOrder) {
  return {
    dateOrder: dateOrder ?? inferDateOrder(rows.flatMap((row) => [row.createdAt, row.updatedAt])),
    allowsThreeDecimals: mayHaveThreeDecimals(rows.map((row) => row.useCount)),
  };
}

function parseOptional(text, parseValue, option) {
  // NFKC turns full-width digits into ASCII ones.
  return ABSENT_VALUE.test(text) ? null : parseValue(text.normalize('NFKC'), option);
}

function isFlagSet(row, field) {
  return parseOptional(row[field], parseFlag, field) ?? false;
}

/** The `url` of a link with only a template: its origin, or the target of an alias. */
function deriveUrl(urlTemplate) {
  const template = normalizeUrl(urlTemplate);
  if (getGoPath(template) === null) return getUrlOrigin(template) ?? '';
  return template.slice(0, template.lastIndexOf('/', template.indexOf('{')));
}

function validateContent(input) {
  const { data, error } = linkFormSchema.safeParse(input);
  if (!error) return data;
  const [message] = Object.entries(FIELD_LABELS).flatMap(([field, label]) => {
    const issue = error.issues.find(({ path }) => path[0] === field);
    return issue ? `${label}: ${issue.message}` : [];
  });
  throw new RowError('validation_failed', message);
}

function listAdjustments(row, { originalKeyword, fullTitle }, content) {
  const adjustments = [];
  const addAdjustment = (code, message) => adjustments.push({ code, message });
  if (row.isKeywordDerived) addAdjustment('keyword_derived', 'Keyword made from the title');
  if (originalKeyword !== content.keyword) {
    addAdjustment('keyword_changed', `Keyword changed from ${quoteValue(originalKeyword)}`);
  }
  // A note such as "TBD" in the URL column is also a valid intranet host name.
  if (content.url === `https://${row.url}` && !getUrlHost(content.url).includes('.')) {
    addAdjustment('url_completed', `${quoteValue(row.url)} was read as a web address`);
  }
  if (fullTitle && fullTitle !== content.title) {
    addAdjustment('title_shortened', `Title shortened to ${MAX_TITLE_LENGTH} characters`);
  }
  if (row.description && row.description !== content.description) {
    const message = `Description shortened to ${MAX_DESCRIPTION_LENGTH} characters`;
    addAdjustment('description_shortened', message);
  }
  return adjustments;
}

/**
 * Converts a common row to `{ link, adjustments, hasUrl, hasTitle }`, or throws a RowError. The
 * two flags are false where the link's value is a default and not the row's own.
 */
export function convertRow(row, { dateOrder, allowsThreeDecimals }) {
  if (row.syntaxError) throw new RowError('malformed_row', row.syntaxError);
  const restriction = ['private', 'unlisted'].find((field) => isFlagSet(row, field));
  if (restriction) {
    const message = `This link is ${restriction}, and here every member would see it`;
    throw new RowError('private_link', message);
  }

  const { keyword, originalKeyword, parameterCount } = convertKeyword(row.keyword);
  const { url, urlTemplate } = convertDestination(row, parameterCount);
  const fullTitle = row.title.replace(/[\t\n\r]\s*/g, ' ');
  const content = validateContent({
    keyword: escapeKeyword(keyword),
    url: url ?? deriveUrl(urlTemplate),
    urlTemplate,
    title: truncateValue(fullTitle, MAX_TITLE_LENGTH),
    description: truncateValue(row.description, MAX_DESCRIPTION_LENGTH),
    newTagNames: removeDuplicateNames(row.tags),
  });

  const link = {
    keyword: content.keyword,
    url: content.url,
    urlTemplate: content.urlTemplate,
    title: content.title,
    description: content.description,
    tagNames: content.newTagNames,
    ownerEmail: parseEmailList(truncateValue(row.owner, MAX_OWNER_LENGTH)).emails[0] ?? null,
    createdAt: parseOptional(row.createdAt, parseDate, dateOrder),
    updatedAt: parseOptional(row.updatedAt, parseDate, dateOrder),
    useCount: parseOptional(row.useCount, parseCount, allowsThreeDecimals) ?? 0,
    pinned: isFlagSet(row, 'pinned'),
    locked: isFlagSet(row, 'locked'),
  };
  const adjustments = listAdjustments(row, { originalKeyword, fullTitle }, content);
  return { link, adjustments, hasUrl: url !== null, hasTitle: fullTitle !== '' };
}
