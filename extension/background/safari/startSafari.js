import { createPageHandlers } from '../createPageHandlers.js';
import { createRouter } from '../createRouter.js';
import { listenForMessages } from '../listenForMessages.js';
import { scheduleSync } from '../scheduleSync.js';
import { createContainerAccount } from './createContainerAccount.js';
import { interceptNavigations } from './interceptNavigations.js';

export function startSafari({ browser }) {
  const account = createContainerAccount(browser);
  const router = createRouter({ browser, account });

  listenForMessages(browser, {
    pageHandlers: createPageHandlers({ account, router }),
    contentScriptHandlers: interceptNavigations({ browser, router }),
  });
  scheduleSync({ browser, account });
}
