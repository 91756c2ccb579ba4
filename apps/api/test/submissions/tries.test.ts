import { DAY_MS } from '@vpr/shared/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { openUpload, submitTake, takeOf, uploadVideo, videoFor } from '../support/takes';
import { grantPro, triesOf } from './support';

const server = useServer();
let lifter;
let year = 2030;

beforeEach(async () => {
  server.clock.set(`${(year += 1)}-03-25T12:00:00Z`);
  lifter = await server.lifter();
});

const submit = (take = takeOf()) => lifter.post('/submissions', take);
const read = (id) => ok(lifter.get(`/submissions/${id}`));
const daysAgo = (days) => new Date(server.clock.now().getTime() - days * DAY_MS).toISOString();

describe('charging', () => {
  it('gives the last try to one of twenty racing submissions', async () => {
    await ok(submit());
    await ok(submit());
    const answers = await Promise.all(Array.from({ length: 20 }, () => submit()));

    expect(answers.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(answers.filter(({ body }) => body.code === 'no_tries_left')).toHaveLength(19);
    expect((await ok(lifter.get('/submissions'))).items).toHaveLength(3);
    expect(await triesOf(lifter)).toEqual([0, 1]);
  });

  it('charges once for one id, raced or repeated with no tries left', async () => {
    const take = takeOf('bodyweight');
    const answers = await Promise.all(Array.from({ length: 10 }, () => submit(take)));
    answers.push(await submit(take));

    expect(answers.map(({ status }) => status)).toEqual(Array(11).fill(201));
    expect(await triesOf(lifter)).toEqual([3, 0]);
  });

  it('refuses an id that holds another claim or belongs to another lifter', async () => {
    const take = takeOf();
    await ok(submit(take));
    const other = await server.lifter();

    expect((await submit(takeOf('squat', 120, { id: take.id }))).body.code).toBe('id_taken');
    expect((await other.post('/submissions', take)).body.code).toBe('id_taken');
    expect([await triesOf(lifter), await triesOf(other)]).toEqual([
      [2, 1],
      [3, 1],
    ]);
  });

  it('names the field of a bad claim, and charges nothing', async () => {
    const fieldOf = async (take) => (await submit(take)).body.field;
    expect(await fieldOf(takeOf('squat', 100, { claimedKg: 102.5 }))).toBe('plates');
    expect(await fieldOf(takeOf('squat', 502.5))).toBe('claimedKg');
    expect(await fieldOf(takeOf('bodyweight', 29))).toBe('claimedKg');
    expect(await fieldOf(takeOf('squat', 100, { recordedAt: daysAgo(45.001) }))).toBe('recordedAt');
    expect(await triesOf(lifter)).toEqual([3, 1]);
  });

  it('takes a 45-day-old take, also when it is repeated later, and dates a future one now', async () => {
    const old = takeOf('squat', 100, { recordedAt: daysAgo(45) });
    await ok(submit(old));
    server.clock.advanceDays(1);
    await ok(submit(old));
    expect((await ok(submit())).recordedAt).toBe(daysAgo(0));
  });

  it('starts afresh at midnight UTC on the first', async () => {
    server.clock.set(`${year}-03-31T23:59:59.999Z`);
    await ok(submit(takeOf('bodyweight')));
    expect((await submit(takeOf('bodyweight'))).status).toBe(403);
    server.clock.advance(1);
    await ok(submit(takeOf('bodyweight')));
  });

  it('raises the limits at once for Pro, and keeps them until the month of its lapse ends', async () => {
    const before = await ok(submit());
    await grantPro(server, lifter, `${year}-04-02`);
    expect(await triesOf(lifter)).toEqual([11, 4]);
    expect([(await read(before.id)).priority, (await ok(submit())).priority]).toEqual([
      'standard',
      'fast',
    ]);

    server.clock.set(`${year}-04-30`);
    expect((await ok(submit())).priority).toBe('standard');
    expect(await triesOf(lifter)).toEqual([11, 4]);
    server.clock.set(`${year}-05-01`);
    expect(await triesOf(lifter)).toEqual([3, 1]);
  });
});

describe('refunds', () => {
  it('returns a deleted take’s try once, and keeps one that reached the judges', async () => {
    const { id } = await ok(submit());
    const answers = await Promise.all([1, 2, 3].map(() => lifter.delete(`/submissions/${id}`)));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 404, 404]);

    const pending = await submitTake(lifter);
    expect((await lifter.delete(`/submissions/${pending.id}`)).status).toBe(409);
    expect(await triesOf(lifter)).toEqual([2, 1]);
  });

  it('returns deleted, refused and unfinished takes to the month they were charged to', async () => {
    const [deleted, refused, unfinished] = [takeOf(), takeOf(), takeOf()];
    for (const take of [deleted, refused, unfinished]) await ok(submit(take));
    server.clock.advanceDays(10);
    await ok(lifter.delete(`/submissions/${deleted.id}`));
    await uploadVideo(lifter, refused.id, Buffer.from('no video'));
    server.clock.advanceDays(4);

    expect(await read(unfinished.id)).toMatchObject({
      state: 'expired',
      expiryCause: 'unfinished',
    });
    expect((await openUpload(lifter, unfinished.id, 10)).status).toBe(410);
    expect(await triesOf(lifter)).toEqual([3, 1]);
    expect((await ok(submit(unfinished))).state).toBe('recorded');
    expect(await triesOf(lifter)).toEqual([2, 1]);
  });

  it('expires at 14 days to the millisecond, with an extra try in the new month', async () => {
    const { id } = await submitTake(lifter, 'bodyweight');
    server.clock.advance(14 * DAY_MS - 1);
    expect((await read(id)).state).toBe('pending');
    server.clock.advance(1);

    const tries = await Promise.all([1, 2, 3, 4].map(() => triesOf(lifter)));
    expect(tries).toEqual(Array(4).fill([3, 2]));
    expect(await read(id)).toMatchObject({ state: 'expired', canRequeue: true, queuePlace: null });
  });

  it('dates an expiry that no server was up to see', async () => {
    const { id, expiresAt } = await submitTake(lifter);
    server.clock.advanceDays(40);
    expect((await read(id)).decidedAt).toBe(expiresAt);
    expect(await triesOf(lifter)).toEqual([3, 1]);
  });
});

describe('an expired submission', () => {
  const requeue = (id) => lifter.post(`/submissions/${id}/requeue`);

  it('is queued again for one try, however often that is tapped', async () => {
    const { id } = await submitTake(lifter);
    server.clock.advanceDays(15);
    const answers = await Promise.all([requeue(id), requeue(id)]);

    for (const { body } of answers) {
      expect(body).toMatchObject({ state: 'pending', submittedAt: daysAgo(0), expiryCause: null });
    }
    expect(await triesOf(lifter)).toEqual([3, 1]);
  });

  it('stays expired with no tries left, or when its file was sent again', async () => {
    const video = videoFor('bodyweight');
    const { id } = await submitTake(lifter, 'bodyweight', 90, { video });
    server.clock.advanceDays(15);
    await submitTake(lifter, 'squat', 100, { video });
    expect((await requeue(id)).body.code).toBe('video_reused');

    server.clock.advanceDays(14);
    await ok(submit(takeOf('bodyweight')));
    await ok(submit(takeOf('bodyweight')));
    expect((await requeue(id)).body.code).toBe('no_tries_left');
    expect((await read(id)).state).toBe('expired');
  });
});

describe('in production', () => {
  const production = useServer({ mode: 'production', publicUrl: 'https://vpr.test' });

  it('refuses browser takes, which local mode accepts', async () => {
    const take = takeOf('squat', 100, { source: 'browser' });
    const { body } = await (await production.lifter()).post('/submissions', take);
    expect(body.code).toBe('browser_take');
    await ok(submit(take));
  });
});
