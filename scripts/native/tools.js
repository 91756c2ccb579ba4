import { execFileSync, spawnSync } from 'node:child_process';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { ROOT, run } from '../lib/run.js';

/** Compilers are large, so every checkout of one user shares them. */
export const COMPILER_CACHE = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'vpr');

export function runLine([program, ...args]) {
  return run(program, args);
}

export function outputLines(program, ...args) {
  return execFileSync(program, args, { cwd: ROOT, encoding: 'utf8' }).split('\n').filter(Boolean);
}

export function isOnPath(program) {
  return spawnSync('sh', ['-c', 'command -v "$0"', program]).status === 0;
}

/** Files that git tracks or would track, relative to the checkout. Finding none is a failure. */
export function sourceFiles(pattern) {
  const files = outputLines(
    'git',
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    pattern,
  );
  if (files.length === 0) throw new Error(`No file matches ${pattern}.`);
  return files;
}
