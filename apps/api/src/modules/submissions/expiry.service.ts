import { Injectable } from '@nestjs/common';
import { Clock } from '../../core/clock';
import { Db } from '../../core/database/db';
import { Sweeps } from '../../core/sweeps';
import { anyOverdue, discardOldVideos, expireOverdue } from './expiry.queries';
import { dropEmptyHours } from './queue.queries';

const BATCH = 1000;

@Injectable()
export class ExpiryService {
  private settling?: Promise<void>;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    sweeps: Sweeps,
  ) {
    sweeps.register('submissions', () => this.tidy());
  }

  /**
   * Writes every expiry that has fallen due, and gives the moment that states and tries are now
   * right for. Await it, outside any transaction, before reading either.
   */
  async settle(): Promise<Date> {
    const now = this.clock.now();
    while (await anyOverdue(this.db, now)) {
      this.settling ??= this.db
        .transaction((tx) => expireOverdue(tx, now, BATCH))
        .finally(() => (this.settling = undefined));
      await this.settling;
    }
    return now;
  }

  private async tidy(): Promise<void> {
    const now = await this.settle();
    let discarded: number;
    do discarded = await this.db.transaction((tx) => discardOldVideos(tx, now, BATCH));
    while (discarded === BATCH);
    await dropEmptyHours(this.db);
  }
}
