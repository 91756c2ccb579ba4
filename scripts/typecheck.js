import { MOBILE, run } from './lib/run.js';
import { install } from './lib/steps.js';

await install();
// Writes the types of the app's routes.
await run('expo', ['customize', 'tsconfig.json'], { cwd: MOBILE });
for (const project of ['packages/shared', 'apps/api', 'apps/mobile']) {
  await run('tsc', ['--project', project]);
}
