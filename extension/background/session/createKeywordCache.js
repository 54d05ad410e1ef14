import { getLookupKey, resolveKeywordWithLoader } from '@hopword/core';

const SHARD_COUNT = 64;

function getShardIndex(lookupKey) {
  let index = 0;
  for (const character of lookupKey) index = (index * 31 + character.charCodeAt(0)) % 65_521;
  return index % SHARD_COUNT;
}

function groupIntoShards(links) {
  const shards = Array.from({ length: SHARD_COUNT }, () => []);
  for (const { id, keyword, url, urlTemplate } of links) {
    shards[getShardIndex(getLookupKey(keyword))].push({ id, keyword, url, urlTemplate });
  }
  return shards;
}

/**
 * A copy of the library's destinations, sharded by keyword. Browsers unload an idle background
 * script after about 30 seconds, so most redirects start cold: with this copy they read one shard
 * instead of every link. Its status is `{ cursor, syncedAtMs }`, or null before the first save.
 */
export function createKeywordCache({ storage, keyPrefix }) {
  const statusKey = `${keyPrefix}status`;
  const getShardKey = (index) => `${keyPrefix}shards/${index}`;
  let isClosed = false;

  async function loadStatus() {
    const [status] = await storage.read([statusKey]);
    return status;
  }

  /** `changedRecords`, the GoLinks and Tombstones after the cursor, override the stored links. */
  function resolveKeyword(goPath, changedRecords = []) {
    async function loadLinks(lookupKeys) {
      const shardKeys = new Set(lookupKeys.map(getShardIndex).map(getShardKey));
      const storedLinks = (await storage.read([...shardKeys])).flatMap((shard) => shard ?? []);
      const recordsById = new Map(
        [...storedLinks, ...changedRecords].map((record) => [record.id, record]),
      );
      return [...recordsById.values()].filter(
        (record) => !record.deletedAt && lookupKeys.includes(getLookupKey(record.keyword)),
      );
    }
    return resolveKeywordWithLoader(loadLinks, goPath);
  }

  async function writeValues(valuesByKey) {
    if (!isClosed) await storage.write(valuesByKey);
  }

  return {
    loadStatus,
    resolveKeyword,
    saveStatus: (status) => writeValues({ [statusKey]: status }),

    /** One write holds the links and their status, so that the two cannot disagree. */
    saveLinks(links, status) {
      const shardEntries = groupIntoShards(links).map((shard, index) => [
        getShardKey(index),
        shard,
      ]);
      return writeValues({ ...Object.fromEntries(shardEntries), [statusKey]: status });
    },

    close() {
      isClosed = true;
    },
  };
}
