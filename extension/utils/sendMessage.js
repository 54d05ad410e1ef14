import { readReply } from '@hopword/client';
import { browser } from './browser.js';

/** Calls a handler of the background script. Resolves to its result, or throws its AppError. */
export async function sendMessage(type, payload = {}) {
  return readReply(await browser.runtime.sendMessage({ type, payload }));
}
