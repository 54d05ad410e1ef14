import AxeBuilder from '@axe-core/playwright';
import { addTestMember } from '../../helpers/index.js';
import { test as base, enterUrl, expect } from './fixtures.js';

const test = base.extend({
  // Only a click on the toolbar grants activeTab, so the page is on a host that is allowed anyway.
  pageUrl: ({ server }, use) => use(`${server.url}/plans/q3`),

  /** Loads the popup in a background tab, while `page` shows `pageUrl` in the active one. */
  openPopup: ({ page, context, extension, pageUrl }, use) =>
    use(async () => {
      await page.route(pageUrl, (route) =>
        route.fulfill({ contentType: 'text/html', body: '<title>Q3 plan</title>' }),
      );
      await page.goto(pageUrl);
      const popup = await context.newPage();
      await page.bringToFront();
      await popup.goto(extension.getUrl('popup.html'));
      return popup;
    }),
});

const getPageSection = (popup) => popup.getByRole('region', { name: 'This page' });

test("lists the current page's go links, including one made since the last sync", async ({
  connect,
  createLink,
  pageUrl,
  openPopup,
}) => {
  await createLink({ keyword: 'plan', url: pageUrl });
  await createLink({ keyword: 'wiki' });
  await connect();
  await createLink({ keyword: 'q3', url: pageUrl });

  const popup = await openPopup();

  await expect(getPageSection(popup).getByRole('button')).toHaveText([
    /go\/plan/,
    /go\/q3/,
    'Create another',
  ]);
});

test('creates a go link for the current page', async ({ page, connect, pageUrl, openPopup }) => {
  await connect();
  const popup = await openPopup();

  await popup.getByRole('button', { name: 'Create a go link' }).click();
  await expect(popup.getByLabel('Title')).toHaveValue('Q3 plan');
  await popup.getByRole('button', { name: 'Save' }).click();

  await expect(popup.getByRole('status')).toContainText('Created go/q3-plan');
  await enterUrl(page, 'http://go/q3-plan?from=go');
  await expect(page).toHaveURL(`${pageUrl}?from=go`);
});

test('shows a duplicate keyword beside its field', async ({ connect, createLink, openPopup }) => {
  await createLink({ keyword: 'wiki' });
  await connect();
  const popup = await openPopup();

  await popup.getByRole('button', { name: 'Create a go link' }).click();
  await popup.getByLabel('Keyword').fill('go/WIKI');
  await popup.getByRole('button', { name: 'Save' }).click();

  await expect(popup.getByLabel('Keyword')).toHaveAccessibleDescription('go/wiki already exists');
});

test('offers no Create to a member who may not create links', async ({
  server,
  workspace,
  connect,
  callApi,
  openPopup,
}) => {
  await callApi('PATCH', `/workspaces/${workspace.id}`, { membersCanCreate: false });
  await connect(await addTestMember(server, workspace));

  const popup = await openPopup();

  await expect(getPageSection(popup)).toContainText('No go link leads here yet');
  await expect(popup.getByRole('button', { name: 'Create' })).toHaveCount(0);
});

test('searches by title, and opens a result with the keyboard', async ({
  context,
  connect,
  createLink,
  openPopup,
}) => {
  const link = await createLink({ keyword: 'oncall', title: 'Pager schedule' });
  await createLink({ keyword: 'wiki' });
  await connect();
  const popup = await openPopup();

  await popup.getByLabel('Search go links').fill('pager');
  await expect(popup.getByRole('region', { name: '1 result' })).toBeVisible();
  await popup.keyboard.press('ArrowDown');
  await popup.keyboard.down('Enter');

  await expect.poll(() => context.pages().map((page) => page.url())).toContain(link.url);
});

test('fills a template from the search field on Enter', async ({
  context,
  connect,
  createLink,
  openPopup,
}) => {
  await createLink({ keyword: 'jira', urlTemplate: 'https://jira.example.test/browse/{*}' });
  await connect();
  const popup = await openPopup();

  await popup.getByLabel('Search go links').fill('jira/OPS-12');
  await popup.keyboard.down('Enter');

  await expect
    .poll(() => context.pages().map((page) => page.url()))
    .toContain('https://jira.example.test/browse/OPS-12');
});

for (const colorScheme of ['light', 'dark']) {
  test(`has no accessibility violation in the ${colorScheme} scheme`, async ({
    connect,
    createLink,
    openPopup,
  }) => {
    await createLink({ keyword: 'wiki' });
    await connect();
    const popup = await openPopup();
    await popup.emulateMedia({ colorScheme });
    await expect(getPageSection(popup)).toBeVisible();

    const { violations } = await new AxeBuilder({ page: popup }).analyze();

    expect(violations).toEqual([]);
  });
}
