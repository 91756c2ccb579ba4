import { poolOf, type SubmissionKind, type Tries } from '@vpr/shared/submissions';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { quotas } from './submissions.tables';

export interface Try {
  userId: string;
  kind: SubmissionKind;
  month: string;
}

const QUOTA_KEY = [quotas.userId, quotas.month, quotas.pool];

export async function triesUsed(db: Db, userId: string, month: string): Promise<Tries> {
  const rows = await db
    .select()
    .from(quotas)
    .where(and(eq(quotas.userId, userId), eq(quotas.month, month)));
  const used = { prTries: 0, weighIns: 0 };
  for (const row of rows) used[row.pool] = row.used;
  return used;
}

/** One statement tests and charges, so racing requests cannot share the last try. */
export async function chargeTry(
  db: Db,
  { userId, kind, month }: Try,
  limits: Tries,
): Promise<boolean> {
  const pool = poolOf(kind);
  const charged = await db
    .insert(quotas)
    .values({ userId, month, pool, used: 1 })
    .onConflictDoUpdate({
      target: QUOTA_KEY,
      set: { used: sql`${quotas.used} + 1` },
      setWhere: lt(quotas.used, limits[pool]),
    })
    .returning({ used: quotas.used });
  return charged.length > 0;
}

export async function returnTries(db: Db, tries: Try[]): Promise<void> {
  const rows = tries.map(({ userId, month, kind }) => ({ id: userId, month, pool: poolOf(kind) }));
  await db.execute(sql`
    insert into quotas (user_id, month, pool, used)
    select id, month, pool, -count(*)
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as tries (id uuid, month text, pool text)
    group by id, month, pool
    order by id, month, pool
    on conflict (user_id, month, pool) do update set used = quotas.used + excluded.used`);
}
