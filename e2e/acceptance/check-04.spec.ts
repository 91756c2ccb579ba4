import {
  expectSubmitted,
  film,
  judgeOpenItem,
  openConsole,
  statesOf,
  submissionsOf,
} from '../lifting/steps';
import { expect, openAs, test } from '../support';

test('an approved squat shows its weight and "90 days left"', async ({
  page,
  newDevice,
  lifter,
  judge,
}) => {
  await openAs(page, lifter, '/record?lift=squat');
  await film(page, '182,5');
  await expectSubmitted(page);
  await page.goto('/app/');
  const card = page.getByTestId('record-squat');
  await expect(card).toContainText('Waiting for a judge');

  const desk = await newDevice();
  await openConsole(desk, judge, (await submissionsOf(lifter))[0].id);
  await judgeOpenItem(desk, 'Squat 182.5 kg', /Approve/);
  await expect.poll(() => statesOf(lifter)).toEqual(['approved']);

  await page.reload();
  await expect(card).toContainText('90 days left');
  await expect(card).toContainText('182.5 kg');
});
