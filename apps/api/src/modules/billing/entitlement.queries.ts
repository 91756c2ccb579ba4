import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { subscriptions } from './billing.tables';

export function isProAt(db: Db, userId: string, now: Date): Promise<boolean> {
  return hadProSince(db, userId, now);
}

/** Whether the user had Pro at any moment after `since`: a lapse keeps that month's limits. */
export async function hadProSince(db: Db, userId: string, since: Date): Promise<boolean> {
  const found = await db
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), gt(subscriptions.accessUntil, since)))
    .limit(1);
  return found.length > 0;
}
