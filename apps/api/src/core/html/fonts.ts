import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FastifyInstance } from 'fastify';

/** A browser fetches a subset only when the page has a character in its range. */
const SUBSETS = { latin: 'U+0-FF, U+2000-206F', 'latin-ext': 'U+100-2BA, U+1E00-1EFF' };

const fileOf = (subset: string): string => `figtree-${subset}-wght-normal.woff2`;

export const FONT_FACES = Object.entries(SUBSETS)
  .map(
    ([subset, range]) => `@font-face {
      font-family: Figtree; font-weight: 300 900; font-display: swap;
      src: url(/fonts/${fileOf(subset)}) format('woff2'); unicode-range: ${range};
    }`,
  )
  .join('');

export function serveFonts(server: FastifyInstance): void {
  const { resolve } = createRequire(import.meta.url);
  for (const file of Object.keys(SUBSETS).map(fileOf)) {
    server.get(`/fonts/${file}`, async (_, reply) => {
      const font = await readFile(resolve(`@fontsource-variable/figtree/files/${file}`));
      return reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font);
    });
  }
}
