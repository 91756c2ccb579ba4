import { localDateOf, type SetEntry, type Workout } from '@vpr/shared/training';
import type { Rest } from '@vpr/shared/workout-snapshot';
import type { Sql } from '@/db/database';
import type { Edits } from '@/db/edits';
import { findSet, findWorkout, pastsBefore } from '@/db/history';
import { readNote, writeNote } from '@/db/notes';
import { missingReps, WorkoutEditor, type EditorState } from './editor';
import { checked } from './ledger';
import { loadSheet, setsIn, type Sheet } from './sheet';
import { restSecondsFor } from './snapshot';

const OPEN_WORKOUT = 'open-workout';
const REST = 'rest';

export interface WorkoutPlan {
  exerciseIds?: readonly string[];
  name?: string;
  templateId?: string;
}

/** A set done at `at` (now, unless given), with the figures if they differ from the plan. */
export interface Completion {
  setId: string;
  weightKg?: number;
  reps?: number;
  at?: number;
}

export type CompletionResult = 'completed' | 'already-done' | 'gone';

const iso = (time: number): string => new Date(time).toISOString();

/** The workout under way on this device. Other devices see it once it is finished. */
export class OpenWorkout extends WorkoutEditor {
  /** Gives the workout's id. If one is open already, it stays as it is. */
  async start({ exerciseIds = [], name, templateId }: WorkoutPlan = {}): Promise<string> {
    const { now, newId } = this.ledger.surroundings;
    const startedAt = now();
    const workout: Workout = checked('workout', {
      id: newId(),
      name: name ?? null,
      startedAt: iso(startedAt),
      localDate: localDateOf(startedAt),
      endedAt: null,
      templateId: templateId ?? null,
      avgHeartRate: null,
    });
    const pasts = await this.ledger.read((sql) => pastsBefore(sql, workout, [...exerciseIds]));
    if (this.sheet) return this.sheet.workout.id;

    const sheet = { workout, blocks: this.planBlocks({ workout, blocks: [] }, exerciseIds, pasts) };
    await this.change({ sheet, rest: null }, async (edits) => {
      await edits.create('workout', [workout]);
      await edits.create('set', setsIn(sheet));
      await writeNote(edits.sql, OPEN_WORKOUT, workout.id);
      await writeNote(edits.sql, REST, null);
    });
    return workout.id;
  }

  tick(setId: string): Promise<CompletionResult> {
    return this.completeSet({ setId });
  }

  /**
   * Marks a set done and, unless another was done later, starts its rest from that moment. A set
   * of a finished workout is completed too, so a tap that arrives late is not lost.
   */
  async completeSet(completion: Completion): Promise<CompletionResult> {
    const { setId, at = this.ledger.surroundings.now() } = completion;
    const { sheet } = this;
    const set = this.findSet(setId);
    if (!sheet || !set || set.completedAt !== null) return this.completeStored(completion, at);

    const patch = { ...completed(set, completion, at), bodyweightKg: this.currentBodyweightKg };
    const isLatest = setsIn(sheet).every((other) => (other.completedAt ?? '') <= iso(at));
    const seconds = restSecondsFor(set.exerciseId, this.ledger.store.getState());
    const rest = { afterSetId: setId, startedAt: at, endsAt: at + seconds * 1000 };
    await Promise.all([
      this.patchSet(setId, patch),
      isLatest && this.setRest(seconds > 0 ? rest : null),
    ]);
    return 'completed';
  }

  override async untick(setId: string): Promise<void> {
    await Promise.all([super.untick(setId), this.skipRest(setId)]);
  }

  override async deleteSet(setId: string): Promise<void> {
    await Promise.all([super.deleteSet(setId), this.skipRest(setId)]);
  }

  override async removeExercise(exerciseId: string): Promise<void> {
    const sets = this.sheet ? setsIn(this.sheet) : [];
    const leaving = sets.filter((set) => set.exerciseId === exerciseId);
    await Promise.all([
      super.removeExercise(exerciseId),
      ...leaving.map(({ id }) => this.skipRest(id)),
    ]);
  }

  /** Lengthens or shortens the rest. One that has run over is lengthened from now. */
  async adjustRest(seconds: number): Promise<void> {
    const { rest } = this.store.getState();
    if (!rest) return;
    const from = seconds > 0 ? Math.max(rest.endsAt, this.ledger.surroundings.now()) : rest.endsAt;
    await this.setRestEnd(from + seconds * 1000);
  }

  /** With `afterSetId`, it applies only while the running rest is that set's. */
  async setRestEnd(endsAt: number, afterSetId?: string): Promise<void> {
    const rest = this.restAfter(afterSetId);
    if (rest) await this.setRest({ ...rest, endsAt: Math.max(endsAt, rest.startedAt) });
  }

  async skipRest(afterSetId?: string): Promise<void> {
    if (this.restAfter(afterSetId)) await this.setRest(null);
  }

  /** Works on any workout, open or finished. Says whether it still exists. */
  async setAvgHeartRate(workoutId: string, bpm: number): Promise<boolean> {
    const patch = checked('workout', { avgHeartRate: Math.round(bpm) });
    if (this.sheet?.workout.id !== workoutId) {
      return this.ledger.publish((edits) => edits.update('workout', workoutId, patch));
    }
    await this.editWorkout(patch);
    return true;
  }

  /** Gives planned sets the bodyweight just learnt, and done sets too if they had none. */
  async adoptBodyweight(): Promise<void> {
    const bodyweightKg = this.currentBodyweightKg;
    if (!this.sheet || bodyweightKg === null) return;
    const stale = setsIn(this.sheet).filter((set) =>
      set.completedAt === null ? set.bodyweightKg !== bodyweightKg : set.bodyweightKg === null,
    );
    await Promise.all(stale.map((set) => this.patchSet(set.id, { bodyweightKg })));
  }

  /** Gives the finished workout's id, or null if none was open. */
  async finish(): Promise<string | null> {
    const workout = this.sheet?.workout;
    if (!workout) return null;
    const endedAt = iso(Math.max(this.ledger.surroundings.now(), Date.parse(workout.startedAt)));
    await this.change({ sheet: null, rest: null }, (edits) =>
      edits.update('workout', workout.id, { endedAt }),
    );
    await this.ledger.refresh();
    return workout.id;
  }

  protected async load(sql: Sql): Promise<EditorState> {
    const workoutId = await readNote<string>(sql, OPEN_WORKOUT);
    const workout = workoutId === null ? null : await findWorkout(sql, workoutId);
    if (workout?.endedAt !== null) return { sheet: null, rest: null };
    return { sheet: await loadSheet(sql, workout.id), rest: await readNote<Rest>(sql, REST) };
  }

  protected save(job: (edits: Edits) => Promise<unknown>): Promise<unknown> {
    return this.ledger.write(job);
  }

  protected bodyweightFor(_sheet: Sheet): number | null {
    return this.currentBodyweightKg;
  }

  private restAfter(setId: string | undefined): Rest | null {
    const { rest } = this.store.getState();
    return setId === undefined || rest?.afterSetId === setId ? rest : null;
  }

  private setRest(rest: Rest | null): Promise<void> {
    return this.change({ rest }, (edits) => writeNote(edits.sql, REST, rest));
  }

  /** Asks the disk, since a tick that shows may not be stored yet, and may yet fail to be. */
  private async completeStored(completion: Completion, at: number): Promise<CompletionResult> {
    const result = await this.ledger.write<CompletionResult>(async (edits) => {
      const set = await findSet(edits.sql, completion.setId);
      if (!set) return 'gone';
      if (set.completedAt !== null) return 'already-done';
      await edits.update('set', set.id, completed(set, completion, at));
      return 'completed';
    });
    if (result === 'completed') await Promise.all([this.ledger.refresh(), this.reload()]);
    return result;
  }
}

function completed(set: SetEntry, completion: Completion, at: number): Partial<SetEntry> {
  const { weightKg = set.weightKg, reps = set.reps } = completion;
  if (reps === 0) throw missingReps();
  return checked('set', { weightKg, reps, completedAt: iso(at) });
}
