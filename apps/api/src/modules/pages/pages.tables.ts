import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';

/** With no row here, a lifter's page is hidden. */
export const profilePages = pgTable('profile_pages', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  visible: boolean().notNull(),
  bio: text().notNull(),
});
