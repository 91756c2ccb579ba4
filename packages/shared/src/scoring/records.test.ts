import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { millisecondsInDay } from 'date-fns/constants';
import { SUBMISSION_KINDS, type SubmissionKind } from '../submissions';
import {
  currentRecord,
  daysLeft,
  expiryOf,
  nextLapse,
  scoreHistory,
  shownRecord,
  strengthAt,
  strengthIfPassed,
} from '.';

const day = (n: number) => new Date(Date.UTC(2027, 0, 1) + n * millisecondsInDay);

function record(kind: SubmissionKind, kg: number, verified = 0, recorded = verified) {
  const verifiedAt = day(verified);
  return { kind, kg, recordedAt: day(recorded), verifiedAt, expiresAt: expiryOf(verifiedAt) };
}

const full = [
  record('bodyweight', 90),
  record('squat', 250, 1),
  record('bench', 160, 2),
  record('deadlift', 290, 3),
];

describe('records', () => {
  it('count days left upwards and lapse at the very instant', () => {
    const squat = record('squat', 200);
    const left = [-0.001, 0, 0.5, 89.99, 90, 91].map((n) => daysLeft(squat.expiresAt, day(n)));
    expect(left).toEqual([90, 90, 90, 1, 0, 0]);
    expect(currentRecord([squat], 'squat', new Date(+day(90) - 1))).toBe(squat);
    expect(currentRecord([squat], 'squat', day(90))).toBeUndefined();
  });

  it('let a lighter lift take over, and show it once it has lapsed too', () => {
    const records = [record('squat', 200), record('squat', 180, 80)];
    const shown = [89, 90, 200].map((n) => shownRecord(records, 'squat', day(n))?.kg);
    expect(shown).toEqual([200, 180, 180]);
  });

  it('take the weigh-in filmed last, in whatever order they were judged', () => {
    const records = [record('bodyweight', 88, 5, 4), record('bodyweight', 92, 6, 1)];
    expect(currentRecord(records, 'bodyweight', day(7))?.kg).toBe(88);
  });

  it('renew a repeated lift and keep its earlier place in a tie', () => {
    const records = [...full, record('squat', 250, 40)];
    expect(currentRecord(records, 'squat', day(41))?.expiresAt).toEqual(day(130));
    expect(strengthAt('male', records, day(41))?.since).toMatchObject({
      squat: day(1),
      score: day(3),
    });
  });
});

describe('strength', () => {
  it('needs all four records', () => {
    expect(strengthAt('male', full.slice(1), day(4))).toBeNull();
    expect(strengthAt('male', full, day(4))).toMatchObject({ score: 452.6, tier: 4 });
    expect(strengthAt('male', full, day(90))).toBeNull();
  });

  it('gains from a heavier pass and loses nothing to a lighter one', () => {
    const lifter = { sexCategory: 'male', records: full } as const;
    const after = (kg: number) => strengthIfPassed(lifter, { kind: 'bench', kg }, day(4))?.score;
    expect([after(170), after(100)]).toEqual([459.1, 452.6]);
  });

  it('stays the same until the next lapse', () => {
    const records = fc.array(
      fc
        .tuple(fc.constantFrom(...SUBMISSION_KINDS), fc.integer({ min: 8, max: 11 }), fc.nat(80))
        .map(([kind, tens, verified]) => record(kind, tens * 10, verified)),
    );
    fc.assert(
      fc.property(records, (more) => {
        const all = [...full, ...more];
        const strength = strengthAt('female', all, day(80))!;
        expect(strengthAt('female', all, new Date(+nextLapse(all, day(80))! - 1))).toEqual(
          strength,
        );
      }),
      { seed: 4 },
    );
  });

  it('has a history of approvals and lapses', () => {
    const records = [...full, record('bench', 170, 30), record('bodyweight', 90, 60)];
    expect(scoreHistory('male', records, day(100))).toEqual([
      { at: day(3), score: 452.6 },
      { at: day(30), score: 459.1 },
      { at: day(91), score: null },
    ]);
  });
});
