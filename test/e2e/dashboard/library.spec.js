import { addTestMember, insertTestLinks } from '../../helpers/index.js';
import { expect, test } from '../fixtures.js';
import {
  expectRows,
  getAnchor,
  getButton,
  getDetails,
  getHeading,
  getRow,
  getSearchField,
} from './helpers.js';

test.beforeEach(async ({ signIn, createLink }) => {
  await signIn();
  await createLink({ keyword: 'wiki', title: 'Team handbook', newTagNames: ['Engineering'] });
  await createLink({ keyword: 'oncall', title: 'Team rota' });
});

test('keeps the filter and the query in the URL', async ({ page }) => {
  await page.goto('/');
  await getButton(getRow(page, 'wiki'), 'Favorite').click();
  await getAnchor(page, 'Favorites').click();
  await expectRows(page, ['wiki']);
  await getSearchField(page).pressSequentially('team');
  await expect(page).toHaveURL('/app/?filter=favorites&q=team');

  await page.reload();

  await expect(getSearchField(page)).toHaveValue('team');
  await expectRows(page, ['wiki']);
});

test('offers the matches that are outside the filter', async ({ page }) => {
  await page.goto('/app/?filter=pinned&q=team');
  await getAnchor(page, '2 more in All').click();

  await expectRows(page, ['oncall', 'wiki']);
});

test('restores the query on Back', async ({ page }) => {
  await page.goto('/app/?q=rota');
  await getAnchor(page, 'Engineering 1').click();
  await expectRows(page, ['wiki']);
  await page.goBack();

  await expect(getSearchField(page)).toHaveValue('rota');
  await expectRows(page, ['oncall']);
});

test('lists a search among the recent ones once a result was opened', async ({ page }) => {
  await page.goto('/');
  await getSearchField(page).fill('tag:eng');
  await getRow(page, 'wiki').click();
  await getButton(page, 'Clear search').click();
  await getButton(page.getByRole('group', { name: 'Recent searches' }), 'tag:eng').click();

  await expectRows(page, ['wiki']);
});

test('restores a deleted link with Undo', async ({ page, server, admin }) => {
  await page.goto('/');
  await getButton(getRow(page, 'wiki'), 'Show details').click();
  await getButton(getDetails(page), 'Delete').click();
  await expectRows(page, ['oncall']);
  await Promise.all([page.waitForResponse(/restore$/), getButton(page, 'Undo').click()]);

  await expectRows(page, ['oncall', 'wiki']);
  const { headers } = await server.request('GET', '/go/wiki', { as: admin });
  expect(headers.get('Location')).toBe('https://docs.example.test/wiki');
});

test('restores a link from Trash', async ({ page, createLink, callApi }) => {
  const link = await createLink({ keyword: 'archive' });
  await callApi('DELETE', `/links/${link.id}`);
  await page.goto('/app/trash');
  await getButton(page, 'Restore go/archive').click();

  await expect(page.getByText('Restored go/archive')).toBeVisible();
  await expect(getHeading(page, 'Trash is empty')).toBeVisible();
  await getAnchor(page, 'All').click();
  await expectRows(page, ['archive', 'oncall', 'wiki']);
});

test('keeps a link in Trash when its keyword is in use again', async ({
  page,
  createLink,
  callApi,
}) => {
  const link = await createLink({ keyword: 'archive' });
  await callApi('DELETE', `/links/${link.id}`);
  await createLink({ keyword: 'archive' });
  await page.goto('/app/trash');
  await getButton(page, 'Restore go/archive').click();

  await expect(page.getByText('go/archive already exists')).toBeVisible();
  await expect(getButton(page, 'Restore go/archive')).toBeVisible();
});

test("offers a member no way to change another user's link", async ({
  page,
  server,
  workspace,
  signIn,
}) => {
  await signIn(await addTestMember(server, workspace));
  await page.goto('/');
  await getButton(getRow(page, 'wiki'), 'Show details').click();

  await expect(getAnchor(getDetails(page), 'Open')).toBeVisible();
  await expect(getDetails(page).getByText(/^(Edit|Pin|Lock|Delete)$/)).toHaveCount(0);
});

test('shows a title that holds HTML as text, under a strict policy', async ({
  page,
  createLink,
}) => {
  const title = '<img src=x onerror=alert(1)><b>bold</b>';
  const link = await createLink({ keyword: 'markup', title });
  const response = await page.goto(`/app/?q=bold&link=${link.id}`);

  await expect(getRow(page, 'markup')).toContainText(title);
  await expect(getDetails(page)).toContainText(title);
  await expect(page.locator('b, img[src="x"]')).toHaveCount(0);
  const policy = response.headers()['content-security-policy'];
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toContain('unsafe');
});

test('renders only the visible rows of a large library', async ({ page, server, workspace }) => {
  await insertTestLinks(server, workspace, { linkCount: 1_000 });
  await page.goto('/');
  await page.getByRole('row').first().hover();
  await page.mouse.wheel(0, 100_000);

  await expect(getRow(page, 'wiki')).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(30);
});

test('opens without the trailing slash', async ({ page }) => {
  await page.goto('/app?q=rota');

  await expectRows(page, ['oncall']);
});

test('explains a link id that is not in the workspace', async ({ page }) => {
  await page.goto('/app/?link=unknown');

  await expect(getHeading(getDetails(page), "This link isn't here")).toBeVisible();
});
