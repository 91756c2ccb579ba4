import { exerciseById, MUSCLE_GROUPS, muscleName, type Exercise } from '@vpr/shared/exercises';

export type SubjectKind = 'exercise' | 'muscle';

/** Something that has a trend, and the exercises whose sets make it. */
export interface Subject {
  value: string;
  label: string;
  exerciseIds: string[];
}

/** What the lifter has trained, most trained exercise first. */
export function subjectsOf(
  kind: SubjectKind,
  uses: ReadonlyMap<string, number>,
  own: readonly Exercise[],
): Subject[] {
  const trained = [...uses].sort((a, b) => b[1] - a[1]).map(([id]) => exerciseById(id, own));
  if (kind === 'exercise') {
    return trained.map(({ id, name }) => ({ value: id, label: name, exerciseIds: [id] }));
  }
  return MUSCLE_GROUPS.map((group) => ({
    value: group,
    label: muscleName(group),
    exerciseIds: trained
      .filter(({ muscleGroups }) => muscleGroups[0] === group)
      .map(({ id }) => id),
  })).filter(({ exerciseIds }) => exerciseIds.length > 0);
}
