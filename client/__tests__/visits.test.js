import { expect, it } from 'vitest';
import './fakeTimers.js';
import { advanceTime, startTestClient, VISIT_ROUTE } from './startTestClient.js';

async function startWithOfflineVisit() {
  const context = await startTestClient();
  context.server.setOffline(true);
  await context.device.library.recordVisit(context.links.wiki.id, 'app');
  await advanceTime();
  return context;
}

it('updates the use count and the recent visits without the server', async () => {
  const { device, links } = await startWithOfflineVisit();

  expect(device.state).toMatchObject({
    links: [{ useCount: 1 }],
    recentVisits: [{ linkId: links.wiki.id }],
  });
});

it('sends a visit after a restart, with its original time', async () => {
  const { server, device } = await startWithOfflineVisit();
  const visitedAt = new Date().toISOString();
  await advanceTime(60_000);

  await device.restart();
  server.setOffline(false);
  await advanceTime(5_000);

  expect(server.tables.visits).toMatchObject([{ visitedAt, source: 'app' }]);
});

it('counts a visit once when its first response is lost', async () => {
  const { server, device, links } = await startTestClient();
  server.holdNextResponse(VISIT_ROUTE);

  await device.library.recordVisit(links.wiki.id, 'app');
  await advanceTime(60_000);

  expect(server.countRequests(VISIT_ROUTE)).toBe(2);
  expect(server.tables.links[0].useCount).toBe(1);
});

it('drops a visit that the server refuses permanently, and sends the next', async () => {
  const { server, device, links } = await startTestClient();
  server.rejectNext(VISIT_ROUTE, 'not_found');

  await device.library.recordVisit(links.wiki.id, 'app');
  await device.library.recordVisit(links.wiki.id, 'widget');
  await advanceTime(60_000);

  expect(server.tables.visits).toMatchObject([{ source: 'widget' }]);
});

it('keeps a visit through an expired session', async () => {
  const { server, admin, device } = await startWithOfflineVisit();
  server.endSessions();
  server.setOffline(false);
  await advanceTime(5_000);

  await device.signIn(admin);

  expect(server.tables.visits).toMatchObject([{ userId: admin.id }]);
});

it("never sends a visit under another user's account", async () => {
  const { server, member, device } = await startWithOfflineVisit();
  server.endSessions();
  server.setOffline(false);
  await advanceTime(5_000);

  await device.signIn(member);
  await advanceTime(60_000);

  expect(server.tables.visits).toEqual([]);
});

it("fetches other people's use counts on foreground", async () => {
  const { server, device } = await startTestClient();
  server.tables.links[0].useCount = 7;

  await device.client.resumeSync();

  expect(device.state.links[0].useCount).toBe(7);
});
