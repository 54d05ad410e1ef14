import { insertTestLinks } from '../../helpers/index.js';
import { expect, test } from '../fixtures.js';
import {
  captureNewTab,
  expectRows,
  getAnchor,
  getButton,
  getDetails,
  getField,
  getHeading,
  getRow,
  getSearchField,
} from './helpers.js';

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test.beforeEach(async ({ page, signIn, createLink }) => {
  await signIn();
  for (const keyword of ['docs', 'oncall', 'wiki']) await createLink({ keyword });
  await page.goto('/');
  await expectRows(page, ['docs', 'oncall', 'wiki']);
});

test('focuses the search with a slash, moves with the arrows and opens with Enter', async ({
  page,
}) => {
  await getSearchField(page).blur();
  await pressKeys(page, '/', 'ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp');
  await expect(getSearchField(page)).toBeFocused();
  const tab = await captureNewTab(page, () => pressKeys(page, 'Enter'));

  await expect(tab).toHaveURL('https://docs.example.test/oncall');
});

test('reaches the search from a page that has none', async ({ page }) => {
  await getAnchor(page, 'Trash').click();
  await expect(getHeading(page, 'Trash is empty')).toBeVisible();
  await pressKeys(page, '/');

  await expect(getSearchField(page)).toBeFocused();
});

test('scrolls the selected row into view', async ({ page, server, workspace }) => {
  await insertTestLinks(server, workspace, { linkCount: 40 });
  await expect(page.getByText('43 links')).toBeVisible();
  await pressKeys(page, 'Escape', ...Array(42).fill('ArrowDown'));

  await expect(getRow(page, 'wiki').getByRole('link')).toBeFocused();
  await expect(getRow(page, 'wiki')).toBeInViewport({ ratio: 1 });
});

test('favorites, pins and locks the focused row, which keeps the focus', async ({ page }) => {
  await pressKeys(page, 'Escape', 'ArrowDown', 'f', 'Shift+P', 'Shift+L');

  const row = getRow(page, 'oncall');
  await expectRows(page, ['oncall', 'docs', 'wiki']);
  await expect(getButton(row, 'Favorite')).toHaveAttribute('aria-pressed', 'true');
  await expect(row.getByRole('img', { name: 'Locked' })).toBeVisible();
  await expect(row.getByRole('link')).toBeFocused();
});

test('moves the focus to the next row after a delete, which Z undoes', async ({ page }) => {
  await pressKeys(page, 'Escape', 'ArrowDown', 'Delete');
  await expectRows(page, ['docs', 'wiki']);
  await expect(getRow(page, 'wiki').getByRole('link')).toBeFocused();
  await pressKeys(page, 'z');

  await expectRows(page, ['docs', 'oncall', 'wiki']);
});

test('shows the details of the selection until Escape', async ({ page }) => {
  await pressKeys(page, 'Escape', 'd');
  await expect(getDetails(page)).toBeFocused();
  await pressKeys(page, 'ArrowDown');
  await expect(getHeading(getDetails(page), 'go/oncall')).toBeVisible();
  await pressKeys(page, 'Escape');

  await expect(getDetails(page)).toBeHidden();
  await expect(getRow(page, 'oncall').getByRole('link')).toBeFocused();
});

test('creates the link that a search did not find', async ({ page }) => {
  await page.keyboard.type('payroll\n');
  await expect(getField(page, 'URL')).toBeFocused();
  await page.keyboard.type('pay.example.test\n');

  await expect(getHeading(getDetails(page), 'go/payroll')).toBeVisible();
});
