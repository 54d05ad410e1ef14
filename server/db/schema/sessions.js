import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { createIdColumn, createTimestampColumn } from './columns.js';
import { workspaces } from './workspaces.js';

export const sessionType = pgEnum('session_type', ['token', 'cookie', 'extension']);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: sessionType().notNull(),
    deviceName: text().notNull(),
    // The hash of the access token, the cookie's value or the extension token.
    tokenHash: text().notNull().unique('sessions_token_unique'),
    // The next five columns are set only for the type 'token'.
    tokenExpiresAt: createTimestampColumn(),
    refreshTokenHash: text().unique('sessions_refresh_token_unique'),
    previousRefreshTokenHash: text().unique('sessions_previous_refresh_token_unique'),
    rotationSalt: text(),
    rotatedAt: createTimestampColumn(),
    // The only workspace that an extension token may access.
    scopeWorkspaceId: uuid().references(() => workspaces.id, { onDelete: 'cascade' }),
    // The phone's session that issued an extension token.
    parentSessionId: uuid().references(() => sessions.id, { onDelete: 'cascade' }),
    // The workspace in which `/go/` resolves keywords.
    selectedWorkspaceId: uuid().references(() => workspaces.id, { onDelete: 'set null' }),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    lastUsedAt: createTimestampColumn().notNull().defaultNow(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('sessions_user_index').on(table.userId),
    index('sessions_parent_index').on(table.parentSessionId),
    check(
      'sessions_scope_matches_type',
      sql`(${table.type} = 'extension') = (${table.scopeWorkspaceId} is not null)`,
    ),
  ],
);
