import { compareKeywords, compareNames } from '@hopword/core';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { rethrowUnexpectedError } from '../index.js';
import './fakeTimers.js';
import { advanceTime, PULL_ROUTE, startTestClient } from './startTestClient.js';

const HELD_ROUTES = [
  PULL_ROUTE,
  'PATCH /links/:id',
  'POST /links',
  'DELETE /links/:id',
  'PUT /links/:id/favorite',
];

const pickItem = (items, index) => items[index % items.length];

/** Each step takes a number, with which it picks its link, event or response. */
function createSteps({ server, admin, workspace, device }) {
  const events = [];
  const heldResponses = [];
  const backups = [];
  const sendRemotely = (method, url, body) => server.sendAs(admin, method, url, body);
  const getLinkId = (index) => pickItem(server.tables.links, index).id;
  const buildInput = (index) => ({
    workspaceId: workspace.id,
    keyword: `k${index}`,
    url: 'example.test',
    newTagNames: [`t${index % 3}`],
  });
  server.settings.pageSize = 2;
  server.settings.scheduleEvent = (deliverEvent) => events.push(deliverEvent);

  return {
    createRemotely: (index) => sendRemotely('POST', '/links', buildInput(index)),
    renameRemotely(index) {
      const { id, updatedAt } = pickItem(server.tables.links, index);
      return sendRemotely('PATCH', `/links/${id}`, { keyword: `k${index}`, updatedAt });
    },
    deleteRemotely: (index) => sendRemotely('DELETE', `/links/${getLinkId(index)}`),
    restoreRemotely: (index) => sendRemotely('POST', `/links/${getLinkId(index)}/restore`),
    favoriteRemotely: (index) =>
      sendRemotely(index < 5 ? 'PUT' : 'DELETE', `/links/${getLinkId(index)}/favorite`),
    deleteTagRemotely: (index) =>
      server.tables.tags.length &&
      sendRemotely('DELETE', `/tags/${pickItem(server.tables.tags, index).id}`),
    createLocally: (index) => device.library.createLink(buildInput(index)),
    pinLocally: (index) => device.library.updateLink(getLinkId(index), { pinned: index < 5 }),
    deleteLocally: (index) => device.library.deleteLink(getLinkId(index)),
    favoriteLocally: (index) => device.library.setFavorite(getLinkId(index), index < 5),
    pullChanges: () => device.library.pull(),
    // An event stays listed, so it can arrive late, repeatedly or never.
    deliverEvent: (index) => pickItem(events.toReversed(), index)?.(),
    holdResponse: (index) =>
      heldResponses.push(server.holdNextResponse(pickItem(HELD_ROUTES, index))),
    releaseResponse: (index) => pickItem(heldResponses, index)?.(),
    toggleNetwork: (index) => server.setOffline(index < 3),
    restartClient: () => device.restart(),
    createBackup: () => backups.push(server.createBackup()),
    restoreBackup: (index) => pickItem(backups, index)?.(),
  };
}

async function runScenario(stepChoices) {
  const context = await startTestClient();
  const steps = Object.values(createSteps(context));
  for (const [stepIndex, argument, delayMs] of stepChoices) {
    Promise.resolve(pickItem(steps, stepIndex)(argument)).catch(rethrowUnexpectedError);
    await advanceTime(delayMs);
  }
  // Events are lost only together with their connection.
  context.server.settings.scheduleEvent = (deliverEvent) => deliverEvent();
  context.server.setOffline(false);
  context.server.dropSockets();
  await advanceTime(60_000);
  vi.clearAllTimers();
  return context;
}

it('ends equal to the server after any interleaving of writes, pulls, events and faults', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const stepChoice = fc.noBias(
    fc.tuple(fc.nat(999), fc.nat(9), fc.constantFrom(0, 0, 0, 0, 1_000, 6_000)),
  );
  const property = fc.asyncProperty(
    fc.array(stepChoice, { maxLength: 60, size: 'max' }),
    async (choices) => {
      const { server, device } = await runScenario(choices);

      const { links, tags, favorites } = server.tables;
      expect(device.state.links).toMatchObject(
        links.filter((link) => !link.deletedAt).sort(compareKeywords),
      );
      expect(device.state.tags).toEqual(tags.toSorted(compareNames));
      expect(device.state.favoriteIds).toEqual(new Set(favorites.map(({ linkId }) => linkId)));
    },
  );

  await fc.assert(property, { seed: 20270107, numRuns: 300 });
}, 120_000);
