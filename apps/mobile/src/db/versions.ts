import {
  counts,
  ratioOf,
  ROW_FIELDS,
  strengthOf,
  type Fields,
  type FieldsOf,
  type RowKind,
  type RowOf,
  type Version,
} from '@vpr/shared/training';
import { getTableColumns, inArray, sql as raw, type SQL } from 'drizzle-orm';
import type { Sql } from './database';
import { SYNCED_TABLES } from './tables';

/** Keeps a statement well under SQLite's 32,766 parameters. */
const CHUNK = 500;

export function chunked<T>(items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / CHUNK) }, (_, index) =>
    items.slice(index * CHUNK, (index + 1) * CHUNK),
  );
}

function fieldsIn(kind: RowKind, stored: Fields): Fields {
  return Object.fromEntries(Object.keys(ROW_FIELDS[kind].shape).map((key) => [key, stored[key]]));
}

function derivedColumns(kind: RowKind, fields: Fields): Fields {
  if (kind !== 'set') return {};
  const set = fields as FieldsOf<'set'>;
  return counts(set) ? { strength: strengthOf(set), ratio: ratioOf(set) } : {};
}

/** The rows of one kind, without their sync bookkeeping. */
export async function readRows<Kind extends RowKind>(
  sql: Sql,
  kind: Kind,
  where?: SQL,
): Promise<RowOf<Kind>[]> {
  const stored = await sql
    .select()
    .from(SYNCED_TABLES[kind as RowKind])
    .where(where);
  return stored.map((row) => ({ id: row.id, ...fieldsIn(kind, row) }) as RowOf<Kind>);
}

export async function readVersions(
  sql: Sql,
  kind: RowKind,
  ids: readonly string[],
): Promise<Map<string, Version>> {
  const table = SYNCED_TABLES[kind];
  const versions = new Map<string, Version>();
  for (const chunk of chunked(ids)) {
    for (const row of await sql.select().from(table).where(inArray(table.id, chunk))) {
      const { id, writtenAt, editedAt } = row;
      versions.set(id, { fields: fieldsIn(kind, row), writtenAt, editedAt });
    }
  }
  return versions;
}

export async function writeVersions(
  sql: Sql,
  kind: RowKind,
  versions: readonly (readonly [id: string, Version])[],
): Promise<void> {
  const table = SYNCED_TABLES[kind];
  const everyColumn = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((key) => [key, raw`excluded.${raw.identifier(key)}`]),
  );
  for (const chunk of chunked(versions)) {
    const rows = chunk.map(([id, { fields, ...times }]) => ({
      id,
      ...times,
      ...fields,
      ...derivedColumns(kind, fields),
    }));
    await sql.insert(table).values(rows).onConflictDoUpdate({ target: table.id, set: everyColumn });
  }
}

export async function eraseRows(sql: Sql, kind: RowKind, ids: readonly string[]): Promise<void> {
  const table = SYNCED_TABLES[kind];
  for (const chunk of chunked(ids)) await sql.delete(table).where(inArray(table.id, chunk));
}
