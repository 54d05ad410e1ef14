import { eq } from 'drizzle-orm';
import { linkVisits } from '../../../server/db/schema/index.js';
import { expect, test } from '../fixtures.js';
import {
  captureNewTab,
  expectRows,
  getAnchor,
  getButton,
  getHeading,
  getRow,
  getSearchField,
} from './helpers.js';

const DESTINATION_PATH = '/destination';
let link;

async function listVisitSources({ db }) {
  const visits = await db.select().from(linkVisits).where(eq(linkVisits.linkId, link.id));
  return visits.map((visit) => visit.source);
}

test.beforeEach(async ({ server, signIn, createLink }) => {
  await signIn();
  link = await createLink({
    keyword: 'jira',
    url: server.url + DESTINATION_PATH,
    urlTemplate: 'https://jira.example.test/browse/{*}',
  });
});

for (const button of ['left', 'middle']) {
  test(`records one visit for a ${button} click`, async ({ page, server }) => {
    await page.goto('/');
    const tab = await captureNewTab(page, () => getRow(page, 'jira').click({ button }));

    await expect(tab).toHaveURL(DESTINATION_PATH);
    await expect.poll(() => listVisitSources(server)).toEqual(['browser']);
    await page.reload();
    await getAnchor(page, 'Recently used').click();
    await expect(getRow(page, 'jira')).toContainText('1 use');
  });
}

test('gives each row the address that a teammate can open', async ({ page, server, workspace }) => {
  await page.goto('/');

  await expect(getRow(page, 'jira').getByRole('link')).toHaveAttribute(
    'href',
    `${server.url}/w/${workspace.slug}/jira`,
  );
});

test('fills the template with the rest of the query', async ({ page }) => {
  await page.goto('/');
  await getSearchField(page).fill('go/jira/OPS-12');
  await expectRows(page, ['jira']);
  const tab = await captureNewTab(page, () => page.keyboard.press('Enter'));

  await expect(tab).toHaveURL('https://jira.example.test/browse/OPS-12');
});

test('opens a link offline and sends the visit after reconnecting', async ({
  page,
  context,
  server,
}) => {
  await page.goto('/');
  await expectRows(page, ['jira']);
  await context.setOffline(true);
  await expect(getButton(page, 'Create link')).toBeDisabled();
  await getSearchField(page).fill('jira/OPS-12');
  await captureNewTab(page, () => page.keyboard.press('Enter'));
  expect(await listVisitSources(server)).toEqual([]);

  await context.setOffline(false);

  await expect.poll(() => listVisitSources(server)).toEqual(['browser']);
  await expect(page.getByText("You're offline")).toBeHidden();
});

test('reports a failed first load, and recovers when the server answers', async ({ page }) => {
  await page.route('**/workspaces/*/links*', (route) => route.abort());
  await page.goto('/');
  await expect(getHeading(page, "Couldn't load the library")).toBeVisible();
  await page.unrouteAll();

  await expectRows(page, ['jira']);
});
