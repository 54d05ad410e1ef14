import { test as base, expect, routeDestinations } from '../fixtures.js';
import { launchExtension } from './launchExtension.js';

export { expect };

/** Navigates as the address bar does. `page.goto` would reject when the redirect page moves on. */
export async function enterUrl(page, url) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.navigate', { url, transitionType: 'typed' });
}

/** Moves the background script's clock past the minute for which its cache is fresh. */
export function expireCache({ worker }) {
  return worker.evaluate(() => {
    const getTime = Date.now;
    Date.now = () => getTime() + 61_000;
  });
}

/** Every key in the extension's `storage.local` and IndexedDB. */
export function listStoredKeys({ worker }) {
  return worker.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('hopword'));
    const cacheKeys = await getResult(
      database.transaction('cache').objectStore('cache').getAllKeys(),
    );
    return [...Object.keys(await chrome.storage.local.get(null)), ...cacheKeys];
  });
}

/** Disconnects the extension, and removes the dashboard's session and every tab but one. */
async function resetProfile({ context, optionsPage, getUrl }, serverUrl) {
  await optionsPage.goto(getUrl('options.html'));
  await optionsPage.evaluate(() => chrome.runtime.sendMessage({ type: 'disconnect' }));
  await Promise.all(
    context
      .pages()
      .filter((page) => page !== optionsPage)
      .map((page) => page.close()),
  );
  const session = await context.newCDPSession(optionsPage);
  await session.send('Storage.clearDataForOrigin', { origin: serverUrl, storageTypes: 'all' });
}

/** The dashboard's fixtures, in a Chromium profile with the built extension, one for each worker. */
export const test = base.extend({
  extension: [
    async ({ server }, use) => {
      const extension = await launchExtension({ baseURL: server.url });
      await routeDestinations(extension.context);
      await use(extension);
      await extension.context.close();
    },
    { scope: 'worker' },
  ],

  context: async ({ extension, server }, use) => {
    const pageErrors = [];
    const collectError = (webError) => pageErrors.push(webError.error().stack);
    extension.context.on('weberror', collectError);
    await use(extension.context);
    extension.context.off('weberror', collectError);
    await resetProfile(extension, server.url);
    expect(pageErrors).toEqual([]);
  },

  /** `connect(user)` signs in to the dashboard and approves the extension. */
  connect: ({ extension, server, signIn }, use) =>
    use(async (user) => {
      await signIn(user);
      await extension.connect(server.url);
    }),

  listExtensionSessions: ({ callApi }, use) =>
    use(async () => {
      const { sessions } = await callApi('GET', '/me/sessions');
      return sessions.filter((session) => session.type === 'extension');
    }),
});
