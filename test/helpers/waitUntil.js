import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue, { timeoutMs = 20_000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition was not met within ${timeoutMs} ms: ${getValue}`);
}
