const { APP_SCHEME, getThemeColors, getUrlOrigin } = require('@hopword/core');
const { version } = require('./package.json');

// The id is also an Android package name and a URL scheme, which exclude "-", "_" and uppercase.
const BUNDLE_ID_PATTERN = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/;
const TEAM_ID_PATTERN = /^[A-Z0-9]{10}$/;

// A limit, not an allocation. A workspace of 50,000 typical links takes about 20 MB.
const ASYNC_STORAGE_SIZE_MB = 512;

function readVariable(name, isValid, expectedFormat) {
  const value = process.env[name] || undefined;
  if (value === undefined || isValid(value)) return value;
  throw new Error(`${name} must be ${expectedFormat}, received "${value}"`);
}

const serverUrl = readVariable('SERVER_URL', getUrlOrigin, 'an http or https URL');
const appleTeamId = readVariable(
  'APPLE_TEAM_ID',
  (value) => TEAM_ID_PATTERN.test(value),
  '10 uppercase letters and digits',
);
const bundleId =
  readVariable(
    'APP_BUNDLE_ID',
    (value) => BUNDLE_ID_PATTERN.test(value),
    'a reverse domain name of lowercase letters and digits',
  ) ?? 'com.hopword.app';

const appGroup = `group.${bundleId}`;
const privateKeychainGroup = appleTeamId ? `${appleTeamId}.${bundleId}` : bundleId;
const keychainGroup = `${privateKeychainGroup}.shared`;
const lightColors = getThemeColors('light');
const darkColors = getThemeColors('dark');

const splashScreen = {
  image: './assets/splash-icon.png',
  imageWidth: 112,
  backgroundColor: lightColors.screenBackground,
  dark: { backgroundColor: darkColors.screenBackground },
};

const androidWidgets = {
  fonts: [
    require.resolve('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
    require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  ],
  widgets: [
    {
      name: 'GoLinks',
      label: 'Go links',
      description: 'Search your go links, or open one in a tap.',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      maxResizeHeight: '260dp',
      previewImage: './assets/widget-preview.png',
      resizeMode: 'horizontal|vertical',
    },
  ],
};

module.exports = {
  name: 'Hopword',
  slug: 'hopword',
  version,
  platforms: ['ios', 'android'],
  scheme: [APP_SCHEME, bundleId],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: "Hopword connects to your team's server on this network.",
    },
    entitlements: {
      'com.apple.security.application-groups': [appGroup],
      // The first group is the default one, so the extensions cannot read the app's own tokens.
      'keychain-access-groups': [privateKeychainGroup, keychainGroup],
    },
  },
  android: {
    package: bundleId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: lightColors.accent,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // An app that Xcode 27 builds without the scene life cycle is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Its backup rules also cover device-to-device transfer, which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', splashScreen],
    ['expo-share-intent', { disableIOS: true, androidIntentFilters: ['text/plain'] }],
    ['react-native-android-widget', androidWidgets],
    './plugins/withLaunchIntentActivity',
    './plugins/withPrivateWidgetImages',
    ['./plugins/withAsyncStorageSize', { sizeMb: ASYNC_STORAGE_SIZE_MB }],
    '@bacons/apple-targets',
  ],
  extra: {
    serverUrl: serverUrl ? getUrlOrigin(serverUrl) : '',
    bundleId,
    appGroup,
    keychainGroup,
  },
};
