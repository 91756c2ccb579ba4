import { button } from '../lifting/steps';
import { expect, expectAccessible, openAs, screenshots, test } from '../support';

// Without the flag that accepts every prompt, a headless browser really refuses the camera.
test.use({
  launchOptions: ({ launchOptions }, provide) =>
    provide({
      ...launchOptions,
      args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
    }),
});

test('with the camera denied, Record PR explains, offers the settings and does not record', async ({
  page,
  context,
  lifter,
}) => {
  await openAs(page, lifter, '/record');
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(page.getByText('A judge can verify only what is filmed in this app')).toBeVisible();
  await expect(button(page, 'Open camera')).toBeHidden();
  await expect(page.locator('video, input[type=file]')).toHaveCount(0);
  await expectAccessible(page);
  await screenshots(page, 'camera-denied');

  await button(page, 'Open settings').click();
  await expect(page.getByText('set Camera to Allow')).toBeVisible();
  await context.grantPermissions(['camera']);
  await button(page, 'Check again').click();
  await expect(button(page, 'Open camera')).toBeVisible();
});
