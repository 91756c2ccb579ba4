import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { announce, installDebianPackages, isRoot, run } from './run.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The Chrome or Chromium on this computer. With none, Playwright uses the one it downloaded. */
export function findBrowser() {
  const onPath = process.env.PATH.split(delimiter).flatMap((dir) =>
    NAMES.map((name) => join(dir, name)),
  );
  return process.env.CHROME_PATH ?? [...onPath, ...USUAL_PLACES].find((path) => existsSync(path));
}

export async function ensureBrowser() {
  if (findBrowser()) return;
  if (isRoot && existsSync('/etc/debian_version')) return installDebianPackages('chromium');
  announce("No Chrome or Chromium found: using Playwright's own");
  await run('playwright', ['install', 'chromium'], { aside: true });
}
