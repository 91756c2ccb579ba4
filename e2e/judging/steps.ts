import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { distinctCopy } from '../../apps/api/src/modules/samples/clips';
import { createLifter, expect, type LocalServer, type Person } from '../support';
import { submitTake } from '../support/takes';

export function numberedClip(name: string) {
  return distinctCopy(readFileSync(new URL(`clips/${name}.mp4`, import.meta.url)));
}

/** Squats of 100, 105, 110 kg and so on, oldest first. A lifter has three tries. */
export async function queueSquats(server: LocalServer, count: number) {
  const queued = [];
  let lifter: Person;
  for (let index = 0; index < count; index++) {
    if (index % 3 === 0) lifter = await createLifter(server);
    const owner = lifter;
    const { id, claimedKg } = await submitTake(owner, 'squat', 100 + 5 * index);
    queued.push({
      id,
      title: `Squat ${claimedKg} kg`,
      seen: () => owner.call<{ state: string }>('GET', `/submissions/${id}`),
    });
  }
  return queued;
}

export async function expectState(item, state: string) {
  await expect.poll(async () => (await item.seen()).state).toBe(state);
}

export function playerVideo(page: Page): Locator {
  return page.getByTestId('player').locator('video').first();
}

export async function expectOpen(page: Page, title: string) {
  await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
  await expect(page.getByTestId('player')).toBeVisible();
  await expect(page.getByLabel('Loading the video')).toBeHidden();
}

export async function press(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Reads the number drawn along the top of the frame on screen, once the player has settled. */
export function shownFrame(page: Page): Promise<number> {
  return playerVideo(page).evaluate(async (video: HTMLVideoElement) => {
    do await new Promise(requestAnimationFrame);
    while (video.seeking || video.readyState < video.HAVE_CURRENT_DATA);
    const canvas = new OffscreenCanvas(320, 180).getContext('2d', { willReadFrequently: true });
    canvas.drawImage(video, 0, 0);
    let frame = 0;
    for (let bit = 0; bit < 10; bit++) {
      if (canvas.getImageData(16 + 32 * bit, 16, 1, 1).data[0] > 128) frame += 2 ** bit;
    }
    return frame;
  });
}
