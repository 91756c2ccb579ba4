import { HOUR_MS } from '@vpr/shared/core';
import type { Queue, QueueItem, QueueQuery } from '@vpr/shared/judging';
import {
  PRIORITIES,
  REVIEW_TARGET_HOURS,
  reviewDueAt,
  SUBMISSION_KINDS,
  type Priority,
} from '@vpr/shared/submissions';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../core/database/db';
import { lifters } from '../accounts/accounts.tables';
import { countWaiting } from '../submissions/queue.queries';
import { IS_WAITING, queueCounts, submissions } from '../submissions/submissions.tables';

interface Viewer {
  judgeId: string;
  now: Date;
}

const holders = alias(lifters, 'holders');
const { id, userId, kind, claimedKg, priority, submittedAt } = submissions;

/** Whatever joined the queue before this has missed its target. */
export function overdueBefore(of: Priority, now: Date): Date {
  return new Date(now.getTime() - REVIEW_TARGET_HOURS[of] * HOUR_MS);
}

/** The oldest of one priority, which is one stretch of an index however long the queue is. */
export async function selectQueueItems(
  db: Db,
  query: QueueQuery & { priority: Priority },
  { judgeId, now }: Viewer,
): Promise<QueueItem[]> {
  const handleOf = db
    .select({ handle: lifters.handle })
    .from(lifters)
    .where(eq(lifters.id, userId));
  const holderOf = db
    .select({ handle: holders.handle })
    .from(holders)
    .where(and(eq(holders.id, submissions.judgeId), gt(submissions.claimExpiresAt, now)));

  const rows = await db
    .select({
      id,
      kind,
      claimedKg,
      priority,
      submittedAt,
      holderId: submissions.judgeId,
      handle: sql<string>`${handleOf}`,
      holder: sql<string | null>`${holderOf}`,
    })
    .from(submissions)
    .where(
      and(
        IS_WAITING,
        ne(userId, judgeId),
        eq(priority, query.priority),
        query.kind && eq(kind, query.kind),
        query.overdue ? lt(submittedAt, overdueBefore(query.priority, now)) : undefined,
      ),
    )
    .orderBy(submittedAt, id)
    .limit(query.limit);

  return rows.map(({ holder, holderId, ...row }) => {
    const dueAt = reviewDueAt(row.priority, row.submittedAt);
    return {
      ...row,
      state: holder === null ? 'pending' : 'in_review',
      submittedAt: row.submittedAt.toISOString(),
      reviewDueAt: dueAt.toISOString(),
      overdue: dueAt < now,
      heldBy: holder === null ? null : { handle: holder, isMe: holderId === judgeId },
    };
  });
}

export function countOverdue(db: Db, of: Priority, now: Date): Promise<number> {
  return countWaiting(db, { priority: of, before: overdueBefore(of, now) });
}

/** Everything that waits, less the judge's own. */
export async function countQueue(db: Db, { judgeId, now }: Viewer): Promise<Queue['counts']> {
  const [groups, own, ...overdue] = await Promise.all([
    db
      .select({
        kind: queueCounts.kind,
        priority: queueCounts.priority,
        waiting: sql<number>`sum(waiting)::integer`,
      })
      .from(queueCounts)
      .groupBy(queueCounts.kind, queueCounts.priority),
    db
      .select({ kind, priority, submittedAt })
      .from(submissions)
      .where(and(eq(userId, judgeId), IS_WAITING)),
    ...PRIORITIES.map((each) => countOverdue(db, each, now)),
  ]);

  const others = [...groups, ...own.map((row) => ({ ...row, waiting: -1 }))];
  const total = (rows: typeof others) => rows.reduce((sum, row) => sum + row.waiting, 0);
  const ownOverdue = own.filter((row) => row.submittedAt < overdueBefore(row.priority, now));
  const byKind = SUBMISSION_KINDS.map((each) => [
    each,
    total(others.filter((row) => row.kind === each)),
  ]);
  return {
    waiting: total(others),
    fast: total(others.filter((row) => row.priority === 'fast')),
    overdue: overdue.reduce((sum, count) => sum + count, -ownOverdue.length),
    byKind: Object.fromEntries(byKind),
  };
}

export async function findOldestWaiting(db: Db, of: Priority): Promise<Date | null> {
  const [oldest] = await db
    .select({ submittedAt })
    .from(submissions)
    .where(and(IS_WAITING, eq(priority, of)))
    .orderBy(submittedAt)
    .limit(1);
  return oldest?.submittedAt ?? null;
}
