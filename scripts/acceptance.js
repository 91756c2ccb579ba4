import { ensureBrowser } from './lib/browser.js';
import { run } from './lib/run.js';
import { build } from './lib/steps.js';

const CHECK_COUNT = 12;

const checks = process.argv.slice(2).map(Number);
if (!checks.every((check) => Number.isInteger(check) && check >= 1 && check <= CHECK_COUNT)) {
  console.error(`Name a check from 1 to ${CHECK_COUNT}, or none to run them all.`);
  process.exit(2);
}

await build();
await ensureBrowser();
const files = checks.map((check) => `e2e/acceptance/check-${String(check).padStart(2, '0')}`);
await run('playwright', ['test', ...(files.length > 0 ? files : ['e2e/acceptance'])]);
