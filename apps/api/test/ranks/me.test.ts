import { meOrNewcomerSchema, meSchema } from '@vpr/shared/me';
import { describe, expect, it } from 'vitest';
import { Sweeps } from '../../src/core/sweeps';
import { StandingsService } from '../../src/modules/standings/standings.service';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { approve, driftedCounts, rankedLifter } from './support';

const server = useServer();
const meOf = async (lifter) => meSchema.parse(await ok(lifter.get('/me')));
const profileOf = ({ handle, displayName, sexCategory, country, unit }) => ({
  handle,
  displayName,
  sexCategory,
  country,
  unit,
});

/** Lapses everyone from earlier tests, so that each starts with empty boards. */
const clearBoards = () => server.clock.advanceDays(100);

describe('GET /me', () => {
  it('answers before the profile is set up, and after', async () => {
    const account = await server.account();
    const newcomer = meOrNewcomerSchema.parse(await ok(account.get('/me')));
    expect(newcomer).toMatchObject({ user: { handle: null }, standing: null });

    const profile = { handle: '@Ada_1', displayName: 'Ada', sexCategory: 'female', unit: 'lb' };
    await ok(account.put('/me/profile', { ...profile, country: 'gb' }));
    expect(await meOf(account)).toMatchObject({
      user: { handle: 'ada_1', country: 'GB', role: 'lifter', isPro: false },
      standing: null,
      records: { squat: null, bench: null, deadlift: null, bodyweight: null },
      quota: { prTriesLeft: 3, weighInsLeft: 1 },
    });

    const second = await (await server.account()).put('/me/profile', { ...profile, country: 'GB' });
    expect(second).toMatchObject({ status: 409, body: { code: 'handle_taken', field: 'handle' } });
  });

  it('ranks a lifter with the fourth approval, and says what it moved', async () => {
    clearBoards();
    await rankedLifter(server, { country: 'SE' }, { squat: 260 });
    const lifter = await server.lifter();
    await approve(server, lifter, 'bodyweight', 90);
    await approve(server, lifter, 'squat', 250);
    const third = await approve(server, lifter, 'bench', 160);
    expect(third.effect).toEqual({ before: null, after: null, previousKg: null, isRecord: true });

    const second = {
      score: 452.6,
      tier: 4,
      countryRank: 1,
      countryTotal: 1,
      worldRank: 2,
      worldTotal: 2,
    };
    expect((await approve(server, lifter, 'deadlift', 290)).effect.after).toEqual(second);
    expect((await meOf(lifter)).standing).toEqual(second);

    const better = await approve(server, lifter, 'deadlift', 370);
    expect(better.effect).toEqual({
      before: second,
      after: { ...second, score: 504.3, tier: 5, worldRank: 1 },
      previousKg: 290,
      isRecord: true,
    });

    const standings = server.app.get(StandingsService);
    const reversal = await server.db.transaction((tx) => standings.revoke(tx, better));
    expect(reversal).toEqual({ before: better.effect.after, after: second });
  });

  it('follows a lapse at its instant, with no sweep', async () => {
    clearBoards();
    const [leader, chaser] = [await rankedLifter(server), await server.lifter()];
    server.clock.advanceDays(80);
    for (const [kind, kg] of Object.entries({
      bodyweight: 90,
      squat: 240,
      bench: 160,
      deadlift: 290,
    })) {
      await approve(server, leader, kind, kind === 'squat' ? 200 : kg);
      await approve(server, chaser, kind, kg);
    }

    server.clock.advanceDays(10);
    server.clock.advance(-1);
    expect((await meOf(chaser)).standing?.worldRank).toBe(2);
    expect((await meOf(leader)).records.squat).toMatchObject({ kg: 250, successor: { kg: 200 } });

    server.clock.advance(1);
    expect((await meOf(chaser)).standing).toMatchObject({ worldRank: 1, worldTotal: 2 });
    expect((await meOf(leader)).records.squat).toMatchObject({ kg: 200, lapsed: false });

    server.clock.advanceDays(80);
    expect(await meOf(leader)).toMatchObject({
      standing: null,
      records: { squat: { kg: 200, lapsed: true } },
    });
    expect(await ok(leader.get('/rankings'))).toEqual({ items: [], total: 0, me: null });
  });

  it('notices a lapse that another server brings close', async () => {
    clearBoards();
    const lifter = await server.lifter();
    for (const kind of ['bodyweight', 'squat', 'bench']) await approve(server, lifter, kind, 100);
    server.clock.advanceDays(90);
    server.clock.advance(-1);
    expect((await ok(lifter.get('/rankings'))).total).toBe(0);

    const elsewhere = new StandingsService(server.db, server.clock, new Sweeps());
    await approve({ ...server, app: { get: () => elsewhere } }, lifter, 'deadlift', 100);
    expect((await ok(lifter.get('/rankings'))).total).toBe(1);
    server.clock.advance(1);
    expect((await ok(lifter.get('/rankings'))).total).toBe(0);
  });

  it('leaves the lapsed out of the ranks that an approval reports', async () => {
    clearBoards();
    await rankedLifter(server, {}, { squat: 300 });
    server.clock.advanceDays(50);
    const lifter = await rankedLifter(server);
    server.clock.advanceDays(40);
    const { effect } = await approve(server, lifter, 'bench', 165);
    expect([effect.before, effect.after]).toMatchObject([{ worldRank: 1 }, { worldTotal: 1 }]);
  });
});

describe('PUT /me/profile', () => {
  it('lets anything be corrected before a first approval', async () => {
    const lifter = await server.lifter();
    for (const country of ['SE', 'DK']) {
      await ok(lifter.put('/me/profile', { ...profileOf(lifter), sexCategory: 'female', country }));
    }
    const expected = { country: 'DK', sexCategoryLocked: false, countryLockedUntil: null };
    expect((await meOf(lifter)).user).toMatchObject(expected);
  });

  it('then keeps the sex category, and moves country once in 90 days', async () => {
    clearBoards();
    await rankedLifter(server, { country: 'SE' }, { squat: 300 });
    const lifter = await rankedLifter(server);
    const save = (change) => lifter.put('/me/profile', { ...profileOf(lifter), ...change });

    const refused = await save({ sexCategory: 'female', displayName: 'Changed' });
    expect(refused).toMatchObject({ status: 409, body: { field: 'sexCategory' } });
    expect((await meOf(lifter)).user).toMatchObject({
      displayName: 'Test Lifter',
      sexCategory: 'male',
    });

    const moved = await ok(save({ country: 'SE' }));
    expect(moved.standing).toMatchObject({ countryRank: 2, countryTotal: 2 });
    expect((await ok(lifter.get('/rankings?scope=country&country=NO'))).total).toBe(0);

    server.clock.advanceDays(89);
    expect(await save({ country: 'DK' })).toMatchObject({
      status: 409,
      body: { field: 'country' },
    });
    await ok(save({ country: 'SE', unit: 'lb' }));
    server.clock.advanceDays(1);
    await ok(save({ country: 'DK' }));
    expect(await driftedCounts(server.db)).toEqual([]);
  });
});
