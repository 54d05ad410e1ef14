// URLs are split with patterns because `URL` normalizes its input, and a stored URL never changes.
import { MAX_URL_LENGTH } from './limits.js';
import { countCharacters, splitOnce } from './text.js';

const SCHEME = /^[a-z][a-z0-9+.-]*:/i;
const HOST_AND_PORT = /^[a-z0-9._-]+:\d{1,5}(?:[/?#]|$)/i;
// These take digits after the colon, so they would otherwise be read as a host and a port.
const NUMERIC_SCHEME = /^(?:tel|sms|fax|callto|facetime|sip|geo|mailto|javascript|data):/i;
const HTTP_ORIGIN = /^(https?:\/\/)([^/?#]*)/i;
const AUTHORITY = /^(?:[^\s\\{}]*@)?([\w.\u00a1-\uffff-]+|\[[0-9a-f:.]+\])(?::(\d{1,5}))?$/i;
const GO_ORIGIN = /^https?:\/\/go(?:\/|(?=[?#]|$))/i;
const CONTROL_CHARACTER = /[\p{Cc}\p{Cs}\u2028\u2029]/u;
const MAX_PORT = 65_535;

/** Trims a typed URL and prepends the scheme when it is missing. */
export function normalizeUrl(text) {
  const url = text.trim();
  if (url === '') return url;
  if (/^go\//i.test(url)) return `http://${url}`;
  if (url.startsWith('//')) return `https:${url}`;
  const hasScheme = NUMERIC_SCHEME.test(url) || (SCHEME.test(url) && !HOST_AND_PORT.test(url));
  return hasScheme ? url : `https://${url}`;
}

function parseOrigin(url) {
  const [, scheme, authority = ''] = HTTP_ORIGIN.exec(url) ?? [];
  const [, hostname, port] = AUTHORITY.exec(authority) ?? [];
  if (!hostname || /^\.|\.\.|\s/.test(hostname) || Number(port) > MAX_PORT) return null;
  return { scheme, hostname: hostname.toLowerCase(), port };
}

/** Returns the message for an invalid normalized URL, or null. */
export function getUrlError(url) {
  if (url === '') return 'Enter a URL';
  if (countCharacters(url) > MAX_URL_LENGTH) return `Use at most ${MAX_URL_LENGTH} characters`;
  if (CONTROL_CHARACTER.test(url)) return 'Remove the line break or hidden character';
  if (!HTTP_ORIGIN.test(url)) return 'Use an http or https address';
  if (!parseOrigin(url)) return 'Enter a web address, such as docs.example.com';
  return null;
}

export function getUrlHost(url) {
  return parseOrigin(url)?.hostname ?? '';
}

/** The scheme, host and port of `url`, without credentials; null when it is not a web address. */
export function getUrlOrigin(url) {
  const origin = parseOrigin(url);
  if (!origin) return null;
  return `${origin.scheme.toLowerCase()}${origin.hostname}${origin.port ? `:${origin.port}` : ''}`;
}

/** Returns what follows `http://go/` in `url`, or null when its host is not `go`. */
export function getGoPath(url) {
  const match = GO_ORIGIN.exec(url);
  return match ? url.slice(match[0].length) : null;
}

/** The favicon on the link's own origin. An alias has none. */
export function getFaviconUrl(url) {
  const origin = getGoPath(url) === null ? getUrlOrigin(url) : null;
  return origin && `${origin}/favicon.ico`;
}

/** `query` and `fragment` are undefined when the URL has no `?` or `#`. */
export function splitUrl(url) {
  const [beforeFragment, fragment] = splitOnce(url, '#');
  const [base, query] = splitOnce(beforeFragment, '?');
  return { base, query, fragment };
}

export function joinUrl({ base, query, fragment }) {
  const querySuffix = query === undefined ? '' : `?${query}`;
  const fragmentSuffix = fragment === undefined ? '' : `#${fragment}`;
  return base + querySuffix + fragmentSuffix;
}

/** Decodes percent-escapes once. An escape sequence that is not UTF-8 stays as written. */
export function decodeEscapes(text) {
  return text.replace(/(?:%[0-9a-f]{2})+/gi, (sequence) => {
    try {
      return decodeURIComponent(sequence);
    } catch (error) {
      if (error instanceof URIError) return sequence;
      throw error;
    }
  });
}

/** The address that opens `goPath` in any browser. */
export function getShareUrl({ serverUrl, workspaceSlug, goPath }) {
  return `${serverUrl}/w/${workspaceSlug}/${goPath}`;
}

function getComparableUrl(url) {
  const { base, query, fragment } = splitUrl(url);
  const address = base.replace(HTTP_ORIGIN, (_match, _scheme, host) => host.toLowerCase());
  return joinUrl({ base: address.replace(/^www\./, '').replace(/\/$/, ''), query, fragment });
}

/** Finds the links to `url`, ignoring the scheme, `www.`, the host's case and a trailing slash. */
export function findLinksByUrl(links, url) {
  const comparableUrl = getComparableUrl(normalizeUrl(url));
  // Two cheap tests reject most links before the comparison.
  const maxLength = comparableUrl.length + 'https://www./'.length;
  const [, path = ''] = splitOnce(splitUrl(comparableUrl).base, '/');
  return links.filter(
    (link) =>
      link.url.length <= maxLength &&
      link.url.includes(path) &&
      getComparableUrl(link.url) === comparableUrl,
  );
}
