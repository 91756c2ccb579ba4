import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { SYNC_BATCH } from '../../packages/shared/src/training';
import type { Person } from './people';

export interface PastWorkout {
  startedAt: Date;
  name?: string;
  bodyweightKg?: number;
  avgHeartRate?: number;
  /** `[weightKg, reps]` pairs by exercise id. */
  exercises: Record<string, number[][]>;
}

const HOUR_MS = 3_600_000;

export const daysAgo = (days: number): Date => new Date(Date.now() - days * 24 * HOUR_MS);

function rowsOf({ startedAt, exercises, ...rest }: PastWorkout) {
  const row = (kind: string, fields: object) => ({
    kind,
    id: randomUUID(),
    version: { fields, writtenAt: startedAt.getTime(), editedAt: {} },
  });
  const endedAt = new Date(startedAt.getTime() + HOUR_MS).toISOString();
  const workout = row('workout', {
    name: rest.name ?? null,
    startedAt: startedAt.toISOString(),
    localDate: startedAt.toISOString().slice(0, 10),
    endedAt,
    templateId: null,
    avgHeartRate: rest.avgHeartRate ?? null,
  });
  const sets = Object.entries(exercises).flatMap(([exerciseId, pairs], exerciseOrder) =>
    pairs.map(([weightKg, reps], setOrder) =>
      row('set', {
        workoutId: workout.id,
        exerciseId,
        exerciseOrder,
        setOrder,
        weightKg,
        reps,
        rpe: null,
        warmUp: false,
        bodyweightKg: rest.bodyweightKg ?? null,
        completedAt: endedAt,
      }),
    ),
  );
  return [workout, ...sets];
}

/** Gives a lifter a history, as another of their devices would. */
export async function seedWorkouts(lifter: Person, workouts: PastWorkout[]): Promise<void> {
  const rows = workouts.flatMap(rowsOf);
  let cursor = 0;
  for (let from = 0; from < rows.length; from += SYNC_BATCH) {
    const batch = { cursor, rows: rows.slice(from, from + SYNC_BATCH) };
    const reply = await lifter.call<{ cursor: number; refused: unknown[] }>(
      'POST',
      '/workouts/sync',
      batch,
    );
    expect(reply.refused).toEqual([]);
    cursor = reply.cursor;
  }
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function addExercise(page: Page, name: string, query = name): Promise<void> {
  await button(page, 'Add exercise').click();
  await page.getByLabel('Search exercises').fill(query);
  await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Add 1 exercise').click();
}

/** From the Workout tab. */
export async function startWorkout(page: Page, exercise: string): Promise<void> {
  await button(page, 'Start workout').click();
  await addExercise(page, exercise);
}

export function setRow(page: Page, exercise: string, number: number) {
  const row = page.getByRole('group', { name: `${exercise} set ${number}`, exact: true });
  return {
    row,
    weight: row.getByRole('textbox', { name: /weight in/ }),
    reps: row.getByRole('textbox', { name: /reps$/ }),
    rpe: row.getByRole('textbox', { name: /RPE$/ }),
    done: row.getByRole('checkbox'),
    label: row.getByRole('status'),
    menu: row.getByRole('button', { name: /options$/ }),
  };
}

export async function logSet(
  set: ReturnType<typeof setRow>,
  weight: string,
  reps: string,
): Promise<void> {
  await set.weight.fill(weight);
  await set.reps.fill(reps);
  await set.done.click();
  await expect(set.done).toBeChecked();
}

/** Ends on the summary. */
export async function finishWorkout(page: Page, name?: string): Promise<void> {
  await button(page, 'Finish').click();
  if (name) await page.getByLabel('Workout name').fill(name);
  await button(page, 'Save workout').click();
  await expect(button(page, 'Done')).toBeVisible();
}
