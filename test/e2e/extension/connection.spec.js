import { createTestLink, createTestWorkspace, findFreePort } from '../../helpers/index.js';
import { TEST_PASSWORD } from '../fixtures.js';
import { enterUrl, expect, listStoredKeys, test } from './fixtures.js';

test('connects through Sign in, to the chosen workspace', async ({
  page,
  extension,
  server,
  admin,
  workspace,
}) => {
  const salesWorkspace = await createTestWorkspace(server, admin, { name: 'Sales' });
  const link = await createTestLink(server, admin, salesWorkspace, {
    url: 'https://crm.example.test/',
  });
  const { optionsPage } = extension;

  await extension.requestApproval(server.url);
  await optionsPage.getByLabel('Email').fill(admin.email);
  await optionsPage.getByLabel('Password').fill(TEST_PASSWORD);
  await optionsPage.getByRole('button', { name: 'Sign in' }).click();
  await optionsPage.getByRole('button', { name: workspace.name }).click();
  await optionsPage.getByRole('combobox', { name: 'Workspace' }).selectOption('Sales');
  await optionsPage.getByRole('button', { name: 'Approve' }).click();
  await expect(optionsPage.getByRole('heading')).toHaveText('The extension is connected');

  await enterUrl(page, `http://go/${link.keyword}`);
  await expect(page).toHaveURL(link.url);
});

test('issues no token before Approve, and hides it from the page', async ({
  extension,
  server,
  signIn,
  listExtensionSessions,
}) => {
  const { optionsPage, worker } = extension;
  await signIn();
  await extension.requestApproval(server.url);
  await expect(optionsPage.getByRole('heading')).toHaveText('Connect the extension?');
  expect(await listExtensionSessions()).toEqual([]);
  await optionsPage.evaluate(() => {
    document.addEventListener(
      'hopword-extension-reply-2',
      (event) => (window.reply = event.detail),
    );
  });

  await optionsPage.getByRole('button', { name: 'Approve' }).click();

  await expect.poll(() => optionsPage.evaluate(() => window.reply)).toBe('{}');
  expect(optionsPage.url()).toBe(`${server.url}/app/connect-extension`);
  expect(await listExtensionSessions()).toMatchObject([
    { deviceName: expect.stringMatching(/^Chrome on /) },
  ]);
  expect(await worker.evaluate(() => chrome.scripting.getRegisteredContentScripts())).toEqual([]);
});

test('offers no approval in a tab that the extension did not open', async ({
  page,
  extension,
  server,
  signIn,
}) => {
  await signIn();
  await extension.requestApproval(server.url);
  await expect(extension.optionsPage.getByRole('heading')).toHaveText('Connect the extension?');

  await page.goto('/app/connect-extension');

  await expect(page.getByRole('heading')).toHaveText('Start from the extension');
});

test('says so when no server answers at the address', async ({ extension }) => {
  await extension.requestApproval(`http://127.0.0.1:${await findFreePort()}`);

  await expect(extension.optionsPage.getByRole('alert')).toContainText("Can't reach the server");
});

test('Disconnect revokes the token and removes the cache and the host permission', async ({
  page,
  extension,
  connect,
  createLink,
  listExtensionSessions,
}) => {
  await createLink({ keyword: 'wiki' });
  await connect();
  await page.goto(extension.getUrl('options.html'));

  await page.getByRole('button', { name: 'Disconnect' }).click();

  await expect(page.getByRole('heading')).toHaveText('Connect to your team');
  expect(await listExtensionSessions()).toEqual([]);
  expect(await listStoredKeys(extension)).toEqual(['v1/lastServerUrl']);
  const { origins } = await page.evaluate(() => chrome.permissions.getAll());
  expect(origins).not.toContain('http://127.0.0.1/*');
});
