export const SERVER_URL_KEY = 'v1/serverUrl';
export const SETTINGS_KEY = 'v1/settings';

/** Everything under this prefix belongs to the signed-in user, and is removed at sign-out. */
export const ACCOUNT_PREFIX = 'v1/account/';
export const PROFILE_KEY = `${ACCOUNT_PREFIX}profile`;
export const RECENT_SEARCHES_KEY = `${ACCOUNT_PREFIX}recentSearches`;

export function getVisitPrefix(userId) {
  return `${ACCOUNT_PREFIX}${userId}/visits/`;
}

export function getLibraryPrefix(userId, workspaceId) {
  return `${ACCOUNT_PREFIX}${userId}/libraries/${workspaceId}/`;
}
