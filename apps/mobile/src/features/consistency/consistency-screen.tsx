import { TRAINING_LIMITS } from '@vpr/shared/training';
import type { ReactNode } from 'react';
import { Card, Field, FigureStrip, Loaded, Screen, Segmented, Text } from '@/components/ui';
import { plural } from '@/features/workout/format';
import { attempt, LogGate, useLedger, useLog } from '@/features/workout/log-context';
import { useToday } from '@/features/workout/use-today';
import { useConsistency } from './use-consistency';
import { WeekGrid } from './week-grid';

const GOALS = Array.from({ length: TRAINING_LIMITS.weeklyGoal.max }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

const WEEK_STARTS = [
  { value: 'monday', label: 'Monday' },
  { value: 'sunday', label: 'Sunday' },
] as const;

const weeks = (value: number) => ({ value, unit: value === 1 ? 'week' : 'weeks' });

export function ConsistencyScreen(): ReactNode {
  return (
    <LogGate title="Consistency" back="/workout">
      <Streaks />
    </LogGate>
  );
}

function Streaks(): ReactNode {
  const log = useLog();
  const today = useToday();
  const weekStart = useLedger((state) => state.preferences.weekStart);
  const query = useConsistency(today);
  return (
    <Screen title="Consistency" back="/workout" width="form">
      <Loaded query={query}>
        {({ thisWeek, grid, currentStreak, longestStreak }) => (
          <>
            <FigureStrip
              figures={[
                { label: 'Streak', color: 'accent', ...weeks(currentStreak) },
                { label: 'Longest', ...weeks(longestStreak) },
                { label: 'This week', value: thisWeek.workouts, unit: `of ${thisWeek.goal}` },
              ]}
            />
            <Card>
              <WeekGrid weeks={grid} today={today} />
              <Text variant="small" color="muted">
                {thisWeek.met
                  ? 'Goal met this week.'
                  : `${plural(thisWeek.goal - thisWeek.workouts, 'workout')} to go this week.`}{' '}
                A dot marks each week that met its goal.
              </Text>
            </Card>
            <Field label="Workouts a week" hint="A new goal applies from this week on.">
              <Segmented
                label="Weekly goal"
                options={GOALS}
                value={thisWeek.goal}
                onChange={(sessions) => attempt(log.setWeeklyGoal(sessions))}
              />
            </Field>
            <Field label="Weeks start on">
              <Segmented
                label="Weeks start on"
                options={WEEK_STARTS}
                value={weekStart}
                onChange={(day) => attempt(log.setPreferences({ weekStart: day }))}
              />
            </Field>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
