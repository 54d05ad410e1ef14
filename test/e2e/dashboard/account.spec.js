import { addTestMember, createTestSession } from '../../helpers/index.js';
import { expect, test } from '../fixtures.js';
import { getButton, getField, getHeading, submitForm } from './helpers.js';

test.beforeEach(({ signIn }) => signIn());

test('changes the display name', async ({ page }) => {
  await page.goto('/app/settings');
  await submitForm(page, { 'Your name': 'Ada Lindqvist' }, 'Save name');

  await expect(page.getByRole('navigation', { name: 'Sidebar' })).toContainText('Ada Lindqvist');
});

test('changes the password, which ends the other sessions', async ({ page, server, admin }) => {
  await createTestSession(server, admin, { deviceName: 'Old phone' });
  await page.goto('/app/settings/account');
  await expect(page.getByText('Old phone')).toBeVisible();
  await submitForm(
    page,
    { 'Current password': admin.password, 'New password': 'another password' },
    'Change password',
  );

  await expect(page.getByText('Changed your password')).toBeVisible();
  await expect(getField(page, 'New password')).toHaveValue('');
  await expect(page.getByText('Old phone')).toBeHidden();
});

test('revokes a device', async ({ page, server, admin }) => {
  const phone = await createTestSession(server, admin, { deviceName: 'Old phone' });
  await page.goto('/app/settings/account');
  await getButton(page, 'Revoke Old phone').click();

  await expect
    .poll(() => server.request('GET', '/me', { as: phone }))
    .toMatchObject({ status: 401 });
});

test('deletes the account after a confirmation', async ({ page, server, workspace, signIn }) => {
  const member = await addTestMember(server, workspace);
  await signIn(member);
  await page.goto('/app/settings/account');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await expect(getHeading(page, 'Sign in')).toBeVisible();
  expect(await server.request('GET', '/me', { as: member })).toMatchObject({ status: 401 });
});

test('signs out to a page with no return address', async ({ page }) => {
  await page.goto('/app/settings/account');
  await getButton(page, 'Sign out').click();

  await expect(page).toHaveURL('/app/sign-in');
});

test("overrides the system's colour scheme, also after a reload", async ({ page }) => {
  await page.goto('/app/settings/preferences');
  await getField(page, 'Dark').check();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await page.reload();

  await expect(getField(page, 'Dark')).toBeChecked();
});

test('links the OpenSearch description', async ({ page }) => {
  await page.goto('/app/settings/browser');
  const response = await page.request.get(
    await page.locator('link[rel="search"]').getAttribute('href'),
  );

  expect(await response.text()).toContain('<OpenSearchDescription');
});

test('offers the Chrome extension for download', async ({ page }) => {
  await page.goto('/app/settings/browser');

  const href = await page.getByRole('link', { name: 'Download' }).getAttribute('href');

  expect((await page.request.get(href)).headers()['content-type']).toBe('application/zip');
});
