import { normalizeKeyword, stripGoPrefix } from '@hopword/core';

const PARAMETER_SEGMENT = /^(?:%s|\{[*1-9]\})$/i;

/**
 * Converts another tool's keyword. `parameterCount` is the number of trailing placeholder
 * segments, as in `pr/%s/%s`, and `originalKeyword` is the file's spelling of `keyword`.
 */
export function convertKeyword(text) {
  const path = text
    .split('/')
    .map((segment) => segment.trim())
    .join('/');
  const segments = stripGoPrefix(path.replace(/^\/+/, '')).split('/').filter(Boolean);
  const keywordLength = segments.findLastIndex((segment) => !PARAMETER_SEGMENT.test(segment)) + 1;
  const originalKeyword = segments.slice(0, keywordLength).join('/');
  return {
    keyword: normalizeKeyword(originalKeyword).replace(/[.\s]/g, '-'),
    originalKeyword,
    parameterCount: segments.length - keywordLength,
  };
}

/** Protects a stored keyword that itself starts with `go/` from `convertKeyword`. */
export function escapeKeyword(keyword) {
  return keyword.startsWith('go/') ? `go/${keyword}` : keyword;
}
