import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const SOURCE = new URL('../../apps/mobile/web/service-worker.js', import.meta.url);
const NEEDED_OFFLINE = /\.(js|css|wasm|ttf|woff2|png|ico)$/;
const NAME = 'service-worker.js';

/** Adds the service worker to an exported web app, with the list of that export's files. */
export function writeServiceWorker(exportDir) {
  const files = readdirSync(exportDir, { recursive: true })
    .filter((file) => NEEDED_OFFLINE.test(file) && file !== NAME)
    .map((file) => file.replaceAll(sep, '/'))
    .sort();

  // Expo puts a hash of each file's content in its name.
  const id = createHash('sha256').update(files.join()).digest('hex').slice(0, 16);
  const build = `const BUILD = ${JSON.stringify({ id, files })};\n`;
  writeFileSync(join(exportDir, NAME), build + readFileSync(SOURCE, 'utf8'));
}
