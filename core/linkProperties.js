import { formatDate, formatRelativeTime } from './format.js';

function describeResolution({ status, destination, keyword }, formatAddress) {
  if (status === 'found') return formatAddress(destination);
  return status === 'unknown' ? `go/${keyword}, which doesn't exist yet` : 'A loop of go links';
}

/** The `[label, text]` rows of a link's details. `aliasResolution` is null unless it is an alias. */
export function listLinkProperties({ link, aliasResolution, formatAddress = (url) => url }) {
  return [
    ['URL', formatAddress(link.url)],
    aliasResolution && ['Leads to', describeResolution(aliasResolution, formatAddress)],
    link.urlTemplate && ['Template', formatAddress(link.urlTemplate)],
    ['Creator', link.creatorName ?? 'Former member'],
    ['Created', formatDate(link.createdAt)],
    ['Updated', formatRelativeTime(link.updatedAt)],
    ['Uses', link.useCount.toLocaleString()],
  ].filter(Boolean);
}
