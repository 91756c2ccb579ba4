import type { VerifiedRecord } from '@vpr/shared/scoring';
import type { SubmissionKind } from '@vpr/shared/submissions';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { statement } from '../../core/database/statement';
import { verifiedRecords } from './standings.tables';

export interface StoredRecord extends VerifiedRecord {
  userId: string;
  submissionId: string;
}

interface RecordRow {
  submission_id: string;
  kind: SubmissionKind;
  kg: number;
  recorded_at: string;
  verified_at: string;
  expires_at: string;
}

const recordRows = statement<{ userId: string }, RecordRow>(
  'records-of-lifter',
  (value) => sql`
    select submission_id, kind, kg, recorded_at, verified_at, expires_at
    from verified_records where user_id = ${value('userId')}`,
);

export async function selectRecords(db: Db, userId: string): Promise<StoredRecord[]> {
  return (await recordRows(db, { userId })).map((row) => ({
    userId,
    submissionId: row.submission_id,
    kind: row.kind,
    kg: row.kg,
    recordedAt: new Date(row.recorded_at),
    verifiedAt: new Date(row.verified_at),
    expiresAt: new Date(row.expires_at),
  }));
}

export async function selectRecordsByLifter(
  db: Db,
  userIds: string[],
): Promise<Map<string, StoredRecord[]>> {
  const rows = await db
    .select()
    .from(verifiedRecords)
    .where(inArray(verifiedRecords.userId, userIds));
  const byLifter = new Map(userIds.map((userId) => [userId, [] as StoredRecord[]]));
  for (const row of rows) byLifter.get(row.userId)?.push(row);
  return byLifter;
}

const insertFromJson = statement<{ records: string }>(
  'insert-records',
  (value) => sql`
    with inserted as (
      insert into verified_records
        (user_id, submission_id, kind, kg, recorded_at, verified_at, expires_at)
      select * from json_to_recordset(${value('records')}::text::json) as given (
        "userId" uuid, "submissionId" uuid, kind text, kg float8,
        "recordedAt" timestamptz, "verifiedAt" timestamptz, "expiresAt" timestamptz)
      returning user_id
    )
    insert into standings (user_id, sex_category, country)
    select id, sex_category, country from lifters
    where id = any(array(select user_id from inserted))
    on conflict do nothing`,
);

/** Also gives a first-timer an unranked row, so that every change of standing is an UPDATE. */
export async function insertRecords(db: Db, records: StoredRecord[]): Promise<void> {
  await insertFromJson(db, { records: JSON.stringify(records) });
}

/** Deletes one approval's record, or all of a lifter's. */
export async function deleteRecords(db: Db, userId: string, submissionId?: string): Promise<void> {
  const ofSubmission = submissionId ? eq(verifiedRecords.submissionId, submissionId) : undefined;
  await db.delete(verifiedRecords).where(and(eq(verifiedRecords.userId, userId), ofSubmission));
}
