import { normaliseHandle, type Profile, type Role } from '@vpr/shared/accounts';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { violatesUnique } from '../../core/database/errors';
import type { Lifter } from '../../core/http/access';
import { Refusal } from '../../core/refusal';
import { HANDLE_CONSTRAINT, lifters } from './accounts.tables';

export async function findLifterByHandle(db: Db, handle: string): Promise<Lifter | undefined> {
  const [lifter] = await db.select().from(lifters).where(eq(lifters.handle, handle));
  return lifter;
}

/** The lifter whom an operator named. */
export async function requireLifterByHandle(db: Db, typed: string): Promise<Lifter> {
  const handle = normaliseHandle(typed);
  const lifter = await findLifterByHandle(db, handle);
  if (!lifter) throw new Refusal(404, 'unknown_handle', `No lifter has the handle "${handle}".`);
  return lifter;
}

export async function saveProfile(db: Db, id: string, profile: Profile, now: Date): Promise<void> {
  try {
    await db
      .insert(lifters)
      .values({ ...profile, id, createdAt: now })
      .onConflictDoUpdate({ target: lifters.id, set: profile });
  } catch (error) {
    if (!violatesUnique(error, HANDLE_CONSTRAINT)) throw error;
    throw new Refusal(409, 'handle_taken', `@${profile.handle} is taken. Try another.`, 'handle');
  }
}

export async function setRole(db: Db, id: string, role: Role): Promise<void> {
  await db.update(lifters).set({ role }).where(eq(lifters.id, id));
}

export async function hasSampleLifters(db: Db): Promise<boolean> {
  const found = await db
    .select({ id: lifters.id })
    .from(lifters)
    .where(sql`${lifters.isSample}`)
    .limit(1);
  return found.length > 0;
}
