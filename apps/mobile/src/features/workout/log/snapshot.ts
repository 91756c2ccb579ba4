import { exerciseById } from '@vpr/shared/exercises';
import { DEFAULT_REST_SECONDS } from '@vpr/shared/training';
import type { SnapshotSet, WorkoutSnapshot } from '@vpr/shared/workout-snapshot';
import type { EditorState } from './editor';
import type { LedgerState } from './ledger';
import { labelsOf, titleOf, type Block } from './sheet';

export function restSecondsFor(exerciseId: string, { restSeconds }: LedgerState): number {
  return restSeconds.get(exerciseId) ?? DEFAULT_REST_SECONDS;
}

export function snapshotOf(
  { sheet, rest }: EditorState,
  settings: LedgerState,
): WorkoutSnapshot | null {
  if (!sheet) return null;
  return {
    workoutId: sheet.workout.id,
    name: titleOf(sheet.workout),
    startedAt: Date.parse(sheet.workout.startedAt),
    unit: settings.lifter.unit,
    sets: sheet.blocks.flatMap((block) => snapshotSets(block, settings)),
    rest,
  };
}

function snapshotSets(block: Block, settings: LedgerState): SnapshotSet[] {
  const { exerciseId, sets } = block;
  const labels = labelsOf(block);
  return sets.map(({ id, weightKg, reps, warmUp, completedAt }, index) => ({
    id,
    exerciseId,
    exerciseName: exerciseById(exerciseId, settings.ownExercises).name,
    number: index + 1,
    outOf: sets.length,
    weightKg,
    reps,
    warmUp,
    restSeconds: restSecondsFor(exerciseId, settings),
    completedAt: completedAt === null ? null : Date.parse(completedAt),
    label: labels[index] ?? 'none',
  }));
}
