import { HOUR_MS } from '@vpr/shared/core';
import { historySchema } from '@vpr/shared/judging';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { users } from '../../src/modules/accounts/accounts.tables';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { decideTake, submitTake, verifyAll, verifyTake } from '../support/takes';

const server = useServer();

it('reverses a decision either way, and the record, score and rank follow', async () => {
  const [lifter, judge] = [await server.lifter(), await server.judge()];
  await verifyAll(lifter, judge, { bodyweight: 90, bench: 160, deadlift: 290 });
  const { id } = await verifyTake(lifter, judge, 'squat', 250);
  const reverse = (options) => server.command('judge reverse', [id], options);

  await expect(reverse({ reason: ' ' })).rejects.toThrow('The reason cannot be blank.');
  await expect(reverse({ reason: 'x', code: 'scale_not_visible' })).rejects.toThrow('not apply');
  expect(await reverse({ reason: 'High on review', code: 'Depth' })).toContain('Now: unranked');
  expect(await ok(lifter.get('/me'))).toMatchObject({ standing: null, records: { squat: null } });
  expect(await ok(lifter.get(`/submissions/${id}`))).toMatchObject({
    state: 'rejected',
    rejectReason: 'depth',
    judgeNote: 'High on review',
  });
  expect((await judge.post(`/judge/${id}/decision`, { verdict: 'approve' })).status).toBe(409);
  expect(await ok(judge.get('/judge/figures'))).toMatchObject({ approved: 4, reversed: 1 });

  expect(await reverse({ reason: 'Appeal upheld' })).toContain('Now: 452.6, #1');
  expect(await server.command('judge submissions', [lifter.handle])).toContain(id);
  expect((await server.command('judge trail', [id])).split('\n').slice(1)).toEqual([
    expect.stringMatching(`@${judge.handle} +claimed$`),
    expect.stringMatching(`@${judge.handle} +approved$`),
    expect.stringMatching('the operator +reversed to rejected +depth "High on review"$'),
    expect.stringMatching('the operator +reversed to approved +"Appeal upheld"$'),
  ]);

  await server.command('lifter category', [lifter.handle, 'Female']);
  expect((await ok(lifter.get('/rankings?scope=world&sex=male'))).total).toBe(0);
  expect((await ok(lifter.get('/me'))).standing.score).toBeGreaterThan(600);
});

it('reports the backlog, review times and approval rates', async () => {
  server.clock.advanceDays(40);
  const [lifter, judge] = [await server.lifter(), await server.judge()];
  const [prompt, late, waiting] = [
    await submitTake(lifter),
    await submitTake(lifter),
    await submitTake(lifter),
  ];
  server.clock.advance(10 * HOUR_MS);
  await decideTake(judge, prompt.id);
  server.clock.advance(70 * HOUR_MS);
  await ok(judge.post(`/judge/${late.id}/claim`));
  server.clock.advance(60_000);
  await decideTake(judge, late.id, { verdict: 'reject', reason: 'depth' });

  const report = await server.command('judge report');
  expect(report).toMatch(/^standard +1 +1 +80 h$/m);
  expect(report).toMatch(/^standard +72 h +2 +50% +45 h +73 h$/m);
  expect(report).toMatch(new RegExp(`^@${judge.handle} +2 +50% +0 +0 +30 s$`, 'm'));
  await expect(server.command('judge reverse', [waiting.id], { reason: 'x' })).rejects.toThrow(
    'Only an approval or a rejection',
  );
});

it('keeps the trail, without the name, when a lifter or a judge is deleted', async () => {
  const [leaving, staying] = [await server.lifter(), await server.lifter()];
  const judge = await server.judge();
  const rejection = { verdict: 'reject', reason: 'other', note: 'Filmed in a mirror' };
  await decideTake(judge, (await submitTake(leaving)).id, rejection);
  const { id } = await verifyTake(staying, judge);

  await server.db.delete(users).where(eq(users.id, leaving.id));
  expect(historySchema.parse(await ok(judge.get('/judge/history'))).items).toMatchObject([
    { verdict: 'approve', submission: { id, handle: staying.handle } },
    { verdict: 'reject', reason: 'other', note: null, submission: null },
  ]);

  await server.db.delete(users).where(eq(users.id, judge.id));
  expect(await server.command('judge trail', [id])).toMatch(/a deleted judge +approved/);
  expect((await ok(staying.get('/me'))).records.squat.kg).toBe(100);
});
