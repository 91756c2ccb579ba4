import {
  consistencyOf,
  DEFAULT_PREFERENCES,
  type Consistency,
  type LocalDate,
} from '@vpr/shared/training';
import type { Sql } from '@/db/database';
import { workoutsByDay } from '@/db/history';
import { readRows } from '@/db/versions';

export async function readConsistency(sql: Sql, today: LocalDate): Promise<Consistency> {
  const [preferences = DEFAULT_PREFERENCES] = await readRows(sql, 'preferences');
  return consistencyOf({
    workoutsByDay: await workoutsByDay(sql),
    goals: (await readRows(sql, 'goal')).map(({ id, sessions }) => ({ setOn: id, sessions })),
    weekStart: preferences.weekStart,
    today,
  });
}
