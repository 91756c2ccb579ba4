import type { RowKey, SyncRow } from '@vpr/shared/training';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { trainingCursors, trainingRows } from './training.tables';

export interface NumberedRow extends SyncRow {
  sequence: number;
}

const { kind, id, version, sequence } = trainingRows;

export function workoutIdOf(row: SyncRow): string | null {
  return row.kind === 'set' && row.version ? String(row.version.fields.workoutId) : null;
}

/** Gives the lifter's last sequence number, and makes their other syncs wait for this one's commit. */
export async function lockSequence(tx: Db, userId: string): Promise<number> {
  const [cursor] = await tx
    .insert(trainingCursors)
    .values({ userId, sequence: 0 })
    .onConflictDoUpdate({ target: trainingCursors.userId, set: { userId } })
    .returning({ sequence: trainingCursors.sequence });
  return cursor?.sequence ?? 0;
}

export async function selectRows(db: Db, userId: string, keys: RowKey[]): Promise<SyncRow[]> {
  const wanted = JSON.stringify(keys.map((key) => ({ kind: key.kind, id: key.id })));
  // The lateral limit keeps this one index probe a key, whatever the planner guesses of the list.
  const { rows } = await db.execute<SyncRow & Record<string, unknown>>(sql`
    select found.*
    from jsonb_to_recordset(${wanted}::jsonb) as wanted(kind text, id text),
    lateral (
      select ${kind}, ${id}, ${version} from ${trainingRows}
      where ${trainingRows.userId} = ${userId} and ${kind} = wanted.kind and ${id} = wanted.id
      limit 1
    ) as found`);
  return rows;
}

export function selectSetsOf(db: Db, userId: string, workoutIds: string[]): Promise<SyncRow[]> {
  return db
    .select({ kind, id, version })
    .from(trainingRows)
    .where(and(eq(trainingRows.userId, userId), inArray(trainingRows.workoutId, workoutIds)));
}

/** Stores rows under the numbers that follow `after`. */
export async function saveRows(
  tx: Db,
  userId: string,
  { rows, after }: { rows: SyncRow[]; after: number },
): Promise<void> {
  const numbered = JSON.stringify(
    rows.map((row, index) => ({ ...row, sequence: after + index + 1, parent: workoutIdOf(row) })),
  );
  await tx.execute(sql`
    insert into ${trainingRows} (user_id, kind, id, sequence, version, workout_id)
    select ${userId}, kind, id, sequence, version, parent
    from jsonb_to_recordset(${numbered}::jsonb)
      as saved(kind text, id text, sequence bigint, version jsonb, parent text)
    on conflict (user_id, kind, id) do update
    set sequence = excluded.sequence, version = excluded.version, workout_id = excluded.workout_id`);
  await tx
    .update(trainingCursors)
    .set({ sequence: after + rows.length })
    .where(eq(trainingCursors.userId, userId));
}

export function selectChanges(
  db: Db,
  userId: string,
  { after, limit }: { after: number; limit: number },
): Promise<NumberedRow[]> {
  return db
    .select({ kind, id, version, sequence })
    .from(trainingRows)
    .where(and(eq(trainingRows.userId, userId), gt(sequence, after)))
    .orderBy(sequence)
    .limit(limit);
}
