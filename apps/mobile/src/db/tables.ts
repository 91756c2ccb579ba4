import type { MuscleGroup } from '@vpr/shared/exercises';
import type { RowKind, WeekStart } from '@vpr/shared/training';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The columns of every table that syncs. The rest are named after the kind's `ROW_FIELDS`. */
const synced = {
  id: text().primaryKey(),
  writtenAt: integer().notNull(),
  editedAt: text({ mode: 'json' }).$type<Record<string, number>>().notNull(),
};

export const workouts = sqliteTable(
  'workouts',
  {
    ...synced,
    name: text(),
    startedAt: text().notNull(),
    localDate: text().notNull(),
    endedAt: text(),
    templateId: text(),
    avgHeartRate: integer(),
  },
  (table) => [index('workouts_by_start').on(table.startedAt, table.id)],
);

/** No foreign key: a sync can bring a set before its workout. */
export const sets = sqliteTable(
  'sets',
  {
    ...synced,
    workoutId: text().notNull(),
    exerciseId: text().notNull(),
    exerciseOrder: integer().notNull(),
    setOrder: integer().notNull(),
    weightKg: real().notNull(),
    reps: integer().notNull(),
    rpe: real(),
    warmUp: integer({ mode: 'boolean' }).notNull(),
    bodyweightKg: real(),
    completedAt: text(),
    /** `strengthOf` and `ratioOf`, kept so that SQL can find bests. Null unless the set counts. */
    strength: real(),
    ratio: real(),
  },
  (table) => [
    index('sets_by_workout').on(table.workoutId, table.exerciseId, table.strength),
    index('sets_by_exercise').on(table.exerciseId, table.workoutId, table.strength, table.ratio),
  ],
);

export const exercises = sqliteTable('exercises', {
  ...synced,
  name: text().notNull(),
  muscleGroups: text({ mode: 'json' }).$type<MuscleGroup[]>().notNull(),
});

export const goals = sqliteTable('goals', { ...synced, sessions: integer().notNull() });

export const rests = sqliteTable('rests', { ...synced, seconds: integer().notNull() });

export const preferences = sqliteTable('preferences', {
  ...synced,
  weekStart: text().$type<WeekStart>().notNull(),
  bodyweightKg: real(),
});

export const SYNCED_TABLES = {
  workout: workouts,
  set: sets,
  exercise: exercises,
  goal: goals,
  rest: rests,
  preferences,
} satisfies Record<RowKind, unknown>;

/** Rows that the server has yet to see. An entry whose row is gone is a deletion. */
export const outbox = sqliteTable(
  'outbox',
  {
    kind: text().$type<RowKind>().notNull(),
    id: text().notNull(),
    /** Rises with each edit, so that one made while a sync is under way is not marked as sent. */
    revision: integer().notNull().default(0),
    /** Why the server would not take it. Such an entry waits for an edit or a retry. */
    refusal: text(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

/** What never leaves this device: the open workout, its rest, the sync cursor. */
export const notes = sqliteTable('notes', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
