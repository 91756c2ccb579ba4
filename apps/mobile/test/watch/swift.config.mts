import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** Apart from `npm test`, since it needs the Swift compiler: `npm run test:native` runs it. */
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('../../src', import.meta.url)) } },
  test: { include: ['apps/mobile/test/watch/swift.simulation.ts'], testTimeout: 120_000, bail: 1 },
});
