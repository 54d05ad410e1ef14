const LONG_PRESS_MS = 900;

const findControl = (page, role, name) =>
  page.getByRole(role, { name }).filter({ visible: true }).first();

// A step is a function of the Playwright page.
const pressControl =
  (name, role = 'button') =>
  (page) =>
    findControl(page, role, name).click({ force: true });
const longPressButton = (name) => (page) =>
  findControl(page, 'button', name).click({ delay: LONG_PRESS_MS });
const fillField = (label, text) => (page) =>
  page.locator(`:is(input, textarea)[aria-label="${label}"]`).last().fill(text);
const setHash = (url) => (page) => page.evaluate((hash) => (location.hash = hash), url);
const scrollToButton = (name) => (page) =>
  findControl(page, 'button', name).evaluate((node) => node.scrollIntoView());

async function goOffline(page) {
  await page.context().setOffline(true);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await page.getByText("You're offline").waitFor();
}

export const getSignInSteps = ({ email, password }) => [
  fillField('Email', email),
  fillField('Password', password),
  pressControl('Sign in'),
];

export const SIGNED_OUT_SCENES = {
  'sign-in': [],
  'sign-in-error': getSignInSteps({ email: 'admin@example.test', password: 'wrong' }),
  'create-account': [pressControl('Create account')],
  'create-account-code': [
    pressControl('Create account'),
    fillField('Email', 'new@example.test'),
    pressControl('Send code'),
  ],
  'reset-password': [
    pressControl('Reset password'),
    fillField('Email', 'admin@example.test'),
    pressControl('Send code'),
  ],
  server: [pressControl('Change server')],
};

export const NEW_USER_SCENES = {
  'no-workspaces': [],
  'create-workspace': [
    pressControl('Create workspace'),
    fillField('Workspace name', 'O'),
    pressControl('Create workspace'),
  ],
  'empty-dashboard': [
    pressControl('Create workspace'),
    fillField('Workspace name', 'Ops'),
    pressControl('Create workspace'),
  ],
  'empty-tags': [pressControl('Tags', 'tab')],
};

export const MEMBER_SCENES = {
  invitations: [pressControl('Settings', 'tab'), pressControl('Switch workspace')],
  details: [longPressButton('Open go/wiki'), pressControl('View details', 'menuitem')],
};

/** The scenes of an admin whose first screen of links includes `keyword`. */
export function createAdminScenes(keyword) {
  const linkMenu = [longPressButton(`Open go/${keyword}`)];
  const details = [...linkMenu, pressControl('View details', 'menuitem')];
  const edit = [...linkMenu, pressControl('Edit', 'menuitem')];
  const search = [pressControl('Search go links')];
  const tags = [pressControl('Tags', 'tab')];
  const settings = [pressControl('Settings', 'tab')];
  const account = [...settings, pressControl('Manage account')];
  const members = [...settings, pressControl('Workspace settings')];
  const general = [...members, pressControl('General', 'radio')];

  return {
    dashboard: [],
    'recently-used': [pressControl('Recently used', 'radio')],
    'link-menu': linkMenu,
    details,
    'details-end': [...details, scrollToButton('Delete')],
    search: [...search, fillField('Search go links', 'on')],
    'search-typo': [...search, fillField('Search go links', 'raodmap')],
    'recent-searches': [
      ...search,
      fillField('Search go links', keyword),
      pressControl('Clear search'),
    ],
    create: [pressControl('Create go link')],
    'create-duplicate': [
      pressControl('Create go link'),
      fillField('Keyword', keyword),
      fillField('URL', 'docs.example.test/wiki'),
      pressControl('Save'),
    ],
    edit: [...edit, fillField('Keyword', 'renamed')],
    'tag-sheet': [...edit, scrollToButton('Add tags'), pressControl('Add tags')],
    toast: [...linkMenu, pressControl('Copy', 'menuitem')],
    offline: [goOffline, pressControl('Create go link')],
    tags,
    'tag-links': [...tags, pressControl(/^Show /)],
    'tag-menu': [...tags, pressControl('Manage tag')],
    'tag-form': [...tags, pressControl('Manage tag'), pressControl('Rename or move', 'menuitem')],
    'classification-form': [
      ...tags,
      pressControl('Manage classification'),
      pressControl('Rename', 'menuitem'),
    ],
    settings,
    'settings-end': [...settings, scrollToButton('Sign out')],
    account,
    'change-name': [...account, pressControl('Change name')],
    'change-password': [...account, pressControl('Change password')],
    members,
    'member-menu': [...members, pressControl(/@/)],
    invite: [
      ...members,
      pressControl(/^Invite$/),
      fillField('Email addresses', 'Ann Lee <ann@example.test>, bo@example.test'),
    ],
    permissions: general,
    'rename-workspace': [...general, pressControl('Rename workspace')],
    'share-in': [setHash('share=Q3 plan https://docs.example.test/q3')],
    'share-in-no-url': [setHash('share=Lunch at noon')],
    'unknown-link': [setHash('app://create?keyword=raodmap')],
  };
}
