import { createMemoryStorage } from '@hopword/client';
import { describe, expect, it } from 'vitest';
import { createSingleWriterStorage } from '../createSingleWriterStorage.js';

function createFollower(storedValues) {
  const backend = createMemoryStorage();
  for (const [key, value] of Object.entries(storedValues)) backend.entries.set(key, value);
  let grantLeadership;
  const leadership = new Promise((resolve) => {
    grantLeadership = resolve;
  });
  return {
    storage: createSingleWriterStorage(backend, leadership),
    readDisk: () => Object.fromEntries(backend.entries),
    becomeLeader() {
      grantLeadership();
      return leadership;
    },
  };
}

describe('createSingleWriterStorage', () => {
  it("reads back a follower's writes without storing them", async () => {
    const { storage, readDisk } = createFollower({ chunk: 'old', manifest: 'old' });

    await storage.multiSet([['chunk', 'new']]);

    expect(Object.fromEntries(await storage.multiGet(['chunk', 'manifest']))).toEqual({
      chunk: 'new',
      manifest: 'old',
    });
    expect(readDisk()).toEqual({ chunk: 'old', manifest: 'old' });
  });

  it('stores the buffered writes with the first write as leader', async () => {
    const { storage, readDisk, becomeLeader } = createFollower({ chunk: 'old', manifest: 'old' });
    await storage.multiSet([['chunk', 'new']]);

    await becomeLeader();
    await storage.multiSet([['manifest', 'new']]);

    expect(readDisk()).toEqual({ chunk: 'new', manifest: 'new' });
  });

  it("applies a follower's removal to both the disk and the buffer", async () => {
    const { storage, readDisk } = createFollower({ stored: 'old' });
    await storage.multiSet([['buffered', 'new']]);

    await storage.multiRemove(await storage.getAllKeys());

    expect(readDisk()).toEqual({});
    expect(await storage.getAllKeys()).toEqual([]);
  });
});
