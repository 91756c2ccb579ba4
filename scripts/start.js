import { run } from './lib/run.js';
import { build } from './lib/steps.js';

await build();
await run(process.execPath, ['apps/api/dist/vpr.js', 'local', ...process.argv.slice(2)]);
