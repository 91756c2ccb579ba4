import { sql } from 'drizzle-orm';

/**
 * Writes `count` waiting submissions with no video, shared out among the lifters and spread over
 * the 13 days before `now`. Kinds rotate, and one in five is fast.
 */
export async function fillQueue(db, { lifterIds, count, now }) {
  await db.execute(sql`
    insert into submissions (id, user_id, kind, claimed_kg, source, state, priority, charged_month,
      recorded_at, submitted_at, uploaded_at)
    select gen_random_uuid(), lifter_ids[1 + n % cardinality(lifter_ids)],
      (array['squat', 'bench', 'deadlift', 'bodyweight'])[1 + n / 7 % 4], 80 + n % 41, 'phone',
      'pending', case when n % 5 = 0 then 'fast' else 'standard' end, to_char(at, 'YYYY-MM'),
      at, at, at
    from generate_series(1, ${count}::integer) n,
      cast(${sql.param(lifterIds)} as uuid[]) lifter_ids,
      lateral (select date_trunc('milliseconds',
        ${now}::timestamptz - interval '13 days' * n / ${count}::integer) as at) joined`);
}

/** Every judge takes the next item and decides it until none is free. Gives the ids decided. */
export async function drainQueue(judges) {
  const decided = [];
  await Promise.all(
    judges.map(async (judge) => {
      for (;;) {
        const { claim } = (await judge.post('/judge/next')).body;
        if (claim === null) return;
        const rejecting = decided.length % 4 === 0;
        const verdict = rejecting
          ? { verdict: 'reject', reason: 'video_cut' }
          : { verdict: 'approve' };
        const { status, body } = await judge.post(`/judge/${claim.id}/decision`, verdict);
        if (status !== 200) throw new Error(`A decision got ${status}: ${body.message}`);
        decided.push(claim.id);
      }
    }),
  );
  return decided;
}

/** How many submissions have exactly one claim, one verdict and, if approved, one record. */
export async function countDecidedOnce(db) {
  const { rows } = await db.execute(sql`
    select count(*)::integer as once from submissions s
    where (select array_agg(action order by id) from judging_events where submission_id = s.id)
        = array['claim', case state when 'approved' then 'approve' when 'rejected' then 'reject' end]
      and (select count(*) from verified_records where user_id = s.user_id and submission_id = s.id)
        = (state = 'approved')::integer`);
  return rows[0].once;
}
