import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { StandingsService } from '../../src/modules/standings/standings.service';

export const PROBLEM = { bodyweight: 90, squat: 250, bench: 160, deadlift: 290 };

/** One approval in its own transaction, as a judge's decision makes it. */
export async function approve(server, lifter, kind, kg, recordedAt = server.clock.now()) {
  const approval = { userId: lifter.id, submissionId: randomUUID(), kind, kg, recordedAt };
  const standings = server.app.get(StandingsService);
  const effect = await server.db.transaction((tx) => standings.approve(tx, approval));
  return { ...approval, effect };
}

/** A lifter with four current records; by default 700 kg at 90 kg. */
export async function rankedLifter(server, profile = {}, weights = {}) {
  const lifter = await server.lifter(profile);
  for (const [kind, kg] of Object.entries({ ...PROBLEM, ...weights })) {
    await approve(server, lifter, kind, kg);
  }
  return lifter;
}

/** The counts that differ from counting the standings afresh. */
export async function driftedCounts(db) {
  const { rows } = await db.execute(sql`
    select * from board_counts kept full join (
      select sex_category, measure, scope, width, value / width * width as value, count(*) as counted
      from standings,
        lateral (values ('score', score), ('squat', squat), ('bench', bench), ('deadlift', deadlift))
          entry (measure, value),
        lateral (values ('world'), (country)) scopes (scope),
        (values (1), (64)) widths (width)
      where score is not null group by 1, 2, 3, 4, 5
    ) fresh using (sex_category, measure, scope, width, value)
    where coalesce(kept.lifters, 0) <> coalesce(fresh.counted, 0)`);
  return rows;
}
