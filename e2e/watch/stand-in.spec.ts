import type { Page } from '@playwright/test';
import { WATCH_RULES } from '../../packages/shared/src/watch/rules';
import { expect, expectAccessible, openAs, screenshots, test } from '../support';

const faceOf = (page: Page) => page.getByRole('group', { name: 'Stand-in watch' });
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const reach = (page: Page) => page.getByRole('switch', { name: 'In reach of the phone' });
const onThePhone = (page: Page) => button(page, /On the phone/);
const livePulse = (page: Page) => button(page, /^Simulated heart rate/);

async function planSquats(page: Page, sets: number) {
  await button(page, 'Start workout').click();
  await button(page, 'Add exercise').click();
  await page.getByRole('checkbox', { name: 'Squat', exact: true }).click();
  await button(page, 'Add 1 exercise').click();
  await page.getByLabel('Squat set 1 weight in kg').fill('100');
  await page.getByLabel('Squat set 1 reps').fill('5');
  for (let set = 2; set <= sets; set++) await button(page, 'Add set to Squat').click();
}

/** Always a double tap, which must count once. */
async function tapDone(page: Page) {
  await faceOf(page).getByRole('button', { name: 'Done' }).dblclick();
  await page.waitForTimeout(WATCH_RULES.doubleTapMs);
}

test('sets marked on the watch, in and out of reach, reach the finished workout with its average', async ({
  page,
  lifter,
}) => {
  const face = faceOf(page);
  await openAs(page, lifter, '/settings');
  await button(page, /Apple Watch.*stand-in/).click();
  await screenshots(page, 'watch-unpaired');
  await page.getByRole('switch', { name: 'Pair the stand-in watch' }).click();
  await expect(face).toContainText('Start a workout');

  await onThePhone(page).click();
  await planSquats(page, 4);
  await expect(livePulse(page)).toHaveAccessibleName(/\d+ beats per minute/);
  await screenshots(page, 'watch-live-pulse');
  await livePulse(page).click();

  await test.step('in reach', async () => {
    await expect(face).toContainText('Set 1 of 4');
    await tapDone(page);
    await expect(onThePhone(page)).toContainText('1 of 4 sets done');
    await button(page, '15 seconds more rest').click();
    await expect(face.getByRole('timer')).toContainText(/2:\d\d/);
    await expectAccessible(page);
    await screenshots(page, 'watch-rest');

    await button(page, 'Skip rest').click();
    await button(page, /^Correct the weight/).click();
    for (let step = 0; step < 5; step++) await button(page, 'Turn weight up').click();
    await expectAccessible(page);
    await screenshots(page, 'watch-set');
    await tapDone(page);
    await expect(face.getByRole('status')).toHaveText(/PR|Best ever/);
  });

  await test.step('out of reach, across a restart', async () => {
    await reach(page).click();
    await button(page, 'Skip rest').click();
    await button(page, /^Correct the reps/).click();
    await button(page, 'Turn reps down').click();
    await tapDone(page);
    await expect(face).toContainText('Set 4 of 4');
    await screenshots(page, 'watch-out-of-reach');
    await tapDone(page);
    await expect(face).toContainText('Out of reach · 2 sets saved');
    await page.reload();
    await expect(face).toContainText('Out of reach · 2 sets saved');
    await expect(onThePhone(page)).toContainText('2 of 4 sets done');
  });

  await test.step('the phone finishes before it has heard', async () => {
    await onThePhone(page).click();
    await expect(livePulse(page)).toHaveAccessibleName(/no reading/);
    await button(page, 'Finish').click();
    await button(page, 'Save workout').click();
    await page.waitForURL(/history/);
  });

  const summary = page.url();
  await page.goto(`${lifter.server.url}/app/watch`);
  await reach(page).click();
  await expect(face).toContainText(/Workout finished\s*Sets\s*4/);
  await screenshots(page, 'watch-finished');
  const [, average] = /Average bpm\s*(\d+)/.exec(await face.innerText())!;

  await page.goto(summary);
  await expect(page.getByText(`${average} bpm`)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Squat' }).getByText(/kg ×/)).toHaveText([
    '100 kg × 5',
    '102.5 kg × 5',
    '100 kg × 4',
    '100 kg × 5',
  ]);
  await screenshots(page, 'watch-summary');
  await page.goto(`${lifter.server.url}/app/history`);
  await expect(page.getByText(`${average} bpm`)).toBeVisible();
});
