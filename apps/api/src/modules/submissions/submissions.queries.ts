import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { Refusal } from '../../core/refusal';
import { submissions, type SubmissionRow } from './submissions.tables';

export const noSuchSubmission = (): Refusal =>
  new Refusal(404, 'not_found', 'There is no such submission.');

export async function findSubmission(db: Db, id: string): Promise<SubmissionRow | undefined> {
  const [row] = await db.select().from(submissions).where(eq(submissions.id, id));
  return row;
}

/** Another lifter's submission answers like one that does not exist. */
export async function requireOwn(db: Db, userId: string, id: string): Promise<SubmissionRow> {
  const row = await findSubmission(db, id);
  if (row?.userId !== userId) throw noSuchSubmission();
  return row;
}

export async function lockOwn(tx: Db, userId: string, id: string): Promise<SubmissionRow> {
  const [row] = await tx
    .select()
    .from(submissions)
    .where(and(eq(submissions.id, id), eq(submissions.userId, userId)))
    .for('update');
  if (!row) throw noSuchSubmission();
  return row;
}

/** Undefined when the id is already there. */
export async function insertSubmission(
  tx: Db,
  values: typeof submissions.$inferInsert,
): Promise<SubmissionRow | undefined> {
  const [row] = await tx
    .insert(submissions)
    .values(values)
    .onConflictDoNothing({ target: submissions.id })
    .returning();
  return row;
}

export async function updateSubmission(
  tx: Db,
  id: string,
  change: Partial<SubmissionRow>,
): Promise<SubmissionRow> {
  const [row] = await tx.update(submissions).set(change).where(eq(submissions.id, id)).returning();
  return row!;
}

export async function deleteSubmission(tx: Db, id: string): Promise<void> {
  await tx.delete(submissions).where(eq(submissions.id, id));
}

/** Lets a take whose upload never finished be submitted afresh under its id. */
export async function forgetUnfinished(tx: Db, userId: string, id: string): Promise<void> {
  await tx
    .delete(submissions)
    .where(
      and(
        eq(submissions.id, id),
        eq(submissions.userId, userId),
        eq(submissions.expiryCause, 'unfinished'),
      ),
    );
}

/** Newest first, starting below `cursor`. */
export function listSubmissions(
  db: Db,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<SubmissionRow[]> {
  const older = sql`(submitted_at, id) < (
    select last.submitted_at, last.id from submissions last where last.id = ${cursor} and last.user_id = ${userId})`;
  return db
    .select()
    .from(submissions)
    .where(and(eq(submissions.userId, userId), cursor ? older : undefined))
    .orderBy(desc(submissions.submittedAt), desc(submissions.id))
    .limit(limit);
}
