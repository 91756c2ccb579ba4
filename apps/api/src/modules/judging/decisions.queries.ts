import type { ApprovalEffect } from '@vpr/shared/scoring';
import { sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { statement } from '../../core/database/statement';
import type { SubmissionRow } from '../submissions/submissions.tables';
import type { Action } from './judging.tables';

/** What a submission keeps of its verdict. */
export type Ruling = Pick<SubmissionRow, 'state' | 'rejectReason' | 'judgeNote' | 'judgeFrameAt'>;

export interface Docket
  extends Ruling, Pick<SubmissionRow, 'id' | 'userId' | 'kind' | 'claimedKg' | 'judgeId'> {
  /** The handle of whoever holds the claim now. */
  holder: string | null;
  durationSeconds: number | null;
  recordedAt: string;
  decidedAt: string | null;
}

// The join makes the lifter's lock come before the submission's, as StandingsService requires.
const lockBoth = statement<{ id: string; now: Date }, Docket>(
  'lock-for-verdict',
  (value) => sql`
    with lifter as materialized (
      select id from lifters
      where id = (select user_id from submissions where id = ${value('id')})
      for no key update
    )
    select s.id, user_id as "userId", kind, claimed_kg as "claimedKg", state, judge_id as "judgeId",
      reject_reason as "rejectReason", judge_note as "judgeNote", judge_frame_at as "judgeFrameAt",
      (video ->> 'durationSeconds')::float8 as "durationSeconds",
      to_json(recorded_at) as "recordedAt", to_json(decided_at) as "decidedAt",
      (select handle from lifters
        where id = s.judge_id and s.claim_expires_at > ${value('now')}) as holder
    from submissions s join lifter on lifter.id = s.user_id
    where s.id = ${value('id')}
    for no key update of s`,
);

/** Locks a submission and its lifter until the transaction ends. */
export async function lockDocket(tx: Db, id: string, now: Date): Promise<Docket | undefined> {
  return (await lockBoth(tx, { id, now }))[0];
}

interface RulingValues extends Ruling {
  id: string;
  action: Action;
  /** Null for the operator. */
  judgeId: string | null;
  now: Date;
  effect: ApprovalEffect | null;
}

/** Writes a verdict or a reversal to its submission and to the audit trail. */
export const recordRuling = statement<RulingValues>(
  'record-ruling',
  (value) => sql`
    with ruled as (
      update submissions
      set state = ${value('state')}, judge_id = ${value('judgeId')}, decided_at = ${value('now')},
        reject_reason = ${value('rejectReason')}, judge_note = ${value('judgeNote')},
        judge_frame_at = ${value('judgeFrameAt')}, effect = ${value('effect')},
        claim_expires_at = null
      where id = ${value('id')}
      returning *
    )
    insert into judging_events (submission_id, judge_id, action, kind, priority, at, reason, note,
      waited_seconds, held_seconds)
    select id, judge_id, ${value('action')}::text, kind, priority, decided_at, reject_reason,
      judge_note, extract(epoch from decided_at - submitted_at),
      extract(epoch from decided_at - claimed_at)
    from ruled`,
);
