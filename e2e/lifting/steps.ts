import { expect, type Page } from '@playwright/test';
import { expectOpen } from '../judging/steps';
import { DESKTOP, openAs, type Person } from '../support';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** From Record PR or Weigh-in, as far as a rolling camera. */
export async function startFilming(page: Page, weight: string): Promise<void> {
  await page.getByRole('textbox', { name: /weight/i }).fill(weight);
  await button(page, 'Open camera').click();
  await button(page, 'Start recording').click();
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Films the shortest take that the app allows, and ends on the submission's screen. */
export async function film(page: Page, weight: string): Promise<void> {
  await startFilming(page, weight);
  await button(page, 'Finish').click();
  await page.waitForURL(/\/submissions\/.+/);
}

export async function expectSubmitted(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
}

/** A headless page is never really hidden, so this tells it what the browser would. */
export async function setHidden(page: Page, hidden: boolean): Promise<void> {
  await page.evaluate((isHidden) => {
    Object.defineProperties(document, {
      hidden: { value: isHidden, configurable: true },
      visibilityState: { value: isHidden ? 'hidden' : 'visible', configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

export async function submissionsOf(lifter: Person) {
  return (await lifter.call('GET', '/submissions')).items;
}

export async function triesLeftOf(lifter: Person): Promise<number> {
  return (await lifter.call('GET', '/me')).quota.prTriesLeft;
}

/** Gives the verdict on the item that is open in the console at a desk, by its option's name. */
export async function judgeOpenItem(
  desk: Page,
  title: string | RegExp,
  option: RegExp,
): Promise<void> {
  await expectOpen(desk, title);
  await desk.getByRole('radio', { name: option }).click();
  await desk.getByRole('button', { name: /Confirm approval|Reject:/ }).click();
}

export async function openConsole(desk: Page, judge: Person, id: string): Promise<void> {
  await desk.setViewportSize(DESKTOP);
  await openAs(desk, judge, `/judge/${id}`);
}

export async function statesOf(lifter: Person): Promise<string[]> {
  return (await submissionsOf(lifter)).map(({ state }) => state);
}
