import { randomUUID } from 'node:crypto';
import { caseSchema, CLAIM_MINUTES } from '@vpr/shared/judging';
import { beforeAll, describe, expect, it } from 'vitest';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { decideTake, submitTake, verifyAll, verifyTake } from '../support/takes';

const server = useServer();
const APPROVE = { verdict: 'approve' };
let judge, rival;

beforeAll(async () => {
  [judge, rival] = [await server.judge(), await server.judge()];
});

async function opened(kind = 'squat') {
  const lifter = await server.lifter();
  const { id } = await submitTake(lifter, kind);
  await ok(judge.post(`/judge/${id}/claim`));
  return {
    id,
    lifter,
    decide: (decision, by = judge) => by.post(`/judge/${id}/decision`, decision),
    seen: () => ok(lifter.get(`/submissions/${id}`)),
  };
}

describe('who may judge', () => {
  it('refuses a lifter, and a judge from the request after the role is revoked', async () => {
    const former = await server.judge();
    const { id } = await submitTake(await server.lifter());
    await ok(former.post(`/judge/${id}/claim`));
    await server.command('judge revoke', [former.handle]);

    for (const person of [await server.lifter(), former]) {
      const answers = await Promise.all([
        ...['queue', 'history', 'figures', id].map((path) => person.get(`/judge/${path}`)),
        ...['next', `${id}/claim`, `${id}/release`, `${id}/decision`].map((path) =>
          person.post(`/judge/${path}`, APPROVE),
        ),
      ]);
      expect(answers.map(({ status }) => status)).toEqual(Array(8).fill(403));
    }
  });

  it('keeps a judge from their own submission, and says when there is none', async () => {
    const { id } = await submitTake(judge);
    for (const [target, status] of [
      [id, 403],
      [randomUUID(), 404],
      ['squat', 400],
    ]) {
      expect((await judge.get(`/judge/${target}`)).status).toBe(status);
      expect((await judge.post(`/judge/${target}/claim`)).status).toBe(status);
      expect((await judge.post(`/judge/${target}/decision`, APPROVE)).status).toBe(status);
    }
  });
});

describe('a decision', () => {
  it('makes one record however often it is sent, and refuses a different one', async () => {
    const { lifter, decide, seen } = await opened();
    const answers = await Promise.all([1, 2, 3].map(() => ok(decide(APPROVE))));
    server.clock.advanceDays(1);
    expect(await ok(decide(APPROVE))).toEqual(answers[0]);

    const before = await seen();
    expect(before).toMatchObject({ state: 'approved', effect: { isRecord: true } });
    expect((await decide({ verdict: 'reject', reason: 'depth' })).status).toBe(409);
    expect((await decide(APPROVE, rival)).body.code).toBe('already_decided');
    expect(await seen()).toEqual(before);
    expect((await ok(lifter.get('/rankings/progress'))).records).toHaveLength(1);
  });

  it('needs a live claim of its own', async () => {
    const { id, decide, seen } = await opened();
    expect((await decide(APPROVE, rival)).body.code).toBe('held_by_another');

    server.clock.advance(CLAIM_MINUTES * 60_000);
    expect(await decide(APPROVE)).toMatchObject({ status: 409, body: { code: 'no_claim' } });
    await ok(rival.post(`/judge/${id}/claim`));
    expect((await decide(APPROVE)).body.message).toContain(`@${rival.handle}`);
    expect((await seen()).state).toBe('in_review');
  });

  it('shows the lifter the reason, the note and the frame, and keeps the try', async () => {
    const { lifter, decide, seen } = await opened();
    const rejection = { verdict: 'reject', reason: 'depth', note: ' <b>High</b> ', frameAt: 2.517 };
    await ok(decide(rejection));
    await ok(decide(rejection));

    expect(await seen()).toMatchObject({
      state: 'rejected',
      rejectReason: 'depth',
      judgeNote: '<b>High</b>',
      judgeFrameAt: 2.517,
    });
    const me = await ok(lifter.get('/me'));
    expect([me.quota.prTriesLeft, me.records.squat]).toEqual([2, null]);
  });

  it('must fit the kind and the video', async () => {
    const { decide, seen } = await opened('bench');
    for (const [field, rejection] of [
      ['reason', { reason: 'depth' }],
      ['reason', {}],
      ['note', { reason: 'other', note: '  ' }],
      ['note', { reason: 'other', note: '\u200b' }],
      ['note', { reason: 'plates', note: 'x'.repeat(501) }],
      ['frameAt', { reason: 'plates', frameAt: 60 }],
    ]) {
      const answer = await decide({ verdict: 'reject', ...rejection });
      expect(answer).toMatchObject({ status: 400, body: { field } });
    }
    expect((await seen()).state).toBe('in_review');
  });

  it('returns the try once for a void, and is stale after the lifter queues it again', async () => {
    const { id, lifter, decide, seen } = await opened();
    await ok(decide({ verdict: 'void' }));
    await ok(decide({ verdict: 'void' }));
    expect(await seen()).toMatchObject({ state: 'expired', expiryCause: 'voided' });
    expect((await ok(lifter.get('/me'))).quota.prTriesLeft).toBe(3);

    await ok(lifter.post(`/submissions/${id}/requeue`));
    expect((await decide({ verdict: 'void' })).status).toBe(409);
  });
});

describe('the evidence', () => {
  it('holds the frame times, the weigh-in, earlier verdicts and the flags', async () => {
    const lifter = await server.lifter();
    await verifyAll(lifter, judge);
    server.clock.advanceDays(32);
    const missed = await submitTake(lifter, 'squat', 260);
    await decideTake(judge, missed.id, { verdict: 'reject', reason: 'depth' });
    const { id } = await submitTake(lifter, 'squat', 280);

    const item = caseSchema.parse(await ok(judge.get(`/judge/${id}`)));
    expect(item).toMatchObject({ state: 'pending', weighIn: { kg: 90 }, source: 'phone' });
    expect(item.earlier).toHaveLength(5);
    expect(item.earlier[0]).toMatchObject({ claimedKg: 260, rejectReason: 'depth' });
    expect(item.flags.map(({ code }) => code)).toEqual(['large_jump', 'top_ten']);
    expect(item.video.frameTimes.length).toBeGreaterThan(100);
    expect((await fetch(item.video.link.url, { method: 'HEAD' })).status).toBe(200);
  });

  it('flags a change of bodyweight above 5%', async () => {
    const lifter = await server.lifter();
    await verifyTake(lifter, judge, 'bodyweight', 100);
    server.clock.advanceDays(32);
    const { id } = await submitTake(lifter, 'bodyweight', 94);
    expect((await ok(judge.get(`/judge/${id}`))).flags).toEqual([
      { code: 'bodyweight_change', message: '6% lighter than the last weigh-in of 100 kg' },
    ]);
  });
});
