import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const MINUTE_MS = 60_000;
const RELATIVE_TIME_LIMIT_MS = 30 * 24 * 60 * MINUTE_MS;

export function formatDate(timestamp) {
  const options = { day: 'numeric', month: 'short', year: 'numeric' };
  return new Date(timestamp).toLocaleDateString(undefined, options);
}

/** "2 days ago" within 30 days, and the date after that. */
export function formatRelativeTime(timestamp, nowMs = Date.now()) {
  const elapsedMs = nowMs - new Date(timestamp).getTime();
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs >= RELATIVE_TIME_LIMIT_MS) return formatDate(timestamp);
  return formatDistanceStrict(timestamp, nowMs, { addSuffix: true, roundingMethod: 'floor' });
}

/** "1 link", "1,284 links". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatUrl(url) {
  return url.replace(/^https?:\/\//i, '');
}
