import { baselineAfter, counts, isRecord, type PrLabel, type SetEntry } from '@vpr/shared/training';
import type { Sql } from '@/db/database';
import { finishedWorkouts, pastsBefore, setsOf, type Moment } from '@/db/history';
import { blocksOf, exerciseIdsIn, labelsOf, setsIn, type Sheet } from './sheet';

export interface Review {
  seconds: number;
  sets: number;
  reps: number;
  volumeKg: number;
  records: { set: SetEntry; label: PrLabel }[];
}

/** A workout's totals and records. Warm-ups and unticked sets count toward none. */
export function reviewOf(sheet: Sheet): Review {
  const { startedAt, endedAt } = sheet.workout;
  const work = setsIn(sheet).filter(counts);
  return {
    seconds: (Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / 1000,
    sets: work.length,
    reps: work.reduce((sum, set) => sum + set.reps, 0),
    volumeKg: work.reduce((sum, set) => sum + set.weightKg * set.reps, 0),
    records: sheet.blocks.flatMap((block) => {
      const labels = labelsOf(block);
      return block.sets
        .map((set, index) => ({ set, label: labels[index] ?? 'none' }))
        .filter(({ set, label }) => counts(set) && isRecord(label));
    }),
  };
}

/** A page of history, newest first. The past is read once, then carried forward through the page. */
export async function historyPage(sql: Sql, size: number, after?: Moment): Promise<Sheet[]> {
  const oldestFirst = (await finishedWorkouts(sql, size, after)).reverse();
  if (!oldestFirst[0]) return [];
  const ids = oldestFirst.map(({ id }) => id);
  const done = (await setsOf(sql, ids)).filter((set) => set.completedAt !== null);
  const pasts = await pastsBefore(sql, oldestFirst[0], exerciseIdsIn(done));

  const sheets: Sheet[] = [];
  for (const workout of oldestFirst) {
    const own = done.filter((set) => set.workoutId === workout.id);
    const blocks = blocksOf(own, pasts);
    for (const { exerciseId, sets, past } of blocks) {
      if (sets.some(counts))
        pasts.set(exerciseId, { ...baselineAfter(sets, past), lastSets: sets });
    }
    sheets.unshift({ workout, blocks });
  }
  return sheets;
}
