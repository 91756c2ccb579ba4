import { shiftDate, weekOf, type LocalDate, type WeekStart } from './calendar';

export const DEFAULT_WEEKLY_GOAL = 3;
export const GRID_WEEKS = 12;

export interface TrainingCalendar {
  /** How many finished workouts with a completed set began on each day. */
  workoutsByDay: ReadonlyMap<LocalDate, number>;
  /** Each goal holds from the week of the day on which it was set. */
  goals: readonly { setOn: LocalDate; sessions: number }[];
  weekStart: WeekStart;
  today: LocalDate;
}

export interface TrainingWeek {
  start: LocalDate;
  days: { date: LocalDate; workouts: number }[];
  workouts: number;
  goal: number;
  met: boolean;
}

export interface Consistency {
  thisWeek: TrainingWeek;
  /** The last twelve weeks, oldest first. */
  grid: TrainingWeek[];
  currentStreak: number;
  longestStreak: number;
}

export function consistencyOf(calendar: TrainingCalendar): Consistency {
  const { workoutsByDay, weekStart, today } = calendar;
  const goals = [...calendar.goals].sort((a, b) => (a.setOn < b.setOn ? -1 : 1));

  const weekFrom = (start: LocalDate): TrainingWeek => {
    const days = Array.from({ length: 7 }, (_, offset) => {
      const date = shiftDate(start, offset);
      return { date, workouts: workoutsByDay.get(date) ?? 0 };
    });
    const nextStart = shiftDate(start, 7);
    const goal = goals.findLast(({ setOn }) => setOn < nextStart)?.sessions ?? DEFAULT_WEEKLY_GOAL;
    const workouts = days.reduce((sum, day) => sum + day.workouts, 0);
    return { start, days, workouts, goal, met: workouts >= goal };
  };

  const thisWeek = weekFrom(weekOf(today, weekStart));
  const firstDay = [...workoutsByDay.keys()].reduce((a, b) => (a < b ? a : b), today);

  let streak = 0;
  let longest = 0;
  for (let at = weekOf(firstDay, weekStart); at < thisWeek.start; at = shiftDate(at, 7)) {
    streak = weekFrom(at).met ? streak + 1 : 0;
    longest = Math.max(longest, streak);
  }
  // The week under way adds to a streak once met, and cannot break one before it ends.
  const currentStreak = streak + Number(thisWeek.met);

  return {
    thisWeek,
    grid: Array.from({ length: GRID_WEEKS }, (_, index) =>
      weekFrom(shiftDate(thisWeek.start, (index + 1 - GRID_WEEKS) * 7)),
    ),
    currentStreak,
    longestStreak: Math.max(longest, currentStreak),
  };
}
