import type { RowKind, Version } from '@vpr/shared/training';
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';

/** The last number given to a change in each lifter's training. Locking it orders their syncs. */
export const trainingCursors = pgTable('training_cursors', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  sequence: bigint({ mode: 'number' }).notNull(),
});

/** Every kind of synced row. The server merges and relays them; only devices look inside. */
export const trainingRows = pgTable(
  'training_rows',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<RowKind>().notNull(),
    id: text().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    /** Null once deleted. The row stays, so that nothing deleted comes back. */
    version: jsonb().$type<Version>(),
    /** Of a set that is not deleted. */
    workoutId: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index().on(table.userId, table.sequence),
    index().on(table.userId, table.workoutId),
  ],
);
