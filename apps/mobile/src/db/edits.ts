import { editVersion, type FieldsOf, type RowKind, type RowOf } from '@vpr/shared/training';
import type { Sql } from './database';
import { markForSync } from './outbox';
import { eraseRows, readVersions, writeVersions } from './versions';

/** The lifter's edits within one transaction. Each is stored together with its mark for sync. */
export class Edits {
  constructor(
    readonly sql: Sql,
    private readonly now: number,
  ) {}

  async create<Kind extends RowKind>(kind: Kind, rows: readonly RowOf<Kind>[]): Promise<void> {
    await writeVersions(
      this.sql,
      kind,
      rows.map(({ id, ...fields }) => [id, { fields, writtenAt: this.now, editedAt: {} }]),
    );
    await markForSync(
      this.sql,
      kind,
      rows.map(({ id }) => id),
    );
  }

  /**
   * Says whether the row was there. With `defaults` a missing row is made, and its other fields
   * lose to anything that another device has set.
   */
  async update<Kind extends RowKind>(
    kind: Kind,
    id: string,
    patch: Partial<FieldsOf<Kind>>,
    defaults?: FieldsOf<Kind>,
  ): Promise<boolean> {
    const stored = (await readVersions(this.sql, kind, [id])).get(id);
    const version = stored ?? (defaults && { fields: defaults, writtenAt: 0, editedAt: {} });
    if (!version) return false;
    await writeVersions(this.sql, kind, [[id, editVersion(version, patch, this.now)]]);
    await markForSync(this.sql, kind, [id]);
    return true;
  }

  async delete(kind: RowKind, ids: readonly string[]): Promise<void> {
    await eraseRows(this.sql, kind, ids);
    await markForSync(this.sql, kind, ids);
  }
}
