import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory, runExpo } from './expoCli.js';

const PLATFORMS = ['ios', 'android'];
const TEST_DIRECTORY = /\/__tests__\/|^mobile\/jest\//;
// React Native ships its Linux Hermes compiler for x64 only.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const outputDirectory = await createTemporaryDirectory();
await runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', outputDirectory, '--source-maps', '--max-workers', '2'],
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));
const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  // Metro names each file by its path from the repository's root.
  const ownSources = readJson(`${bundlePath}.map`)
    .sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'))
    .map((source) => source.slice(1));

  it("holds the app with that platform's services", () => {
    const sizeMb = fs.statSync(bundlePath).size / 1e6;
    process.stdout.write(`The ${platform} bundle is ${sizeMb.toFixed(2)} MB\n`);

    expect(ownSources).toContain('mobile/App.js');
    expect(ownSources.filter((source) => source.includes('platformServices'))).toEqual([
      `mobile/services/platformServices.${platform}.js`,
    ]);
  });

  it('holds sources from client/, core/ and mobile/ only', () => {
    const directories = new Set(ownSources.map((source) => source.split('/')[0]));

    expect([...directories].sort()).toEqual(['client', 'core', 'mobile']);
  });

  it('holds no test file', () => {
    expect(ownSources.filter((source) => TEST_DIRECTORY.test(source))).toEqual([]);
  });
});
