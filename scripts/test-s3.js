import { startObjectStore } from './lib/object-store.js';
import { run } from './lib/run.js';
import { buildServer, install } from './lib/steps.js';

await install();
await buildServer();
const store = await startObjectStore();
await run('vitest', ['run', '--project', 'api', 'apps/api/test/media', ...process.argv.slice(2)], {
  env: { TEST_S3: JSON.stringify(store.settings) },
}).finally(store.stop);
