const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/**
 * Returns the content of an `expo-target.config.js`. Every target joins the App Group; one with
 * `usesKeychain` can also read the scoped token. SharedContainer.swift derives the App Group from
 * the bundle id, which must therefore be the app's plus one component.
 */
module.exports = function createTargetConfig({ usesKeychain, ...target }) {
  return ({ extra }) => ({
    displayName: 'Hopword',
    bundleIdentifier: `.${target.type}`,
    deploymentTarget: '17.0',
    entitlements: {
      [APP_GROUPS_KEY]: [extra.appGroup],
      ...(usesKeychain && { 'keychain-access-groups': [extra.keychainGroup] }),
    },
    ...target,
  });
};
