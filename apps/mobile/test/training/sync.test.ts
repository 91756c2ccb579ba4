import { ROW_KINDS, SYNC_BATCH } from '@vpr/shared/training';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readRows } from '@/db/versions';
import { setsIn } from '@/features/workout/log/sheet';
import { ok } from '../../../api/test/support/client';
import { useServer } from '../../../api/test/support/server';
import { MemoryDisk } from '../support/memory-disk';
import { logSets, logWorkout, openLog } from '../support/training-device';

const server = useServer();

const sendAs = (lifter) => (request) => ok(lifter.post('/workouts/sync', request));
const rowsOf = async (log, kind) =>
  (await log.ledger.read((sql) => readRows(sql, kind))).sort((a, b) => (a.id < b.id ? -1 : 1));
const doneSets = async (log) => (await rowsOf(log, 'set')).filter((set) => set.completedAt);
const everything = (log) => Promise.all(ROW_KINDS.map((kind) => rowsOf(log, kind)));

const step = fc.record({
  device: fc.nat(1),
  action: fc.constantFrom(
    ...['workout', 'addSet', 'addSet', 'editSet', 'editSet', 'deleteSet', 'deleteWorkout'],
    ...['settings', 'restart', 'sync', 'sync', 'sync', 'lostRequest', 'lostReply', 'replay'],
  ),
  pick: fc.nat(400),
});

test('two devices on a bad network end up the same, with every set that nobody deleted', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 40 }), async (steps) => {
      const deliver = sendAs(await server.lifter());
      const [requests, made, deleted] = [[], new Map(), new Set()];
      let [time, ids, fault] = [Date.UTC(2030, 0, 1), 0, ''];

      async function send(request) {
        requests.push(request);
        if (fault === 'lostRequest') throw new Error('Lost');
        const reply = await deliver(request);
        if (fault === 'lostReply') throw new Error('Lost');
        return reply;
      }
      const disks = [new MemoryDisk(), new MemoryDisk()];
      const open = (device) =>
        openLog({ send, now: () => time - device * 5000, newId: () => `${++ids}` }, disks[device]);
      const logs = [await open(0), await open(1)];

      for (const { device, action, pick } of steps) {
        const log = logs[device];
        const sets = await doneSets(log);
        const set = sets[pick % sets.length];
        const editor = set && (await log.edit(set.workoutId));
        time += 1000;
        fault = action;

        if (action === 'workout' || !set) {
          const { id, setIds } = await logWorkout(log, 'squat', [[pick / 4, 5]]);
          made.set(setIds[0], id);
        }
        if (action === 'sync') await log.sync.run();
        if (action.startsWith('lost')) await expect(log.sync.run()).rejects.toThrow('Lost');
        if (action === 'replay' && requests[0]) await deliver(requests[pick % requests.length]);
        if (action === 'restart') logs[device] = await open(device);
        if (action === 'settings') {
          await log.setWeeklyGoal(1 + (pick % 7));
          await log.setPreferences(device ? { weekStart: 'sunday' } : { bodyweightKg: 80 });
          await log.createExercise({ name: `Lift ${pick}`, muscleGroups: ['back'] });
        }
        if (!set) continue;
        if (action === 'addSet') {
          await editor.addSet('squat');
          const added = setsIn(editor.store.getState().sheet).at(-1);
          await editor.tick(added.id);
          made.set(added.id, added.workoutId);
        }
        if (action === 'editSet') {
          await editor.editSet(set.id, pick % 2 ? { reps: pick } : { weightKg: pick });
        }
        if (action === 'deleteSet') {
          await editor.deleteSet(set.id);
          deleted.add(set.id);
        }
        if (action === 'deleteWorkout') {
          await editor.discard();
          deleted.add(set.workoutId);
        }
      }

      fault = '';
      for (const device of [0, 1, 0]) await logs[device].sync.run();
      const newcomer = await openLog({ send });
      await newcomer.sync.run();

      const expected = await everything(logs[0]);
      expect(await everything(logs[1])).toEqual(expected);
      expect(await everything(newcomer)).toEqual(expected);
      const kept = [...made].filter((pair) => !pair.some((id) => deleted.has(id)));
      expect((await doneSets(newcomer)).map(({ id }) => id)).toEqual(kept.map(([id]) => id).sort());
    }),
    { seed: 6, numRuns: 15 },
  );
});

test('settings first touched on two devices both survive', async () => {
  const send = sendAs(await server.lifter());
  const [phone, laptop] = [await openLog({ send }), await openLog({ send })];
  await phone.setPreferences({ bodyweightKg: 82 });
  await laptop.setPreferences({ weekStart: 'sunday' });
  for (const log of [phone, laptop, phone]) await log.sync.run();

  expect(phone.ledger.store.getState().preferences).toMatchObject({
    bodyweightKg: 82,
    weekStart: 'sunday',
  });
});

test('an edit made while a sync is under way is sent by the next', async () => {
  const deliver = sendAs(await server.lifter());
  let meanwhile;
  const phone = await openLog({ send: async (request) => (await meanwhile?.(), deliver(request)) });
  await phone.active.start();
  const [setId] = await logSets(phone, 'squat', [[100, 5]]);

  meanwhile = () => phone.active.editSet(setId, { reps: 6 });
  await phone.sync.run();
  expect(phone.sync.store.getState().waiting).toBe(1);
  meanwhile = undefined;
  await phone.sync.run();

  const { rows } = await deliver({ cursor: 0, rows: [] });
  expect(rows.find(({ id }) => id === setId).version.fields.reps).toBe(6);
});

test('a late sync corrects the labels of the open workout', async () => {
  const send = sendAs(await server.lifter());
  const laptop = await openLog({ send, now: () => Date.now() - 60_000 });
  await logWorkout(laptop, 'squat', [[100, 5]]);
  const phone = await openLog({ send });
  await phone.active.start();
  await logSets(phone, 'squat', [[100, 6]]);
  expect(phone.snapshot().sets[0].label).toBe('none');

  for (const log of [laptop, phone]) await log.sync.run();

  expect(phone.snapshot().sets[0].label).toBe('absolute_pr');
});

test('a refused change is set aside with its reason, until it is corrected', async () => {
  const send = sendAs(await server.lifter());
  const [phone, laptop] = [await openLog({ send }), await openLog({ send })];
  const { id, setIds } = await logWorkout(phone, 'squat', Array(2).fill([100, 5]));
  await phone.ledger.write((edits) => edits.update('set', setIds[0], { rpe: 12 }));

  for (const log of [phone, laptop]) await log.sync.run();
  expect(phone.sync.store.getState()).toMatchObject({
    waiting: 0,
    refused: [{ kind: 'set', rows: 1, reason: 'RPE runs from 1 to 10, in halves.' }],
  });
  expect(await rowsOf(laptop, 'set')).toMatchObject([{ id: setIds[1] }]);

  await (await phone.edit(id)).editSet(setIds[0], { rpe: 9 });
  for (const log of [phone, laptop]) await log.sync.run();
  expect(phone.sync.store.getState().refused).toEqual([]);
  expect(await rowsOf(laptop, 'set')).toHaveLength(2);
});

test('a history longer than one batch arrives whole', async () => {
  const send = sendAs(await server.lifter());
  const [phone, laptop] = [await openLog({ send }), await openLog({ send })];
  const startedAt = '2029-01-01T10:00:00.000Z';
  const set = { exerciseId: 'squat', weightKg: 100, reps: 5, rpe: null, warmUp: false };
  const sets = Array(SYNC_BATCH + 1).fill({ ...set, bodyweightKg: null });
  await phone.importWorkouts({
    workouts: [{ name: null, startedAt, endedAt: startedAt, localDate: '2029-01-01', sets }],
  });

  for (const log of [phone, laptop]) await log.sync.run();

  expect(await rowsOf(laptop, 'set')).toHaveLength(SYNC_BATCH + 1);
});
