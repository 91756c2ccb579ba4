// Builds as much of the phone apps as can be built without Xcode or the Android SDK: both
// JavaScript bundles, and both native projects, of which the iOS one is then inspected.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { announce, MOBILE, ROOT, run } from './lib/run.js';
import { install } from './lib/steps.js';

const PLATFORMS = ['ios', 'android'];
const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const changes = () => execFileSync('git', ['diff'], { cwd: ROOT, encoding: 'utf8' });

await install();
const { checkIosProject, checkAutolinking } = await import('./native/phone-projects.js');

const bundles = mkdtempSync(join(tmpdir(), 'vpr-bundles-'));
process.on('exit', () => {
  for (const folder of [bundles, ...PLATFORMS.map((platform) => join(MOBILE, platform))]) {
    rmSync(folder, { recursive: true, force: true });
  }
});

announce('Generating the native projects');
const changesBefore = changes();
await run('expo', ['prebuild', '--no-install', '--clean'], { cwd: MOBILE, env: { CI: '1' } });
assert.equal(changes(), changesBefore, 'expo prebuild changed a tracked file');
checkIosProject();
checkAutolinking();

announce('Exporting the iOS and Android bundles');
// React Native ships its bytecode compiler for Linux on x86 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
await run('expo', ['export', ...platformFlags, ...bytecode, '--output-dir', bundles], {
  cwd: MOBILE,
});
const { fileMetadata } = JSON.parse(readFileSync(join(bundles, 'metadata.json'), 'utf8'));
const linksToWatch = (platform) =>
  readFileSync(join(bundles, fileMetadata[platform].bundle)).includes('WatchReceiveMessage');
assert.deepEqual(PLATFORMS.filter(linksToWatch), ['ios'], 'only iOS may load the watch library');

announce('The phone builds pass');
