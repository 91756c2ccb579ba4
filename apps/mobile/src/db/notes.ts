import { eq } from 'drizzle-orm';
import type { Sql } from './database';
import { notes } from './tables';

export async function readNote<T>(sql: Sql, key: string): Promise<T | null> {
  const [note] = await sql.select({ value: notes.value }).from(notes).where(eq(notes.key, key));
  return (note?.value ?? null) as T | null;
}

export async function writeNote(sql: Sql, key: string, value: unknown): Promise<void> {
  await sql
    .insert(notes)
    .values({ key, value })
    .onConflictDoUpdate({ target: notes.key, set: { value } });
}
