import { MAX_URL_LENGTH } from '@hopword/core';
import { RowError } from '../errors.js';
import { convertGoTemplate } from './goTemplate.js';

/** As a row's `urlTemplate`, states that what resembles a placeholder in its `url` is literal. */
export const NO_TEMPLATE = 'none';

const TEMPLATE_SYNTAX = /%s|\{[*1-9]\}|\{\{/i;
const POSITIONAL_PLACEHOLDERS = /%s|\{\*\}/gi;
const NUMBERED_PLACEHOLDER = /\{[1-9]\}/;
const MAX_PARAMETER_COUNT = 9;
// A Go template holds up to two URLs. Validation rejects anything longer as an over-long URL.
const MAX_SOURCE_LENGTH = 3 * MAX_URL_LENGTH;

export function hasTemplateSyntax(url) {
  return TEMPLATE_SYNTAX.test(url);
}

function createMismatchError() {
  const message = `The keyword and the URL need the same number of placeholders, at most ${MAX_PARAMETER_COUNT}`;
  return new RowError('unsupported_template', message);
}

function convertPlaceholders(url, parameterCount) {
  if (parameterCount <= 1 || NUMBERED_PLACEHOLDER.test(url)) {
    return url.replace(POSITIONAL_PLACEHOLDERS, '{*}');
  }
  let position = 0;
  const urlTemplate = url.replace(POSITIONAL_PLACEHOLDERS, () => `{${(position += 1)}}`);
  if (position !== parameterCount || position > MAX_PARAMETER_COUNT) throw createMismatchError();
  return urlTemplate;
}

/**
 * Converts a row's URL, in any source's template syntax, to `{ url, urlTemplate }`. The one that
 * the row does not define is null. `parameterCount` comes from the row's keyword.
 */
export function convertDestination({ url, urlTemplate }, parameterCount) {
  if (urlTemplate.toLowerCase() === NO_TEMPLATE) return { url, urlTemplate: null };
  if (urlTemplate !== '') return { url: url || null, urlTemplate };
  if (url === '' || url.length > MAX_SOURCE_LENGTH) return { url, urlTemplate: null };
  if (url.includes('{{')) return convertGoTemplate(url);
  if (hasTemplateSyntax(url)) {
    return { url: null, urlTemplate: convertPlaceholders(url, parameterCount) };
  }
  if (parameterCount > 0) throw createMismatchError();
  return { url, urlTemplate: null };
}
