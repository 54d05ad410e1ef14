import { rethrowUnexpectedError } from '@hopword/client';
import pTimeout from 'p-timeout';

const MAX_CACHE_AGE_MS = 60_000;
const CHECK_TIMEOUT_MS = 1_500;
const PULL_TIMEOUT_MS = 5_000;
// Loading the library blocks the thread, so a pull that no redirect awaits lets it finish first.
const DEFERRED_PULL_DELAY_MS = 1_000;

function isFresh(status) {
  const ageMs = Date.now() - status?.syncedAtMs;
  // The age is negative after the clock was set back.
  return ageMs >= 0 && ageMs < MAX_CACHE_AGE_MS;
}

/** Resolves to undefined after `timeoutMs`, while `promise` continues. */
function waitWithTimeout(promise, timeoutMs) {
  return pTimeout(promise, { milliseconds: timeoutMs, message: false });
}

/**
 * Returns `resolveGoPath(goPath)`, which resolves to a result of core's `resolveKeyword`. A hit
 * works without the server. A miss is only known from the server, so it throws the request's error.
 */
export function createResolver({ keywordCache, cacheSync }) {
  const { pullLibrary, checkForChanges } = cacheSync;

  async function resolveWithChanges(goPath, { hasChanges, records }) {
    if (!records) return (await pullLibrary()).resolveKeyword(goPath);
    if (hasChanges) {
      setTimeout(() => pullLibrary().catch(rethrowUnexpectedError), DEFERRED_PULL_DELAY_MS);
    }
    return keywordCache.resolveKeyword(goPath, records);
  }

  /** Resolves to undefined when the server does not answer in time. */
  async function confirmResolution(goPath) {
    const check = checkForChanges();
    const resolution = check
      .then((changes) => resolveWithChanges(goPath, changes))
      .catch(rethrowUnexpectedError);
    const hasResponded = await waitWithTimeout(
      check.catch(rethrowUnexpectedError),
      CHECK_TIMEOUT_MS,
    );
    return hasResponded && waitWithTimeout(resolution, PULL_TIMEOUT_MS);
  }

  return async function resolveGoPath(goPath) {
    const status = await keywordCache.loadStatus();
    const resolution = await keywordCache.resolveKeyword(goPath);
    if (resolution.status !== 'found') return resolveWithChanges(goPath, await checkForChanges());
    return isFresh(status) ? resolution : ((await confirmResolution(goPath)) ?? resolution);
  };
}
