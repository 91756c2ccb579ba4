import type { Exercise } from '@vpr/shared/exercises';
import {
  DEFAULT_PREFERENCES,
  problemIn,
  ROW_FIELDS,
  type FieldsOf,
  type Preferences,
  type RowKind,
} from '@vpr/shared/training';
import type { Unit } from '@vpr/shared/weights';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Database, Job } from '@/db/database';
import { Edits } from '@/db/edits';
import { readRows } from '@/db/versions';

export interface Lifter {
  unit: Unit;
  /** The latest verified weigh-in. */
  verifiedBodyweightKg: number | null;
}

export interface LedgerState {
  lifter: Lifter;
  preferences: Preferences;
  ownExercises: readonly Exercise[];
  /** By exercise id, where the lifter has chosen one. */
  restSeconds: ReadonlyMap<string, number>;
  /** Rises whenever what `read` returns may have changed, edits to the open workout aside. */
  revision: number;
  /** The write that last failed, until the lifter has seen it. */
  failure: Error | null;
}

export interface Surroundings {
  now: () => number;
  newId: () => string;
}

export function bodyweightIn({ lifter, preferences }: LedgerState): number | null {
  return lifter.verifiedBodyweightKg ?? preferences.bodyweightKg;
}

/** The given fields of a kind of row, as the server would accept them; else throws the reason. */
export function checked<Kind extends RowKind, Patch extends Partial<FieldsOf<Kind>>>(
  kind: Kind,
  patch: Patch,
): Patch {
  const shape: Record<string, z.ZodType> = ROW_FIELDS[kind].shape;
  const entries = Object.entries(patch).map(([field, value]) => {
    const result = shape[field]?.safeParse(value);
    if (result?.error) throw new RangeError(problemIn(result.error));
    return [field, result ? result.data : value];
  });
  return Object.fromEntries(entries) as Patch;
}

/** What every part of the log shares: the database, the clock, and the lifter's settings. */
export class Ledger {
  readonly store;

  constructor(
    readonly database: Database,
    readonly surroundings: Surroundings,
    lifter: Lifter,
  ) {
    this.store = createStore<LedgerState>(() => ({
      lifter,
      preferences: DEFAULT_PREFERENCES,
      ownExercises: [],
      restSeconds: new Map(),
      revision: 0,
      failure: null,
    }));
  }

  read<T>(job: Job<T>): Promise<T> {
    return this.database.read(job);
  }

  /** Resolves once stored. A failure is both thrown and put in the store, for the screens to show. */
  async write<T>(job: (edits: Edits) => Promise<T>): Promise<T> {
    const now = this.surroundings.now();
    try {
      return await this.database.write((sql) => job(new Edits(sql, now)));
    } catch (cause) {
      const failure = new Error('That change could not be saved on this device.', { cause });
      this.store.setState({ failure });
      throw failure;
    }
  }

  /** A write that history, settings or any other reader of the database should notice. */
  async publish<T>(job: (edits: Edits) => Promise<T>): Promise<T> {
    const result = await this.write(job);
    await this.refresh();
    return result;
  }

  async refresh(): Promise<void> {
    const settings = await this.read(async (sql) => ({
      preferences: (await readRows(sql, 'preferences'))[0] ?? DEFAULT_PREFERENCES,
      ownExercises: await readRows(sql, 'exercise'),
      restSeconds: new Map((await readRows(sql, 'rest')).map(({ id, seconds }) => [id, seconds])),
    }));
    this.store.setState(({ revision }) => ({ ...settings, revision: revision + 1 }));
  }
}
