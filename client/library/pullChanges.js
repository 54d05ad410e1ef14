async function fetchAllPages({ api, workspaceId }, startCursor) {
  const result = { recordsById: new Map(), lists: {}, isFullReload: startCursor === undefined };
  let page = { cursor: startCursor };
  do {
    page = await api.pullChanges(workspaceId, page.cursor);
    if (page.reset) {
      result.recordsById.clear();
      result.isFullReload = true;
    }
    for (const record of page.links) result.recordsById.set(record.id, record);
    for (const name of ['tags', 'classifications', 'favoriteLinkIds']) {
      if (page[name]) result.lists[name] = page[name];
    }
  } while (page.hasMore);
  const { workspace, cursor, revision } = page;
  return { ...result, workspace, position: { cursor, revision } };
}

/**
 * A pull must return every unconfirmed record that was committed before it. One that is missing
 * was lost in a restore from backup, even though the cursor itself survived.
 */
function hasLostRecords(replica, earlierRecords, { recordsById, position }) {
  return replica
    .getUnconfirmedRecords()
    .filter((record) => earlierRecords.has(record) || record.revision <= position.revision)
    .some((record) => (recordsById.get(record.id)?.revision ?? 0) < record.revision);
}

/**
 * Brings `replica` up to date. All pages are applied together and `onApplied` is called in the
 * same tick, so a reload never shows or stores a partial library.
 */
export async function pullChanges({ replica, onApplied, ...source }) {
  const earlierRecords = new Set(replica.getUnconfirmedRecords());
  let pull = await fetchAllPages(source, replica.getPosition().cursor).catch((error) => {
    // The server refuses a cursor that was damaged in storage.
    if (error.code !== 'validation_failed') throw error;
    return fetchAllPages(source, undefined);
  });
  if (!pull.isFullReload && hasLostRecords(replica, earlierRecords, pull)) {
    pull = await fetchAllPages(source, undefined);
  }

  const { recordsById, position, isFullReload, lists, workspace } = pull;
  if (isFullReload) {
    const laterRecords = replica
      .getUnconfirmedRecords()
      .filter((record) => !earlierRecords.has(record));
    replica.replaceRecords(recordsById.values(), position);
    laterRecords.forEach(replica.mergeRecord);
  } else {
    replica.applyPull(recordsById.values(), position);
  }
  onApplied({ changedIds: [...recordsById.keys()], isFullReload, lists, workspace });
}
