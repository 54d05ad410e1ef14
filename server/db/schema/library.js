import {
  MAX_DESCRIPTION_LENGTH,
  MAX_KEYWORD_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TAGS_PER_LINK,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
  VISIT_SOURCES,
} from '@hopword/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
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
} from './columns.js';
import { workspaces } from './workspaces.js';

/** A required reference to `table`; deleting the referenced row deletes this one. */
function createParentIdColumn(table) {
  return uuid()
    .notNull()
    .references(() => table.id, { onDelete: 'cascade' });
}

export const links = pgTable(
  'links',
  {
    id: createIdColumn(),
    workspaceId: createParentIdColumn(workspaces),
    keyword: text().notNull(),
    // getLookupKey(keyword)
    lookupKey: text().notNull(),
    url: text().notNull(),
    urlTemplate: text(),
    title: text().notNull(),
    description: text(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    pinned: boolean().notNull().default(false),
    locked: boolean().notNull().default(false),
    // A visit writes only these two columns. No index covers them, so that it is a HOT update.
    useCount: bigint({ mode: 'number' }).notNull().default(0),
    countedAt: createTimestampColumn().notNull().defaultNow(),
    revision: createRevisionColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
    deletedAt: createTimestampColumn(),
  },
  (table) => [
    // With `workspaceId` first, a planner without statistics would use this index for lookups.
    uniqueIndex('links_keyword_unique')
      .on(table.keyword, table.workspaceId)
      .where(sql`${table.deletedAt} is null`),
    index('links_lookup_key_index')
      .on(table.workspaceId, table.lookupKey.op('text_pattern_ops'))
      .where(sql`${table.deletedAt} is null`),
    index('links_revision_index').on(table.workspaceId, table.revision, table.id),
    index('links_trash_index')
      .on(table.workspaceId, table.deletedAt, table.id)
      .where(sql`${table.deletedAt} is not null`),
    index('links_creator_index').on(table.creatorId),
    check('links_keyword_format', sql`${table.keyword} ~ '^[a-z0-9_-]+(/[a-z0-9_-]+)*$'`),
    check('links_url_scheme', sql`${table.url} ~* '^https?://'`),
    check('links_url_template_scheme', sql`${table.urlTemplate} ~* '^https?://'`),
    check('links_use_count_range', sql`${table.useCount} >= 0`),
    check('links_keyword_length', hasLengthBetween(table.keyword, 1, MAX_KEYWORD_LENGTH)),
    check('links_url_length', hasLengthBetween(table.url, 1, MAX_URL_LENGTH)),
    check('links_url_template_length', hasLengthBetween(table.urlTemplate, 1, MAX_URL_LENGTH)),
    check('links_title_length', hasLengthBetween(table.title, 1, MAX_TITLE_LENGTH)),
    check(
      'links_description_length',
      hasLengthBetween(table.description, 1, MAX_DESCRIPTION_LENGTH),
    ),
  ],
);

/** The number of links that are not deleted, so that enforcing the limit needs no scan. */
export const linkCounts = pgTable('link_counts', {
  workspaceId: createParentIdColumn(workspaces).primaryKey(),
  linkCount: integer().notNull(),
});

// The server computes `lowercaseName`, because SQL's lower() depends on the database's locale.
const createNamedColumns = () => ({
  id: createIdColumn(),
  workspaceId: createParentIdColumn(workspaces),
  name: text().notNull(),
  lowercaseName: text().notNull(),
});

export const classifications = pgTable('classifications', createNamedColumns(), (table) => [
  uniqueIndex('classifications_name_unique').on(table.workspaceId, table.lowercaseName),
  check('classifications_name_length', hasLengthBetween(table.name, 1, MAX_TAG_NAME_LENGTH)),
]);

export const tags = pgTable(
  'tags',
  {
    ...createNamedColumns(),
    classificationId: uuid().references(() => classifications.id, {
      onDelete: 'set null',
    }),
  },
  (table) => [
    uniqueIndex('tags_name_unique').on(table.workspaceId, table.lowercaseName),
    index('tags_classification_index').on(table.classificationId),
    check('tags_name_length', hasLengthBetween(table.name, 1, MAX_TAG_NAME_LENGTH)),
  ],
);

export const linkTags = pgTable(
  'link_tags',
  {
    linkId: createParentIdColumn(links),
    tagId: createParentIdColumn(tags),
    // The index in `tagIds`. Its range and the primary key limit the tags of a link.
    position: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.position] }),
    uniqueIndex('link_tags_tag_unique').on(table.tagId, table.linkId),
    check(
      'link_tags_position_range',
      sql`${table.position} between 0 and ${sql.raw(String(MAX_TAGS_PER_LINK - 1))}`,
    ),
  ],
);

export const favorites = pgTable(
  'favorites',
  {
    userId: createParentIdColumn(users),
    linkId: createParentIdColumn(links),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.linkId] }),
    index('favorites_link_index').on(table.linkId),
  ],
);

export const visitSource = pgEnum('visit_source', VISIT_SOURCES);

export const linkVisits = pgTable(
  'link_visits',
  {
    id: createIdColumn(),
    linkId: createParentIdColumn(links),
    userId: createParentIdColumn(users),
    visitedAt: createTimestampColumn().notNull(),
    source: visitSource().notNull(),
  },
  (table) => [
    index('link_visits_link_index').on(table.linkId),
    index('link_visits_user_index').on(table.userId),
  ],
);

/** One row for each link that a user has visited, so that Recently used never reads the visits. */
export const visitSummaries = pgTable(
  'visit_summaries',
  {
    linkId: createParentIdColumn(links),
    userId: createParentIdColumn(users),
    // A copy of the link's workspaceId, which never changes.
    workspaceId: uuid().notNull(),
    lastVisitedAt: createTimestampColumn().notNull(),
    visitCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.userId] }),
    index('visit_summaries_recency_index').on(table.userId, table.workspaceId, table.lastVisitedAt),
  ],
);

/**
 * A random token for each recent revision. A database that was restored from a backup reuses
 * revision numbers but not their tokens, which is how a sync cursor detects the restore.
 */
export const revisionTokens = pgTable(
  'revision_tokens',
  {
    workspaceId: createParentIdColumn(workspaces),
    revision: createRevisionColumn(),
    token: uuid().notNull().defaultRandom(),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.revision] })],
);
