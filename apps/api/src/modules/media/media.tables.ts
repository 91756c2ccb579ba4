import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { users } from '../accounts/accounts.tables';

/** A row is written before its file and removed after it, so no file is ever left untracked. */
export const mediaFiles = pgTable(
  'media_files',
  {
    key: uuid().primaryKey().defaultRandom(),
    /** Null once the file is discarded or its account deleted: nothing serves it, and a sweep removes it. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    stage: text({ enum: ['reserved', 'receiving', 'sealed'] }).notNull(),
    size: integer().notNull(),
    /** From the file's content, never from the client. */
    contentType: text(),
    /** A video's: when each frame starts, in seconds. */
    frameTimes: jsonb().$type<number[]>(),
    lockHolder: uuid(),
    lockedUntil: instant(),
    lockWanted: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.ownerId),
    index('media_files_discarded')
      .on(table.key)
      .where(sql`${table.ownerId} is null`),
  ],
);
