import { scoreOf, performanceOf, tierOf } from '@vpr/shared/scoring';
import { beforeAll, expect, it } from 'vitest';
import { drawCrowd } from '../../src/modules/samples/crowd';
import { Dice } from '../../src/modules/samples/dice';
import { SampleData } from '../../src/modules/samples/sample-data';
import { createClient, ok } from '../support/client';
import { useServer } from '../support/server';
import { decideTake } from '../support/takes';

const server = useServer();
const signIn = (as) => server.visitor.post('/auth/sample', { as });
const tryAs = async (as) => createClient(server.url, (await ok(signIn(as))).token);

beforeAll(async () => {
  // The last day of a long month is when the sample lifter's records are oldest.
  server.clock.set('2030-08-31T23:00:00Z');
  expect((await signIn('lifter')).body.code).toBe('no_samples');
  await server.app.get(SampleData).load();
});

it('draws lifters whose tiers are spread like real meet results', () => {
  const men = drawCrowd(new Dice(), 2000).filter(({ sexCategory }) => sexCategory === 'male');
  const tiers = men.map(({ records }) => tierOf(scoreOf(performanceOf('male', records))));
  const share = (tier) => tiers.filter((other) => other === tier).length / men.length;
  // OpenPowerlifting's men, 2022 to 2024.
  for (const [index, real] of [0.008, 0.119, 0.586, 0.272, 0.014].entries()) {
    expect(Math.abs(share(index + 1) - real)).toBeLessThan(0.03);
  }
});

it('shows a newcomer the whole loop', async () => {
  const [lifter, judge] = [await tryAs('lifter'), await tryAs('judge')];
  expect(await ok(lifter.get('/me'))).toMatchObject({
    user: { isSample: true },
    standing: { tier: 3 },
    quota: { prTriesLeft: 2, weighInsLeft: 1 },
  });

  const { items } = await ok(judge.get('/judge/queue'));
  expect(new Set(items.map(({ priority }) => priority)).size).toBe(2);
  const [waiting, ...history] = (await ok(lifter.get('/submissions'))).items;
  expect(items[waiting.queuePlace - 1].id).toBe(waiting.id);
  expect(new Set(history.map(({ state }) => state))).toEqual(new Set(['approved', 'rejected']));

  const video = await fetch((await ok(judge.get(`/submissions/${waiting.id}/video`))).url);
  expect((await video.arrayBuffer()).byteLength).toBe(waiting.video.size);
  await decideTake(judge, waiting.id);
  expect((await ok(lifter.get('/me'))).standing.tier).toBe(4);
});

it('lets no sample account in when the same data is served in production', async () => {
  const judge = await tryAs('judge');
  server.settings.mode = 'production';
  const statuses = [(await signIn('judge')).status, (await judge.get('/me')).status];
  server.settings.mode = 'local';
  expect(statuses).toEqual([404, 401]);
});

it('clears every trace, as after an interrupted first start', async () => {
  const judge = await server.judge();
  await server.app.get(SampleData).clear();
  expect((await ok(judge.get('/rankings?scope=world&sex=male&lift=score'))).total).toBe(0);
  expect((await ok(judge.get('/judge/queue'))).items).toEqual([]);
});
