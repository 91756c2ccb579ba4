import { dirname } from 'node:path';
import { run } from '../lib/run.js';
import { findSwift } from './swift-compiler.js';
import { runLine, sourceFiles } from './tools.js';

const WATCH_PACKAGE = 'apps/mobile/targets';

async function swift(...commandLine) {
  await runLine((await findSwift())(commandLine));
}

export const swiftChecks = [
  {
    name: 'Swift package tests',
    async check() {
      for (const manifest of sourceFiles('*/Package.swift')) {
        await swift('swift', 'test', '--package-path', dirname(manifest));
      }
    },
  },
  {
    // Files that import Apple's frameworks cannot be type-checked here.
    name: 'Swift syntax',
    async check() {
      const files = sourceFiles('*.swift');
      const parseEach = 'for file; do swiftc -frontend -parse "$file"; done';
      await swift('sh', '-ec', parseEach, 'sh', ...files);
      console.log(`${files.length} files parse.`);
    },
  },
  {
    name: 'Swift watch against TypeScript phone',
    async check() {
      await swift('swift', 'build', '--package-path', WATCH_PACKAGE);
      const watch = (await findSwift())([`${WATCH_PACKAGE}/.build/debug/WatchCoreProcess`]);
      await run(
        'vitest',
        ['run', '--reporter', 'dot', '--config', 'apps/mobile/test/watch/swift.config.mts'],
        {
          env: { WATCH_CORE_COMMAND: JSON.stringify(watch) },
        },
      );
    },
  },
];
