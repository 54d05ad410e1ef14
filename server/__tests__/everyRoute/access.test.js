import { afterAll, beforeAll, expect, it } from 'vitest';
import { connectEventSocket, startTestServer, waitUntil } from '../../../test/helpers/index.js';
import { createApp } from '../../createApp.js';
import { ROUTE_TABLE } from './routeTable.js';
import { buildRequest, CALLER_NAMES, createScenario, sendBuiltRequest } from './scenario.js';

let server;
beforeAll(async () => {
  server = await startTestServer({ ssoAccounts: [] });
});
afterAll(() => server.close());

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });
}

async function getSocketOutcome(caller, workspaceId) {
  const client = await connectEventSocket(server, { id: workspaceId });
  client.sendMessage({ type: 'auth', accessToken: caller?.accessToken });
  await waitUntil(
    () => client.events.length > 0 || client.socket.readyState !== client.socket.OPEN,
  );
  return client.events[0]?.type ?? client.waitForClose();
}

it('has one row in the route table for each route', () => {
  const { db, settings, oidcProvider } = server;
  const app = createApp({ db, settings, oidcClient: oidcProvider.oidcClient });

  expect(ROUTE_TABLE.map(([route]) => route).sort()).toEqual(listRoutes(app.router).sort());
});

it.for(ROUTE_TABLE)(
  'admits the expected callers to %s',
  async ([route, expectedOutcomes, buildOptions]) => {
    const scenario = await createScenario(server);

    const outcomes = {};
    for (const name of CALLER_NAMES) {
      const request = buildRequest(route, buildOptions, scenario);
      outcomes[name] = request.getOutcome(
        await sendBuiltRequest(server, scenario.callers[name], request),
      );
    }

    expect(outcomes).toEqual(expectedOutcomes);
  },
);

it('admits the expected callers to the socket', async () => {
  const { callers, workspaceId } = await createScenario(server);

  const outcomes = {};
  for (const name of CALLER_NAMES) {
    outcomes[name] = await getSocketOutcome(callers[name], workspaceId);
  }

  expect(outcomes).toEqual({
    anonymous: 4401,
    outsider: 4404,
    removed: 4404,
    pending: 4404,
    foreignExtension: 4404,
    extension: 'ready',
    member: 'ready',
    admin: 'ready',
  });
});
