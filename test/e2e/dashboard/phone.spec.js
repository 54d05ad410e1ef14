import { buildPreview, startPreviewServer } from '../../../dev/mobile/previewServer.js';
import { LOOPBACK_HOST } from '../../helpers/index.js';
import { expect, test } from '../fixtures.js';
import { getRow, submitForm, submitSignIn } from './helpers.js';

const PREVIEW_BUILD_TIMEOUT_MS = 300_000;
let previewServer;
let phone;

test.beforeAll(async ({ browser, server }) => {
  test.setTimeout(PREVIEW_BUILD_TIMEOUT_MS);
  await buildPreview();
  previewServer = await startPreviewServer({ serverUrl: server.url, host: LOOPBACK_HOST, port: 0 });
  phone = await browser.newPage({ viewport: { width: 375, height: 812 } });
});

test.afterAll(async () => {
  await phone?.close();
  await previewServer?.close();
});

/** Holds `row` until its action sheet opens, then presses the action `label`. */
async function chooseSheetAction(row, label) {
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
  admin,
  signIn,
}) => {
  await signIn();
  await phone.goto(previewServer.url);
  await submitSignIn(phone, admin);
  await expect(phone.getByText('No go links yet')).toBeVisible();

  await page.goto('/app/create');
  await submitForm(page, { Keyword: 'wiki', URL: 'docs.example.test' }, 'Save link');
  const phoneRow = phone.getByRole('button', { name: 'Open go/wiki' });
  await expect(phoneRow).toBeVisible();

  await chooseSheetAction(phoneRow, 'Pin');
  await expect(getRow(page, 'wiki').getByRole('img', { name: 'Pinned' })).toBeVisible();
  await chooseSheetAction(phoneRow, 'Lock');
  await expect(getRow(page, 'wiki').getByRole('img', { name: 'Locked' })).toBeVisible();
});
