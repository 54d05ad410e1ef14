import { createReply } from '@hopword/client';
import { AppError } from '@hopword/core';

/**
 * Answers `sendMessage`. A handler receives the payload and the sender. Content scripts run in web
 * pages, so they reach only `contentScriptHandlers`.
 */
export function listenForMessages(browser, { pageHandlers, contentScriptHandlers }) {
  // Safari spells the extension's host in either letter case.
  const extensionUrl = browser.runtime.getURL('').toLowerCase();

  function handleMessage({ type, payload }, sender) {
    const isExtensionPage = sender.url?.toLowerCase().startsWith(extensionUrl);
    const handlers = isExtensionPage ? pageHandlers : contentScriptHandlers;
    // Any site can frame the redirect page, and could then observe where a keyword leads.
    if (sender.frameId > 0 || !Object.hasOwn(handlers, type)) {
      throw new AppError('permission_denied', `This sender may not send the message "${type}"`);
    }
    return handlers[type](payload, sender);
  }

  browser.runtime.onMessage.addListener((message, sender, sendResponse) => {
    createReply(() => handleMessage(message, sender)).then(sendResponse);
    return true;
  });
}
