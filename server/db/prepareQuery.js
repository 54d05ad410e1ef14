/**
 * Returns `(db, values) => rows` for the query that `buildQuery(db)` builds with placeholders.
 * Drizzle then builds its SQL once for each `db`, and PostgreSQL parses it once a connection.
 */
export function prepareQuery(name, buildQuery) {
  const statements = new WeakMap();
  return (db, values) => {
    if (!statements.has(db)) statements.set(db, buildQuery(db).prepare(name));
    return statements.get(db).execute(values);
  };
}
