import { createTestWorkspace, generateEmail } from '../../helpers/index.js';
import { expect, test } from '../fixtures.js';
import {
  endSession,
  getButton,
  getDetails,
  getField,
  getHeading,
  readCode,
  submitForm,
  submitRegistration,
  submitSignIn,
} from './helpers.js';

test('leads a new account through registration to an empty workspace', async ({ page, server }) => {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await submitRegistration(page, server, generateEmail());
  await submitForm(page, { 'Workspace name': 'Platform' }, 'Create workspace');

  await expect(getHeading(page, 'Platform / All')).toBeVisible();
  await expect(getHeading(page, 'No go links yet')).toBeVisible();
});

test('shows a wrong password beside its field', async ({ page, admin }) => {
  await page.goto('/');
  await submitSignIn(page, { ...admin, password: 'not the password' });

  await expect(getField(page, 'Password')).toHaveAccessibleDescription('Wrong email or password');
});

test('asks to connect while offline', async ({ page, context, admin }) => {
  await page.goto('/');
  await expect(getField(page, 'Email')).toBeFocused();
  await context.setOffline(true);
  await submitSignIn(page, admin);

  await expect(page.getByText('Connect to sign in')).toBeVisible();
});

test('signs in after a password reset', async ({ page, server, admin, workspace }) => {
  await page.goto('/');
  await submitForm(page, { Email: admin.email }, 'Reset password');
  await getButton(page, 'Email me a code').click();
  const code = await readCode(page, server, admin.email);
  await submitForm(page, { Code: code, 'New password': 'another password' }, 'Set password');

  await expect(getHeading(page, `${workspace.name} / All`)).toBeVisible();
});

test('keeps what was typed when the session expires', async ({ page, server, admin, signIn }) => {
  const session = await signIn();
  await page.goto('/app/create');
  await getField(page, 'Keyword').fill('draft');
  await endSession(server, session);
  await submitSignIn(page, admin);

  await expect(getField(page, 'Keyword')).toHaveValue('draft');
  await submitForm(page, { URL: 'docs.example.test' }, 'Save link');
  await expect(getHeading(getDetails(page), 'go/draft')).toBeVisible();
});

test.describe('a go link that is opened while signed out', () => {
  test.beforeEach(({ server, createLink }) =>
    createLink({ keyword: 'wiki', url: `${server.url}/destination` }),
  );

  test('arrives after sign-in with its path, query and fragment', async ({
    page,
    server,
    admin,
    workspace,
  }) => {
    await page.goto(`/w/${workspace.slug}/wiki/A%2Fb?x=1%262&y#Part`);
    await submitSignIn(page, admin);

    await expect(page).toHaveURL(`${server.url}/destination/A%2Fb?x=1%262&y#Part`);
  });

  test('arrives after registering and accepting an invitation', async ({
    page,
    server,
    workspace,
    callApi,
  }) => {
    const email = generateEmail();
    await callApi('POST', `/workspaces/${workspace.id}/memberships`, { email });
    await page.goto('/go/wiki?x=1#Part');
    await getButton(page, 'Create an account').click();
    await submitRegistration(page, server, email);
    await getButton(page, 'Accept').click();

    await expect(page).toHaveURL(`${server.url}/destination?x=1#Part`);
  });

  test('arrives after choosing one of several workspaces', async ({ page, server, admin }) => {
    await createTestWorkspace(server, admin, { name: 'Design' });
    await page.goto('/go/wiki/Setup');
    await submitSignIn(page, admin);
    await getButton(page, 'Ops Admin').click();

    await expect(page).toHaveURL(`${server.url}/destination/Setup`);
  });

  test('does not loop when the cached profile outlived the cookie', async ({
    page,
    context,
    server,
    admin,
    signIn,
  }) => {
    await signIn();
    await page.goto('/');
    await expect(page.getByRole('row')).toBeVisible();
    await context.clearCookies();
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await page.goto('/go/wiki');
    await submitSignIn(page, admin);

    await expect(page).toHaveURL(`${server.url}/destination`);
    expect(requestedUrls.filter((url) => url.endsWith('/go/wiki'))).toHaveLength(2);
  });
});

test('ignores a return address on another server', async ({ page, server, signIn }) => {
  await signIn();
  await page.goto('/app/sign-in?next=//other.example.test/');

  await expect(page).toHaveURL(`${server.url}/app/`);
});
