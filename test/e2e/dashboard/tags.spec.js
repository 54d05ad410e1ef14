import { addTestMember } from '../../helpers/index.js';
import { expect, test } from '../fixtures.js';
import { expectRows, getAnchor, getButton, getField, getHeading, submitForm } from './helpers.js';

test.beforeEach(async ({ signIn, createLink }) => {
  await signIn();
  await createLink({ keyword: 'wiki', newTagNames: ['Docs'] });
});

test('renames a tag and moves it to a new classification', async ({ page }) => {
  await page.goto('/app/tags');
  await getButton(page, 'Add classification').click();
  await submitForm(page, { Name: 'Topic' }, 'Save');
  await getButton(page, 'Edit tag Docs').click();
  await getField(page, 'Classification').selectOption('Topic');
  await submitForm(page, { Name: 'Guides' }, 'Save');

  await getAnchor(page.getByRole('region', { name: 'Topic' }), 'Guides 1 link').click();
  await expect(getHeading(page, 'Ops / Guides')).toBeVisible();
  await expectRows(page, ['wiki']);
});

test('shows a duplicate name beside its field', async ({ page }) => {
  await page.goto('/app/tags');
  await getButton(page, 'Add tag').click();
  await submitForm(page, { Name: 'DOCS' }, 'Save');

  await expect(getField(page, 'Name')).toHaveAccessibleDescription(/already/);
});

test('returns the focus when Escape closes a dialog', async ({ page }) => {
  await page.goto('/app/tags');
  await getButton(page, 'Add tag').press('Enter');
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Add tag')).toBeFocused();
});

test('deletes a tag after a confirmation and keeps its links', async ({ page }) => {
  await page.goto('/app/tags');
  await getButton(page, 'Edit tag Docs').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete tag').click();

  await expect(getHeading(page, 'No tags yet')).toBeVisible();
  await getAnchor(page, 'All').click();
  await expectRows(page, ['wiki']);
});

test('shows a member the tags without ways to change them', async ({
  page,
  server,
  workspace,
  signIn,
}) => {
  await signIn(await addTestMember(server, workspace));
  await page.goto('/app/tags');

  await expect(getAnchor(page, 'Docs 1 link')).toBeVisible();
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(0);
});
