import { expect, openAs, test } from '../support';
import { button, finishWorkout, seedWorkouts, setRow, startWorkout } from '../support/training';

test('with a goal of 3, the third workout of the week starts a streak and fills a third day', async ({
  page,
  lifter,
}) => {
  const on = (date: string) => ({ startedAt: new Date(date), exercises: { squat: [[100, 5]] } });
  await seedWorkouts(lifter, [on('2026-06-08T17:00Z'), on('2026-06-10T17:00Z')]);
  await page.clock.setSystemTime(new Date('2026-06-12T17:00Z'));
  await openAs(page, lifter, '/workout');

  await button(page, /This week/).click();
  const streak = page.getByText('Streak', { exact: true }).locator('..');
  await expect(page.getByRole('radio', { name: '3' })).toBeChecked();
  await expect(page.getByTestId('trained-day')).toHaveCount(2);
  await expect(streak).toContainText('0 weeks');

  await button(page, 'Back').click();
  await startWorkout(page, 'Squat');
  await setRow(page, 'Squat', 1).done.click();
  await finishWorkout(page);
  await button(page, 'Done').click();

  await button(page, /This week/).click();
  await expect(streak).toContainText('1 week');
  await expect(page.getByTestId('trained-day')).toHaveCount(3);
});
