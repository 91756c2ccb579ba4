import {
  createJudge,
  DESKTOP,
  expect,
  expectAccessible,
  openAs,
  screenshots,
  test,
  testWithOwnServer,
} from '../support';
import { submitTake, verifyTake } from '../support/takes';
import { expectOpen, expectState, press, queueSquats } from './steps';

// Requests that pass through a service worker cannot be made to fail.
test.use({ serviceWorkers: 'block' });

testWithOwnServer('ten items are judged by keyboard alone', async ({ page, server, judge }) => {
  const items = await queueSquats(server, 10);
  await page.setViewportSize(DESKTOP);
  await openAs(page, judge, '/judge');
  await expect(page.getByRole('button', { name: /Squat 145 kg/ })).toBeVisible();
  await screenshots(page, 'judge-queue');
  await press(page, 'Enter');

  await expectOpen(page, items[0].title);
  await expectAccessible(page);
  await press(page, '?');
  await expect(page.getByText('Step one frame')).toBeVisible();
  await screenshots(page, 'judge-keys');
  await press(page, 'a', 'Escape');
  await expect(page.getByText('Step one frame')).toBeHidden();
  await press(page, 'PageDown', 'PageDown');
  await expect(page.getByText('The file says')).toBeInViewport();
  await press(page, 'Home', 'l', 'f', '1', 'n');
  await page.keyboard.type('a shade high, say 2 cm');
  await press(page, 'Enter', 'Enter');

  await expectOpen(page, items[1].title);
  await press(page, 'a', 'Enter', 'u');
  await expectOpen(page, items[1].title);
  await press(page, '7', 'Enter');
  await expect(page.getByText('Add a note that tells the lifter')).toBeVisible();
  await page.keyboard.type('A spotter lifted it');
  await press(page, 'Escape', 'Enter');

  await expectOpen(page, items[2].title);
  await press(page, 'a', 's');
  await expectOpen(page, items[3].title);
  await press(page, 'v', 'Enter');

  for (const item of items.slice(4)) {
    await expectOpen(page, item.title);
    await press(page, 'a', 'Enter');
  }
  await expect(page.getByText('All caught up')).toBeVisible();
  await press(page, 'Enter');
  await expectOpen(page, items[2].title);
  await expect(page.getByRole('radio', { name: /Approve/ })).not.toBeChecked();
  await press(page, 'a', 'Enter');

  await expectState(items[2], 'approved');
  expect(await Promise.all(items.map((item) => item.seen()))).toMatchObject([
    {
      rejectReason: 'depth',
      judgeNote: 'a shade high, say 2 cm',
      judgeFrameAt: expect.closeTo(1, 1),
    },
    { rejectReason: 'other', judgeNote: 'A spotter lifted it' },
    { state: 'approved' },
    { expiryCause: 'voided' },
    ...Array(6).fill({ state: 'approved' }),
  ]);

  await press(page, 'h');
  await expect(page.getByText('78%')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'judge-history');
});

testWithOwnServer('no verdict is lost silently', async ({ page, server, judge }) => {
  const [left, failed, lost] = await queueSquats(server, 3);
  await page.setViewportSize(DESKTOP);

  await openAs(page, judge, `/judge/${left.id}`);
  await expectOpen(page, left.title);
  const claimed = page.waitForResponse(`**/judge/${failed.id}/claim`);
  await press(page, 'a', 'Enter');
  await claimed;
  await page.goto('about:blank');
  await expectState(left, 'approved');
  await expectState(failed, 'pending');

  await page.route('**/decision', (route) => route.fulfill({ status: 503 }));
  await page.goto(`/app/judge/${failed.id}`);
  await expectOpen(page, failed.title);
  await press(page, 'a', 'Enter');
  await expect(page.getByText(`Not saved: ${failed.title}`)).toBeVisible();
  await expectState(failed, 'in_review');
  await page.unroute('**/decision');
  await page.reload();
  await expect(page.getByText('The app closed before the server had it.')).toBeVisible();
  await press(page, 'r');
  await expectState(failed, 'approved');

  await expectOpen(page, lost.title);
  await page.getByLabel('Note to the lifter').fill('Half written');
  const rival = await createJudge(server);
  await server.moveClock(1);
  await rival.call('POST', `/judge/${lost.id}/claim`);
  await expect(page.getByText(`@${rival.handle} has this submission open.`)).toBeVisible();
  await expect(page.getByLabel('Note to the lifter')).toHaveValue('Half written');
  await screenshots(page, 'judge-lost-claim');

  await server.command('judge', 'revoke', judge.handle);
  await expect(page.getByText('This account is not a judge')).toBeVisible();
});

test.describe('on a phone', () => {
  test.use({ hasTouch: true });

  test('a judge compares, steps and rejects by touch', async ({ page, lifter, judge }) => {
    await verifyTake(lifter, judge, 'bodyweight', 82);
    await verifyTake(lifter, judge, 'squat', 150);
    const { id } = await submitTake(lifter, 'squat', 180);
    await openAs(page, judge, '/judge');
    await page.getByRole('button', { name: `Squat 180 kg @${lifter.handle}` }).tap();
    await expectOpen(page, 'Squat 180 kg');
    await expect(page.getByText('20% over the last record of 150 kg')).toBeVisible();
    await page.getByRole('button', { name: 'Next frame' }).tap();
    await page.getByRole('checkbox', { name: 'Depth line' }).tap();
    await expectAccessible(page);
    await screenshots(page, 'judge-console');
    await page.getByRole('checkbox', { name: 'Compare with the 82 kg weigh-in' }).tap();
    await expect(page.getByRole('group', { name: 'Weigh-in video' })).toBeInViewport();

    await page.getByRole('button', { name: 'Reject…' }).tap();
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('radio', { name: 'Lockout' }).tap();
    await sheet.getByRole('checkbox', { name: 'Attach frame' }).tap();
    await screenshots(page, 'judge-reject');
    await page.getByRole('button', { name: 'Reject: lockout' }).last().tap();
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect
      .poll(() => lifter.call('GET', `/submissions/${id}`))
      .toMatchObject({ rejectReason: 'lockout', judgeFrameAt: expect.any(Number) });
  });

  test('a lifter sees no console', async ({ page, lifter }) => {
    await openAs(page, lifter, '/judge');
    await expect(page.getByText('This account is not a judge')).toBeVisible();
  });
});
