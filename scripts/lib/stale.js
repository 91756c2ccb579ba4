import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './run.js';

const TEST_FILE = /\.test\.tsx?$/;

/** Runs `make` unless `output` exists and was made from inputs with these very contents. */
export async function whenStale({ name, inputs, output }, make) {
  const stampFile = join(ROOT, 'node_modules/.cache/vpr', name);
  const stamp = fingerprint(inputs);
  const isFresh =
    existsSync(join(ROOT, output)) &&
    existsSync(stampFile) &&
    readFileSync(stampFile, 'utf8') === stamp;
  if (isFresh) return;

  rmSync(stampFile, { force: true });
  await make();
  mkdirSync(dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, stamp);
}

function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder).sort()) {
    if (!TEST_FILE.test(file)) hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

function filesUnder(path) {
  const stats = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!stats) return [];
  if (stats.isFile()) return [path];
  return readdirSync(join(ROOT, path)).flatMap((entry) => filesUnder(join(path, entry)));
}
