import { asc, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { statement } from '../../core/database/statement';
import { lifters } from '../accounts/accounts.tables';
import type { Entrant } from './board';

/** The most lifters whose standings one statement rewrites. */
export const BATCH_SIZE = 1000;

const lockOne = statement<{ userId: string }, Entrant>(
  'lock-lifter',
  (value) => sql`
    select id, sex_category as "sexCategory", country
    from lifters where id = ${value('userId')} for no key update`,
);

/** Undefined for an account that has no profile, or is gone. */
export async function lockLifter(tx: Db, userId: string): Promise<Entrant | undefined> {
  return (await lockOne(tx, { userId }))[0];
}

/** Waits for each in id order, so two such callers cannot deadlock; or takes only the free ones. */
export async function lockLifters(
  tx: Db,
  userIds: string[],
  busy: 'wait' | 'skip',
): Promise<Entrant[]> {
  if (userIds.length === 0) return [];
  return tx
    .select({ id: lifters.id, sexCategory: lifters.sexCategory, country: lifters.country })
    .from(lifters)
    .where(inArray(lifters.id, userIds))
    .orderBy(asc(lifters.id))
    .for('no key update', busy === 'skip' ? { skipLocked: true } : {});
}
