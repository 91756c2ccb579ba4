import { and, eq, inArray, isNotNull, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { mediaFiles } from './media.tables';

type Row = typeof mediaFiles.$inferSelect;
export type MediaFile = Pick<Row, 'key' | 'ownerId' | 'stage' | 'size' | 'contentType'>;

const isUnlocked = (now: Date): SQL | undefined =>
  or(isNull(mediaFiles.lockedUntil), lte(mediaFiles.lockedUntil, now));

/** Gives the key of a file that is yet to be written. */
export async function reserveFile(db: Db, ownerId: string, size: number): Promise<string> {
  const [file] = await db
    .insert(mediaFiles)
    .values({ ownerId, size, stage: 'reserved' })
    .returning({ key: mediaFiles.key });
  return file!.key;
}

/** Undefined once the file is discarded. */
export async function findFile(db: Db, wanted: string): Promise<MediaFile | undefined> {
  const { key, ownerId, stage, size, contentType } = mediaFiles;
  const [file] = await db
    .select({ key, ownerId, stage, size, contentType })
    .from(mediaFiles)
    .where(and(eq(key, wanted), isNotNull(ownerId)));
  return file;
}

export async function updateFile(
  db: Db,
  key: string,
  change: Partial<Pick<Row, 'stage' | 'contentType' | 'frameTimes'>>,
): Promise<void> {
  await db.update(mediaFiles).set(change).where(eq(mediaFiles.key, key));
}

export async function frameTimesOf(db: Db, key: string): Promise<number[]> {
  const [file] = await db
    .select({ frameTimes: mediaFiles.frameTimes })
    .from(mediaFiles)
    .where(eq(mediaFiles.key, key));
  return file?.frameTimes ?? [];
}

/** Links to these files die with the caller's transaction; the bytes go at the next sweep. */
export async function discardFiles(db: Db, keys: (string | null)[]): Promise<void> {
  const given = keys.filter((key) => key !== null);
  if (given.length === 0) return;
  await db.update(mediaFiles).set({ ownerId: null }).where(inArray(mediaFiles.key, given));
}

export async function discardedKeys(db: Db, now: Date, limit: number): Promise<string[]> {
  const files = await db
    .select({ key: mediaFiles.key })
    .from(mediaFiles)
    .where(and(isNull(mediaFiles.ownerId), isUnlocked(now)))
    .limit(limit);
  return files.map(({ key }) => key);
}

export async function forgetFile(db: Db, key: string): Promise<void> {
  await db.delete(mediaFiles).where(eq(mediaFiles.key, key));
}

export interface Lease {
  key: string;
  holder: string;
}

const isHeld = ({ key, holder }: Lease): SQL | undefined =>
  and(eq(mediaFiles.key, key), eq(mediaFiles.lockHolder, holder));

export async function takeLease(db: Db, lease: Lease, now: Date, until: Date): Promise<boolean> {
  const taken = await db
    .update(mediaFiles)
    .set({ lockHolder: lease.holder, lockedUntil: until, lockWanted: false })
    .where(and(eq(mediaFiles.key, lease.key), isNotNull(mediaFiles.ownerId), isUnlocked(now)))
    .returning({ key: mediaFiles.key });
  return taken.length > 0;
}

/** Asks the holder to let go. False when the file is gone. */
export async function askForLease(db: Db, key: string): Promise<boolean> {
  const asked = await db
    .update(mediaFiles)
    .set({ lockWanted: true })
    .where(and(eq(mediaFiles.key, key), isNotNull(mediaFiles.ownerId)))
    .returning({ key: mediaFiles.key });
  return asked.length > 0;
}

/** False when the holder should stop: the lease is lost or wanted, or the file discarded. */
export async function renewLease(db: Db, lease: Lease, until: Date): Promise<boolean> {
  const [file] = await db
    .update(mediaFiles)
    .set({ lockedUntil: until })
    .where(isHeld(lease))
    .returning({ wanted: mediaFiles.lockWanted, ownerId: mediaFiles.ownerId });
  return file !== undefined && !file.wanted && file.ownerId !== null;
}

export async function endLease(db: Db, lease: Lease): Promise<void> {
  await db.update(mediaFiles).set({ lockHolder: null, lockedUntil: null }).where(isHeld(lease));
}
