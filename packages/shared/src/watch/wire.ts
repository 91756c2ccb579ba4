import { z } from 'zod';
import { unitSchema } from '../weights';
import { WATCH_RULES } from './rules';

// Every time is in milliseconds since the epoch on the phone's clock, but for `askedAt`.
// An absent value is left out, never null, which is how Swift's coder writes it.
const whole = z.int().nonnegative();
const id = z.string().min(1);
const version = z.literal(WATCH_RULES.version);
const weight = z.number().nonnegative();
const bpm = z.int().min(WATCH_RULES.lowestBpm).max(WATCH_RULES.highestBpm);

const plannedSetSchema = z.object({
  id,
  exercise: z.string(),
  position: z.string(),
  unit: unitSchema,
  /** In `unit`. */
  weight,
  reps: whole,
  restSeconds: whole,
});

const watchWorkoutSchema = z.object({
  id,
  startedAt: whole,
  setsDone: whole,
  setsTotal: whole,
  /** The sets still to do, in the order that the watch offers them. */
  plan: z.array(plannedSetSchema),
  rest: z.object({ afterSetId: id, startedAt: whole, endsAt: whole }).optional(),
  /** The PR label of the last set done, in words. */
  label: z.string().optional(),
  crown: z.object({ weightStep: weight, maxWeight: weight, maxReps: whole }),
});

const endedWorkoutSchema = z.object({
  id,
  outcome: z.enum(['finished', 'discarded']),
  endedAt: whole,
  setsDone: whole,
});

/** Phone to watch. The highest number wins. */
export const snapshotMessageSchema = z.object({
  version,
  number: whole,
  sentAt: whole,
  /** Copied from the report that this answers. */
  askedAt: whole.optional(),
  /** For each watch, the id up to which the phone has stored its events. */
  stored: z.record(id, whole),
  workout: watchWorkoutSchema.optional(),
  ended: endedWorkoutSchema.optional(),
});

const setDoneSchema = z.object({
  setId: id,
  /** As the watch showed them, in case they have since been cleared on the phone. */
  reps: whole,
  /** What the lifter changed with the crown. */
  correctedWeight: z.object({ value: weight, unit: unitSchema }).optional(),
  correctedReps: whole.optional(),
});

const eventBase = z.object({ eventId: whole, workoutId: id, at: whole });

const watchEventSchema = z.union([
  eventBase.extend({ setDone: setDoneSchema }),
  // No `endsAt` means that the rest was skipped.
  eventBase.extend({ rest: z.object({ afterSetId: id, endsAt: whole.optional() }) }),
  eventBase.extend({ average: bpm }),
]);

const pulseSchema = z.object({ bpm, at: whole });

/** Watch to phone. */
export const reportSchema = z.object({
  version,
  watchId: id,
  /** The number of the newest snapshot that the watch holds. */
  seen: whole,
  /** The watch's own clock, when it wants to compare clocks. */
  askedAt: whole.optional(),
  /** Unconfirmed events, from the oldest on. */
  events: z.array(watchEventSchema).max(WATCH_RULES.eventsPerReport),
  pulse: pulseSchema.optional(),
});

export type PlannedSet = z.infer<typeof plannedSetSchema>;
export type WatchWorkout = z.infer<typeof watchWorkoutSchema>;
export type EndedWorkout = z.infer<typeof endedWorkoutSchema>;
export type SnapshotMessage = z.infer<typeof snapshotMessageSchema>;
export type SetDone = z.infer<typeof setDoneSchema>;
export type WatchEvent = z.infer<typeof watchEventSchema>;
export type Pulse = z.infer<typeof pulseSchema>;
export type Report = z.infer<typeof reportSchema>;

/** Null for anything that this version cannot read. */
export function readMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
