import { getGoPath, splitOnce, stripGoPrefix } from '@hopword/core';

export const GO_ORIGIN_PATTERN = '*://go/*';
export const REDIRECT_PAGE = 'redirect.html';
/** Chrome rewrites a request for a go link to this path, followed by the request's URL. */
export const INTERCEPT_PATH = 'intercept/';

// Safari picks Google's host by region. Chrome and Firefox always use www.google.com.
const GOOGLE_REGIONS = 'ca ch co.in co.jp co.uk com.au com.br com.mx de es fr ie it nl pl se';

/** `path` and `parameter` are regular expressions. A `*.` host includes its subdomains. */
export const SEARCH_ENGINES = [
  {
    hosts: ['www.google.com'],
    regionalHosts: GOOGLE_REGIONS.split(' ').map((region) => `www.google.${region}`),
    path: '/search',
    parameter: 'q',
  },
  { hosts: ['www.bing.com'], path: '/search', parameter: 'q' },
  { hosts: ['duckduckgo.com'], path: '/', parameter: 'q' },
  { hosts: ['*.search.yahoo.com'], path: '/(?:yhs/)?search', parameter: 'p' },
  { hosts: ['www.ecosia.org'], path: '/search', parameter: 'q' },
  { hosts: ['search.brave.com'], path: '/search', parameter: 'q' },
  { hosts: ['kagi.com'], path: '/search', parameter: 'q' },
  { hosts: ['www.qwant.com'], path: '/', parameter: 'q' },
  { hosts: ['www.startpage.com'], path: '/(?:do|sp)/d?search', parameter: 'q(?:uery)?' },
];

function listHosts({ hosts, regionalHosts = [] }, includesRegions) {
  return includesRegions ? [...hosts, ...regionalHosts] : hosts;
}

function matchesHost(hostname, host) {
  return host.startsWith('*.') ? `.${hostname}`.endsWith(host.slice(1)) : hostname === host;
}

export function listSearchOriginPatterns({ includesRegions = false } = {}) {
  const hosts = SEARCH_ENGINES.flatMap((engine) => listHosts(engine, includesRegions));
  return hosts.map((host) => `https://${host}/*`);
}

/**
 * Matches, ignoring letter case and the host, a search URL whose query is one word that starts
 * with `go/`. The first group is that word. The syntax is valid in JavaScript and in Chrome's RE2.
 */
export function getSearchUrlPattern({ path, parameter }) {
  const nonSpaceCharacter = '(?:[^&#+%]|%[^2]|%2[^0])';
  const query = `(go(?:/|%2F)${nonSpaceCharacter}+)(?:\\+|%20)*`;
  return `^[^?#]*\\.[a-z]+${path}\\?(?:[^#]*&)?${parameter}=${query}(?:[&#].*)?$`;
}

/** Returns what follows `go/` in a URL on the host `go` or in a search for `go/...`, or null. */
export function getRequestedGoPath(url) {
  const goPath = getGoPath(url);
  if (goPath !== null || !URL.canParse(url)) return goPath;

  const { hostname } = new URL(url);
  const engine = SEARCH_ENGINES.find((candidate) =>
    listHosts(candidate, true).some((host) => matchesHost(hostname, host)),
  );
  const match = engine && new RegExp(getSearchUrlPattern(engine), 'i').exec(url);
  return match ? stripGoPrefix(new URLSearchParams(`query=${match[1]}`).get('query')) : null;
}

/** The extension's page that resolves `requestUrl`. The URL is its fragment, without escaping. */
export function getRedirectPageUrl(browser, requestUrl) {
  return `${browser.runtime.getURL(REDIRECT_PAGE)}#${requestUrl}`;
}

export function getRequestUrl(redirectPageUrl) {
  return splitOnce(redirectPageUrl, '#')[1] ?? '';
}
