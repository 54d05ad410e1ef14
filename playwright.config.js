import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/findChromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.js',
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 1280, height: 800 },
    locale: 'en-US',
    launchOptions: getChromiumLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
