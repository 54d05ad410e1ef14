import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import webExt from 'web-ext';
import { buildExtension } from '../buildExtension.js';
import { createManifest } from '../manifest.js';

const LINT_TIMEOUT_MS = 120_000;
// React DOM assigns to innerHTML, and zod probes for eval. The extension's own code does neither.
const LIBRARY_WARNING_CODES = ['UNSAFE_VAR_ASSIGNMENT', 'DANGEROUS_EVAL'];

async function buildInTemporaryDirectory(target) {
  const directory = await mkdtemp(path.join(tmpdir(), 'hopword-extension-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await buildExtension(target, directory);
  return directory;
}

it('builds a Firefox package that passes web-ext lint', { timeout: LINT_TIMEOUT_MS }, async () => {
  const sourceDir = await buildInTemporaryDirectory('firefox');

  const { errors, warnings } = await webExt.cmd.lint(
    { sourceDir, output: 'none' },
    { shouldExitProgram: false },
  );

  expect(errors).toEqual([]);
  expect(warnings.filter(({ code }) => !LIBRARY_WARNING_CODES.includes(code))).toEqual([]);
});

it('builds every file that the Safari manifest names, and no subdirectory', async () => {
  const directory = await buildInTemporaryDirectory('safari');

  const manifest = JSON.parse(await readFile(path.join(directory, 'manifest.json'), 'utf8'));
  const entries = await readdir(directory, { withFileTypes: true });
  expect(entries.filter((entry) => entry.isDirectory())).toEqual([]);
  expect(entries.map((entry) => entry.name)).toEqual(
    expect.arrayContaining([
      manifest.action.default_popup,
      ...Object.values(manifest.icons),
      ...manifest.background.scripts,
      ...manifest.content_scripts[0].js,
      ...manifest.web_accessible_resources[0].resources,
    ]),
  );
});

it.each(['chrome', 'firefox', 'safari'])('requires only go and search engines in %s', (target) => {
  const [goOrigin, ...otherOrigins] = createManifest(target, '1.0.0').host_permissions;
  const engineOrigin =
    /^https:\/\/[\w.*]*\b(google|bing|duckduckgo|yahoo|ecosia|brave|kagi|qwant|startpage)\./;

  expect(goOrigin).toBe('*://go/*');
  expect(otherOrigins.filter((origin) => !engineOrigin.test(origin))).toEqual([]);
});
