import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { users } from '../accounts/accounts.tables';

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    accessUntil: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
