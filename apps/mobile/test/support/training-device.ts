import { randomUUID } from 'node:crypto';
import { TrainingLog, type LogOptions } from '@/features/workout/log/training-log';
import { MemoryDisk } from './memory-disk';

/** Opens the real training log on `disk`, offline unless given `send`. */
export function openLog(
  options: Partial<LogOptions> = {},
  disk = new MemoryDisk(),
): Promise<TrainingLog> {
  return TrainingLog.open({
    connection: disk.connect(),
    now: Date.now,
    newId: randomUUID,
    send: () => Promise.reject(new Error('Offline')),
    lifter: { unit: 'kg', verifiedBodyweightKg: null },
    ...options,
  });
}

export const planned = (log: TrainingLog) => log.snapshot()?.sets ?? [];

/** Logs `[weightKg, reps]` pairs in the open workout, and gives their ids. */
export async function logSets(log: TrainingLog, exerciseId: string, sets: number[][]) {
  await log.active.addExercises([exerciseId]);
  const free = () => planned(log).find((set) => set.exerciseId === exerciseId && !set.completedAt);
  const ids: string[] = [];
  for (const [weightKg, reps] of sets) {
    if (!free()) await log.active.addSet(exerciseId);
    ids.push(free()!.id);
    await log.active.completeSet({ setId: free()!.id, weightKg, reps });
  }
  return ids;
}

export async function logWorkout(log: TrainingLog, exerciseId: string, sets: number[][]) {
  const id = await log.active.start();
  const setIds = await logSets(log, exerciseId, sets);
  await log.active.finish();
  return { id, setIds };
}
