import { devices } from '@playwright/test';
import { addTestMember, createTestWorkspace } from '../../helpers/index.js';
import { expect, test } from '../fixtures.js';
import {
  expectRows,
  getAnchor,
  getButton,
  getDetails,
  getField,
  getHeading,
  submitForm,
} from './helpers.js';

let wikiLink;

test.beforeEach(async ({ signIn, createLink }) => {
  await signIn();
  wikiLink = await createLink({ keyword: 'wiki', newTagNames: ['DevOps', 'Ops'] });
});

test('lands an unknown keyword on Create, in its workspace and with a suggestion', async ({
  page,
  server,
  admin,
  workspace,
}) => {
  const otherWorkspace = await createTestWorkspace(server, admin, { name: 'Design' });
  await page.goto(`/w/${otherWorkspace.slug}/`);
  await expect(getHeading(page, 'Design / All')).toBeVisible();

  await page.goto(`/w/${workspace.slug}/wkii`);

  await expect(getHeading(page, 'Ops / New link')).toBeVisible();
  await expect(getField(page, 'Keyword')).toHaveValue('wkii');
  await expect(
    getAnchor(page.getByRole('region', { name: 'Did you mean' }), 'Open go/wiki'),
  ).toBeVisible();
  await expect(getAnchor(page, 'Open in the app')).toBeHidden();
});

test.describe('on a phone', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('offers to create the link in the app', async ({ page }) => {
    await page.goto('/go/nope');

    await expect(getAnchor(page, 'Open in the app')).toHaveAttribute(
      'href',
      'app://create?keyword=nope',
    );
  });
});

test('saves chosen, new and still uncommitted tags', async ({ page }) => {
  await page.goto('/app/create?keyword=plan&url=plan.example.test&title=Q3');
  await getField(page, 'Tags').pressSequentially('ops\nFinance,Planning');
  await getButton(page, 'Save link').click();

  const tagAnchors = getDetails(page).locator('[href*="tag="]');
  await expect(tagAnchors).toHaveText(['Finance', 'Ops', 'Planning']);
});

test('shows a duplicate keyword with a way to open it', async ({ page }) => {
  await page.goto('/app/create');
  await submitForm(page, { Keyword: 'WIKI', URL: 'other.example.test' }, 'Save link');

  await expect(getField(page, 'Keyword')).toHaveAccessibleDescription('go/wiki already exists');
  await expect(getAnchor(page, 'Open go/wiki')).toBeVisible();
});

test('offers a valid spelling of an invalid keyword', async ({ page }) => {
  await page.goto('/app/create');
  await submitForm(page, { Keyword: 'on call' }, 'Save link');
  await getButton(page, 'Use go/on-call').click();

  await expect(getField(page, 'Keyword')).toHaveValue('on-call');
});

test('says when the URL already has a go link', async ({ page }) => {
  await page.goto('/app/create?url=docs.example.test/wiki/');

  await expect(getAnchor(page.getByRole('status'), 'go/wiki')).toBeVisible();
});

test('keeps a renamed keyword as an alias', async ({ page }) => {
  await page.goto(`/app/links/${wikiLink.id}/edit`);
  await submitForm(page, { Keyword: 'handbook' }, 'Save link');

  await expectRows(page, ['handbook', 'wiki']);
});

test("merges a teammate's edit after a conflict", async ({ page, callApi }) => {
  await page.goto(`/app/links/${wikiLink.id}/edit`);
  await getField(page, 'Title').fill('My title');
  await callApi('PATCH', `/links/${wikiLink.id}`, {
    description: 'Their description',
    updatedAt: wikiLink.updatedAt,
  });
  await getButton(page, 'Save link').click();
  await expect(page.getByRole('alert')).toContainText('Changed by someone else');
  await getButton(page, 'Reload').click();
  await expect(getField(page, 'Description')).toHaveValue('Their description');
  await getButton(page, 'Save link').click();

  await expect(getDetails(page)).toContainText(/My title.*Their description/);
});

test('keeps the form when a teammate deletes its link', async ({ page, callApi }) => {
  await page.goto(`/app/links/${wikiLink.id}/edit`);
  await getField(page, 'Title').fill('My title');
  await callApi('DELETE', `/links/${wikiLink.id}`);
  await getButton(page, 'Save link').click();

  await expect(page.getByRole('alert')).toHaveText('This no longer exists');
  await expect(getField(page, 'Title')).toHaveValue('My title');
});

test('asks before discarding typed text', async ({ page }) => {
  await page.goto('/app/create');
  await getField(page, 'Keyword').fill('draft');
  await getAnchor(page, 'Trash').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Keyword')).toHaveValue('draft');
  await getAnchor(page, 'Cancel').click();
  await getButton(page, 'Discard changes').click();

  await expectRows(page, ['wiki']);
});

test('tells a member who may not create links whom to ask', async ({
  page,
  server,
  workspace,
  signIn,
  callApi,
}) => {
  await callApi('PATCH', `/workspaces/${workspace.id}`, { membersCanCreate: false });
  await signIn(await addTestMember(server, workspace));
  await page.goto('/go/wkii');

  await expect(getHeading(page, 'Only admins can create links here')).toBeVisible();
  await expect(getAnchor(page, 'Open go/wiki')).toBeVisible();
});
