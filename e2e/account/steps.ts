import type { Page } from '@playwright/test';
import { PASSWORD, type Person } from '../support';

export async function signIn(page: Page, person: Person, password = PASSWORD): Promise<void> {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Email').fill(person.email);
  await page.getByLabel('Password').fill(password);
  await page.getByLabel('Password').press('Enter');
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

/** From Settings, and back to it. */
export async function editProfile(page: Page, fields: Record<string, string>): Promise<void> {
  await page.getByRole('button', { name: /^Edit profile/ }).click();
  for (const [label, text] of Object.entries(fields)) await page.getByLabel(label).fill(text);
  await page.getByRole('button', { name: 'Save' }).click();
}

/** Replaces stored tokens with ones that the server refuses, as it would once they expire. */
export async function spoil(page: Page, ...tokens: ('token' | 'refreshToken')[]): Promise<void> {
  await page.evaluate((names) => {
    const session = JSON.parse(localStorage.getItem('session') ?? '{}');
    for (const name of names) session[name] = 'expired';
    localStorage.setItem('session', JSON.stringify(session));
  }, tokens);
}

export async function storedUser(person: Person): Promise<Record<string, unknown>> {
  return (await person.call<{ user: Record<string, unknown> }>('GET', '/me')).user;
}
