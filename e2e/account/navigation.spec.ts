import { DESKTOP, expect, expectAccessible, openAs, screenshots, test } from '../support';

test.use({ viewport: DESKTOP });

test('the rail stays beside every screen, and leaving a changed form asks first', async ({
  page,
  lifter,
}) => {
  const rail = page.getByRole('navigation', { name: 'Main' });
  await openAs(page, lifter, '/no-such-page');
  await expect(page.getByText('There is no such page')).toBeVisible();
  await screenshots(page, 'not-found');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(rail.getByRole('link', { name: 'Home' })).toHaveAttribute('aria-current', 'page');
  await expect(rail.getByRole('link', { name: 'Judge' })).toBeHidden();

  await rail.getByRole('link', { name: 'Settings' }).click();
  await expect(page).toHaveTitle(/^Settings/);
  await page.getByRole('button', { name: /^Edit profile/ }).click();
  await page.getByLabel('Display name').fill('Half Typed');
  await expectAccessible(page);

  await rail.getByRole('link', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Display name')).toHaveValue('Half Typed');

  await rail.getByRole('link', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/app/profile');
  await expect(page.getByRole('heading', { name: 'Test Lifter' })).toBeVisible();
});

test('a screen that fails to load leaves a way back', async ({ page, lifter }) => {
  await page.route('**/_expo/**/rules-*.js', (route) => route.abort());
  await openAs(page, lifter, '/rules');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await screenshots(page, 'error');

  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page).toHaveURL(/\/app\/?$/);
});
