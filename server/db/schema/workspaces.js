import {
  MAX_WORKSPACE_NAME_LENGTH,
  MEMBERSHIP_STATUSES,
  MIN_WORKSPACE_NAME_LENGTH,
  ROLES,
} from '@hopword/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import {
  createIdColumn,
  createRevisionColumn,
  createTimestampColumn,
  hasLengthBetween,
  isNormalizedEmail,
} from './columns.js';

export const workspaces = pgTable(
  'workspaces',
  {
    id: createIdColumn(),
    name: text().notNull(),
    slug: text().notNull().unique(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    membersCanCreate: boolean().notNull().default(true),
    membersCanEdit: boolean().notNull().default(true),
    membersCanDelete: boolean().notNull().default(true),
    // Incremented by every write that clients sync.
    revision: createRevisionColumn(),
    // The revision at which the name, the owner or a permission last changed.
    settingsRevision: createRevisionColumn(),
    // The revision at which a tag or a classification last changed.
    tagRevision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index('workspaces_owner_index').on(table.ownerId),
    check(
      'workspaces_name_length',
      hasLengthBetween(table.name, MIN_WORKSPACE_NAME_LENGTH, MAX_WORKSPACE_NAME_LENGTH),
    ),
    check('workspaces_slug_format', sql`${table.slug} ~ '^[a-z0-9]+(-[a-z0-9]+)*$'`),
  ],
);

export const membershipRole = pgEnum('membership_role', ROLES);
export const membershipStatus = pgEnum('membership_status', MEMBERSHIP_STATUSES);

/** A user who is removed and joins again has one row for each period; at most one is active. */
export const memberships = pgTable(
  'memberships',
  {
    id: createIdColumn(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    role: membershipRole().notNull(),
    status: membershipStatus().notNull(),
    // The workspace revision at which the role or the status last changed.
    revision: createRevisionColumn(),
    // The workspace revision at which this member's favorites last changed.
    favoriteRevision: createRevisionColumn(),
    invitedAt: createTimestampColumn().notNull().defaultNow(),
    emailSentAt: createTimestampColumn(),
  },
  (table) => [
    uniqueIndex('memberships_email_unique')
      .on(table.email, table.workspaceId)
      .where(sql`${table.status} <> 'removed'`),
    uniqueIndex('memberships_user_unique')
      .on(table.userId, table.workspaceId)
      .where(sql`${table.status} = 'active'`),
    index('memberships_user_index').on(table.userId),
    index('memberships_workspace_index').on(table.workspaceId),
    check('memberships_email_format', isNormalizedEmail(table.email)),
    check(
      'memberships_user_matches_status',
      sql`${table.status} = 'removed' or (${table.status} = 'pending') = (${table.userId} is null)`,
    ),
  ],
);
