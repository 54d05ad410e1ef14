import { sql } from 'drizzle-orm';

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Expiry uses the database's clock, which all server processes share. */
export const NOW = sql`now()`;

export function addSecondsToNow(seconds) {
  return sql`now() + make_interval(secs => ${seconds})`;
}
