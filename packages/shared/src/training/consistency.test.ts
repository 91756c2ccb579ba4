import { expect, test } from 'vitest';
import { shiftDate } from './calendar';
import { consistencyOf } from './consistency';

const MONDAY = '2030-03-04';

/** So many workouts in each week from MONDAY on, seen on the Sunday of the last. */
function after(perWeek, goals = []) {
  return consistencyOf({
    workoutsByDay: new Map(perWeek.map((count, week) => [shiftDate(MONDAY, week * 7), count])),
    goals,
    weekStart: 'monday',
    today: shiftDate(MONDAY, perWeek.length * 7 - 1),
  });
}

test('the current week counts once met, and breaks nothing before then', () => {
  expect(after([3, 3, 2]).currentStreak).toBe(2);
  expect(after([3, 3, 3]).currentStreak).toBe(3);
});

test('a missed week ends a streak, and the longest is remembered', () => {
  expect(after([3, 4, 3, 2, 3, 0])).toMatchObject({ currentStreak: 1, longestStreak: 3 });
  expect(after([3, 0, 0])).toMatchObject({ currentStreak: 0, longestStreak: 1 });
});

test('a new goal applies from its own week and rewrites no earlier one', () => {
  const inThirdWeek = (sessions) => [{ setOn: shiftDate(MONDAY, 18), sessions }];
  expect(after([3, 3, 3], inThirdWeek(5)).currentStreak).toBe(2);
  expect(after([1, 1, 1], inThirdWeek(1)).currentStreak).toBe(1);
});

test('the grid is twelve whole weeks that end with this one', () => {
  const { grid, thisWeek } = after([1]);
  expect(grid.flatMap((week) => week.days)).toHaveLength(84);
  expect([grid[0].start, grid[11]]).toEqual(['2029-12-17', thisWeek]);
});
