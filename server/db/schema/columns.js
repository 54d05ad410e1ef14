import { sql } from 'drizzle-orm';
import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision, so that a value survives a JavaScript `Date`. */
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function createRevisionColumn() {
  return bigint({ mode: 'number' }).notNull().default(0);
}

/** The condition of a CHECK constraint, which cannot take bound parameters. */
export function hasLengthBetween(column, minLength, maxLength) {
  return sql`char_length(${column}) between ${sql.raw(`${minLength} and ${maxLength}`)}`;
}

export function isNormalizedEmail(column) {
  return sql`${column} = lower(btrim(${column})) and ${column} like '_%@_%'`;
}
