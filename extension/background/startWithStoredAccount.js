import { createJsonStorage } from '@hopword/client';
import { createApproval } from './createApproval.js';
import { createPageHandlers } from './createPageHandlers.js';
import { createRouter } from './createRouter.js';
import { listenForMessages } from './listenForMessages.js';
import { scheduleSync } from './scheduleSync.js';
import { createStoredAccount } from './session/createStoredAccount.js';
import { createStorageAreaBackend } from './createStorageAreaBackend.js';

/** Starts what Chrome and Firefox have in common, and returns `{ account, router }`. */
export function startWithStoredAccount({ browser, browserName, cacheBackend, httpAdapter }) {
  const account = createStoredAccount({
    storage: createJsonStorage(createStorageAreaBackend(browser.storage.local)),
    cacheStorage: createJsonStorage(cacheBackend),
    httpAdapter,
  });
  const router = createRouter({ browser, account });
  const approval = createApproval({ browser, browserName, account, httpAdapter });

  listenForMessages(browser, {
    pageHandlers: { ...createPageHandlers({ account, router }), ...approval.pageHandlers },
    contentScriptHandlers: approval.contentScriptHandlers,
  });
  scheduleSync({ browser, account });
  return { account, router };
}
