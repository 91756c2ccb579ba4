import { HOUR_MS } from '@vpr/shared/core';
import type { Priority, SubmissionKind } from '@vpr/shared/submissions';
import { and, eq, gte, lt, lte, or, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { IS_WAITING, queueCounts, submissions, type SubmissionRow } from './submissions.tables';

interface QueueFilter {
  priority?: Priority;
  kind?: SubmissionKind;
  /** Only those who joined the queue earlier than this. */
  before?: Date;
  /** Also those who joined exactly at `before`, with a lower id. */
  beforeId?: string;
}

/** Exact, at a cost that does not grow with the queue: whole hours come from `queue_counts`. */
export async function countWaiting(db: Db, filter: QueueFilter = {}): Promise<number> {
  const { priority, kind, before, beforeId } = filter;
  const matching = (table: typeof queueCounts | typeof submissions) =>
    and(priority && eq(table.priority, priority), kind && eq(table.kind, kind));
  const hour = before && new Date(Math.floor(before.getTime() / HOUR_MS) * HOUR_MS);

  const { submittedAt, id } = submissions;
  const inLastHour =
    hour &&
    db.$count(
      submissions,
      and(
        IS_WAITING,
        matching(submissions),
        gte(submittedAt, hour),
        lte(submittedAt, before),
        or(lt(submittedAt, before), beforeId ? lt(id, beforeId) : undefined),
      ),
    );
  const [total] = await db
    .select({ waiting: sql<number>`(coalesce(sum(waiting), 0) + ${inLastHour ?? 0})::int` })
    .from(queueCounts)
    .where(and(matching(queueCounts), hour && lt(queueCounts.hour, hour)));
  return total!.waiting;
}

/** From 1, in the order that judges take them. */
export async function queuePlaceOf(db: Db, row: SubmissionRow): Promise<number> {
  const { priority, submittedAt, id } = row;
  const faster = priority === 'fast' ? 0 : await countWaiting(db, { priority: 'fast' });
  return 1 + faster + (await countWaiting(db, { priority, before: submittedAt, beforeId: id }));
}

export async function dropEmptyHours(db: Db): Promise<void> {
  await db.execute(sql`
    delete from queue_counts where ctid in
      (select ctid from queue_counts where waiting = 0 for update skip locked)`);
}
