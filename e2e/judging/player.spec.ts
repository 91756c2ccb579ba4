import { DESKTOP, expect, openAs, test } from '../support';
import { submitTake } from '../support/takes';
import { expectOpen, numberedClip, playerVideo, press, shownFrame } from './steps';

test.use({ viewport: DESKTOP, serviceWorkers: 'block' });

for (const clip of ['30fps', '60fps', 'varying']) {
  test(`100 steps land on the right frame 100 times: ${clip}`, async ({ page, lifter, judge }) => {
    const { id } = await submitTake(lifter, 'squat', 100, { video: numberedClip(clip) });
    await openAs(page, judge, `/judge/${id}`);
    await expectOpen(page, 'Squat 100 kg');
    await press(page, 'Home');

    const wanted = [];
    const shown = [];
    for (let step = 0, frame = 0; step < 100; step++) {
      const forward = step < 70;
      await press(page, forward ? 'ArrowRight' : 'ArrowLeft');
      wanted.push((frame += forward ? 1 : -1));
      shown.push(await shownFrame(page));
    }
    expect(shown).toEqual(wanted);
    await expect(page.getByText('Frame 40 ·')).toBeVisible();
  });
}

test('scrubs, slows, loops, zooms, levels and outlives its link', async ({
  page,
  lifter,
  judge,
}) => {
  const { id } = await submitTake(lifter, 'squat', 100, { video: numberedClip('varying') });
  await openAs(page, judge, `/judge/${id}`);
  await expectOpen(page, 'Squat 100 kg');
  const video = playerVideo(page);
  const slider = page.getByRole('slider', { name: 'Frame' });
  const countedFrame = async () => Number(await slider.getAttribute('aria-valuenow'));

  await press(page, 'End');
  expect(await shownFrame(page)).toBe(299);
  await slider.click();
  const start = await countedFrame();
  expect(Math.abs(start - 150)).toBeLessThan(5);
  expect(await shownFrame(page)).toBe(start);

  await press(page, ',', ',', ',', 'o', 'ArrowRight', 'ArrowRight', 'ArrowRight', 'o');
  await expect(video).toHaveJSProperty('playbackRate', 0.25);
  for (let lap = 0; lap < 3; lap++) {
    await video.evaluate((v) => new Promise((done) => v.addEventListener('seeked', done)));
  }
  await press(page, 'Space');
  const paused = await countedFrame();
  expect(await shownFrame(page)).toBe(paused);
  expect(Math.abs(paused - start)).toBeLessThan(15);

  const fitted = await video.boundingBox();
  await press(page, '+', '+', 'd');
  expect((await video.boundingBox()).width).toBeCloseTo(fitted.width * 2, 0);
  const drag = async (x: number, y: number, dx: number, dy: number) => {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + dx, y + dy, { steps: 3 });
    await page.mouse.up();
  };
  const zoomed = await video.boundingBox();
  await drag(fitted.x + 200, fitted.y + 150, 60, 0);
  expect((await video.boundingBox()).x).toBeCloseTo(zoomed.x + 60, 0);
  const level = page.getByRole('slider', { name: 'Depth line' });
  const line = await level.boundingBox();
  await drag(line.x + 200, line.y + 22, 0, -80);
  expect((await level.boundingBox()).y).toBeCloseTo(line.y - 80, 0);

  // So small a clip is never fetched twice, so the failure that a dead link causes is raised here.
  const renewed = page.waitForResponse(`**/submissions/${id}/video`);
  await video.dispatchEvent('error');
  await renewed;
  await expectOpen(page, 'Squat 100 kg');
  await expect.poll(() => shownFrame(page)).toBe(paused);
});

test('renews a link that is dead when the video first loads', async ({ page, lifter, judge }) => {
  const { id } = await submitTake(lifter, 'squat', 100, { video: numberedClip('30fps') });
  await page.route(`**/judge/${id}`, async (route) => {
    if (route.request().isNavigationRequest()) return route.fallback();
    const json = await (await route.fetch()).json();
    json.video.link.url += '0';
    await route.fulfill({ json });
  });
  const renewed = page.waitForResponse(`**/submissions/${id}/video`);
  await openAs(page, judge, `/judge/${id}`);
  await renewed;
  await expectOpen(page, 'Squat 100 kg');
  await press(page, 'Home', 'ArrowRight');
  expect(await shownFrame(page)).toBe(1);
});
