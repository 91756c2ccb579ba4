import { join, parse } from 'node:path';
import { precompress } from './precompress.js';
import { announce, MOBILE, ROOT, run } from './run.js';
import { writeServiceWorker } from './service-worker.js';
import { whenStale } from './stale.js';

const PNPM = 'pnpm@10.34.11';
const COMMON_INPUTS = ['pnpm-lock.yaml', 'packages/shared/src'];

export function install() {
  const step = { name: 'install', inputs: ['pnpm-lock.yaml'], output: 'node_modules/.pnpm' };
  return whenStale(step, () => {
    announce('Installing packages (about a minute the first time)');
    const args = [
      '--yes',
      PNPM,
      'install',
      '--frozen-lockfile',
      '--prod=false',
      '--ignore-scripts',
    ];
    return run('npx', [...args, '--config.confirmModulesPurge=false'], { aside: true });
  });
}

export function buildServer() {
  const inputs = [...COMMON_INPUTS, 'apps/api/src', 'rolldown.config.js'];
  return whenStale({ name: 'server', inputs, output: 'apps/api/dist/vpr.js' }, () => {
    announce('Building the server');
    return run('rolldown', ['--config', '--logLevel', 'warn'], { aside: true });
  });
}

export function buildWebApp() {
  const own = [
    ...['src', 'assets', 'public', 'web', 'modules', 'migrations'],
    ...['index.ts', 'app.config.ts', 'babel.config.js', 'metro.config.js'],
  ];
  const inputs = [...COMMON_INPUTS, ...own.map((path) => `apps/mobile/${path}`)];
  return whenStale({ name: 'web', inputs, output: 'apps/mobile/dist/index.html' }, async () => {
    announce('Building the web app (a minute or two the first time)');
    await run('expo', ['export', '--platform', 'web'], { cwd: MOBILE, aside: true });
    writeServiceWorker(join(MOBILE, 'dist'));
    await precompress(join(MOBILE, 'dist'));
  });
}

export async function build() {
  await install();
  await buildServer();
  await buildWebApp();
}

/** Bundles one of our TypeScript programs and runs it. */
export async function runSource(entry, args, options) {
  const [{ build: bundle }, { nodeBundle }] = await Promise.all([
    import('rolldown'),
    import('../../rolldown.config.js'),
  ]);
  const name = parse(entry).name;
  const dir = join(ROOT, 'apps/api', `.build-${name}`);
  await bundle({ ...nodeBundle(entry, dir), cwd: ROOT });
  await run(process.execPath, ['--enable-source-maps', join(dir, `${name}.js`), ...args], options);
}
