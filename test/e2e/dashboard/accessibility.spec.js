import AxeBuilder from '@axe-core/playwright';
import { generateEmail } from '../../helpers/index.js';
import { expect, test } from '../fixtures.js';
import { getButton, getField } from './helpers.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const VARIANTS = [
  { colorScheme: 'light', viewport: { width: 1280, height: 800 } },
  { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
  { colorScheme: 'light', viewport: { width: 375, height: 812 } },
];

/** Waits for `expectedText`, then reports the page's serious violations and any horizontal overflow. */
async function auditPage(page, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  // The dashboard has no frames, and legacy mode saves opening a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(descriptions, page.url()).toEqual([]);
  const overflowWidth = await page
    .locator('main')
    .evaluate((main) => main.scrollWidth - main.clientWidth);
  expect.soft(overflowWidth, page.url()).toBe(0);
}

for (const variant of VARIANTS) {
  test.describe(`${variant.colorScheme}, ${variant.viewport.width} px`, () => {
    test.use(variant);

    test('has no serious violation while signed out', async ({ page }) => {
      await page.goto('/');
      await getButton(page, 'Sign in').click();
      await auditPage(page, 'Enter your password');
      await page.goto(`/app/join?email=${generateEmail()}`);
      await auditPage(page, 'Create your account');
      await getButton(page, 'Email me a code').click();
      await auditPage(page, 'Check your email');
    });

    test('has no serious violation in the library', async ({
      page,
      context,
      signIn,
      createLink,
      callApi,
    }) => {
      await signIn();
      const link = await createLink({ keyword: 'wiki', newTagNames: ['Docs'] });
      await callApi('PATCH', `/links/${link.id}`, { pinned: true, locked: true });
      await createLink({ keyword: 'docs' });

      await page.goto('/app/?q=doc');
      await auditPage(page, '2 results');
      await page.goto('/go/wkii');
      await getField(page, 'Tags').pressSequentially('New,d');
      await auditPage(page, 'Did you mean');
      await page.goto(`/app/?link=${link.id}`);
      await auditPage(page, 'Creator');
      await getButton(page, 'Delete').click();
      await auditPage(page, 'Deleted go/wiki');
      await page.goto('/app/trash');
      await expect(getButton(page, 'Restore go/wiki')).toBeVisible();
      await context.setOffline(true);
      await auditPage(page, "You're offline");
    });

    test('has no serious violation in the settings', async ({ page, signIn, createLink }) => {
      await signIn();
      await createLink({ keyword: 'wiki', newTagNames: ['Docs'] });
      const expectedTextsByPath = {
        workspaces: 'Your workspaces',
        'settings/account': 'This browser',
        'settings/preferences': 'Appearance',
        'settings/browser': 'Add the extension',
        'settings/workspace': 'Permissions',
        'settings/members': '(you)',
        tags: '1 link',
      };
      for (const [path, expectedText] of Object.entries(expectedTextsByPath)) {
        await page.goto(`/app/${path}`);
        await auditPage(page, expectedText);
      }
      await getButton(page, 'Edit tag Docs').click();
      await auditPage(page, 'Edit tag');
    });
  });
}
