import { storedProfileSchema } from '@hopword/core';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api/createApi.js';
import { rethrowUnexpectedError } from '../errors.js';
import { ACCOUNT_PREFIX, PROFILE_KEY, SERVER_URL_KEY } from '../storageKeys.js';
import { createAccount } from './createAccount.js';

/**
 * Tracks who is signed in. `status` is 'starting', 'signedOut', 'signedIn' or 'expired'. An
 * expired session keeps its `account`, which continues when the same user signs in again.
 */
export function createSession({ defaultServerUrl, httpAdapter, tokenStorage, ...services }) {
  const { storage, cacheStorage, settings, toasts } = services;
  const store = createStore(() => ({
    status: 'starting',
    serverUrl: defaultServerUrl,
    account: null,
    isOffline: false,
  }));
  const context = { ...services, isOffline: () => store.getState().isOffline };

  function setReachability(isReachable) {
    if (store.getState().isOffline === isReachable) store.setState({ isOffline: !isReachable });
  }

  function createServerApi(options) {
    const { serverUrl } = store.getState();
    return createApi({ serverUrl, httpAdapter, onReachabilityChange: setReachability, ...options });
  }

  function openAccount(profile, tokens) {
    const isCurrent = () => store.getState().account === account;
    const api = createServerApi({
      tokens,
      onReachabilityChange: (isReachable) => isCurrent() && setReachability(isReachable),
      onTokensRefreshed: (newTokens) => isCurrent() && tokenStorage.saveTokens(newTokens),
      onSessionExpired() {
        account.stopSync();
        if (isCurrent()) store.setState({ status: 'expired' });
      },
    });
    const onUserChanged = (user) => isCurrent() && beginSession({ user });
    const account = createAccount({ api, profile, context, onUserChanged });
    return account;
  }

  function activateAccount(account) {
    store.setState({ status: 'signedIn', account });
    account.startSync();
  }

  /** Removes the user and all of their data from this device. */
  async function clearAccount() {
    store.getState().account?.close();
    store.setState({ status: 'signedOut', account: null });
    toasts.clearToasts();
    await Promise.all([
      settings.clearRecentSearches(),
      settings.updateSettings({ activeWorkspaceId: null }),
      storage.removeByPrefix(ACCOUNT_PREFIX),
      cacheStorage.removeByPrefix(ACCOUNT_PREFIX),
      tokenStorage?.clearTokens(),
    ]);
  }

  /** Takes the response of a route that signs in. */
  async function beginSession({ user, accessToken, refreshToken }) {
    const tokens = tokenStorage && { accessToken, refreshToken };
    const { account, serverUrl } = store.getState();
    if (account?.store.getState().user.id === user.id) {
      await tokenStorage?.saveTokens(tokens);
      account.api.setTokens(tokens);
      activateAccount(account);
      return;
    }

    const { workspaces, invitations } = await createServerApi({ tokens }).listWorkspaces();
    if (store.getState().serverUrl !== serverUrl) return;
    if (store.getState().account) await clearAccount();
    await tokenStorage?.saveTokens(tokens);
    activateAccount(openAccount({ serverUrl, user, workspaces, invitations }, tokens));
  }

  /** Script cannot read the cookie, so only the server knows whether this browser has one. */
  async function restoreCookieSession() {
    try {
      await beginSession({ user: await createServerApi().getProfile() });
    } catch (error) {
      rethrowUnexpectedError(error);
      store.setState({ status: 'signedOut' });
    }
  }

  async function restoreSession() {
    const [selectedServerUrl, storedProfile] = await storage.read([SERVER_URL_KEY, PROFILE_KEY]);
    const profile = storedProfileSchema.parse(storedProfile);
    // A session stays with the server that issued it, even if an update changes the default.
    store.setState({ serverUrl: profile?.serverUrl ?? selectedServerUrl ?? defaultServerUrl });
    if (!profile) {
      // The iOS keychain survives an uninstall, so tokens without a profile are cleared.
      return tokenStorage ? clearAccount() : restoreCookieSession();
    }

    const tokens = await tokenStorage?.loadTokens();
    const account = openAccount(profile, tokens);
    await account.store.getState().library?.cacheLoaded;
    if (tokenStorage && !tokens) store.setState({ status: 'expired', account });
    else activateAccount(account);
  }

  /** Checks that `serverUrl` is a Hopword server, then clears the old server's data and switches. */
  async function changeServer(serverUrl) {
    await createApi({ serverUrl, httpAdapter }).getAuthOptions();
    if (serverUrl === store.getState().serverUrl) return;
    await clearAccount();
    await storage.write({ [SERVER_URL_KEY]: serverUrl });
    store.setState({ serverUrl, isOffline: false });
  }

  return { store, createServerApi, restoreSession, beginSession, clearAccount, changeServer };
}
