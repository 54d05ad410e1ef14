import { eq } from 'drizzle-orm';
import { buildPreview, startPreviewServer } from '../../dev/mobile/previewServer.js';
import { links, linkVisits } from '../../server/db/schema/index.js';
import { generateEmail } from '../helpers/index.js';
import {
  captureNewTab,
  getButton,
  getRow,
  readCode,
  submitForm,
  submitSignIn,
} from './dashboard/helpers.js';
import { expect, routeDestinations, test as base, TEST_PASSWORD } from './fixtures.js';

const PREVIEW_BUILD_TIMEOUT_MS = 300_000;

const test = base.extend({
  previewServer: [
    async ({ server }, use) => {
      await buildPreview();
      const previewServer = await startPreviewServer({ serverUrl: server.url });
      await use(previewServer);
      await previewServer.close();
    },
    { scope: 'worker', timeout: PREVIEW_BUILD_TIMEOUT_MS },
  ],

  /** A page that shows the phone's App through its preview entry. */
  phone: async ({ browser, previewServer }, use) => {
    const phone = await browser.newPage({ viewport: { width: 375, height: 812 } });
    await routeDestinations(phone.context());
    await phone.goto(previewServer.url);
    await use(phone);
    await phone.close();
  },
});

/** Holds `row` until its action sheet opens, then presses the action `label`. */
async function chooseSheetAction(phone, row, label) {
  const action = phone.getByRole('menuitem', { name: label, exact: true });
  await row.hover();
  await phone.mouse.down();
  await action.waitFor();
  await phone.mouse.up();
  await action.click();
  await expect(phone.getByRole('menuitem')).toHaveCount(0);
}

test("syncs a new link to the phone, and the phone's pin and lock back", async ({
  page,
  phone,
  admin,
  signIn,
}) => {
  await signIn();
  await submitSignIn(phone, admin);
  await expect(phone.getByText('No go links yet')).toBeVisible();

  await page.goto('/app/create');
  await submitForm(page, { Keyword: 'wiki', URL: 'docs.example.test' }, 'Save link');
  const phoneRow = phone.getByRole('button', { name: 'Open go/wiki' });
  await expect(phoneRow).toBeVisible();

  await chooseSheetAction(phone, phoneRow, 'Pin');
  await expect(getRow(page, 'wiki').getByRole('img', { name: 'Pinned' })).toBeVisible();
  await chooseSheetAction(phone, phoneRow, 'Lock');
  await expect(getRow(page, 'wiki').getByRole('img', { name: 'Locked' })).toBeVisible();
});

test('stores the link and the visit of a user who registers on the phone', async ({
  server,
  phone,
}) => {
  const email = generateEmail();
  const fillField = (name, text) => phone.getByRole('textbox', { name, exact: true }).fill(text);
  const pressButton = (name) => getButton(phone, name).click();

  await pressButton('Create account');
  await fillField('Email', email);
  await pressButton('Send code');
  await fillField('Code', await readCode(phone, server, email));
  await fillField('Your name', 'Nia New');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Create account');
  await pressButton('Create workspace');
  await fillField('Workspace name', 'Ops');
  await pressButton('Create workspace');
  await pressButton('Create go link');
  await submitForm(phone, { Keyword: 'first', URL: 'docs.example.test' }, 'Save');
  const destination = await captureNewTab(phone, () => pressButton('Open'));

  await expect(destination).toHaveURL('https://docs.example.test');
  const listVisits = () =>
    server.db
      .select({ url: links.url, source: linkVisits.source })
      .from(links)
      .innerJoin(linkVisits, eq(linkVisits.linkId, links.id))
      .where(eq(links.keyword, 'first'));
  await expect.poll(listVisits).toEqual([{ url: 'https://docs.example.test', source: 'app' }]);
});
