import * as z from 'zod';
import { getKeywordError, normalizeKeyword, stripGoPrefix } from '../keywords.js';
import { MAX_DESCRIPTION_LENGTH, MAX_TAGS_PER_LINK, MAX_TITLE_LENGTH } from '../limits.js';
import { truncateText } from '../text.js';
import { getGoPath, getUrlError, getUrlHost, normalizeUrl } from '../urls.js';
import { getUrlTemplateError } from '../urlTemplates.js';
import { createStringField, createTextField, idField, timestampField } from './fields.js';
import { tagNameField } from './tags.js';

export const TAG_LIMIT_MESSAGE = `Choose at most ${MAX_TAGS_PER_LINK} tags`;
export const VISIT_SOURCES = ['app', 'browser', 'widget'];

const convertEmptyToNull = (text) => text || null;

const keywordField = createStringField({
  requiredMessage: 'Enter a keyword',
  normalize: normalizeKeyword,
  getError: getKeywordError,
});

const contentFields = {
  keyword: keywordField,
  url: createStringField({
    requiredMessage: 'Enter a URL',
    normalize: normalizeUrl,
    getError: getUrlError,
  }),
  title: createTextField({
    requiredMessage: 'Enter a title',
    maxLength: MAX_TITLE_LENGTH,
  }).optional(),
  description: createTextField({
    minLength: 0,
    maxLength: MAX_DESCRIPTION_LENGTH,
    isMultiline: true,
  })
    .transform(convertEmptyToNull)
    .nullish(),
  urlTemplate: createStringField({
    normalize: normalizeUrl,
    getError: (template) => (template ? getUrlTemplateError(template) : null),
  })
    .transform(convertEmptyToNull)
    .nullish(),
  tagIds: z
    .array(idField)
    .overwrite((ids) => [...new Set(ids)])
    .optional(),
  newTagNames: z.array(tagNameField).optional(),
};

const tagLimitCheck = z.refine(
  ({ tagIds = [], newTagNames = [] }) => tagIds.length + newTagNames.length <= MAX_TAGS_PER_LINK,
  { path: ['tagIds'], error: TAG_LIMIT_MESSAGE },
);

/** The title of a link that was saved without one: its host, or the target of an alias. */
export function getDefaultTitle(url) {
  const goPath = getGoPath(url);
  return truncateText(goPath === null ? getUrlHost(url) : `go/${goPath}`, MAX_TITLE_LENGTH);
}

function applyDefaultTitle(link) {
  return { ...link, title: link.title || getDefaultTitle(link.url) };
}

/** Whether `changes` holds more than `pinned` and `locked`. */
function hasContentChanges(changes) {
  return Object.keys(contentFields).some((field) => changes[field] !== undefined);
}

export const createLinkSchema = z
  .object({ id: idField.optional(), workspaceId: idField, ...contentFields })
  .check(tagLimitCheck)
  .transform(applyDefaultTitle);

export const updateLinkSchema = z
  .object({
    ...contentFields,
    pinned: z.boolean(),
    locked: z.boolean(),
    keepAlias: z.boolean(),
    updatedAt: timestampField,
  })
  .partial()
  .check(tagLimitCheck)
  .refine((changes) => changes.updatedAt !== undefined || !hasContentChanges(changes), {
    path: ['updatedAt'],
    error: 'Required when a field other than pinned or locked changes',
  });

/** What a person types: unlike the API, it accepts a `go/` prefix and an empty title. */
export const linkFormSchema = z
  .object({
    ...contentFields,
    keyword: z.string('Enter a keyword').overwrite(stripGoPrefix).pipe(keywordField),
    title: createTextField({ minLength: 0, maxLength: MAX_TITLE_LENGTH }).optional(),
    keepAlias: z.boolean().optional(),
  })
  .check(tagLimitCheck)
  .transform(applyDefaultTitle);

export const visitSchema = z.object({
  id: idField,
  visitedAt: timestampField,
  source: z.enum(VISIT_SOURCES),
});
