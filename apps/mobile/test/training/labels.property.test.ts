import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readRows } from '@/db/versions';
import { historyPage } from '@/features/workout/log/review';
import { labelsOf, loadSheet } from '@/features/workout/log/sheet';
import { logSets, openLog } from '../support/training-device';

/** The rules as written, on whole numbers, looking at all of history for every set. */
function referenceLabels(workouts, allSets) {
  const start = (set) => workouts.findIndex(({ id }) => id === set.workoutId);
  const work = allSets
    .filter((set) => set.completedAt && !set.warmUp)
    .sort((a, b) => start(a) - start(b) || a.setOrder - b.setOrder);
  const max = (set) => set.weightKg * (30 + set.reps);

  function labelOf(set, index) {
    const earlier = work.slice(0, index).filter((other) => other.exerciseId === set.exerciseId);
    const weighed = earlier.filter((other) => other.bodyweightKg);
    const absolute = earlier.length > 0 && earlier.every((other) => max(set) > max(other));
    const relative =
      set.bodyweightKg &&
      weighed.length > 0 &&
      weighed.every((other) => max(set) * other.bodyweightKg > max(other) * set.bodyweightKg);
    if (absolute && relative) return 'best_ever';
    if (absolute) return 'absolute_pr';
    if (relative) return 'p4p_pr';

    const lastId = earlier.findLast((other) => other.workoutId !== set.workoutId)?.workoutId;
    const last = earlier.filter((other) => other.workoutId === lastId);
    const heavier = last.length > 0 && last.every((other) => set.weightKg > other.weightKg);
    const improves = last.some((other) => set.weightKg >= other.weightKg && set.reps >= other.reps);
    const matched = last.some((other) => other.weightKg >= set.weightKg && other.reps >= set.reps);
    return heavier || (improves && !matched) ? 'beat_last' : 'none';
  }

  const earned = new Map(work.map((set, index) => [set.id, labelOf(set, index)]));
  return new Map(
    allSets.filter((set) => set.completedAt).map(({ id }) => [id, earned.get(id) ?? 'none']),
  );
}

const labelsIn = (sheets) =>
  new Map(
    sheets
      .flatMap((sheet) => sheet.blocks)
      .flatMap((block) => labelsOf(block).map((label, index) => [block.sets[index].id, label])),
  );

const weight = fc.constantFrom(0, 40, 50, 60, 80, 100);
const reps = fc.constantFrom(1, 2, 5, 6, 10);
const logged = fc.record({
  day: fc.nat(12),
  bodyweightKg: fc.constantFrom(null, 64, 80, 96),
  sets: fc.array(fc.tuple(fc.constantFrom('squat', 'dip'), weight, reps), { maxLength: 5 }),
});
const correction = fc.record({
  target: fc.nat(),
  change: fc.oneof(
    fc.record({ weightKg: weight, reps, warmUp: fc.boolean() }, { requiredKeys: [] }),
    fc.constantFrom('deleteSet', 'untick', 'discard'),
  ),
});

test('after any edits, in any order of arrival, labels equal a brute-force reference', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(logged, correction), { minLength: 8 }), async (steps) => {
      let time = 0;
      let ids = 0;
      const log = await openLog({ now: () => time, newId: () => `id${(++ids * 7919) % 10_007}` });
      const read = (job) => log.ledger.read(job);

      for (const step of steps) {
        if ('sets' in step) {
          time = Date.UTC(2030, 0, 1 + step.day);
          await log.setLifter({ unit: 'kg', verifiedBodyweightKg: step.bodyweightKg });
          await log.active.start();
          for (const [exerciseId, ...set] of step.sets) await logSets(log, exerciseId, [set]);
          await log.active.finish();
          continue;
        }
        const sets = await read((sql) => readRows(sql, 'set'));
        const set = sets[step.target % sets.length];
        if (!set) continue;
        const editor = await log.edit(set.workoutId);
        if (typeof step.change === 'string') await editor[step.change](set.id);
        else await editor.editSet(set.id, step.change);
      }

      const key = ({ startedAt, id }) => startedAt + id;
      const workouts = await read((sql) => readRows(sql, 'workout'));
      workouts.sort((a, b) => (key(a) < key(b) ? -1 : 1));
      const expected = referenceLabels(workouts, await read((sql) => readRows(sql, 'set')));

      const one = await Promise.all(workouts.map(({ id }) => read((sql) => loadSheet(sql, id))));
      const paged = [];
      while (paged.length < workouts.length) {
        paged.push(...(await read((sql) => historyPage(sql, 3, paged.at(-1)?.workout))));
      }
      expect(labelsIn(one)).toEqual(expected);
      expect(labelsIn(paged)).toEqual(expected);
      for (const label of expected.values()) seen.add(label);
    }),
    { seed: 6, numRuns: 30 },
  );
  expect(seen.size).toBe(5);
});
