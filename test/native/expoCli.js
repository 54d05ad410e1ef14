import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const requireFromMobile = createRequire(path.join(MOBILE_DIRECTORY, 'package.json'));

// Neither is the default, so that a hard-coded id fails a test.
export const BUNDLE_ID = 'test.example.links';
export const TEAM_ID = 'ABCDE12345';

const UNTRACKED_ENTRIES = ['node_modules', '.expo', 'android', 'ios'];

export function runExpo(commandArguments, { cwd = MOBILE_DIRECTORY, variables } = {}) {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    APP_BUNDLE_ID: BUNDLE_ID,
    APPLE_TEAM_ID: TEAM_ID,
    SERVER_URL: '',
    ...variables,
  };
  const cliPath = requireFromMobile.resolve('expo/bin/cli');
  return promisify(execFile)(process.execPath, [cliPath, ...commandArguments], { cwd, env });
}

/** Call it at a test file's top level. The directory is deleted after that file's tests. */
export async function createTemporaryDirectory() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'hopword-native-'));
  afterAll(() => fs.rm(directory, { recursive: true }));
  return directory;
}

/** Generates the native project in a copy of mobile/, and resolves to that project's directory. */
export async function prebuildProject(platform) {
  const directory = await createTemporaryDirectory();
  const cwd = path.join(directory, 'mobile');
  await fs.cp(MOBILE_DIRECTORY, cwd, {
    recursive: true,
    filter: (source) => !UNTRACKED_ENTRIES.includes(path.relative(MOBILE_DIRECTORY, source)),
  });
  await fs.symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await runExpo(['prebuild', '--clean', '--no-install', '--platform', platform], { cwd });
  return path.join(cwd, platform);
}
