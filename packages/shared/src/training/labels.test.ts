import { describe, expect, test } from 'vitest';
import { toKg } from '../weights';
import { baselineAfter, labelSets, NO_HISTORY } from './labels';
import { estimatedMaxKg, strengthOf } from './strength';

const set = (weightKg, reps, more = {}) => ({
  weightKg,
  reps,
  bodyweightKg: 80,
  warmUp: false,
  completedAt: '2030-01-01T00:00:00.000Z',
  ...more,
});

/** The labels of the last of these sessions. */
function labels(...sessions) {
  const past = sessions.slice(0, -1).reduce((base, sets) => baselineAfter(sets, base), NO_HISTORY);
  return labelSets(sessions.at(-1), past);
}

describe('the estimated 1RM', () => {
  test('is weight × (1 + reps/30), from one rep', () => {
    expect(estimatedMaxKg(set(100, 6))).toBe(120);
    expect(estimatedMaxKg(set(90, 1))).toBeCloseTo(93);
    expect(estimatedMaxKg(set(90, 0))).toBe(0);
  });

  test.each(['kg', 'lb'] as const)('ties exactly in %s', (unit) => {
    for (let scale = 0.25; scale <= 20; scale += 0.25) {
      const [two, ten] = [set(toKg(50 * scale, unit), 2), set(toKg(40 * scale, unit), 10)];
      expect(strengthOf(two)).toBe(strengthOf(ten));
    }
  });
});

describe('records', () => {
  test('the very first set earns nothing, and counts as history for the second', () => {
    expect(labels([set(100, 5), set(100, 6)])).toEqual(['none', 'best_ever']);
  });

  test('bodyweight decides between the three kinds', () => {
    const last = [set(100, 5)];
    expect(labels(last, [set(100, 6)])).toEqual(['best_ever']);
    expect(labels(last, [set(100, 6, { bodyweightKg: 90 })])).toEqual(['absolute_pr']);
    expect(labels(last, [set(100, 5, { bodyweightKg: 75 })])).toEqual(['p4p_pr']);
  });

  test('pound for pound needs a bodyweight now and before', () => {
    const unweighed = { bodyweightKg: null };
    expect(labels([set(100, 5)], [set(100, 6, unweighed)])).toEqual(['absolute_pr']);
    expect(labels([set(100, 5, unweighed)], [set(20, 5)])).toEqual(['none']);
  });

  test('equalling is no record', () => {
    expect(labels([set(50, 2)], [set(40, 10), set(50, 2)])).toEqual(['none', 'none']);
  });

  test('warm-ups earn nothing and count toward nothing', () => {
    const warmUp = set(200, 5, { warmUp: true });
    expect(labels([set(100, 5)], [warmUp], [warmUp, set(100, 6)])).toEqual(['none', 'best_ever']);
  });

  test('a planned set foresees the plan above it, and takes nothing from a done one', () => {
    const planned = set(110, 5, { completedAt: null });
    expect(labels([set(100, 5)], [planned, planned, set(105, 5)])).toEqual([
      'best_ever',
      'beat_last',
      'best_ever',
    ]);
  });
});

test.each([
  [102.5, 1, 'beat_last'],
  [100, 6, 'beat_last'],
  [80, 11, 'beat_last'],
  [90, 10, 'beat_last'],
  [100, 5, 'none'],
  [90, 5, 'none'],
  [20, 6, 'none'],
  [90, 7, 'none'],
])('after 100×5 and 80×10, %d×%d is %s', (weightKg, reps, label) => {
  const last = [set(100, 5), set(80, 10)];
  expect(labels([set(200, 5)], last, [set(weightKg, reps)])).toEqual([label]);
});

test('an unweighted set can only beat last', () => {
  expect(labels([set(0, 8)], [set(0, 9, { bodyweightKg: 70 })])).toEqual(['beat_last']);
});
