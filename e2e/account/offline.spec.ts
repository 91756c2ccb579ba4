import {
  createLifter,
  expect,
  goOffline,
  goOnline,
  openAs,
  screenshots,
  test,
  uniqueName,
} from '../support';
import { editProfile, storedUser } from './steps';

const OFFLINE = /You are offline/;

test('an edit made offline survives a reload, and a late refusal keeps what was typed', async ({
  page,
  server,
  lifter,
}) => {
  const wanted = uniqueName('wanted');
  await openAs(page, lifter, '/settings');
  await goOffline(page);
  await editProfile(page, { Handle: wanted, 'Display name': 'Typed Offline' });
  await expect(page.getByText(`Typed Offline · @${wanted}`)).toBeVisible();

  await page.reload();
  await expect(page.getByText('You are offline. 1 change will be sent later.')).toBeVisible();
  await expect(page.getByText(`Typed Offline · @${wanted}`)).toBeVisible();
  await screenshots(page, 'settings-offline');

  await createLifter(server, { handle: wanted });
  await goOnline(page);
  await expect(page.getByText('Your profile was not saved')).toBeVisible();
  await expect(page.getByText(`Test Lifter · @${lifter.handle}`)).toBeVisible();

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByLabel('Display name')).toHaveValue('Typed Offline');
  await screenshots(page, 'edit-profile-refused');
  await page.getByLabel('Handle').fill(`${wanted}2`);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(`Typed Offline · @${wanted}2`)).toBeVisible();
  await expect(page.getByText('Your profile was not saved')).toBeHidden();
  expect(await storedUser(lifter)).toMatchObject({ handle: `${wanted}2` });
});

test('a server that does not answer counts as offline, until it does', async ({ page, lifter }) => {
  await openAs(page, lifter, '/profile');
  await expect(page.getByText(`@${lifter.handle}`)).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('lifter_'));

  await page.route(/\/(me|health|config|submissions|workouts\/sync)(\?.*)?$/, () => {});
  await page.reload();
  await expect(page.getByText(`@${lifter.handle}`)).toBeVisible();
  await expect(page.getByText(OFFLINE)).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page.getByText(OFFLINE)).toBeHidden();
});

test('a server error is retried, for a read and for a write', async ({ page, lifter }) => {
  for (const path of ['**/me', '**/me/profile']) {
    await page.route(path, (route) => route.fulfill({ status: 503, body: 'Down' }), { times: 1 });
  }
  await openAs(page, lifter, '/settings');
  await page.getByRole('radio', { name: 'Pounds' }).click();

  await expect(page.getByRole('radio', { name: 'Pounds' })).toBeChecked();
  await expect.poll(() => storedUser(lifter)).toMatchObject({ unit: 'lb' });
});
