import { addSsoAccount } from '../../helpers/index.js';
import { expect, test } from '../fixtures.js';
import {
  captureNewTab,
  endSession,
  getAnchor,
  getButton,
  getField,
  readCode,
  submitForm,
} from './helpers.js';

const startSso = (page) => getAnchor(page, 'Use single sign-on').click();
const chooseAccount = (page, { email }) => page.getByRole('button', { name: email }).click();

test('opens a shared link after single sign-on', async ({
  page,
  server,
  admin,
  workspace,
  createLink,
}) => {
  await createLink({ keyword: 'wiki', url: `${server.url}/destination` });
  const account = addSsoAccount(server, { email: admin.email });
  await page.goto(`/w/${workspace.slug}/wiki/Setup?x=1#Part`);
  await startSso(page);
  await chooseAccount(page, account);

  await expect(page).toHaveURL(`${server.url}/destination/Setup?x=1#Part`);
});

test('returns to Sign in with a message and the return address when cancelled', async ({
  page,
}) => {
  await page.goto('/go/wiki');
  await startSso(page);
  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('alert')).toHaveText('Single sign-on was cancelled');
  await expect(page).toHaveURL('/app/sign-in?next=%2Fgo%2Fwiki');
});

test('asks for an emailed code when the provider has not verified the address', async ({
  page,
  server,
}) => {
  const account = addSsoAccount(server, { email_verified: false });
  await page.goto('/');
  await startSso(page);
  await chooseAccount(page, account);
  await submitForm(page, { Code: await readCode(page, server, account.email) }, 'Confirm email');

  await expect(page.getByText(`Signed in as ${account.email}`)).toBeVisible();
});

test('refuses a callback that this tab did not start', async ({ page }) => {
  await page.goto('/app/sso?code=unknown');

  await expect(page.getByRole('alert')).toHaveText("Single sign-on didn't work. Try again.");
});

test('renews an expired session in another tab and keeps the form', async ({
  page,
  server,
  admin,
  signIn,
}) => {
  const account = addSsoAccount(server, { email: admin.email });
  const session = await signIn();
  await page.goto('/app/create');
  await getField(page, 'Keyword').fill('draft');
  await endSession(server, session);

  await chooseAccount(await captureNewTab(page, () => startSso(page)), account);

  await expect(getField(page, 'Keyword')).toBeVisible();
  await expect(getField(page, 'Keyword')).toHaveValue('draft');
});
