import {
  expect,
  expectAccessible,
  LocalServer,
  PASSWORD,
  screenshots,
  test,
  uniqueName,
} from '../support';

test.use({ locale: 'de-DE' });

test('a newcomer signs up, corrects each mistake in place and reaches the link they followed', async ({
  page,
  lifter: other,
}) => {
  await page.goto('/app/settings');
  await expect(page.getByRole('heading', { name: /Earn your rank/ })).toBeVisible();
  await expect(page).toHaveTitle(/^Welcome/);
  await expect(page.getByRole('button', { name: 'Try as a lifter' })).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Get started' }).click();
  const email = page.getByLabel('Email');
  const password = page.getByLabel('Password');
  await email.fill('nobody');
  await password.fill('short');
  await password.press('Enter');
  await expect(email).toHaveAccessibleDescription(/Enter an email address/);
  await expect(password).toHaveAccessibleDescription(/at least 8/);
  await screenshots(page, 'sign-up');

  await email.fill(other.email);
  await password.fill(PASSWORD);
  await password.press('Enter');
  await expect(email).toHaveAccessibleDescription(/has an account/);
  await expect(password).toHaveValue(PASSWORD);

  await email.fill(` ${uniqueName('New')}@Example.com `);
  await page.getByRole('button', { name: 'Create account' }).click();

  const handleField = page.getByLabel('Handle');
  await expect(page.getByRole('button', { name: 'Country: Germany' })).toBeVisible();
  await handleField.fill(other.handle.toUpperCase());
  await expect(handleField).toHaveAccessibleDescription(/is taken/);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Choose the male or female category.')).toBeVisible();
  await expectAccessible(page);

  const handle = uniqueName('new');
  await handleField.fill(`@${handle.toUpperCase()}`);
  await expect(handleField).toHaveAccessibleDescription(`@${handle} is free.`);
  await page.getByLabel('Display name').fill('New Lifter');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('searchbox').fill('scotland');
  await page.getByRole('button', { name: 'United Kingdom' }).click();
  await page.getByRole('switch', { name: /Public page/ }).click();
  await screenshots(page, 'setup');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText(`New Lifter · @${handle}`)).toBeVisible();
  await expect(page).toHaveURL('/app/settings');
  expect((await page.request.get(`/u/${handle}`)).status()).toBe(200);
  await expectAccessible(page);
  await screenshots(page, 'settings');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText(`@${handle} · United Kingdom`)).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'profile');
});

test('local mode lets a visitor try the app as its sample lifter and judge', async ({ page }) => {
  test.slow();
  const server = await LocalServer.launch({ samples: true });
  const judgeTab = page.getByRole('link', { name: 'Judge' });
  try {
    await page.goto(server.url);
    await expect(page.getByRole('button', { name: 'Try as a judge' })).toBeVisible();
    await screenshots(page, 'welcome');
    await page.getByRole('button', { name: 'Try as a lifter' }).click();
    await page.getByRole('link', { name: 'Profile' }).click();
    await expect(judgeTab).toBeHidden();
    await screenshots(page, 'profile-sample');

    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('button', { name: 'Try as a judge' }).click();
    await expect(judgeTab).toBeVisible();
  } finally {
    await server.dispose();
  }
});
