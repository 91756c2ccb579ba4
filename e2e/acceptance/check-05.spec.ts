import { button, judgeOpenItem, openConsole, statesOf, triesLeftOf } from '../lifting/steps';
import { expect, openAs, test } from '../support';
import { submitTake } from '../support/takes';

test('a squat rejected for depth shows the reason, and its try stays used', async ({
  page,
  newDevice,
  lifter,
  judge,
}) => {
  const { id } = await submitTake(lifter, 'squat', 200);
  const desk = await newDevice();
  await openConsole(desk, judge, id);
  await judgeOpenItem(desk, 'Squat 200 kg', /Depth/);
  await expect.poll(() => statesOf(lifter)).toEqual(['rejected']);

  await openAs(page, lifter, '/submissions');
  await expect(page.getByText('2 of 3')).toBeVisible();
  await button(page, /Squat 200 kg.*Depth.*Rejected/).click();
  await expect(page.getByRole('heading', { name: 'Rejected: Depth' })).toBeVisible();
  await expect(page.getByText('How to pass next time')).toBeVisible();
  expect(await triesLeftOf(lifter)).toBe(2);
});
