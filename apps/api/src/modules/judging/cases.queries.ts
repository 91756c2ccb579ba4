import type { Case } from '@vpr/shared/judging';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { lifters } from '../accounts/accounts.tables';
import { submissions, type SubmissionRow } from '../submissions/submissions.tables';

const EARLIER_VERDICTS = 8;

export async function findWithLifter(
  db: Db,
  id: string,
): Promise<(SubmissionRow & Pick<Case, 'lifter'>) | undefined> {
  const { handle, displayName, sexCategory, country } = lifters;
  const [found] = await db
    .select({ submission: submissions, lifter: { handle, displayName, sexCategory, country } })
    .from(submissions)
    .innerJoin(lifters, eq(lifters.id, submissions.userId))
    .where(eq(submissions.id, id));
  return found && { ...found.submission, lifter: found.lifter };
}

export async function selectEarlierVerdicts(db: Db, row: SubmissionRow): Promise<Case['earlier']> {
  const { id, userId, kind, claimedKg, state, rejectReason, decidedAt } = submissions;
  const verdicts = await db
    .select({ id, kind, claimedKg, state, rejectReason, decidedAt })
    .from(submissions)
    .where(and(eq(userId, row.userId), ne(id, row.id), inArray(state, ['approved', 'rejected'])))
    .orderBy(desc(decidedAt), id)
    .limit(EARLIER_VERDICTS);
  return verdicts.map((verdict) => ({ ...verdict, decidedAt: verdict.decidedAt!.toISOString() }));
}

/** Newest first. */
export function selectSubmissionsOf(db: Db, userId: string): Promise<SubmissionRow[]> {
  return db
    .select()
    .from(submissions)
    .where(eq(submissions.userId, userId))
    .orderBy(desc(submissions.submittedAt));
}
