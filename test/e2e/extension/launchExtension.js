import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../../dev/findChromium.js';
import { LOOPBACK_HOST, waitUntil } from '../../helpers/index.js';

const BUILT_DIRECTORY = path.join(import.meta.dirname, '../../../extension/dist/chrome');

/** Installs the unpacked extension in a new Chromium profile, and waits for its first-run tabs. */
export async function launchExtension({ directory = BUILT_DIRECTORY, ...contextOptions } = {}) {
  const { executablePath, args } = getChromiumLaunchOptions();
  const context = await chromium.launchPersistentContext('', {
    executablePath,
    args: [...args, `--load-extension=${directory}`],
    ignoreDefaultArgs: ['--disable-extensions'],
    ...contextOptions,
  });
  const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
  const getUrl = (fileName) => new URL(fileName, worker.url()).href;

  const optionsPage = await waitUntil(() =>
    context.pages().find((page) => page.url() === getUrl('options.html')),
  );

  // Playwright cannot reach the permission prompt. After a grant in Site access, none appears.
  await optionsPage.goto('chrome://extensions');
  await optionsPage.evaluate(
    ([id, origin]) => chrome.developerPrivate.addHostPermission(id, origin),
    [new URL(worker.url()).host, `http://${LOOPBACK_HOST}/*`],
  );

  async function requestApproval(serverUrl) {
    await optionsPage.goto(getUrl('options.html'));
    await optionsPage.getByLabel('Server address').fill(serverUrl);
    await optionsPage.getByRole('button', { name: 'Continue' }).click();
  }

  /** The context must have a dashboard session. */
  async function connect(serverUrl) {
    await requestApproval(serverUrl);
    await optionsPage.getByRole('button', { name: 'Approve' }).click();
    await optionsPage.getByRole('heading', { name: 'The extension is connected' }).waitFor();
  }

  return { context, worker, optionsPage, getUrl, requestApproval, connect };
}
