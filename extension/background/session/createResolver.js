import { rethrowUnexpectedError } from '@hopword/client';
import pTimeout from 'p-timeout';

const MAX_CACHE_AGE_MS = 60_000;
const CHECK_TIMEOUT_MS = 1_500;
const PULL_TIMEOUT_MS = 5_000;

function isFresh(status) {
  const ageMs = Date.now() - status?.syncedAtMs;
  // The age is negative after the clock was set back.
  return ageMs >= 0 && ageMs < MAX_CACHE_AGE_MS;
}

/** Resolves to undefined after `timeoutMs`, while `promise` continues. */
function waitAtMost(promise, timeoutMs) {
  return pTimeout(promise, { milliseconds: timeoutMs, message: false });
}

/**
 * Returns `resolveGoPath(goPath)`, which resolves to a result of core's `resolveKeyword`. A hit
 * works without the server. A miss is only known from the server, so it throws the request's error.
 */
export function createResolver({ keywordCache, cacheSync }) {
  const { pullLibrary, checkForChanges } = cacheSync;

  /** Resolves to the pulled library if the server reports changes in time. */
  async function pullIfChanged() {
    const check = checkForChanges().catch(rethrowUnexpectedError);
    const pull = check
      .then((hasChanges) => (hasChanges ? pullLibrary() : null))
      .catch(rethrowUnexpectedError);
    return (await waitAtMost(check, CHECK_TIMEOUT_MS)) ? waitAtMost(pull, PULL_TIMEOUT_MS) : null;
  }

  return async function resolveGoPath(goPath) {
    const status = await keywordCache.loadStatus();
    const resolution = await keywordCache.resolveKeyword(goPath);
    if (resolution.status !== 'found') return (await pullLibrary()).resolveKeyword(goPath);
    if (isFresh(status)) return resolution;
    return (await pullIfChanged())?.resolveKeyword(goPath) ?? resolution;
  };
}
