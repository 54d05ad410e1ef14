import { addTestMember, startServerProcess } from '../../helpers/index.js';
import { enterUrl, expect, expireCache, listStoredKeys, test } from './fixtures.js';

const DISCONNECTED_KEYS = ['v1/lastServerUrl'];

test('follows a link that was edited elsewhere', async ({
  page,
  extension,
  connect,
  createLink,
  callApi,
}) => {
  const { id, updatedAt } = await createLink({ keyword: 'wiki' });
  await connect();
  await callApi('PATCH', `/links/${id}`, { url: 'https://new.example.test/', updatedAt });
  await expireCache(extension);

  await enterUrl(page, 'http://go/wiki');

  await expect(page).toHaveURL('https://new.example.test/');
});

test('clears its cache when the token is revoked', async ({
  page,
  extension,
  connect,
  createLink,
  callApi,
  listExtensionSessions,
}) => {
  await createLink({ keyword: 'wiki' });
  await connect();
  const [session] = await listExtensionSessions();
  await callApi('DELETE', `/me/sessions/${session.id}`);
  await expireCache(extension);

  await enterUrl(page, 'http://go/wiki');

  await expect(page.getByRole('heading')).toHaveText('Connect to your team');
  await expect.poll(() => listStoredKeys(extension)).toEqual(DISCONNECTED_KEYS);
});

test('clears its cache when the membership ends', async ({
  page,
  extension,
  server,
  workspace,
  connect,
  createLink,
  callApi,
}) => {
  await createLink({ keyword: 'wiki' });
  const member = await addTestMember(server, workspace);
  await connect(member);
  await callApi('DELETE', `/memberships/${member.membershipId}`);
  await expireCache(extension);

  await enterUrl(page, 'http://go/wiki');

  await expect(page.getByRole('heading')).toHaveText('Connect to your team');
  await expect.poll(() => listStoredKeys(extension)).toEqual(DISCONNECTED_KEYS);
});

const outageTest = test.extend({
  /** Connects to a server process that has go/wiki, and stops that process. */
  outage: async ({ extension, server: { databaseUrl }, signIn, createLink }, use) => {
    const link = await createLink({ keyword: 'wiki' });
    let serverProcess = await startServerProcess({ databaseUrl });
    const env = { PORT: new URL(serverProcess.url).port };
    async function restartServer() {
      serverProcess = await startServerProcess({ databaseUrl, env });
    }
    try {
      await signIn();
      await extension.connect(serverProcess.url);
      await serverProcess.stop();
      await expireCache(extension);
      await use({ link, restartServer });
    } finally {
      await serverProcess.stop();
    }
  },
});

outageTest(
  'opens a hit while the server is down, and sends its visit later',
  async ({ page, extension, outage, callApi }) => {
    const getUseCount = async () => (await callApi('GET', `/links/${outage.link.id}`)).useCount;

    await enterUrl(page, 'http://go/wiki');
    await expect(page).toHaveURL(outage.link.url);
    expect(await getUseCount()).toBe(0);

    await outage.restartServer();
    await extension.worker.evaluate(() => chrome.alarms.create('sync', { delayInMinutes: 0 }));
    await expect.poll(getUseCount).toBe(1);
  },
);

outageTest(
  'offers a retry for a miss while the server is down',
  async ({ page, outage, createLink }) => {
    const link = await createLink({ keyword: 'roadmap' });
    await enterUrl(page, 'http://go/roadmap');
    await expect(page.getByRole('heading')).toHaveText("Couldn't look up go/roadmap");

    await outage.restartServer();
    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(page).toHaveURL(link.url);
  },
);
