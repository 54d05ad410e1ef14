import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { build } from 'vite';
import { createManifest } from './manifest.js';

const SOURCE_DIRECTORY = import.meta.dirname;
const PAGES = ['options.html', 'popup.html', 'redirect.html'];
const CONTENT_SCRIPTS = { chrome: 'approval.js', firefox: 'approval.js', safari: 'searchPage.js' };

const resolveSource = (...segments) => path.join(SOURCE_DIRECTORY, ...segments);

function runVite(outputDirectory, buildOptions) {
  return build({
    root: SOURCE_DIRECTORY,
    configFile: false,
    logLevel: 'warn',
    plugins: [react()],
    build: {
      outDir: outputDirectory,
      emptyOutDir: false,
      // Xcode flattens any subdirectory that did not exist during `expo prebuild`.
      assetsDir: '',
      modulePreload: { polyfill: false },
      ...buildOptions,
    },
  });
}

/** Content scripts cannot import, and a background script starts fastest as one file. */
function buildScript(outputDirectory, input, fileName) {
  const output = { format: 'iife', entryFileNames: fileName };
  return runVite(outputDirectory, { rolldownOptions: { input, output } });
}

/** Replaces `outputDirectory` with the unpacked extension for `target`. */
export async function buildExtension(target, outputDirectory) {
  const { version } = JSON.parse(await readFile(resolveSource('package.json'), 'utf8'));
  const manifestText = JSON.stringify(createManifest(target, version), null, 2);

  await rm(outputDirectory, { recursive: true, force: true });
  await cp(resolveSource('assets'), outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'manifest.json'), manifestText);
  await runVite(outputDirectory, {
    rolldownOptions: { input: PAGES.map((page) => resolveSource(page)) },
  });
  await buildScript(
    outputDirectory,
    resolveSource('background', target, 'index.js'),
    'background.js',
  );
  await buildScript(
    outputDirectory,
    resolveSource('content', CONTENT_SCRIPTS[target]),
    'content.js',
  );
}
