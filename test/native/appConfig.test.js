import { describe, expect, it } from 'vitest';
import { BUNDLE_ID, runExpo, TEAM_ID } from './expoCli.js';

async function readExtra(variables) {
  const { stdout } = await runExpo(['config', '--type', 'public', '--json'], { variables });
  return JSON.parse(stdout).extra;
}

describe('app.config.js', () => {
  it('has no server and the default bundle id without variables', async () => {
    const extra = await readExtra({ APP_BUNDLE_ID: '', APPLE_TEAM_ID: '' });

    expect(extra).toMatchObject({ serverUrl: '', bundleId: 'com.hopword.app' });
  });

  it("derives the server's origin and the groups from the variables", async () => {
    const extra = await readExtra({ SERVER_URL: 'https://Go.example.test/' });

    expect(extra).toMatchObject({
      serverUrl: 'https://go.example.test',
      appGroup: `group.${BUNDLE_ID}`,
      keychainGroup: `${TEAM_ID}.${BUNDLE_ID}.shared`,
    });
  });

  it.each([
    ['SERVER_URL', 'go.example.test'],
    ['APP_BUNDLE_ID', 'test.example.go-links'],
    ['APPLE_TEAM_ID', 'Example Inc'],
  ])('refuses %s=%s', async (name, value) => {
    await expect(readExtra({ [name]: value })).rejects.toThrow(`${name} must be`);
  });
});
