import { isRecord } from '@vpr/shared/training';
import { nextSet } from '@vpr/shared/workout-snapshot';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { dailyBests, setsBetween, workoutsByDay } from '@/db/history';
import { readBacklog } from '@/db/outbox';
import { readConsistency } from '@/features/consistency/read-consistency';
import { historyPage, reviewOf } from '@/features/workout/log/review';
import { labelsOf, setsIn } from '@/features/workout/log/sheet';
import { readField, shownIn } from '@/features/workout/table/typed-values';
import { MemoryDisk } from '../support/memory-disk';
import { logSets, logWorkout, openLog, planned } from '../support/training-device';

let time, disk, log;

const at = (iso) => (time = Date.parse(iso));
const nextDay = () => (time += 86_400_000);
const restart = async (lifter = log.ledger.store.getState().lifter) =>
  (log = await openLog({ now: () => time, lifter }, disk));
const history = () => log.ledger.read((sql) => historyPage(sql, 50));
const typed = (text, unit) => readField('weightKg', text, unit).patch.weightKg;

beforeEach(async () => {
  at('2030-03-04T17:00Z');
  disk = new MemoryDisk();
  await restart({ unit: 'kg', verifiedBodyweightKg: 80 });
});
afterEach(() => vi.unstubAllEnvs());

describe('weights', () => {
  test('after a switch to pounds, 115 is 115 lb and earlier sets keep their weight', async () => {
    await log.active.start();
    await logSets(log, 'squat', [[100, 5]]);
    await log.setLifter({ unit: 'lb', verifiedBodyweightKg: 80 });
    await logSets(log, 'squat', [[typed('115', 'lb'), 5]]);

    expect(planned(log)[0].weightKg).toBe(100);
    expect(planned(log).map((set) => shownIn('weightKg', set, 'lb'))).toEqual(['220.5', '115']);
  });

  test('233 lb is 233 lb on reopening', async () => {
    await log.active.start();
    await logSets(log, 'squat', [[typed('233', 'lb'), 5]]);
    await restart();
    expect(shownIn('weightKg', planned(log)[0], 'lb')).toBe('233');
  });

  test('a decimal comma and a decimal point read the same', () => {
    expect([typed('65,5', 'kg'), typed('62.5', 'kg')]).toEqual([65.5, 62.5]);
    expect(readField('rpe', '8,5', 'kg')).toEqual({ patch: { rpe: 8.5 } });
  });

  test.each([
    ['weightKg', '1001', 'Enter a weight from 0 to 1000 kg.'],
    ['weightKg', '-5', 'Enter a weight from 0 to 1000 kg.'],
    ['weightKg', 'heavy', 'Enter a weight from 0 to 1000 kg.'],
    ['reps', '2.5', 'Reps are a whole number, up to 500.'],
    ['reps', 'x', 'Reps are a whole number, up to 500.'],
    ['rpe', '11', 'RPE runs from 1 to 10, in halves.'],
    ['rpe', '8.2', 'RPE runs from 1 to 10, in halves.'],
  ])('%s refuses "%s"', (field, text, problem) => {
    expect(readField(field, text, 'kg')).toEqual({ problem });
  });
});

describe('days', () => {
  const days = async () => [...(await log.ledger.read(workoutsByDay))];

  test('00:55 in Berlin counts on that date, wherever the phone goes later', async () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    at('2030-12-18T00:55+01:00');
    await logWorkout(log, 'squat', [[100, 5]]);
    vi.stubEnv('TZ', 'America/Los_Angeles');
    await restart();
    expect(await days()).toEqual([['2030-12-18', 1]]);
  });

  test('sets either side of midnight are one workout, on the first day', async () => {
    vi.stubEnv('TZ', 'UTC');
    at('2030-03-04T23:53Z');
    await log.active.start();
    await logSets(log, 'squat', [[100, 5]]);
    at('2030-03-05T00:04Z');
    await logSets(log, 'squat', [[100, 5]]);
    await log.active.finish();

    expect(await days()).toEqual([['2030-03-04', 1]]);
    const sets = await log.ledger.read((sql) => setsBetween(sql, '2030-03-04', '2030-03-04'));
    expect(sets).toHaveLength(2);
  });

  test('Sunday, Tuesday and Thursday meet a goal of 3 in Sunday weeks', async () => {
    vi.stubEnv('TZ', 'UTC');
    for (const day of ['03', '05', '07']) {
      at(`2030-03-${day}T12:00Z`);
      await logWorkout(log, 'squat', [[100, 5]]);
    }
    const met = async () =>
      (await log.ledger.read((sql) => readConsistency(sql, '2030-03-07'))).thisWeek.met;

    expect(await met()).toBe(false);
    await log.setPreferences({ weekStart: 'sunday' });
    expect(await met()).toBe(true);
  });

  test('an open workout, or one of only warm-ups, does not count', async () => {
    await log.active.start();
    const [setId] = await logSets(log, 'squat', [[100, 5]]);
    expect(await days()).toEqual([]);
    await log.active.editSet(setId, { warmUp: true });
    await log.active.finish();
    expect(await days()).toEqual([]);
  });
});

describe('interruptions', () => {
  test('a killed app gets back every set and the running rest', async () => {
    await log.active.start({ exerciseIds: ['bench-press', 'squat'], name: 'Heavy' });
    await logSets(log, 'squat', [
      [100, 5],
      [105, 3],
    ]);
    await log.active.adjustRest(15);
    const before = log.snapshot();

    await restart();

    expect(log.snapshot()).toEqual(before);
    expect(before.rest.endsAt).toBe(time + 135_000);
    expect(nextSet(before).exerciseName).toBe('Bench Press');
  });

  test('a rest of 120 s, locked for 90, has 30 left', async () => {
    await log.active.start();
    await logSets(log, 'squat', [[100, 5]]);
    time += 90_000;
    await restart();
    expect(log.snapshot().rest.endsAt - time).toBe(30_000);
  });

  test('a failed write is reported and undone, with its mark for sync', async () => {
    await log.active.start({ exerciseIds: ['squat'] });
    const [before, backlog] = [log.snapshot(), await log.ledger.read(readBacklog)];
    disk.full = true;

    const both = [
      log.active.completeSet({ setId: before.sets[0].id, reps: 5 }),
      log.active.addSet('squat'),
    ];
    expect(planned(log)[0].completedAt).toBe(time);
    await Promise.all(both.map((write) => expect(write).rejects.toThrow('could not be saved')));

    expect(log.snapshot()).toEqual(before);
    expect(await log.ledger.read(readBacklog)).toEqual(backlog);
    expect(log.ledger.store.getState().failure).not.toBeNull();
  });

  test('a tap and a pulse that arrive after finishing are kept, once', async () => {
    const id = await log.active.start({ exerciseIds: ['bench-press'] });
    const tap = { setId: planned(log)[0].id, weightKg: 60, reps: 8, at: time };
    await logSets(log, 'squat', [[100, 5]]);
    await log.active.finish();

    expect(await log.active.completeSet(tap)).toBe('completed');
    expect(await log.active.completeSet({ ...tap, reps: 9 })).toBe('already-done');
    expect(await log.active.completeSet({ ...tap, setId: 'deleted' })).toBe('gone');
    await log.active.setAvgHeartRate(id, 121.4);

    const [sheet] = await history();
    expect([sheet.workout.avgHeartRate, reviewOf(sheet).reps]).toEqual([121, 13]);
  });
});

describe('history', () => {
  test('of three identical record sets only the first is a record', async () => {
    await logWorkout(log, 'squat', [[100, 5]]);
    nextDay();
    await logWorkout(log, 'squat', Array(3).fill([105, 5]));
    expect(labelsOf((await history())[0].blocks[0]).map(isRecord)).toEqual([true, false, false]);
  });

  test('deleting a mistaken 400 lb set corrects later labels and the trend', async () => {
    const mistake = await logWorkout(log, 'bench-press', [
      [80, 6],
      [typed('400', 'lb'), 6],
    ]);
    nextDay();
    await logWorkout(log, 'bench-press', [[100, 6]]);
    expect(labelsOf((await history())[0].blocks[0])).toEqual(['none']);

    await (await log.edit(mistake.id)).deleteSet(mistake.setIds[1]);

    expect(labelsOf((await history())[0].blocks[0])).toEqual(['best_ever']);
    const trend = await log.ledger.read((sql) => dailyBests(sql, ['bench-press']));
    expect(trend.map(({ ratio }) => ratio)).toEqual([1.2, 1.5]);
  });

  test('last month’s set keeps last month’s bodyweight, and a set added beside it shares it', async () => {
    const old = await logWorkout(log, 'squat', [[100, 5]]);
    at('2030-04-04T17:00Z');
    await log.setLifter({ unit: 'kg', verifiedBodyweightKg: 90 });

    const editor = await log.edit(old.id);
    await editor.editSet(old.setIds[0], { weightKg: 102.5 });
    await editor.addSet('squat');
    await editor.tick(setsIn(editor.store.getState().sheet)[1].id);

    expect(setsIn((await history())[0])).toMatchObject(
      Array(2).fill({ weightKg: 102.5, bodyweightKg: 80 }),
    );
  });

  test('a verified weigh-in outranks an entered bodyweight', async () => {
    await log.setPreferences({ bodyweightKg: 70 });
    await logWorkout(log, 'squat', [[100, 5]]);
    nextDay();
    await log.setLifter({ unit: 'kg', verifiedBodyweightKg: null });
    await logWorkout(log, 'squat', [[100, 5]]);
    expect((await history()).map((sheet) => setsIn(sheet)[0].bodyweightKg)).toEqual([70, 80]);
  });

  test('an import adds nothing twice, and a tick never reads it', async () => {
    const set = { exerciseId: 'squat', weightKg: 100, reps: 5, rpe: null, warmUp: false };
    const startedAt = '2029-01-01T10:00:00.000Z';
    const sets = Array(3).fill({ ...set, bodyweightKg: null });
    const workouts = [{ name: null, startedAt, endedAt: startedAt, localDate: '2029-01-01', sets }];
    expect(await log.importWorkouts({ workouts })).toEqual({ workouts: 1, sets: 3 });
    expect(await log.importWorkouts({ workouts })).toEqual({ workouts: 0, sets: 0 });

    await log.active.start({ exerciseIds: ['squat'] });
    disk.statements.length = 0;
    await log.active.completeSet({ setId: planned(log)[0].id, reps: 6 });

    expect(planned(log).map(({ label }) => label)).toEqual(['absolute_pr', 'none', 'none']);
    expect(disk.statements.filter((statement) => statement.startsWith('select'))).toEqual([
      expect.stringMatching(/where "sets"."id" in \(\?\)$/),
    ]);
  });
});
