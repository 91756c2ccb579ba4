import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS } from '../core';
import { expiryOf, strengthAt } from '../scoring';
import { SUBMISSION_KINDS } from '../submissions';
import { viewRecords, withLapses, type Me } from '.';

const day = (n: number) => new Date(Date.UTC(2027, 0, 1) + n * DAY_MS);

it('ages a stored answer as the server would, with two records of each kind', () => {
  const take = fc.record({ kg: fc.constantFrom(80, 90, 100), verified: fc.nat(80) });
  const takes = fc.array(take, { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(takes, fc.integer({ min: 80, max: 180 }), (drawn, later) => {
      const records = drawn.map(({ kg, verified }, index) => {
        const at = day(verified);
        const kind = SUBMISSION_KINDS[index % 4]!;
        return { kind, kg, recordedAt: at, verifiedAt: at, expiresAt: expiryOf(at) };
      });
      const stored = {
        user: { sexCategory: 'female' },
        records: viewRecords(records, day(80)),
        standing: { score: strengthAt('female', records, day(80))?.score },
      } as Me;

      const aged = withLapses(stored, day(later));
      expect(aged.records).toEqual(viewRecords(records, day(later)));
      expect(aged.standing?.score).toBe(strengthAt('female', records, day(later))?.score);
    }),
    { seed: 4, numRuns: 300 },
  );
});
