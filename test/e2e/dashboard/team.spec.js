import { devices } from '@playwright/test';
import { parseDeepLink } from '@hopword/core';
import {
  addTestMember,
  createTestWorkspace,
  generateEmail,
  getLastEmail,
  listEmails,
} from '../../helpers/index.js';
import { expect, test } from '../fixtures.js';
import {
  getAnchor,
  getButton,
  getField,
  getHeading,
  submitForm,
  submitRegistration,
} from './helpers.js';

test('invites a pasted list of addresses', async ({ page, server, signIn }) => {
  const emails = [generateEmail(), generateEmail()];
  await signIn();
  await page.goto('/app/settings/members');
  await submitForm(
    page,
    { 'Email addresses': `"Lee, Sam" <${emails[0]}>; ${emails[1]}` },
    'Invite 2 people',
  );

  for (const email of emails) {
    await expect(getButton(page, `Resend to ${email}`)).toBeVisible();
    expect(listEmails(server, email)).toHaveLength(1);
  }
});

test("leads from an invitation's email to the workspace", async ({
  page,
  server,
  workspace,
  callApi,
}) => {
  const email = generateEmail();
  await callApi('POST', `/workspaces/${workspace.id}/memberships`, { email });
  await page.goto(/http\S+\/app\/join\S+/.exec(getLastEmail(server, email).text)[0]);
  await expect(getField(page, 'Email')).toHaveValue(email);
  await submitRegistration(page, server, email);
  await getButton(page, 'Accept').click();

  await expect(getHeading(page, 'Ops / All')).toBeVisible();
});

test('says when an invitation is for another address', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/app/join?email=sam@example.test');
  await expect(page.getByText('This invitation is for sam@example.test')).toBeVisible();
  await getButton(page, 'Sign out').click();

  await expect(getField(page, 'Email')).toHaveValue('sam@example.test');
});

test.describe('on a phone', () => {
  test.use({ userAgent: devices['iPhone 15'].userAgent });

  test('offers to accept an invitation in the app', async ({ page, server }) => {
    await page.goto('/app/join?email=sam@example.test');
    const deepLink = await getAnchor(page, 'Open in the app').getAttribute('href');

    expect(parseDeepLink(deepLink)).toEqual({
      type: 'connect',
      serverUrl: server.url,
      email: 'sam@example.test',
    });
  });
});

test('makes /go/ follow the workspace switch', async ({
  page,
  server,
  admin,
  workspace,
  signIn,
}) => {
  const otherWorkspace = await createTestWorkspace(server, admin, { name: 'Design' });
  const session = await signIn();
  await page.goto(`/w/${workspace.slug}/`);
  await page.getByRole('link', { name: 'Switch workspace' }).click();
  await getButton(page, 'Design Admin').click();

  const getLocation = async () =>
    (await server.request('GET', '/go/', { as: session })).headers.get('Location');
  await expect.poll(getLocation).toBe(`/app/?workspace=${otherWorkspace.slug}`);
});

test('saves the name', async ({ page, signIn, callApi }) => {
  await signIn();
  await page.goto('/app/settings/workspace');

  await submitForm(page, { 'Workspace name': 'Platform' }, 'Save name');

  await expect
    .poll(() => callApi('GET', '/workspaces'))
    .toMatchObject({ workspaces: [{ name: 'Platform' }] });
});

test('saves a permission', async ({ page, signIn, callApi }) => {
  await signIn();
  await page.goto('/app/settings/workspace');

  await page.getByRole('switch', { name: 'Members can delete' }).click();

  await expect
    .poll(() => callApi('GET', '/workspaces'))
    .toMatchObject({ workspaces: [{ membersCanDelete: false }] });
});

test.describe('with a member', () => {
  test.beforeEach(async ({ page, server, workspace, signIn }) => {
    await addTestMember(server, workspace, { displayName: 'Max' });
    await signIn();
    await page.goto('/app/settings/members');
  });

  test('promotes the member', async ({ page, workspace, callApi }) => {
    await getField(page, 'Role of Max').selectOption('Admin');

    await expect
      .poll(() => callApi('GET', `/workspaces/${workspace.id}/memberships`))
      .toMatchObject({ memberships: [{ role: 'admin' }, { role: 'admin' }] });
  });

  test('removes the member after a confirmation', async ({ page, workspace, callApi }) => {
    await getButton(page, 'Remove Max').click();
    await getButton(page, 'Remove member').click();

    await expect
      .poll(() => callApi('GET', `/workspaces/${workspace.id}/memberships`))
      .toMatchObject({ memberships: [{ displayName: 'Ada Admin' }] });
  });
});

test('does not let the last admin leave', async ({ page, server, workspace, signIn }) => {
  await addTestMember(server, workspace);
  await signIn();
  await page.goto('/app/settings/workspace');
  await getButton(page, 'Leave workspace').click();
  await getButton(page, 'Leave').click();

  await expect(page.getByRole('alert')).toHaveText('Make someone else an admin of Ops first');
});

test('closes the library of a member who is removed', async ({
  page,
  server,
  workspace,
  signIn,
  callApi,
  createLink,
}) => {
  const member = await addTestMember(server, workspace);
  const link = await createLink({ keyword: 'wiki' });
  await signIn(member);
  await page.goto(`/app/?link=${link.id}`);
  await expect(getHeading(page, 'go/wiki')).toBeVisible();

  await callApi('DELETE', `/memberships/${member.membershipId}`);

  await expect(page.getByText("You're no longer a member of Ops")).toBeVisible();
  await expect(getHeading(page, 'Create your workspace')).toBeVisible();
});
