import { startPostgres } from './lib/postgres.js';
import { run } from './lib/run.js';
import { buildServer, install } from './lib/steps.js';

await install();
await buildServer();
const postgres = await startPostgres({ fsync: 'off' });
await run('vitest', ['run', '--project', 'api', ...process.argv.slice(2)], {
  env: { TEST_DATABASE_URL: postgres.url },
});
