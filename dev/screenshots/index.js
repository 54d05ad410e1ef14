// Saves each phone screen, light and dark, in screenshots/. Arguments select scenes by name, and
// `--metro <url>` takes the preview from a running Metro instead of building it.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { dropDatabase, ensureDatabase, getDatabaseUrl, replaceDatabaseName } from '../database.js';
import { getChromiumLaunchOptions } from '../findChromium.js';
import { buildPreview, startPreviewServer } from '../mobile/previewServer.js';
import { ADMIN_LOGIN, insertLogin, MEMBER_LOGIN, seedSampleWorkspace } from '../sampleWorkspace.js';
import { startLocalServer } from '../server.js';
import { LONGEST_KEYWORD, LONGEST_LOGIN, seedLongestValues } from './longestValues.js';
import {
  createAdminScenes,
  getSignInSteps,
  MEMBER_SCENES,
  NEW_USER_SCENES,
  SIGNED_OUT_SCENES,
} from './scenes.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const PHONE = { viewport: { width: 375, height: 812 }, deviceScaleFactor: 2, locale: 'en-GB' };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const ANIMATION_MS = 600;
const NEW_LOGIN = { ...ADMIN_LOGIN, email: 'founder@example.test' };

const SCENE_GROUPS = [
  { name: 'signed-out', scenes: SIGNED_OUT_SCENES },
  { name: 'new', login: NEW_LOGIN, scenes: NEW_USER_SCENES },
  { name: 'member', login: MEMBER_LOGIN, scenes: MEMBER_SCENES },
  { name: 'ordinary', login: ADMIN_LOGIN, scenes: createAdminScenes('wiki') },
  { name: 'longest', login: LONGEST_LOGIN, scenes: createAdminScenes(LONGEST_KEYWORD) },
];

const { values: options, positionals: nameFilters } = parseArgs({
  options: { metro: { type: 'string' } },
  allowPositionals: true,
});
const isSelected = (name) =>
  nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter));

async function runSteps(page, steps) {
  await page.context().setOffline(false);
  await page.goto('/');
  await page.getByRole('button').first().waitFor();
  await page.waitForTimeout(ANIMATION_MS);
  for (const runStep of steps) {
    await runStep(page);
    await page.waitForTimeout(ANIMATION_MS);
  }
}

async function captureGroup(browser, baseURL, { name, login, scenes }) {
  const selectedScenes = Object.entries(scenes).filter(([sceneName]) =>
    isSelected(`${name}-${sceneName}`),
  );
  if (selectedScenes.length === 0) return;

  const page = await browser.newPage({ ...PHONE, baseURL });
  page.on('pageerror', (error) => console.error(error));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  if (login) {
    await runSteps(page, getSignInSteps(login));
    await page.getByRole('heading', { name: 'Hopword' }).waitFor({ state: 'detached' });
  }

  for (const [sceneName, steps] of selectedScenes) {
    await runSteps(page, steps);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_MS / 2);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${sceneName}-${colorScheme}.png`,
      });
    }
    console.log(`${name}-${sceneName}`);
  }
  await page.close();
}

const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `hopword_screenshots_${process.pid}`);
await Promise.all([ensureDatabase(databaseUrl), options.metro ?? buildPreview()]);
const server = await startLocalServer({ databaseUrl, publicUrl: 'http://go.example.test' });
const preview = await startPreviewServer({ serverUrl: server.url, metroUrl: options.metro });
const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  await seedSampleWorkspace({ db: server.db, serverUrl: server.url });
  await seedLongestValues({ db: server.db, serverUrl: server.url });
  await insertLogin(server.db, NEW_LOGIN);
  for (const group of SCENE_GROUPS) await captureGroup(browser, preview.url, group);
} finally {
  await Promise.all([browser.close(), preview.close(), server.close()]);
  await dropDatabase(databaseUrl);
}
