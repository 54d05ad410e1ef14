import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { rethrowUnexpectedError } from '../index.js';
import './fakeTimers.js';
import { advanceTime, startTestClient } from './startTestClient.js';

const CREATIONS = [
  ['tags', (device, input) => device.library.createTag(input)],
  ['classifications', (device, input) => device.library.createClassification(input)],
  ['workspaces', (device, input) => device.account.createWorkspace(input)],
];

/** Creates "Draft" in a request that is stored but times out, then retries with `retriedName`. */
async function retryCreation(tableName, createItem, retriedName) {
  const { server, device } = await startTestClient();
  const id = randomUUID();
  server.holdNextResponse(`POST /${tableName}`);
  createItem(device, { id, name: 'Draft' }).catch(rethrowUnexpectedError);
  await advanceTime(10_000);
  await createItem(device, { id, name: retriedName });
  return { server, id };
}

it.each(CREATIONS)(
  'saves a name that was edited after POST /%s timed out',
  async (tableName, createItem) => {
    const { server, id } = await retryCreation(tableName, createItem, 'Design');

    expect(server.tables[tableName].at(-1)).toMatchObject({ id, name: 'Design' });
  },
);

it.each(CREATIONS)(
  'sends no update when POST /%s is retried unedited',
  async (tableName, createItem) => {
    const { server } = await retryCreation(tableName, createItem, 'Draft');

    expect(server.countRequests(`PATCH /${tableName}/:id`)).toBe(0);
  },
);
