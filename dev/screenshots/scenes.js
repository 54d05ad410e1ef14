const LONG_PRESS_MS = 900;

const findControl = (page, role, name) =>
  page.getByRole(role, { name }).filter({ visible: true }).first();

// A step is a function of the Playwright page.
const press =
  (name, role = 'button') =>
  (page) =>
    findControl(page, role, name).click({ force: true });
const longPress = (name) => (page) =>
  findControl(page, 'button', name).click({ delay: LONG_PRESS_MS });
const fill = (label, text) => (page) =>
  page.locator(`:is(input, textarea)[aria-label="${label}"]`).last().fill(text);
const setHash = (url) => (page) => page.evaluate((hash) => (location.hash = hash), url);
const scrollTo = (name) => (page) =>
  findControl(page, 'button', name).evaluate((node) => node.scrollIntoView());

async function goOffline(page) {
  await page.context().setOffline(true);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await page.getByText("You're offline").waitFor();
}

export const getSignInSteps = ({ email, password }) => [
  fill('Email', email),
  fill('Password', password),
  press('Sign in'),
];

export const SIGNED_OUT_SCENES = {
  'sign-in': [],
  'sign-in-error': getSignInSteps({ email: 'admin@example.test', password: 'wrong' }),
  'create-account': [press('Create account')],
  'create-account-code': [
    press('Create account'),
    fill('Email', 'new@example.test'),
    press('Send code'),
  ],
  'reset-password': [
    press('Reset password'),
    fill('Email', 'admin@example.test'),
    press('Send code'),
  ],
  server: [press('Change server')],
};

export const NEW_USER_SCENES = {
  'no-workspaces': [],
  'create-workspace': [
    press('Create workspace'),
    fill('Workspace name', 'O'),
    press('Create workspace'),
  ],
  'empty-dashboard': [
    press('Create workspace'),
    fill('Workspace name', 'Ops'),
    press('Create workspace'),
  ],
  'empty-tags': [press('Tags', 'tab')],
};

export const MEMBER_SCENES = {
  invitations: [press('Settings', 'tab'), press('Switch workspace')],
  details: [longPress('Open go/wiki'), press('View details', 'menuitem')],
};

/** The scenes of an admin whose first screen of links includes `keyword`. */
export function createAdminScenes(keyword) {
  const linkMenu = [longPress(`Open go/${keyword}`)];
  const details = [...linkMenu, press('View details', 'menuitem')];
  const edit = [...linkMenu, press('Edit', 'menuitem')];
  const search = [press('Search go links')];
  const tags = [press('Tags', 'tab')];
  const settings = [press('Settings', 'tab')];
  const account = [...settings, press('Manage account')];
  const members = [...settings, press('Workspace settings')];
  const general = [...members, press('General', 'radio')];

  return {
    dashboard: [],
    'recently-used': [press('Recently used', 'radio')],
    'link-menu': linkMenu,
    details,
    'details-end': [...details, scrollTo('Delete')],
    search: [...search, fill('Search go links', 'on')],
    'search-typo': [...search, fill('Search go links', 'raodmap')],
    'recent-searches': [...search, fill('Search go links', keyword), press('Clear search')],
    create: [press('Create go link')],
    'create-duplicate': [
      press('Create go link'),
      fill('Keyword', keyword),
      fill('URL', 'docs.example.test/wiki'),
      press('Save'),
    ],
    edit: [...edit, fill('Keyword', 'renamed')],
    'tag-sheet': [...edit, scrollTo('Add tags'), press('Add tags')],
    toast: [...linkMenu, press('Copy', 'menuitem')],
    offline: [goOffline, press('Create go link')],
    tags,
    'tag-links': [...tags, press(/^Show /)],
    'tag-menu': [...tags, press('Manage tag')],
    'tag-form': [...tags, press('Manage tag'), press('Rename or move', 'menuitem')],
    'classification-form': [...tags, press('Manage classification'), press('Rename', 'menuitem')],
    settings,
    'settings-end': [...settings, scrollTo('Sign out')],
    account,
    'change-name': [...account, press('Change name')],
    'change-password': [...account, press('Change password')],
    members,
    'member-menu': [...members, press(/@/)],
    invite: [
      ...members,
      press(/^Invite$/),
      fill('Email addresses', 'Ann Lee <ann@example.test>, bo@example.test'),
    ],
    permissions: general,
    'rename-workspace': [...general, press('Rename workspace')],
    'share-in': [setHash('share=Q3 plan https://docs.example.test/q3')],
    'share-in-no-url': [setHash('share=Lunch at noon')],
    'unknown-link': [setHash('app://create?keyword=raodmap')],
  };
}
