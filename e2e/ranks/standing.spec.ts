import type { Page } from '@playwright/test';
import { DAY_MS } from '@vpr/shared/core';
import {
  createLifter,
  DESKTOP,
  expect,
  expectAccessible,
  goOffline,
  LocalServer,
  openAs,
  screenshots,
  test as base,
} from '../support';
import { submitTake, verifyAll, verifyTake } from '../support/takes';

/** Boards worth scrolling need the sample lifters, so these tests share one server that has them. */
const test = base.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await LocalServer.launch({ samples: true });
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

async function review(page: Page, name: string): Promise<void> {
  await expectAccessible(page);
  await screenshots(page, name);
}

test('a lifter finds their place on the boards', async ({ page, lifter, judge }) => {
  await verifyAll(lifter, judge, { bodyweight: 90, squat: 200, bench: 130, deadlift: 240 });
  const { standing } = await lifter.call('GET', '/me');
  const rows = page.getByTestId('board-row');

  await openAs(page, lifter);
  await expect(page.getByTestId('score-card')).toContainText(/368\.6.*49 kg more.*problem/);
  await expect(page.getByTestId('world-rank')).toContainText(`#${standing.worldRank} of`);
  await review(page, 'home');

  await page.getByTestId('world-rank').click();
  await expect(page.getByRole('radio', { name: 'World' })).toBeChecked();
  await expect(page.getByTestId('own-row')).toHaveAccessibleName(
    new RegExp(`^Rank ${standing.worldRank}, ${lifter.handle}`),
  );
  await expect(page.getByRole('img', { name: /Spread.*You are at 368.6/ })).toBeVisible();
  await review(page, 'rankings');

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByLabel(/^Rank 1\d\d,/).first()).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 20_000 });

  await page.getByRole('button', { name: 'Jump to me' }).click();
  await expect(rows.filter({ hasText: lifter.handle })).toBeInViewport();
  await screenshots(page, 'rankings-jumped');
  await page.getByRole('button', { name: 'Show higher ranks' }).click();
  await page.getByRole('button', { name: 'Jump to me' }).click();
  await expect(rows.filter({ hasText: lifter.handle })).toBeInViewport();

  await page.getByRole('radio', { name: 'Bench' }).click();
  await page.getByRole('button', { name: 'Find a lifter' }).click();
  await page.getByLabel('Search by handle').fill(`@${lifter.handle.toUpperCase()}`);
  await expect(rows).toHaveText([new RegExp(`${lifter.handle}.*130 kg`)]);
  await page.getByRole('radio', { name: 'Women' }).click();
  await expect(page.getByText('No such handle on this board')).toBeVisible();
  await page.getByRole('button', { name: 'Close search' }).click();

  await page.getByRole('radio', { name: 'Country' }).click();
  await page.getByRole('button', { name: /change country/ }).click();
  await page.getByLabel('Search countries').fill('iceland');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Nobody is ranked here yet')).toBeVisible();
  await screenshots(page, 'rankings-empty');

  await openAs(page, lifter, '/progress');
  await expect(page.getByText(/^\+[\d.]+ kg for #\d+$/)).toHaveCount(2);
  await expect(page.getByRole('img', { name: /Score history.*368\.6/ })).toBeVisible();
  await review(page, 'progress');
});

test('Home at a desk draws the score over time', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await page.goto('/app/');
  await page.getByRole('button', { name: /Try as a lifter/ }).click();
  await expect(page.getByRole('img', { name: /^Score history/ })).toBeVisible();
  await screenshots(page, 'home-history');
  await page.getByTestId('score-card').click();
  await expect(page.getByText('Superseded').first()).toBeVisible();
  await screenshots(page, 'progress-history');
});

test('a lifter publishes a page that needs no script', async ({ page, browser, server, judge }) => {
  const lifter = await createLifter(server, { displayName: '<b>Ada</b>', country: 'NO' });
  await verifyAll(lifter, judge);
  const bio = 'Squats <i>daily</i> & naps';

  await openAs(page, lifter, '/public-page');
  await page.getByRole('switch', { name: 'Show my page' }).click();
  await page.getByLabel('Bio').fill('a'.repeat(161));
  await expect(page.getByText('Bio can have 160 characters at most.')).toBeVisible();
  await page.getByLabel('Bio').fill(bio);
  await expect(page.getByTestId('page-preview')).toContainText(bio);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await review(page, 'public-page-settings');

  await openAs(page, lifter, '/rankings');
  const opened = page.waitForEvent('popup');
  await page.getByTestId('board-row').click();
  const published = await opened;
  await expect(published).toHaveURL(`${server.url}/u/${lifter.handle}`);
  await review(published, 'public-page');

  const visitor = await browser.newPage({ javaScriptEnabled: false });
  await visitor.goto(published.url());
  await expect(visitor.getByRole('heading', { level: 1 })).toHaveText('<b>Ada</b>');
  await expect(visitor.getByRole('main')).toContainText(bio);
  await expect(visitor.getByRole('main')).toContainText('452.6');
  await visitor.close();
});

test('Home is a checklist until ranked', async ({ page, lifter, judge }) => {
  await verifyTake(lifter, judge, 'bodyweight', 82.4);
  await submitTake(lifter, 'squat', 180);
  await openAs(page, lifter);
  await expect(page.getByText('1 of 4 verified · 1 on the way')).toBeVisible();
  await expect(page.getByTestId('record-squat')).toContainText('180 kg · Waiting for a judge');
  await review(page, 'home-unranked');
  await page.getByTestId('record-bench').click();
  await expect(page).toHaveURL(/record\?lift=bench/);
});

test('offline, Home and the board come from the cache, and a lapse still shows', async ({
  page,
  lifter,
  judge,
}) => {
  await verifyAll(lifter, judge);
  await openAs(page, lifter, '/rankings');
  await expect(page.getByTestId('own-row')).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('binWidth'));

  await goOffline(page);
  await page.reload();
  await expect(page.getByTestId('own-row')).toContainText('452.6');
  await expect(page.getByText(/offline/).first()).toBeVisible();

  await page.clock.install();
  await page.goto('/app/');
  await expect(page.getByTestId('score-card')).toContainText('452.6');
  await page.clock.fastForward(20 * DAY_MS);
  await expect(page.getByTestId('record-squat')).toContainText('70 days left');
  await page.clock.setSystemTime(Date.now() + 91 * DAY_MS);
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('unranked-card')).toContainText('Unranked');
  await expect(page.getByTestId('record-deadlift')).toContainText(/290 kg.*Lapsed/);
  await screenshots(page, 'home-lapsed');
});
