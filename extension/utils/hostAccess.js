import { GO_ORIGIN_PATTERN, listSearchOriginPatterns } from './goRequests.js';

/** The pattern has no port, because Firefox matches none. */
export function getServerOriginPattern(serverUrl) {
  const { protocol, hostname } = new URL(serverUrl);
  return `${protocol}//${hostname}/*`;
}

/** Whether the user allows the host `go`, `serverOrigins` and at least one search engine. */
export async function hasHostAccess(browser, serverOrigins) {
  const hasOrigins = (origins) => browser.permissions.contains({ origins });
  const [hasRequiredAccess, ...searchAccess] = await Promise.all([
    hasOrigins([GO_ORIGIN_PATTERN, ...serverOrigins]),
    ...listSearchOriginPatterns().map((origin) => hasOrigins([origin])),
  ]);
  return hasRequiredAccess && searchAccess.includes(true);
}
