import type { PrLabel } from '../training';
import type { Unit } from '../weights';

export interface SnapshotSet {
  id: string;
  exerciseId: string;
  exerciseName: string;
  /** "Set `number` of `outOf`" within its exercise, warm-ups included. */
  number: number;
  outOf: number;
  /** 0 for an unweighted set. */
  weightKg: number;
  /** 0 until the lifter has entered them. Such a set cannot be completed as it stands. */
  reps: number;
  warmUp: boolean;
  /** The rest that completing this set starts; 0 for none. */
  restSeconds: number;
  completedAt: number | null;
  /** Earned if the set is done; else what it would earn, were it and the sets above done as planned. */
  label: PrLabel;
}

export interface Rest {
  /** The set whose completion started this rest. */
  afterSetId: string;
  startedAt: number;
  /** In the past once the rest has run over. */
  endsAt: number;
}

/**
 * The open workout as the lock screen and the watch see it. Times are milliseconds since the
 * epoch, so a reader runs its own clocks and needs no update while only time passes.
 */
export interface WorkoutSnapshot {
  workoutId: string;
  name: string;
  startedAt: number;
  unit: Unit;
  /** Done and planned sets, in the order shown on the phone. */
  sets: SnapshotSet[];
  rest: Rest | null;
}

/** The first planned set below the one done last, or else the first that was passed over. */
export function nextSet({ sets }: Pick<WorkoutSnapshot, 'sets'>): SnapshotSet | null {
  const latest = Math.max(...sets.map((set) => set.completedAt ?? -Infinity));
  const lastDone = sets.findLastIndex((set) => set.completedAt === latest);
  const planned = (set: SnapshotSet): boolean => set.completedAt === null;
  return sets.slice(lastDone + 1).find(planned) ?? sets.find(planned) ?? null;
}
