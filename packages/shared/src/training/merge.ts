import type { RowKind } from './rows';

export type Fields = Record<string, unknown>;

/** A row's fields, and when each was last edited, in milliseconds on the editing device. */
export interface Version {
  fields: Fields;
  /** The time of every field that `editedAt` does not name. */
  writtenAt: number;
  editedAt: Record<string, number>;
}

export interface RowKey {
  kind: RowKind;
  id: string;
}

/** A row as it travels. A deleted row has no version. */
export interface SyncRow extends RowKey {
  version: Version | null;
}

export function keyOf({ kind, id }: { kind: string; id: string }): string {
  return `${kind}/${id}`;
}

const timeOf = (version: Version, field: string): number =>
  version.editedAt[field] ?? version.writtenAt;

const spelling = (value: unknown): string => JSON.stringify(value ?? null);

/** Applies an edit. It outranks the values it replaces even if the clock has been set back. */
export function editVersion(version: Version, patch: Fields, now: number): Version {
  const edited = { ...version, fields: { ...version.fields }, editedAt: { ...version.editedAt } };
  for (const [field, value] of Object.entries(patch)) {
    edited.fields[field] = value;
    edited.editedAt[field] = Math.max(now, timeOf(version, field) + 1);
  }
  return edited;
}

/**
 * For each field the later edit wins, and a deletion wins over any edit. The result depends on
 * neither the order of merges nor their repetition, which is why every device ends up the same.
 */
export function mergeVersions(a: Version | null, b: Version | null): Version | null {
  if (a === null || b === null) return null;
  const merged: Version = {
    fields: {},
    writtenAt: Math.max(a.writtenAt, b.writtenAt),
    editedAt: {},
  };
  for (const field of Object.keys({ ...a.fields, ...b.fields })) {
    const winner = laterOf(a, b, field);
    const time = timeOf(winner, field);
    merged.fields[field] = winner.fields[field];
    if (time !== merged.writtenAt) merged.editedAt[field] = time;
  }
  return merged;
}

function laterOf(a: Version, b: Version, field: string): Version {
  const lead = timeOf(a, field) - timeOf(b, field);
  if (lead !== 0) return lead > 0 ? a : b;
  return spelling(a.fields[field]) >= spelling(b.fields[field]) ? a : b;
}

export function sameVersion(a: Version | null, b: Version | null): boolean {
  if (a === null || b === null) return a === b;
  return Object.keys({ ...a.fields, ...b.fields }).every(
    (field) =>
      timeOf(a, field) === timeOf(b, field) &&
      spelling(a.fields[field]) === spelling(b.fields[field]),
  );
}
