import { expect, goOffline, goOnline, openAs, test } from '../support';
import { button, finishWorkout, logSet, setRow, startWorkout } from '../support/training';

test('a workout finished in airplane mode is kept, and reaches another device later', async ({
  page,
  lifter,
  newDevice,
}) => {
  await openAs(page, lifter, '/workout');
  await expect(page.getByText('All synced')).toBeVisible();
  await goOffline(page);

  await startWorkout(page, 'Squat');
  await logSet(setRow(page, 'Squat', 1), '142,5', '3');
  await finishWorkout(page, 'Basement session');
  await button(page, 'Done').click();
  await page.reload();
  await expect(page.getByText('Basement session')).toBeVisible();
  await expect(page.getByText('Saved on this device, waiting to sync')).toBeVisible();

  const other = await newDevice();
  await openAs(other, lifter, '/history');
  await expect(other.getByRole('heading', { name: 'No workouts yet' })).toBeVisible();

  await goOnline(page);
  await expect(page.getByText('All synced')).toBeVisible();

  await other.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await other.getByText('Basement session').click();
  await expect(other.getByRole('list', { name: 'Squat' })).toContainText('142.5 kg × 3');
});
