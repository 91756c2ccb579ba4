import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import type { Lock, Locker, RequestRelease } from '@tus/server';
import { Clock } from '../../core/clock';
import { Db } from '../../core/database/db';
import { Refusal } from '../../core/refusal';
import { askForLease, endLease, renewLease, takeLease, type Lease } from './media.queries';

const LEASE_MS = 6000;
const RENEW_MS = 500;
const RETRY_MS = 100;
/** Longer than a dead server's lease, and shorter than the app's patience. */
const WAIT_MS = 8000;

export const noSuchUpload = (): Refusal =>
  new Refusal(404, 'not_found', 'There is no such upload.');

/**
 * One writer an upload, across servers: a lease in the file's row, so that a slow upload holds no
 * connection. The newest request wins, since a phone that asks again has lost its earlier one.
 */
@Injectable()
export class UploadLocks implements Locker {
  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
  ) {}

  newLock(key: string): Lock {
    const lease = { key, holder: randomUUID() };
    const released = new AbortController();
    return {
      lock: async (signal, requestRelease) => {
        await this.acquire(lease, signal);
        void this.renew(lease, released.signal, requestRelease);
      },
      unlock: () => {
        released.abort();
        return endLease(this.db, lease);
      },
    };
  }

  /** For short work, which is not interrupted. */
  async holding<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const lock = this.newLock(key);
    await lock.lock(new AbortController().signal, () => {});
    return work().finally(() => lock.unlock());
  }

  private async acquire(lease: Lease, signal: AbortSignal): Promise<void> {
    const giveUpAt = this.after(WAIT_MS);
    while (!(await takeLease(this.db, lease, this.after(0), this.after(LEASE_MS)))) {
      if (!(await askForLease(this.db, lease.key))) throw noSuchUpload();
      if (signal.aborted || this.after(0) > giveUpAt) {
        throw new Refusal(423, 'upload_busy', 'This upload is busy. Try again in a moment.');
      }
      await sleep(RETRY_MS);
    }
  }

  private async renew(lease: Lease, released: AbortSignal, stop: RequestRelease): Promise<void> {
    for (await sleep(RENEW_MS); !released.aborted; await sleep(RENEW_MS)) {
      // A holder who cannot reach the database must stop before the lease passes to another.
      const silence = setTimeout(() => void stop(), LEASE_MS / 2);
      const mayGoOn = await renewLease(this.db, lease, this.after(LEASE_MS)).catch(() => false);
      clearTimeout(silence);
      if (!mayGoOn) await stop();
    }
  }

  private after(ms: number): Date {
    return new Date(this.clock.realTime().getTime() + ms);
  }
}
