import { setTimeout } from 'node:timers/promises';
import { MEASURES } from '@vpr/shared/rankings';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Sweeps } from '../../src/core/sweeps';
import { lifters, users } from '../../src/modules/accounts/accounts.tables';
import { boardValueOf } from '../../src/modules/standings/board';
import { entryOf } from '../../src/modules/standings/standings.queries';
import { StandingsService } from '../../src/modules/standings/standings.service';
import { standings as standingsTable } from '../../src/modules/standings/standings.tables';
import { useServer } from '../support/server';
import { approve, driftedCounts, PROBLEM, rankedLifter } from './support';

const server = useServer();

// PGlite runs one transaction at a time, so the long run is for PostgreSQL, where they race.
const APPROVALS_EACH = process.env.TEST_DATABASE_URL ? 150 : 10;
const LIFTERS = 40;

it('neither deadlocks nor drifts with 8 approvers, lapses, moves and deletions at once', async () => {
  const standings = server.app.get(StandingsService);
  const crowd = [];
  for (let index = 0; index < LIFTERS; index++) {
    crowd.push(await rankedLifter(server, { country: index % 2 ? 'NO' : 'SE' }));
    server.clock.advanceDays(2);
  }
  const doomed = crowd.slice(0, LIFTERS / 4);
  const steps = fc.tuple(fc.nat(LIFTERS - 1), fc.constantFrom(...Object.keys(PROBLEM)), fc.nat(9));
  let done = 0;
  let running = true;

  async function approver(seed) {
    for (const [index, kind, extra] of fc.sample(steps, {
      seed,
      numRuns: APPROVALS_EACH,
      unbiased: true,
    })) {
      const approval = await approve(server, crowd[index], kind, PROBLEM[kind] + extra * 2.5).catch(
        (error) => void expect(error.message).toMatch(/has no profile/),
      );
      if (approval && extra === 0)
        await unlessDeleted((tx) => standings.revoke(tx, approval), approval.userId);
      if (extra === 1) {
        const to = { country: seed % 2 ? 'NO' : 'SE', sexCategory: seed % 3 ? 'male' : 'female' };
        await unlessDeleted((tx) => standings.move(tx, crowd[index].id, to), crowd[index].id);
      }
      server.clock.advanceDays(0.25);
      done++;
      // PGlite answers without leaving the event loop's turn, which would starve the readers.
      await setTimeout();
    }
  }

  function unlessDeleted(change, userId) {
    return server.db.transaction(async (tx) => (await standings.lock(tx, userId)) && change(tx));
  }

  /** A reader on another server, which shares no lapse in progress with this one. */
  async function reader(deletes) {
    const elsewhere = new StandingsService(server.db, server.clock, new Sweeps());
    while (running || doomed.length > 0) {
      await setTimeout(1);
      await elsewhere.settleLapses();
      const isDue = deletes && done / (8 * APPROVALS_EACH) > 1 - doomed.length / (LIFTERS / 4);
      const lifter = isDue && doomed.pop();
      if (lifter) {
        await server.db.transaction(async (tx) => {
          await standings.remove(tx, lifter.id);
          await tx.delete(users).where(eq(users.id, lifter.id));
        });
      }
    }
  }

  const approvers = Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(approver));
  await Promise.all([
    approvers.finally(() => (running = false)),
    reader(true),
    reader(true),
    reader(false),
  ]);

  const now = await standings.settleLapses();
  const left = await server.db
    .select()
    .from(lifters)
    .innerJoin(standingsTable, eq(standingsTable.userId, lifters.id));
  expect(left).toHaveLength(LIFTERS * 0.75);
  expect(left.filter((row) => row.standings.score).length).toBeGreaterThan(0);
  for (const { lifters: lifter, standings: kept } of left) {
    const { strength } = entryOf({ ...lifter, records: await standings.recordsOf(lifter.id) }, now);
    expect(kept).toMatchObject({ country: lifter.country, sexCategory: lifter.sexCategory });
    expect(MEASURES.map((measure) => kept[measure])).toEqual(
      MEASURES.map((measure) => strength && boardValueOf(measure, strength)),
    );
  }
  expect(await driftedCounts(server.db)).toEqual([]);
});
