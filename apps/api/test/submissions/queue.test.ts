import { MINUTE_MS } from '@vpr/shared/core';
import { expect, it } from 'vitest';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { decideTake, submitTake, takeOf } from '../support/takes';
import { grantPro } from './support';

const server = useServer();

it('gives each lifter the place that the judges’ queue has them in', async () => {
  const judge = await server.judge();
  const waiting = [];
  for (const [index, minutes] of [0, 0, 20, 50, 0, 200, 0, 1].entries()) {
    server.clock.advance(minutes * MINUTE_MS);
    const lifter = await server.lifter();
    if (index % 3 === 2) await grantPro(server, lifter, '2031-01-01');
    waiting.push({ lifter, ...(await submitTake(lifter, index % 2 ? 'squat' : 'bench')) });
  }
  const hoursToTarget = ({ reviewDueAt, submittedAt }) =>
    (Date.parse(reviewDueAt) - Date.parse(submittedAt)) / 3_600_000;
  expect(waiting.slice(1, 3).map(hoursToTarget)).toEqual([72, 24]);
  await decideTake(judge, waiting.shift().id);

  const order = (await ok(judge.get('/judge/queue'))).items.map(({ id }) => id);
  for (const { lifter, id } of waiting) {
    expect((await ok(lifter.get(`/submissions/${id}`))).queuePlace).toBe(order.indexOf(id) + 1);
  }
});

it('lists a long history newest first, a page at a time', async () => {
  const lifter = await server.lifter();
  await grantPro(server, lifter, '2040-01-01');
  const ids = [];
  for (let take = 0; take < 53; take += 1) {
    server.clock.advanceDays(3);
    ids.unshift((await ok(lifter.post('/submissions', takeOf()))).id);
  }

  const first = await ok(lifter.get('/submissions'));
  const second = await ok(lifter.get(`/submissions?cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
});
