const CONNECT_STEP =
  'On the Connect page that opens, enter the server address below, then approve it.';

const CHROME_PACKAGE_URL = '/downloads/hopword-chrome.zip';

/** For each browser, the steps that install the extension and that add the search engine, where it can. */
export const BROWSERS = [
  {
    id: 'chrome',
    label: 'Chrome',
    packageUrl: CHROME_PACKAGE_URL,
    extensionSteps: [
      'Download the extension, and unzip it.',
      'Open chrome://extensions, turn on Developer mode, and choose Load unpacked.',
      CONNECT_STEP,
    ],
    searchSteps: [
      'Open chrome://settings/searchEngines, and under Site search choose Add.',
      'Name it Hopword, set the shortcut to go, and paste the address below.',
      'In the address bar, type go, a space and a keyword.',
    ],
  },
  {
    id: 'edge',
    label: 'Edge',
    packageUrl: CHROME_PACKAGE_URL,
    extensionSteps: [
      'Download the extension, and unzip it.',
      'Open edge://extensions, turn on Developer mode, and choose Load unpacked.',
      CONNECT_STEP,
    ],
    searchSteps: [
      'Open edge://settings/searchEngines, and add a search engine.',
      'Name it Hopword, set the shortcut to go, and paste the address below.',
      'In the address bar, type go, a space and a keyword.',
    ],
  },
  {
    id: 'firefox',
    label: 'Firefox',
    extensionSteps: [
      'Get the signed Firefox extension from whoever runs this server.',
      'Open about:addons, and from the gear menu choose Install Add-on From File.',
      CONNECT_STEP,
    ],
    searchSteps: [
      'Open Settings, then Search, and under Search Shortcuts choose Add.',
      'Name it Hopword, set the keyword to go, and paste the address below.',
      'In the address bar, type go, a space and a keyword.',
    ],
  },
  {
    id: 'safari',
    label: 'Safari',
    note: 'The extension is for iPhone and iPad. On a Mac, use the network name or the full address below.',
    extensionSteps: [
      'Install the Hopword app, and sign in with the server address below.',
      'In the Settings app, open Apps, Safari, then Extensions, and turn on Hopword.',
      'Allow it on “go” and on your search engine.',
    ],
  },
  {
    id: 'android',
    label: 'Android',
    note: 'Chrome on Android has no extensions. Firefox for Android runs the Firefox extension.',
  },
];
