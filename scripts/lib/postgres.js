import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './free-port.js';
import { installDebianPackages, isRoot } from './run.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/**
 * Starts a throwaway PostgreSQL on loopback, which is removed when this process ends.
 * `settings` are added to its configuration.
 */
export async function startPostgres(settings = {}) {
  const bin = await findPrograms();
  const dir = mkdtempSync(join(tmpdir(), 'vpr-postgres-'));
  const owner = isRoot ? postgresUser() : {};
  if (isRoot) chownSync(dir, owner.uid, owner.gid);
  const call = (program, ...args) =>
    execFileSync(join(bin, program), args, { ...owner, cwd: dir, stdio: ['ignore', 'ignore', 2] });

  const port = await freePort();
  const data = join(dir, 'data');
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: dir,
    max_connections: 300,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const control = (...args) =>
    call('pg_ctl', '-D', data, '-w', '-l', join(dir, 'log'), '-o', options.join(' '), ...args);

  call('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N');
  control('start');

  const stop = () => {
    process.off('exit', stop);
    control('stop', '-m', 'immediate');
    rmSync(dir, { recursive: true, force: true });
  };
  process.on('exit', stop);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    bin,
    /** Stops it without a checkpoint, as a crash would, and starts it again. */
    crash: () => control('restart', '-m', 'immediate'),
    stop,
  };
}

async function findPrograms() {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  if (!findDebianPrograms() && isRoot) await installDebianPackages('postgresql');
  const bin = findDebianPrograms();
  if (bin) return bin;
  throw new Error('Install PostgreSQL 15 or later, and set POSTGRES_BIN to the folder of initdb.');
}

function findDebianPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return versions
    .map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
    .find((bin) => existsSync(join(bin, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function postgresUser() {
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}
