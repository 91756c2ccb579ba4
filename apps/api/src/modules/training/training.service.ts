import { Injectable } from '@nestjs/common';
import {
  checkRow,
  keyOf,
  mergeVersions,
  sameVersion,
  SYNC_BATCH,
  type RefusedRow,
  type RowKey,
  type SyncRequest,
  type SyncResponse,
  type SyncRow,
} from '@vpr/shared/training';
import { Db } from '../../core/database/db';
import {
  lockSequence,
  saveRows,
  selectChanges,
  selectRows,
  selectSetsOf,
  workoutIdOf,
} from './training.queries';

type RowsByKey = Map<string, SyncRow>;

@Injectable()
export class TrainingService {
  constructor(private readonly db: Db) {}

  /** Merges what a device sends, and answers with what it has not seen. */
  async sync(userId: string, request: SyncRequest): Promise<SyncResponse> {
    const { pushed, refused } = triage(request.rows);

    // Numbers are handed out and committed under one lock, so they become visible in order,
    // and a cursor can never pass a row that is still to appear.
    return this.db.transaction(async (tx) => {
      const last = await lockSequence(tx, userId);
      const changed = pushed.size > 0 ? await mergeWithStored(tx, userId, pushed) : [];
      if (changed.length > 0) await saveRows(tx, userId, { rows: changed, after: last });

      // A cursor from the future was given out before the database was restored from a backup.
      const after = request.cursor > last ? 0 : request.cursor;
      const page = await selectChanges(tx, userId, { after, limit: SYNC_BATCH });
      const cursor = page.at(-1)?.sequence ?? after;
      const rows = page
        .map(({ sequence: _sequence, ...row }) => row)
        .filter((row) => differs(row, pushed));
      return { rows, cursor, hasMore: cursor < last + changed.length, refused };
    });
  }
}

function triage(inputs: SyncRequest['rows']): { pushed: RowsByKey; refused: RefusedRow[] } {
  const pushed: RowsByKey = new Map();
  const refused: RefusedRow[] = [];
  for (const input of inputs) {
    const checked = checkRow(input);
    if ('row' in checked) pushed.set(keyOf(input), mergedInto(pushed, checked.row));
    else refused.push({ kind: input.kind, id: input.id, message: checked.problem });
  }
  return { pushed, refused };
}

/** The rows that must be written. A deleted workout takes its sets along, known or still to come. */
async function mergeWithStored(tx: Db, userId: string, pushed: RowsByKey): Promise<SyncRow[]> {
  const rows = [...pushed.values()];
  const parents = new Set(rows.flatMap((row) => workoutIdOf(row) ?? []));
  const deleted = rows.flatMap((row) => (row.kind === 'workout' && !row.version ? row.id : []));
  const orphans = deleted.length > 0 ? await selectSetsOf(tx, userId, deleted) : [];
  const found = await selectRows(tx, userId, [...rows, ...[...parents].map(workoutKey)]);

  const stored: RowsByKey = new Map([...found, ...orphans].map((row) => [keyOf(row), row]));
  const merged = new Map(stored);
  for (const row of rows) merged.set(keyOf(row), mergedInto(stored, row));

  const lostItsWorkout = (row: SyncRow): boolean => {
    const parent = workoutIdOf(row);
    return parent !== null && merged.get(keyOf(workoutKey(parent)))?.version === null;
  };
  return [...merged.values()]
    .map((row) => (lostItsWorkout(row) ? { ...row, version: null } : row))
    .filter((row) => differs(row, stored));
}

function workoutKey(id: string): RowKey {
  return { kind: 'workout', id };
}

function mergedInto(rows: RowsByKey, row: SyncRow): SyncRow {
  const known = rows.get(keyOf(row));
  return known ? { ...row, version: mergeVersions(known.version, row.version) } : row;
}

function differs(row: SyncRow, from: RowsByKey): boolean {
  const known = from.get(keyOf(row));
  return !known || !sameVersion(known.version, row.version);
}
