import { z } from 'zod';
import { visibleText } from '../core';
import { MUSCLE_GROUPS } from '../exercises/muscles';
import { WEEK_STARTS } from './calendar';

export const TRAINING_LIMITS = {
  weightKg: 1000,
  reps: 500,
  rpe: { min: 1, max: 10, step: 0.5 },
  bodyweightKg: { min: 20, max: 400 },
  heartRate: { min: 20, max: 300 },
  weeklyGoal: { min: 1, max: 7 },
  restSeconds: 3600,
  nameLength: 80,
} as const;

export const DEFAULT_REST_SECONDS = 120;

/** The id of the one `preferences` row. */
export const PREFERENCES_ID = 'own';

const LIMIT = TRAINING_LIMITS;

function between(range: { min: number; max: number }, message: string): z.ZodNumber {
  return z.number(message).min(range.min, message).max(range.max, message);
}

export const rowIdSchema = z.string().regex(/^[\w-]{1,64}$/, 'That is not a valid id.');

/** Stored in one spelling, so that times sort and compare as text. */
const instant = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());
const order = z.int32().nonnegative();

export const weightKgSchema = between(
  { min: 0, max: LIMIT.weightKg },
  `A set weighs between 0 and ${LIMIT.weightKg} kg.`,
);

const REPS_RULE = `Reps are a whole number, up to ${LIMIT.reps}.`;
export const repsSchema = between({ min: 0, max: LIMIT.reps }, REPS_RULE).int(REPS_RULE);

const RPE_RULE = `RPE runs from ${LIMIT.rpe.min} to ${LIMIT.rpe.max}, in halves.`;
export const rpeSchema = between(LIMIT.rpe, RPE_RULE).multipleOf(LIMIT.rpe.step, RPE_RULE);

export const bodyweightKgSchema = between(
  LIMIT.bodyweightKg,
  `Bodyweight is between ${LIMIT.bodyweightKg.min} and ${LIMIT.bodyweightKg.max} kg.`,
);

export const trainingNameSchema = visibleText({ label: 'A name', max: LIMIT.nameLength });

/**
 * Every kind of row that syncs, with its fields. Merging, the wire and the server follow from
 * this table; a new kind needs only an entry here and a table on the device.
 */
export const ROW_FIELDS = {
  workout: z.object({
    name: trainingNameSchema.nullable(),
    startedAt: instant,
    /** The date where the lifter stood when it began. */
    localDate: z.iso.date(),
    endedAt: instant.nullable(),
    templateId: rowIdSchema.nullable(),
    avgHeartRate: between(LIMIT.heartRate, 'That is not a possible heart rate.').int().nullable(),
  }),
  set: z.object({
    workoutId: rowIdSchema,
    exerciseId: rowIdSchema,
    /** Where its exercise stands in the workout, and where it stands in the exercise. */
    exerciseOrder: order,
    setOrder: order,
    weightKg: weightKgSchema,
    /** 0 in a planned set whose reps are not entered yet. */
    reps: repsSchema,
    rpe: rpeSchema.nullable(),
    warmUp: z.boolean(),
    bodyweightKg: bodyweightKgSchema.nullable(),
    /** Null while the set is only planned. */
    completedAt: instant.nullable(),
  }),
  /** One of the lifter's own exercises. It mainly trains the first of its muscle groups. */
  exercise: z.object({
    name: trainingNameSchema,
    muscleGroups: z.array(z.enum(MUSCLE_GROUPS)).max(MUSCLE_GROUPS.length),
  }),
  /** Its id is the local date on which it was set. */
  goal: z.object({
    sessions: between(LIMIT.weeklyGoal, 'A weekly goal is 1 to 7 sessions.').int(),
  }),
  /** Its id is the exercise's. */
  rest: z.object({
    seconds: between({ min: 0, max: LIMIT.restSeconds }, 'A rest lasts an hour at most.').int(),
  }),
  preferences: z.object({
    weekStart: z.enum(WEEK_STARTS),
    /** What the lifter entered, used until a weigh-in is verified. */
    bodyweightKg: bodyweightKgSchema.nullable(),
  }),
} as const;

export type RowKind = keyof typeof ROW_FIELDS;
export const ROW_KINDS = Object.keys(ROW_FIELDS) as RowKind[];

export type FieldsOf<Kind extends RowKind> = z.output<(typeof ROW_FIELDS)[Kind]>;
export type RowOf<Kind extends RowKind> = FieldsOf<Kind> & { id: string };

export type Workout = RowOf<'workout'>;
export type SetEntry = RowOf<'set'>;
export type Preferences = FieldsOf<'preferences'>;

export const DEFAULT_PREFERENCES: Preferences = { weekStart: 'monday', bodyweightKg: null };

/** The order of sets within a workout. The id settles a place that two devices both took. */
export function compareSets(a: SetEntry, b: SetEntry): number {
  return a.exerciseOrder - b.exerciseOrder || a.setOrder - b.setOrder || (a.id < b.id ? -1 : 1);
}
