import { expect, expectAccessible, openAs, screenshots, test } from '../support';
import {
  addExercise,
  button,
  daysAgo,
  finishWorkout,
  logSet,
  seedWorkouts,
  setRow,
  startWorkout,
} from '../support/training';

async function inspect(page, name) {
  await expectAccessible(page);
  await screenshots(page, name);
}

const tenWeeks = Array.from({ length: 30 }, (_, index) => {
  const kg = 2.5 * Math.floor(index / 3);
  return {
    startedAt: daysAgo(Math.ceil(((30 - index) * 7) / 3)),
    name: `Day ${index + 1}`,
    bodyweightKg: 80,
    avgHeartRate: 121,
    exercises: {
      squat: [5, 5, 4 + (index % 3)].map((reps) => [120 + kg, reps]),
      'bench-press': [5, 5].map((reps) => [80 + kg, reps]),
    },
  };
});

test('a lifter logs a workout, is interrupted, finishes it and corrects it', async ({
  page,
  lifter,
}) => {
  await seedWorkouts(lifter, tenWeeks);
  await openAs(page, lifter, '/workout');
  await expect(page.getByText('Day 30')).toBeVisible();
  await button(page, /^Bodyweight/).click();
  await page.getByLabel('Bodyweight in kg').fill('8');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a bodyweight from 20 to 400 kg.')).toBeVisible();
  await page.getByLabel('Bodyweight in kg').fill('80,0');
  await button(page, 'Save').click();
  await expect(button(page, /^Bodyweight/)).toContainText('80 kg');
  await inspect(page, 'workout-tab');

  await test.step('habitual lifts come first, with last session’s sets', async () => {
    await button(page, 'Start workout').click();
    await button(page, 'Add exercise').click();
    const choices = page.getByRole('dialog').getByRole('checkbox');
    await expect(choices.first()).toHaveAccessibleName('Squat');
    await choices.nth(0).click();
    await choices.nth(1).click();
    await inspect(page, 'exercise-picker');
    await button(page, 'Add 2 exercises').click();
  });

  const squat = (number) => setRow(page, 'Squat', number);
  await test.step('one tap logs a set, and impossible figures are refused at the field', async () => {
    await squat(1).done.click();
    await expect(page.getByRole('timer')).toContainText(/2:00|1:\d\d/);

    await squat(2).weight.selectText();
    await squat(2).weight.pressSequentially('5000');
    await expect(squat(2).row).toContainText('Enter a weight from 0 to 1000 kg.');
    await squat(2).done.click();
    await expect(squat(2).done).not.toBeChecked();
    await expect(squat(2).label).toBeHidden();
    await squat(2).rpe.fill('8,5');
    await logSet(squat(2), '400', '5');
    await expect(squat(2).label).toHaveAccessibleName('Best ever');

    await logSet(squat(3), '147,5', '6');
    await expect(squat(3).label).toHaveAccessibleName('Beat last');
    await setRow(page, 'Bench Press', 1).menu.click();
    await button(page, /Mark as warm-up/).click();
    await inspect(page, 'active-workout');
  });

  await test.step('an exercise can be found by its short name, or created', async () => {
    await addExercise(page, 'Romanian Deadlift', 'rdl');
    await setRow(page, 'Romanian Deadlift', 1).done.click();
    await expect(page.getByText('Enter the reps for this set.')).toBeVisible();

    await button(page, 'Add exercise').click();
    await page.getByLabel('Search exercises').fill('Atlas Stone');
    await button(page, 'Create your own').click();
    await page.getByRole('radio', { name: 'Back' }).click();
    await screenshots(page, 'new-exercise');
    await button(page, 'Create and add').click();
    await expect(page.getByRole('heading', { name: 'Atlas Stone' })).toBeVisible();
  });

  await test.step('a second tab says where the log is, and takes over from a closed one', async () => {
    const second = await page.context().newPage();
    await second.goto(page.url());
    await expect(second.getByText('Your log is open in another tab')).toBeVisible();
    await page.close();
    page = second;
    await button(page, 'Try again').click();
    await expect(squat(3).weight).toHaveValue('147.5');
    await expect(squat(3).done).toBeChecked();
    await expect(squat(2).rpe).toHaveValue('8.5');
    await expect(page.getByRole('timer')).toBeVisible();
  });

  await test.step('deleting a mistyped set moves the record to the real one', async () => {
    await finishWorkout(page, 'Heavy day');
    const sets = page.getByRole('list', { name: 'Squat' }).getByRole('listitem');
    await expect(sets.nth(1)).toContainText(/400 kg × 5 @ 8.5.*Best ever/);
    await inspect(page, 'workout-summary');

    await button(page, 'Edit').click();
    await screenshots(page, 'edit-workout');
    await squat(2).menu.click();
    await button(page, 'Delete set').click();
    await button(page, 'Done').click();
    await expect(sets).toHaveCount(2);
    await expect(sets.nth(1)).toContainText(/147.5 kg × 6.*Best ever/);
    await button(page, 'Done').click();
  });

  await test.step('the trend shows it, and reads out earlier days', async () => {
    await button(page, /^Trends/).click();
    const chart = page.getByRole('slider', { name: 'Squat trend' });
    await expect(page.getByText('2.21× bodyweight')).toBeVisible();
    await inspect(page, 'trends');
    await chart.click({ position: { x: 10, y: 100 } });
    await expect(page.getByText('1.75× bodyweight')).toBeVisible();
    await page.getByRole('radio', { name: 'Muscle group' }).click();
    await expect(page.getByRole('slider', { name: 'Chest trend' })).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('the goal can be changed, and the workout deleted', async () => {
    await button(page, /This week/).click();
    await page.getByRole('radio', { name: '7' }).click();
    await expect(page.getByRole('radio', { name: '7' })).toBeChecked();
    await inspect(page, 'consistency');
    await button(page, 'Back').click();

    await button(page, 'History').click();
    await expect(button(page, /^Day 30/)).toContainText('121 bpm');
    await inspect(page, 'history');
    await button(page, /^Heavy day/).click();
    await button(page, 'Delete workout').click();
    await page.getByRole('button', { name: 'Delete workout' }).last().click();
    await expect(button(page, /^Day 30/)).toBeVisible();
    await expect(page.getByText('Heavy day')).toHaveCount(0);
  });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('a workout outlives a change of unit and a forced sign-out', async ({ page, lifter }) => {
    await openAs(page, lifter, '/workout');
    await expect(page.getByText('Your finished workouts will be listed here.')).toBeVisible();
    await screenshots(page, 'workout-tab-empty');
    await startWorkout(page, 'Deadlift');
    await logSet(setRow(page, 'Deadlift', 1), '62.5', '5');

    await lifter.call('PUT', '/me/profile', { ...lifter.profile, unit: 'lb' });
    await button(page, 'Back').click();
    await button(page, 'Resume workout').click();
    await expect(setRow(page, 'Deadlift', 1).weight).toHaveValue('137.8');
    await button(page, 'Add set to Deadlift').click();
    await logSet(setRow(page, 'Deadlift', 2), '115', '5');

    await page.route('**/workouts/sync', (route) => route.abort());
    await finishWorkout(page);
    await page.evaluate(() => {
      const session = JSON.parse(localStorage.getItem('session')!);
      localStorage.setItem(
        'session',
        JSON.stringify({ ...session, token: 'x', refreshToken: 'x' }),
      );
    });
    await page.reload();
    await expect(page).toHaveURL(/welcome/);
    await page.unroute('**/workouts/sync');

    await openAs(page, lifter, '/');
    const loggedKg = async () => {
      const { rows } = await lifter.call('POST', '/workouts/sync', { cursor: 0, rows: [] });
      return rows.flatMap(({ version }) => version.fields.weightKg ?? []).sort((a, b) => a - b);
    };
    await expect.poll(loggedKg).toEqual([115 * 0.45359237, 62.5]);
  });
});
