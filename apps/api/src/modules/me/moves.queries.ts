import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { statement } from '../../core/database/statement';
import { standings } from '../standings/standings.tables';

const standingRow = statement<{ userId: string }, { country_changed_at: string | null }>(
  'move-history',
  (value) => sql`select country_changed_at from standings where user_id = ${value('userId')}`,
);

export interface MoveHistory {
  hasHadApproval: boolean;
  /** The lifter's own last change since their first approval. */
  countryChangedAt: Date | null;
}

export async function selectMoveHistory(db: Db, userId: string): Promise<MoveHistory> {
  const [row] = await standingRow(db, { userId });
  const changedAt = row?.country_changed_at;
  return { hasHadApproval: !!row, countryChangedAt: changedAt ? new Date(changedAt) : null };
}

export async function noteCountryChange(tx: Db, userId: string, now: Date): Promise<void> {
  await tx.update(standings).set({ countryChangedAt: now }).where(eq(standings.userId, userId));
}
