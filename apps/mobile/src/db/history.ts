import {
  compareSets,
  NO_HISTORY,
  type Baseline,
  type LocalDate,
  type SetEntry,
  type Workout,
} from '@vpr/shared/training';
import {
  and,
  between,
  count,
  countDistinct,
  desc,
  eq,
  exists,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  max,
  sql as raw,
} from 'drizzle-orm';
import type { Sql } from './database';
import { sets, workouts } from './tables';
import { readRows } from './versions';

/** A place in history, which runs by start time and then by id. */
export type Moment = Pick<Workout, 'startedAt' | 'id'>;

const finished = isNotNull(workouts.endedAt);
const counted = isNotNull(sets.strength);
const ofItsWorkout = eq(sets.workoutId, workouts.id);
const before = ({ startedAt, id }: Moment) =>
  raw`(${workouts.startedAt}, ${workouts.id}) < (${startedAt}, ${id})`;

export async function findWorkout(sql: Sql, id: string): Promise<Workout | null> {
  const [workout] = await readRows(sql, 'workout', eq(workouts.id, id));
  return workout ?? null;
}

export async function findSet(sql: Sql, id: string): Promise<SetEntry | null> {
  const [set] = await readRows(sql, 'set', eq(sets.id, id));
  return set ?? null;
}

export async function setsOf(sql: Sql, workoutIds: string[]): Promise<SetEntry[]> {
  return (await readRows(sql, 'set', inArray(sets.workoutId, workoutIds))).sort(compareSets);
}

/** Finished workouts, newest first. */
export function finishedWorkouts(sql: Sql, limit: number, after?: Moment): Promise<Workout[]> {
  const { writtenAt: _written, editedAt: _edited, ...columns } = getTableColumns(workouts);
  return sql
    .select(columns)
    .from(workouts)
    .where(and(finished, after && before(after)))
    .orderBy(desc(workouts.startedAt), desc(workouts.id))
    .limit(limit);
}

export async function workoutStarts(sql: Sql): Promise<Set<string>> {
  const rows = await sql.select({ startedAt: workouts.startedAt }).from(workouts);
  return new Set(rows.map(({ startedAt }) => startedAt));
}

export interface ExercisePast extends Baseline {
  /** The last session with its warm-ups, to plan the next one from. */
  lastSets: readonly SetEntry[];
}

export const NO_PAST: ExercisePast = { ...NO_HISTORY, lastSets: [] };

/** Where each exercise stood before `moment`. One with no past is left out. */
export async function pastsBefore(
  sql: Sql,
  moment: Moment,
  exerciseIds: string[],
): Promise<Map<string, ExercisePast>> {
  const bests = await sql
    .select({
      exerciseId: sets.exerciseId,
      bestStrength: max(sets.strength),
      bestRatio: max(sets.ratio),
      // Start times are all one length, so the greatest of these ends in the last workout's id.
      last: raw<string>`max(${workouts.startedAt} || ${workouts.id})`,
    })
    .from(sets)
    .innerJoin(workouts, ofItsWorkout)
    .where(and(inArray(sets.exerciseId, exerciseIds), counted, finished, before(moment)))
    .groupBy(sets.exerciseId);

  const idIn = (last: string): string => last.slice(moment.startedAt.length);
  const candidates = await setsOf(sql, [...new Set(bests.map(({ last }) => idIn(last)))]);

  return new Map(
    bests.map(({ exerciseId, last, ...best }) => {
      const lastSets = candidates.filter(
        (set) => set.workoutId === idIn(last) && set.exerciseId === exerciseId && set.completedAt,
      );
      const lastSession = lastSets.filter((set) => !set.warmUp);
      return [exerciseId, { ...best, lastSession, lastSets }];
    }),
  );
}

/** In how many finished workouts each exercise was trained. */
export async function exerciseUses(sql: Sql, since: LocalDate = ''): Promise<Map<string, number>> {
  const rows = await sql
    .select({ id: sets.exerciseId, uses: countDistinct(sets.workoutId) })
    .from(workouts)
    .crossJoin(sets)
    .where(and(ofItsWorkout, counted, finished, gte(workouts.localDate, since)))
    .groupBy(sets.exerciseId);
  return new Map(rows.map(({ id, uses }) => [id, uses]));
}

/** How many workouts that count toward the weekly goal began on each day. */
export async function workoutsByDay(sql: Sql): Promise<Map<LocalDate, number>> {
  const hasWork = exists(
    sql
      .select({ one: raw`1` })
      .from(sets)
      .where(and(ofItsWorkout, counted)),
  );
  const rows = await sql
    .select({ date: workouts.localDate, workouts: count() })
    .from(workouts)
    .where(and(finished, hasWork))
    .groupBy(workouts.localDate);
  return new Map(rows.map((row) => [row.date, row.workouts]));
}

const datedSet = {
  date: workouts.localDate,
  workoutId: sets.workoutId,
  exerciseId: sets.exerciseId,
  weightKg: sets.weightKg,
  reps: sets.reps,
  rpe: sets.rpe,
  bodyweightKg: sets.bodyweightKg,
};

export type DatedSet = Pick<SetEntry, Exclude<keyof typeof datedSet, 'date'>> & { date: LocalDate };

/** The done working sets of finished workouts from one day to another, both included, in order. */
export function setsBetween(sql: Sql, from: LocalDate, to: LocalDate): Promise<DatedSet[]> {
  return sql
    .select(datedSet)
    .from(workouts)
    .crossJoin(sets)
    .where(and(ofItsWorkout, counted, finished, between(workouts.localDate, from, to)))
    .orderBy(workouts.startedAt, workouts.id, sets.exerciseOrder, sets.setOrder);
}

export interface DailyBest extends DatedSet {
  ratio: number;
}

/** Each day's best estimated 1RM ÷ bodyweight among these exercises, with the set that made it. */
export function dailyBests(sql: Sql, exerciseIds: string[]): Promise<DailyBest[]> {
  return (
    sql
      // Beside a lone max(), SQLite takes the other columns from the row that holds the maximum.
      .select({ ...datedSet, ratio: raw<number>`max(${sets.ratio})` })
      .from(sets)
      .innerJoin(workouts, ofItsWorkout)
      .where(and(inArray(sets.exerciseId, exerciseIds), finished, raw`${sets.ratio} > 0`))
      .groupBy(workouts.localDate)
      .orderBy(workouts.localDate)
  );
}
