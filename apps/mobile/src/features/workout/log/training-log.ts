import type { Exercise } from '@vpr/shared/exercises';
import {
  DEFAULT_PREFERENCES,
  localDateOf,
  PREFERENCES_ID,
  type FieldsOf,
  type Preferences,
  type Workout,
} from '@vpr/shared/training';
import type { WorkoutSnapshot } from '@vpr/shared/workout-snapshot';
import { Database } from '@/db/database';
import { findWorkout } from '@/db/history';
import { readNote, writeNote } from '@/db/notes';
import type { SendSync } from '@/db/sync';
import type { Connection } from '@/platform/sqlite/types';
import { importWorkouts, type TrainingImport } from './bulk-import';
import { PastWorkout } from './editor';
import { checked, Ledger, type Lifter, type Surroundings } from './ledger';
import { OpenWorkout } from './open-workout';
import { snapshotOf } from './snapshot';
import { Syncer } from './syncer';

export interface LogOptions extends Surroundings {
  connection: Connection;
  send: SendSync;
  lifter: Lifter;
}

/**
 * One lifter's training on this device. It knows nothing of React or the platform.
 * Commands called with no `await` between them are stored in one transaction.
 */
export class TrainingLog {
  readonly active: OpenWorkout;
  readonly sync: Syncer;

  private constructor(
    readonly ledger: Ledger,
    send: SendSync,
  ) {
    this.active = new OpenWorkout(ledger);
    this.sync = new Syncer(ledger, send, () => this.reload());
  }

  static async open({ connection, send, lifter, now, newId }: LogOptions): Promise<TrainingLog> {
    const database = await Database.open(connection);
    const log = new TrainingLog(new Ledger(database, { now, newId }, lifter), send);
    await log.reload();
    return log;
  }

  close(): Promise<void> {
    return this.ledger.database.close();
  }

  snapshot(): WorkoutSnapshot | null {
    return snapshotOf(this.active.store.getState(), this.ledger.store.getState());
  }

  /** Calls back with the snapshot now, and again after each turn in which it changed. */
  watchSnapshot(listener: (snapshot: WorkoutSnapshot | null) => void): () => void {
    let last: string | undefined;
    let watching = true;
    const report = (): void => {
      const snapshot = this.snapshot();
      const spelling = JSON.stringify(snapshot);
      if (!watching || spelling === last) return;
      last = spelling;
      listener(snapshot);
    };
    const stops = [this.active.store, this.ledger.store].map((store) =>
      store.subscribe(() => queueMicrotask(report)),
    );
    report();
    return () => {
      watching = false;
      for (const stop of stops) stop();
    };
  }

  /** Null once deleted; `endedAt` is null while it is open. */
  findWorkout(workoutId: string): Promise<Workout | null> {
    return this.ledger.read((sql) => findWorkout(sql, workoutId));
  }

  async edit(workoutId: string): Promise<PastWorkout> {
    const editor = new PastWorkout(this.ledger, workoutId);
    await editor.reload();
    return editor;
  }

  async setLifter(lifter: Lifter): Promise<void> {
    this.ledger.store.setState({ lifter });
    await this.active.adoptBodyweight();
  }

  async setPreferences(wanted: Partial<Preferences>): Promise<void> {
    const patch = checked('preferences', wanted);
    await this.ledger.publish((edits) =>
      edits.update('preferences', PREFERENCES_ID, patch, DEFAULT_PREFERENCES),
    );
    await this.active.adoptBodyweight();
  }

  /** It applies from the current week on. */
  async setWeeklyGoal(sessions: number): Promise<void> {
    const today = localDateOf(this.ledger.surroundings.now());
    const goal = checked('goal', { sessions });
    await this.ledger.publish((edits) => edits.update('goal', today, goal, goal));
  }

  async setRestSeconds(exerciseId: string, seconds: number): Promise<void> {
    const rest = checked('rest', { seconds });
    await this.ledger.publish((edits) => edits.update('rest', exerciseId, rest, rest));
  }

  async createExercise(fields: FieldsOf<'exercise'>): Promise<Exercise> {
    const exercise = { id: this.ledger.surroundings.newId(), ...checked('exercise', fields) };
    await this.ledger.publish((edits) => edits.create('exercise', [exercise]));
    return exercise;
  }

  async importWorkouts(batch: TrainingImport): Promise<{ workouts: number; sets: number }> {
    const added = await importWorkouts(this.ledger, batch);
    await this.active.reload();
    return added;
  }

  /** JSON kept on this device only, for features that stand on the log. */
  readNote<T>(key: string): Promise<T | null> {
    return this.ledger.read((sql) => readNote<T>(sql, key));
  }

  writeNote(key: string, value: unknown): Promise<void> {
    return this.ledger.write((edits) => writeNote(edits.sql, key, value));
  }

  private async reload(): Promise<void> {
    await Promise.all([this.ledger.refresh(), this.active.reload()]);
  }
}
