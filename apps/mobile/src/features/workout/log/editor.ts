import type { SetEntry, Workout } from '@vpr/shared/training';
import type { Rest } from '@vpr/shared/workout-snapshot';
import { createStore } from 'zustand/vanilla';
import type { Sql } from '@/db/database';
import type { Edits } from '@/db/edits';
import { NO_PAST, pastsBefore, setsOf } from '@/db/history';
import { bodyweightIn, checked, type Ledger } from './ledger';
import { loadSheet, setsIn, withSets, type Block, type Sheet } from './sheet';

export interface EditorState {
  sheet: Sheet | null;
  /** Only the open workout has one. */
  rest: Rest | null;
}

export type SetPatch = Partial<Pick<SetEntry, 'weightKg' | 'reps' | 'rpe' | 'warmUp'>>;
type Plan = Pick<SetEntry, 'weightKg' | 'reps' | 'warmUp'>;

const BLANK: Plan = { weightKg: 0, reps: 0, warmUp: false };

/**
 * Edits one workout. A change shows in `store` at once and its promise resolves when it is
 * stored; if it cannot be, the store goes back to what is on disk.
 */
export abstract class WorkoutEditor {
  readonly store = createStore<EditorState>(() => ({ sheet: null, rest: null }));
  private changes = 0;

  constructor(protected readonly ledger: Ledger) {}

  protected abstract load(sql: Sql): Promise<EditorState>;
  protected abstract save(job: (edits: Edits) => Promise<unknown>): Promise<unknown>;
  /** The bodyweight for a set added now. */
  protected abstract bodyweightFor(sheet: Sheet): number | null;
  abstract tick(setId: string): Promise<unknown>;

  async reload(): Promise<void> {
    const seen = this.changes;
    const state = await this.ledger.read((sql) => this.load(sql));
    // A change made meanwhile is queued behind this read, which would hide it.
    if (seen === this.changes) this.store.setState(state);
    else await this.reload();
  }

  async rename(name: string): Promise<void> {
    await this.editWorkout(checked('workout', { name: name.trim() || null }));
  }

  /** Each comes planned as its last session was. One that is already here is passed over. */
  async addExercises(exerciseIds: readonly string[]): Promise<void> {
    const workout = this.sheet?.workout;
    if (!workout) return;
    const pasts = await this.ledger.read((sql) => pastsBefore(sql, workout, [...exerciseIds]));
    const { sheet } = this;
    if (sheet?.workout.id !== workout.id) return;
    const added = this.planBlocks(sheet, exerciseIds, pasts);
    await this.change({ sheet: { ...sheet, blocks: [...sheet.blocks, ...added] } }, (edits) =>
      edits.create(
        'set',
        added.flatMap((block) => block.sets),
      ),
    );
  }

  /** Plans one more set like the last. */
  async addSet(exerciseId: string): Promise<void> {
    const { sheet } = this;
    const applies = (block: Block): boolean => block.exerciseId === exerciseId;
    const last = sheet?.blocks.find(applies)?.sets.at(-1);
    if (!sheet || !last) return;
    const place = { exerciseId, exerciseOrder: last.exerciseOrder, setOrder: last.setOrder + 1 };
    const set = this.planSet(sheet, place, { ...last, warmUp: false });
    await this.change({ sheet: withSets(sheet, applies, (sets) => [...sets, set]) }, (edits) =>
      edits.create('set', [set]),
    );
  }

  async editSet(setId: string, patch: SetPatch): Promise<void> {
    if (patch.reps === 0 && this.findSet(setId)?.completedAt) throw missingReps();
    await this.patchSet(setId, patch);
  }

  async untick(setId: string): Promise<void> {
    await this.patchSet(setId, { completedAt: null });
  }

  deleteSet(setId: string): Promise<void> {
    return this.deleteSets((set) => set.id === setId);
  }

  removeExercise(exerciseId: string): Promise<void> {
    return this.deleteSets((set) => set.exerciseId === exerciseId);
  }

  /** Deletes the whole workout. */
  async discard(): Promise<void> {
    const workoutId = this.sheet?.workout.id;
    if (!workoutId) return;
    await this.change({ sheet: null, rest: null }, async (edits) => {
      const sets = await setsOf(edits.sql, [workoutId]);
      await edits.delete('workout', [workoutId]);
      await edits.delete(
        'set',
        sets.map(({ id }) => id),
      );
    });
  }

  protected get sheet(): Sheet | null {
    return this.store.getState().sheet;
  }

  protected get currentBodyweightKg(): number | null {
    return bodyweightIn(this.ledger.store.getState());
  }

  protected findSet(setId: string): SetEntry | undefined {
    return this.sheet ? setsIn(this.sheet).find(({ id }) => id === setId) : undefined;
  }

  protected async change(
    next: Partial<EditorState>,
    job: (edits: Edits) => Promise<unknown>,
  ): Promise<void> {
    this.changes += 1;
    const stored = this.save(job);
    this.store.setState(next);
    try {
      await stored;
    } catch (error) {
      await this.reload();
      throw error;
    }
  }

  protected async editWorkout(patch: Partial<Workout>): Promise<void> {
    const { sheet } = this;
    if (!sheet) return;
    await this.change({ sheet: { ...sheet, workout: { ...sheet.workout, ...patch } } }, (edits) =>
      edits.update('workout', sheet.workout.id, patch),
    );
  }

  /** Not async, so that a refused value throws before anything else in the same turn is written. */
  protected patchSet(setId: string, wanted: Partial<SetEntry>): Promise<void> {
    const { sheet } = this;
    const current = this.findSet(setId);
    if (!sheet || !current) return Promise.resolve();
    const patch = checked('set', changedIn(current, wanted));
    const next = withSets(
      sheet,
      (block) => block.exerciseId === current.exerciseId,
      (sets) => sets.map((set) => (set === current ? { ...set, ...patch } : set)),
    );
    return this.change({ sheet: next }, (edits) => edits.update('set', setId, patch));
  }

  protected planBlocks(
    sheet: Sheet,
    exerciseIds: readonly string[],
    pasts: ReadonlyMap<string, Block['past']>,
  ): Block[] {
    const firstFree = Math.max(-1, ...setsIn(sheet).map((set) => set.exerciseOrder)) + 1;
    return [...new Set(exerciseIds)]
      .filter((id) => !sheet.blocks.some((block) => block.exerciseId === id))
      .map((exerciseId, index) => {
        const past = pasts.get(exerciseId) ?? NO_PAST;
        const plans: readonly Plan[] = past.lastSets.length > 0 ? past.lastSets : [BLANK];
        const sets = plans.map((plan, setOrder) =>
          this.planSet(sheet, { exerciseId, exerciseOrder: firstFree + index, setOrder }, plan),
        );
        return { exerciseId, sets, past };
      });
  }

  private planSet(
    sheet: Sheet,
    place: Pick<SetEntry, 'exerciseId' | 'exerciseOrder' | 'setOrder'>,
    { weightKg, reps, warmUp }: Plan,
  ): SetEntry {
    return {
      id: this.ledger.surroundings.newId(),
      workoutId: sheet.workout.id,
      ...place,
      weightKg,
      reps,
      warmUp,
      rpe: null,
      bodyweightKg: this.bodyweightFor(sheet),
      completedAt: null,
    };
  }

  private async deleteSets(doomed: (set: SetEntry) => boolean): Promise<void> {
    const { sheet } = this;
    if (!sheet) return;
    const ids = setsIn(sheet).flatMap((set) => (doomed(set) ? [set.id] : []));
    const next = withSets(
      sheet,
      (block) => block.sets.some(doomed),
      (sets) => sets.filter((set) => !doomed(set)),
    );
    await this.change({ sheet: next }, (edits) => edits.delete('set', ids));
  }
}

/** Corrects a finished workout. Its sets keep the bodyweight of their day, and new ones share it. */
export class PastWorkout extends WorkoutEditor {
  constructor(
    ledger: Ledger,
    private readonly workoutId: string,
  ) {
    super(ledger);
  }

  async tick(setId: string): Promise<void> {
    if (this.findSet(setId)?.reps === 0) throw missingReps();
    await this.patchSet(setId, { completedAt: this.sheet?.workout.endedAt ?? null });
  }

  protected async load(sql: Sql): Promise<EditorState> {
    return { sheet: await loadSheet(sql, this.workoutId), rest: null };
  }

  protected save(job: (edits: Edits) => Promise<unknown>): Promise<unknown> {
    return this.ledger.publish(job);
  }

  protected bodyweightFor(sheet: Sheet): number | null {
    return setsIn(sheet).find((set) => set.bodyweightKg !== null)?.bodyweightKg ?? null;
  }
}

export function missingReps(): RangeError {
  return new RangeError('Enter the reps for this set.');
}

/** An unchanged field keeps its edit time, so it cannot undo another device's edit. */
function changedIn(set: SetEntry, wanted: Partial<SetEntry>): Partial<SetEntry> {
  return Object.fromEntries(
    Object.entries(wanted).filter(
      ([field, value]) => value !== undefined && value !== set[field as keyof SetEntry],
    ),
  );
}
