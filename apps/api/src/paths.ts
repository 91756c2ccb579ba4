import { fileURLToPath } from 'node:url';

// Every bundle is written three folders below the package root, as deep as this file.
const fromRoot = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const paths = {
  migrations: fromRoot('apps/api/migrations'),
  assets: fromRoot('apps/api/assets'),
  webApp: fromRoot('apps/mobile/dist'),
  manifest: fromRoot('package.json'),
  vpr: fromRoot('apps/api/dist/vpr.js'),
} as const;
