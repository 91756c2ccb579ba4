import type { History, Verdict } from '@vpr/shared/judging';
import { and, desc, eq, getTableColumns, lt, max, not, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { lifters } from '../accounts/accounts.tables';
import { submissions } from '../submissions/submissions.tables';
import { IS_VERDICT, judgingEvents as events } from './judging.tables';

const HISTORY_PAGE_SIZE = 50;

export type TrailEntry = typeof events.$inferSelect & { handle: string | null };

/** Oldest first. */
export function selectTrail(db: Db, submissionId: string): Promise<TrailEntry[]> {
  return db
    .select({ ...getTableColumns(events), handle: lifters.handle })
    .from(events)
    .leftJoin(lifters, eq(lifters.id, events.judgeId))
    .where(eq(events.submissionId, submissionId))
    .orderBy(events.id);
}

/** A second reversal restores the judge's verdict, and with it their figures. */
export async function flipLastVerdict(tx: Db, submissionId: string): Promise<void> {
  const last = tx
    .select({ id: max(events.id) })
    .from(events)
    .where(and(eq(events.submissionId, submissionId), IS_VERDICT));
  await tx
    .update(events)
    .set({ reversed: not(events.reversed) })
    .where(eq(events.id, last));
}

export async function selectHistory(db: Db, judgeId: string, cursor?: number): Promise<History> {
  const { id, kind, reason, note, at, reversed } = events;
  const rows = await db
    .select({
      entry: { id, kind, reason, note, reversed, verdict: sql<Verdict>`action` },
      at,
      claim: { id: submissions.id, claimedKg: submissions.claimedKg },
      handle: lifters.handle,
    })
    .from(events)
    .leftJoin(submissions, eq(submissions.id, events.submissionId))
    .leftJoin(lifters, eq(lifters.id, submissions.userId))
    .where(and(eq(events.judgeId, judgeId), IS_VERDICT, cursor ? lt(id, cursor) : undefined))
    .orderBy(desc(id))
    .limit(HISTORY_PAGE_SIZE + 1);

  const items = rows.slice(0, HISTORY_PAGE_SIZE).map(({ entry, at, claim, handle }) => ({
    ...entry,
    decidedAt: at.toISOString(),
    submission: claim && handle ? { ...claim, handle } : null,
  }));
  return { items, nextCursor: rows.length > items.length ? items.at(-1)!.id : null };
}
