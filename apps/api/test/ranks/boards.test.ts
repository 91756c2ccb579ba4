import { randomUUID } from 'node:crypto';
import { boardPageSchema, MEASURES, progressSchema } from '@vpr/shared/rankings';
import { strengthAt, expiryOf } from '@vpr/shared/scoring';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { users } from '../../src/modules/accounts/accounts.tables';
import { ProspectsService } from '../../src/modules/rankings/prospects.service';
import { StandingsService } from '../../src/modules/standings/standings.service';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { approve, driftedCounts, rankedLifter } from './support';

const server = useServer();

describe('boards full of ties', () => {
  const crowd = [];

  beforeAll(async () => {
    const takes = (...weights) =>
      fc.record({ kg: fc.constantFrom(...weights), daysAgo: fc.constantFrom(0, 1, 2, 30) });
    const people = fc.record({
      country: fc.constantFrom('NO', 'NO', 'SE'),
      bodyweight: takes(82.5, 90),
      squat: takes(180, 180.5, 183.7, 200, 250),
      bench: takes(100, 100, 100, 100, 100, 100, 102.5, 97.5),
      deadlift: takes(220, 240),
    });
    const approvals = [];
    for (const { country, ...lifts } of fc.sample(people, {
      seed: 4,
      numRuns: 230,
      unbiased: true,
    })) {
      const lifter = await server.lifter({ country, handle: `crowd_${crowd.length}` });
      const records = Object.entries(lifts).map(([kind, { kg, daysAgo }]) => {
        const at = new Date(+server.clock.now() - daysAgo * 86_400_000);
        const record = { kind, kg, recordedAt: at, verifiedAt: at, expiresAt: expiryOf(at) };
        return { ...record, userId: lifter.id, submissionId: randomUUID() };
      });
      approvals.push(...records);
      crowd.push({ ...lifter, records });
    }
    await server.db.transaction((tx) => server.app.get(StandingsService).load(tx, approvals));
  });

  /** The board by plain sorting. */
  function expected(lift, country = undefined) {
    const lines = crowd
      .map((lifter) => ({ lifter, ...strengthAt('male', lifter.records, server.clock.now()) }))
      .filter(({ lifter, score }) => score && (!country || lifter.country === country))
      .map((line) => ({ ...line, value: line.weights[lift] ?? line.score }))
      .sort(
        (a, b) =>
          b.value - a.value ||
          a.since[lift] - b.since[lift] ||
          (a.lifter.id < b.lifter.id ? -1 : 1),
      );
    return lines.map(({ lifter, value, score, tier, weights }) => ({
      rank: lines.findIndex((line) => line.value === value) + 1,
      handle: lifter.handle,
      country: lifter.country,
      tier,
      score,
      kg: weights[lift],
      hasPage: false,
    }));
  }

  async function expectEveryBoard() {
    for (const lift of MEASURES) {
      for (const country of [undefined, 'NO', 'SE']) {
        const board = `lift=${lift}&${country ? `scope=country&country=${country}` : 'scope=world'}`;
        const rows = expected(lift, country);
        const own = rows.findIndex(({ handle }) => handle === crowd[7].handle);
        for (let page = 1; page <= 6; page++) {
          const answer = await ok(crowd[7].get(`/rankings?${board}&page=${page}`));
          expect(boardPageSchema.parse(answer)).toEqual({
            items: rows.slice((page - 1) * 50, page * 50),
            total: rows.length,
            me: rows[own] ?? null,
          });
        }
        const position = await ok(crowd[7].get(`/rankings/position?${board}`));
        expect(position).toEqual({ position: own + 1 || null });
      }
    }
  }

  it('lists every page of every board as sorting would', expectEveryBoard);

  it('finds handles by their start, as people type them', async () => {
    const search = async (typed) =>
      (await ok(crowd[0].get(`/rankings/search?lift=squat&handle=${encodeURIComponent(typed)}`)))
        .items;
    const found = await search(' @Crowd_22');
    expect(found).toHaveLength(11);
    expect(found[0]).toEqual(expected('squat').find(({ handle }) => handle === 'crowd_22'));
    for (const pattern of ['%', 'c_owd', "'", '\0']) expect(await search(pattern)).toEqual([]);
  });

  it('spreads a board over bins with no gaps', async () => {
    const { bins } = await ok(crowd[0].get('/rankings/spread?lift=deadlift'));
    const lifting = (weight) => expected('deadlift').filter(({ kg }) => kg === weight).length;
    expect(bins).toEqual([
      { from: 220, lifters: lifting(220) },
      { from: 230, lifters: 0 },
      { from: 240, lifters: lifting(240) },
    ]);
    expect((await ok(crowd[0].get('/rankings/spread?sex=female'))).bins).toEqual([]);
  });

  it('stays right through lapses and deletions, with no sweep', async () => {
    const [removed, cascaded] = crowd.splice(-2);
    await server.db.transaction((tx) => server.app.get(StandingsService).remove(tx, removed.id));
    await server.db.delete(users).where(eq(users.id, cascaded.id));
    server.clock.advanceDays(60);
    expect(expected('score').length).toBeLessThan(120);
    await expectEveryBoard();
    expect(await driftedCounts(server.db)).toEqual([]);
  });
});

describe('GET /rankings', () => {
  it.each([
    ['scope=galaxy', 'scope must be one of: country, world.'],
    ['sex=other', 'sex must be one of: male, female.'],
    ['lift=curl', 'lift must be one of: score, squat, bench, deadlift.'],
    ['country=ZZ', 'country must be a two-letter ISO code, such as NO.'],
    ['page=0', 'page must be a whole number from 1 to 1000000.'],
    ['page=1.5', 'page must be a whole number from 1 to 1000000.'],
    ['weightClass=93', 'Unknown filter: weightClass.'],
  ])('refuses %s by name', async (query, message) => {
    const answer = await (await server.lifter()).get(`/rankings?${query}`);
    expect(answer).toMatchObject({ status: 400, body: { message } });
  });

  it('has an empty page however far past the end', async () => {
    const lifter = await rankedLifter(server, { country: 'FI' });
    const page = await ok(lifter.get('/rankings?scope=Country&country=fi&page=1000000'));
    expect(page).toMatchObject({ items: [], total: 1, me: { rank: 1 } });
  });
});

describe('what it takes to move', () => {
  it('promises what a pass then does', async () => {
    const woman = { sexCategory: 'female', country: 'IS' };
    await rankedLifter(server, woman, { deadlift: 300 });
    const lifter = await rankedLifter(server, woman);
    const { places } = progressSchema.parse(await ok(lifter.get('/rankings/progress')));
    expect(places?.country).toEqual({ rank: 2, total: 2, next: { kg: 10, rank: 1 } });

    const preview = (kg) => ok(lifter.get(`/rankings/preview?kind=deadlift&kg=${kg}`));
    expect((await preview(299.5)).after.countryRank).toBe(2);
    const promised = await preview(300);
    server.clock.advanceDays(1);
    expect((await approve(server, lifter, 'deadlift', 300)).effect).toEqual(promised);

    const progress = await ok(lifter.get('/rankings/progress'));
    expect(progress.places.world).toEqual({ rank: 1, total: 2, next: null });
    expect(progress.scores.map(({ score }) => score)).toEqual([
      promised.before.score,
      promised.after.score,
    ]);
    expect(progress.records.filter(({ kind }) => kind === 'deadlift')).toMatchObject([
      { kg: 300, status: 'current' },
      { kg: 290, status: 'superseded' },
    ]);
    expect((await lifter.get('/rankings/preview?kind=squat&kg=501')).status).toBe(400);
  });

  it('names the top tens that a pass would improve', async () => {
    const lifter = await rankedLifter(
      server,
      { country: 'DK' },
      { squat: 50, bench: 50, deadlift: 50 },
    );
    const entered = (kg) =>
      server.app.get(ProspectsService).topTensEntered(lifter, { kind: 'bench', kg });
    expect(await entered(50)).toEqual([]);
    expect(await entered(170)).toEqual([
      { scope: 'country', measure: 'score', rank: 1 },
      { scope: 'country', measure: 'bench', rank: 1 },
      { scope: 'world', measure: 'bench', rank: 1 },
    ]);
  });
});
