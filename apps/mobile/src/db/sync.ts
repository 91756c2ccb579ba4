import {
  keyOf,
  mergeVersions,
  ROW_KINDS,
  sameVersion,
  SYNC_BATCH,
  type RefusedRow,
  type RowKind,
  type SyncRequest,
  type SyncResponse,
  type SyncRow,
  type Version,
} from '@vpr/shared/training';
import type { Database, Sql } from './database';
import { readNote, writeNote } from './notes';
import { oldestWaiting, revisionsOf, setAside, unmark, type OutboxEntry } from './outbox';
import { eraseRows, readVersions, writeVersions } from './versions';

export type SendSync = (request: SyncRequest) => Promise<SyncResponse>;

const CURSOR = 'sync-cursor';

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

function byKind<Row extends { kind: RowKind }>(rows: readonly Row[]): [RowKind, Row[]][] {
  return ROW_KINDS.map((kind) => [kind, rows.filter((row) => row.kind === kind)]);
}

/** One request: pushes a batch and stores the answer. Safe to repeat, but not to overlap. */
export async function syncOnce(
  database: Database,
  send: SendSync,
): Promise<{ changed: boolean; unfinished: boolean }> {
  const { sent, request } = await database.read(prepare);
  const response = await send(request);
  return database.write(async (sql) => {
    await acknowledge(sql, sent, response.refused);
    let changed = false;
    for (const [kind, rows] of byKind(response.rows)) {
      if (await absorb(sql, kind, rows)) changed = true;
    }
    await writeNote(sql, CURSOR, response.cursor);
    return { changed, unfinished: response.hasMore || sent.length === SYNC_BATCH };
  });
}

async function prepare(sql: Sql): Promise<{ sent: OutboxEntry[]; request: SyncRequest }> {
  const sent = await oldestWaiting(sql, SYNC_BATCH);
  const rows: SyncRow[] = [];
  for (const [kind, entries] of byKind(sent)) {
    const versions = await readVersions(sql, kind, idsOf(entries));
    rows.push(...entries.map(({ id }) => ({ kind, id, version: versions.get(id) ?? null })));
  }
  return { sent, request: { cursor: (await readNote<number>(sql, CURSOR)) ?? 0, rows } };
}

async function acknowledge(sql: Sql, sent: OutboxEntry[], refused: RefusedRow[]): Promise<void> {
  const reasons = new Map(refused.map((row) => [keyOf(row), row.message]));
  for (const [kind, entries] of byKind(sent)) {
    const revisions = await revisionsOf(sql, kind, idsOf(entries));
    const accepted: string[] = [];
    for (const entry of entries.filter(({ id, revision }) => revisions.get(id) === revision)) {
      const reason = reasons.get(keyOf(entry));
      if (reason === undefined) accepted.push(entry.id);
      else await setAside(sql, entry, reason);
    }
    await unmark(sql, kind, accepted);
  }
}

/** Merges the server's rows into ours, and says whether any of ours changed. */
async function absorb(sql: Sql, kind: RowKind, rows: SyncRow[]): Promise<boolean> {
  const ours = await readVersions(sql, kind, idsOf(rows));
  const unsent = await revisionsOf(sql, kind, idsOf(rows));
  const written: [string, Version][] = [];
  const erased: string[] = [];

  for (const { id, version } of rows) {
    const local = ours.get(id);
    const deletedHere = !local && unsent.has(id);
    if (deletedHere) continue;
    const merged = local ? mergeVersions(local, version) : version;
    if (sameVersion(merged, local ?? null)) continue;
    if (merged) written.push([id, merged]);
    else erased.push(id);
  }

  await writeVersions(sql, kind, written);
  await eraseRows(sql, kind, erased);
  await unmark(sql, kind, erased);
  return written.length + erased.length > 0;
}
