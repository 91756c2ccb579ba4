import { DAY_MS } from '@vpr/shared/core';
import { EXPIRY_DAYS, refundMonth, videoKeptDays, type ExpiryCause } from '@vpr/shared/submissions';
import { and, eq, inArray, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Db } from '../../core/database/db';
import { discardFiles } from '../media/media.queries';
import { returnTries } from './quota.queries';
import { IS_UNDECIDED, IS_WAITING, submissions } from './submissions.tables';

const { id, userId, kind, state, chargedMonth, submittedAt, claimExpiresAt, decidedAt, videoKey } =
  submissions;
const daysBefore = (now: Date, days: number) => new Date(now.getTime() - days * DAY_MS);

/** A judge who has a submission open may finish with it. */
function isOverdue(now: Date): SQL | undefined {
  return and(
    IS_UNDECIDED,
    lte(submittedAt, daysBefore(now, EXPIRY_DAYS)),
    or(isNull(claimExpiresAt), lte(claimExpiresAt, now)),
  );
}

/** Expires those that are still undecided, returns their tries, and drops what never was a video. */
async function expire(
  tx: Db,
  ids: string[],
  outcome: PgUpdateSetSource<typeof submissions>,
): Promise<void> {
  const expired = await tx
    .update(submissions)
    .set({ ...outcome, state: 'expired', claimExpiresAt: null })
    .where(and(inArray(id, ids), IS_UNDECIDED))
    .returning({
      userId,
      kind,
      chargedMonth,
      decidedAt,
      videoKey,
      cause: submissions.expiryCause,
      uploadedAt: submissions.uploadedAt,
    });
  await returnTries(
    tx,
    expired.map((row) => ({
      ...row,
      month: refundMonth(row.cause!, row.chargedMonth, row.decidedAt!),
    })),
  );
  await discardFiles(
    tx,
    expired.map((row) => (row.uploadedAt ? null : row.videoKey)),
  );
}

export interface Expiry {
  cause: Extract<ExpiryCause, 'voided' | 'refused'>;
  at: Date;
  judgeNote?: string | null;
  refusal?: string;
}

/** Expires one submission and returns its try, inside the caller's transaction. */
export function expireSubmission(
  tx: Db,
  submissionId: string,
  { cause, at, ...notes }: Expiry,
): Promise<void> {
  return expire(tx, [submissionId], { ...notes, expiryCause: cause, decidedAt: at });
}

export async function anyOverdue(db: Db, now: Date): Promise<boolean> {
  const found = await db
    .select({ id })
    .from(submissions)
    .where(isOverdue(now))
    .orderBy(submittedAt)
    .limit(1);
  return found.length > 0;
}

/** Dates each expiry at the instant it fell due, however much later this runs. */
export async function expireOverdue(tx: Db, now: Date, limit: number): Promise<void> {
  const due = await tx
    .select({ id })
    .from(submissions)
    .where(isOverdue(now))
    .orderBy(submittedAt, id)
    .limit(limit)
    .for('update');
  await expire(
    tx,
    due.map((row) => row.id),
    {
      expiryCause: sql`case when ${IS_WAITING} then 'unjudged' else 'unfinished' end`,
      decidedAt: sql`greatest(${submittedAt} + make_interval(hours => ${EXPIRY_DAYS * 24}), ${claimExpiresAt})`,
      judgeId: null,
      claimedAt: null,
    },
  );
}

/** Gives how many videos it let go of. */
export async function discardOldVideos(tx: Db, now: Date, limit: number): Promise<number> {
  const pastRetention = (['approved', 'rejected', 'expired'] as const).map((ending) =>
    and(eq(state, ending), lte(decidedAt, daysBefore(now, videoKeptDays(ending)))),
  );
  const old = await tx
    .select({ id, videoKey })
    .from(submissions)
    .where(and(isNotNull(videoKey), or(...pastRetention)))
    .limit(limit)
    .for('update', { skipLocked: true });
  await tx
    .update(submissions)
    .set({ videoKey: null })
    .where(
      inArray(
        id,
        old.map((row) => row.id),
      ),
    );
  await discardFiles(
    tx,
    old.map((row) => row.videoKey),
  );
  return old.length;
}
