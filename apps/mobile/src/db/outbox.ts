import type { RowKind } from '@vpr/shared/training';
import { and, count, eq, inArray, isNotNull, isNull, sql as raw } from 'drizzle-orm';
import type { Sql } from './database';
import { outbox } from './tables';
import { chunked } from './versions';

export type OutboxEntry = typeof outbox.$inferSelect;

export interface Backlog {
  waiting: number;
  refused: { kind: RowKind; reason: string; rows: number }[];
}

export async function markForSync(sql: Sql, kind: RowKind, ids: readonly string[]): Promise<void> {
  for (const chunk of chunked(ids)) {
    await sql
      .insert(outbox)
      .values(chunk.map((id) => ({ kind, id })))
      .onConflictDoUpdate({
        target: [outbox.kind, outbox.id],
        set: { revision: raw`${outbox.revision} + 1`, refusal: null },
      });
  }
}

export function oldestWaiting(sql: Sql, limit: number): Promise<OutboxEntry[]> {
  return sql
    .select()
    .from(outbox)
    .where(isNull(outbox.refusal))
    .orderBy(raw`rowid`)
    .limit(limit);
}

const among = (kind: RowKind, ids: string[]) => and(eq(outbox.kind, kind), inArray(outbox.id, ids));

/** The revision of each of these rows that is in the outbox. */
export async function revisionsOf(
  sql: Sql,
  kind: RowKind,
  ids: readonly string[],
): Promise<Map<string, number>> {
  const revisions = new Map<string, number>();
  for (const chunk of chunked(ids)) {
    const entries = await sql.select().from(outbox).where(among(kind, chunk));
    for (const { id, revision } of entries) revisions.set(id, revision);
  }
  return revisions;
}

export async function unmark(sql: Sql, kind: RowKind, ids: readonly string[]): Promise<void> {
  for (const chunk of chunked(ids)) await sql.delete(outbox).where(among(kind, chunk));
}

export async function setAside(sql: Sql, entry: OutboxEntry, refusal: string): Promise<void> {
  await sql
    .update(outbox)
    .set({ refusal })
    .where(among(entry.kind, [entry.id]));
}

export async function requeueRefused(sql: Sql): Promise<void> {
  await sql.update(outbox).set({ refusal: null }).where(isNotNull(outbox.refusal));
}

export async function readBacklog(sql: Sql): Promise<Backlog> {
  const groups = await sql
    .select({ kind: outbox.kind, reason: outbox.refusal, rows: count() })
    .from(outbox)
    .groupBy(outbox.kind, outbox.refusal);
  return {
    waiting: groups.reduce((sum, { reason, rows }) => sum + (reason === null ? rows : 0), 0),
    refused: groups.flatMap(({ reason, ...group }) =>
      reason === null ? [] : [{ ...group, reason }],
    ),
  };
}
