import { expect, expectAccessible, openAs, screenshots, test, testWithOwnServer } from '../support';
import { decideTake, submitTake, verifyAll } from '../support/takes';
import { button, expectSubmitted, setHidden, triesLeftOf } from './steps';

testWithOwnServer(
  'a ranked lifter previews a pass, outlasts an expiry, and is told what the approval moved',
  async ({ page, server, lifter, judge }) => {
    await verifyAll(lifter, judge);
    await server.moveClock(31);
    await openAs(page, lifter, '/record');
    const weight = page.getByRole('textbox', { name: 'Weight' });
    await weight.fill('240');
    await expect(page.getByText('This would not beat your 250 kg')).toBeVisible();
    await weight.fill('330');
    await expect(page.getByText('504.3')).toBeVisible();
    await expect(page.getByRole('img', { name: 'freak' })).toBeVisible();
    await page.getByText('504.3').scrollIntoViewIfNeeded();
    await screenshots(page, 'record-preview');

    lifter.session = await lifter.authenticate();
    const { id } = await submitTake(lifter, 'squat', 330);
    await server.moveClock(15);
    await openAs(page, lifter, `/submissions/${id}`);
    await expect(page.getByText('No judge reached it in 14 days.')).toBeVisible();
    await screenshots(page, 'submission-expired');
    const returned = await triesLeftOf(lifter);
    await button(page, 'Queue again, for one try').click();
    await expectSubmitted(page);
    expect(await triesLeftOf(lifter)).toBe(returned - 1);

    await button(page, 'Back').click();
    await expect(button(page, /Squat 330 kg.*Waiting for a judge/)).toBeVisible();
    await screenshots(page, 'submissions');
    await setHidden(page, true);
    judge.session = await judge.authenticate();
    await decideTake(judge, id);
    await setHidden(page, false);
    await expect(page.getByRole('status').getByText('Squat 330 kg approved')).toBeVisible();
    await button(page, 'View').click();

    await expect(page.getByRole('heading', { name: 'Approved' })).toBeVisible();
    for (const moved of ['New record', 'New tier', '504.3', 'Up 51.7']) {
      await expect(page.getByText(moved)).toBeVisible();
    }
    await expectAccessible(page);
    await screenshots(page, 'submission-approved');
  },
);

test('the weigh-in, the rules and an empty or missing submission each say what to do', async ({
  page,
  lifter,
}) => {
  await openAs(page, lifter, '/weigh-in');
  const weight = page.getByRole('textbox', { name: 'Bodyweight' });
  await weight.fill('25');
  await button(page, 'Open camera').click();
  await expect(weight).toHaveAccessibleDescription('Enter a weight from 30 kg to 250 kg.');
  await expect(page.getByText('your score and your total together reveal it')).toBeVisible();
  await screenshots(page, 'weigh-in');

  await button(page, 'Rules').click();
  await expect(page.getByText('The hip crease passes below the top of the knee.')).toBeVisible();
  await screenshots(page, 'rules');

  await page.goto(`/app/submissions/${crypto.randomUUID()}`);
  await button(page, 'See your submissions').click();
  await expect(page.getByRole('heading', { name: 'Nothing submitted yet' })).toBeVisible();
});

test('in production a browser is sent to the phone to film', async ({ page, lifter }) => {
  await page.route('**/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, mode: 'production' } });
  });
  await openAs(page, lifter, '/record');
  await expect(page.getByRole('heading', { name: 'Film on your phone' })).toBeVisible();
  await expect(button(page, 'Open camera')).toBeHidden();
});

test('a rejection opens on the judge’s frame, with the note', async ({ page, lifter, judge }) => {
  const { id } = await submitTake(lifter, 'squat', 200);
  const note = 'Two fingers <b>high</b>';
  await decideTake(judge, id, { verdict: 'reject', reason: 'depth', note, frameAt: 2.5 });
  await openAs(page, lifter, `/submissions/${id}`);

  await expect(page.getByText(note)).toBeVisible();
  await expect(button(page, 'Judge’s frame, 2.50 s')).toBeVisible();
  const position = () => page.locator('video').evaluate((video) => video.currentTime);
  await expect.poll(position).toBeCloseTo(2.5, 1);
  await screenshots(page, 'submission-rejected');
});
