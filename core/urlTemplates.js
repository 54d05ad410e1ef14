import encodeUrl from 'encodeurl';
import { decodeEscapes, getUrlError, joinUrl, splitUrl } from './urls.js';

const PLACEHOLDERS = /\{([*1-9])\}/g;
const PLACEHOLDER_IN_HOST = /^https?:\/\/[^/?#]*\{/i;

/** Returns the message for an invalid normalized template, or null. */
export function getUrlTemplateError(template) {
  if (PLACEHOLDER_IN_HOST.test(template)) return 'Put placeholders after the host';
  const urlError = getUrlError(template);
  if (urlError) return urlError;
  return template.match(PLACEHOLDERS) ? null : 'Add a placeholder: {*}, or {1} to {9}';
}

function countRequiredSegments(template) {
  const positions = Array.from(template.matchAll(PLACEHOLDERS), ([, name]) => Number(name) || 1);
  return Math.max(1, ...positions);
}

function escapeQueryValue(value) {
  // encodeUrl replaces unpaired surrogates, on which encodeURIComponent throws.
  return encodeURIComponent(decodeEscapes(encodeUrl(value)));
}

/** Returns null when `remainder` has too few segments for the template. */
export function fillUrlTemplate(template, remainder) {
  const segments = remainder.replace(/\/$/, '').split('/');
  if (segments.length < countRequiredSegments(template)) return null;

  const getValue = (name) => (name === '*' ? remainder : segments[Number(name) - 1]);
  const { base, query, fragment } = splitUrl(template);
  return joinUrl({
    base: base.replace(PLACEHOLDERS, (_match, name) => getValue(name)),
    query: query?.replace(PLACEHOLDERS, (_match, name) => escapeQueryValue(getValue(name))),
    fragment: fragment?.replace(PLACEHOLDERS, (_match, name) => getValue(name)),
  });
}

/** An example request and its destination, for the form; null while the template is invalid. */
export function getUrlTemplateExample(keyword, template) {
  if (getUrlTemplateError(template)) return null;
  const sampleSegments = ['abc', '42', 'c', 'd', 'e', 'f', 'g', 'h', 'i'];
  const remainder = sampleSegments.slice(0, countRequiredSegments(template)).join('/');
  return {
    request: `go/${keyword || 'keyword'}/${remainder}`,
    destination: fillUrlTemplate(template, remainder),
  };
}
