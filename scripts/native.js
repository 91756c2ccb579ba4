// Checks the Swift and Kotlin that can be checked without a vendor's SDK.
// `npm run test:native -- WORD` runs only the checks whose names contain WORD.
import { swiftChecks } from './native/swift-checks.js';

/** Each check has a `name` and a `run` that throws unless it passes. */
const CHECKS = [...swiftChecks];

const word = (process.argv[2] ?? '').toLowerCase();
const chosen = CHECKS.filter(({ name }) => name.toLowerCase().includes(word));
if (chosen.length === 0) throw new Error(`No check is named "${word}".`);

for (const { name, run } of chosen) {
  console.log(`\n== ${name}`);
  await run();
}
console.log(`\nPassed: ${chosen.map(({ name }) => name).join('; ')}.`);
