import { expect, openAs, test } from '../support';
import { daysAgo, seedWorkouts, setRow, startWorkout } from '../support/training';

test('after 100×5, benching 100×6 is labelled a record and not just "beat last"', async ({
  page,
  lifter,
}) => {
  await seedWorkouts(lifter, [
    { startedAt: daysAgo(3), bodyweightKg: 80, exercises: { 'bench-press': [[100, 5]] } },
  ]);
  await openAs(page, lifter, '/workout');
  await expect(page.getByText('All synced')).toBeVisible();
  await startWorkout(page, 'Bench Press');

  const set = setRow(page, 'Bench Press', 1);
  await expect(set.weight).toHaveValue('100');
  await expect(set.reps).toHaveValue('5');
  await expect(set.label).toBeHidden();

  await set.reps.fill('6');
  await expect(set.label).toHaveAccessibleName('Absolute PR');
  await set.done.click();
  await expect(set.done).toBeChecked();
  await expect(set.label).toHaveAccessibleName('Absolute PR');

  await page.getByRole('button', { name: 'Add bodyweight' }).click();
  await page.getByLabel('Bodyweight in kg').fill('80');
  await page.keyboard.press('Enter');
  await expect(set.label).toHaveAccessibleName('Best ever');
  await expect(page.getByText('Beat last')).toBeHidden();
});
