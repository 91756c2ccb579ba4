import {
  compareSets,
  labelSets,
  type PrLabel,
  type SetEntry,
  type Workout,
} from '@vpr/shared/training';
import type { Sql } from '@/db/database';
import { findWorkout, NO_PAST, pastsBefore, setsOf, type ExercisePast } from '@/db/history';

/** One exercise of a workout. It carries its own past, so labelling it never reads the database. */
export interface Block {
  exerciseId: string;
  sets: readonly SetEntry[];
  past: ExercisePast;
}

/** A workout held in memory. An edit replaces only the block that it touches. */
export interface Sheet {
  workout: Workout;
  blocks: readonly Block[];
}

export function labelsOf({ sets, past }: Block): PrLabel[] {
  return labelSets(sets, past);
}

export function setsIn(sheet: Sheet): SetEntry[] {
  return sheet.blocks.flatMap((block) => block.sets);
}

export function blocksOf(
  sets: readonly SetEntry[],
  pasts: ReadonlyMap<string, ExercisePast>,
): Block[] {
  const ordered = [...sets].sort(compareSets);
  return exerciseIdsIn(ordered).map((exerciseId) => ({
    exerciseId,
    sets: ordered.filter((set) => set.exerciseId === exerciseId),
    past: pasts.get(exerciseId) ?? NO_PAST,
  }));
}

export function exerciseIdsIn(sets: readonly { exerciseId: string }[]): string[] {
  return [...new Set(sets.map((set) => set.exerciseId))];
}

/** A finished workout keeps its unticked sets out of sight, in case the watch still reports one. */
export async function loadSheet(sql: Sql, workoutId: string): Promise<Sheet | null> {
  const workout = await findWorkout(sql, workoutId);
  if (!workout) return null;
  const sets = (await setsOf(sql, [workoutId])).filter(
    (set) => workout.endedAt === null || set.completedAt !== null,
  );
  return { workout, blocks: blocksOf(sets, await pastsBefore(sql, workout, exerciseIdsIn(sets))) };
}

/** Rewrites the blocks that `applies` picks. A block left with no sets goes. */
export function withSets(
  sheet: Sheet,
  applies: (block: Block) => boolean,
  rewrite: (sets: readonly SetEntry[]) => SetEntry[],
): Sheet {
  const blocks = sheet.blocks
    .map((block) => (applies(block) ? { ...block, sets: rewrite(block.sets) } : block))
    .filter((block) => block.sets.length > 0);
  return { ...sheet, blocks };
}

/** The set that held the same place last session. Warm-ups and working sets are matched apart. */
export function previousOf({ sets, past }: Block, index: number): SetEntry | undefined {
  const alike = (set: SetEntry): boolean => set.warmUp === sets[index]?.warmUp;
  return past.lastSets.filter(alike)[sets.slice(0, index).filter(alike).length];
}

/** A workout that has no name of its own is named for the time of day. */
export function titleOf({ name, startedAt }: Pick<Workout, 'name' | 'startedAt'>): string {
  if (name) return name;
  const hour = new Date(startedAt).getHours();
  if (hour < 4 || hour >= 22) return 'Night workout';
  if (hour < 12) return 'Morning workout';
  return hour < 17 ? 'Afternoon workout' : 'Evening workout';
}
