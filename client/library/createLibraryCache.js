import { createCoalescedTask } from '../utils/createCoalescedTask.js';

// Android's AsyncStorage holds 2 MB a row. A chunk of a full workspace has about 390 links.
const CHUNK_COUNT = 128;
const CHUNK_INDEXES = Array.from({ length: CHUNK_COUNT }, (_value, index) => index);

function getChunkIndex(id) {
  return parseInt(id.slice(-2), 16) % CHUNK_COUNT;
}

function isValidRecord(record) {
  if (typeof record?.id !== 'string' || typeof record.revision !== 'number') return false;
  if (record.deletedAt) return true;
  return (
    typeof record.keyword === 'string' &&
    typeof record.url === 'string' &&
    typeof record.title === 'string' &&
    Array.isArray(record.tagIds)
  );
}

function isArrayOf(value, isValidItem) {
  return Array.isArray(value) && value.every(isValidItem);
}

function isValidManifest(manifest) {
  const hasName = (item) => typeof item?.name === 'string';
  return (
    typeof manifest?.position?.cursor === 'string' &&
    isArrayOf(manifest.metadata?.tags, hasName) &&
    isArrayOf(manifest.metadata.classifications, hasName) &&
    isArrayOf(manifest.metadata.favoriteLinkIds, (id) => typeof id === 'string') &&
    isArrayOf(manifest.metadata.recentVisits, (visit) => typeof visit?.lastVisitedAt === 'string')
  );
}

/**
 * Stores a replica in chunks, and its cursor with `getMetadata()` in a manifest. The manifest is
 * written last, so after an interrupted save the next pull fetches whatever is missing.
 */
export function createLibraryCache({ storage, keyPrefix, replica, getMetadata }) {
  const manifestKey = `${keyPrefix}manifest`;
  const getChunkKey = (index) => `${keyPrefix}chunks/${index}`;
  const dirtyIds = new Set();
  let idsByChunk = null;
  let needsFullWrite = false;
  let isClosed = false;

  function groupIdsByChunk() {
    const groups = CHUNK_INDEXES.map(() => new Set());
    for (const id of replica.records.keys()) groups[getChunkIndex(id)].add(id);
    return groups;
  }

  function takeDirtyChunks() {
    idsByChunk ??= groupIdsByChunk();
    const indexes = new Set(needsFullWrite ? CHUNK_INDEXES : []);
    for (const id of dirtyIds) {
      indexes.add(getChunkIndex(id));
      idsByChunk[getChunkIndex(id)].add(id);
    }
    dirtyIds.clear();
    needsFullWrite = false;
    const listRecords = (ids) => Array.from(ids, (id) => replica.records.get(id)).filter(Boolean);
    return Object.fromEntries(
      Array.from(indexes, (index) => [getChunkKey(index), listRecords(idsByChunk[index])]),
    );
  }

  const writeValues = (valuesByKey) => !isClosed && storage.write(valuesByKey);

  const writeChanges = createCoalescedTask(async () => {
    const manifest = { position: replica.getPosition(), metadata: getMetadata() };
    if (isClosed || manifest.position.cursor === undefined) return;
    const isFullWrite = needsFullWrite;
    const chunks = takeDirtyChunks();
    // After a reload, the stored cursor may belong to another history than the new chunks.
    if (isFullWrite) await storage.remove([manifestKey]);
    if (await writeValues(chunks)) await writeValues({ [manifestKey]: manifest });
    else needsFullWrite = true;
  });

  return {
    /** Resolves to null when nothing is stored or any part of it is damaged. */
    async loadSnapshot() {
      const keys = [manifestKey, ...CHUNK_INDEXES.map(getChunkKey)];
      const [manifest, ...chunks] = await storage.read(keys);
      if (!isValidManifest(manifest)) return null;
      if (!chunks.every((chunk) => isArrayOf(chunk, isValidRecord))) return null;
      return { ...manifest, records: [].concat(...chunks) };
    },
    saveChanges(changedIds) {
      for (const id of changedIds) dirtyIds.add(id);
      return writeChanges();
    },
    saveAll() {
      idsByChunk = null;
      needsFullWrite = true;
      return writeChanges();
    },
    close() {
      isClosed = true;
    },
  };
}
