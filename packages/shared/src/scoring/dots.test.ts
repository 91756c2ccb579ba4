import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dots, kgToScore, nextTier, scoreOf, tierInfo, tierOf, tierProgress } from '.';

describe('DOTS', () => {
  // Scores as published by OpenPowerlifting (https://www.openpowerlifting.org), public domain.
  it.each([
    ['female', 40.95, 246.5, 359.16],
    ['female', 62.64, 320.5, 345.91],
    ['female', 179.67, 485, 373.82],
    ['male', 54.45, 262.5, 240.92],
    ['male', 91.9, 597.5, 382.36],
  ] as const)('agrees with a published %s result at %d kg', (sex, kg, totalKg, published) => {
    const ours = dots({ sexCategory: sex, bodyweightKg: kg, totalKg });
    expect(Math.abs(ours - published)).toBeLessThan(0.0051);
  });

  it('scores 700 kg at 90 kg as 452.6, a problem', () => {
    const score = scoreOf({ sexCategory: 'male', bodyweightKg: 90, totalKg: 700 });
    expect([score, tierInfo(tierOf(score)).name]).toEqual([452.6, 'problem']);
  });

  it('gives nothing for a bodyweight beyond the curve', () => {
    expect(scoreOf({ sexCategory: 'female', bodyweightKg: 250, totalKg: 400 })).toBe(308.3);
    const at = (bodyweightKg: number) => dots({ sexCategory: 'male', bodyweightKg, totalKg: 400 });
    expect([at(30), at(250)]).toEqual([at(40), at(210)]);
  });

  it('names the least extra total that reaches a score', () => {
    const performances = fc.record({
      sexCategory: fc.constantFrom('male', 'female'),
      bodyweightKg: fc.integer({ min: 3000, max: 25_000 }).map((n) => n / 100),
      totalKg: fc.integer({ min: 6000, max: 150_000 }).map((n) => n / 100),
    });
    fc.assert(
      fc.property(performances, fc.integer({ min: 1, max: 2000 }), (performance, tenths) => {
        const target = (Math.round(scoreOf(performance) * 10) + tenths) / 10;
        const kg = kgToScore(performance, target);
        const adding = (more: number) =>
          scoreOf({ ...performance, totalKg: performance.totalKg + more });
        expect(adding(kg)).toBeGreaterThanOrEqual(target);
        expect(adding(kg - 0.5)).toBeLessThan(target);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });
});

describe('tiers', () => {
  it('change at each hundred from 200 to 700', () => {
    const scores = [0, 199.9, 200, 299.9, 300, 400, 500, 600, 699.9, 700, 1500];
    expect(scores.map(tierOf)).toEqual([1, 1, 2, 2, 3, 4, 5, 6, 6, 7, 7]);
  });

  it('measure the way to the next, and end at the seventh', () => {
    expect([nextTier(400)?.name, tierProgress(425)]).toEqual(['freak', 0.25]);
    expect([nextTier(700), tierProgress(700)]).toEqual([undefined, 1]);
    expect(tierInfo(7)).toMatchObject({ name: 'asdfjkl', spokenName: 'tier seven' });
  });
});
