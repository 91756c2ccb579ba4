import { button } from '../lifting/steps';
import { expect, openAs, screenshots, test } from '../support';
import { submitTake } from '../support/takes';

test('a free lifter with three tries used is blocked with "0 tries left" and offered Pro', async ({
  page,
  lifter,
}) => {
  for (const lift of ['squat', 'bench', 'deadlift']) await submitTake(lifter, lift);
  await openAs(page, lifter, '/record');

  await expect(page.getByRole('heading', { name: '0 tries left' })).toBeVisible();
  await expect(button(page, 'Open camera')).toBeHidden();
  await expect(page.getByText('12 PR tries a month instead of 3')).toBeVisible();
  await screenshots(page, 'out-of-tries');
});
