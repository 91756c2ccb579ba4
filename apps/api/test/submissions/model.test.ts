import { DAY_MS, MINUTE_MS } from '@vpr/shared/core';
import { SUBMISSION_KINDS, SUBMISSION_STATES } from '@vpr/shared/submissions';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countWaiting } from '../../src/modules/submissions/queue.queries';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { openUpload, sendBytes, takeOf, videoFor } from '../support/takes';
import { Reference } from './reference';

const RUNS = Number(process.env.MODEL_RUNS ?? 4);
const STEPS = 70;
const WAITS = [
  MINUTE_MS,
  15 * MINUTE_MS,
  3 * DAY_MS,
  14 * DAY_MS - 5 * MINUTE_MS,
  14 * DAY_MS,
  31 * DAY_MS,
  76 * DAY_MS,
];

const server = useServer();
const succeeds = async (call) => {
  const { status } = await call;
  expect(status).toBeLessThan(500);
  return status < 300;
};

async function upload({ lifter, model }, take, isVideo) {
  const file = isVideo ? videoFor(take.kind) : Buffer.from('not a video');
  const target = await openUpload(lifter, take.id, file.length);
  if (target.status === 200) await sendBytes(target.body, file);
  const isAccepted =
    target.status === 200 && (await succeeds(lifter.post(`/submissions/${take.id}/uploaded`)));
  return [isAccepted, model.upload(take, isVideo)];
}

async function decide({ judge, model }, take, verdict) {
  const wasDecided = ['approved', 'rejected', 'expired'].includes(take.state);
  const decision = { verdict, ...(verdict === 'reject' && { reason: 'video_cut' }) };
  const isAccepted = await succeeds(judge.post(`/judge/${take.id}/decision`, decision));
  // Repeating a decision may be accepted; the comparison that follows shows that it changed nothing.
  return [isAccepted && !wasDecided, model.decide(take, verdict)];
}

const UNSENT = ['recorded', 'uploading'];

/** Each gives the server's answer and the reference's. `on` names the states where it should work. */
const ACTIONS = {
  submit: {
    weight: 5,
    run: async ({ lifter, model }, _, pick) => {
      const take = takeOf(SUBMISSION_KINDS[pick % 4], 80 + 10 * (pick % 5));
      return [await succeeds(lifter.post('/submissions', take)), model.submit(take)];
    },
  },
  wait: {
    weight: 3,
    run: async ({ model }, _, pick) => {
      const ms = WAITS[pick % WAITS.length];
      server.clock.advance(ms);
      model.wait(ms);
      if (pick % 3 === 0) await server.sweep();
      return [true, true];
    },
  },
  begin: {
    weight: 1,
    on: UNSENT,
    run: async ({ lifter, model }, take) => [
      await succeeds(openUpload(lifter, take.id, 999)),
      model.begin(take),
    ],
  },
  upload: { weight: 7, on: UNSENT, run: (world, take) => upload(world, take, true) },
  uploadJunk: { weight: 1, on: UNSENT, run: (world, take) => upload(world, take, false) },
  delete: {
    weight: 1,
    on: UNSENT,
    run: async ({ lifter, model }, take) => [
      await succeeds(lifter.delete(`/submissions/${take.id}`)),
      model.delete(take),
    ],
  },
  claim: {
    weight: 7,
    on: ['pending'],
    run: async ({ judge, model }, take) => [
      await succeeds(judge.post(`/judge/${take.id}/claim`)),
      model.claim(take),
    ],
  },
  approve: { weight: 6, on: ['in_review'], run: (world, take) => decide(world, take, 'approve') },
  reject: { weight: 2, on: ['in_review'], run: (world, take) => decide(world, take, 'reject') },
  void: { weight: 2, on: ['in_review'], run: (world, take) => decide(world, take, 'void') },
  requeue: {
    weight: 2,
    on: ['expired'],
    run: async ({ lifter, model }, take) => [
      await succeeds(lifter.post(`/submissions/${take.id}/requeue`)),
      model.requeue(take),
    ],
  },
};

async function expectAgreement({ lifter, model }) {
  const [{ quota, records }, { items }] = await Promise.all([
    ok(lifter.get('/me')),
    ok(lifter.get('/submissions')),
  ]);
  const statesOf = (takes) => Object.fromEntries(takes.map(({ id, state }) => [id, state]));
  expect({
    tries: [quota.prTriesLeft, quota.weighInsLeft],
    states: statesOf(items),
    records: SUBMISSION_KINDS.map((kind) =>
      records[kind]?.lapsed === false ? records[kind].kg : null,
    ),
    waiting: await countWaiting(server.db),
  }).toEqual({
    tries: [model.triesLeft('lifts'), model.triesLeft('weighIns')],
    states: statesOf(model.takes),
    records: SUBMISSION_KINDS.map((kind) => model.currentKg(kind)),
    waiting: model.takes.filter(({ state }) => ['pending', 'in_review'].includes(state)).length,
  });
}

it('keeps tries, states and records equal to a reference through random histories', async () => {
  const names = Object.entries(ACTIONS).flatMap(([name, { weight }]) => Array(weight).fill(name));
  const step = fc.noBias(
    fc.record({
      name: fc.constantFrom(...names),
      pick: fc.nat(9999),
      isMisaimed: fc.nat(5).map((n) => n === 0),
    }),
  );
  const judge = await server.judge();
  const seen = new Set();

  for (const history of fc.sample(fc.infiniteStream(step), { seed: 11, numRuns: RUNS })) {
    server.clock.advanceDays(45);
    const model = new Reference(server.clock.now().getTime());
    const world = { lifter: await server.lifter(), judge, model };
    const trail = [];
    while (trail.length < STEPS) {
      const { name, pick, isMisaimed } = history.next().value;
      const { on, run } = ACTIONS[name];
      const targets = model.takes.filter(({ state }) => isMisaimed || on?.includes(state));
      const take = targets[pick % targets.length];
      if (on && !take) continue;

      trail.push(on ? `${name} ${take.state}` : name);
      const [actual, expected] = await run(world, take, pick);
      expect(actual, trail.join(', ')).toBe(expected);
      await expectAgreement(world);
      for (const { state } of model.takes) seen.add(state);
      // No two weigh-ins are recorded at the same instant.
      server.clock.advance(1);
      model.wait(1);
    }
  }
  expect(seen).toEqual(new Set(SUBMISSION_STATES));
});
