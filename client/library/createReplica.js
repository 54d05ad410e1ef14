/**
 * The server's links as this device knows them. A record is a GoLink or a tombstone.
 *
 * Only a pull advances `position`. A record that arrives sooner, in an event or a write's
 * response, stays unconfirmed until a pull covers its revision. A tombstone is kept for that long,
 * so that a late event cannot bring its link back.
 */
export function createReplica() {
  const records = new Map();
  const unconfirmedIds = new Set();
  let position = { cursor: undefined, revision: 0 };

  function storeRecord(record) {
    const isConfirmed = record.revision <= position.revision;
    if (isConfirmed) unconfirmedIds.delete(record.id);
    else unconfirmedIds.add(record.id);

    // The local count includes visits that the server has not received yet.
    const useCount = records.get(record.id)?.useCount;
    if (isConfirmed && record.deletedAt) records.delete(record.id);
    else records.set(record.id, useCount > record.useCount ? { ...record, useCount } : record);
  }

  function getKnownRevision(id) {
    return records.get(id)?.revision ?? 0;
  }

  return {
    records,
    getPosition: () => position,
    getUnconfirmedRecords: () => Array.from(unconfirmedIds, (id) => records.get(id)),

    /** Returns whether `record` was newer than what is known. */
    mergeRecord(record) {
      const isNewer = record.revision > Math.max(position.revision, getKnownRevision(record.id));
      if (isNewer) storeRecord(record);
      return isNewer;
    },

    applyPull(pulledRecords, newPosition) {
      position = newPosition;
      for (const record of pulledRecords) {
        if (record.revision >= getKnownRevision(record.id)) storeRecord(record);
      }
    },

    replaceRecords(newRecords, newPosition) {
      records.clear();
      unconfirmedIds.clear();
      position = newPosition;
      for (const record of newRecords) {
        if (record.revision > position.revision) storeRecord(record);
        else if (!record.deletedAt) records.set(record.id, record);
      }
    },

    /** Returns whether the count changed. */
    raiseUseCount(id, useCount) {
      const record = records.get(id);
      const isHigher = useCount > record?.useCount;
      if (isHigher) records.set(id, { ...record, useCount });
      return isHigher;
    },
  };
}
