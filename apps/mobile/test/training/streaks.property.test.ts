import { consistencyOf, localDateOf } from '@vpr/shared/training';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

const HOUR_MS = 3_600_000;
const zone = fc.constantFrom(
  'Europe/Berlin',
  'America/Santiago',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** Six weeks in which every one of these zones that changes its clocks does so. */
const FROM = Date.parse('2030-03-04T00:00Z');
const HOURS = 42 * 24;

/** Days since a Monday, by the zone's own wall clock and none of the code under test. */
function dayNumber(time, timeZone) {
  const date = new Date(time).toLocaleDateString('sv', { timeZone });
  return (Date.parse(date) - FROM) / (24 * HOUR_MS);
}

test('streaks follow each workout’s own local date, across zones and clock changes', () => {
  const moment = fc.record({ zone, hour: fc.nat(HOURS) });
  const calendar = fc.record({
    workouts: fc.array(moment, { minLength: 6, maxLength: 25, size: 'max' }),
    viewedIn: zone,
    goal: fc.integer({ min: 1, max: 4 }),
    weekStart: fc.constantFrom('monday', 'sunday'),
  });

  fc.assert(
    fc.property(calendar, ({ workouts, viewedIn, goal, weekStart }) => {
      const timeOf = (hour) => FROM + hour * HOUR_MS;
      const dateIn = ({ zone, hour }) => (vi.stubEnv('TZ', zone), localDateOf(timeOf(hour)));
      const weekIn = ({ zone, hour }) =>
        Math.floor((dayNumber(timeOf(hour), zone) + Number(weekStart === 'sunday')) / 7);
      const now = { zone: viewedIn, hour: HOURS };

      const workoutsByDay = new Map();
      for (const date of workouts.map(dateIn)) {
        workoutsByDay.set(date, (workoutsByDay.get(date) ?? 0) + 1);
      }
      const goals = [{ setOn: '2030-01-01', sessions: goal }];
      const actual = consistencyOf({ workoutsByDay, goals, weekStart, today: dateIn(now) });

      const weeks = workouts.map(weekIn);
      const marks = Array.from({ length: weekIn(now) + 2 }, (_, index) =>
        weeks.filter((week) => week === index - 1).length >= goal ? 'x' : '-',
      );
      const runs = marks.join('').replace(/-$/, '').split('-');
      expect(actual.currentStreak).toBe(runs.at(-1).length);
      expect(actual.longestStreak).toBe(Math.max(...runs.map((run) => run.length)));
    }),
    { seed: 6, numRuns: 100 },
  );
});
