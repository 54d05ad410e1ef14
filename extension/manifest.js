import {
  GO_ORIGIN_PATTERN,
  INTERCEPT_PATH,
  listSearchOriginPatterns,
  REDIRECT_PAGE,
} from './utils/goRequests.js';

const ICONS = Object.fromEntries([16, 32, 48, 128, 256].map((size) => [size, `icon-${size}.png`]));
const COMMON_PERMISSIONS = ['activeTab', 'alarms', 'storage'];
const STORED_ACCOUNT_PERMISSIONS = [
  ...COMMON_PERMISSIONS,
  'scripting',
  'search',
  'unlimitedStorage',
];
const SAFARI_SEARCH_ORIGINS = listSearchOriginPatterns({ includesRegions: true });

const COMMON_FIELDS = {
  manifest_version: 3,
  name: 'Hopword',
  description: "Type go/keyword in the address bar to open your team's links.",
  icons: ICONS,
  action: { default_title: 'Hopword', default_icon: ICONS, default_popup: 'popup.html' },
  web_accessible_resources: [{ resources: [REDIRECT_PAGE], matches: ['<all_urls>'] }],
  // Firefox's default policy would also upgrade requests to a server that uses plain HTTP.
  content_security_policy: { extension_pages: "script-src 'self'; object-src 'none'" },
};

const STORED_ACCOUNT_FIELDS = {
  host_permissions: [GO_ORIGIN_PATTERN, ...listSearchOriginPatterns()],
  // The team's server is not known until the user connects. Only that host is ever requested.
  optional_host_permissions: ['http://*/*', 'https://*/*'],
  options_ui: { page: 'options.html', open_in_tab: true },
  omnibox: { keyword: 'go' },
};

const FIELDS_BY_TARGET = {
  chrome: {
    ...STORED_ACCOUNT_FIELDS,
    minimum_chrome_version: '120',
    permissions: [...STORED_ACCOUNT_PERMISSIONS, 'declarativeNetRequestWithHostAccess'],
    background: { service_worker: 'background.js' },
    web_accessible_resources: [
      { resources: [REDIRECT_PAGE, `${INTERCEPT_PATH}*`], matches: ['<all_urls>'] },
    ],
    // In the default mode, an incognito tab cannot load the redirect page.
    incognito: 'split',
  },
  firefox: {
    ...STORED_ACCOUNT_FIELDS,
    permissions: [...STORED_ACCOUNT_PERMISSIONS, 'webRequest', 'webRequestBlocking'],
    background: { scripts: ['background.js'] },
    browser_specific_settings: {
      gecko: {
        id: '@hopword',
        strict_min_version: '140.0',
        // Visits, and the URL and title of a page saved as a link, go to the team's server.
        data_collection_permissions: {
          required: ['authenticationInfo', 'browsingActivity', 'websiteContent'],
        },
      },
      gecko_android: { strict_min_version: '142.0' },
    },
  },
  safari: {
    permissions: [...COMMON_PERMISSIONS, 'nativeMessaging', 'webNavigation'],
    host_permissions: [GO_ORIGIN_PATTERN, ...SAFARI_SEARCH_ORIGINS],
    background: { scripts: ['background.js'], persistent: false },
    content_scripts: [
      { js: ['content.js'], matches: SAFARI_SEARCH_ORIGINS, run_at: 'document_start' },
    ],
  },
};

/** `target` is 'chrome', 'firefox' or 'safari'. */
export function createManifest(target, version) {
  return { ...COMMON_FIELDS, version, ...FIELDS_BY_TARGET[target] };
}
