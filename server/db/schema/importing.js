import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isNormalizedEmail } from './columns.js';
import { links } from './library.js';

/** The owner that an imported file named for a link, until that address joins the workspace. */
export const pendingOwners = pgTable(
  'pending_owners',
  {
    linkId: uuid()
      .primaryKey()
      .references(() => links.id, { onDelete: 'cascade' }),
    email: text().notNull(),
  },
  (table) => [
    index('pending_owners_email_index').on(table.email),
    check('pending_owners_email_format', isNormalizedEmail(table.email)),
  ],
);
