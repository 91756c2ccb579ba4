import { ENTRIES, type Equipment } from './entries';
import { MUSCLE_GROUPS, type MuscleGroup } from './muscles';

export type { Equipment };

export interface Exercise {
  id: string;
  name: string;
  /** It mainly trains the first. An imported exercise may have none. */
  muscleGroups: readonly MuscleGroup[];
  /** Only the catalogue's exercises have these two. */
  equipment?: Equipment;
  aliases?: readonly string[];
}

export const CATALOGUE: readonly Exercise[] = MUSCLE_GROUPS.flatMap((main) =>
  ENTRIES[main].map(([id, name, equipment, others, ...aliases]) => ({
    id,
    name,
    muscleGroups: [main, ...others],
    equipment,
    aliases,
  })),
);

/** What a lifter with no habits yet is offered first. */
export const STAPLE_IDS: readonly string[] = [
  'squat',
  'bench-press',
  'deadlift',
  'overhead-press',
  'barbell-row',
  'romanian-deadlift',
  'pull-up',
];

const BY_ID = new Map(CATALOGUE.map((exercise) => [exercise.id, exercise]));

/** A set can arrive before the lifter's own exercise does, so every id has an answer. */
export function exerciseById(id: string, own: readonly Exercise[]): Exercise {
  return (
    BY_ID.get(id) ??
    own.find((exercise) => exercise.id === id) ?? { id, name: 'Unknown exercise', muscleGroups: [] }
  );
}
