export const RETRY_INTERVAL_MS = 5_000;

/** A query's `refetchInterval` that repeats it only while it fails. */
export function getRetryInterval(query) {
  return query.state.status === 'error' && RETRY_INTERVAL_MS;
}
