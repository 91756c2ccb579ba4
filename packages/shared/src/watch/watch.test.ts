import { describe, expect, test } from 'vitest';
import { toKg } from '../weights';
import {
  figuresLifted,
  readMessage,
  reportSchema,
  snapshotMessageSchema,
  toWatchWorkout,
  WATCH_RULES,
} from '.';
import fixtures from './fixtures.json';

describe('the fixtures that Swift is tested on too', () => {
  test('hold the same rules', () => {
    expect(WATCH_RULES).toEqual(fixtures.rules);
  });

  test.each(Object.entries(fixtures.snapshots))('snapshot %s keeps every field', (_, message) => {
    expect(readMessage(snapshotMessageSchema, JSON.stringify(message))).toEqual(message);
  });

  test.each(Object.entries(fixtures.reports))('report %s keeps every field', (_, message) => {
    expect(readMessage(reportSchema, JSON.stringify(message))).toEqual(message);
  });

  test.each(fixtures.unreadableSnapshots)('%j is unreadable', (text) => {
    expect(readMessage(snapshotMessageSchema, text)).toBeNull();
  });
});

const set = (number: number, changes = {}) => ({
  id: `set-${number}`,
  exerciseId: 'squat',
  exerciseName: 'Squat',
  number,
  outOf: 3,
  weightKg: 140,
  reps: 5,
  warmUp: false,
  restSeconds: 120,
  completedAt: null,
  label: 'none' as const,
  ...changes,
});

const workout = (sets, changes = {}) =>
  toWatchWorkout({
    workoutId: 'workout-1',
    name: 'Legs',
    startedAt: fixtures.snapshots.training.workout.startedAt,
    unit: 'kg',
    sets,
    rest: null,
    ...changes,
  });

describe('the workout sent to the watch', () => {
  test('is written as the fixture has it', () => {
    expect(workout([set(1), set(2), set(3)])).toEqual(fixtures.snapshots.training.workout);
  });

  test('goes on below the last set done, then comes back for those passed over', () => {
    const { plan, label } = workout([
      set(1),
      set(2, { completedAt: 5, label: 'best_ever' }),
      set(3, { label: 'beat_last' }),
    ]);
    expect(plan.map(({ id }) => id)).toEqual(['set-3', 'set-1']);
    expect(label).toBe('Best ever');
  });

  test('shows pounds as they were typed', () => {
    const { plan } = workout([set(1, { weightKg: toKg(233, 'lb') })], { unit: 'lb' });
    expect(plan[0]).toMatchObject({ weight: 233, unit: 'lb' });
  });

  test('fits one message, however long the workout', () => {
    const long = { id: 'x'.repeat(64), exerciseName: '🏋'.repeat(80), warmUp: true };
    const sets = Array.from({ length: 500 }, (_, index) => set(index, long));
    expect(new Blob([JSON.stringify(workout(sets))]).size).toBeLessThan(48_000);
  });
});

test.each([
  ['an edit on the phone stands', {}, { weightKg: 105, reps: 4 }, [105, 4]],
  ['the crown wins its own field', { correctedReps: 3 }, { weightKg: 105, reps: 4 }, [105, 3]],
  ['cleared reps are those shown', {}, { weightKg: 100, reps: 0 }, [100, 5]],
  [
    'pounds are converted',
    { correctedWeight: { value: 100, unit: 'lb' as const } },
    { weightKg: 100, reps: 5 },
    [toKg(100, 'lb'), 5],
  ],
  [
    'impossible figures cannot jam the outbox',
    { correctedWeight: { value: 9999, unit: 'kg' as const }, correctedReps: 0 },
    { weightKg: 100, reps: 5 },
    [1000, 1],
  ],
])('%s', (_, crown, onPhone, [weightKg, reps]) => {
  expect(figuresLifted({ setId: 'set-1', reps: 5, ...crown }, onPhone)).toEqual({ weightKg, reps });
});
