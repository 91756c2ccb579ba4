import { readFileSync } from 'node:fs';
import { defineConfig } from 'rolldown';

const manifest = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));
const installed = Object.entries({ ...manifest.dependencies, ...manifest.devDependencies })
  .filter(([, version]) => !version.startsWith('workspace:'))
  .map(([name]) => name);

/** Bundles our source and the shared rules. What the root package installs stays outside. */
export function nodeBundle(input, dir) {
  return defineConfig({
    input,
    platform: 'node',
    external: (id) => installed.some((name) => id === name || id.startsWith(`${name}/`)),
    output: { dir, cleanDir: true, sourcemap: true, keepNames: true },
  });
}

export default nodeBundle('apps/api/src/vpr.ts', 'apps/api/dist');
