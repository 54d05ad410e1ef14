import { getFilter } from './filters.js';
import { splitOnce } from './text.js';
import { splitUrl } from './urls.js';

export const APP_SCHEME = 'app';
const APP_PREFIX = `${APP_SCHEME}://`;

/** Builds `app://<path>?<parameters>`, such as `buildDeepLink('create', { keyword })`. */
export function buildDeepLink(path, parameters = {}) {
  const query = new URLSearchParams(parameters).toString();
  return APP_PREFIX + path + (query ? `?${query}` : '');
}

/** Returns the `{ type, ... }` that an `app://` URL asks for, or null for any other URL. */
export function parseDeepLink(url) {
  if (!url.startsWith(APP_PREFIX)) return null;
  const { base, query } = splitUrl(url.slice(APP_PREFIX.length));
  const [type, argument = ''] = splitOnce(base.replace(/^\/|\/$/g, ''), '/');
  const parameters = new URLSearchParams(query);
  const getParameter = (name) => parameters.get(name) ?? '';

  switch (type) {
    case 'search':
      return { type, query: getParameter('q') };
    case 'filter':
      return { type, filterId: getFilter(argument).id };
    case 'open':
      return { type, linkId: argument };
    case 'create':
      return {
        type,
        keyword: getParameter('keyword'),
        url: getParameter('url'),
        title: getParameter('title'),
      };
    case 'connect':
      return { type, serverUrl: getParameter('server'), email: getParameter('email') };
    default:
      return null;
  }
}
