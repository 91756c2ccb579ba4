import { MEASURES } from '@vpr/shared/rankings';
import { nextLapse, strengthAt, type Strength, type VerifiedRecord } from '@vpr/shared/scoring';
import { eq, lte, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { statement } from '../../core/database/statement';
import { lifters } from '../accounts/accounts.tables';
import { boardValueOf, type Division, type Entrant } from './board';
import { BATCH_SIZE } from './locks.queries';
import { standings } from './standings.tables';

/**
 * A lifter's score in points, or null while unranked, for any query that left-joins `standings`
 * on its user id. Await `StandingsService.settleLapses()` first; `tierOf` gives the tier.
 */
export const currentScore = sql<number | null>`${standings.score} / 10::float8`;

export interface Entry extends Entrant {
  strength: Strength | null;
  validUntil: Date | null;
}

export function entryOf(
  lifter: Entrant & { records: readonly VerifiedRecord[] },
  now: Date,
): Entry {
  const { id, sexCategory, country, records } = lifter;
  return {
    id,
    sexCategory,
    country,
    strength: strengthAt(sexCategory, records, now),
    validUntil: nextLapse(records, now),
  };
}

/** A row of `standings`, under its columns' own names. */
function standingsRow(entry: Entry): Record<string, string | number | Date | null> {
  const { id, sexCategory, country, strength, validUntil } = entry;
  return {
    user_id: id,
    sex_category: sexCategory,
    country,
    valid_until: validUntil,
    ...Object.fromEntries(
      MEASURES.flatMap((measure) => [
        [measure, strength && boardValueOf(measure, strength)],
        [`${measure}_since`, strength?.since[measure] ?? null],
      ]),
    ),
  };
}

const updateFromJson = statement<{ rows: string }>(
  'update-standings',
  (value) => sql`
    with given as (select * from json_populate_recordset(null::standings, ${value('rows')}::text::json))
    update standings set
      sex_category = given.sex_category, country = given.country, valid_until = given.valid_until,
      score = given.score, score_since = given.score_since,
      squat = given.squat, squat_since = given.squat_since,
      bench = given.bench, bench_since = given.bench_since,
      deadlift = given.deadlift, deadlift_since = given.deadlift_since
    from given where standings.user_id = given.user_id`,
);

/** Call it once a transaction, holding every one of the lifters' locks. */
export async function updateStandings(tx: Db, entries: Entry[]): Promise<void> {
  await updateFromJson(tx, { rows: JSON.stringify(entries.map(standingsRow)) });
}

const earliestLapse = statement<object, { at: string | null }>(
  'earliest-lapse',
  () => sql`select min(valid_until) as at from standings`,
);

/** In epoch milliseconds: the first lapse that no standing reflects yet, past or future. */
export async function selectEarliestLapse(db: Db): Promise<number> {
  const [earliest] = await earliestLapse(db, {});
  return earliest?.at ? new Date(earliest.at).getTime() : Infinity;
}

/** A batch of the lifters who have had a lapse since their standing was written. */
export async function selectOutdated(db: Db, now: Date): Promise<string[]> {
  const rows = await db
    .select({ userId: standings.userId })
    .from(standings)
    .where(lte(standings.validUntil, now))
    .orderBy(standings.validUntil)
    .limit(BATCH_SIZE);
  return rows.map(({ userId }) => userId);
}

export async function updateDivision(tx: Db, userId: string, to: Division): Promise<void> {
  await tx
    .update(lifters)
    .set({ sexCategory: to.sexCategory, country: to.country })
    .where(eq(lifters.id, userId));
}
