import { HOUR_MS, MINUTE_MS } from '@vpr/shared/core';
import { queueSchema } from '@vpr/shared/judging';
import { describe, expect, it } from 'vitest';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { submitTake } from '../support/takes';
import { countDecidedOnce, drainQueue, fillQueue } from './backlog';

const several = (count, make) => Promise.all(Array.from({ length: count }, () => make()));

describe('the queue', () => {
  const server = useServer();

  it('lists, counts and hands out in one order, under every filter', async () => {
    const [judge, lifter] = [await server.judge(), await server.lifter()];
    const now = server.clock.now();
    await fillQueue(server.db, { lifterIds: [lifter.id, lifter.id, judge.id], count: 90, now });

    const all = queueSchema.parse(await ok(judge.get('/judge/queue?limit=500')));
    const order = ({ priority, submittedAt }) => priority + submittedAt;
    const isLate = ({ priority, submittedAt }) =>
      now.getTime() - Date.parse(submittedAt) > (priority === 'fast' ? 24 : 72) * HOUR_MS;
    expect(all.items.map(order)).toEqual(all.items.map(order).sort());
    expect(all.items.map(({ overdue }) => overdue)).toEqual(all.items.map(isLate));
    expect(all.counts).toMatchObject({
      waiting: 60,
      fast: 12,
      overdue: all.items.filter(isLate).length,
      byKind: { bench: all.items.filter(({ kind }) => kind === 'bench').length },
    });
    expect(await ok(judge.get('/judge/queue'))).toMatchObject({ hasMore: true });

    for (const filter of [
      {},
      { kind: 'bench' },
      { overdue: true },
      { kind: 'squat', overdue: true },
    ]) {
      const wanted = all.items
        .filter((item) => Object.entries(filter).every(([key, value]) => item[key] === value))
        .map(({ id }) => id);
      const { items } = await ok(
        judge.get(`/judge/queue?limit=500&${new URLSearchParams(filter)}`),
      );
      expect(items.map(({ id }) => id)).toEqual(wanted);

      const skip = [];
      for (;;) {
        const { claim } = await ok(judge.post('/judge/next', { ...filter, skip }));
        if (!claim) break;
        await ok(judge.post(`/judge/${claim.id}/release`));
        skip.push(claim.id);
      }
      expect(skip).toEqual(wanted);
    }

    server.clock.advanceDays(14);
    expect((await judge.post(`/judge/${all.items[0].id}/claim`)).body.code).toBe('already_decided');
    expect(await ok(judge.get('/judge/queue'))).toMatchObject({
      items: [],
      counts: { waiting: 0 },
    });
  });

  it('gives an item to one judge for as long as they renew it, at its original age', async () => {
    const judges = await several(8, server.judge);
    const { id, submittedAt } = await submitTake(await server.lifter());
    const answers = await Promise.all(judges.map((judge) => judge.post(`/judge/${id}/claim`)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
    const holder = judges[answers.findIndex(({ status }) => status === 200)];
    const other = judges.find((judge) => judge !== holder);
    const listed = async () => (await ok(other.get('/judge/queue'))).items[0];

    server.clock.advance(14 * MINUTE_MS);
    await ok(holder.post(`/judge/${id}/claim`));
    server.clock.advance(15 * MINUTE_MS - 1);
    await ok(other.post(`/judge/${id}/release`));
    expect(await ok(other.post('/judge/next'))).toEqual({ claim: null });
    expect((await listed()).heldBy).toEqual({ handle: holder.handle, isMe: false });

    server.clock.advance(1);
    expect(await listed()).toMatchObject({ state: 'pending', heldBy: null, submittedAt });
    expect((await ok(other.post('/judge/next'))).claim.id).toBe(id);
  });
});

describe('eight judges at once', () => {
  const server = useServer();
  // PGlite runs one transaction at a time, so more items would show it nothing new.
  const count = process.env.TEST_DATABASE_URL ? 1000 : 80;

  it(`decide each of ${count} items exactly once`, async () => {
    const judges = await several(8, server.judge);
    const lifterIds = (await several(20, server.lifter)).map(({ id }) => id);
    await fillQueue(server.db, { lifterIds, count, now: server.clock.now() });

    expect(await drainQueue(judges)).toHaveLength(count);
    expect(await countDecidedOnce(server.db)).toBe(count);
  });
});
