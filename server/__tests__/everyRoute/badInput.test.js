import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../../test/helpers/index.js';
import { rateLimits } from '../../db/schema/index.js';
import { createRequestArbitrary } from './arbitraries.js';
import { ROUTE_TABLE } from './routeTable.js';
import { buildRequest, createScenario, sendBuiltRequest } from './scenario.js';

const RUN_COUNT = 50;

let server;
beforeAll(async () => {
  server = await startTestServer({ ssoAccounts: [], env: { LOG_LEVEL: 'error' } });
});
afterAll(() => server.close());

it.for(ROUTE_TABLE)('answers malformed requests to %s without a server error', async (row) => {
  const [route, , buildOptions] = row;
  const scenario = await createScenario(server);
  const knownIds = Object.keys(scenario)
    .filter((name) => name.endsWith('Id'))
    .map((name) => scenario[name]);
  const requestArbitrary = createRequestArbitrary(
    buildRequest(route, buildOptions, scenario),
    knownIds,
  );

  const property = fc.asyncProperty(requestArbitrary, async (request) => {
    const { status } = await sendBuiltRequest(server, scenario.callers.admin, request);
    if (status === 429) await server.db.delete(rateLimits);

    expect(server.logEntries.splice(0)).toEqual([]);
    expect(status).not.toBe(500);
  });

  await fc.assert(property, { seed: ROUTE_TABLE.indexOf(row), numRuns: RUN_COUNT });
});
