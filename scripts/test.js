import { ensureBrowser } from './lib/browser.js';
import { announce, MOBILE, run } from './lib/run.js';
import { build } from './lib/steps.js';

await build();
await ensureBrowser();

announce('Rules, server and app logic');
await run('vitest', ['run']);
announce('Phone-only files, as iOS and as Android');
await run('jest', [], { cwd: MOBILE });
announce('The app in a browser');
await run('playwright', ['test']);
