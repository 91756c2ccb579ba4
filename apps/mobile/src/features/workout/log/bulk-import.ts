import type { MuscleGroup } from '@vpr/shared/exercises';
import type { SetEntry, Workout } from '@vpr/shared/training';
import { workoutStarts } from '@/db/history';
import { checked, type Ledger } from './ledger';
import { exerciseIdsIn } from './sheet';

export type ImportedSet = Pick<
  SetEntry,
  'exerciseId' | 'weightKg' | 'reps' | 'rpe' | 'warmUp' | 'bodyweightKg'
>;

export interface ImportedWorkout
  extends
    Pick<Workout, 'name' | 'startedAt' | 'localDate'>,
    Partial<Pick<Workout, 'avgHeartRate'>> {
  endedAt: string;
  sets: readonly ImportedSet[];
}

export interface TrainingImport {
  workouts: readonly ImportedWorkout[];
  /** The lifter's own exercises that the sets name and the log lacks. */
  exercises?: readonly { id: string; name: string; muscleGroups: MuscleGroup[] }[];
}

/** Stores all or nothing. A workout that starts when a logged one does is taken to be that one. */
export async function importWorkouts(
  ledger: Ledger,
  { workouts, exercises = [] }: TrainingImport,
): Promise<{ workouts: number; sets: number }> {
  const { newId } = ledger.surroundings;
  const own = exercises.map((exercise) => checked('exercise', exercise));
  const candidates = workouts.map((workout) => rowsOf(workout, newId));

  return ledger.publish(async (edits) => {
    const known = await workoutStarts(edits.sql);
    const fresh = candidates.filter(({ workout }) => !known.has(workout.startedAt));
    const sets = fresh.flatMap((rows) => rows.sets);
    const used = new Set(exerciseIdsIn(sets));
    await edits.create(
      'exercise',
      own.filter(({ id }) => used.has(id)),
    );
    await edits.create(
      'workout',
      fresh.map((rows) => rows.workout),
    );
    await edits.create('set', sets);
    return { workouts: fresh.length, sets: sets.length };
  });
}

function rowsOf(
  { sets, avgHeartRate = null, ...fields }: ImportedWorkout,
  newId: () => string,
): { workout: Workout; sets: SetEntry[] } {
  const workout = checked('workout', { ...fields, id: newId(), templateId: null, avgHeartRate });
  const exerciseIds = exerciseIdsIn(sets);
  return {
    workout,
    sets: sets.map((set, setOrder) => ({
      ...checked('set', set),
      id: newId(),
      workoutId: workout.id,
      exerciseOrder: exerciseIds.indexOf(set.exerciseId),
      setOrder,
      completedAt: workout.endedAt,
    })),
  };
}
