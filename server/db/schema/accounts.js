import { MAX_DISPLAY_NAME_LENGTH } from '@hopword/core';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createTimestampColumn,
  hasLengthBetween,
  isNormalizedEmail,
} from './columns.js';

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    // Null for an account that only uses single sign-on.
    passwordHash: text(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    check('users_email_format', isNormalizedEmail(table.email)),
    check(
      'users_display_name_length',
      hasLengthBetween(table.displayName, 1, MAX_DISPLAY_NAME_LENGTH),
    ),
  ],
);

export const emailCodePurpose = pgEnum('email_code_purpose', [
  'registration',
  'password_reset',
  'sso',
]);

export const emailCodes = pgTable(
  'email_codes',
  {
    email: text().notNull(),
    purpose: emailCodePurpose().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);

export const ssoIdentities = pgTable(
  'sso_identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.issuer, table.subject] }),
    index('sso_identities_user_index').on(table.userId),
  ],
);

/** A sign-in that was sent to the provider and has not returned yet. */
export const ssoRequests = pgTable('sso_requests', {
  stateHash: text().primaryKey(),
  nonce: text().notNull(),
  providerCodeVerifier: text().notNull(),
  clientCodeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

export const ssoGrantType = pgEnum('sso_grant_type', ['code', 'verification']);

/** An identity that the provider authenticated, until the client exchanges it for a session. */
export const ssoGrants = pgTable('sso_grants', {
  tokenHash: text().primaryKey(),
  type: ssoGrantType().notNull(),
  clientCodeChallenge: text().notNull(),
  issuer: text().notNull(),
  subject: text().notNull(),
  email: text().notNull(),
  isEmailVerified: boolean().notNull(),
  displayName: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

/** rate-limiter-flexible fixes the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
