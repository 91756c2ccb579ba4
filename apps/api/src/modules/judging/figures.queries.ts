import type { Figures } from '@vpr/shared/judging';
import { REVIEW_TARGET_HOURS, type Priority } from '@vpr/shared/submissions';
import { and, count, desc, eq, gte, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { lifters } from '../accounts/accounts.tables';
import { IS_VERDICT, judgingEvents as events } from './judging.tables';

const countOf = (matching: SQL): SQL<number> =>
  sql<number>`(count(*) filter (where ${matching}))::integer`;

const percentileOf = (column: Column, share: number): SQL<number | null> =>
  sql`percentile_cont(${share}::float8) within group (order by ${column})`;

const onTime = countOf(sql`waited_seconds <= 3600 * case priority
  when 'fast' then ${REVIEW_TARGET_HOURS.fast}::integer
  else ${REVIEW_TARGET_HOURS.standard}::integer end`);

const FIGURES = {
  approved: countOf(sql`action = 'approve'`),
  rejected: countOf(sql`action = 'reject'`),
  voided: countOf(sql`action = 'void'`),
  reversed: countOf(sql`reversed`),
  onTime,
  medianSeconds: percentileOf(events.heldSeconds, 0.5),
};

const verdictsSince = (since?: Date): SQL | undefined =>
  and(IS_VERDICT, since && gte(events.at, since));

export async function selectFigures(db: Db, judgeId: string, since?: Date): Promise<Figures> {
  const [figures] = await db
    .select(FIGURES)
    .from(events)
    .where(and(eq(events.judgeId, judgeId), verdictsSince(since)));
  return figures!;
}

/** The busiest first. Deleted judges share one row, with no handle. */
export function selectFiguresByJudge(
  db: Db,
  since: Date,
): Promise<(Figures & { handle: string | null })[]> {
  return db
    .select({ ...FIGURES, handle: lifters.handle })
    .from(events)
    .leftJoin(lifters, eq(lifters.id, events.judgeId))
    .where(verdictsSince(since))
    .groupBy(lifters.handle)
    .orderBy(desc(count()), lifters.handle);
}

export interface ReviewTimes {
  decided: number;
  onTime: number;
  /** From joining the queue to the verdict. */
  medianSeconds: number | null;
  p90Seconds: number | null;
}

export async function selectReviewTimes(db: Db, of: Priority, since: Date): Promise<ReviewTimes> {
  const [times] = await db
    .select({
      decided: count(),
      onTime,
      medianSeconds: percentileOf(events.waitedSeconds, 0.5),
      p90Seconds: percentileOf(events.waitedSeconds, 0.9),
    })
    .from(events)
    .where(and(eq(events.priority, of), verdictsSince(since)));
  return times!;
}
