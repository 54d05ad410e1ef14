/** Runs `callback(tx)` in a transaction whose queries all see the same committed state. */
export function readSnapshot(db, callback) {
  return db.transaction(callback, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
