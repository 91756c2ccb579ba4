import { DAY_MS } from '@vpr/shared/core';
import { claimEndsAt, type NextRequest } from '@vpr/shared/judging';
import { EXPIRY_DAYS, PRIORITIES, type Priority } from '@vpr/shared/submissions';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { statement, type Value } from '../../core/database/statement';
import { IS_WAITING } from '../submissions/submissions.tables';
import { overdueBefore } from './queue.queries';

export interface Claimant {
  judgeId: string;
  now: Date;
}

interface ClaimValues extends Claimant {
  until: Date;
  /** Whatever joined the queue by then has expired, whether or not that is written down yet. */
  expiredBy: Date;
}

function claimValues({ judgeId, now }: Claimant): ClaimValues {
  const expiredBy = new Date(now.getTime() - EXPIRY_DAYS * DAY_MS);
  return { judgeId, now, until: claimEndsAt(now), expiredBy };
}

const isHeldByJudge = (value: Value<Claimant>): SQL => sql`
  (state = 'in_review' and judge_id = ${value('judgeId')} and claim_expires_at > ${value('now')})`;

const isFreeForJudge = (value: Value<ClaimValues>): SQL => sql`
  (${IS_WAITING} and user_id <> ${value('judgeId')} and submitted_at > ${value('expiredBy')}
    and (state = 'pending' or judge_id is null or claim_expires_at <= ${value('now')}))`;

/** Claims the row that `target` selects as (id, renewing). Only a new claim enters the trail. */
const claiming = (value: Value<ClaimValues>, target: SQL): SQL => sql`
  with target as materialized (${target}),
  claimed as (
    update submissions s
    set state = 'in_review', judge_id = ${value('judgeId')}, claim_expires_at = ${value('until')},
      claimed_at = case when renewing then claimed_at else ${value('now')} end
    from target where s.id = target.id
    returning s.id, judge_id, kind, priority, claimed_at, renewing
  ),
  logged as (
    insert into judging_events (submission_id, judge_id, action, kind, priority, at)
    select id, judge_id, 'claim', kind, priority, claimed_at from claimed where not renewing
  )
  select id from claimed`;

const claimById = statement<ClaimValues & { id: string }, { id: string }>('claim', (value) =>
  claiming(
    value,
    sql`
      select id, coalesce(${isHeldByJudge(value)}, false) as renewing from submissions
      where id = ${value('id')} and (${isHeldByJudge(value)} or ${isFreeForJudge(value)})
      for no key update`,
  ),
);

/** Takes or renews a claim. False when the judge may not have it. */
export async function claimSubmission(db: Db, id: string, claimant: Claimant): Promise<boolean> {
  return (await claimById(db, { ...claimValues(claimant), id })).length > 0;
}

type NextValues = ClaimValues &
  Pick<NextRequest, 'kind' | 'skip'> &
  Record<`${Priority}Before`, Date | 'infinity'>;

/** Each priority is one stretch of an index, and `coalesce` stops at the first with a free row. */
function claimTop(name: string, matching: (value: Value<NextValues>) => SQL) {
  return statement<NextValues, { id: string }>(name, (value) => {
    const tops = PRIORITIES.map(
      (priority) => sql`(
        select id from submissions
        where ${isFreeForJudge(value)} and ${matching(value)}
          and priority = ${sql.raw(`'${priority}'`)} and submitted_at < ${value(`${priority}Before`)}
          and id <> all(${value('skip')}::uuid[])
        order by submitted_at, id limit 1
        for no key update skip locked)`,
    );
    return claiming(
      value,
      sql`select coalesce(${sql.join(tops, sql`, `)}) as id, false as renewing`,
    );
  });
}

const claimTopOfAny = claimTop('claim-next', () => sql`true`);
const claimTopOfKind = claimTop('claim-next-of-kind', (value) => sql`kind = ${value('kind')}`);

/** Gives the id of the top free item, which is now the judge's. */
export async function claimNextSubmission(
  db: Db,
  { kind, overdue, skip }: NextRequest,
  claimant: Claimant,
): Promise<string | undefined> {
  const before = (priority: Priority) =>
    overdue ? overdueBefore(priority, claimant.now) : ('infinity' as const);
  const [claimed] = await (kind ? claimTopOfKind : claimTopOfAny)(db, {
    ...claimValues(claimant),
    kind,
    skip,
    fastBefore: before('fast'),
    standardBefore: before('standard'),
  });
  return claimed?.id;
}

/** Returns a held submission to the queue, at its original age. Does nothing to any other. */
export const releaseSubmission = statement<Claimant & { id: string }>(
  'release',
  (value) => sql`
    with released as (
      update submissions
      set state = 'pending', judge_id = null, claimed_at = null, claim_expires_at = null
      where id = ${value('id')} and ${isHeldByJudge(value)}
      returning id, kind, priority
    )
    insert into judging_events (submission_id, judge_id, action, kind, priority, at)
    select id, ${value('judgeId')}::uuid, 'release', kind, priority, ${value('now')}::timestamptz
    from released`,
);
