import type { Page } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };
const SETTLE_MS = 400;

/**
 * Saves the screen at both sizes and in both themes, as `.cache/screens/NAME-phone-dark.png` and
 * so on. Pictures are for looking at, so they are taken only when SCREENSHOTS is set.
 */
export async function screenshots(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;

  const original = page.viewportSize() ?? PHONE;
  for (const [device, size] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `.cache/screens/${name}-${device}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(original);
  await page.emulateMedia({ colorScheme: 'dark' });
}
