import { INSECURE_HOSTNAME } from '../../../dev/findChromium.js';
import {
  addSsoAccount,
  createTestUser,
  createTestWorkspace,
  findFreePort,
  startTestServer,
} from '../../helpers/index.js';
import { expect, test, TEST_PASSWORD } from '../fixtures.js';
import {
  endSession,
  expectRows,
  getAnchor,
  getButton,
  getDetails,
  getHeading,
  getSearchField,
  submitForm,
  submitSignIn,
} from './helpers.js';

async function openTab(context, path) {
  const tab = await context.newPage();
  await tab.goto(path);
  return tab;
}

async function readStoredText(context) {
  return JSON.stringify((await context.storageState({ indexedDB: true })).origins);
}

test.describe('with the library open', () => {
  let session;

  test.beforeEach(async ({ page, context, signIn, createLink }) => {
    session = await signIn();
    await createLink({ keyword: 'wiki' });
    await page.goto('/');
    await expectRows(page, ['wiki']);
    await expect.poll(() => readStoredText(context)).toContain('example.test/wiki');
  });

  test("follows another tab's sign-out and removes the stored data", async ({ page, context }) => {
    await getButton(await openTab(context, '/app/settings/account'), 'Sign out').click();

    await expect(getHeading(page, 'Sign in')).toBeVisible();
    await expect.poll(() => readStoredText(context)).not.toContain('example.test');
  });

  test('clears the data of an expired session on Sign out', async ({ page, context, server }) => {
    await endSession(server, session);
    await getButton(page, 'Sign out').click();

    await expect.poll(() => readStoredText(context)).not.toContain('example.test');
  });

  test("follows another tab's sign-in as someone else", async ({ page, context, server }) => {
    const otherUser = await createTestUser(server, { password: TEST_PASSWORD });
    await createTestWorkspace(server, otherUser, { name: 'Design' });
    await endSession(server, session);
    const otherTab = await openTab(context, '/');
    await submitSignIn(otherTab, otherUser);

    await expect(getHeading(page, 'Design / All')).toBeVisible();
    await expect(getHeading(otherTab, 'Design / All')).toBeVisible();
  });

  test("drops the cached library when the cookie is someone else's", async ({
    page,
    context,
    server,
    signIn,
  }) => {
    const otherUser = await createTestUser(server);
    await createTestWorkspace(server, otherUser, { name: 'Design' });
    await page.close();
    await signIn(otherUser);

    const tab = await openTab(context, '/app/workspaces');

    await expect(tab.getByText(`Signed in as ${otherUser.email}`)).toBeVisible();
    await expect.poll(() => readStoredText(context)).not.toContain('example.test/wiki');
  });

  test('keeps the cache complete after the writing tab closes', async ({
    page,
    context,
    createLink,
  }) => {
    const otherTab = await openTab(context, '/');
    await expectRows(otherTab, ['wiki']);
    await page.close();
    await createLink({ keyword: 'oncall' });
    await expect.poll(() => readStoredText(context)).toContain('example.test/oncall');

    await otherTab.route('**/workspaces/**', (route) => route.abort());
    await otherTab.reload();

    await expectRows(otherTab, ['oncall', 'wiki']);
  });
});

test.describe('over plain HTTP', () => {
  let lanServer;

  test.beforeAll(async () => {
    const port = await findFreePort();
    const env = { PORT: String(port), PUBLIC_URL: `http://${INSECURE_HOSTNAME}:${port}` };
    lanServer = await startTestServer({ env, ssoAccounts: [] });
  });
  test.afterAll(() => lanServer.close());

  test('signs in, creates and copies without a secure context', async ({ page }) => {
    const { publicUrl } = lanServer.settings;
    const { email } = addSsoAccount(lanServer);
    await page.goto(publicUrl);
    expect(await page.evaluate(() => window.isSecureContext)).toBe(false);

    await getAnchor(page, 'Use single sign-on').click();
    await page.getByRole('button', { name: email }).click();
    await submitForm(page, { 'Workspace name': 'Ops' }, 'Create workspace');
    await getAnchor(page, 'Create link').click();
    await submitForm(page, { Keyword: 'wiki', URL: 'docs.example.test' }, 'Save link');
    await getButton(getDetails(page), 'Copy address').click();
    await getSearchField(page).press('ControlOrMeta+v');

    await expect(getSearchField(page)).toHaveValue(`${publicUrl}/w/ops/wiki`);
    await expect.poll(() => readStoredText(page.context())).toContain('docs.example.test');
  });
});
