import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const rateLimits = pgTable('rate_limits', {
  /** A keyed hash, so that no email or address is stored. */
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});
