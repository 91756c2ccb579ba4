import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@vpr/shared/core';
import lockfile from 'proper-lockfile';
import { Failure } from '../failure';
import { isListening, type ControlAddress } from './control';

interface Holder extends ControlAddress {
  host: string;
  pid: number;
}

export class FolderInUse extends Failure {
  constructor(
    dir: string,
    readonly holder?: Holder,
  ) {
    const who = holder ? `another vpr (process ${holder.pid})` : 'another vpr';
    super(`${dir} is in use by ${who}. Stop it, or choose another folder with --data.`);
  }
}

/**
 * Makes this process the folder's only user, and returns the release. A holder on this computer is
 * judged by its control port, not the lock's age: a suspended one keeps the folder, and a killed
 * one frees it at once.
 */
export async function lockFolder(
  dir: string,
  control: ControlAddress,
): Promise<() => Promise<void>> {
  const holderFile = join(dir, 'holder.json');
  const lockPath = join(dir, 'holder.lock');
  const leaveDoorway = await lockfile.lock(join(dir, 'doorway'), {
    realpath: false,
    retries: { retries: 60, maxTimeout: 250, minTimeout: 50 },
  });
  try {
    const holder = readHolder(holderFile);
    if (holder?.host === hostname()) {
      const isAlive = holder.port !== control.port && (await isListening(holder));
      if (isAlive) throw new FolderInUse(dir, holder);
      rmSync(lockPath, { recursive: true, force: true });
    }
    const unlock = await lockfile
      .lock(dir, { lockfilePath: lockPath, stale: MINUTE_MS })
      .catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ELOCKED' ? new FolderInUse(dir) : error;
      });
    const self: Holder = { ...control, host: hostname(), pid: process.pid };
    writeFileSync(holderFile, JSON.stringify(self), { mode: 0o600 });
    return async () => {
      rmSync(holderFile, { force: true });
      await unlock();
    };
  } finally {
    await leaveDoorway();
  }
}

function readHolder(file: string): Holder | undefined {
  return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Holder) : undefined;
}
