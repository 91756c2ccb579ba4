import { createLifter, expect, goOffline, goOnline, openAs, PASSWORD, test } from '../support';
import { editProfile, signIn, signOut, spoil, storedUser } from './steps';

test('tabs share one refresh, and one sign-out', async ({ page, context, lifter }) => {
  await openAs(page, lifter, '/settings');
  await expect(page.getByText(lifter.email)).toBeVisible();
  await page.goto('/health');
  await spoil(page, 'token');

  let refreshes = 0;
  context.on('request', (request) => (refreshes += Number(request.url().endsWith('/refresh'))));
  const second = await context.newPage();
  await Promise.all(
    [page, second].map((tab) =>
      Promise.all([
        tab.waitForResponse((reply) => reply.url().endsWith('/me') && reply.ok()),
        tab.goto('/app/settings'),
      ]),
    ),
  );
  expect(refreshes).toBe(1);

  await signOut(second);
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(lifter.handle);
});

test('a refresh whose reply is lost keeps the lifter signed in', async ({ page, lifter }) => {
  await openAs(page, lifter, '/settings');
  await expect(page.getByText(lifter.email)).toBeVisible();
  await spoil(page, 'token');

  let lost = 0;
  await page.route('**/auth/refresh', async (route) => {
    if (lost++ > 0) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.reload();
  await page.getByRole('radio', { name: 'Pounds' }).click();

  await expect.poll(() => storedUser(lifter)).toMatchObject({ unit: 'lb' });
  expect(lost).toBe(2);
  await expect(page).toHaveURL('/app/settings');
});

test('an edit outlives a forced sign-out, and is sent only as its own lifter', async ({
  page,
  server,
  lifter,
}) => {
  const other = await createLifter(server, { displayName: 'Other Lifter' });
  await openAs(page, lifter, '/settings');
  await goOffline(page);
  await editProfile(page, { 'Display name': 'Typed Offline' });
  await expect(page.getByText('Typed Offline ·')).toBeVisible();
  await spoil(page, 'token', 'refreshToken');
  await page.reload();
  await goOnline(page);
  await expect(page.getByText('You were signed out')).toBeVisible();

  await signIn(page, other);
  await expect(page.getByText('Other Lifter ·')).toBeVisible();
  await signOut(page);
  expect(await storedUser(other)).toMatchObject({ displayName: 'Other Lifter' });
  expect(await storedUser(lifter)).toMatchObject({ displayName: 'Test Lifter' });

  await signIn(page, lifter, 'not my password');
  await expect(page.getByLabel('Password')).toHaveAccessibleDescription(/is wrong/);
  await expect(page.getByLabel('Email')).toHaveValue(lifter.email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect.poll(() => storedUser(lifter)).toMatchObject({ displayName: 'Typed Offline' });
});
