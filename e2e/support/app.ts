import type { Page } from '@playwright/test';
import type { Person } from './people';

/** Opens a screen of the app, such as `/rankings`, with `person` already signed in. */
export async function openAs(page: Page, person: Person, path = '/'): Promise<void> {
  const session = JSON.stringify(await person.authenticate());
  await page.goto(`${person.server.url}/health`);
  await page.evaluate((stored) => localStorage.setItem('session', stored), session);
  await page.goto(`${person.server.url}/app${path}`);
}

/** Airplane mode, once the browser has stored the app, so that reloading still works. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}
