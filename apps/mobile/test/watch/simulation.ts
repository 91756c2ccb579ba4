import { toWatchWorkout } from '@vpr/shared/watch';
import { expect } from 'vitest';
import { setsOf } from '@/db/history';
import { Gym } from './gym';
import { seeded } from './radio';
import type { Watch } from './watches';

/** A seed is this many workouts on one phone and watch, so that stragglers cross between them. */
export const WORKOUTS_PER_SEED = 5;

const EXERCISES = ['squat', 'bench-press', 'deadlift'];
const STEPS_PER_WORKOUT = 30;

export type Tally = Record<string, number>;

/** Plays one seed, and throws unless no set is lost or doubled and both sides end up agreeing. */
export async function simulate(
  seed: number,
  { watch, maxSkewMs, tally }: { watch: Watch; maxSkewMs: number; tally: Tally },
) {
  const gym = new Gym(watch, seeded(seed), (what) => (tally[what] = (tally[what] ?? 0) + 1));
  gym.skewMs = gym.random.between(-maxSkewMs, maxSkewMs);
  await gym.startWatch('reinstall');
  await gym.startPhone();

  const workoutIds: string[] = [];
  for (let number = 1; number <= WORKOUTS_PER_SEED; number++) {
    const workoutId = await startWorkout(gym);
    workoutIds.push(workoutId);
    for (let step = 0; step < STEPS_PER_WORKOUT; step++) {
      await gym.random.pick(MOVES)(gym);
      await gym.pass(gym.random.pick([300, 2_000, 6_000, 20_000, 90_000]));
      await gym.press({
        heartRate: { bpm: gym.random.between(90, 170), at: gym.now + gym.skewMs },
      });
    }

    if (gym.random.chance(0.4)) await expectSameOpenWorkout(gym);
    await endWorkout(gym, workoutId);
    if (number === WORKOUTS_PER_SEED || gym.random.chance(0.5)) {
      await expectSameEnd(gym, workoutId);
      await expectEverySet(gym, workoutIds);
      if (gym.random.chance(0.1)) await gym.startWatch('reinstall');
    }
    gym.count('workouts');
  }
}

async function startWorkout(gym: Gym) {
  const { log, random } = gym;
  const exerciseIds = EXERCISES.slice(0, random.between(1, 3));
  const workoutId = await log.active.start({ exerciseIds });
  for (const exerciseId of exerciseIds) {
    await log.setRestSeconds(exerciseId, random.pick([0, 90, 180]));
    const planned = () => setsNow(gym).filter((set) => set.exerciseId === exerciseId);
    await log.active.editSet(planned()[0].id, { weightKg: random.between(8, 80) * 2.5, reps: 5 });
    while (planned().length < 4) await log.active.addSet(exerciseId);
  }
  notePlannedSets(gym);
  await gym.pass(1_000);
  return workoutId;
}

async function endWorkout(gym: Gym, workoutId: string) {
  const { log, random, expected } = gym;
  if (random.chance(0.85)) {
    if (expected.tapsUnderWay.length > 0) gym.count('finishes ahead of a tap');
    await log.active.finish();
  } else {
    await log.active.discard();
    for (const [id, set] of expected.sets)
      if (set.workoutId === workoutId) expected.sets.delete(id);
  }
  await gym.pass(random.between(1_000, 30_000));
  if (random.chance(0.3)) await tapDone(gym);
}

const setsNow = (gym: Gym) => gym.log.snapshot()!.sets;

function notePlannedSets(gym: Gym) {
  const { workoutId, sets } = gym.log.snapshot()!;
  for (const { id, weightKg, reps } of sets.filter(({ id }) => !gym.expected.sets.has(id))) {
    gym.expected.sets.set(id, { workoutId, weightKg, reps, done: false });
  }
}

async function tapDone(gym: Gym) {
  if (gym.wrist.set) await gym.press({ done: { setId: gym.wrist.set.id } });
}

/** Half the time it picks a set that the watch is showing or has just tapped. */
function onPhone(act: (gym: Gym, id: string, set) => Promise<unknown>) {
  return async (gym: Gym) => {
    const contested = gym.expected.tapsUnderWay.at(-1)?.setId ?? gym.wrist.set?.id;
    const sets = setsNow(gym);
    const set =
      (gym.random.chance(0.5) && sets.find(({ id }) => id === contested)) || gym.random.pick(sets);
    if (set) await act(gym, set.id, gym.expected.sets.get(set.id));
  };
}

const MOVES: ((gym: Gym) => Promise<unknown>)[] = [
  ...Array.from({ length: 6 }, () => tapDone),
  (gym) => gym.press({ turnWeight: { steps: gym.random.between(-9, 9) } }),
  (gym) => gym.press({ turnReps: { steps: gym.random.between(-3, 3) } }),
  (gym) => gym.press({ stepRest: { steps: gym.random.pick([-1, 1]) } }),
  (gym) => gym.press({ skipRest: {} }),
  (gym) => gym.setReach(gym.random.chance(0.4)),
  (gym) => gym.setReach(true),
  (gym) => (gym.count('watch restarts'), gym.startWatch('crash')),
  (gym) => (gym.count('phone restarts'), gym.startPhone()),
  (gym) => gym.log.active.adjustRest(15),
  (gym) => {
    gym.unit = gym.random.pick(['kg', 'lb'] as const);
    return gym.log.setLifter({ unit: gym.unit, verifiedBodyweightKg: 90 });
  },
  async (gym) => {
    await gym.log.active.addSet(gym.random.pick(EXERCISES));
    notePlannedSets(gym);
  },
  onPhone(async ({ log }, id, set) => {
    if (set.reps === 0) return;
    await (set.done ? log.active.untick(id) : log.active.tick(id));
    set.done = !set.done;
  }),
  onPhone(({ log, random }, id, set) => {
    const edit = {
      weightKg: random.between(8, 80) * 2.5,
      reps: random.between(set.done ? 1 : 0, 5),
    };
    Object.assign(set, edit);
    return log.active.editSet(id, edit);
  }),
  onPhone(({ log, expected }, id) => (expected.sets.delete(id), log.active.deleteSet(id))),
];

async function expectSameOpenWorkout(gym: Gym) {
  await gym.settle();
  expect(gym.wrist.workout).toEqual(toWatchWorkout(gym.log.snapshot()!));

  // Settling outlasts any rest, so the countdowns are compared on a fresh one.
  gym.radio.clear = true;
  await gym.log.active.adjustRest(60);
  await gym.pass(1_000);
  await gym.press({ tick: {} });
  gym.radio.clear = false;
  const { rest } = gym.log.snapshot()!;
  if (!rest) return;
  expect(Math.abs(gym.wrist.restSecondsLeft! - 59)).toBeLessThanOrEqual(2);
  gym.count('countdowns compared');
}

async function expectSameEnd(gym: Gym, workoutId: string) {
  await gym.settle();
  const { wrist, log, expected } = gym;
  expect(wrist.workout).toBeUndefined();
  expect(gym.sessionRunning).toBe(false);
  if (!wrist.summary) return;

  const done = [...expected.sets.values()].filter((set) => set.workoutId === workoutId && set.done);
  const { avgHeartRate } = (await log.findWorkout(workoutId))!;
  expect(wrist.summary).toEqual({ sets: done.length, average: avgHeartRate });
  gym.count('summaries compared');
}

async function expectEverySet({ log, expected }: Gym, workoutIds: string[]) {
  expect(expected.tapsUnderWay).toEqual([]);
  const rows = await log.ledger.read((sql) => setsOf(sql, workoutIds));
  const stored = rows.map(({ id, workoutId, weightKg, reps, completedAt }) => [
    id,
    { workoutId, weightKg, reps, done: completedAt !== null },
  ]);
  expect(Object.fromEntries(stored)).toEqual(Object.fromEntries(expected.sets));
}
