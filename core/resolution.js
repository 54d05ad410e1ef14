import encodeUrl from 'encodeurl';
import { createValidationError } from './errors.js';
import { addToKeywordIndex } from './keywordIndex.js';
import { getLookupKey, normalizeKeyword } from './keywords.js';
import { MAX_ALIAS_DEPTH, MAX_KEYWORD_LENGTH } from './limits.js';
import { decodeEscapes, getGoPath, joinUrl, splitUrl } from './urls.js';
import { fillUrlTemplate } from './urlTemplates.js';

const PASTED_PUNCTUATION = '.,;:!)]>\'"';
const LOOKUP_KEY_CHARACTERS = /^[a-z0-9/]*$/;

function normalizeTypedKeyword(rawPath) {
  const text = decodeEscapes(rawPath).toLowerCase();
  let length = text.length;
  while (length > 0 && PASTED_PUNCTUATION.includes(text[length - 1])) length -= 1;
  return text.slice(0, length);
}

/** Lists each split of `path` into a possible keyword and its remainder, longest keyword first. */
function listCandidates(path) {
  const segments = path.split('/');
  const candidates = [];
  for (let segmentCount = 1; segmentCount <= segments.length; segmentCount += 1) {
    const rawKeyword = segments.slice(0, segmentCount).join('/');
    const keyword = normalizeTypedKeyword(rawKeyword);
    const lookupKey = getLookupKey(keyword);
    if (keyword === '' || lookupKey.length > MAX_KEYWORD_LENGTH) break;
    if (!LOOKUP_KEY_CHARACTERS.test(lookupKey)) break;
    // As in "(see go/wiki/)", punctuation alone after the trailing slash is not a remainder.
    const suffix = path.slice(rawKeyword.length + 1);
    candidates.unshift({
      keyword,
      lookupKey,
      remainder: normalizeTypedKeyword(suffix) ? suffix : '',
    });
  }
  return candidates;
}

function findMatch(keywordIndex, path) {
  for (const { keyword, lookupKey, remainder } of listCandidates(path)) {
    const links = keywordIndex.get(lookupKey) ?? [];
    const link = links.length === 1 ? links[0] : links.find((other) => other.keyword === keyword);
    if (link) return { link, remainder };
  }
  return null;
}

function applyRemainder(link, remainder) {
  if (remainder === '') return link.url;
  if (link.urlTemplate) return fillUrlTemplate(link.urlTemplate, remainder) ?? link.url;
  const parts = splitUrl(link.url);
  return joinUrl({ ...parts, base: `${parts.base.replace(/\/$/, '')}/${remainder}` });
}

function appendQueryAndFragment(url, request) {
  const { base, query, fragment } = splitUrl(url);
  return joinUrl({
    base,
    query: query && request.query ? `${query}&${request.query}` : request.query || query,
    fragment: request.fragment ?? fragment,
  });
}

/**
 * Resolves `goPath`, the raw text after `go/` with any query and fragment, to one of
 * `{ status: 'found', link, destination }`, where `link` is the one that counts the visit,
 * `{ status: 'unknown', keyword }` and `{ status: 'alias_loop', link }`.
 */
export function resolveKeyword(keywordIndex, goPath) {
  let requestedLink;
  let currentPath = goPath;
  // The path that an 'unknown' result reports. After an alias, it excludes the request's remainder.
  let targetPath = goPath;
  for (let aliasDepth = 0; aliasDepth <= MAX_ALIAS_DEPTH; aliasDepth += 1) {
    const request = splitUrl(currentPath);
    const match = findMatch(keywordIndex, request.base);
    if (!match) {
      const keyword = normalizeKeyword(normalizeTypedKeyword(splitUrl(targetPath).base));
      return { status: 'unknown', keyword };
    }
    requestedLink ??= match.link;
    const url = appendQueryAndFragment(applyRemainder(match.link, match.remainder), request);
    currentPath = getGoPath(url);
    if (currentPath === null) {
      return { status: 'found', link: requestedLink, destination: encodeUrl(url) };
    }
    targetPath = getGoPath(match.link.url) ?? currentPath;
  }
  return { status: 'alias_loop', link: requestedLink };
}

/**
 * Runs `resolveKeyword` without a complete index. `loadLinks(lookupKeys)` returns the links that
 * have those lookup keys. It is called at least once, and again for each alias that is followed.
 */
export async function resolveKeywordWithLoader(loadLinks, goPath) {
  const keywordIndex = new Map();
  let missingKeys = listCandidates(splitUrl(goPath).base).map(({ lookupKey }) => lookupKey);
  const trackingIndex = {
    get(lookupKey) {
      if (!keywordIndex.has(lookupKey)) missingKeys.push(lookupKey);
      return keywordIndex.get(lookupKey);
    },
  };

  let resolution;
  do {
    const links = await loadLinks(missingKeys);
    for (const lookupKey of missingKeys) keywordIndex.set(lookupKey, []);
    for (const link of links) addToKeywordIndex(keywordIndex, link);
    missingKeys = [];
    resolution = resolveKeyword(trackingIndex, goPath);
  } while (missingKeys.length > 0);
  return resolution;
}

/** Throws `validation_failed` when `link`, once saved, would be an alias that never resolves. */
export async function assertNoAliasLoop(loadLinks, link) {
  const loadLinksAfterSave = async (lookupKeys) => {
    const otherLinks = (await loadLinks(lookupKeys)).filter(({ id }) => id !== link.id);
    return lookupKeys.includes(getLookupKey(link.keyword)) ? [...otherLinks, link] : otherLinks;
  };
  const goPathsByField = { url: link.keyword, urlTemplate: link.keyword + '/~'.repeat(9) };

  for (const [field, goPath] of Object.entries(goPathsByField)) {
    if (!link[field] || getGoPath(link[field]) === null) continue;
    const { status } = await resolveKeywordWithLoader(loadLinksAfterSave, goPath);
    if (status === 'alias_loop') {
      throw createValidationError({
        [field]: `This leads back to itself, or through more than ${MAX_ALIAS_DEPTH} go links`,
      });
    }
  }
}
