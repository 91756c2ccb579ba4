import { defineConfig } from 'rolldown';

/** Bundles our own source, the shared rules included, and leaves installed packages outside. */
export function nodeBundle(input, dir) {
  return defineConfig({
    input,
    platform: 'node',
    external: /^(?!@vpr\/|@\/)[@a-z]/,
    transform: { target: 'node20', decorator: { legacy: true, emitDecoratorMetadata: true } },
    output: { dir, cleanDir: true, sourcemap: true, keepNames: true },
  });
}

export default nodeBundle('apps/api/src/vpr.ts', 'apps/api/dist');
