/**
 * The absolute URL that the `next` parameter of `location` asks for, or null when there is none or
 * it is not on this server. A redirect carries the original fragment outside the parameter.
 */
export function getNextUrl({ origin, search, hash }) {
  const nextPath = new URLSearchParams(search).get('next');
  if (!nextPath || !/^\/(?![/\\\s])/.test(nextPath)) return null;
  return origin + nextPath + (nextPath.includes('#') ? '' : hash);
}

/** The route `path`, with a `next` parameter that leads back to `location` unless it is the home page. */
export function addNextParameter(path, { pathname, search, hash }) {
  const relativePath = pathname.slice(1) + search + hash;
  if (relativePath === '') return path;
  return `${path}?${new URLSearchParams({ next: import.meta.env.BASE_URL + relativePath })}`;
}
