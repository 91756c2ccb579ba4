// Checks the native code that can be checked without a vendor's SDK.
// `npm run test:native -- WORD` runs only the checks whose names contain WORD.
import { announce } from './lib/run.js';
import { install } from './lib/steps.js';

await install();

/** Each has a `name`, and a `check` that throws or exits unless it passes. They need the install. */
const CHECKS = [...(await import('./native/swift-checks.js')).swiftChecks];

const word = (process.argv[2] ?? '').toLowerCase();
const chosen = CHECKS.filter(({ name }) => name.toLowerCase().includes(word));
if (chosen.length === 0) throw new Error(`No check is named "${word}".`);

for (const { name, check } of chosen) {
  announce(name);
  await check();
}
announce(`Passed: ${chosen.map(({ name }) => name).join('; ')}`);
