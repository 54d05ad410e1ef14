import { fillPlaceholders } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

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

/** The same for a `statement` that is written in SQL, which Drizzle itself cannot prepare. */
export function prepareStatement(name, statement) {
  const { sql: text, params } = new PgDialect({ casing: 'snake_case' }).sqlToQuery(statement);
  return async (db, values) => {
    const { rows } = await db.$client.query({
      name,
      text,
      values: fillPlaceholders(params, values),
    });
    return rows;
  };
}
