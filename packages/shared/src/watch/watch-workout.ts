import { PR_LABEL_NAMES, TRAINING_LIMITS } from '../training';
import { fromKg, toKg, type Unit } from '../weights';
import { nextSet, type SnapshotSet, type WorkoutSnapshot } from '../workout-snapshot';
import type { PlannedSet, SetDone, WatchWorkout } from './wire';

/** Keeps a snapshot well under the 64 KB that one WatchConnectivity message carries. */
const LONGEST_PLAN = 80;

const CROWN_STEP: Record<Unit, number> = { kg: 0.5, lb: 2.5 };

/** The open workout as the watch needs it: in the lifter's unit, with its labels in words. */
export function toWatchWorkout(snapshot: WorkoutSnapshot): WatchWorkout {
  const { workoutId, startedAt, unit, sets, rest } = snapshot;
  const done = sets.filter((set) => set.completedAt !== null);
  const latest = Math.max(...done.map((set) => set.completedAt ?? 0));
  const label = done.findLast((set) => set.completedAt === latest)?.label ?? 'none';
  const next = nextSet(snapshot);
  const from = next ? sets.indexOf(next) : 0;

  return {
    id: workoutId,
    startedAt,
    setsDone: done.length,
    setsTotal: sets.length,
    plan: [...sets.slice(from), ...sets.slice(0, from)]
      .filter((set) => set.completedAt === null)
      .slice(0, LONGEST_PLAN)
      .map((set) => toPlannedSet(set, unit)),
    rest: rest ?? undefined,
    label: label === 'none' ? undefined : PR_LABEL_NAMES[label],
    crown: {
      weightStep: CROWN_STEP[unit],
      maxWeight: Math.floor(fromKg(TRAINING_LIMITS.weightKg, unit)),
      maxReps: TRAINING_LIMITS.reps,
    },
  };
}

function toPlannedSet(set: SnapshotSet, unit: Unit): PlannedSet {
  return {
    id: set.id,
    exercise: set.exerciseName,
    position: `${set.warmUp ? 'Warm-up set' : 'Set'} ${set.number} of ${set.outOf}`,
    unit,
    weight: fromKg(set.weightKg, unit),
    reps: set.reps,
    restSeconds: set.restSeconds,
  };
}

interface Figures {
  weightKg: number;
  reps: number;
}

/** What a tap logs: the crown's corrections, and otherwise the set as the phone now has it. */
export function figuresLifted(tap: SetDone, onPhone: Figures): Figures {
  const { correctedWeight: weight, correctedReps } = tap;
  const weightKg = weight ? toKg(weight.value, weight.unit) : onPhone.weightKg;
  const reps = correctedReps ?? (onPhone.reps || tap.reps);
  return {
    weightKg: Math.min(weightKg, TRAINING_LIMITS.weightKg),
    reps: Math.min(Math.max(reps, 1), TRAINING_LIMITS.reps),
  };
}
