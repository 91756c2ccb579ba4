import { DAY_MS } from '@vpr/shared/core';
import { decidedCount, formatApprovalRate, formatShare, formatSpan } from '@vpr/shared/judging';
import { PRIORITIES, REVIEW_TARGET_HOURS } from '@vpr/shared/submissions';
import type { Db } from '../../core/database/db';
import { countWaiting } from '../submissions/queue.queries';
import { selectFiguresByJudge, selectReviewTimes } from './figures.queries';
import { countOverdue, findOldestWaiting } from './queue.queries';
import { formatTable } from './table';

const span = (seconds: number | null): string => (seconds === null ? '–' : formatSpan(seconds));

async function backlog(db: Db, now: Date): Promise<string> {
  const rows = PRIORITIES.map(async (priority) => {
    const oldest = await findOldestWaiting(db, priority);
    return [
      priority,
      await countWaiting(db, { priority }),
      await countOverdue(db, priority, now),
      span(oldest && (now.getTime() - oldest.getTime()) / 1000),
    ];
  });
  return formatTable([['Priority', 'Waiting', 'Overdue', 'Oldest'], ...(await Promise.all(rows))]);
}

async function reviewTimes(db: Db, since: Date): Promise<string> {
  const rows = PRIORITIES.map(async (priority) => {
    const times = await selectReviewTimes(db, priority, since);
    return [
      priority,
      `${REVIEW_TARGET_HOURS[priority]} h`,
      times.decided,
      formatShare(times.onTime, times.decided),
      span(times.medianSeconds),
      span(times.p90Seconds),
    ];
  });
  const heads = ['Priority', 'Target', 'Decided', 'On time', 'Median', '90th percentile'];
  return formatTable([heads, ...(await Promise.all(rows))]);
}

async function judges(db: Db, since: Date): Promise<string> {
  const rows = (await selectFiguresByJudge(db, since)).map((figures) => [
    figures.handle ? `@${figures.handle}` : 'deleted judges',
    decidedCount(figures),
    formatApprovalRate(figures),
    figures.voided,
    figures.reversed,
    span(figures.medianSeconds),
  ]);
  const heads = ['Judge', 'Decided', 'Approval rate', 'Voided', 'Reversed', 'Median review'];
  return rows.length > 0 ? formatTable([heads, ...rows]) : 'No verdicts.';
}

export async function writeReport(db: Db, now: Date, days: number): Promise<string> {
  const since = new Date(now.getTime() - days * DAY_MS);
  return [
    `Backlog\n${await backlog(db, now)}`,
    `Review times, last ${days} days\n${await reviewTimes(db, since)}`,
    `Judges, last ${days} days\n${await judges(db, since)}`,
  ].join('\n\n');
}
