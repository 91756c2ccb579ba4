import { randomUUID } from 'node:crypto';
import { SYNC_BATCH } from '@vpr/shared/training';
import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();

const AT = '2030-03-10T10:00:00.000Z';
const row = (kind, id, fields) => ({ kind, id, version: { fields, writtenAt: 1, editedAt: {} } });
const deleted = ({ kind, id }) => ({ kind, id, version: null });

const workout = (fields = {}) =>
  row('workout', randomUUID(), {
    name: null,
    startedAt: AT,
    localDate: '2030-03-10',
    endedAt: AT,
    templateId: null,
    avgHeartRate: null,
    ...fields,
  });

const setIn = (parent, fields = {}) =>
  row('set', randomUUID(), {
    workoutId: parent.id,
    exerciseId: 'squat',
    exerciseOrder: 0,
    setOrder: 0,
    weightKg: 233 * 0.45359237,
    reps: 5,
    rpe: null,
    warmUp: false,
    bodyweightKg: 80,
    completedAt: AT,
    ...fields,
  });

const edited = (original, field, value, at) => ({
  ...original,
  version: {
    ...original.version,
    fields: { ...original.version.fields, [field]: value },
    editedAt: { [field]: at },
  },
});

const sync = (lifter, rows = [], cursor = 0) => ok(lifter.post('/workouts/sync', { cursor, rows }));

test('a visitor is refused, and one lifter’s ids cannot reach another’s rows', async () => {
  const [owner, other] = [await server.lifter(), await server.lifter()];
  const own = workout();
  await sync(owner, [own]);

  expect((await server.visitor.post('/workouts/sync', { cursor: 0, rows: [] })).status).toBe(401);
  expect((await sync(other)).rows).toEqual([]);
  await sync(other, [deleted(own)]);
  expect((await sync(owner)).rows).toEqual([own]);
});

test('a refused row gets its reason and blocks no other', async () => {
  const lifter = await server.lifter();
  const good = workout();
  const bad = [
    setIn(good, { weightKg: -5 }),
    setIn(good, { reps: 2.5 }),
    setIn(good, { rpe: 11 }),
    workout({ name: 'nul\0' }),
    workout({ localDate: '2030-02-30' }),
    row('constructor', 'x', {}),
    row('goal', 'two words', { sessions: 3 }),
    { kind: 'set', id: 'shapeless', version: 7 },
  ];

  const { refused } = await sync(lifter, [...bad, good]);

  expect(refused.map(({ id }) => id)).toEqual(bad.map(({ id }) => id));
  expect(refused[2].message).toBe('RPE runs from 1 to 10, in halves.');
  expect((await sync(lifter)).rows).toEqual([good]);
});

test('a push is not echoed, and repeating it changes nothing', async () => {
  const lifter = await server.lifter();
  const parent = workout();
  const rows = [parent, setIn(parent)];

  const first = await sync(lifter, rows);

  expect(first).toEqual({ rows: [], cursor: 2, hasMore: false, refused: [] });
  expect(await sync(lifter, rows)).toEqual(first);
  expect((await sync(lifter)).rows).toEqual(rows);
  expect((await sync(lifter, [], 99)).rows).toEqual(rows);
});

test('each field keeps its latest edit, whichever arrives first', async () => {
  const lifter = await server.lifter();
  const set = setIn(workout());

  await sync(lifter, [edited(set, 'reps', 8, 30)]);
  await sync(lifter, [edited(set, 'weightKg', 110, 10)]);
  const { rows } = await sync(lifter, [edited(set, 'reps', 6, 20)]);

  expect(rows[0].version.fields).toMatchObject({ weightKg: 110, reps: 8 });
});

test('a deleted workout takes its sets along, and nothing brings them back', async () => {
  const lifter = await server.lifter();
  const parent = workout();
  const [known, late] = [setIn(parent), setIn(parent)];
  await sync(lifter, [parent, known]);

  await sync(lifter, [deleted(parent)]);
  const { rows } = await sync(lifter, [edited(parent, 'name', 'Back', 9e12), known, late]);

  expect(rows).toEqual([parent, known, late].map(deleted));
});

test('a reader that follows its cursor misses nothing from concurrent writers', async () => {
  const lifter = await server.lifter();
  const batches = Array.from({ length: 30 }, () => [workout(), workout(), workout()]);
  const seen = new Set();
  let cursor = 0;
  const read = async () => {
    const page = await sync(lifter, [], cursor);
    for (const { id } of page.rows) seen.add(id);
    cursor = page.cursor;
  };

  let writing = true;
  const writers = Promise.all(batches.map((rows) => sync(lifter, rows))).finally(
    () => (writing = false),
  );
  while (writing) await read();
  await writers;
  await read();

  expect(seen).toEqual(new Set(batches.flat().map(({ id }) => id)));
});

test('a long history travels in batches, and past a limit the refusal names it', async () => {
  const lifter = await server.lifter();
  const parent = workout();
  const sets = Array.from({ length: SYNC_BATCH }, () => setIn(parent));
  const padded = (bytes) => ({ cursor: 0, rows: [parent], padding: 'x'.repeat(bytes) });

  await sync(lifter, sets);
  await ok(lifter.post('/workouts/sync', padded(2e6)));
  const first = await sync(lifter);
  expect([first.rows.length, first.hasMore]).toEqual([SYNC_BATCH, true]);
  expect(await sync(lifter, [], first.cursor)).toMatchObject({ rows: [parent], hasMore: false });

  const tooMany = await lifter.post('/workouts/sync', { cursor: 0, rows: [parent, ...sets] });
  expect(tooMany.body.message).toContain(`${SYNC_BATCH} rows`);
  expect((await lifter.post('/workouts/sync', padded(6e6))).body.message).toContain('5 MB');
});
