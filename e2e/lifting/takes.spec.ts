import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  openAs,
  screenshots,
  test,
} from '../support';
import {
  button,
  expectSubmitted,
  film,
  setHidden,
  startFilming,
  submissionsOf,
  triesLeftOf,
} from './steps';

test('a take filmed offline survives a reload, counts as a try, and is pending after reconnecting', async ({
  page,
  lifter,
}) => {
  await openAs(page, lifter, '/record?lift=deadlift');
  const weight = page.getByRole('textbox', { name: 'Weight' });
  await weight.fill('100,3');
  await button(page, 'Open camera').click();
  await expect(weight).toHaveAccessibleDescription(/No plates add up to 100.3 kg/);
  await expect(weight).toHaveValue('100,3');

  await weight.fill('172,5');
  await page.getByRole('radiogroup', { name: 'Collars' }).getByRole('radio', { name: '5' }).click();
  await button(page, 'Remove 1.25 kg plate').click();
  await button(page, 'Add 10 kg plate').click();
  await expect(weight).toHaveValue('190');
  await expectAccessible(page);
  await screenshots(page, 'record');

  await goOffline(page);
  await film(page, '190');
  await expect(page.getByText('It uploads when you are back online.')).toBeVisible();
  await page.goto('/app/record');
  await expect(page.getByText('2 tries left this month')).toBeVisible();
  await page.goto('/app/submissions');
  await expect(button(page, /Deadlift 190 kg.*Recorded/)).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'submissions-offline');
  expect(await submissionsOf(lifter)).toEqual([]);

  await goOnline(page);
  await button(page, /Deadlift 190 kg.*Waiting for a judge/).click();
  await expectSubmitted(page);
  const [submission] = await submissionsOf(lifter);
  expect(submission).toMatchObject({
    state: 'pending',
    claimedKg: 190,
    plates: { unit: 'kg', bar: 20, collars: 5, perSide: [25, 25, 20, 10, 2.5] },
  });
  expect(await triesLeftOf(lifter)).toBe(2);
  await screenshots(page, 'submission-pending');

  const download = page.waitForEvent('download');
  await button(page, 'Download video').click();
  expect((await download).suggestedFilename()).toMatch(/^deadlift-.*\.mp4$/);
});

test('hiding the page or pressing Discard ends a take at no cost', async ({ page, lifter }) => {
  await openAs(page, lifter, '/record');
  await startFilming(page, '140');
  await expectAccessible(page);
  await screenshots(page, 'recording');
  await setHidden(page, true);
  await setHidden(page, false);
  await expect(page.getByText('The take was interrupted, so it was discarded.')).toBeVisible();
  await screenshots(page, 'viewfinder');

  await button(page, 'Start recording').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('Take discarded. No try was used.')).toBeVisible();
  await button(page, 'Close camera').click();
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('140');
  await expect(page.getByText('3 tries left this month')).toBeVisible();
  expect([await submissionsOf(lifter), await triesLeftOf(lifter)]).toEqual([[], 3]);
});

test('a take that reaches the limit waits for an answer across a reload, and a failed upload can be retried', async ({
  page,
  lifter,
}) => {
  await page.clock.install();
  await openAs(page, lifter, '/record?lift=bench');
  await startFilming(page, '100');
  await expect(page.getByRole('timer')).toHaveText('0:01');
  await page.clock.fastForward(90_000);
  await expect(page.getByRole('heading', { name: 'Send or discard' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Send or discard' })).toBeVisible();
  await screenshots(page, 'submission-undecided');
  expect(await submissionsOf(lifter)).toEqual([]);

  await page.route('**/media/upload-url', (route) =>
    route.fulfill({ status: 400, json: { code: 'test', message: 'Storage said no.' } }),
  );
  await button(page, 'Send to a judge').click();
  await expect(page.getByText('Storage said no. The video is still on this device.')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expectSubmitted(page);
  expect(await triesLeftOf(lifter)).toBe(2);
});
